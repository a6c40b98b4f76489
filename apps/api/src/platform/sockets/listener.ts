import { noop } from 'es-toolkit';
import type pg from 'pg';
import {
  ImpatientClient,
  REQUEST_SILENCE_MS,
  keepAsking,
  lostAfterSilence,
} from '../database/silence.ts';
import { BROADCAST_CHANNEL } from './broadcast.ts';

interface ListenerEvents {
  onMessage(message: string): void;
  onLost(): void;
}

export interface Listener {
  /** Resolves once broadcasts are being heard, connecting first if they are not. */
  listen(): Promise<void>;
  isListening(): boolean;
  close(): Promise<void>;
}

/** A connection of its own that hears broadcasts. After a loss, the next `listen` remakes it. */
export function createListener(url: string, { onMessage, onLost }: ListenerEvents): Listener {
  let connection: Promise<pg.Client> | undefined;
  let isListening = false;

  async function connect(): Promise<pg.Client> {
    const client = new ImpatientClient({
      ...lostAfterSilence(url, REQUEST_SILENCE_MS),
      application_name: 'wagabout listener',
    });
    client.on('notification', ({ payload = '' }) => onMessage(payload));
    client.on('error', () => void client.end());
    client.once('end', () => {
      connection = undefined;
      isListening = false;
      onLost();
    });
    try {
      await client.connect();
      await client.query(`listen ${BROADCAST_CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    isListening = true;
    keepAsking(client);
    return client;
  }

  return {
    async listen() {
      await (connection ??= connect());
    },
    isListening: () => isListening,
    async close() {
      await connection?.then((client) => client.end(), noop);
    },
  };
}
