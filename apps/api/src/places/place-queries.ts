import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import type { PointColumns } from '../platform/database/geo.ts';
import type { Places } from '../platform/database/tables.ts';

export type PlaceRow = Selectable<Places>;

export const PLACE_POINT: PointColumns = { lat: 'places.lat', lng: 'places.lng' };

export function selectPlace(db: Database, id: string): Promise<PlaceRow | undefined> {
  return db.selectFrom('places').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Makes changes to one place take turns, until the transaction ends. */
export function lockPlace(db: Database, id: string): Promise<PlaceRow | undefined> {
  return db
    .selectFrom('places')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function insertPlace(db: Database, place: Insertable<Places>): Promise<PlaceRow> {
  return db.insertInto('places').values(place).returningAll().executeTakeFirstOrThrow();
}

export function updatePlace(
  db: Database,
  id: string,
  changes: Updateable<Places>,
): Promise<PlaceRow> {
  return db
    .updateTable('places')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
