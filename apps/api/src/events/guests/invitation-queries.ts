import type { OwnerCard } from '@wagabout/contract';
import { sql, type RawBuilder } from 'kysely';
import { ownerCardOf } from '../../accounts/account-queries.ts';
import type { Database } from '../../platform/database/connection.ts';
import { isAnyOf } from '../../platform/database/expressions.ts';
import { PAGE_LIMIT } from '../../platform/database/paging.ts';
import { noBlockBetween } from '../../safety/block-queries.ts';
import { isInvolved } from './guest-queries.ts';
import { ownerMatches } from './owner-search-queries.ts';

interface CandidateRow {
  card: OwnerCard;
  sortName: string;
}

interface CandidateFilter {
  search: string;
  exceptGuestsOf?: string;
  after?: [sortName: string, id: string];
}

// Cut short, so that a cursor stays small however long the name is.
const sortName = sql<string>`lower(left(users.display_name, 50))`;

function isAvailableTo(hostId: string): RawBuilder<boolean> {
  return sql`users.id <> ${hostId} and users.suspension_reason is null
    and ${noBlockBetween(hostId, sql.ref('users.id'))}`;
}

function isGuestOf(eventId: string): RawBuilder<boolean> {
  return sql`users.id in (
    select user_id from event_guests where event_id = ${eventId} and response <> 'removed'
  )`;
}

function chattedWith(hostId: string): RawBuilder<string> {
  return sql`select other_user_id from conversation_members
    join conversations on conversations.id = conversation_id
    where user_id = ${hostId} and last_seq > 0`;
}

function waggedBy(hostId: string): RawBuilder<string> {
  return sql`select theirs.owner_id from dogs as own
    join wags on from_dog_id = own.id
    join dogs as theirs on theirs.id = to_dog_id
    where own.owner_id = ${hostId} and theirs.listed`;
}

export function selectCandidates(
  db: Database,
  hostId: string,
  { search, exceptGuestsOf, after }: CandidateFilter,
): Promise<CandidateRow[]> {
  let query = db
    .selectFrom('users')
    .select([ownerCardOf('users.id').$notNull().as('card'), sortName.as('sortName')])
    .where(sql<boolean>`users.id = any(array(${chattedWith(hostId)} union ${waggedBy(hostId)}))`)
    .where(isAvailableTo(hostId))
    .where(ownerMatches(search));
  if (exceptGuestsOf) query = query.where((eb) => eb.not(isGuestOf(exceptGuestsOf)));
  if (after) query = query.where(sql<boolean>`(${sortName}, users.id) > (${sql.join(after)})`);
  return query.orderBy('sortName').orderBy('id').limit(PAGE_LIMIT).execute();
}

/** How many of these owners the host can know of: by a visible dog, a chat, or that event. */
export async function countInvitable(
  db: Database,
  hostId: string,
  userIds: string[],
  eventId: string,
): Promise<number> {
  const { count } = await db
    .selectFrom('users')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(isAnyOf('id', userIds))
    .where(isAvailableTo(hostId))
    .where(
      sql<boolean>`(exists (select from dogs where owner_id = users.id and listed)
        or users.id in (${chattedWith(hostId)}) or ${isGuestOf(eventId)})`,
    )
    .executeTakeFirstOrThrow();
  return count;
}

export async function selectGuestsToInviteAgain(
  db: Database,
  hostId: string,
  eventId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('eventGuests')
    .innerJoin('users', 'users.id', 'eventGuests.userId')
    .select('users.id')
    .where('eventId', '=', eventId)
    .where(isInvolved)
    .where(isAvailableTo(hostId))
    .orderBy('turn')
    .execute();
  return rows.map((row) => row.id);
}

/** Returns the ids of those who were not guests already. One who was removed is let back in. */
export async function insertInvitations(
  db: Database,
  userIds: string[],
  invitation: { eventId: string; invitedBy: string | null; updatedAt: Date },
): Promise<string[]> {
  const rows = await db
    .insertInto('eventGuests')
    .values(userIds.map((userId) => ({ ...invitation, userId })))
    .onConflict((conflict) =>
      conflict
        .columns(['eventId', 'userId'])
        .doUpdateSet({ ...invitation, response: 'pending' })
        .where('eventGuests.response', '=', 'removed'),
    )
    .returning('userId')
    .execute();
  return rows.map((row) => row.userId);
}
