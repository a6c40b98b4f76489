import multipart from '@fastify/multipart';
import { PHOTO_LIMITS } from '@wagabout/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import { authenticate } from './accounts/sessions.ts';
import { areas } from './areas.ts';
import type { Dependencies } from './platform/dependencies.ts';
import { notFound } from './platform/errors.ts';
import { replyWithError } from './platform/http/error-reply.ts';
import { registerRoute } from './platform/http/register-route.ts';
import { registerSocket } from './platform/sockets/register-socket.ts';

const MAX_BODY_BYTES = 128 * 1024;

/** As long as a phone gives a photo upload. */
const REQUEST_TIMEOUT_MS = 120_000;
const STALLED_CONNECTION_MS = 20_000;

/** Many clients say on every call that the body is JSON, and Fastify would refuse an empty one. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
}

export async function buildApp(dependencies: Dependencies): Promise<FastifyInstance> {
  const app: FastifyInstance = Fastify({
    loggerInstance: dependencies.log,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: STALLED_CONNECTION_MS,
    trustProxy: dependencies.settings.TRUSTED_PROXIES,
    frameworkErrors: replyWithError,
  });
  app.decorateRequest('viewer');
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(async (request) => {
    await dependencies.rateLimiter.count('signedOut', request.ip);
    throw notFound('There is nothing at this address.');
  });
  // A connection kept alive after its last reply would hold up a shutdown.
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) reply.header('connection', 'close');
  });
  acceptEmptyJson(app);
  await app.register(multipart, { limits: { files: 1, fields: 5, fileSize: PHOTO_LIMITS.bytes } });

  const host = { app, context: dependencies, authenticate };
  await registerSocket(host, areas);
  for (const route of areas.flatMap((area) => area.routes)) registerRoute(host, route);
  return app;
}
