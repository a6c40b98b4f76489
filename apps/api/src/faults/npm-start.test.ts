import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { attempt } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { serverForTests } from '../testing/server.ts';
import { until } from '../testing/until.ts';

const ROOT = new URL('../../../..', import.meta.url);

const server = serverForTests();

test('SIGTERM to `npm start` reaches the server, which stops cleanly', async () => {
  const npm = spawn('npm', ['start'], {
    cwd: ROOT,
    env: { ...process.env, ...server.context.settings, PORT: 0, LOG_LEVEL: 'info' },
    detached: true,
  });
  onTestFinished(() => attempt(() => process.kill(-npm.pid, 'SIGKILL')));
  let log = '';
  npm.stdout.on('data', (chunk) => (log += chunk));
  const [, url] = await until(() => log.match(/listening at (http[^"]+)"/));
  await fetch(`${url}/health`);

  npm.kill('SIGTERM');

  const [code] = await once(npm, 'exit');
  expect(code).toBe(0);
});
