import { addHours } from 'date-fns/addHours';
import { expect, test } from 'vitest';
import { runJob, setServerTime } from '../testing/controls.ts';
import { newDog, newOwner, signIn } from '../testing/owners.ts';
import { AUSTIN, kmNorth } from '../testing/points.ts';
import { serverForTests } from '../testing/server.ts';

serverForTests();

const WEEK_HOURS = 7 * 24;

async function ownerOutAt(km) {
  const owner = await newOwner();
  await owner.put('/me/location', kmNorth(km));
  return owner;
}

const accountOf = async (owner) => (await owner.get('/me')).body;

const distanceTo = async ({ dog }) =>
  (await (await newOwner()).get(`/dogs/${dog.id}`)).body.distanceKm;

test('others are measured to where an owner last was', async () => {
  expect(await distanceTo(await ownerOutAt(8))).toBe(8);
});

test('clearing the last point makes home the origin again', async () => {
  const owner = await ownerOutAt(8);

  await owner.delete('/me/location');

  expect(await accountOf(owner)).toMatchObject({ origin: AUSTIN, lastPoint: null });
  expect(await distanceTo(owner)).toBe(0.5);
});

test('an owner with no home is nowhere once their last point is cleared', async () => {
  const owner = await signIn();
  await owner.put('/me/location', kmNorth(8));
  const dog = await newDog(owner);

  await owner.delete('/me/location');

  expect(await distanceTo({ dog })).toBeNull();
});

test('a last point just under 7 days old is still the origin', async () => {
  const owner = await ownerOutAt(8);

  await setServerTime(addHours(Date.now(), WEEK_HOURS - 2));
  await runJob('lapse-last-points');

  expect((await accountOf(owner)).origin).toEqual(kmNorth(8));
});

test('an older last point stops being the origin before any job has run', async () => {
  const owner = await ownerOutAt(8);

  await setServerTime(addHours(Date.now(), WEEK_HOURS + 2));

  expect((await accountOf(owner)).origin).toEqual(AUSTIN);
});

test('the job erases a lapsed last point and moves the dogs home', async () => {
  const owner = await ownerOutAt(8);

  await setServerTime(addHours(Date.now(), WEEK_HOURS + 2));
  await runJob('lapse-last-points');

  expect((await accountOf(owner)).lastPoint).toBeNull();
  expect(await distanceTo(owner)).toBe(0.5);
});

test('a latitude of 91 is refused by name', async () => {
  const reply = await (await newOwner()).put('/me/location', { lat: 91, lng: 0 });

  expect(reply).toMatchObject({
    status: 422,
    body: { fields: { lat: 'Latitude must be between -90 and 90.' } },
  });
});
