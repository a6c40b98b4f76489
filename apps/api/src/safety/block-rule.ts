import type { Database } from '../platform/database/connection.ts';
import { forbidden, type Refusal } from '../platform/errors.ts';
import { hasBlockBetween } from './block-queries.ts';

/** Neutral on purpose: an owner is never told that they were blocked. */
export function ownerUnavailable(): Refusal {
  return forbidden('This owner isn’t available.', 'unavailable');
}

export async function requireNoBlock(db: Database, oneId: string, otherId: string): Promise<void> {
  if (await hasBlockBetween(db, oneId, otherId)) throw ownerUnavailable();
}
