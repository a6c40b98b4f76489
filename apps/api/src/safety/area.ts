import { safetyEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { blockOwner, listBlockedOwners, unblockOwner } from './blocks.ts';
import { raiseFlag } from './flags.ts';

export const safetyArea: Area = {
  routes: [
    route(safetyEndpoints.blocked, ({ context, viewer, query }) =>
      listBlockedOwners(context, viewer, query),
    ),
    route(safetyEndpoints.block, ({ context, viewer, params }) =>
      blockOwner(context, viewer, params.userId),
    ),
    route(safetyEndpoints.unblock, ({ context, viewer, params }) =>
      unblockOwner(context, viewer, params.userId),
    ),
    route(safetyEndpoints.flag, ({ context, viewer, body }) => raiseFlag(context, viewer, body)),
  ],
};
