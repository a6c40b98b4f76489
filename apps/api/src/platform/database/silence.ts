import { Socket } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import type pg from 'pg';

/** Less than a phone waits, so that it hears our 503. */
export const REQUEST_SILENCE_MS = 8000;

/** One statement of a job may write a row for every owner. */
export const JOB_SILENCE_MS = 5 * 60_000;

const CONNECT_TIMEOUT_MS = 3000;
const KEEP_AWAKE_MS = 2000;

/** Settings for a connection that counts as lost once it is silent that long. Zero is never. */
export function lostAfterSilence(url: string, silenceMs: number): pg.ClientConfig {
  return {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // pg's own `query_timeout` would put the dead connection back in the pool.
    stream() {
      const socket = new Socket();
      return socket.setTimeout(silenceMs, () => socket.destroy());
    },
    // PostgreSQL gives up too, so that it keeps no locks for a server that has gone.
    statement_timeout: silenceMs,
    idle_in_transaction_session_timeout: silenceMs,
  };
}

/** Keeps a connection that only listens from falling silent. Returns the way to stop. */
export function keepAwake(client: pg.ClientBase): () => void {
  const controller = new AbortController();

  async function askUntilLost(): Promise<never> {
    for (;;) {
      await setTimeout(KEEP_AWAKE_MS, undefined, { signal: controller.signal, ref: false });
      await client.query('select 1');
    }
  }

  askUntilLost().catch(noop);
  return () => controller.abort();
}
