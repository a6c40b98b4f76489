import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { databaseUrl, dropDatabase, scratchDatabaseName } from '@wagabout/api/testing/databases';

const ROOT = path.join(import.meta.dirname, '../../..');

/** Just past the ports of the developer's own run, which may be going at the same time. */
export const FIRST_PORT = Number(process.env.DEV_PORT || 4000) + 5;

/** `npm run dev` in a process group of its own, as a terminal would start it. */
export function spawnDev(settings) {
  const child = spawn('npm', ['run', '--silent', 'dev'], {
    cwd: ROOT,
    detached: true,
    // Under vitest's NODE_ENV, the bundler would build for tests.
    env: { ...process.env, NODE_ENV: undefined, DEV_PORT: String(FIRST_PORT), ...settings },
  });
  const run = { child, output: '', closed: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (run.output += text));
  return run;
}

/** Runs it on a database that does not exist yet, and resolves once it says where to go. */
export async function startDev() {
  const database = scratchDatabaseName();
  const mediaDir = await mkdtemp(path.join(tmpdir(), 'wagabout-media-'));
  const run = spawnDev({ DATABASE_URL: databaseUrl(database), MEDIA_DIR: mediaDir });

  const previewUrl = await new Promise((resolve, reject) => {
    run.child.stdout.on('data', () => {
      const [, url] = run.output.match(/Preview +(\S+) /) ?? [];
      if (url) resolve(url);
    });
    run.closed.then(() => reject(new Error(run.output)));
  });

  return {
    previewUrl,
    /** Presses Ctrl-C, and waits until every process has let go of the output. */
    async stop() {
      process.kill(-run.child.pid, 'SIGINT');
      await run.closed;
      await dropDatabase(database);
      await rm(mediaDir, { recursive: true });
    },
  };
}
