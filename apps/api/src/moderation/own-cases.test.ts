import { expect, test } from 'vitest';
import { setServerTime } from '../testing/controls.ts';
import { newOfficialEvent } from '../testing/events.ts';
import { countsOf, dismiss, flagged, queueOf, removePlace, uphold } from '../testing/moderation.ts';
import { newOwner, newPartner, newStaff } from '../testing/owners.ts';
import { newPlace } from '../testing/places.ts';
import { newFlag } from '../testing/safety.ts';
import { serverForTests } from '../testing/server.ts';

serverForTests();

test.each([
  ['a partner', newPartner],
  ['operator staff', newStaff],
])('refuses %s who would rule on their own case', async (_who, newColleague) => {
  const self = await flagged('user', await newColleague());
  const place = await flagged('place', await newPlace(self));
  const event = await flagged('event', await newOfficialEvent(await newColleague()));

  expect((await dismiss(self, 'user', self)).status).toBe(403);
  expect((await dismiss(self, 'event', event)).status).toBe(403);
  expect((await uphold(self, 'event', event)).status).toBe(403);
  expect((await removePlace(self, place)).status).toBe(403);
});

test('keeps flags against a partner, their colleague and their organization from them', async () => {
  const [dana, colleague] = [await newPartner(), await newPartner()];
  await flagged('user', dana);
  await flagged('user', colleague);
  await flagged('event', await newOfficialEvent(colleague));

  expect(await queueOf(dana)).toEqual([]);
  expect((await countsOf(dana)).flagged).toBe(0);
  expect(await queueOf(await newPartner('Paws United'))).toHaveLength(3);
});

test('shows a flag against one of the operator’s staff to their colleagues only', async () => {
  const morgan = await flagged('user', await newStaff());

  expect(await queueOf(morgan)).toEqual([]);
  expect(await queueOf(await newStaff())).toMatchObject([{ id: morgan.id, canSuspend: false }]);
});

test.each([
  ['operator staff', 204, newStaff],
  ['a partner', 403, newPartner],
])(
  'answers %s with %i when they dismiss a flag on a verified place that they added',
  async (_who, status, newAuthor) => {
    const author = await newAuthor();
    const place = await newPlace(author);
    await author.post(`/staff/places/${place.id}/verify`);

    expect((await dismiss(author, 'place', await flagged('place', place))).status).toBe(status);
  },
);

test('lets operator staff read a flag on Wagabout’s own event, with no ruling on offer', async () => {
  const staff = await newStaff();
  await flagged('event', await newOfficialEvent(staff), { reason: 'The park is shut that day' });

  expect(await queueOf(staff)).toMatchObject([
    {
      flags: [{ reason: 'The park is shut that day' }],
      canDismiss: false,
      whyNotUphold: 'You can’t rule on a flag against yourself or your organization.',
    },
  ]);
});

test.each([
  ['is cancelled', (staff, { id }) => staff.post(`/events/${id}/cancel`)],
  ['has ended', (_staff, { end }) => setServerTime(end)],
])('stops counting a flag on Wagabout’s own event once it %s', async (_how, finish) => {
  const staff = await newStaff();
  const event = await flagged('event', await newOfficialEvent(staff));

  await finish(staff, event);

  expect((await countsOf(staff)).flagged).toBe(0);
});

test('refuses a partner who would remove a dog on their own flag alone', async () => {
  const [{ dog }, partner] = [await newOwner(), await newPartner()];
  await newFlag(partner, 'dog', dog);

  const { status, body } = await uphold(partner, 'dog', dog);

  expect(status).toBe(403);
  expect(await queueOf(partner)).toMatchObject([{ id: dog.id, whyNotUphold: body.message }]);
});

test('lets a partner remove a dog that they and an owner flagged', async () => {
  const [{ dog }, partner] = [await newOwner(), await newPartner()];
  await newFlag(partner, 'dog', await flagged('dog', dog));

  expect(await queueOf(partner)).toMatchObject([{ whyNotUphold: null }]);
  expect((await uphold(partner, 'dog', dog)).status).toBe(204);
});

test('lets operator staff remove a dog on their own flag', async () => {
  const [{ dog }, staff] = [await newOwner(), await newStaff()];
  await newFlag(staff, 'dog', dog);

  expect((await uphold(staff, 'dog', dog)).status).toBe(204);
});
