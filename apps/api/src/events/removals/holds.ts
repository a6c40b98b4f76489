import { notify } from '../../notifications/notify.ts';
import type { Context } from '../../platform/context.ts';
import { isHost } from '../access.ts';
import type { EventRow } from '../event-queries.ts';
import { selectGuestIds } from '../guests/guest-queries.ts';
import { fillFreeSeats } from '../guests/seats.ts';
import { ATTENDING_OR_WAITING, emitEventUpdated } from '../notices.ts';
import { describeTime } from '../wording.ts';
import { lockEventsHostedBy, lockEventsOfGuest } from './departure-queries.ts';

async function tellGuestsOfHold(
  context: Context,
  event: EventRow,
  hold: 'placed' | 'lifted',
): Promise<void> {
  await notify(context, {
    to: await selectGuestIds(context.db, event.id, ATTENDING_OR_WAITING, event.hostId),
    kind: 'event_changed',
    title: `${event.title} is ${hold === 'placed' ? 'on hold' : 'back on'}`,
    body: `Planned for ${describeTime(event)}.`,
    subject: hold === 'placed' ? null : { type: 'event', id: event.id },
  });
}

/** A suspended host's events are hidden until they are reinstated, and their guests should know. */
export async function holdEventsOf(context: Context, hostId: string): Promise<void> {
  for (const event of await lockEventsHostedBy(context.db, [hostId], context.clock.now())) {
    await tellGuestsOfHold(context, event, 'placed');
    await emitEventUpdated(context, event);
  }
}

/** A reinstated owner's events are back on, and a free seat that passed them over is theirs. */
export async function resumeEventsOf(context: Context, userId: string): Promise<void> {
  for (const event of await lockEventsOfGuest(context.db, userId, context.clock.now())) {
    if (isHost(userId, event)) await tellGuestsOfHold(context, event, 'lifted');
    await fillFreeSeats(context, event);
    await emitEventUpdated(context, event);
  }
}
