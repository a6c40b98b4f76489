import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase, databaseUrl, scratchDatabaseName } from '../testing/databases.ts';
import { rssFeed, whileServing } from '../testing/feeds.ts';
import { startIssuer } from '../testing/issuer.ts';
import { hold } from '../testing/locks.ts';
import { startProcess } from '../testing/processes.ts';
import { startRelay } from '../testing/relay.ts';
import { serverForTests } from '../testing/server.ts';
import { until } from '../testing/until.ts';

const server = serverForTests();

const startTwo = (env) => Promise.all([startProcess(server, env), startProcess(server, env)]);

async function countWaitingIn({ url }) {
  const { rowCount } = await server.context.pool.query(
    "select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'",
    [new URL(url).pathname.slice(1)],
  );
  return rowCount;
}

test('two servers that reach an empty database at the same moment both come up', async () => {
  const empty = await createScratchDatabase();
  onTestFinished(empty.drop);
  const gate = await hold(server, 'create table kysely_migration ()', empty.url);

  const starting = startTwo({ DATABASE_URL: empty.url });
  await until(async () => (await countWaitingIn(empty)) >= 2);
  await gate.query('rollback');

  for (const started of await starting) {
    expect((await started.as({ token: 'unknown' }).get('/me')).status).toBe(401);
  }
});

test('two servers make up a daily job that fell due while none ran, once between them', async () => {
  const { pool } = server.context;
  await pool.query(`
    insert into graphile_worker._private_known_crontabs (identifier, known_since)
    values ('collect-news', '2020-03-01')
    on conflict (identifier) do update set known_since = excluded.known_since, last_execution = null
  `);
  const gate = await hold(server, 'lock graphile_worker._private_known_crontabs');
  let downloads = 0;
  function feed(response) {
    downloads += 1;
    response.end(rssFeed());
  }

  await whileServing([feed], async (feeds) => {
    // On a running clock, the next day's run could fall due during the test.
    const both = await startTwo({ NEWS_FEEDS: feeds, CLOCK_STOPPED_AT: '2020-03-04T12:00:30Z' });
    await gate.untilWaitedFor(2);
    await gate.release();
    await until(() => downloads > 0);
    await until(async () => (await pool.query('select from graphile_worker.jobs')).rowCount === 0);
    await Promise.all(both.map((started) => started.signal('SIGTERM')));
  });

  expect(downloads).toBe(1);
});

test('a server starts while the sign-in provider is down, and says "Try again"', async () => {
  const issuer = await startIssuer();
  issuer.isDown = true;

  const started = await startProcess(server, { OIDC_ISSUER: issuer.url });

  const reply = await started.as({}).post('/auth/session', { idToken: await issuer.sign() });
  expect(reply).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('Try again') },
  });
});

test('a server that cannot reach PostgreSQL says so in a sentence', async () => {
  const relay = await startRelay(server.context.settings.DATABASE_URL);
  relay.cut();

  await expect(startProcess(server, { DATABASE_URL: relay.url })).rejects.toThrow(
    /^Exit 1: The database at DATABASE_URL cannot be used: connect ECONNREFUSED [\d.:]+$/,
  );
});

test('a server whose database does not exist says so in a sentence', async () => {
  const name = scratchDatabaseName();

  await expect(startProcess(server, { DATABASE_URL: databaseUrl(name) })).rejects.toThrow(
    new RegExp(`^Exit 1: The database at DATABASE_URL cannot be used: .*${name}.*$`),
  );
});

test('a server whose port is busy says so in a sentence', async () => {
  const { port } = new URL(server.url);

  await expect(startProcess(server, { PORT: port })).rejects.toThrow(
    new Error(`Exit 1: Port ${port} is busy: stop what uses it, or set PORT to a free one.`),
  );
});
