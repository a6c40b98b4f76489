import { beforeEach, expect, test } from 'vitest';
import { setServerTime } from '../testing/controls.ts';
import { neighbor } from '../testing/nearby.ts';
import { activityOf, noticesOf } from '../testing/notifications.ts';
import { newDog, newOwner } from '../testing/owners.ts';
import { newPhoto } from '../testing/photos.ts';
import { serverForTests } from '../testing/server.ts';
import { openSocket } from '../testing/sockets.ts';
import { countWags, wag } from '../testing/wags.ts';

serverForTests();

beforeEach(async () => {
  await setServerTime('2027-02-01T08:00-06:00');
});

const samAndPriya = async () => [await newOwner(), await neighbor(3, 'Pepper')];

const mutualNoticesOf = (owner) => noticesOf(owner, 'mutual_wag');

const standingOf = async (viewer, { dog }) => (await viewer.get(`/dogs/${dog.id}`)).body.wags;

test('a wag tells the other owner which dog sent it', async () => {
  const [sam, priya] = await samAndPriya();

  await wag(sam, priya);

  expect(await activityOf(priya)).toMatchObject([
    { kind: 'wag', title: 'Biscuit wagged at Pepper', subject: { type: 'dog', id: sam.dog.id } },
  ]);
});

test('a wag’s notification follows a change of photo', async () => {
  const [sam, priya] = await samAndPriya();
  await wag(sam, priya);
  const photoKey = await newPhoto(sam);

  await sam.patch(`/dogs/${sam.dog.id}`, { photoKeys: [photoKey] });

  expect(await activityOf(priya)).toMatchObject([{ photoKey }]);
});

test('five wags at once make one record', async () => {
  const [sam, priya] = await samAndPriya();

  const replies = await Promise.all(Array.from({ length: 5 }, () => wag(sam, priya)));

  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409]);
  expect(await countWags()).toBe(1);
});

test('a day ends at the sender’s midnight', async () => {
  const [sam, priya] = await samAndPriya();
  await wag(sam, priya);

  await setServerTime('2027-02-01T23:59-06:00');
  expect((await wag(sam, priya)).body.message).toBe('Already wagged today');
  await setServerTime('2027-02-02T00:00-06:00');
  expect(await wag(sam, priya)).toMatchObject({ status: 201, body: { day: '2027-02-02' } });
});

test('a profile shows the wags that have passed each way', async () => {
  const [sam, priya] = await samAndPriya();

  await wag(sam, priya);

  expect(await standingOf(sam, priya)).toEqual({
    sentTodayBy: [sam.dog.id],
    receivedBy: [],
    mutual: false,
  });
  expect(await standingOf(priya, sam)).toEqual({
    sentTodayBy: [],
    receivedBy: [priya.dog.id],
    mutual: false,
  });
});

test('wagging back sends each owner a frame that names the other', async () => {
  const [sam, priya] = await samAndPriya();
  const [samSocket, priyaSocket] = [await openSocket(sam), await openSocket(priya)];

  await wag(sam, priya);
  await wag(priya, sam);

  expect(await samSocket.waitFor('wag.mutual')).toEqual([
    { dogId: priya.dog.id, ownerId: priya.id },
  ]);
  expect(await priyaSocket.waitFor('wag.mutual')).toEqual([{ dogId: sam.dog.id, ownerId: sam.id }]);
});

test('two wags at the same moment tell each owner once', async () => {
  const [sam, priya] = await samAndPriya();

  await Promise.all([wag(sam, priya), wag(priya, sam)]);

  expect(await mutualNoticesOf(sam)).toMatchObject([{ actorId: priya.id }]);
  expect(await mutualNoticesOf(priya)).toMatchObject([{ actorId: sam.id }]);
});

test('a pair is not told again on another day', async () => {
  const [sam, priya] = await samAndPriya();

  for (const day of ['2027-02-01', '2027-02-02']) {
    await setServerTime(`${day}T09:00-06:00`);
    await wag(sam, priya);
    await wag(priya, sam);
  }

  expect(await mutualNoticesOf(sam)).toHaveLength(1);
});

test('a wag back from a different dog is not mutual', async () => {
  const [sam, priya] = await samAndPriya();
  const second = await newDog(sam);
  await wag(priya, sam);

  const reply = await wag(sam, priya, { fromDogId: second.id });

  expect(reply.body).toMatchObject({ fromDogId: second.id, becameMutual: false });
  expect((await standingOf(sam, priya)).mutual).toBe(false);
});

test('an owner of several dogs must say which one wags', async () => {
  const [sam, priya] = await samAndPriya();
  await newDog(sam);

  expect((await wag(sam, priya)).body.fields).toEqual({
    fromDogId: 'Choose which of your dogs wags.',
  });
});

test('nobody wags with another owner’s dog', async () => {
  const [sam, priya] = await samAndPriya();
  const { dog } = await newOwner();

  expect((await wag(sam, priya, { fromDogId: dog.id })).status).toBe(422);
});

test.each([
  [null, 'Add your dog to wag.'],
  [{ visible: false }, 'A hidden dog can’t wag. Show yours in Nearby first.'],
])('an owner whose dog is %j is told: %s', async (dog, message) => {
  const reply = await wag(await newOwner({ dog }), await newOwner());

  expect(reply).toMatchObject({ status: 422, body: { message } });
});

test('an owner cannot wag at their own dog', async () => {
  const sam = await newOwner();

  expect((await wag(sam, sam)).body.message).toBe('You can’t wag at your own dog.');
});

test('names a malformed id', async () => {
  const reply = await (await newOwner()).post('/dogs/pepper/wag');

  expect(reply).toMatchObject({ status: 422, body: { fields: { id: expect.any(String) } } });
});
