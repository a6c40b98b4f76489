import { distanceKm, type GeocodeResult, type Point } from '@wagabout/contract';
import { minBy, orderBy, uniq } from 'es-toolkit';
import type { Gazetteer, Locality, Town } from './gazetteer.ts';
import type { TownMatch } from './town-match.ts';

/** A name typed in full counts like a town this many times larger. */
const WHOLE_NAME_WEIGHT = 300;
/** Size stops mattering below the first of these, and distance below the second. */
const HAMLET_POPULATION = 200;
const CLOSE_BY_KM = 20;

/** About 50 km. Farther than this, a point belongs to no town. */
const TOWN_REACH_DEGREES = 0.5;

/** Larger and nearer towns first. */
export function rankTowns(matches: TownMatch[], origin: Point | null): Town[] {
  const pull = ({ town, isWholeName }: TownMatch): number =>
    ((town.population + HAMLET_POPULATION) * (isWholeName ? WHOLE_NAME_WEIGHT : 1)) /
    (CLOSE_BY_KM + (origin ? distanceKm(origin, town) : 0));
  return uniq(orderBy(matches, [pull], ['desc']).map(({ town }) => town));
}

/** A larger town reaches farther. It may be a neighborhood, or lie across a river. */
export function nearestTown({ townsNear }: Gazetteer, point: Point): Town | undefined {
  return minBy(
    townsNear(point, TOWN_REACH_DEGREES),
    (town) => distanceKm(point, town) / Math.cbrt(town.population + HAMLET_POPULATION),
  );
}

/** The town that a point most likely belongs to: that of the nearest ZIP code, where there is one. */
export function townAround(gazetteer: Gazetteer, point: Point): Locality | undefined {
  const close = gazetteer.postcodesNear(point, TOWN_REACH_DEGREES);
  return minBy(close, (middle) => distanceKm(point, middle)) ?? nearestTown(gazetteer, point);
}

export function toTownResult({ name, state, lat, lng }: Locality): GeocodeResult {
  return { label: `${name}, ${state}`, point: { lat, lng }, precision: 'city' };
}

/** Every word by which someone might name the town and its state. */
export function spellOut({ stateNames }: Gazetteer, name: string, state: string): string {
  return `${name} ${state} ${stateNames.get(state) ?? ''}`;
}
