import type { GuestParams } from '@wagabout/contract';
import { notify } from '../../notifications/notify.ts';
import type { Context } from '../../platform/context.ts';
import { invalid } from '../../platform/errors.ts';
import type { Viewer } from '../../platform/viewer.ts';
import { isHost, withManagedEvent } from '../access.ts';
import { ATTENDING_OR_WAITING, actorIdOf, emitEventUpdated } from '../notices.ts';
import { recordIfOfficial } from '../official-record.ts';
import { statusOf } from '../status.ts';
import { describeTime } from '../wording.ts';
import { selectResponse, updateGuest } from './guest-queries.ts';
import { guestNotFound } from './roster.ts';
import { fillFreeSeats } from './seats.ts';

/** Tells a guest who might otherwise turn up. */
export function removeGuest(
  context: Context,
  viewer: Viewer,
  { id, userId }: GuestParams,
): Promise<void> {
  return withManagedEvent(context, viewer, id, async (context, event) => {
    const now = context.clock.now();
    if (isHost(userId, event)) throw invalid({ userId: 'The host can’t be removed.' });
    const response = await selectResponse(context.db, id, userId);
    if (!response) throw guestNotFound();

    await updateGuest(context.db, id, userId, {
      response: 'removed',
      checkedIn: false,
      updatedAt: now,
    });
    if (ATTENDING_OR_WAITING.includes(response) && statusOf(event, now) === 'scheduled') {
      await notify(context, {
        to: [userId],
        kind: 'event_changed',
        title: event.title,
        body: `You’re no longer on the guest list for ${describeTime(event)}.`,
        subject: null,
        actorId: actorIdOf(viewer, event),
      });
    }
    await recordIfOfficial(context, viewer, event, 'guests_changed');
    await fillFreeSeats(context, event);
    await emitEventUpdated(context, event, [userId]);
  });
}
