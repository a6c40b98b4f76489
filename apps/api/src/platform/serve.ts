import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import type { Area } from './area.ts';
import { connect } from './database/connection.ts';
import { isDatabaseOutage } from './database/failures.ts';
import { migrate } from './database/migrate.ts';
import type { Dependencies } from './dependencies.ts';
import { startJobRunner } from './jobs/runner.ts';
import type { Settings } from './settings.ts';

const FINISH_REQUESTS_MS = 8000;
const SHUTDOWN_LIMIT_MS = 10_000;

function exitSaying(sentence: string): never {
  console.error(sentence);
  process.exit(1);
}

/** On connections of its own, since a migration may take longer than a request is allowed. */
async function migrateOrExit({ DATABASE_URL }: Settings): Promise<void> {
  const connection = connect(DATABASE_URL);
  await migrate(connection).catch((error: NodeJS.ErrnoException) => {
    if (!isDatabaseOutage(error)) throw error;
    exitSaying(`The database at DATABASE_URL cannot be used: ${error.message || error.code}.`);
  });
  await connection.db.destroy();
}

async function listenOrExit(app: FastifyInstance, { HOST, PORT }: Settings): Promise<void> {
  await app.ready();
  await app
    .listen({ host: HOST, port: PORT })
    .catch(({ code }: NodeJS.ErrnoException) =>
      exitSaying(
        code === 'EADDRINUSE'
          ? `Port ${PORT} is busy: stop what uses it, or set PORT to a free one.`
          : `Nothing can listen on ${HOST}:${PORT} (${code}): check HOST and PORT.`,
      ),
    );
}

/** Migrates, then serves requests and jobs until the process is told to stop. */
export async function serve(
  app: FastifyInstance,
  dependencies: Dependencies,
  areas: Area[],
): Promise<void> {
  const { db, log, settings } = dependencies;
  await migrateOrExit(settings);
  await listenOrExit(app, settings);
  const stopJobs = startJobRunner(dependencies, areas);

  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS }, async ({ err }) => {
    if (err) log.fatal({ err }, 'stopping after an uncaught error');
    setTimeout(() => app.server.closeAllConnections(), FINISH_REQUESTS_MS);
    await Promise.all([app.close(), stopJobs()]);
    await db.destroy();
  });
}
