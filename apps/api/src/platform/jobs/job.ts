import { sql } from 'kysely';
import { inTransaction, type Context } from '../context.ts';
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

/** Runs the step until it finds nothing to do, each time in a short transaction of its own. */
export async function repeatUntilDone(
  context: Context,
  step: (context: Context) => Promise<boolean>,
): Promise<void> {
  let foundWork = true;
  while (foundWork) foundWork = await inTransaction(context, step);
}
