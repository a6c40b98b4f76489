import { searchableName, type Amenity, type Place, type PlaceFields } from '@wagabout/contract';
import { compact } from 'es-toolkit';
import type { Insertable } from 'kysely';
import type { Gazetteer } from '../geocoding/gazetteer.ts';
import { toWordStarts } from '../geocoding/search-words.ts';
import { nearestTown, spellOut, townAround } from '../geocoding/towns.ts';
import type { Places } from '../platform/database/tables.ts';
import type { PlaceRow } from './place-queries.ts';

export function toPlace(row: PlaceRow): Place {
  return {
    ...row,
    point: { lat: row.lat, lng: row.lng },
    amenities: row.amenities as Amenity[],
    confirmedAt: row.confirmedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export function toPlaceColumns(
  gazetteer: Gazetteer,
  { name, category, point, address = '', policy, amenities }: PlaceFields,
): Omit<Insertable<Places>, 'createdAt'> {
  // A search by city also finds the places whose address leaves the city out.
  const towns = compact([townAround(gazetteer, point), nearestTown(gazetteer, point)]);
  const townWords = towns.map((town) => spellOut(gazetteer, town.name, town.state));
  return {
    name,
    category,
    ...point,
    address,
    policy,
    amenities,
    wordStarts: toWordStarts(
      [searchableName({ name, category, amenities }), address, ...townWords].join(' '),
    ),
  };
}
