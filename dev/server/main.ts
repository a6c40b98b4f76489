import path from 'node:path';
import { buildApp } from '@wagabout/api/app';
import { areas } from '@wagabout/api/areas';
import { collectNewsJob } from '@wagabout/api/news/collect';
import { migrate } from '@wagabout/api/platform/database/migrate';
import { createDependencies } from '@wagabout/api/platform/dependencies';
import { serve } from '@wagabout/api/platform/serve';
import { DEFAULT_DATABASE_URL } from '@wagabout/api/testing/databases';
import { DEV_CLIENT_ID } from '../provider-client.ts';
import { addSampleDataOnce } from '../sample-data/sample-data.ts';
import { HOST, PORTS, PREVIEW_URL, PROVIDER_URL, SERVER_URL } from './addresses.ts';
import { admitBrowser } from './admit-browser.ts';
import { NEWS_FEED_URL, serveNewsFeed } from './news-feed.ts';
import { requireDatabase, requireFreePorts } from './preflight.ts';
import { startPreview } from './preview.ts';
import { startProvider } from './provider.ts';

const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

await requireFreePorts();
await requireDatabase(databaseUrl);

const dependencies = createDependencies({
  DATABASE_URL: databaseUrl,
  HOST,
  PORT: PORTS.server,
  PUBLIC_URL: SERVER_URL,
  MEDIA_DIR: process.env.MEDIA_DIR || path.join(import.meta.dirname, '../.data/media'),
  OIDC_ISSUER: PROVIDER_URL,
  OIDC_CLIENT_ID: [DEV_CLIENT_ID],
  NEWS_FEEDS: [NEWS_FEED_URL],
  TRUSTED_PROXIES: [],
  LOG_LEVEL: 'warn',
});
await migrate(dependencies);
await addSampleDataOnce(dependencies);

const app = await buildApp(dependencies);
await admitBrowser(app);
serveNewsFeed(app);
await serve(app, dependencies, areas);
await collectNewsJob.run(dependencies);
await startProvider();
await startPreview();

console.log(`
Wagabout is running. Ctrl-C stops it.

  Preview   ${PREVIEW_URL}   (each tab is a phone of its own)
  Server    ${SERVER_URL}
  Sign-in   ${PROVIDER_URL}   (lists the test logins when you sign in)
`);
