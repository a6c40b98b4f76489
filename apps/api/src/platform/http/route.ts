import type { Endpoint, FileResponse, ParsedRequestOf, ResponseOf } from '@wagabout/contract';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import type { Viewer } from '../viewer.ts';

export interface FileReply {
  content: string | Buffer;
  status?: number;
  headers?: Record<string, string>;
}

type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  context: Context;
  request: FastifyRequest;
  viewer: E['access'] extends 'public' ? undefined : Viewer;
};

type Answer<E extends Endpoint> = E['response'] extends FileResponse
  ? FileReply
  : E['response'] extends z.ZodType
    ? ResponseOf<E>
    : unknown;

export interface Route {
  endpoint: Endpoint;
  answer(call: { context: Context; request: FastifyRequest; viewer: Viewer | undefined }): unknown;
}

/** Pairs an endpoint of the contract with the function that answers it. */
export function route<E extends Endpoint>(
  endpoint: E,
  answer: (call: Call<E>) => Answer<E> | Promise<Answer<E>>,
): Route {
  return { endpoint, answer };
}
