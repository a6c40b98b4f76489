import { sql, type Expression, type Insertable, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import { isAnyOf } from '../platform/database/expressions.ts';
import type { Photos } from '../platform/database/tables.ts';
import { isOperator, isStaff, type Viewer } from '../platform/viewer.ts';

export async function insertPhoto(db: Database, photo: Insertable<Photos>): Promise<void> {
  await db.insertInto('photos').values(photo).execute();
}

/** The lock keeps the cleanup job away until the transaction that attaches them is over. */
export async function lockOwnPhotos(
  db: Database,
  uploaderId: string,
  keys: string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom('photos')
    .select('key')
    .where('uploaderId', '=', uploaderId)
    .where(isAnyOf('key', keys))
    .forKeyShare()
    .execute();
  return rows.map((row) => row.key);
}

const isOnPublicRecord = sql<boolean>`(
  exists (select from events where cover_key = photos.key)
  or exists (select from partners where logo_key = photos.key)
)`;

function isOnReport(condition: RawBuilder<unknown> = sql`true`): RawBuilder<boolean> {
  return sql<boolean>`exists (select from reports where photo_key = photos.key and (${condition}))`;
}

function isOnDog(condition: RawBuilder<unknown> = sql`true`): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from dogs
    where owner_id = photos.uploader_id and photos.key = any(photo_keys) and (${condition})
  )`;
}

function isInMessage(condition: RawBuilder<unknown> = sql`true`): RawBuilder<boolean> {
  return sql<boolean>`exists (select from messages where image_key = photos.key and (${condition}))`;
}

export async function isPhotoVisibleTo(
  db: Database,
  viewer: Viewer,
  key: string,
): Promise<boolean> {
  const isMember = sql`exists (
    select from conversation_members
    where conversation_id = messages.conversation_id and user_id = ${viewer.id}
  )`;
  const messageIsFlagged = sql`exists (
    select from flagged_messages
    where conversation_id = messages.conversation_id and seq = messages.seq
  )`;
  const dogIsFlagged = sql`exists (
    select from flags where target_type = 'dog' and target_id = dogs.id and status = 'open'
  )`;
  const reporterIsSuspended = sql`exists (
    select from users where id = reports.reporter_id and suspension_reason is not null
  )`;
  const row = await db
    .selectFrom('photos')
    .select('key')
    .where('key', '=', key)
    .where((eb) =>
      eb.or([
        eb('uploaderId', '=', viewer.id),
        isOnDog(isStaff(viewer) ? sql`listed or ${dogIsFlagged}` : sql`listed`),
        isOnReport(sql`status <> 'removed' and (${isStaff(viewer)} or not ${reporterIsSuspended})`),
        isOnPublicRecord,
        isInMessage(isOperator(viewer) ? sql`${isMember} or ${messageIsFlagged}` : isMember),
      ]),
    )
    .executeTakeFirst();
  return row !== undefined;
}

export async function selectUploadedKeys(db: Database, uploaderId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('photos')
    .select('key')
    .where('uploaderId', '=', uploaderId)
    .execute();
  return rows.map((row) => row.key);
}

export function uploadedBefore(cutoff: Date): Expression<SqlBool> {
  return sql`created_at < ${cutoff}`;
}

export async function discardUnusedPhotos(db: Database, among: Expression<SqlBool>): Promise<void> {
  const unused = db
    .selectFrom('photos')
    .select('key')
    .where(among)
    .where((eb) => eb.not(eb.or([isOnDog(), isOnReport(), isOnPublicRecord, isInMessage()])))
    .forUpdate()
    .skipLocked();
  await db
    .with('deleted', (db) => db.deleteFrom('photos').where('key', 'in', unused).returning('key'))
    .insertInto('discardedPhotos')
    .columns(['key'])
    .expression((eb) => eb.selectFrom('deleted').select('key'))
    .execute();
}

/** Takes keys off the list that no other process has taken. A rollback puts them back. */
export async function takeDiscardedKeys(db: Database, count: number): Promise<string[]> {
  const free = db.selectFrom('discardedPhotos').select('key').limit(count).forUpdate().skipLocked();
  const rows = await db
    .deleteFrom('discardedPhotos')
    .where('key', 'in', free)
    .returning('key')
    .execute();
  return rows.map((row) => row.key);
}
