import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import pg from 'pg';

/** Less than a phone waits, so that it hears our 503. */
export const REQUEST_SILENCE_MS = 8000;

/** One statement of a job may write a row for every owner. */
export const JOB_SILENCE_MS = 5 * 60_000;

/** After this, PostgreSQL frees the locks of a server that has gone. */
const ABANDONED_TRANSACTION_MS = 60_000;

const CONNECT_TIMEOUT_MS = 3000;
const ASK_EVERY_MS = 2000;

/**
 * Hangs up when a query goes unanswered for its `statement_timeout`, which PostgreSQL cannot
 * enforce over a dead network. pg's own `query_timeout` would leave the connection in the pool.
 */
export class ImpatientClient extends pg.Client {
  readonly #silenceMs: number;
  #hangUp: NodeJS.Timeout | undefined;

  constructor(config: pg.ClientConfig = {}) {
    super(config);
    this.#silenceMs = config.statement_timeout || 0;
    this.on('drain', () => clearTimeout(this.#hangUp));
  }

  // `never` fits the result of each of pg's overloads.
  override query(...args: unknown[]): never {
    clearTimeout(this.#hangUp);
    if (this.#silenceMs > 0) {
      this.#hangUp = setTimeout(() => this.connection.stream.destroy(), this.#silenceMs).unref();
    }
    return Reflect.apply(super.query, this, args) as never;
  }
}

/** Settings for an `ImpatientClient` that waits that long for an answer. Zero is forever. */
export function lostAfterSilence(url: string, silenceMs: number): pg.ClientConfig {
  return {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: silenceMs,
    idle_in_transaction_session_timeout: silenceMs > 0 ? ABANDONED_TRANSACTION_MS : 0,
  };
}

/** A connection that only listens must be asked, or its loss goes unseen. Returns the way to stop. */
export function keepAsking(client: pg.ClientBase): () => void {
  const controller = new AbortController();

  async function askUntilLost(): Promise<never> {
    for (;;) {
      await sleep(ASK_EVERY_MS, undefined, { signal: controller.signal, ref: false });
      await client.query('select 1');
    }
  }

  askUntilLost().catch(noop);
  return () => controller.abort();
}
