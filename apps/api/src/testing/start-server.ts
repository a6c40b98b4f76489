import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildApp } from '../app.ts';
import { loadGazetteer } from '../geocoding/gazetteer.ts';
import { connect } from '../platform/database/connection.ts';
import { migrate } from '../platform/database/migrate.ts';
import { createDependencies } from '../platform/dependencies.ts';
import { serverSettingsSchema } from '../platform/settings.ts';
import { addControlRoutes } from './control-routes.ts';
import { createScratchDatabase } from './databases.ts';

function connectPatiently(url) {
  const connection = connect(url);
  connection.pool.options.connectionTimeoutMillis = 0;
  return connection;
}

/**
 * The real app on a database of its own. An ID token is taken as the provider's subject. Its requests
 * have no time limits, which a busy machine would trip: test those on `startProcess`.
 */
export async function startTestServer({ settings: extraSettings = {}, ...replacements } = {}) {
  const database = await createScratchDatabase();
  const settings = serverSettingsSchema.parse({
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://wagabout.example',
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'wagabout-media-')),
    OIDC_ISSUER: 'https://provider.example',
    OIDC_CLIENT_ID: 'wagabout',
    LOG_LEVEL: 'error',
    ...extraSettings,
  });
  const context = {
    ...createDependencies(settings),
    ...connectPatiently(database.url),
    verifyIdToken: async (idToken) => idToken,
    ...replacements,
  };
  await Promise.all([migrate(context), loadGazetteer()]);
  const app = await buildApp(context);
  Object.assign(app.server, { timeout: 0, keepAliveTimeout: 0 });
  addControlRoutes(app, context);

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    context,
    async stop() {
      const closed = app.close();
      // A cancelled fetch can leave a connection that never sends, which would be waited for.
      app.server.closeAllConnections();
      await closed;
      await context.db.destroy();
      await database.drop();
      await rm(settings.MEDIA_DIR, { recursive: true });
    },
  };
}
