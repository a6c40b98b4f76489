import { parse } from 'csv-parse/sync';
import { beforeEach, expect, test } from 'vitest';
import { markSuspended, setServerTime } from '../../testing/controls.ts';
import {
  eventSeenBy,
  guestsSeenBy,
  newEvent,
  newGuest,
  newOfficialEvent,
  rsvp,
} from '../../testing/events.ts';
import { newDog, newOwner, newPartner } from '../../testing/owners.ts';
import { block } from '../../testing/safety.ts';
import { serverForTests } from '../../testing/server.ts';
import { openSocket } from '../../testing/sockets.ts';

const server = serverForTests();

let organizer, event;

beforeEach(async () => {
  await setServerTime('2027-03-01T12:00:00Z');
  organizer = await newPartner();
  event = await newOfficialEvent(organizer, { start: '2027-03-07T15:00:00-06:00' });
});

const checkIn = (guest, checkedIn = true) =>
  organizer.put(`/events/${event.id}/guests/${guest.id}/check-in`, { checkedIn });

const responsesSeenBy = async (owner, query) =>
  (await guestsSeenBy(owner, event, query)).map(({ response }) => response);

async function addOneOfEachAnswer() {
  for (const response of ['no', 'maybe', 'going']) await newGuest(event, response);
  await organizer.post(`/events/${event.id}/invitations`, { inviteeIds: [(await newOwner()).id] });
}

test('the host sees going, maybe, unanswered and no', async () => {
  await addOneOfEachAnswer();

  expect(await responsesSeenBy(organizer)).toEqual(['going', 'maybe', 'pending', 'no']);
  expect((await eventSeenBy(organizer, event)).hostCounts).toEqual({
    pending: 1,
    no: 1,
    checkedIn: 0,
  });
});

test('anyone else sees only going and maybe', async () => {
  await addOneOfEachAnswer();
  const owner = await newOwner();

  expect(await responsesSeenBy(owner)).toEqual(['going', 'maybe']);
  expect(await responsesSeenBy(owner, '?response=no')).toEqual([]);
  expect((await eventSeenBy(owner, event)).hostCounts).toBeNull();
});

test('lists the dogs that a guest chose, through a later change of answer', async () => {
  const guest = await newOwner();
  const pepper = await newDog(guest, { name: 'Pepper' });

  await rsvp(guest, event, 'going', [pepper.id]);
  await rsvp(guest, event, 'maybe');

  expect(await guestsSeenBy(organizer, event)).toMatchObject([
    { dogs: [{ id: pepper.id, name: 'Pepper', photoKey: pepper.photoKeys[0] }] },
  ]);
});

test('a hidden dog stays hidden from the list, the search and the photos', async () => {
  const guest = await newOwner({ dog: { name: 'Ghost', visible: false } });
  await rsvp(guest, event, 'going', [guest.dog.id]);

  expect(await guestsSeenBy(organizer, event)).toMatchObject([{ dogs: [] }]);
  expect(await guestsSeenBy(organizer, event, '?q=ghost')).toEqual([]);
  expect((await eventSeenBy(organizer, event)).attendeePhotoKeys).toEqual([]);
});

test('blocked and suspended guests leave an owner’s list and photos', async () => {
  const owner = await newOwner();
  await block(await newGuest(event), owner);
  await markSuspended(await newGuest(event));

  expect(await guestsSeenBy(owner, event)).toEqual([]);
  expect((await eventSeenBy(owner, event)).attendeePhotoKeys).toEqual([]);
});

test('searches the roster by name', async () => {
  await newGuest(event, 'going', { displayName: 'Zoë' });
  await newGuest(event, 'going', { displayName: 'Priya' });

  expect(await guestsSeenBy(organizer, event, '?q=zoe')).toMatchObject([{ displayName: 'Zoë' }]);
});

test('pages through a long roster in the order of answers', async () => {
  const responses = [...Array(15).fill('going'), ...Array(10).fill('maybe')];
  await Promise.all(responses.map((response) => newGuest(event, response, { dog: null })));

  expect(await responsesSeenBy(organizer)).toEqual(responses);
});

test.each([
  ['2027-03-06T23:50:00-06:00', 409],
  ['2027-03-07T00:00:00-06:00', 200],
  ['2027-03-07T23:50:00-06:00', 200],
  ['2027-03-08T00:00:00-06:00', 409],
])('checking in at %s, for an event on 7 March, gives %i', async (time, status) => {
  const guest = await newGuest(event);
  await setServerTime(time);

  expect((await checkIn(guest)).status).toBe(status);
});

test('a check-in shows to organizers only', async () => {
  const guest = await newGuest(event);
  await setServerTime(event.start);

  await checkIn(guest);

  expect(await guestsSeenBy(await newPartner(), event)).toMatchObject([{ checkedIn: true }]);
  expect(await guestsSeenBy(await newOwner(), event)).toMatchObject([{ checkedIn: false }]);
});

test('a check-in can be undone', async () => {
  const guest = await newGuest(event);
  await setServerTime(event.start);
  await checkIn(guest);

  expect((await checkIn(guest, false)).body.checkedIn).toBe(false);
});

test('a check-in reaches a colleague’s phone, and makes no guest’s phone read again', async () => {
  const guest = await newGuest(event);
  const [colleagues, guests] = [await openSocket(await newPartner()), await openSocket(guest)];
  await setServerTime(event.start);

  await checkIn(guest);

  const later = await newEvent(guest, { start: event.end });
  expect(await colleagues.waitFor('event.updated')).toEqual([{ eventId: event.id }]);
  expect(await guests.waitFor('event.updated')).toEqual([{ eventId: later.id }]);
});

test('a cancelled event has no check-in', async () => {
  const guest = await newGuest(event);
  await organizer.post(`/events/${event.id}/cancel`);
  await setServerTime(event.start);

  expect((await checkIn(guest)).body.code).toBe('check_in_closed');
});

test('cannot check in someone who is not a guest', async () => {
  await setServerTime(event.start);

  expect((await checkIn(await newOwner())).status).toBe(404);
});

async function rosterBytes() {
  const headers = { authorization: `Bearer ${organizer.token}` };
  const reply = await fetch(`${server.url}/events/${event.id}/attendees.csv`, { headers });
  return Buffer.from(await reply.arrayBuffer());
}

test('the CSV holds names, dogs, answers and check-in only', async () => {
  const guest = await newGuest(event, 'going', { displayName: 'José "Pepe", Jr.' });
  await newDog(guest, { name: 'Piña' });
  await setServerTime(event.start);
  await checkIn(guest);

  expect(parse(await rosterBytes(), { bom: true })).toEqual([
    ['Name', 'Dogs', 'Answer', 'Checked in'],
    ['José "Pepe", Jr.', 'Biscuit, Piña', 'Going', 'Yes'],
  ]);
});

test('the CSV starts with the mark that keeps accents intact in a spreadsheet', async () => {
  expect([...(await rosterBytes()).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('a guest named =1+1 stays text in the CSV', async () => {
  await newGuest(event, 'maybe', { displayName: '=1+1', dog: { name: '@Rex' } });

  expect(parse(await rosterBytes(), { bom: true })[1]).toEqual(["'=1+1", "'@Rex", 'Maybe', 'No']);
});
