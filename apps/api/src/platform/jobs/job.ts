import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Database } from '../database/connection.ts';

export const EVERY_MINUTE = '* * * * *';

/**
 * Background work. A job is handed nothing: it finds what is left to do in the tables, so each
 * run also finishes what a failed or killed one left.
 */
export interface Job {
  name: string;
  /** A cron pattern in UTC. */
  schedule: string;
  run(context: Context): Promise<void>;
}

/** Runs a job ahead of its schedule. Inside a transaction, that is once the transaction commits. */
export async function enqueue(db: Database, job: Job): Promise<void> {
  await sql`select graphile_worker.add_job(${job.name})`.execute(db);
}
