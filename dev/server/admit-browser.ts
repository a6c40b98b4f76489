import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { PREVIEW_URL } from './addresses.ts';

/** Adds what a browser needs and a phone does not. */
export async function admitBrowser(app: FastifyInstance): Promise<void> {
  await app.register(cors, {
    origin: PREVIEW_URL,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });
  app.addHook<{ Querystring: { token?: string } }>('onRequest', async (request) => {
    if (request.ws && request.query.token) {
      request.headers.authorization = `Bearer ${request.query.token}`;
    }
  });
}
