import { randomUUID } from 'node:crypto';
import { SESSION_ENDED_CLOSE_CODE } from '@wagabout/contract';
import { expect, onTestFinished, test } from 'vitest';
import { chatWith, messagesOf, trySending } from '../testing/chat.ts';
import { bodyOf } from '../testing/client.ts';
import { finishJobs, markSuspended } from '../testing/controls.ts';
import { eventSeenBy, newEvent, newOfficialEvent, rsvp } from '../testing/events.ts';
import { deleteAccount, dogFields, newOwner, newPartner, signIn } from '../testing/owners.ts';
import { newPhoto } from '../testing/photos.ts';
import { newPlace } from '../testing/places.ts';
import { newReport } from '../testing/reports.ts';
import { serverForTests } from '../testing/server.ts';
import { openSocket } from '../testing/sockets.ts';
import { photosOnDisk, tablesHolding } from '../testing/stored.ts';

const server = serverForTests({ settings: { LOG_LEVEL: 'silent' } });

test('deleting an account signs out its other phones and closes their sockets', async () => {
  const [phone, tablet] = [await signIn('sam'), await signIn('sam')];
  const socket = await openSocket(tablet);

  await deleteAccount(phone);

  expect(await socket.closeCode).toBe(SESSION_ENDED_CLOSE_CODE);
  expect((await tablet.get('/me')).status).toBe(401);
});

test('signing in again starts a new account', async () => {
  const owner = await newOwner();
  await deleteAccount(owner);

  const { body } = await (await signIn(owner.subject)).get('/me');

  expect(body.id).not.toBe(owner.id);
  expect(body).toMatchObject({ displayName: '', onboardingStep: 'profile' });
});

test('a suspended owner can delete their account', async () => {
  const owner = await newOwner();
  await markSuspended(owner);

  expect((await owner.delete('/me')).status).toBe(204);
});

test('their photos leave the disk, and nobody else’s', async () => {
  const [owner, priya] = [await newOwner(), await newOwner()];
  const [unattachedKey, imageKey] = [await newPhoto(owner), await newPhoto(owner)];
  const { photoKey } = await newReport(owner);
  await chatWith(owner, priya, { imageKey });
  const keys = [unattachedKey, imageKey, photoKey, ...owner.dog.photoKeys, ...priya.dog.photoKeys];

  await deleteAccount(owner);
  await finishJobs();

  expect(await photosOnDisk(server, keys)).toEqual(priya.dog.photoKeys);
});

test('a partner’s logo, event and cover outlive the person who added them', async () => {
  const dana = await newPartner();
  const [logoKey, coverKey] = [await newPhoto(dana), await newPhoto(dana)];
  bodyOf(await dana.patch(`/staff/partners/${dana.partnerId}`, { logoKey }));
  const event = await newOfficialEvent(dana, { coverKey });

  await deleteAccount(dana);
  await finishJobs();

  expect(await eventSeenBy(await signIn(), event)).toMatchObject({ status: 'scheduled', coverKey });
  expect(await photosOnDisk(server, [logoKey, coverKey])).toEqual([logoKey, coverKey]);
});

test('a place that they added stays', async () => {
  const owner = await newOwner();
  const place = await newPlace(owner, { name: 'Cedar Creek Dog Run' });

  await deleteAccount(owner);

  expect((await (await newOwner()).get(`/places/${place.id}`)).body.name).toBe(place.name);
});

test('the other side’s chat keeps its text and takes no new message', async () => {
  const [owner, priya] = [await newOwner(), await newOwner()];
  const chat = await chatWith(owner, priya, 'See you at the park');

  await deleteAccount(owner);

  expect((await trySending(priya, chat, 'Hello?')).type).toBe('message.rejected');
  expect(await messagesOf(priya, chat)).toMatchObject([
    { senderId: null, text: 'See you at the park' },
  ]);
});

test('a chat is erased once both of its members have left', async () => {
  const [owner, priya] = [await newOwner(), await newOwner()];
  await chatWith(owner, priya, 'See you at the park');

  await deleteAccount(owner);
  await deleteAccount(priya);

  expect(await tablesHolding(server, 'See you at the park')).toEqual([]);
});

test('friends who all leave at the same moment leave no chat behind', async () => {
  const friends = await Promise.all(Array.from({ length: 4 }, () => newOwner()));
  for (const [index, friend] of friends.entries()) {
    await chatWith(friend, friends.at(index - 1), 'See you at the park');
    await rsvp(friends.at(index - 1), await newEvent(friend), 'going');
  }

  await Promise.all(friends.map(deleteAccount));

  expect(await tablesHolding(server, 'See you at the park')).toEqual([]);
});

test('dogs added at the moment of deletion are refused or go with the account', async () => {
  const owner = await newOwner();
  const dog = await dogFields(owner, { name: 'Quixote' });

  const [deletion, ...saves] = await Promise.all([
    owner.delete('/me'),
    owner.post('/dogs', dog, { 'idempotency-key': randomUUID() }),
    owner.post('/dogs', dog),
    owner.post('/dogs', dog),
  ]);

  expect(deletion.status).toBe(204);
  for (const { status } of saves) expect([201, 401]).toContain(status);
  expect(await tablesHolding(server, 'Quixote')).toEqual([]);
});

test('a deletion that fails partway changes nothing', async () => {
  const { pool } = server.context;
  const host = await newOwner();
  const event = await newEvent(host);
  await pool.query(
    'create table holds (id uuid references users); insert into holds select id from users',
  );
  onTestFinished(() => pool.query('drop table holds'));

  expect((await host.delete('/me')).status).toBe(409);

  expect((await eventSeenBy(host, event)).status).toBe('scheduled');
});
