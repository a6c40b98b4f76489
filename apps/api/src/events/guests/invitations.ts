import { idSchema } from '@wagabout/contract';
import type { Event, InviteesQuery, OwnerCard, Page } from '@wagabout/contract';
import { uniq, without } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { readCursor, toPage } from '../../platform/database/paging.ts';
import type { Viewer } from '../../platform/viewer.ts';
import { ownerUnavailable } from '../../safety/block-rule.ts';
import { findEvent, findManagedEvent, withManagedEvent } from '../access.ts';
import { getEvent } from '../event-view.ts';
import { actorIdOf, emitEventUpdated, notifyOfEvent } from '../notices.ts';
import { recordIfOfficial } from '../official-record.ts';
import { requireScheduled } from '../status.ts';
import { describeTime } from '../wording.ts';
import { countInvitable, insertInvitations, selectCandidates } from './invitation-queries.ts';

const sortKeySchema = z.tuple([z.string().regex(/^\P{Cc}*$/u), idSchema]);

export async function listCandidates(
  context: Context,
  viewer: Viewer,
  { q, eventId, cursor }: InviteesQuery,
): Promise<Page<OwnerCard>> {
  if (eventId) await findManagedEvent(context, viewer, eventId);

  const rows = await selectCandidates(context.db, viewer.id, {
    search: q,
    exceptGuestsOf: eventId,
    after: readCursor(sortKeySchema, cursor),
  });
  return toPage(
    rows,
    (row) => row.card,
    (row) => [row.sortName, row.card.id],
  );
}

/** When hosting again, the earlier event's guests can be invited even if their dogs are hidden. */
export async function sendInvitations(
  context: Context,
  viewer: Viewer,
  eventId: string,
  inviteeIds: string[] = [],
  copiedFromId = eventId,
): Promise<void> {
  const { db, clock } = context;
  const userIds = without(uniq(inviteeIds), viewer.id);
  if (userIds.length === 0) return;
  if ((await countInvitable(db, viewer.id, userIds, copiedFromId)) < userIds.length) {
    throw ownerUnavailable();
  }

  const invitation = { eventId, invitedBy: viewer.id, updatedAt: clock.now() };
  const newGuestIds = await insertInvitations(db, userIds, invitation);
  const event = await findEvent(context, viewer, eventId);
  await notifyOfEvent(context, event, newGuestIds, {
    kind: 'event_invitation',
    title: `${event.partner?.name ?? viewer.displayName} invited you to ${event.title}`,
    body: describeTime(event),
    actorId: actorIdOf(viewer, event),
  });
}

export function inviteMore(
  context: Context,
  viewer: Viewer,
  id: string,
  inviteeIds: string[],
): Promise<Event> {
  return withManagedEvent(context, viewer, id, async (context, event) => {
    requireScheduled(event, context.clock.now());
    await sendInvitations(context, viewer, id, inviteeIds);
    await emitEventUpdated(context, event);
    await recordIfOfficial(context, viewer, event, 'guests_changed');
    return getEvent(context, viewer, id);
  });
}
