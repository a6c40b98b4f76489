import { compassPointSchema, distanceKm, mapsLinksTo, toRadians } from '@wagabout/contract';
import type { Destination, Directions, Point } from '@wagabout/contract';
import { requireOrigin } from '../accounts/origin.ts';
import type { Viewer } from '../platform/viewer.ts';

/** The compass point nearest to the great circle's initial bearing. */
function headingTo(from: Point, to: Point): Directions['heading'] {
  const [fromLat, toLat] = [toRadians(from.lat), toRadians(to.lat)];
  const lngGap = toRadians(to.lng - from.lng);
  const bearing = Math.atan2(
    Math.sin(lngGap) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngGap),
  );
  const points = compassPointSchema.options;
  return points.at(Math.round((bearing / (2 * Math.PI)) * points.length)) ?? 'N';
}

export function getDirections(viewer: Viewer, { name, ...point }: Destination): Directions {
  const origin = requireOrigin(viewer);
  return {
    distanceKm: distanceKm(origin, point),
    heading: headingTo(origin, point),
    links: mapsLinksTo(point, name),
  };
}
