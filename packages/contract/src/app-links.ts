import type { Endpoints } from './endpoint.ts';
import { signedOutGet } from './pages.ts';

const wellKnownFile = { ...signedOutGet, response: { contentType: 'application/json' } } as const;

export const appLinkEndpoints = {
  ios: {
    ...wellKnownFile,
    summary: 'Tells iOS that the app may open shared links.',
    path: '/.well-known/apple-app-site-association',
  },
  android: {
    ...wellKnownFile,
    summary: 'Tells Android that the app may open shared links.',
    path: '/.well-known/assetlinks.json',
  },
} satisfies Endpoints;
