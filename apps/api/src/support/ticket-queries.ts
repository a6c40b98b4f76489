import type { TicketsQuery } from '@wagabout/contract';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import { newestFirst } from '../platform/database/newest-first.ts';
import type { Tickets } from '../platform/database/tables.ts';

export type TicketRow = Selectable<Tickets> & { ownerName: string; isOwnerSuspended: boolean };

const fromOwner = sql`from users where id = tickets.user_id`;
const ownerColumns = [
  sql<string>`(select display_name ${fromOwner})`.as('ownerName'),
  sql<boolean>`(select suspension_reason is not null ${fromOwner})`.as('isOwnerSuspended'),
];

export function selectTickets(
  db: Database,
  { userId, status, cursor }: TicketsQuery & { userId?: string },
): Promise<TicketRow[]> {
  let tickets = db.selectFrom('tickets').selectAll().select(ownerColumns);
  if (userId) tickets = tickets.where('userId', '=', userId);
  if (status) tickets = tickets.where('status', '=', status);
  return newestFirst(tickets, ['createdAt', 'id'], cursor).execute();
}

export function lockTicket(db: Database, id: string): Promise<Selectable<Tickets> | undefined> {
  return db.selectFrom('tickets').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

export function insertTicket(db: Database, ticket: Insertable<Tickets>): Promise<TicketRow> {
  return db
    .insertInto('tickets')
    .values(ticket)
    .returningAll()
    .returning(ownerColumns)
    .executeTakeFirstOrThrow();
}

export function updateTicket(
  db: Database,
  id: string,
  changes: Updateable<Tickets>,
): Promise<TicketRow> {
  return db
    .updateTable('tickets')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .returning(ownerColumns)
    .executeTakeFirstOrThrow();
}
