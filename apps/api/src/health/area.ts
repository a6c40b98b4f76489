import { healthEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { pingDatabase } from './health-queries.ts';

export const healthArea: Area = {
  routes: [
    route(healthEndpoints.check, async ({ context }) => {
      await pingDatabase(context.db);
      return { status: 'ok' as const };
    }),
  ],
};
