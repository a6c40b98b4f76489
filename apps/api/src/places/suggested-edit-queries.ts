import type { OwnerCard } from '@wagabout/contract';
import { sql, type Insertable, type Selectable } from 'kysely';
import { ownerCardOf } from '../accounts/account-queries.ts';
import type { Database } from '../platform/database/connection.ts';
import { PAGE_LIMIT, type TimeKey } from '../platform/database/paging.ts';
import type { SuggestedEditStatus, SuggestedEdits } from '../platform/database/tables.ts';
import type { PlaceRow } from './place-queries.ts';

export type EditRow = Selectable<SuggestedEdits>;

export interface QueuedEditRow extends PlaceRow {
  editId: string;
  suggestedPolicy: string | null;
  suggestedAmenities: string[] | null;
  suggestedAt: Date;
  author: OwnerCard | null;
}

export function insertEdit(db: Database, edit: Insertable<SuggestedEdits>): Promise<EditRow> {
  return db.insertInto('suggestedEdits').values(edit).returningAll().executeTakeFirstOrThrow();
}

export function selectEdit(db: Database, id: string): Promise<EditRow | undefined> {
  return db.selectFrom('suggestedEdits').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Resolves to how many were still open. */
export async function closeOpenEdits(
  db: Database,
  which: { id: string } | { placeId: string; authorId?: string },
  status: SuggestedEditStatus,
): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable('suggestedEdits')
    .set({ status })
    .where(({ and }) => and({ ...which, status: 'open' }))
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

export function selectOpenEdits(
  db: Database,
  after: TimeKey | undefined,
): Promise<QueuedEditRow[]> {
  const query = db
    .selectFrom('suggestedEdits as edits')
    .innerJoin('places', 'places.id', 'edits.placeId')
    .selectAll('places')
    .select([
      'edits.id as editId',
      'edits.policy as suggestedPolicy',
      'edits.amenities as suggestedAmenities',
      'edits.createdAt as suggestedAt',
      ownerCardOf('edits.authorId').as('author'),
    ])
    .where('edits.status', '=', 'open')
    .orderBy('edits.createdAt')
    .orderBy('edits.id')
    .limit(PAGE_LIMIT);
  if (!after) return query.execute();
  return query.where(sql<boolean>`(edits.created_at, edits.id) > (${sql.join(after)})`).execute();
}
