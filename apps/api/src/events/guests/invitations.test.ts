import { expect, test } from 'vitest';
import { chatWith } from '../../testing/chat.ts';
import { allItems } from '../../testing/client.ts';
import { markSuspended } from '../../testing/controls.ts';
import {
  eventFields,
  eventSeenBy,
  eventTitles,
  newPrivateEvent,
  rsvp,
} from '../../testing/events.ts';
import { noticesOf } from '../../testing/notifications.ts';
import { newOwner } from '../../testing/owners.ts';
import { block } from '../../testing/safety.ts';
import { serverForTests } from '../../testing/server.ts';
import { wag } from '../../testing/wags.ts';

serverForTests();

const invite = (host, event, owner) =>
  host.post(`/events/${event.id}/invitations`, { inviteeIds: [owner.id] });

const candidateNames = async (host, query = '') =>
  (await allItems(host, `/invitees${query}`)).map(({ displayName }) => displayName);

async function newFriend(host, displayName, dog = {}) {
  const friend = await newOwner({ displayName, dog });
  await wag(host, friend);
  return friend;
}

test('offers the owners whom the host has chatted with or wagged, once each', async () => {
  const host = await newOwner();
  await newFriend(host, 'Wagged');
  await chatWith(host, await newOwner({ displayName: 'Chatted' }));
  await chatWith(host, await newFriend(host, 'Both'));
  await wag(await newOwner({ displayName: 'Admirer' }), host);

  expect(await candidateNames(host)).toEqual(['Both', 'Chatted', 'Wagged']);
});

test('offers nobody who is blocked or suspended', async () => {
  const host = await newOwner();
  await block(await newFriend(host, 'Blocker'), host);
  await markSuspended(await newFriend(host, 'Suspended'));

  expect(await candidateNames(host)).toEqual([]);
});

test.each([
  ['jose', ['José']],
  ['PEPP', ['Priya O’Neil']],
  ["o'neil", ['Priya O’Neil']],
  ['%', []],
])('a search for %s among owners and their dogs finds %j', async (text, names) => {
  const host = await newOwner();
  await newFriend(host, 'José');
  await newFriend(host, 'Priya O’Neil', { name: 'Pepper' });

  expect(await candidateNames(host, `?q=${encodeURIComponent(text)}`)).toEqual(names);
});

test('does not offer those who are already guests', async () => {
  const host = await newOwner();
  await newFriend(host, 'Not yet');
  const event = await newPrivateEvent(host, [await newFriend(host, 'Invited')]);

  expect(await candidateNames(host, `?eventId=${event.id}`)).toEqual(['Not yet']);
});

test('does not reveal who is a guest of someone else’s private event', async () => {
  const event = await newPrivateEvent(await newOwner());

  expect((await (await newOwner()).get(`/invitees?eventId=${event.id}`)).status).toBe(404);
});

test('pages through candidates who share a name', async () => {
  const host = await newOwner();
  await Promise.all(Array.from({ length: 22 }, () => newFriend(host, 'Alex')));

  expect(await candidateNames(host)).toHaveLength(22);
});

test('invites the owner of any visible dog, and tells them', async () => {
  const invitee = await newOwner();

  await newPrivateEvent(await newOwner({ displayName: 'Maya' }), [invitee], { title: 'Fetch' });

  expect(await noticesOf(invitee, 'event_invitation')).toMatchObject([
    { title: 'Maya invited you to Fetch' },
  ]);
});

test('refuses a stranger whose dogs are hidden, and saves no event', async () => {
  const [host, hidden] = [await newOwner(), await newOwner({ dog: { visible: false } })];

  const reply = await host.post('/events', eventFields({ inviteeIds: [hidden.id] }));

  expect(reply).toMatchObject({ status: 403, body: { code: 'unavailable' } });
  expect(await eventTitles(host, '/events?view=mine')).toEqual([]);
});

test('refuses to invite across a block', async () => {
  const [host, other] = [await newOwner(), await newOwner()];
  await block(other, host);

  const reply = await invite(host, await newPrivateEvent(host), other);

  expect(reply).toMatchObject({ status: 403, body: { code: 'unavailable' } });
});

test('inviting a guest again keeps their answer and does not tell them twice', async () => {
  const [host, guest] = [await newOwner(), await newOwner()];
  const event = await newPrivateEvent(host, [guest, guest, host]);
  await rsvp(guest, event, 'going');

  const reply = await invite(host, event, guest);

  expect(reply.body.goingCount).toBe(2);
  expect(await noticesOf(guest, 'event_invitation')).toHaveLength(1);
});

test('a new invitation lets a removed guest back in', async () => {
  const [host, guest] = [await newOwner(), await newOwner()];
  const event = await newPrivateEvent(host, [guest]);
  await host.delete(`/events/${event.id}/guests/${guest.id}`);

  await invite(host, event, guest);

  expect((await eventSeenBy(guest, event)).rsvp.response).toBe('pending');
});

test('a cancelled event takes no more invitations', async () => {
  const host = await newOwner();
  const event = await newPrivateEvent(host);
  await host.post(`/events/${event.id}/cancel`);

  const reply = await invite(host, event, await newOwner());

  expect(reply).toMatchObject({ status: 409, body: { code: 'event_cancelled' } });
});
