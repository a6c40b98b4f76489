import { notify } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import { lockEventsHostedBy } from './departure-queries.ts';
import { selectGuestIds } from './guest-queries.ts';
import { ATTENDING_OR_WAITING, emitEventUpdated } from './notices.ts';
import { describeTime } from './wording.ts';

/** A suspended host's events are hidden until they are reinstated, and their guests should know. */
export async function tellGuestsOfHold(
  context: Context,
  hostId: string,
  hold: 'placed' | 'lifted',
): Promise<void> {
  const { db, clock } = context;
  for (const event of await lockEventsHostedBy(db, [hostId], clock.now())) {
    await notify(context, {
      to: await selectGuestIds(db, event.id, ATTENDING_OR_WAITING, hostId),
      kind: 'event_changed',
      title: `${event.title} is ${hold === 'placed' ? 'on hold' : 'back on'}`,
      body: `Planned for ${describeTime(event)}.`,
      subject: hold === 'placed' ? null : { type: 'event', id: event.id },
    });
    await emitEventUpdated(context, event);
  }
}
