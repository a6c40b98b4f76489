import type { Point } from '@wagabout/contract';

export const CITY = 'Austin, TX';
export const DOWNTOWN: Point = { lat: 30.2672, lng: -97.7431 };

const KM_PER_DEGREE = { north: 111.2, east: 96.04 };

export function fromDowntown(kmEast: number, kmNorth: number): Point {
  return {
    lat: DOWNTOWN.lat + kmNorth / KM_PER_DEGREE.north,
    lng: DOWNTOWN.lng + kmEast / KM_PER_DEGREE.east,
  };
}
