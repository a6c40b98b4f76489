import { sql } from 'kysely';
import { EVERY_MINUTE, type Job } from './job.ts';

/** A run that really takes longer is joined by a second, which finds only what is left to do. */
const PRESUMED_DEAD_AFTER = '10 minutes';

/** By itself, graphile-worker leaves the jobs of a killed process locked for four hours. */
export const releaseCutOffJobsJob: Job = {
  name: 'release-cut-off-jobs',
  schedule: EVERY_MINUTE,
  async run({ db }) {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        where locked_at < now() - ${PRESUMED_DEAD_AFTER}::interval
      ))
    `.execute(db);
  },
};
