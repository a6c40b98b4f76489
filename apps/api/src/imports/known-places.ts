import {
  DUPLICATE_RADIUS_KM,
  distanceKm,
  findDuplicate,
  wordsOf,
  type PlaceFields,
} from '@wagabout/contract';
import { isEqual } from 'es-toolkit';
import type { Database } from '../platform/database/connection.ts';
import { selectKnownPlaces, type KnownPlaceRow } from './imported-place-queries.ts';

const SEARCH_RADIUS_KM = 1;

/** Outlines are redrawn from year to year. */
const OUTLINE_MARGIN_KM = 0.01;

export interface ImportedPlace extends PlaceFields {
  reachKm: number;
  sourceCredit: string;
}

function gapKm(place: ImportedPlace, known: KnownPlaceRow): number {
  return distanceKm(place.point, known) - Math.max(place.reachKm, known.reachKm);
}

/** One file gives a park's outline and another its gate, which can be far from the middle. */
function isSameOutline(place: ImportedPlace, known: KnownPlaceRow): boolean {
  return (
    gapKm(place, known) <= OUTLINE_MARGIN_KM && isEqual(wordsOf(place.name), wordsOf(known.name))
  );
}

function areAdjoiningDogRuns(place: ImportedPlace, known: KnownPlaceRow): boolean {
  return (
    gapKm(place, known) <= DUPLICATE_RADIUS_KM &&
    [place, known].every(
      ({ category, amenities }) => category === 'park' && amenities?.includes('off_leash_area'),
    )
  );
}

export async function findKnownPlace(
  db: Database,
  place: ImportedPlace,
  namesInFile: Set<string>,
): Promise<KnownPlaceRow | undefined> {
  const rows = await selectKnownPlaces(db, place.point, SEARCH_RADIUS_KM);
  const spots = rows.map((row) => ({ ...row, point: row }));
  // Files often disagree on what a dog run is called, but one that has both names means two runs.
  const isRenamedRun = (row: KnownPlaceRow): boolean =>
    areAdjoiningDogRuns(place, row) && !namesInFile.has(row.name);
  return (
    findDuplicate(place, spots) ??
    rows.find((row) => isSameOutline(place, row) || isRenamedRun(row))
  );
}
