import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pageEndpoints } from '@wagabout/contract';
import type { Area } from '../platform/area.ts';
import { route } from '../platform/http/route.ts';
import { renderPage } from './render-page.ts';

const icon = readFileSync(path.join(import.meta.dirname, 'icon.png'));

export const pagesArea: Area = {
  routes: [
    route(pageEndpoints.landing, ({ context }) =>
      renderPage(context.settings, {
        template: 'landing',
        title: 'Find your dog’s next best friend',
        description: 'Meet the dogs in your neighborhood, and the people who love them.',
        indexable: true,
      }),
    ),
    route(pageEndpoints.terms, ({ context }) =>
      renderPage(context.settings, {
        template: 'terms',
        title: 'Terms',
        description: 'What you agree to when you use Wagabout.',
        indexable: true,
      }),
    ),
    route(pageEndpoints.privacy, ({ context }) =>
      renderPage(context.settings, {
        template: 'privacy',
        title: 'Privacy Policy',
        description: 'What Wagabout stores about you, who sees it, and how to delete it.',
        indexable: true,
      }),
    ),
    route(pageEndpoints.credits, ({ context }) =>
      renderPage(context.settings, {
        template: 'credits',
        title: 'Data credits',
        description: 'Wagabout is built on data that others share. Thank you.',
        indexable: true,
      }),
    ),
    route(pageEndpoints.icon, () => ({
      content: icon,
      headers: { 'cache-control': 'public, max-age=86400' },
    })),
  ],
};
