import { tz } from '@date-fns/tz';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** What a calendar and a clock show somewhere, such as `2027-03-07` and `15:00`. */
export interface WallClock {
  date: string;
  time: string;
}

export const SKIPPED_TIME_MESSAGE =
  'That time doesn’t exist on this day, because the clocks go forward. Choose another.';

export function toWallClock(instant: Date | string, timeZone: string): WallClock {
  const there = tz(timeZone)(new Date(instant));
  return { date: format(there, 'yyyy-MM-dd'), time: format(there, 'HH:mm') };
}

/** Null for a time that the clocks skip in spring. */
export function toInstant({ date, time }: WallClock, timeZone: string): Date | null {
  const instant = new Date(parseISO(`${date}T${time}`, { in: tz(timeZone) }).getTime());
  return toWallClock(instant, timeZone).time === time ? instant : null;
}

/** The same local time a week on, or as many weeks as it takes to be in the future. */
export function aWeekOn(start: Date | string, timeZone: string, now: Date): WallClock {
  const inZone = { in: tz(timeZone) };
  const weeks = Math.max(0, differenceInWeeks(now, new Date(start), inZone)) + 1;
  return {
    date: toWallClock(addWeeks(new Date(start), weeks, inZone), timeZone).date,
    time: toWallClock(start, timeZone).time,
  };
}
