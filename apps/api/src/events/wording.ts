import type { EventRow } from './event-queries.ts';

/** In the venue's zone, such as "Sun, Mar 7, 3:00 – 5:00 PM CST". */
export function describeTime({ startsAt, endsAt, timeZone }: EventRow): string {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  // Not every font has the thin spaces that a range is set with.
  return format.formatRange(startsAt, endsAt).replace(/\s/g, ' ');
}

export function describeVenue({ venueName, address }: EventRow): string {
  return [venueName, address].filter(Boolean).join(', ');
}
