import { toWallClock, type Event, type GuestResponse } from '@wagabout/contract';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

export function spotsLeft({ capacity, goingCount }: Event): number {
  return capacity - goingCount;
}

/** Only those who manage the event are told how many have declined or not answered. */
export function guestCountsOf(event: Event): Partial<Record<GuestResponse, number>> {
  return {
    going: event.goingCount,
    maybe: event.maybeCount,
    waitlisted: event.waitlistCount,
    ...event.hostCounts,
  };
}

/** The host has a seat. An official event's organizers manage it without one. */
export function isHosting({ canManage, official }: Event): boolean {
  return canManage && !official;
}

/** Going, maybe or waiting for a seat. */
export function mayAttend({ rsvp }: Event): boolean {
  return rsvp !== null && rsvp.response !== 'pending' && rsvp.response !== 'no';
}

/** "rescue.example/walk" */
export function shortLink(link: string): string {
  const { host, pathname } = new URL(link);
  return (host + pathname).replace(/^www\.|\/$/g, '');
}

export function venueTitle({ venueName, address }: Pick<Event, 'venueName' | 'address'>): string {
  return venueName || address;
}

export function discoverGroupOf({ start, timeZone }: Event): 'today' | 'thisWeek' | 'later' {
  const dayOf = (instant: Date | string): Date => parseISO(toWallClock(instant, timeZone).date);
  const daysAway = differenceInCalendarDays(dayOf(start), dayOf(new Date()));
  if (daysAway <= 0) return 'today';
  return daysAway < daysInWeek ? 'thisWeek' : 'later';
}

export function mineGroupOf({ status, rsvp }: Event): 'invitations' | 'upcoming' | 'past' {
  if (status !== 'scheduled') return 'past';
  return rsvp?.response === 'pending' ? 'invitations' : 'upcoming';
}
