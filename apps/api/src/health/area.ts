import { healthEndpoints } from '@wagabout/contract';
import { sql } from 'kysely';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';

export const healthArea: Area = {
  routes: [
    route(healthEndpoints.check, async ({ context }) => {
      await sql`select 1`.execute(context.db);
      return { status: 'ok' as const };
    }),
  ],
};
