import { distanceKm, searchTerms, searchableName, wordsOf } from '@wagabout/contract';
import type { NearPlace, Place, PlaceFilters, Point } from '@wagabout/contract';

function matches(place: Place, { category, amenity, q }: PlaceFilters): boolean {
  const words = wordsOf(`${searchableName(place)} ${place.address}`);
  return (
    (category.length === 0 || category.includes(place.category)) &&
    amenity.every((wanted) => place.amenities.includes(wanted)) &&
    wordsOf(searchTerms(q)).every((typed) => words.some((word) => word.startsWith(typed)))
  );
}

/** The server's search by distance, over the places that the phone has kept. */
export function searchSavedPlaces(
  places: Place[],
  from: Point,
  filters: PlaceFilters,
): NearPlace[] {
  return places
    .filter((place) => matches(place, filters))
    .map((place) => ({ ...place, distanceKm: distanceKm(from, place.point) }))
    .sort((one, other) => one.distanceKm - other.distanceKm);
}
