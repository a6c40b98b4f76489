import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import type { Area } from './area.ts';
import { migrate } from './database/migrate.ts';
import type { Dependencies } from './dependencies.ts';
import { startJobRunner } from './jobs/runner.ts';

const SHUTDOWN_LIMIT_MS = 10_000;

/** Migrates, then serves requests and jobs until the process is told to stop. */
export async function serve(
  app: FastifyInstance,
  dependencies: Dependencies,
  areas: Area[],
): Promise<void> {
  const { db, log, settings } = dependencies;
  await migrate(dependencies);
  await app.listen({ host: settings.HOST, port: settings.PORT });
  const jobRunner = await startJobRunner(dependencies, areas);

  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS }, async ({ err }) => {
    if (err) log.fatal({ err }, 'stopping after an uncaught error');
    await app.close();
    await jobRunner.stop();
    await db.destroy();
  });
}
