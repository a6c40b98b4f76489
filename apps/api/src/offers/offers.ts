import type { Offer, OfferFields, Page, PageQuery } from '@wagabout/contract';
import { isAfter } from 'date-fns/isAfter';
import { recordStaffAction } from '../moderation/staff-actions.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { toPage } from '../platform/database/paging.ts';
import { forbidden, invalid, notFound } from '../platform/errors.ts';
import { enqueue } from '../platform/jobs/job.ts';
import { canActFor, partnerIdOf, type Viewer } from '../platform/viewer.ts';
import { announceOffersJob, withdrawAnnouncement } from './announcing.ts';
import {
  deleteOffer,
  insertOffer,
  isManagedBy,
  isRunning,
  lockOffer,
  selectOffers,
  updateOffer,
  type OfferRow,
} from './offer-queries.ts';

type Period = Record<'startsAt' | 'endsAt', Date | string>;

function statusOf({ startsAt, endsAt }: OfferRow, now: Date): Offer['status'] {
  if (now < startsAt) return 'scheduled';
  return now < endsAt ? 'running' : 'ended';
}

function toOffer(row: OfferRow, now: Date): Offer {
  return {
    id: row.id,
    title: row.title,
    body: row.body,
    code: row.code,
    link: row.link,
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
    partnerName: row.partnerName,
    status: statusOf(row, now),
  };
}

function toOfferPage(rows: OfferRow[], now: Date): Page<Offer> {
  return toPage(
    rows,
    (row) => toOffer(row, now),
    (row) => [row.startsAt, row.id],
  );
}

function requireEndAfterStart({ startsAt, endsAt }: Period): void {
  if (!isAfter(endsAt, startsAt)) throw invalid({ endsAt: 'The end must be after the start.' });
}

async function lockManagedOffer(
  { db }: Context,
  viewer: Viewer,
  id: string,
): Promise<Period & { title: string }> {
  const offer = await lockOffer(db, id);
  if (!offer) throw notFound('This offer was deleted.');
  if (!canActFor(viewer, offer.partnerId)) {
    throw forbidden('This offer belongs to another organization.');
  }
  return offer;
}

export async function listRunningOffers(
  { db, clock }: Context,
  { cursor }: PageQuery,
): Promise<Page<Offer>> {
  const now = clock.now();
  return toOfferPage(await selectOffers(db, isRunning(now), cursor), now);
}

export async function listManagedOffers(
  { db, clock }: Context,
  viewer: Viewer,
  { cursor }: PageQuery,
): Promise<Page<Offer>> {
  return toOfferPage(await selectOffers(db, isManagedBy(viewer), cursor), clock.now());
}

export function addOffer(context: Context, viewer: Viewer, fields: OfferFields): Promise<Offer> {
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    requireEndAfterStart(fields);

    const row = await insertOffer(db, {
      ...fields,
      partnerId: partnerIdOf(viewer),
      createdBy: viewer.id,
    });
    await recordStaffAction(context, viewer, 'offer_added', { title: row.title });
    await enqueue(db, announceOffersJob);
    return toOffer(row, clock.now());
  });
}

export function editOffer(
  context: Context,
  viewer: Viewer,
  id: string,
  changes: Partial<OfferFields>,
): Promise<Offer> {
  return inTransaction(context, async (context) => {
    const { startsAt, endsAt } = await lockManagedOffer(context, viewer, id);
    const edited = { startsAt, endsAt, ...changes };
    requireEndAfterStart(edited);

    if (isAfter(edited.startsAt, context.clock.now())) await withdrawAnnouncement(context, id);
    const row = await updateOffer(context.db, id, edited);
    await recordStaffAction(context, viewer, 'offer_edited', { title: row.title });
    return toOffer(row, context.clock.now());
  });
}

export function removeOffer(context: Context, viewer: Viewer, id: string): Promise<void> {
  return inTransaction(context, async (context) => {
    const { title } = await lockManagedOffer(context, viewer, id);
    await withdrawAnnouncement(context, id);
    await deleteOffer(context.db, id);
    await recordStaffAction(context, viewer, 'offer_deleted', { title });
  });
}
