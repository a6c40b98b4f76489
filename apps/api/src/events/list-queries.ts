import type { OrganizedQuery, Point } from '@wagabout/contract';
import { sql, type RawBuilder } from 'kysely';
import { isWithinKm } from '../platform/database/geo.ts';
import { isOperator, type Viewer } from '../platform/viewer.ts';
import { isScheduled } from './event-queries.ts';
import type { EventList } from './event-view-queries.ts';
import { isInvolved } from './guests/guest-queries.ts';

const soonestFirst = sql<number>`date_part('epoch', events.starts_at)`;
const latestFirst = sql<number>`-${soonestFirst}`;
const isOfficial = sql<boolean>`events.partner_id is not null`;

function upcoming(now: Date, condition: RawBuilder<boolean>): EventList {
  return {
    where: sql`${isScheduled(now)} and ${condition}`,
    sortKey: soonestFirst,
    sortColumn: 'events.startsAt',
  };
}

export function discoverList(
  now: Date,
  reach: { origin: Point; radiusKm: number; until: Date; officialOnly: boolean },
): EventList {
  return upcoming(
    now,
    sql`events.visibility = 'public' and events.removed_at is null
      and events.starts_at <= ${reach.until}
      and ${isWithinKm({ lat: 'events.lat', lng: 'events.lng' }, reach.origin, reach.radiusKm)}
      and ${reach.officialOnly ? isOfficial : sql`true`}`,
  );
}

export function placeList(now: Date, placeId: string): EventList {
  return upcoming(now, sql`events.place_id = ${placeId}`);
}

export function partnerList(now: Date, partnerId: string): EventList {
  return upcoming(now, sql`events.partner_id = ${partnerId}`);
}

export function organizedList(now: Date, viewer: Viewer, when: OrganizedQuery['when']): EventList {
  const isTheirs = isOperator(viewer)
    ? isOfficial
    : sql<boolean>`events.partner_id = ${viewer.partnerId}`;
  return when === 'upcoming'
    ? upcoming(now, isTheirs)
    : { where: sql`not ${isScheduled(now)} and ${isTheirs}`, sortKey: latestFirst };
}

/** Shifts a sort key into another section. It is more seconds than lie between any two dates. */
const SECTION_GAP = 1e12;

/** Invitations come first, then what is upcoming, then what is over. */
export function mineList(now: Date, viewer: Viewer): EventList {
  const ownResponse = sql`(
    select response from event_guests where event_id = events.id and user_id = ${viewer.id}
  )`;
  return {
    where: sql`events.id = any(array(
      select event_id from event_guests where user_id = ${viewer.id} and ${isInvolved}
      union
      select id from events where host_id = ${viewer.id} and partner_id = ${viewer.partnerId}
    ))`,
    sortKey: sql`case
      when not ${isScheduled(now)} then ${latestFirst} + ${SECTION_GAP}
      when ${ownResponse} = 'pending' then ${soonestFirst} - ${SECTION_GAP}
      else ${soonestFirst}
    end`,
  };
}
