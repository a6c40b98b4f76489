import type { ErrorBody } from '@wagabout/contract';
import type { z } from 'zod';

/** A request that the server turns down on purpose. Anything else thrown is a fault. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;
  readonly retryAfterSeconds: number | undefined;

  constructor(status: number, body: ErrorBody, retryAfterSeconds?: number) {
    super(body.message);
    this.status = status;
    this.body = body;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function signedOut(): Refusal {
  return new Refusal(401, { code: 'signed_out', message: 'Sign in to continue.' });
}

export function isSignedOut(error: unknown): boolean {
  return error instanceof Refusal && error.status === 401;
}

export function forbidden(message: string, code = 'forbidden'): Refusal {
  return new Refusal(403, { code, message });
}

export function notFound(message: string): Refusal {
  return new Refusal(404, { code: 'not_found', message });
}

export function conflict(message: string, code: string): Refusal {
  return new Refusal(409, { code, message });
}

export function overLimit(message: string): Refusal {
  return new Refusal(422, { code: 'over_limit', message });
}

export function invalid(fields: Record<string, string>): Refusal {
  const [message = 'Check what you entered.'] = Object.values(fields);
  return new Refusal(422, { code: 'invalid', message, fields });
}

export function serviceDown(): Refusal {
  return new Refusal(503, {
    code: 'service_down',
    message: 'Wagabout can’t be reached right now. Try again.',
  });
}

const MAX_FIELDS_NAMED = 20;

/** `name` stands for the field when the value as a whole is wrong. */
export function parseOrRefuse<Parsed>(
  schema: z.ZodType<Parsed>,
  value: unknown,
  name: string,
): Parsed {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAX_FIELDS_NAMED)) {
    fields[issue.path.join('.') || name] ??= issue.message;
  }
  throw invalid(fields);
}
