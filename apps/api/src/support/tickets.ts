import type {
  Page,
  PageQuery,
  Ticket,
  TicketFields,
  TicketStatus,
  TicketsQuery,
} from '@wagabout/contract';
import { recordStaffAction } from '../moderation/staff-actions.ts';
import { notify } from '../notifications/notify.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { toPage } from '../platform/database/paging.ts';
import { conflict, notFound } from '../platform/errors.ts';
import type { Viewer } from '../platform/viewer.ts';
import {
  insertTicket,
  lockTicket,
  selectTickets,
  updateTicket,
  type TicketRow,
} from './ticket-queries.ts';

function toTicket(row: TicketRow): Ticket {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

function toTicketPage(rows: TicketRow[]): Page<Ticket> {
  return toPage(rows, toTicket, (row) => [row.createdAt, row.id]);
}

export async function openTicket(
  { db, clock }: Context,
  viewer: Viewer,
  fields: TicketFields,
): Promise<Ticket> {
  return toTicket(await insertTicket(db, { ...fields, userId: viewer.id, createdAt: clock.now() }));
}

export async function listOwnTickets(
  { db }: Context,
  viewer: Viewer,
  { cursor }: PageQuery,
): Promise<Page<Ticket>> {
  return toTicketPage(await selectTickets(db, { userId: viewer.id, cursor }));
}

export async function listAllTickets({ db }: Context, query: TicketsQuery): Promise<Page<Ticket>> {
  return toTicketPage(await selectTickets(db, query));
}

/** Two of the staff may have the same ticket open, and the second must not undo the first. */
async function requireStatus({ db }: Context, id: string, allowed: TicketStatus[]): Promise<void> {
  const ticket = await lockTicket(db, id);
  if (!ticket) throw notFound('This ticket is gone.');
  if (!allowed.includes(ticket.status)) {
    throw conflict(`This ticket is already ${ticket.status}.`, `already_${ticket.status}`);
  }
}

export function answerTicket(
  context: Context,
  viewer: Viewer,
  id: string,
  reply: string,
): Promise<Ticket> {
  return inTransaction(context, async (context) => {
    await requireStatus(context, id, ['open']);
    const row = await updateTicket(context.db, id, { reply, status: 'answered' });
    await recordStaffAction(context, viewer, 'ticket_answered', { ownerId: row.userId });
    await notify(context, {
      to: [row.userId],
      kind: 'support_reply',
      title: 'Support replied',
      body: reply,
      subject: { type: 'ticket', id },
    });
    return toTicket(row);
  });
}

export function closeTicket(context: Context, viewer: Viewer, id: string): Promise<Ticket> {
  return inTransaction(context, async (context) => {
    await requireStatus(context, id, ['open', 'answered']);
    const row = await updateTicket(context.db, id, { status: 'closed' });
    await recordStaffAction(context, viewer, 'ticket_closed', { ownerId: row.userId });
    return toTicket(row);
  });
}
