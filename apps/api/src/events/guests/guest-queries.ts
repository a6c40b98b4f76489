import type { GuestResponse } from '@wagabout/contract';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { isAnyOf } from '../../platform/database/expressions.ts';
import type { EventGuests } from '../../platform/database/tables.ts';
import type { EventRow } from '../event-queries.ts';

/** Joins `event_guests` to the `dogs` that others may see them bring. */
export const isDogOfGuest = sql<boolean>`(
  dogs.owner_id = event_guests.user_id and dogs.listed
  and coalesce(dogs.id = any(event_guests.dog_ids), true)
)`;

/** An invitee who said no may yet change their mind. A passer-by who said no has left. */
export const isInvolved = sql<boolean>`(
  response <> 'removed' and (response <> 'no' or invited_by is not null)
)`;

export async function insertGuestIfNew(
  db: Database,
  guest: Insertable<EventGuests>,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('eventGuests')
    .values(guest)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

/** Repeating an answer keeps the guest's turn, and leaving out the dogs keeps those. */
export async function upsertAnswer(db: Database, answer: Insertable<EventGuests>): Promise<void> {
  await db
    .insertInto('eventGuests')
    .values(answer)
    .onConflict((conflict) =>
      conflict.columns(['eventId', 'userId']).doUpdateSet({
        ...answer,
        turn: sql`case when event_guests.response = excluded.response
          then event_guests.turn else excluded.turn end`,
      }),
    )
    .execute();
}

export async function updateGuest(
  db: Database,
  eventId: string,
  userId: string,
  changes: Updateable<EventGuests>,
): Promise<void> {
  await db
    .updateTable('eventGuests')
    .set(changes)
    .where((eb) => eb.and({ eventId, userId }))
    .where('response', '<>', 'removed')
    .execute();
}

/** False when they are not a guest. The record that a host removed them stays. */
export async function deleteGuest(db: Database, eventId: string, userId: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('eventGuests')
    .where((eb) => eb.and({ eventId, userId }))
    .where('response', '<>', 'removed')
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** For an event that turns private: passers-by who said no go, and the rest become invitees. */
export async function closeGuestList(db: Database, event: EventRow): Promise<void> {
  const isUninvited = sql<boolean>`event_id = ${event.id} and invited_by is null`;
  await db.deleteFrom('eventGuests').where(isUninvited).where('response', '=', 'no').execute();
  await db.updateTable('eventGuests').set({ invitedBy: event.hostId }).where(isUninvited).execute();
}

/** Gives every free seat to the next in line, and returns their ids. */
export async function promoteWaitlist(db: Database, event: EventRow, now: Date): Promise<string[]> {
  const nextInLine = sql<string>`(
    select user_id from event_guests join users on users.id = user_id
    where event_id = ${event.id} and response = 'waitlisted' and suspension_reason is null
    order by turn
    limit ${event.capacity} - (
      select count(*) from event_guests where event_id = ${event.id} and response = 'going'
    )
  )`;
  const rows = await db
    .updateTable('eventGuests')
    .set({ response: 'going', updatedAt: now })
    .where('eventId', '=', event.id)
    .where('userId', 'in', nextInLine)
    .returning('userId')
    .execute();
  return rows.map((row) => row.userId);
}

/** Undefined when they are not a guest. */
export async function selectResponse(
  db: Database,
  eventId: string,
  userId: string,
): Promise<GuestResponse | undefined> {
  const guest = await db
    .selectFrom('eventGuests')
    .select('response')
    .where((eb) => eb.and({ eventId, userId }))
    .where('response', '<>', 'removed')
    .$narrowType<{ response: GuestResponse }>()
    .executeTakeFirst();
  return guest?.response;
}

export async function selectGuestIds(
  db: Database,
  eventId: string,
  responses: GuestResponse[],
  exceptId: string | null = null,
): Promise<string[]> {
  const rows = await db
    .selectFrom('eventGuests')
    .select('userId')
    .where('eventId', '=', eventId)
    .where(isAnyOf('response', responses))
    .where('userId', 'is distinct from', exceptId)
    .execute();
  return rows.map((row) => row.userId);
}
