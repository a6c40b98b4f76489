import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream } from 'pino';

export type Log = FastifyBaseLogger;

export function createLog(level: string, destination?: DestinationStream): Log {
  const serializers = {
    // The route's pattern only: a real address can hold coordinates, searches and invite codes.
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    // A database error's other properties quote the row that failed.
    err: (error: NodeJS.ErrnoException) => ({ code: error.code, stack: error.stack }),
  };
  return pino({ level, serializers }, destination);
}
