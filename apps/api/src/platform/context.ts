import { retry } from 'es-toolkit';
import type { Clock } from './clock.ts';
import type { Database } from './database/connection.ts';
import { isDeadlock } from './database/failures.ts';
import type { VerifyIdToken } from './id-tokens.ts';
import type { Log } from './log.ts';
import type { MediaStore } from './media-store.ts';
import type { RateLimiter } from './rate-limiter.ts';
import type { Settings } from './settings.ts';

const RETRIES_AFTER_DEADLOCK = 2;

/** What a rule may use of the world outside it. */
export interface Context {
  db: Database;
  clock: Clock;
  media: MediaStore;
  verifyIdToken: VerifyIdToken;
  rateLimiter: RateLimiter;
  settings: Settings;
  log: Log;
}

/**
 * Runs the work in one transaction, joining the caller's when there is one. Work that loses a
 * deadlock runs again, so whatever it does outside the database must be safe to repeat.
 */
export function inTransaction<Caller extends Pick<Context, 'db'>, Result>(
  context: Caller,
  work: (context: Caller) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) return work(context);
  return retry(() => context.db.transaction().execute((db) => work({ ...context, db })), {
    retries: RETRIES_AFTER_DEADLOCK,
    shouldRetry: isDeadlock,
  });
}
