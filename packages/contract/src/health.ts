import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';

export const healthEndpoints = {
  check: {
    summary: 'Answers once the database does.',
    method: 'GET',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
} satisfies Endpoints;
