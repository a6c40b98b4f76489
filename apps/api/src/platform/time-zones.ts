import { tz } from '@date-fns/tz';
import type { Point } from '@wagabout/contract';
import { formatISO } from 'date-fns/formatISO';
import { find } from 'geo-tz';

export function timeZoneAt(point: Point): string {
  const [zone = 'UTC'] = find(point.lat, point.lng);
  return zone;
}

/** The date on a calendar in that zone, such as 2027-03-07. */
export function localDate(instant: Date, timeZone: string): string {
  return formatISO(instant, { representation: 'date', in: tz(timeZone) });
}
