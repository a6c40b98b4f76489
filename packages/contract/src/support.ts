import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';
import { idParamsSchema, idSchema, instantSchema, pageOf, pageQuerySchema } from './fields.ts';
import { paragraph, required } from './text.ts';

export const TICKET_LIMITS = { message: 2000, reply: 2000 } as const;

export const ticketCategorySchema = z.enum(
  ['feedback', 'suggestion', 'issue'],
  'Choose a category.',
);
export const ticketStatusSchema = z.enum(
  ['open', 'answered', 'closed'],
  'Choose open, answered or closed.',
);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

export const ticketFieldsSchema = z.object({
  category: ticketCategorySchema,
  message: required(paragraph(TICKET_LIMITS.message), 'Write your message.'),
});
export type TicketFields = z.infer<typeof ticketFieldsSchema>;

export const ticketReplySchema = z.object({
  reply: required(paragraph(TICKET_LIMITS.reply), 'Write your reply.'),
});
export type TicketReply = z.infer<typeof ticketReplySchema>;

const ticketSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    ownerName: z.string(),
    isOwnerSuspended: z.boolean(),
    category: ticketCategorySchema,
    message: z.string(),
    status: ticketStatusSchema,
    reply: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ title: 'Ticket' });
export type Ticket = z.infer<typeof ticketSchema>;

const ticketsQuerySchema = pageQuerySchema.extend({ status: ticketStatusSchema.optional() });
export type TicketsQuery = z.infer<typeof ticketsQuerySchema>;

export const ticketEndpoints = {
  create: {
    summary: 'Sends a message to the support team. A suspended owner may too.',
    method: 'POST',
    path: '/tickets',
    access: 'session',
    rateLimit: 'posts',
    body: ticketFieldsSchema,
    response: ticketSchema,
    status: 201,
    idempotent: true,
  },
  mine: {
    summary: 'Lists the caller’s tickets with their replies, newest first.',
    method: 'GET',
    path: '/tickets',
    access: 'session',
    query: pageQuerySchema,
    response: pageOf(ticketSchema),
  },
  all: {
    summary: 'Lists every owner’s tickets, newest first.',
    method: 'GET',
    path: '/staff/tickets',
    access: 'staff',
    query: ticketsQuerySchema,
    response: pageOf(ticketSchema),
  },
  reply: {
    summary: 'Answers an open ticket, and notifies its owner.',
    method: 'POST',
    path: '/staff/tickets/:id/reply',
    access: 'staff',
    params: idParamsSchema,
    body: ticketReplySchema,
    response: ticketSchema,
  },
  close: {
    summary: 'Closes a ticket.',
    method: 'POST',
    path: '/staff/tickets/:id/close',
    access: 'staff',
    params: idParamsSchema,
    response: ticketSchema,
  },
} satisfies Endpoints;
