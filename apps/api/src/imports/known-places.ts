import {
  DUPLICATE_RADIUS_KM,
  distanceKm,
  findDuplicate,
  wordsOf,
  type PlaceFields,
  type Point,
} from '@wagabout/contract';
import { isEqual } from 'es-toolkit';
import type { Database } from '../platform/database/connection.ts';
import { selectKnownPlaces, type KnownPlaceRow } from './imported-place-queries.ts';
import { UNNAMED_DOG_PARK } from './osm-places.ts';

const SEARCH_RADIUS_KM = 1;

/** Outlines are redrawn from year to year. */
const OUTLINE_MARGIN_KM = 0.01;

export interface ImportedPlace extends PlaceFields {
  reachKm: number;
  sourceCredit: string;
}

/** What a file tells apart. */
export interface FileContents {
  names: Set<string>;
  outlineMiddles: Set<string>;
}

function pointKey({ lat, lng }: Point): string {
  return `${lat} ${lng}`;
}

export function contentsOf(places: ImportedPlace[]): FileContents {
  const outlines = places.filter(({ reachKm }) => reachKm > 0);
  return {
    names: new Set(places.map(({ name }) => name)),
    outlineMiddles: new Set(outlines.map(({ point }) => pointKey(point))),
  };
}

function hasSameName(place: ImportedPlace, known: KnownPlaceRow): boolean {
  return isEqual(wordsOf(place.name), wordsOf(known.name));
}

/** Two outlines in one file are two places, unless the file gives them one name. */
function isAnotherOutline(place: ImportedPlace, known: KnownPlaceRow, file: FileContents): boolean {
  const [one, other] = [pointKey(place.point), pointKey(known)];
  const areBothDrawn = one !== other && [one, other].every((key) => file.outlineMiddles.has(key));
  return areBothDrawn && (place.name === UNNAMED_DOG_PARK || !hasSameName(place, known));
}

function gapKm(place: ImportedPlace, known: KnownPlaceRow): number {
  return distanceKm(place.point, known) - Math.max(place.reachKm, known.reachKm);
}

/** One file gives a park's outline and another its gate, which can be far from the middle. */
function isSameOutline(place: ImportedPlace, known: KnownPlaceRow): boolean {
  return gapKm(place, known) <= OUTLINE_MARGIN_KM && hasSameName(place, known);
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
  file: FileContents,
): Promise<KnownPlaceRow | undefined> {
  const nearby = await selectKnownPlaces(db, place.point, SEARCH_RADIUS_KM);
  const rows = nearby.filter((row) => !isAnotherOutline(place, row, file));
  const spots = rows.map((row) => ({ ...row, point: row }));
  // Files often disagree on what a dog run is called, but one that has both names means two runs.
  const isRenamedRun = (row: KnownPlaceRow): boolean =>
    areAdjoiningDogRuns(place, row) && !file.names.has(row.name);
  return (
    findDuplicate(place, spots) ??
    rows.find((row) => isSameOutline(place, row) || isRenamedRun(row))
  );
}
