import { SKIPPED_TIME_MESSAGE, aWeekOn, instantSchema, toInstant } from '@wagabout/contract';
import type { Event, EventChanges, EventFields } from '@wagabout/contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { lockUser } from '../../accounts/account-queries.ts';
import { inTransaction, type Context } from '../../platform/context.ts';
import { forbidden, invalid, parseOrRefuse } from '../../platform/errors.ts';
import { isStaff, type Viewer } from '../../platform/viewer.ts';
import { findManagedEvent } from '../access.ts';
import { insertEvent } from '../event-queries.ts';
import { getEvent, toEvent } from '../event-view.ts';
import { upsertAnswer } from '../guests/guest-queries.ts';
import { selectGuestsToInviteAgain } from '../guests/invitation-queries.ts';
import { sendInvitations } from '../guests/invitations.ts';
import { emitEventUpdated } from '../notices.ts';
import { recordIfOfficial } from '../official-record.ts';
import { requireNoProblems, toColumns, withChanges } from './event-fields.ts';
import { reminderTimeFor } from './reminders.ts';

async function schedule(
  context: Context,
  viewer: Viewer,
  fields: EventFields,
  original?: Event,
): Promise<Event> {
  const { db, clock } = context;
  const now = clock.now();
  requireNoProblems(fields, now);
  const columns = await toColumns(context, viewer, fields, original);

  // Takes turns with the deletion of this account, which would otherwise miss the new event.
  await lockUser(db, viewer.id);
  const event = await insertEvent(db, {
    ...columns,
    hostId: viewer.id,
    partnerId: fields.official ? (original?.partner?.id ?? viewer.partnerId) : null,
    remindAt: reminderTimeFor(columns.startsAt, now),
    createdAt: now,
  });
  if (!fields.official) {
    await upsertAnswer(db, {
      eventId: event.id,
      userId: viewer.id,
      response: 'going',
      updatedAt: now,
    });
  }
  await sendInvitations(context, viewer, event.id, fields.inviteeIds, original?.id);
  await emitEventUpdated(context, event);
  await recordIfOfficial(context, viewer, event, 'event_published');
  return getEvent(context, viewer, event.id);
}

export function createEvent(context: Context, viewer: Viewer, fields: EventFields): Promise<Event> {
  if (fields.official && !isStaff(viewer)) {
    throw forbidden('Only staff and partners can publish official events.');
  }
  return inTransaction(context, (context) => schedule(context, viewer, fields));
}

function startAWeekOn({ start, timeZone }: Event, now: Date): string {
  const instant = toInstant(aWeekOn(start, timeZone, now), timeZone);
  if (!instant) throw invalid({ start: SKIPPED_TIME_MESSAGE });
  return instant.toISOString();
}

export function hostAgain(
  context: Context,
  viewer: Viewer,
  id: string,
  changes: EventChanges,
): Promise<Event> {
  return inTransaction(context, async (context) => {
    const original = toEvent(context, viewer, await findManagedEvent(context, viewer, id));
    const start = changes.start ?? startAWeekOn(original, context.clock.now());
    const length = differenceInMilliseconds(original.end, original.start);

    const fields = withChanges(original, {
      start,
      end: parseOrRefuse(instantSchema, addMilliseconds(start, length).toISOString(), 'end'),
      inviteeIds: await selectGuestsToInviteAgain(context.db, viewer.id, id),
      ...changes,
    });
    return schedule(context, viewer, fields, original);
  });
}
