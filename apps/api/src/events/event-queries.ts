import { sql, type Insertable, type RawBuilder, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import type { Events } from '../platform/database/tables.ts';

export type EventRow = Selectable<Events>;
export type PublicEventRow = EventRow & { partnerName: string | null };

/** False once staff remove the event or suspend its host. An official event needs no host. */
export const isStanding = sql<boolean>`(
  events.removed_at is null
  and (events.partner_id is not null
    or (select suspension_reason from users where id = events.host_id) is null)
)`;

export function isScheduled(now: Date): RawBuilder<boolean> {
  return sql`(events.cancelled_at is null and events.ends_at > ${now})`;
}

export function insertEvent(db: Database, event: Insertable<Events>): Promise<EventRow> {
  return db.insertInto('events').values(event).returningAll().executeTakeFirstOrThrow();
}

export function updateEvent(
  db: Database,
  id: string,
  changes: Updateable<Events>,
): Promise<EventRow> {
  return db
    .updateTable('events')
    .set((eb) => ({ ...changes, revision: eb('revision', '+', 1) }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Everything that changes an event or its guests takes this lock first, so seats add up. */
export function lockEvent(db: Database, id: string): Promise<EventRow | undefined> {
  return db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function selectPublicEvent(db: Database, id: string): Promise<PublicEventRow | undefined> {
  return db
    .selectFrom('events')
    .leftJoin('partners', 'partners.id', 'events.partnerId')
    .selectAll('events')
    .select('partners.name as partnerName')
    .where('events.id', '=', id)
    .where('visibility', '=', 'public')
    .where(isStanding)
    .executeTakeFirst();
}

export function lockEventByInviteCode(db: Database, code: string): Promise<EventRow | undefined> {
  return db
    .selectFrom('events')
    .selectAll()
    .where('inviteCode', '=', code)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function isInviteCodeLive(db: Database, code: string): Promise<boolean> {
  const event = await db
    .selectFrom('events')
    .select('id')
    .where('inviteCode', '=', code)
    .where(isStanding)
    .executeTakeFirst();
  return event !== undefined;
}

/** Marks one due reminder as sent, and gives its event. */
export function takeDueReminder(
  db: Database,
  now: Date,
): Promise<(EventRow & { isStanding: boolean }) | undefined> {
  const due = db
    .selectFrom('events')
    .select('id')
    .where('remindAt', '<=', now)
    .orderBy('remindAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .updateTable('events')
    .set({ remindAt: null })
    .where('id', '=', due)
    .returningAll()
    .returning(isStanding.as('isStanding'))
    .executeTakeFirst();
}
