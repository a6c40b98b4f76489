import { sql } from 'kysely';
import { notify } from '../notifications/notify.ts';
import { inTransaction } from '../platform/context.ts';
import { EVERY_MINUTE, type Job } from '../platform/jobs/job.ts';
import { markOffersAnnounced } from './offer-queries.ts';

/** `notify` leaves out those who have not turned offers on. */
const EVERY_OWNER = sql<boolean>`true`;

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
