import { z } from 'zod';
import type { Endpoints } from './endpoint.ts';
import { idSchema, instantSchema, pageOf, pageQuerySchema } from './fields.ts';

const newsItemSchema = z.object({
  id: idSchema,
  title: z.string(),
  source: z.string(),
  url: z.string(),
  imageUrl: z.string().nullable(),
  publishedAt: instantSchema,
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const newsEndpoints = {
  list: {
    summary: 'Lists the articles collected from the news feeds, newest first.',
    method: 'GET',
    path: '/news',
    access: 'owner',
    query: pageQuerySchema,
    response: pageOf(newsItemSchema),
  },
} satisfies Endpoints;
