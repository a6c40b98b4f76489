import { sql, type Insertable, type RawBuilder, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import { newestFirst } from '../platform/database/newest-first.ts';
import type { Offers } from '../platform/database/tables.ts';
import { isOperator, type Viewer } from '../platform/viewer.ts';

export type OfferRow = Selectable<Offers> & { partnerName: string };

const partnerName = sql<string>`(select name from partners where id = offers.partner_id)`.as(
  'partnerName',
);

/** `notify` leaves out those who have not turned offers on. */
export const EVERY_OWNER = sql<boolean>`true`;

export function isRunning(now: Date): RawBuilder<boolean> {
  return sql<boolean>`(starts_at <= ${now} and ends_at > ${now})`;
}

export function isManagedBy(viewer: Viewer): RawBuilder<boolean> {
  return isOperator(viewer) ? sql`true` : sql`partner_id = ${viewer.partnerId}`;
}

export function selectOffers(
  db: Database,
  condition: RawBuilder<boolean>,
  cursor: string | undefined,
): Promise<OfferRow[]> {
  const offers = db.selectFrom('offers').selectAll().select(partnerName).where(condition);
  return newestFirst(offers, ['startsAt', 'id'], cursor).execute();
}

export function lockOffer(db: Database, id: string): Promise<Selectable<Offers> | undefined> {
  return db.selectFrom('offers').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

export function insertOffer(db: Database, offer: Insertable<Offers>): Promise<OfferRow> {
  return db
    .insertInto('offers')
    .values(offer)
    .returningAll()
    .returning(partnerName)
    .executeTakeFirstOrThrow();
}

export function updateOffer(
  db: Database,
  id: string,
  changes: Updateable<Offers>,
): Promise<OfferRow> {
  return db
    .updateTable('offers')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .returning(partnerName)
    .executeTakeFirstOrThrow();
}

export async function deleteOffer(db: Database, id: string): Promise<void> {
  await db.deleteFrom('offers').where('id', '=', id).execute();
}

/** Resolves to the running offers that were not marked before. */
export function markOffersAnnounced(db: Database, now: Date): Promise<Selectable<Offers>[]> {
  return db
    .updateTable('offers')
    .set({ announced: true })
    .where('announced', '=', false)
    .where(isRunning(now))
    .returningAll()
    .execute();
}
