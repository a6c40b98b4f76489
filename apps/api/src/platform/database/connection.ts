import { noop } from 'es-toolkit';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { withPreparedStatements } from './prepared-statements.ts';
import { ImpatientClient, lostAfterSilence } from './silence.ts';
import type { DB } from './tables.ts';

export type Database = Kysely<DB>;

export interface Connection {
  db: Database;
  pool: pg.Pool;
}

const POOL_SIZE = 10;

/** With no `silenceMs`, a statement may take as long as it needs. */
export function connect(url: string, silenceMs = 0): Connection {
  const types = new pg.TypeOverrides();
  // A calendar date has no time zone, and a Date would give it the server's.
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    ...lostAfterSilence(url, silenceMs),
    Client: ImpatientClient,
    max: POOL_SIZE,
    // One high cost estimate would have PostgreSQL compile a 2 ms query, or fork workers for it.
    options: '-c jit=off -c max_parallel_workers_per_gather=0',
    types,
  });
  // A cut connection fails its own query. Left unheard, its error event would end the process.
  pool.on('error', noop);
  pool.on('connect', (client) => client.on('error', noop));

  const db = new Kysely<DB>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
  return { db, pool };
}
