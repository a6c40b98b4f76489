import type { Endpoints } from './endpoint.ts';

const wellKnownFile = {
  method: 'GET',
  access: 'public',
  rateLimit: 'signedOut',
  response: { contentType: 'application/json' },
} as const;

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
