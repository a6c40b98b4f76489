import { distanceKm, type Point } from '@wagabout/contract';

const CITY_REACH_KM = 25;

/** Where the owner is, unless they are away from the city that they call home. */
export function homePointIn(cityCenter: Point, position: Point | null): Point {
  return position && distanceKm(cityCenter, position) <= CITY_REACH_KM ? position : cityCenter;
}
