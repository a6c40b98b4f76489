import { tzOffset } from '@date-fns/tz';
import type { Point } from '@wagabout/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { find, setCache } from 'geo-tz';
import { LruMap } from 'toad-cache';

/** Left to itself geo-tz keeps every tile that it reads, which for the country's towns is 40 MB. */
const TILES_KEPT = 50;
setCache({ store: new LruMap(TILES_KEPT) });

export function timeZoneAt(point: Point): string {
  const [zone = 'UTC'] = find(point.lat, point.lng);
  return zone;
}

/** The date on a calendar in that zone, such as 2027-03-07. */
export function localDate(instant: Date, timeZone: string): string {
  // A zoned date would look its offset up several times, and a list needs this for every event.
  const wallClock = addMinutes(instant, tzOffset(timeZone, instant));
  return wallClock.toISOString().slice(0, 'YYYY-MM-DD'.length);
}
