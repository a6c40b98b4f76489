import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { isOutdatedStatement } from './failures.ts';

/** PostgreSQL keeps a statement for as long as its connection lives. */
export const MAX_STATEMENTS_PER_CONNECTION = 500;

const UNPREPARED_MARK = '/* plan afresh */';

/** Put this anywhere in a statement whose best plan depends on its values. */
export const planAfresh = sql.raw(UNPREPARED_MARK);

function preparing(client: pg.PoolClient): PostgresPoolClient {
  const names = new Map<string, string>();
  let isOutdated = false;

  async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
    // Text with no values may be a migration's many statements, which cannot be prepared.
    if (values.length > 0 && !names.has(text) && !text.includes(UNPREPARED_MARK)) {
      names.set(text, `wagabout_${names.size}`);
    }
    try {
      return await client.query({ name: names.get(text), text, values });
    } catch (error) {
      isOutdated ||= isOutdatedStatement(error);
      throw error;
    }
  }

  return {
    // Kysely's other form of `query` takes a cursor, and we give it none.
    query: query as unknown as PostgresPoolClient['query'],
    release: (isBroken) =>
      client.release(isBroken || isOutdated || names.size >= MAX_STATEMENTS_PER_CONNECTION),
  };
}

/**
 * Has each connection prepare a statement once, since planning our queries costs more than running
 * them. A connection whose statements are too many, or out of date, is replaced.
 */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const wrapped = clients.get(client) ?? preparing(client);
      clients.set(client, wrapped);
      return wrapped;
    },
  };
}
