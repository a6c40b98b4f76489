import type { Account, AccountChanges, Point } from '@wagabout/contract';
import { inTransaction, type Context } from '../platform/context.ts';
import { toPoint } from '../platform/database/geo.ts';
import { notFound, signedOut, type Refusal } from '../platform/errors.ts';
import { timeZoneAt } from '../platform/time-zones.ts';
import { isStaff, type Viewer } from '../platform/viewer.ts';
import { requireDecentWords } from '../safety/word-filter.ts';
import { selectAccount, updateUser, type AccountRow, type UserRow } from './account-queries.ts';
import { originOf, refreshPublicPoint } from './origin.ts';

export function ownerNotFound(): Refusal {
  return notFound('This owner isn’t on Wagabout anymore.');
}

function onboardingStepOf(row: UserRow): Account['onboardingStep'] {
  if (row.displayName === '' || row.homeLat === null) return 'profile';
  return row.hasAddedDog || isStaff(row) ? 'done' : 'dog';
}

function toAccount(row: AccountRow, now: Date): Account {
  return {
    ...row,
    homePoint: toPoint(row.homeLat, row.homeLng),
    lastPoint: toPoint(row.lastLat, row.lastLng),
    lastPointAt: row.lastPointAt?.toISOString() ?? null,
    origin: originOf(row, now),
    notifyPrefs: {
      wags: row.notifyWags,
      messages: row.notifyMessages,
      events: row.notifyEvents,
      alerts: row.notifyAlerts,
      offers: row.notifyOffers,
    },
    onboardingStep: onboardingStepOf(row),
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getAccount({ db, clock }: Context, userId: string): Promise<Account> {
  const row = await selectAccount(db, userId);
  if (!row) throw signedOut();
  return toAccount(row, clock.now());
}

function saveAccount(
  context: Context,
  viewer: Viewer,
  changes: Partial<UserRow>,
): Promise<Account> {
  return inTransaction(context, async (context) => {
    const row = await updateUser(context.db, viewer.id, changes);
    if (row) await refreshPublicPoint(context, row);
    return getAccount(context, viewer.id);
  });
}

export function updateAccount(
  context: Context,
  viewer: Viewer,
  { homePoint, notifyPrefs, ...changes }: AccountChanges,
): Promise<Account> {
  requireDecentWords({ displayName: changes.displayName });
  return saveAccount(context, viewer, {
    ...changes,
    homeLat: homePoint?.lat,
    homeLng: homePoint?.lng,
    timeZone: homePoint && timeZoneAt(homePoint),
    notifyWags: notifyPrefs?.wags,
    notifyMessages: notifyPrefs?.messages,
    notifyEvents: notifyPrefs?.events,
    notifyAlerts: notifyPrefs?.alerts,
    notifyOffers: notifyPrefs?.offers,
  });
}

export function setLastPoint(
  context: Context,
  viewer: Viewer,
  point: Point | null,
): Promise<Account> {
  return saveAccount(context, viewer, {
    lastLat: point?.lat ?? null,
    lastLng: point?.lng ?? null,
    lastPointAt: point && context.clock.now(),
  });
}
