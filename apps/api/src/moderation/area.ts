import { moderationEndpoints, staffActionEndpoints, suspensionEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { countWaiting, listFlagged } from './queue.ts';
import { dismissFlags, removePlace, upholdFlags } from './rulings.ts';
import { listStaffActions } from './staff-actions.ts';
import { listSuspended, reinstateOwner, suspendOwner } from './suspensions.ts';

export const moderationArea: Area = {
  routes: [
    route(moderationEndpoints.counts, ({ context, viewer }) => countWaiting(context, viewer)),
    route(moderationEndpoints.flagged, ({ context, viewer, query }) =>
      listFlagged(context, viewer, query),
    ),
    route(moderationEndpoints.dismiss, ({ context, viewer, params, body }) =>
      dismissFlags(context, viewer, params, body.through),
    ),
    route(moderationEndpoints.uphold, ({ context, viewer, params, body }) =>
      upholdFlags(context, viewer, params, body),
    ),
    route(moderationEndpoints.removePlace, ({ context, viewer, params, body }) =>
      removePlace(context, viewer, params.id, body),
    ),

    route(suspensionEndpoints.list, ({ context, query }) => listSuspended(context, query)),
    route(suspensionEndpoints.suspend, ({ context, viewer, params, body }) =>
      suspendOwner(context, viewer, params.id, body.reason),
    ),
    route(suspensionEndpoints.reinstate, ({ context, viewer, params }) =>
      reinstateOwner(context, viewer, params.id),
    ),

    route(staffActionEndpoints.list, ({ context, query }) => listStaffActions(context, query)),
  ],
};
