import type { Endpoint } from '@wagabout/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { parseOrRefuse } from '../errors.ts';
import { requireAccess } from '../viewer.ts';
import type { Host } from './host.ts';
import type { FileReply, Route } from './route.ts';

function parseRequest(endpoint: Endpoint, request: FastifyRequest): Record<string, unknown> {
  return {
    params: endpoint.params && parseOrRefuse(endpoint.params, request.params, 'params'),
    query: endpoint.query && parseOrRefuse(endpoint.query, request.query, 'query'),
    body: endpoint.body && parseOrRefuse(endpoint.body, request.body ?? {}, 'body'),
  };
}

function send(reply: FastifyReply, { response, status }: Endpoint, answer: unknown): FastifyReply {
  if (!response) return reply.status(204).send();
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

export function registerRoute({ app, context, authenticate }: Host, route: Route): void {
  const { endpoint } = route;
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    async handler(request, reply) {
      const viewer =
        endpoint.access === 'public'
          ? undefined
          : await authenticate(context, request.headers.authorization);
      if (viewer) requireAccess(viewer, endpoint.access);
      if (endpoint.rateLimit) {
        await context.rateLimiter.count(endpoint.rateLimit, viewer?.id ?? request.ip);
      }

      const call = { ...parseRequest(endpoint, request), context, request, viewer };
      return send(reply, endpoint, await route.answer(call));
    },
  });
}
