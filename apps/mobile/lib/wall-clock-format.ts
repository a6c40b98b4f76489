import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatTimeOfDay } from './format';

/** A day with no clock change in any zone, so that every time of day exists on it. */
const PLAIN_DAY = '2020-01-15';

/** "Sat, Mar 13" for `2027-03-13`, unless another date-fns pattern is given. */
export function formatWallDate(date: string, pattern = 'EEE, MMM d'): string {
  return format(parseISO(date), pattern);
}

/** "3:00 PM" for `15:00`. */
export function formatWallTime(time: string): string {
  return formatTimeOfDay(parseISO(`${PLAIN_DAY}T${time}`));
}
