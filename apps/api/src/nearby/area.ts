import { nearbyEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { listTodaysMatches } from './matches.ts';
import { listNearby } from './nearby.ts';
import { getDogProfile } from './profiles.ts';

export const nearbyArea: Area = {
  routes: [
    route(nearbyEndpoints.list, ({ context, viewer, query }) => listNearby(context, viewer, query)),
    route(nearbyEndpoints.profile, ({ context, viewer, params }) =>
      getDogProfile(context, viewer, params.id),
    ),
    route(nearbyEndpoints.matches, ({ context, viewer }) => listTodaysMatches(context, viewer)),
  ],
};
