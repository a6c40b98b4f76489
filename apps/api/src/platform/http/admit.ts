import type { Access } from '@wagabout/contract';
import type { FastifyRequest } from 'fastify';
import { isSignedOut } from '../errors.ts';
import { requireAccess, type Viewer } from '../viewer.ts';
import type { Host } from './host.ts';

/** Who is calling, if they may. A call with no valid session counts against its address. */
export async function admit(
  { context, authenticate }: Host,
  request: FastifyRequest,
  access: Access,
): Promise<Viewer> {
  try {
    const viewer = await authenticate(context, request.headers.authorization);
    requireAccess(viewer, access);
    return viewer;
  } catch (error) {
    if (isSignedOut(error)) await context.rateLimiter.count('signedOut', request.ip);
    throw error;
  }
}
