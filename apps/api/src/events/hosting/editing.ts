import type { Event, EventChanges } from '@wagabout/contract';
import { isEqual } from 'date-fns/isEqual';
import type { Context } from '../../platform/context.ts';
import type { Viewer } from '../../platform/viewer.ts';
import { withManagedEvent } from '../access.ts';
import { updateEvent, type EventRow } from '../event-queries.ts';
import { getEvent, toEvent } from '../event-view.ts';
import { closeGuestList } from '../guests/guest-queries.ts';
import { sendInvitations } from '../guests/invitations.ts';
import { fillFreeSeats } from '../guests/seats.ts';
import { ATTENDING_OR_WAITING, emitEventUpdated, tellGuests } from '../notices.ts';
import { recordIfOfficial } from '../official-record.ts';
import { requireScheduled } from '../status.ts';
import { describeTime, describeVenue } from '../wording.ts';
import { requireNoProblems, toColumns, withChanges } from './event-fields.ts';
import { reminderTimeAfterEdit } from './reminders.ts';

/** Empty when only the words changed. A new address at the same point is a corrected typo. */
function describeChanges(before: EventRow, after: EventRow): string {
  const sentences: string[] = [];
  if (!isEqual(before.startsAt, after.startsAt) || !isEqual(before.endsAt, after.endsAt)) {
    sentences.push(`New time: ${describeTime(after)}.`);
  }
  const isAtAnotherPlace = after.placeId !== null && after.placeId !== before.placeId;
  if (isAtAnotherPlace || before.lat !== after.lat || before.lng !== after.lng) {
    sentences.push(`New place: ${describeVenue(after)}.`);
  }
  return sentences.join(' ');
}

export function editEvent(
  context: Context,
  viewer: Viewer,
  id: string,
  changes: EventChanges,
): Promise<Event> {
  return withManagedEvent(context, viewer, id, async (context, before) => {
    const now = context.clock.now();
    requireScheduled(before, now);
    const saved = toEvent(context, viewer, before);
    const fields = withChanges(saved, changes);
    requireNoProblems(fields, now, saved);

    const columns = await toColumns(context, viewer, fields, saved);
    const remindAt = reminderTimeAfterEdit(before, columns.startsAt, now);
    const after = await updateEvent(context.db, id, { ...columns, remindAt });

    if (after.visibility === 'private') await closeGuestList(context.db, after);
    await fillFreeSeats(context, after);
    const body = describeChanges(before, after);
    if (body) {
      await tellGuests(context, viewer, after, ATTENDING_OR_WAITING, {
        kind: 'event_changed',
        title: `${after.title} has changed`,
        body,
      });
    }
    await sendInvitations(context, viewer, id, changes.inviteeIds);
    await emitEventUpdated(context, after);
    await recordIfOfficial(context, viewer, after, 'event_edited');
    return getEvent(context, viewer, id);
  });
}
