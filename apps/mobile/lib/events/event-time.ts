import { toWallClock, type Event } from '@wagabout/contract';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { t } from 'i18next';
import { formatWallDate, formatWallTime } from '@/lib/wall-clock-format';

type Timed = Pick<Event, 'start' | 'end' | 'timeZone'>;

/** "MST", or nothing when the phone's own clock reads the same as the venue's. */
export function foreignZoneName(instant: Date | string, timeZone: string): string | undefined {
  const { date, time } = toWallClock(instant, timeZone);
  if (format(instant, 'yyyy-MM-dd HH:mm') === `${date} ${time}`) return undefined;
  // Not formatToParts, which on an iPhone cuts "GMT+10" down to "GMT".
  return new Intl.DateTimeFormat('en-US', { timeZone, hour: 'numeric', timeZoneName: 'short' })
    .format(new Date(instant))
    .split(/\s/)
    .at(-1);
}

function withZone(words: string, { start, timeZone }: Timed): string {
  const zone = foreignZoneName(start, timeZone);
  return zone ? `${words} ${zone}` : words;
}

/** The day on which it starts at the venue: "Sunday, March 7", with the year if it is another. */
export function formatEventDay({ start, timeZone }: Timed, pattern?: string): string {
  const inFull = isThisYear(start) ? 'EEEE, MMMM d' : 'EEEE, MMMM d, y';
  return formatWallDate(toWallClock(start, timeZone).date, pattern ?? inFull);
}

/** "Sat 9:00 AM" */
export function formatEventStart(event: Timed): string {
  const { date, time } = toWallClock(event.start, event.timeZone);
  return withZone(`${formatWallDate(date, 'EEE')} ${formatWallTime(time)}`, event);
}

/** "9:00 AM – 11:30 AM", or "10:00 PM – Sun, Mar 14, 1:00 AM" when it ends on another day. */
export function formatEventHours(event: Timed): string {
  const start = toWallClock(event.start, event.timeZone);
  const end = toWallClock(event.end, event.timeZone);
  const endDay = end.date === start.date ? '' : `${formatWallDate(end.date)}, `;
  const [from, to] = [formatWallTime(start.time), endDay + formatWallTime(end.time)];
  return withZone(t('events.span', { from, to }), event);
}
