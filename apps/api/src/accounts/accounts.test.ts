import { expect, test } from 'vitest';
import { markSuspended } from '../testing/controls.ts';
import { newDog, newOwner, newPartner, newStaff } from '../testing/owners.ts';
import { serverForTests } from '../testing/server.ts';

serverForTests();

const stepOf = async (owner) => (await owner.get('/me')).body.onboardingStep;

test('an owner’s onboarding is done only once they have added a dog', async () => {
  const owner = await newOwner({ dog: null });
  expect(await stepOf(owner)).toBe('dog');

  await newDog(owner);
  expect(await stepOf(owner)).toBe('done');
});

test('staff and partners need no dog', async () => {
  expect([await stepOf(await newStaff()), await stepOf(await newPartner())]).toEqual([
    'done',
    'done',
  ]);
});

test('an owner’s time zone is their home’s', async () => {
  const owner = await newOwner({ homePoint: { lat: 33.4484, lng: -112.074 } });

  const { body } = await owner.put('/me/location', { lat: 40.7128, lng: -74.006 });

  expect(body.timeZone).toBe('America/Phoenix');
});

test.each([
  { displayName: 'Max' },
  { homeCity: 'Portland, OR' },
  { radiusKm: 25 },
  { pushId: 'installation-1' },
  {},
])('sending only %j changes nothing else', async (changes) => {
  const owner = await newOwner();
  const before = (await owner.get('/me')).body;

  expect((await owner.patch('/me', changes)).body).toEqual({ ...before, ...changes });
});

test('changing one toggle leaves the others as they began', async () => {
  const owner = await newOwner();

  const { body } = await owner.patch('/me', { notifyPrefs: { wags: false } });

  expect(body.notifyPrefs).toEqual({
    wags: false,
    messages: true,
    events: true,
    alerts: true,
    offers: false,
  });
});

test('an owner cannot give themselves a role', async () => {
  const owner = await newOwner();

  expect((await owner.patch('/me', { role: 'staff' })).body.role).toBe('owner');
});

test.each([
  ['displayName', { displayName: '   ' }],
  ['displayName', { displayName: 'S'.repeat(51) }],
  ['displayName', { displayName: 'Sam\u0000' }],
  ['displayName', { displayName: 'Shithead' }],
  ['homePoint.lat', { homePoint: { lat: 91, lng: 0 } }],
  ['radiusKm', { radiusKm: 0 }],
  ['radiusKm', { radiusKm: 51 }],
  ['notifyPrefs.wags', { notifyPrefs: { wags: 'yes' } }],
])('names %s when it refuses %j', async (field, changes) => {
  const { status, body } = await (await newOwner()).patch('/me', changes);

  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});

test('a suspended owner can read why', async () => {
  const owner = await newOwner();

  await markSuspended(owner, 'Selling puppies');

  expect((await owner.get('/me')).body.suspensionReason).toBe('Selling puppies');
});

test('a suspended owner cannot change their account', async () => {
  const owner = await newOwner();

  await markSuspended(owner);

  expect(await owner.patch('/me', { displayName: 'Max' })).toMatchObject({
    status: 403,
    body: { code: 'suspended' },
  });
});
