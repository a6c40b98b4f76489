import { RATE_LIMITS, type RateLimitName } from '@wagabout/contract';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { mapValues } from 'es-toolkit';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from './errors.ts';

export interface RateLimiter {
  /** Counts one action by an account or address, and refuses it when that is one too many. */
  count(limit: RateLimitName, actor: string): Promise<void>;
}

function tooFast(waitMs: number): Refusal {
  const wait = formatDistanceStrict(waitMs, 0, { roundingMethod: 'ceil' });
  const message = `That’s a lot at once. Try again in ${wait}.`;
  return new Refusal(429, { code: 'too_fast', message }, Math.ceil(waitMs / 1000));
}

export function createRateLimiter(): RateLimiter {
  const counters = mapValues(
    RATE_LIMITS,
    ({ count, seconds }) => new RateLimiterMemory({ points: count, duration: seconds }),
  );
  return {
    async count(limit, actor) {
      const { consumedPoints, msBeforeNext } = await counters[limit].penalty(actor);
      if (consumedPoints > RATE_LIMITS[limit].count) throw tooFast(msBeforeNext);
    },
  };
}
