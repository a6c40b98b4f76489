import pg from 'pg';
import { onTestFinished } from 'vitest';
import { until } from './until.ts';

/** Holds work midway: runs the statement in a transaction, and keeps its locks until released. */
export async function hold(
  { context: { pool, settings } },
  statement,
  url = settings.DATABASE_URL,
) {
  const client = new pg.Client(url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; ${statement}`);

  async function backendsWhere(condition, value) {
    const { rows } = await pool.query(`select pid from pg_stat_activity where ${condition}`, [
      value,
    ]);
    return rows.map(({ pid }) => pid);
  }
  const waiters = () => backendsWhere("datname = $1 and wait_event_type = 'Lock'", client.database);
  const release = () => client.query('commit');

  return {
    query: (text) => client.query(text),
    untilWaitedFor: (count = 1) => until(async () => (await waiters()).length >= count),
    release,
    /** PostgreSQL notices that a waiting client has died only once the wait is over. */
    async releaseToTheDead() {
      const dead = await waiters();
      await release();
      await until(async () => (await backendsWhere('pid = any($1)', dead)).length === 0);
    },
  };
}

/** Ends this database's connections that hear broadcasts. */
export const cutListeners = ({ context: { pool } }) =>
  pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'wagabout listener'
  `);
