import { deleteNotificationsAbout } from '../notifications/notification-queries.ts';
import { notify } from '../notifications/notify.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { EVERY_MINUTE, type Job } from '../platform/jobs/job.ts';
import { EVERY_OWNER, markOffersAnnounced, updateOffer } from './offer-queries.ts';

/** Each new offer queues it. The schedule catches those that start later. */
export const announceOffersJob: Job = {
  name: 'announce-offers',
  schedule: EVERY_MINUTE,
  run: (context) =>
    inTransaction(context, async (context) => {
      const started = await markOffersAnnounced(context.db, context.clock.now());
      for (const { id, title, body } of started) {
        await notify(context, {
          to: EVERY_OWNER,
          kind: 'offer',
          title,
          body,
          subject: { type: 'offer', id },
        });
      }
    }),
};

/** Takes an offer out of Activity. It is announced afresh if it starts again. */
export async function withdrawAnnouncement({ db }: Context, offerId: string): Promise<void> {
  await deleteNotificationsAbout(db, 'offer', offerId);
  await updateOffer(db, offerId, { announced: false });
}
