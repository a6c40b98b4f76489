import type { Event, GuestResponse, Rsvp } from '@wagabout/contract';
import { areOwnDogs } from '../../dogs/own-dogs.ts';
import type { Context } from '../../platform/context.ts';
import { conflict, forbidden, invalid } from '../../platform/errors.ts';
import type { Viewer } from '../../platform/viewer.ts';
import { isHost, withEvent } from '../access.ts';
import type { EventRow } from '../event-queries.ts';
import type { EventView } from '../event-view-queries.ts';
import { getEvent } from '../event-view.ts';
import { emitEventUpdated, notifyOfEvent } from '../notices.ts';
import { requireScheduled, statusOf } from '../status.ts';
import { describeTime } from '../wording.ts';
import { promoteWaitlist, upsertAnswer } from './guest-queries.ts';
import { tellHostOfAnswer } from './tell-host.ts';

/** Call it under the lock that freed the seat, so that nobody can jump the waitlist. */
export async function fillFreeSeats(context: Context, event: EventRow): Promise<void> {
  const now = context.clock.now();
  if (statusOf(event, now) !== 'scheduled') return;

  await notifyOfEvent(context, event, await promoteWaitlist(context.db, event, now), {
    kind: 'event_seat',
    title: `You’re going to ${event.title}`,
    body: `A spot opened up for ${describeTime(event)}.`,
  });
}

function responseGranted(event: EventView, asked: Rsvp['response']): GuestResponse {
  if (asked === 'maybe' || asked === 'no') return asked;
  if (event.ownResponse === 'going' || event.counts.going < event.capacity) return 'going';
  if (asked === 'going') throw conflict('Event is full', 'event_full');
  return 'waitlisted';
}

export function answerEvent(
  context: Context,
  viewer: Viewer,
  id: string,
  { response, dogIds }: Rsvp,
): Promise<Event> {
  return withEvent(context, viewer, id, async (context, event) => {
    const now = context.clock.now();
    requireScheduled(event, now);
    if (event.ownResponse === 'removed') throw forbidden('You can’t join this event.');
    if (isHost(viewer.id, event) && response !== 'going') {
      throw invalid({ response: 'You’re the host. If you can’t go, move or cancel the event.' });
    }
    if (dogIds && !(await areOwnDogs(context, viewer, dogIds))) {
      throw invalid({ dogIds: 'Choose from your own dogs.' });
    }

    const granted = responseGranted(event, response);
    await upsertAnswer(context.db, {
      eventId: id,
      userId: viewer.id,
      response: granted,
      dogIds,
      updatedAt: now,
    });
    await tellHostOfAnswer(context, viewer, event, granted);
    if (event.ownResponse === 'going') await fillFreeSeats(context, event);
    await emitEventUpdated(context, event);
    return getEvent(context, viewer, id);
  });
}
