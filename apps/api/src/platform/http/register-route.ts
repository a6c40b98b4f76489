import type { Endpoint } from '@wagabout/contract';
import { omitBy } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { parseOrRefuse } from '../errors.ts';
import { answerOnce } from '../idempotency/answer-once.ts';
import type { Viewer } from '../viewer.ts';
import { admit } from './admit.ts';
import type { Host } from './host.ts';
import type { FileReply, Route } from './route.ts';

function parseRequest(endpoint: Endpoint, request: FastifyRequest): Record<string, unknown> {
  // An empty value, as in `?radiusKm=`, would otherwise be read as zero.
  const query = omitBy(request.query as Record<string, unknown>, (value) => value === '');
  return {
    params: endpoint.params && parseOrRefuse(endpoint.params, request.params, 'params'),
    query: endpoint.query && parseOrRefuse(endpoint.query, query, 'query'),
    body: endpoint.body && parseOrRefuse(endpoint.body, request.body ?? {}, 'body'),
  };
}

function send(reply: FastifyReply, { response, status }: Endpoint, answer: unknown): FastifyReply {
  if (!response) return reply.status(204).send();
  // An iPhone would keep each reply in a cache on disk, which outlasts signing out.
  reply.header('cache-control', 'no-store');
  if ('contentType' in response) {
    const file = answer as FileReply;
    return reply
      .status(file.status ?? 200)
      .type(response.contentType)
      .headers({ 'x-content-type-options': 'nosniff', ...file.headers })
      .send(file.content);
  }
  // Parsing drops every field that the contract does not name, so a stray column cannot leak.
  return reply.status(status ?? 200).send(response.parse(answer));
}

export function registerRoute(host: Host, route: Route): void {
  const { app, context } = host;
  const { endpoint } = route;
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    // Before the body is read, so that a caller who is refused costs no memory.
    async onRequest(request) {
      const viewer =
        endpoint.access === 'public' ? undefined : await admit(host, request, endpoint.access);
      if (endpoint.rateLimit) {
        await context.rateLimiter.count(endpoint.rateLimit, viewer?.id ?? request.ip);
      }
      request.setDecorator('viewer', viewer);
    },
    async handler(request, reply) {
      const viewer = request.getDecorator<Viewer | undefined>('viewer');
      const call = { ...parseRequest(endpoint, request), request, viewer };
      const answerIn = (context: Context): unknown => route.answer({ ...call, context });
      const answer =
        endpoint.idempotent && viewer
          ? await answerOnce(context, viewer, request, answerIn)
          : await answerIn(context);
      return send(reply, endpoint, answer);
    },
  });
}
