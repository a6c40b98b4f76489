import { hash, randomBytes } from 'node:crypto';
import type { Session } from '@wagabout/contract';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { inTransaction, type Context } from '../platform/context.ts';
import { signedOut } from '../platform/errors.ts';
import type { Job } from '../platform/jobs/job.ts';
import { publish, sessionEndedBroadcast } from '../platform/sockets/broadcast.ts';
import type { Viewer } from '../platform/viewer.ts';
import { upsertUser } from './account-queries.ts';
import { getAccount } from './accounts.ts';
import { originOf } from './origin.ts';
import {
  deleteSession,
  deleteSessionsIdleSince,
  insertSession,
  selectSession,
  touchSession,
} from './session-queries.ts';

const SESSION_IDLE_DAYS = 90;

function hashToken(token: string): string {
  return hash('sha256', token);
}

export async function signIn(context: Context, idToken: string): Promise<Session> {
  const providerSub = await context.verifyIdToken(idToken);
  const now = context.clock.now();
  const userId = await upsertUser(context.db, providerSub, now);
  const token = randomBytes(32).toString('base64url');
  await insertSession(context.db, { userId, tokenHash: hashToken(token), lastUsedAt: now });
  return { token, user: await getAccount(context, userId) };
}

export function signOut(context: Context, { id: userId, sessionId }: Viewer): Promise<void> {
  return inTransaction(context, async ({ db }) => {
    await deleteSession(db, sessionId);
    await publish(db, sessionEndedBroadcast, { userId, sessionId });
  });
}

export async function authenticate(
  { db, clock }: Context,
  authorization: string | undefined,
): Promise<Viewer> {
  const now = clock.now();
  const token = authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token ? await selectSession(db, hashToken(token)) : undefined;
  if (!session || session.lastUsedAt <= subDays(now, SESSION_IDLE_DAYS)) throw signedOut();

  // At most once an hour, so that most requests write nothing.
  if (session.lastUsedAt < subHours(now, 1)) await touchSession(db, session.sessionId, now);
  return { ...session, origin: originOf(session, now) };
}

export const endIdleSessionsJob: Job = {
  name: 'end-idle-sessions',
  schedule: '10 9 * * *',
  run: ({ db, clock }) => deleteSessionsIdleSince(db, subDays(clock.now(), SESSION_IDLE_DAYS)),
};
