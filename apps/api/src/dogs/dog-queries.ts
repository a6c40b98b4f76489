import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import type { Dogs } from '../platform/database/tables.ts';

export type DogRow = Selectable<Dogs>;

export function selectDogsOf(db: Database, ownerId: string): Promise<DogRow[]> {
  return db
    .selectFrom('dogs')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export function insertDog(db: Database, dog: Insertable<Dogs>): Promise<DogRow> {
  return db.insertInto('dogs').values(dog).returningAll().executeTakeFirstOrThrow();
}

export function updateOwnDog(
  db: Database,
  ownerId: string,
  id: string,
  changes: Updateable<Dogs>,
): Promise<DogRow | undefined> {
  return db
    .updateTable('dogs')
    .set({ ...changes, id }) // The id keeps the statement valid when nothing changes.
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteOwnDog(db: Database, ownerId: string, id: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('dogs')
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export function deleteDog(db: Database, id: string): Promise<DogRow | undefined> {
  return db.deleteFrom('dogs').where('id', '=', id).returningAll().executeTakeFirst();
}
