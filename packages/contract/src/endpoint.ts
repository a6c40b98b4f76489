import type { z } from 'zod';
import type { RateLimitName } from './rate-limits.ts';

/**
 * Who may call an endpoint. `session` admits suspended owners and `owner` does not.
 * `staff` includes partners, and `operator` is Wagabout's own staff.
 */
export type Access = 'public' | 'session' | 'owner' | 'staff' | 'operator';

/** A reply that is not JSON, such as a photo, a calendar file or a web page. */
export interface FileResponse {
  contentType: string;
}

export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  rateLimit?: RateLimitName;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out when the reply is an empty 204. */
  response?: z.ZodType | FileResponse;
  status?: 201;
  /** Takes a UUID in `IDEMPOTENCY_HEADER`, so that a request whose reply was lost can be repeated. */
  idempotent?: true;
}

export const IDEMPOTENCY_HEADER = 'idempotency-key';

export type Endpoints = Record<string, Endpoint>;

type Part<E extends Endpoint> = keyof E & ('params' | 'query' | 'body');

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = { [P in Part<E>]: z.input<E[P]> };

/** What the server works with, once it is checked and defaults are filled in. */
export type ParsedRequestOf<E extends Endpoint> = { [P in Part<E>]: z.output<E[P]> };

export type ResponseOf<E extends Endpoint> = E['response'] extends z.ZodType
  ? z.output<E['response']>
  : undefined;
