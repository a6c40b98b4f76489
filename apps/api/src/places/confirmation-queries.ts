import type { Insertable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import type { PlaceConfirmations } from '../platform/database/tables.ts';

export async function hasConfirmedSince(
  db: Database,
  placeId: string,
  userId: string,
  since: Date,
): Promise<boolean> {
  const confirmation = await db
    .selectFrom('placeConfirmations')
    .select('placeId')
    .where('placeId', '=', placeId)
    .where('userId', '=', userId)
    .where('confirmedAt', '>', since)
    .executeTakeFirst();
  return confirmation !== undefined;
}

export async function upsertConfirmation(
  db: Database,
  confirmation: Insertable<PlaceConfirmations>,
): Promise<void> {
  await db
    .insertInto('placeConfirmations')
    .values(confirmation)
    .onConflict((conflict) => conflict.columns(['placeId', 'userId']).doUpdateSet(confirmation))
    .execute();
}

export async function deleteConfirmations(db: Database, placeId: string): Promise<void> {
  await db.deleteFrom('placeConfirmations').where('placeId', '=', placeId).execute();
}
