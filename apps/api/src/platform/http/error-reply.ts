import type { FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage, isLostRace } from '../database/failures.ts';
import { Refusal, conflict, invalid, overLimit, serviceDown } from '../errors.ts';
import type { Log } from '../log.ts';

/** What to tell the caller about anything thrown. A fault is logged and its details withheld. */
export function toRefusal(error: unknown, log: Log): Refusal {
  if (error instanceof Refusal) return error;

  // Fastify and its plugins put a 4xx status on a request that they cannot read.
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    return error.statusCode === 413
      ? overLimit('This request is too large.')
      : invalid({ body: error.message });
  }

  if (isDatabaseOutage(error)) {
    log.warn({ err: error }, 'the database did not answer');
    return serviceDown();
  }

  if (isLostRace(error)) {
    log.warn({ err: error }, 'lost a race with another request');
    return conflict('Something changed at the same moment. Try again.', 'changed');
  }

  log.error({ err: error }, 'unexpected error');
  return new Refusal(500, { code: 'fault', message: 'Something went wrong. Try again.' });
}

export function replyWithError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body, retryAfterSeconds } = toRefusal(error, request.log);
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.status(status).send(body);
}
