import { phoneFrameSchemas, serverFrameSchemas, type Endpoint } from '@wagabout/contract';
import { sortBy } from 'es-toolkit';
import type { z } from 'zod';
import { createShapeWriter, type ShapeWriter } from './describe-shape.ts';

function codeBlock(lines: string[]): string {
  return lines.length === 0 ? '' : ['```ts', ...lines, '```'].join('\n');
}

function describeEndpoint(endpoint: Endpoint, shapes: ShapeWriter): string {
  const { method, path, summary, access, rateLimit, params, query, body, response } = endpoint;
  const isFile = response && 'contentType' in response;
  const facts = [
    `Access: \`${access}\`.`,
    rateLimit && `Rate limit: \`${rateLimit}\`.`,
    endpoint.idempotent && 'Takes a UUID in `Idempotency-Key`, and repeats its first reply to it.',
    `Answers ${response ? (endpoint.status ?? 200) : 204}.`,
    isFile && `The reply is \`${response.contentType}\`.`,
  ];
  const types = [
    params && `type Params = ${shapes.write(params, 'input')}`,
    query && `type Query = ${shapes.write(query, 'input')}`,
    body && `type Body = ${shapes.write(body, 'input')}`,
    response && !isFile && `type Reply = ${shapes.write(response, 'output')}`,
  ];
  return [
    `### \`${method} ${path}\``,
    [summary, ...facts].filter(Boolean).join(' '),
    codeBlock(types.filter((line) => typeof line === 'string')),
  ].join('\n\n');
}

function describeFrames(
  frames: Record<string, z.ZodType>,
  write: (schema: z.ZodType) => string,
): string[] {
  return Object.entries(frames).map(
    ([type, schema]) => `### \`${type}\`\n\n${codeBlock([`type Data = ${write(schema)}`])}`,
  );
}

export function describeApi(endpoints: Endpoint[]): string {
  const shapes = createShapeWriter();
  return [
    '# API reference',
    '`npm run docs:api` writes this page from `packages/contract`. Read [the conventions](api.md) first.',
    '## Routes',
    ...sortBy(endpoints, ['path']).map((endpoint) => describeEndpoint(endpoint, shapes)),
    '## Socket frames from the phone',
    ...describeFrames(phoneFrameSchemas, (schema) => shapes.write(schema, 'input')),
    '## Socket frames from the server',
    ...describeFrames(serverFrameSchemas, (schema) => shapes.write(schema, 'output')),
    '## Shapes',
    codeBlock(shapes.definitions()),
  ].join('\n\n');
}
