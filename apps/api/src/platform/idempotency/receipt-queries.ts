import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Receipts } from '../database/tables.ts';

/** Resolves to the key's first receipt, after waiting for a request that is still writing it. */
export function openReceipt(
  db: Database,
  receipt: Insertable<Receipts>,
): Promise<Selectable<Receipts>> {
  return db
    .insertInto('receipts')
    .values(receipt)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'key']).doUpdateSet({ reply: sql`receipts.reply` }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function saveReply(
  db: Database,
  { userId, key }: Selectable<Receipts>,
  reply: unknown,
): Promise<void> {
  await db
    .updateTable('receipts')
    .set({ reply: JSON.stringify(reply) })
    .where((eb) => eb.and({ userId, key }))
    .execute();
}

export async function deleteReceiptsBefore(db: Database, cutoff: Date): Promise<void> {
  await db.deleteFrom('receipts').where('createdAt', '<', cutoff).execute();
}
