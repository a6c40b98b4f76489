import { expect, test } from 'vitest';
import {
  newEvent,
  newGuest,
  newOfficialEvent,
  newPrivateEvent,
  rsvp,
} from '../../testing/events.ts';
import { activityOf } from '../../testing/notifications.ts';
import { newOwner, newPartner } from '../../testing/owners.ts';
import { serverForTests } from '../../testing/server.ts';

serverForTests();

test.each([
  ['going', 'Priya is going'],
  ['maybe', 'Priya might come'],
  ['no', 'Priya can’t make it'],
])('a host is told when an invitee answers %s', async (response, title) => {
  const [host, priya] = [await newOwner(), await newOwner({ displayName: 'Priya' })];
  const event = await newPrivateEvent(host, [priya], { title: 'Lake swim' });

  await rsvp(priya, event, response);

  expect(await activityOf(host)).toMatchObject([{ title, body: 'Lake swim' }]);
});

test('repeating Going tells the host once', async () => {
  const host = await newOwner();
  const event = await newEvent(host);

  await rsvp(await newGuest(event, 'going'), event, 'going');

  expect(await activityOf(host)).toHaveLength(1);
});

test('a host is not told of a stranger’s No', async () => {
  const host = await newOwner();

  await newGuest(await newEvent(host), 'no');

  expect(await activityOf(host)).toEqual([]);
});

test('an official event’s publisher is not told of each guest', async () => {
  const organizer = await newPartner();

  await newGuest(await newOfficialEvent(organizer), 'going');

  expect(await activityOf(organizer)).toEqual([]);
});
