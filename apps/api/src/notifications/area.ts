import { notificationEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { notificationBroadcast } from './notify.ts';
import {
  countUnreadActivity,
  deleteOldNotificationsJob,
  listActivity,
  listUnshown,
  markActivityRead,
  markShown,
} from './received.ts';

export const notificationsArea: Area = {
  routes: [
    route(notificationEndpoints.activity, ({ context, viewer, query }) =>
      listActivity(context, viewer, query),
    ),
    route(notificationEndpoints.unreadCount, ({ context, viewer }) =>
      countUnreadActivity(context, viewer),
    ),
    route(notificationEndpoints.markRead, ({ context, viewer, body }) =>
      markActivityRead(context, viewer, body.through),
    ),
    route(notificationEndpoints.unshown, ({ context, viewer, query }) =>
      listUnshown(context, viewer, query),
    ),
    route(notificationEndpoints.acknowledge, ({ context, viewer, body }) =>
      markShown(context, viewer, body.ids),
    ),
  ],
  jobs: [deleteOldNotificationsJob],
  broadcasts: [notificationBroadcast],
};
