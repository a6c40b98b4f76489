import { expect, test } from 'vitest';
import { buildApp } from './app.ts';
import { clientFor } from './testing/client.ts';
import { newOwner } from './testing/owners.ts';
import { serverForTests } from './testing/server.ts';
import { until } from './testing/until.ts';

const server = serverForTests();

test('a request under way at shutdown is answered, and its connection is not kept', async () => {
  let closed;
  const app = await buildApp({
    ...server.context,
    async verifyIdToken(subject) {
      closed = app.close();
      await until(() => !app.server.listening);
      return subject;
    },
  });
  const phone = clientFor(undefined, await app.listen({ host: '127.0.0.1', port: 0 }));

  const { status, headers } = await phone.post('/auth/session', { idToken: 'sam' });

  expect([status, headers.get('connection')]).toEqual([200, 'close']);
  await closed;
});

test('an owner’s data is kept out of the phone’s HTTP cache', async () => {
  const { headers } = await (await newOwner()).get('/me');

  expect(headers.get('cache-control')).toBe('no-store');
});
