import type { Insertable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import type { Sessions } from '../platform/database/tables.ts';
import type { UserRow } from './account-queries.ts';

type SessionRow = UserRow & { sessionId: string; lastUsedAt: Date };

export async function insertSession(db: Database, session: Insertable<Sessions>): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export function selectSession(db: Database, tokenHash: string): Promise<SessionRow | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['sessions.id as sessionId', 'sessions.lastUsedAt'])
    .where('sessions.tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

export async function touchSession(db: Database, id: string, now: Date): Promise<void> {
  await db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', id).execute();
}

export async function deleteSession(db: Database, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export async function deleteSessionsIdleSince(db: Database, cutoff: Date): Promise<void> {
  await db.deleteFrom('sessions').where('lastUsedAt', '<=', cutoff).execute();
}
