import { NoResultError } from 'kysely';
import pg from 'pg';

/** Each is a whole SQLSTATE code, or the two characters that begin a class of them. */
const OUTAGE_STATES = {
  connectionFailed: '08',
  readOnlyAfterFailover: '25006',
  idleInTransaction: '25P03',
  signInRefused: '28',
  noSuchDatabase: '3D000',
  outOfResources: '53',
  notAcceptingConnections: '55000',
  shutDownOrTimedOut: '57',
};

const RACE_STATES = { foreignKeyGone: '23503', alreadyThere: '23505', deadlock: '40P01' };

const NETWORK_CODE = /^(ECONN|EHOST|ENET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;

/** pg gives these no code. */
const LOST_CONNECTION_MESSAGE = /^Connection terminated|^timeout (exceeded|expired)|not queryable$/;

function hasState(error: unknown, states: Record<string, string>): boolean {
  return (
    error instanceof pg.DatabaseError &&
    Object.values(states).some((state) => error.code?.startsWith(state))
  );
}

/** A newer server's migration changed the columns of a statement that this one had prepared. */
export function isOutdatedStatement(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery';
}

/** The database cannot be reached, or is in no state to answer. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall, message }: NodeJS.ErrnoException = error;
  return (
    hasState(error, OUTAGE_STATES) ||
    isOutdatedStatement(error) ||
    syscall === 'connect' ||
    NETWORK_CODE.test(code) ||
    LOST_CONNECTION_MESSAGE.test(message)
  );
}

/** PostgreSQL rolled this transaction back, so that one that it was waiting for could go on. */
export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === RACE_STATES.deadlock;
}

/** Another request changed or deleted a row between our check of it and our use of it. */
export function isLostRace(error: unknown): boolean {
  return hasState(error, RACE_STATES) || error instanceof NoResultError;
}
