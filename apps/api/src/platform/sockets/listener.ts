import { noop } from 'es-toolkit';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from '../database/connection.ts';
import { BROADCAST_CHANNEL } from './broadcast.ts';

interface ListenerEvents {
  onMessage(message: string): void;
  onLost(): void;
}

export interface Listener {
  /** Resolves once broadcasts are being heard, connecting first if they are not. */
  listen(): Promise<void>;
  close(): Promise<void>;
}

/** A connection of its own that hears broadcasts. After a loss, the next `listen` remakes it. */
export function createListener(url: string, { onMessage, onLost }: ListenerEvents): Listener {
  let listening: Promise<pg.Client> | undefined;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
    });
    client.on('notification', ({ payload = '' }) => onMessage(payload));
    client.on('error', () => void client.end());
    client.once('end', () => {
      listening = undefined;
      onLost();
    });
    await client.connect();
    await client.query(`listen ${BROADCAST_CHANNEL}`);
    return client;
  }

  return {
    async listen() {
      await (listening ??= connect());
    },
    async close() {
      await listening?.then((client) => client.end(), noop);
    },
  };
}
