import { newsEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { collectNewsJob } from './collect.ts';
import { listNews } from './news.ts';

export const newsArea: Area = {
  routes: [route(newsEndpoints.list, ({ context, query }) => listNews(context, query))],
  jobs: [collectNewsJob],
};
