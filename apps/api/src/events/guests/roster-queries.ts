import type { Guest, GuestResponse } from '@wagabout/contract';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { isAnyOf } from '../../platform/database/expressions.ts';
import { noBlockBetween } from '../../safety/block-queries.ts';
import { isDogOfGuest } from './guest-queries.ts';
import { ownerMatches } from './owner-search-queries.ts';

export type RosterRow = Omit<Guest, 'isHost'> & { turn: number };

interface RosterFilter {
  responses: GuestResponse[];
  hideSuspended?: boolean;
  userId?: string;
  search?: string;
  after?: [response: GuestResponse, turn: number];
  limit?: number;
}

const guestDogs = sql<Guest['dogs']>`to_json(array(
  select json_build_object('id', id, 'name', name, 'photoKey', photo_keys[1])
  from dogs where ${isDogOfGuest} order by created_at, id
))`;

export function selectRoster(
  db: Database,
  viewerId: string,
  eventId: string,
  { responses, hideSuspended, userId, search = '', after, limit }: RosterFilter,
): Promise<RosterRow[]> {
  let query = db
    .selectFrom('eventGuests')
    .innerJoin('users', 'users.id', 'eventGuests.userId')
    .select(['users.id', 'displayName', 'response', 'turn', 'checkedIn', guestDogs.as('dogs')])
    .$narrowType<{ response: GuestResponse }>()
    .where('eventId', '=', eventId)
    .where(isAnyOf('response', responses))
    .where((eb) => noBlockBetween(viewerId, eb.ref('users.id')))
    .where(ownerMatches(search));
  if (hideSuspended) query = query.where('suspensionReason', 'is', null);
  if (userId) query = query.where('userId', '=', userId);
  if (after) query = query.where(sql<boolean>`(response, turn) > (${sql.join(after)})`);
  return query
    .orderBy('response')
    .orderBy('turn')
    .limit(limit ?? null)
    .execute();
}
