import { SESSION_ENDED_CLOSE_CODE } from '@wagabout/contract';
import { expect, test } from 'vitest';
import { chatWith } from '../testing/chat.ts';
import { allItems, bodyOf } from '../testing/client.ts';
import { finishJobs } from '../testing/controls.ts';
import { newEvent, newGuest, newOfficialEvent, rsvp } from '../testing/events.ts';
import { flagged, queueOf, reinstate, suspend } from '../testing/moderation.ts';
import { activityOf } from '../testing/notifications.ts';
import { newOwner, newPartner, newStaff } from '../testing/owners.ts';
import { newPlace } from '../testing/places.ts';
import { newReport } from '../testing/reports.ts';
import { serverForTests } from '../testing/server.ts';
import { openSocket } from '../testing/sockets.ts';

serverForTests();

/** Sam, and each of Priya's lists that shows something of Sam's, with the id that it shows. */
async function samInEveryList() {
  const [sam, priya] = [await newOwner(), await newOwner({ displayName: 'Priya' })];
  const place = await newPlace(priya);
  const event = await newEvent(sam, {
    placeId: place.id,
    point: undefined,
    address: undefined,
    inviteeIds: [priya.id],
  });
  const othersEvent = await newEvent(await newOwner({ dog: null }));
  bodyOf(await rsvp(sam, othersEvent, 'going'));
  const report = await newReport(sam);
  await chatWith(priya, sam);
  await finishJobs();

  const lists = [
    ['/dogs/nearby', sam.dog.id],
    ['/matches/today', sam.dog.id],
    ['/conversations', sam.dog.id],
    ['/invitees', sam.id],
    [`/events/${othersEvent.id}/guests`, sam.id],
    ['/events?view=discover', event.id],
    ['/events?view=mine', event.id],
    [`/places/${place.id}/events`, event.id],
    ['/reports', report.id],
    ['/notifications', report.id],
    ['/notifications', event.id],
  ];
  async function listsShowingSam() {
    const replies = await Promise.all(lists.map(([path]) => allItems(priya, path)));
    return lists.filter(([, id], index) => JSON.stringify(replies[index]).includes(id));
  }
  return { sam, lists, listsShowingSam };
}

test('takes a suspended owner’s dogs, events and reports off every list', async () => {
  const { sam, lists, listsShowingSam } = await samInEveryList();
  expect(await listsShowingSam()).toEqual(lists);

  await suspend(await newStaff(), sam);

  expect(await listsShowingSam()).toEqual([]);
});

test('returns them to every list but Activity when the owner is reinstated', async () => {
  const [{ sam, lists, listsShowingSam }, staff] = [await samInEveryList(), await newStaff()];
  await suspend(staff, sam);

  await reinstate(staff, sam);

  expect(await listsShowingSam()).toEqual(lists.filter(([path]) => path !== '/notifications'));
});

test('closes a suspended owner’s socket', async () => {
  const sam = await newOwner();
  const { closeCode } = await openSocket(sam);

  await suspend(await newStaff(), sam, 'Selling puppies');

  expect(await closeCode).toBe(SESSION_ENDED_CLOSE_CODE);
});

test('tells a suspended owner why', async () => {
  const sam = await newOwner();

  await suspend(await newStaff(), sam, 'Selling puppies');

  expect((await sam.get('/me')).body.suspensionReason).toBe('Selling puppies');
});

test('tells guests when a suspension puts an event on hold, and when it is back on', async () => {
  const [sam, staff] = [await newOwner(), await newStaff()];
  const guest = await newGuest(await newEvent(sam));

  await suspend(staff, sam);
  await reinstate(staff, sam);

  expect(await activityOf(guest)).toMatchObject([
    { title: 'Saturday zoomies is back on' },
    { title: 'Saturday zoomies is on hold' },
  ]);
});

test('lets an official event go on when whoever published it is suspended', async () => {
  const [dana, staff] = [await newPartner(), await newStaff()];
  const event = await newOfficialEvent(dana);

  bodyOf(await suspend(staff, dana));

  expect(await allItems(await newOwner(), '/events?view=discover')).toMatchObject([
    { id: event.id },
  ]);
});

test('settles the flags against an owner who is suspended', async () => {
  const staff = await newStaff();

  await suspend(staff, await flagged('user', await newOwner()));

  expect(await queueOf(staff)).toEqual([]);
});

test('lists the owners who are still suspended, latest first', async () => {
  const staff = await newStaff();
  const owners = await Promise.all(
    ['Ana', 'Ben', 'Cy'].map((displayName) => newOwner({ displayName })),
  );
  for (const owner of owners) await suspend(staff, owner, 'Spam');
  await reinstate(staff, owners[1]);

  expect(await allItems(staff, '/staff/suspensions')).toMatchObject([
    { displayName: 'Cy', reason: 'Spam' },
    { displayName: 'Ana' },
  ]);
});

test('tells the second of two who suspend at once that it is settled', async () => {
  const [sam, staff] = [await newOwner(), await newStaff()];

  const replies = await Promise.all([suspend(staff, sam), suspend(staff, sam)]);

  expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test('refuses to suspend operator staff', async () => {
  const staff = await newStaff();

  expect((await suspend(staff, staff)).status).toBe(403);
  expect((await suspend(staff, await newStaff())).status).toBe(403);
});
