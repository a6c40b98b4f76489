import { expect, test } from 'vitest';
import { buildApp } from './app.ts';
import { bodyOf, clientFor } from './testing/client.ts';
import { newOwner } from './testing/owners.ts';
import { newPlace } from './testing/places.ts';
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

test.each([
  ['/dogs/nearby', 'radiusKm=&size=&energy='],
  ['/places', 'bbox=&category=&amenity=&q='],
  ['/places/nearest', 'lat=&lng='],
])('%s takes the empty values of ?%s as left out', async (path, query) => {
  const [owner, neighbor] = [await newOwner(), await newOwner()];
  await newPlace(neighbor);

  const { body } = await owner.get(`${path}?${query}`);

  expect(body).toEqual(bodyOf(await owner.get(path)));
});

test('a call with no body may still say that it is JSON', async () => {
  const [owner, { dog }] = [await newOwner(), await newOwner()];
  const headers = { 'content-type': 'application/json' };

  const { status } = await owner.post(`/dogs/${dog.id}/wag`, undefined, headers);

  expect(status).toBe(201);
});
