import { once } from 'node:events';
import { createServer } from 'node:net';
import { databaseUrl } from '@wagabout/api/testing/databases';
import { expect, onTestFinished, test } from 'vitest';
import { FIRST_PORT, spawnDev } from './support/dev-run.ts';

async function adviceFor(settings) {
  const run = spawnDev(settings);
  await run.closed;
  return run.output.trim();
}

test('a busy port gets one sentence', async () => {
  const squatter = createServer().listen(FIRST_PORT, '127.0.0.1');
  onTestFinished(() => once(squatter.close(), 'close'));

  expect(await adviceFor({})).toBe(
    `Port ${FIRST_PORT} is busy: stop what uses it, or set DEV_PORT to the first of three free ports.`,
  );
});

test('no PostgreSQL gets one sentence', async () => {
  const nobodyHome = `127.0.0.1:${FIRST_PORT}`;

  expect(await adviceFor({ DATABASE_URL: `postgres://${nobodyHome}/wagabout` })).toBe(
    `No PostgreSQL answers at ${nobodyHome}: start it, or set DATABASE_URL to where it runs.`,
  );
});

test('a refused user gets one sentence', async () => {
  const url = Object.assign(new URL(databaseUrl('postgres')), { username: 'no_such_user' });

  expect(await adviceFor({ DATABASE_URL: url.href })).toMatch(
    /^PostgreSQL refused user no_such_user or its password: set DATABASE_URL, like \S+$/,
  );
});
