import type { Event } from '@wagabout/contract';
import { conflict } from '../platform/errors.ts';
import { localDate } from '../platform/time-zones.ts';
import type { EventRow } from './event-queries.ts';

export function statusOf(event: EventRow, now: Date): Event['status'] {
  if (event.cancelledAt) return 'cancelled';
  return event.endsAt > now ? 'scheduled' : 'ended';
}

export function requireScheduled(event: EventRow, now: Date): void {
  const status = statusOf(event, now);
  if (status === 'cancelled') throw conflict('This event was cancelled.', 'event_cancelled');
  if (status === 'ended') throw conflict('This event has ended.', 'event_ended');
}

export function isCheckInOpen(event: EventRow, now: Date): boolean {
  const dayOf = (instant: Date): string => localDate(instant, event.timeZone);
  const today = dayOf(now);
  return !event.cancelledAt && dayOf(event.startsAt) <= today && today <= dayOf(event.endsAt);
}
