import { expect, test } from 'vitest';
import { allItems } from '../testing/client.ts';
import { newOwner, newStaff } from '../testing/owners.ts';
import { newSuggestedEdit, verifiedPlace } from '../testing/places.ts';
import { serverForTests } from '../testing/server.ts';
import { takeDownPlace } from './take-down.ts';

const server = serverForTests();

const queueOf = (staff) => allItems(staff, '/staff/suggested-edits');

async function patioWithSuggestion(suggested) {
  const [owner, staff] = [await newOwner({ displayName: 'Jordan' }), await newStaff()];
  const place = await verifiedPlace(staff, { policy: 'Patio only.', amenities: ['patio'] });
  const edit = await newSuggestedEdit(owner, place, suggested);
  const settle = (action) => staff.post(`/staff/suggested-edits/${edit.id}/${action}`);
  return { owner, staff, place, settle };
}

test('shows staff the old policy beside the new', async () => {
  const { staff } = await patioWithSuggestion({ policy: 'Inside too.' });

  expect(await queueOf(staff)).toMatchObject([
    {
      place: { policy: 'Patio only.' },
      policy: 'Inside too.',
      amenities: ['patio'],
      author: { displayName: 'Jordan' },
    },
  ]);
});

test('changes the place when staff accept', async () => {
  const { settle } = await patioWithSuggestion({ policy: 'Inside too.', amenities: [] });

  const { body } = await settle('accept');

  expect(body).toMatchObject({ policy: 'Inside too.', amenities: [], status: 'verified' });
});

test('leaves the place alone when staff decline', async () => {
  const { staff, place, settle } = await patioWithSuggestion({ policy: 'Inside too.' });

  await settle('decline');

  expect((await staff.get(`/places/${place.id}`)).body.policy).toBe('Patio only.');
  expect(await queueOf(staff)).toEqual([]);
});

test('refuses to accept a suggestion that a colleague has declined', async () => {
  const { settle } = await patioWithSuggestion({ policy: 'Inside too.' });
  await settle('decline');

  expect(await settle('accept')).toMatchObject({ status: 409, body: { code: 'settled' } });
});

test('keeps a later policy when the suggestion changed only the amenities', async () => {
  const { staff, place, settle } = await patioWithSuggestion({
    policy: 'Patio only.',
    amenities: ['treats'],
  });
  await staff.patch(`/places/${place.id}`, { policy: 'Small dogs only.' });

  const { body } = await settle('accept');

  expect(body).toMatchObject({ policy: 'Small dogs only.', amenities: ['treats'] });
});

test('keeps only an owner’s latest suggestion, which staff must read before accepting', async () => {
  const { owner, staff, place, settle } = await patioWithSuggestion({ policy: 'Inside too.' });

  await newSuggestedEdit(owner, place, { policy: 'No dogs.' });

  expect((await settle('accept')).status).toBe(409);
  expect(await queueOf(staff)).toMatchObject([{ policy: 'No dogs.' }]);
});

test('refuses a suggestion that changes nothing', async () => {
  const place = await verifiedPlace(await newStaff(), { amenities: ['treats', 'patio'] });
  const owner = await newOwner();

  const reply = await owner.post(`/places/${place.id}/suggested-edits`, {
    amenities: ['patio', 'treats'],
  });

  expect(reply.status).toBe(422);
});

test('drops the suggestions for a removed place', async () => {
  const { staff, place } = await patioWithSuggestion({ policy: 'Inside too.' });

  await takeDownPlace(server.context, place.id);

  expect(await queueOf(staff)).toEqual([]);
});
