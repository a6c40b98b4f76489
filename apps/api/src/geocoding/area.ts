import { geocodingEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { geocode } from './geocode.ts';

export const geocodingArea: Area = {
  routes: [
    route(geocodingEndpoints.search, ({ context, viewer, query }) =>
      geocode(context, viewer, query),
    ),
  ],
};
