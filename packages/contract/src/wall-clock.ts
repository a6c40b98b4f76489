import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

// Plain Intl rather than @date-fns/tz, which needs polyfills on Hermes, and which is an hour out
// around the clock changes of the phone's own zone.

/** What a calendar and a clock show somewhere, such as `2027-03-07` and `15:00`. */
export interface WallClock {
  date: string;
  time: string;
}

export const SKIPPED_TIME_MESSAGE =
  'That time doesn’t exist on this day, because the clocks go forward. Choose another.';

export function toWallClock(instant: Date | string, timeZone: string): WallClock {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(new Date(instant));
  const shown = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return {
    date: `${shown.year}-${shown.month}-${shown.day}`,
    time: `${shown.hour}:${shown.minute}`,
  };
}

/** The reading as if it were UTC's, where every day has the same length. */
function toMilliseconds({ date, time }: WallClock): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Null for a time that the clocks skip in spring. One that comes twice in fall is the first. */
export function toInstant(clock: WallClock, timeZone: string): Date | null {
  const wanted = toMilliseconds(clock);
  const readingAt = (instant: number): number =>
    toMilliseconds(toWallClock(new Date(instant), timeZone));

  // The offset in force is either the day before's or the day after's.
  for (const nearby of [wanted - millisecondsInDay, wanted + millisecondsInDay]) {
    const offset = readingAt(nearby) - nearby;
    if (readingAt(wanted - offset) === wanted) return new Date(wanted - offset);
  }
  return null;
}

/** The same local time a week on, or as many weeks as it takes to be in the future. */
export function aWeekOn(start: Date | string, timeZone: string, now: Date): WallClock {
  const first = toMilliseconds(toWallClock(start, timeZone));
  const elapsed = Math.max(0, toMilliseconds(toWallClock(now, timeZone)) - first);
  const weeks = Math.floor(elapsed / millisecondsInWeek) + 1;
  return toWallClock(new Date(first + weeks * millisecondsInWeek), 'UTC');
}
