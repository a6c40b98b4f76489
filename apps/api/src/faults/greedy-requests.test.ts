import { expect, test } from 'vitest';
import { signIn } from '../testing/owners.ts';
import { startProcess } from '../testing/processes.ts';
import { serverForTests } from '../testing/server.ts';
import { beginRequest } from '../testing/unfinished-request.ts';

const server = serverForTests();

test('a body over 128 KB is refused without waiting for its end', async () => {
  const start = `"${'x'.repeat(128 * 1024)}`;

  const { outcome } = await beginRequest(`${server.url}/auth/session`, { start });

  expect(await outcome).toBe(422);
});

test('a caller with no session is refused without waiting for the body', async () => {
  const { outcome } = await beginRequest(`${server.url}/dogs`, { start: '{' });

  expect(await outcome).toBe(401);
});

test('a request whose body stalls is hung up on', async () => {
  const { url } = await startProcess(server);

  const { outcome } = await beginRequest(`${url}/auth/session`, { start: '{' });

  expect(await outcome).toBe('closed');
});

test.each([
  ['lists nested 60,000 deep', `{"displayName":${'['.repeat(60_000)}${']'.repeat(60_000)}}`],
  ['objects nested 20,000 deep', `{"homePoint":${'{"a":'.repeat(20_000)}1${'}'.repeat(20_001)}`],
  ['JSON that is cut short', '{"displayName":'],
  ['a key that would replace the prototype', '{"__proto__":{"role":"staff"}}'],
  ['bytes that are no text', Buffer.from([0xff, 0xfe, 0x00])],
  ['a type that is not JSON', '<name>Sam</name>', 'application/xml'],
])('a body of %s gets 422', async (_what, body, type = 'application/json') => {
  const headers = { authorization: `Bearer ${(await signIn()).token}`, 'content-type': type };

  const reply = await fetch(`${server.url}/me`, { method: 'PATCH', headers, body });

  expect(reply.status).toBe(422);
});
