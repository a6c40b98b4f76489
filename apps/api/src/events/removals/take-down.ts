import { deleteNotificationsAbout } from '../../notifications/notification-queries.ts';
import { notify } from '../../notifications/notify.ts';
import { inTransaction, type Context } from '../../platform/context.ts';
import { lockEvent, updateEvent } from '../event-queries.ts';
import { selectGuestIds } from '../guests/guest-queries.ts';
import { ATTENDING_OR_WAITING, emitEventUpdated } from '../notices.ts';
import { statusOf } from '../status.ts';
import { describeTime } from '../wording.ts';

/** Staff's removal of an event. It tells the guests, and leaves the caller to tell the host why. */
export function takeDownEvent(context: Context, eventId: string): Promise<void> {
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    const event = await lockEvent(db, eventId);
    if (!event || event.removedAt) return;

    await updateEvent(db, eventId, { removedAt: clock.now(), remindAt: null, coverKey: null });
    await deleteNotificationsAbout(db, 'event_invitation', eventId);
    await deleteNotificationsAbout(db, 'event_announcement', eventId);
    if (statusOf(event, clock.now()) === 'scheduled') {
      await notify(context, {
        to: await selectGuestIds(db, eventId, ATTENDING_OR_WAITING, event.hostId),
        kind: 'event_cancelled',
        title: `${event.title} was removed`,
        body: `Staff took down this event, which was planned for ${describeTime(event)}.`,
        subject: null,
      });
    }
    await emitEventUpdated(context, event);
  });
}
