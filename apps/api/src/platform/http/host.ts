import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import type { Viewer } from '../viewer.ts';

/** What routes and the socket are registered on. */
export interface Host {
  app: FastifyInstance;
  context: Context;
  /** Finds who an Authorization header belongs to, or throws a 401. */
  authenticate(context: Context, authorization: string | undefined): Promise<Viewer>;
}
