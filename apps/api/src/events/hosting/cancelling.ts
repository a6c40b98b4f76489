import type { Event } from '@wagabout/contract';
import type { Context } from '../../platform/context.ts';
import type { Viewer } from '../../platform/viewer.ts';
import { withManagedEvent } from '../access.ts';
import { updateEvent, type EventRow } from '../event-queries.ts';
import { getEvent } from '../event-view.ts';
import { selectGuestIds } from '../guests/guest-queries.ts';
import { ATTENDING_OR_WAITING, emitEventUpdated, notifyOfEvent } from '../notices.ts';
import { recordIfOfficial } from '../official-record.ts';
import { requireScheduled } from '../status.ts';
import { describeTime } from '../wording.ts';

/** The notice names nobody, so it reaches the guests even if the host's account is deleted. */
export async function callOff(context: Context, event: EventRow, byUserId: string): Promise<void> {
  const { db, clock } = context;
  await updateEvent(db, event.id, { cancelledAt: clock.now(), remindAt: null });

  const to = await selectGuestIds(db, event.id, ATTENDING_OR_WAITING, byUserId);
  await notifyOfEvent(context, event, to, {
    kind: 'event_cancelled',
    title: `${event.title} was cancelled`,
    body: `It was planned for ${describeTime(event)}.`,
  });
  await emitEventUpdated(context, event);
}

export function cancelEvent(context: Context, viewer: Viewer, id: string): Promise<Event> {
  return withManagedEvent(context, viewer, id, async (context, event) => {
    if (!event.cancelledAt) {
      requireScheduled(event, context.clock.now());
      await callOff(context, event, viewer.id);
      await recordIfOfficial(context, viewer, event, 'event_cancelled');
    }
    return getEvent(context, viewer, id);
  });
}
