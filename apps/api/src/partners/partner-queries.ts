import type { PartnerCard, Role } from '@wagabout/contract';
import { sql, type RawBuilder, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import type { Partners } from '../platform/database/tables.ts';

type PartnerRow = Selectable<Partners>;

export function selectPartner(db: Database, id: string): Promise<PartnerRow | undefined> {
  return db.selectFrom('partners').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function isNameOfAnother(db: Database, id: string, name: string): Promise<boolean> {
  const other = await db
    .selectFrom('partners')
    .select('id')
    .where(sql<boolean>`lower(name) = lower(${name})`)
    .where('id', '<>', id)
    .executeTakeFirst();
  return other !== undefined;
}

export async function selectStaffIds(db: Database, partnerId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where('partnerId', '=', partnerId)
    .execute();
  return rows.map((row) => row.id);
}

export async function upsertPartner(db: Database, name: string, role: Role): Promise<string> {
  const { id } = await db
    .insertInto('partners')
    .values({ name, isOperator: role === 'staff' })
    .onConflict((conflict) =>
      conflict.expression(sql`lower(name)`).doUpdateSet({ name: sql`partners.name` }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updatePartner(
  db: Database,
  id: string,
  changes: Updateable<Partners>,
): Promise<void> {
  await db
    .updateTable('partners')
    .set({ ...changes, id }) // The id keeps the statement valid when nothing changes.
    .where('id', '=', id)
    .execute();
}

/** The card of the partner whose id is in that column, or null when the column is. */
export function partnerCardOf(partnerIdColumn: string): RawBuilder<PartnerCard | null> {
  return sql<PartnerCard | null>`(
    select json_build_object('id', id, 'name', name, 'logoKey', logo_key, 'isOperator', is_operator)
    from partners where partners.id = ${sql.ref(partnerIdColumn)}
  )`;
}
