import type { Pool } from 'pg';
import { systemClock } from './clock.ts';
import type { Context } from './context.ts';
import { connect } from './database/connection.ts';
import { REQUEST_SILENCE_MS } from './database/silence.ts';
import { createIdTokenVerifier } from './id-tokens.ts';
import { createLog } from './log.ts';
import { createDiskMediaStore } from './media-store.ts';
import { createRateLimiter } from './rate-limiter.ts';
import type { Settings } from './settings.ts';

export interface Dependencies extends Context {
  /** The pool under `db`, which the job runner shares. */
  pool: Pool;
}

export function createDependencies(settings: Settings): Dependencies {
  return {
    ...connect(settings.DATABASE_URL, REQUEST_SILENCE_MS),
    clock: systemClock,
    media: createDiskMediaStore(settings.MEDIA_DIR),
    verifyIdToken: createIdTokenVerifier(settings.OIDC_ISSUER, settings.OIDC_CLIENT_ID),
    rateLimiter: createRateLimiter(),
    settings,
    log: createLog(settings.LOG_LEVEL),
  };
}
