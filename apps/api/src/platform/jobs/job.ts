import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Database } from '../database/connection.ts';

/** Background work. A job that fails is run again, so it must be safe to repeat. */
export interface Job<Payload = void> {
  name: string;
  /** A cron pattern in UTC, for a job that runs by itself. */
  schedule?: string;
  run(context: Context, payload: Payload): Promise<void>;
}

/** Inside a transaction, the job exists only if the transaction commits. */
export async function enqueue<Payload extends object>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json)`.execute(
    db,
  );
}
