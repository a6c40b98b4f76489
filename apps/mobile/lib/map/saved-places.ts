import { distanceKm, searchTerms, searchableName, wordsOf } from '@wagabout/contract';
import type { NearPlace, Place, PlaceFilters, Point } from '@wagabout/contract';
import { uniqBy } from 'es-toolkit/array/uniqBy';

const MAX_BROWSED_PLACES = 400;

/** A place that the phone keeps for when there is no network. */
export type SavedPlace = Place & { savedAt: number };

export function toSavedPlaces(places: Place[], savedAt: number): SavedPlace[] {
  return places.map((place) => ({ ...place, savedAt }));
}

/** The places that were seen longest ago make room. */
export function keepLatest(newer: SavedPlace[], older: SavedPlace[]): SavedPlace[] {
  return uniqBy([...newer, ...older], ({ id }) => id).slice(0, MAX_BROWSED_PLACES);
}

export function matchesFilters(place: Place, { category, amenity, q }: PlaceFilters): boolean {
  const words = wordsOf(`${searchableName(place)} ${place.address}`);
  return (
    (category.length === 0 || category.includes(place.category)) &&
    amenity.every((wanted) => place.amenities.includes(wanted)) &&
    wordsOf(searchTerms(q)).every((typed) => words.some((word) => word.startsWith(typed)))
  );
}

/** The server's search by distance, over the places that the phone has kept. */
export function searchSavedPlaces(
  places: SavedPlace[],
  from: Point,
  filters: PlaceFilters,
): (SavedPlace & NearPlace)[] {
  return places
    .filter((place) => matchesFilters(place, filters))
    .map((place) => ({ ...place, distanceKm: distanceKm(from, place.point) }))
    .sort((one, other) => one.distanceKm - other.distanceKm);
}
