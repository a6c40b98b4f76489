import { expect, test } from 'vitest';
import { setServerTime } from '../testing/controls.ts';
import { newOwner, newStaff } from '../testing/owners.ts';
import { mapOf, newPlace, placeFields } from '../testing/places.ts';
import { serverForTests } from '../testing/server.ts';

serverForTests();

test('shows a park that one owner added to another, as pending', async () => {
  const park = await newPlace(await newOwner(), { address: '410 Cedar St, Austin, TX' });

  const map = await mapOf(await newOwner(), { bbox: '-97.8,30.2,-97.7,30.3' });

  expect(map.items).toMatchObject([
    { id: park.id, status: 'pending', address: '410 Cedar St, Austin, TX' },
  ]);
});

test.each([
  ['name', '  '],
  ['name', 'Shit Hole'],
  ['category', 'zoo'],
  ['point', null],
  ['policy', 'x'.repeat(501)],
  ['amenities', 'patio'],
])('names the field when %s is refused', async (field, value) => {
  const reply = await (await newOwner()).post('/places', placeFields({ [field]: value }));

  expect(reply).toMatchObject({ status: 422, body: { fields: { [field]: expect.any(String) } } });
});

test.each(['Dick’s Sporting Goods', 'Dickinson Park', 'Cummings Park'])(
  'takes the real name %j',
  async (name) => {
    expect(await newPlace(await newOwner(), { name })).toMatchObject({ name });
  },
);

test('refuses an amenity that is not on the list', async () => {
  const reply = await (await newOwner()).post('/places', placeFields({ amenities: ['pool'] }));

  expect(reply.status).toBe(422);
});

test('keeps each amenity once', async () => {
  const place = await newPlace(await newOwner(), { amenities: ['fenced', 'treats', 'fenced'] });

  expect(place.amenities).toEqual(['treats', 'fenced']);
});

test('does not let an author verify their own place by sending a status', async () => {
  const place = await newPlace(await newOwner(), { status: 'verified' });

  expect(place.status).toBe('pending');
});

test('lets the author change one field of a pending place', async () => {
  const author = await newOwner();
  const place = await newPlace(author, { policy: 'On leash.', amenities: ['patio'] });

  const reply = await author.patch(`/places/${place.id}`, { name: 'Oak Dog Park' });

  expect(reply.body).toEqual({ ...place, name: 'Oak Dog Park' });
});

test('refuses an edit by another owner', async () => {
  const place = await newPlace(await newOwner());

  const reply = await (await newOwner()).patch(`/places/${place.id}`, { name: 'Mine' });

  expect(reply.status).toBe(403);
});

test('leaves a verified place to staff', async () => {
  const [author, staff] = [await newOwner(), await newStaff()];
  const place = await newPlace(author);
  await staff.post(`/staff/places/${place.id}/verify`);

  const byAuthor = await author.patch(`/places/${place.id}`, { name: 'Oak Dog Park' });
  const byStaff = await staff.patch(`/places/${place.id}`, { name: 'Oak Dog Park' });

  expect([byAuthor.status, byStaff.status]).toEqual([403, 200]);
});

test.each([
  ['2030-03-30T12:00:00Z', 409],
  ['2030-04-01T12:00:00Z', 200],
])(
  'answers a second Still accurate, after one on March 1, at %s with %i',
  async (later, status) => {
    await setServerTime('2030-03-01T12:00:00Z');
    const owner = await newOwner();
    const place = await newPlace(owner);
    await owner.post(`/places/${place.id}/confirm`);
    await setServerTime(later);

    const reply = await owner.post(`/places/${place.id}/confirm`);

    expect(reply.status).toBe(status);
  },
);

test('shows a confirmation to other owners, who may add their own', async () => {
  await setServerTime('2030-03-01T12:00:00Z');
  const owner = await newOwner();
  const place = await newPlace(owner);
  await owner.post(`/places/${place.id}/confirm`);

  const { body } = await (await newOwner()).get(`/places/${place.id}`);

  expect(body).toMatchObject({
    confirmedAt: expect.stringMatching(/^2030-03-01/),
    canConfirm: true,
  });
});

test('forgets confirmations when the policy changes', async () => {
  const owner = await newOwner();
  const place = await newPlace(owner);
  await owner.post(`/places/${place.id}/confirm`);

  const { body } = await owner.patch(`/places/${place.id}`, { policy: 'Small dogs only.' });

  expect(body).toMatchObject({ confirmedAt: null, canConfirm: true });
});
