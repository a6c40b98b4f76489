import { SESSION_ENDED_CLOSE_CODE, type ServerFrame } from '@wagabout/contract';
import { chunk } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context.ts';
import type { Database } from '../database/connection.ts';
import type { OpenSockets } from './open-sockets.ts';

export const BROADCAST_CHANNEL = 'broadcasts';

/**
 * News that every server process hears, and passes on to its own sockets.
 * PostgreSQL caps a payload at 8,000 bytes, so anything that may be long goes by its id.
 */
export interface Broadcast<Payload> {
  name: string;
  /** Payloads with the same key are delivered one after another, in the order they committed. */
  orderKey?(payload: Payload): string;
  deliver(context: Context, sockets: OpenSockets, payload: Payload): void | Promise<void>;
}

/** An expression that publishes, for a statement that would rather not make a second trip. */
export function publishing<Payload>(
  { name }: Broadcast<Payload>,
  payload: Payload,
): RawBuilder<unknown> {
  return sql`pg_notify(${BROADCAST_CHANNEL}, ${JSON.stringify({ name, payload })})`;
}

/** Inside a transaction, it is heard only once the transaction commits. */
export async function publish<Payload>(
  db: Database,
  broadcast: Broadcast<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`select ${publishing(broadcast, payload)}`.execute(db);
}

const frameBroadcast: Broadcast<{ userIds: string[]; frame: ServerFrame }> = {
  name: 'frame',
  deliver: (_context, sockets, { userIds, frame }) => sockets.send(userIds, frame),
};

const USER_IDS_PER_PAYLOAD = 150;

/** Sends a small frame to these owners' sockets, whichever process holds them. */
export async function emit(db: Database, userIds: string[], frame: ServerFrame): Promise<void> {
  for (const someUserIds of chunk(userIds, USER_IDS_PER_PAYLOAD)) {
    await publish(db, frameBroadcast, { userIds: someUserIds, frame });
  }
}

/** Closes the sockets of one session, or of all the owner's sessions when none is named. */
export const sessionEndedBroadcast: Broadcast<{ userId: string; sessionId?: string }> = {
  name: 'session-ended',
  deliver(_context, sockets, { userId, sessionId }) {
    for (const open of sockets.of(userId)) {
      if (!sessionId || open.sessionId === sessionId) open.socket.close(SESSION_ENDED_CLOSE_CODE);
    }
  },
};

export const platformBroadcasts: Broadcast<never>[] = [frameBroadcast, sessionEndedBroadcast];
