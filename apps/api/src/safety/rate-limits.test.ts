import { RATE_LIMITS } from '@wagabout/contract';
import { range } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';
import { newChat, trySending } from '../testing/chat.ts';
import { signedOut } from '../testing/client.ts';
import { newOwner } from '../testing/owners.ts';
import { TINY_PNG, upload } from '../testing/photos.ts';
import { placeFields } from '../testing/places.ts';
import { flag } from '../testing/safety.ts';
import { serverForTests } from '../testing/server.ts';
import { startTestServer } from '../testing/start-server.ts';
import { wag } from '../testing/wags.ts';

const LOOPBACK = '127.0.0.1';

const server = serverForTests();

const useUp = ({ context }, limit, actor, { leaving = 0 } = {}) =>
  Promise.all(
    range(RATE_LIMITS[limit].count - leaving).map(() => context.rateLimiter.count(limit, actor)),
  );

async function statusForwardedFor({ url }, addresses) {
  const reply = await fetch(url, { headers: { 'x-forwarded-for': addresses } });
  return reply.status;
}

describe.each([
  ['wags', async (owner) => wag(owner, await newOwner())],
  [
    'conversations',
    async (owner) => owner.post('/conversations', { userId: (await newOwner()).id }),
  ],
  ['flags', async (owner) => flag(owner, 'user', await newOwner())],
  ['posts', (owner) => owner.post('/places', placeFields())],
  // A dog's photo would be an upload already counted.
  ['uploads', (owner) => upload(owner, TINY_PNG), { dog: null }],
])('the limit on %s', (limit, act, account = {}) => {
  test('allows the last one, then says when to try again', async () => {
    const owner = await newOwner(account);
    await useUp(server, limit, owner.id, { leaving: 1 });

    const [last, refused] = [await act(owner), await act(owner)];

    expect(last.status).toBeLessThan(300);
    expect(refused.status).toBe(429);
    expect(refused.body.message).toMatch(/Try again in \d+ (minute|hour)/);
    expect(Number(refused.headers.get('retry-after'))).toBeCloseTo(3600, -3);
  });

  test('spares another account at the same address', async () => {
    await useUp(server, limit, (await newOwner(account)).id);

    expect((await act(await newOwner(account))).status).toBeLessThan(300);
  });
});

test('a message past the limit is rejected with the time to wait', async () => {
  const { sam, priya, chat } = await newChat();
  await useUp(server, 'messages', sam.id);

  expect(await trySending(sam, chat, 'Hi')).toMatchObject({
    type: 'message.rejected',
    data: { code: 'too_fast', retryAfterSeconds: expect.any(Number) },
  });
  expect((await trySending(priya, chat, 'Hi')).type).toBe('message.new');
});

test('an address past its limit cannot sign in, while its owners and /health go on', async () => {
  await useUp(server, 'signedOut', LOOPBACK, { leaving: 1 });
  const owner = await newOwner();

  expect((await signedOut.post('/auth/session', { idToken: 'another' })).status).toBe(429);
  expect((await owner.get('/me')).status).toBe(200);
  expect((await signedOut.get('/health')).status).toBe(200);
});

test.each([
  ['/me', 401],
  ['/ws', 401],
  ['/no-such-route', 404],
])('calls to %s with no session count against their address', async (path, status) => {
  await useUp(server, 'signedOut', LOOPBACK, { leaving: 1 });

  const [last, refused] = [await signedOut.get(path), await signedOut.get(path)];

  expect([last.status, refused.status]).toEqual([status, 429]);
});

test('a forwarded address counts for nothing unless its proxy is trusted', async () => {
  await useUp(server, 'signedOut', LOOPBACK);

  expect(await statusForwardedFor(server, '203.0.113.7')).toBe(429);
});

test('behind a trusted proxy, each client has a limit of its own', async () => {
  const proxied = await startTestServer({ settings: { TRUSTED_PROXIES: LOOPBACK } });
  onTestFinished(proxied.stop);
  await useUp(proxied, 'signedOut', '203.0.113.7');

  expect(await statusForwardedFor(proxied, '203.0.113.7')).toBe(429);
  expect(await statusForwardedFor(proxied, '203.0.113.8')).toBe(200);
  expect(await statusForwardedFor(proxied, '203.0.113.8, 203.0.113.7')).toBe(429);
});
