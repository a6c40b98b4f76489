import { ticketEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import {
  answerTicket,
  closeTicket,
  listAllTickets,
  listOwnTickets,
  openTicket,
} from './tickets.ts';

export const supportArea: Area = {
  routes: [
    route(ticketEndpoints.create, ({ context, viewer, body }) => openTicket(context, viewer, body)),
    route(ticketEndpoints.mine, ({ context, viewer, query }) =>
      listOwnTickets(context, viewer, query),
    ),
    route(ticketEndpoints.all, ({ context, query }) => listAllTickets(context, query)),
    route(ticketEndpoints.reply, ({ context, viewer, params, body }) =>
      answerTicket(context, viewer, params.id, body.reply),
    ),
    route(ticketEndpoints.close, ({ context, viewer, params }) =>
      closeTicket(context, viewer, params.id),
    ),
  ],
};
