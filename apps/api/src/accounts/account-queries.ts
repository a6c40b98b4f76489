import type { OwnerCard } from '@wagabout/contract';
import { sql, type RawBuilder, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import type { Users } from '../platform/database/tables.ts';

export type UserRow = Selectable<Users>;
export type AccountRow = UserRow & { partnerName: string | null };

export async function upsertUser(db: Database, providerSub: string, now: Date): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({ providerSub, createdAt: now })
    .onConflict((conflict) => conflict.column('providerSub').doUpdateSet({ providerSub }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function selectAccount(db: Database, userId: string): Promise<AccountRow | undefined> {
  return db
    .selectFrom('users')
    .leftJoin('partners', 'partners.id', 'users.partnerId')
    .selectAll('users')
    .select('partners.name as partnerName')
    .where('users.id', '=', userId)
    .executeTakeFirst();
}

export function updateUser(
  db: Database,
  userId: string,
  changes: Updateable<Users>,
): Promise<UserRow | undefined> {
  return db
    .updateTable('users')
    .set({ ...changes, id: userId }) // The id keeps the statement valid when nothing changes.
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirst();
}

export function clearLastPointsBefore(db: Database, cutoff: Date): Promise<UserRow[]> {
  return db
    .updateTable('users')
    .set({ lastLat: null, lastLng: null, lastPointAt: null })
    .where('lastPointAt', '<=', cutoff)
    .returningAll()
    .execute();
}

/** Locks the owner's row until the transaction ends, so that their requests take turns. */
export async function lockUser(db: Database, userId: string): Promise<void> {
  await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}

/** The card of the owner whose id is in that column, or null when the column is. */
export function ownerCardOf(userIdColumn: string): RawBuilder<OwnerCard | null> {
  return sql<OwnerCard | null>`(
    select json_build_object('id', card_owner.id, 'displayName', card_owner.display_name, 'dog', (
      select json_build_object('id', id, 'name', name, 'photoKey', photo_keys[1])
      from dogs where owner_id = card_owner.id and listed order by created_at, id limit 1
    ))
    from users as card_owner where card_owner.id = ${sql.ref(userIdColumn)}
  )`;
}
