import pg from 'pg';
import { onTestFinished } from 'vitest';
import { until } from './until.ts';

/** Directly or down a line. Any other wait, such as a commit's turn to notify, is not ours. */
const WAITING_BEHIND = `
  with recursive line (pid) as (
    select $1::int
    union
    select waiter.pid from line, pg_stat_activity as waiter
    where waiter.wait_event_type = 'Lock' and line.pid = any(pg_blocking_pids(waiter.pid))
  )
  select pid from line where pid <> $1
`;

const STILL_CONNECTED = 'select pid from pg_stat_activity where pid = any($1)';

async function pidsFrom(database, query, ...values) {
  const { rows } = await database.query(query, values);
  return rows.map(({ pid }) => pid);
}

/** Holds work midway: runs the statement in a transaction, and keeps its locks until released. */
export async function hold(
  { context: { pool, settings } },
  statement,
  url = settings.DATABASE_URL,
) {
  const client = new pg.Client(url);
  await client.connect();
  onTestFinished(() => client.end());
  const [holder] = await pidsFrom(client, 'select pg_backend_pid() as pid');
  await client.query(`begin; ${statement}`);

  const waiters = () => pidsFrom(pool, WAITING_BEHIND, holder);
  const release = () => client.query('commit');

  return {
    query: (text) => client.query(text),
    untilWaitedFor: (count = 1) => until(async () => (await waiters()).length >= count),
    release,
    /** PostgreSQL notices that a waiting client has died only once the wait is over. */
    async releaseToTheDead() {
      const dead = await waiters();
      await release();
      await until(async () => (await pidsFrom(pool, STILL_CONNECTED, dead)).length === 0);
    },
  };
}

/** Ends this database's connections that hear broadcasts. */
export const cutListeners = ({ context: { pool } }) =>
  pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'wagabout listener'
  `);
