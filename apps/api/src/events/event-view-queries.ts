import type { GuestResponse, OwnerCard, PartnerCard } from '@wagabout/contract';
import { sql, type RawBuilder } from 'kysely';
import { ownerCardOf } from '../accounts/account-queries.ts';
import { partnerCardOf } from '../partners/partner-queries.ts';
import type { Database } from '../platform/database/connection.ts';
import { PAGE_LIMIT } from '../platform/database/paging.ts';
import type { RsvpResponse } from '../platform/database/tables.ts';
import { noBlockBetween } from '../safety/block-queries.ts';
import { isStanding, type EventRow } from './event-queries.ts';
import { isDogOfGuest } from './guests/guest-queries.ts';

/** An event, with what one viewer may know of its host and guests. */
export interface EventView extends EventRow {
  host: OwnerCard | null;
  partner: PartnerCard | null;
  listedPlaceId: string | null;
  counts: Record<GuestResponse | 'checkedIn', number>;
  attendeePhotoKeys: string[];
  ownResponse: RsvpResponse | null;
  ownDogIds: string[];
  ownWaitlistPlace: number | null;
  sortKey: number;
}

/** All are SQL over `events`. */
export interface EventList {
  where: RawBuilder<boolean>;
  sortKey: RawBuilder<number>;
  /** A column in the same order as the key, which is quicker to sort by. */
  sortColumn?: string;
}

const counts = sql<EventView['counts']>`(
  select json_build_object(
    'going', count(*) filter (where response = 'going'),
    'maybe', count(*) filter (where response = 'maybe'),
    'waitlisted', count(*) filter (where response = 'waitlisted'),
    'pending', count(*) filter (where response = 'pending'),
    'no', count(*) filter (where response = 'no'),
    'checkedIn', count(*) filter (where checked_in)
  ) from event_guests where event_id = events.id
)`;

const listedPlaceId = sql<
  string | null
>`(select id from places where id = events.place_id and listed)`;

const ownDogIds = sql<string[]>`array(
  select id from dogs where owner_id = own.user_id and coalesce(id = any(own.dog_ids), listed)
  order by created_at, id
)`;

const ownWaitlistPlace = sql<number | null>`case when own.response = 'waitlisted' then (
  select count(*) from event_guests
  where event_id = events.id and response = 'waitlisted' and turn <= own.turn
) end`;

function attendeePhotoKeys(viewerId: string): RawBuilder<string[]> {
  return sql<string[]>`array(
    select dogs.photo_keys[1] from event_guests join dogs on ${isDogOfGuest}
    where event_id = events.id and response = 'going'
      and ${noBlockBetween(viewerId, sql.ref('event_guests.user_id'))}
    order by turn, dogs.created_at limit 4
  )`;
}

function isVisibleTo(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    ${isStanding}
    and (events.visibility = 'public' or own.response <> 'removed')
    and (events.partner_id is not null or ${noBlockBetween(viewerId, sql.ref('events.host_id'))})
  )`;
}

type SortKey = [sortKey: number, id: string];

/** Sorted apart from the rest, so that of a city's many events only a page is looked at closely. */
function idsInOrder(
  { where, sortKey, sortColumn }: EventList,
  after: SortKey | undefined,
): RawBuilder<{ id: string; rank: unknown }> {
  return sql`(
    select id, ${sortColumn ? sql.ref(sortColumn) : sortKey} as rank from events
    where ${where} and ${after ? sql`(${sortKey}, id) > (${sql.join(after)})` : sql`true`}
    order by rank, id
  )`;
}

/** Every event that a signed-in owner is shown comes through here, past one visibility rule. */
export function selectEventViews(
  db: Database,
  viewerId: string,
  list: EventList,
  after?: SortKey,
): Promise<EventView[]> {
  return db
    .selectFrom(idsInOrder(list, after).as('sorted'))
    .innerJoin('events', 'events.id', 'sorted.id')
    .leftJoin('eventGuests as own', (join) =>
      join.onRef('own.eventId', '=', 'events.id').on('own.userId', '=', viewerId),
    )
    .selectAll('events')
    .select([
      ownerCardOf('events.hostId').as('host'),
      partnerCardOf('events.partnerId').as('partner'),
      listedPlaceId.as('listedPlaceId'),
      counts.as('counts'),
      attendeePhotoKeys(viewerId).as('attendeePhotoKeys'),
      'own.response as ownResponse',
      ownDogIds.as('ownDogIds'),
      ownWaitlistPlace.as('ownWaitlistPlace'),
      list.sortKey.as('sortKey'),
    ])
    .where(isVisibleTo(viewerId))
    .orderBy('sorted.rank')
    .orderBy('sorted.id')
    .limit(PAGE_LIMIT)
    .execute();
}

export async function selectEventView(
  db: Database,
  viewerId: string,
  id: string,
): Promise<EventView | undefined> {
  const [event] = await selectEventViews(db, viewerId, {
    where: sql`events.id = ${id}`,
    sortKey: sql`0`,
  });
  return event;
}
