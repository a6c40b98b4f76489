import { chatEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { getConversation, listConversations, openConversation } from './conversations.ts';
import { messageBroadcast } from './delivery.ts';
import { listMessages } from './history.ts';
import { sendMessageAction } from './sending.ts';
import { countUnread, markRead } from './unread.ts';

export const chatArea: Area = {
  routes: [
    route(chatEndpoints.open, ({ context, viewer, body }) =>
      openConversation(context, viewer, body.userId),
    ),
    route(chatEndpoints.list, ({ context, viewer, query }) =>
      listConversations(context, viewer, query),
    ),
    route(chatEndpoints.unread, ({ context, viewer }) => countUnread(context, viewer)),
    route(chatEndpoints.get, ({ context, viewer, params }) =>
      getConversation(context, viewer, params.id),
    ),
    route(chatEndpoints.messages, ({ context, viewer, params, query }) =>
      listMessages(context, viewer, params.id, query),
    ),
    route(chatEndpoints.markRead, ({ context, viewer, params, body }) =>
      markRead(context, viewer, params.id, body.seq),
    ),
  ],
  broadcasts: [messageBroadcast],
  socketActions: [sendMessageAction],
};
