import { aWeekOn, toInstant, toWallClock } from '@wagabout/contract';
import type { Event, EventVisibility, OwnerCard, WallClock } from '@wagabout/contract';
import { addDays } from 'date-fns/addDays';
import { pick } from 'es-toolkit/object/pick';

const VENUE_FIELDS = ['placeId', 'venueName', 'address', 'point', 'timeZone'] as const;
const USUAL_HOURS = { start: '10:00', end: '11:30' };
const USUAL_CAPACITY = { own: 10, official: 50 };

export type Venue = Pick<Event, (typeof VENUE_FIELDS)[number]>;

/** An event as it is typed. Its times are the venue's, and become instants only when it is saved. */
export interface EventDraft {
  official: boolean;
  title: string;
  description: string;
  start: WallClock;
  end: WallClock;
  venue: Venue | null;
  visibility: EventVisibility;
  capacity: string;
  invitees: OwnerCard[];
  /** In place of `invitees`, when an event is hosted again. */
  sameGuests: boolean;
  coverKey: string | null;
  link: string;
}

/** Tomorrow morning. */
export function blankDraft(official: boolean, timeZone: string): EventDraft {
  const { date } = toWallClock(addDays(new Date(), 1), timeZone);
  return {
    official,
    title: '',
    description: '',
    start: { date, time: USUAL_HOURS.start },
    end: { date, time: USUAL_HOURS.end },
    venue: null,
    visibility: official ? 'public' : 'private',
    capacity: String(official ? USUAL_CAPACITY.official : USUAL_CAPACITY.own),
    invitees: [],
    sameGuests: false,
    coverKey: null,
    link: '',
  };
}

export function draftOf(event: Event): EventDraft {
  return {
    ...pick(event, ['official', 'title', 'description', 'visibility', 'coverKey']),
    start: toWallClock(event.start, event.timeZone),
    end: toWallClock(event.end, event.timeZone),
    venue: pick(event, VENUE_FIELDS),
    capacity: String(event.capacity),
    invitees: [],
    sameGuests: false,
    link: event.link ?? '',
  };
}

/** Moves the end along with the start. An end that is not after the start stays where it is. */
export function endAfterMove(
  { start, end }: Pick<EventDraft, 'start' | 'end'>,
  movedStart: WallClock,
  timeZone: string,
): WallClock {
  const clocks = [start, end, movedStart];
  // A skipped time has no instant at the venue, so the hours on the dial are counted instead.
  const zone = clocks.every((clock) => toInstant(clock, timeZone)) ? timeZone : 'UTC';
  const at = (clock: WallClock): number => Number(toInstant(clock, zone));
  const length = at(end) - at(start);
  return length > 0 ? toWallClock(new Date(at(movedStart) + length), zone) : end;
}

export function draftAWeekOn(event: Event): EventDraft {
  const draft = draftOf(event);
  const start = aWeekOn(event.start, event.timeZone, new Date());
  return { ...draft, start, end: endAfterMove(draft, start, event.timeZone), sameGuests: true };
}
