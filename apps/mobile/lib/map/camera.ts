import { toRadians, type Bounds, type Point } from '@wagabout/contract';
import { clamp } from 'es-toolkit/math/clamp';
import { ZOOM_RANGE, type Camera } from '@/services/map';

export const ZOOM = { town: 12, neighborhood: 13, street: 15, door: 17 } as const;

const WORLD_AT_ZOOM_0 = 512;

/** Points east and south of the world's top left corner. */
interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The Web Mercator projection. */
export function toPixel({ lat, lng }: Point, zoom: number): Pixel {
  const world = WORLD_AT_ZOOM_0 * 2 ** zoom;
  return {
    x: world * (0.5 + lng / 360),
    y: world * (0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI)),
  };
}

/** What lies this many points to the right of, and below, the middle of the map. */
export function pointAt({ center, zoom }: Camera, right: number, down: number): Point {
  const world = WORLD_AT_ZOOM_0 * 2 ** zoom;
  const { x, y } = toPixel(center, zoom);
  return {
    lat: (Math.atan(Math.sinh(2 * Math.PI * (0.5 - (y + down) / world))) * 180) / Math.PI,
    lng: ((x + right) / world - 0.5) * 360,
  };
}

export function boundsOf(camera: Camera, { width, height }: Size): Bounds {
  const { lat: north, lng: west } = pointAt(camera, -width / 2, -height / 2);
  const { lat: south, lng: east } = pointAt(camera, width / 2, height / 2);
  return { west, south, east, north };
}

export function clampZoom(zoom: number): number {
  return clamp(zoom, ZOOM_RANGE.min, ZOOM_RANGE.max);
}

/** The closest camera that shows the whole box in the middle half of the map. */
export function cameraAround({ west, south, east, north }: Bounds, size: Size): Camera {
  const corner = { lat: north, lng: west };
  const [from, to] = [toPixel(corner, 0), toPixel({ lat: south, lng: east }, 0)];
  const [width, height] = [to.x - from.x, to.y - from.y];
  return {
    center: pointAt({ center: corner, zoom: 0 }, width / 2, height / 2),
    zoom: clampZoom(Math.log2(Math.min(size.width / width, size.height / height) / 2)),
  };
}
