import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { chatWith } from '../testing/chat.ts';
import { addParksAt } from '../testing/controls.ts';
import { newEvent, newPrivateEvent } from '../testing/events.ts';
import { countsOf, dismiss, flagged, queueOf } from '../testing/moderation.ts';
import { newOwner, newPartner, newStaff } from '../testing/owners.ts';
import { newPlace, newSuggestedEdit } from '../testing/places.ts';
import { AUSTIN } from '../testing/points.ts';
import { newReport } from '../testing/reports.ts';
import { newFlag } from '../testing/safety.ts';
import { serverForTests } from '../testing/server.ts';
import { newTicket } from '../testing/tickets.ts';

serverForTests();

async function flagWithMessages() {
  const [sam, priya] = [await newOwner(), await newOwner({ displayName: 'Priya' })];
  const chat = await chatWith(sam, priya, 'Buy my puppies');
  await newFlag(priya, 'user', sam, { conversationId: chat.id });
  return sam;
}

test('lists each kind of flagged item with its content, oldest first', async () => {
  const sam = await newOwner({ dog: { bio: 'Puppies for sale' } });
  await flagged(
    'report',
    await newReport(sam, { description: 'Send money', contactText: '555-0100' }),
  );
  await flagged('dog', sam.dog);
  await flagged('event', await newEvent(sam, { description: 'Entry is $50' }));
  await flagged('user', sam);
  await flagged('place', await newPlace(sam, { policy: 'No dogs' }));

  expect(await queueOf(await newPartner())).toMatchObject([
    { targetType: 'report', title: 'Lost dog', text: 'Send money', detail: '555-0100' },
    { targetType: 'dog', title: 'Biscuit', text: 'Puppies for sale', photoKeys: sam.dog.photoKeys },
    { targetType: 'event', title: 'Saturday zoomies', text: 'Entry is $50' },
    { targetType: 'user', title: 'Sam' },
    { targetType: 'place', text: 'No dogs', author: { id: sam.id } },
  ]);
});

test('groups the flags on one target, which keeps the place of its first', async () => {
  const sam = await newOwner();
  await flagged('dog', sam.dog, { reason: 'Fake' });
  await flagged('user', sam);
  await flagged('dog', sam.dog, { reason: 'Stolen photo' });

  expect(await queueOf(await newStaff())).toMatchObject([
    {
      flagCount: 2,
      flags: [{ reason: 'Fake', reporterName: 'Elena' }, { reason: 'Stolen photo' }],
    },
    { targetType: 'user', flagCount: 1 },
  ]);
});

test('gives each target once across pages', async () => {
  const sam = await newOwner();
  const places = await Promise.all(range(22).map(() => newPlace(sam)));
  for (const reporter of [await newOwner(), await newOwner()]) {
    await Promise.all(places.map((place) => newFlag(reporter, 'place', place)));
  }

  const queue = await queueOf(await newStaff());

  expect(queue.map(({ id }) => id).sort()).toEqual(places.map(({ id }) => id).sort());
});

test('keeps a flagged dog in the queue when its owner hides it', async () => {
  const sam = await newOwner();
  await flagged('dog', sam.dog);
  await sam.patch(`/dogs/${sam.dog.id}`, { visible: false });

  expect(await queueOf(await newStaff())).toMatchObject([{ title: 'Biscuit', isHidden: true }]);
});

test('drops a flagged dog that its owner deletes', async () => {
  const [sam, staff] = [await newOwner(), await newStaff()];
  await flagged('dog', sam.dog);
  await sam.delete(`/dogs/${sam.dog.id}`);

  expect(await queueOf(staff)).toEqual([]);
  expect((await countsOf(staff)).flagged).toBe(0);
});

test('shows a flagged private event to operator staff alone', async () => {
  const [host, guest, partner] = [await newOwner(), await newOwner(), await newPartner()];
  const event = await newPrivateEvent(host, [guest], { description: 'In my yard' });
  await host.post(`/events/${event.id}/announcements`, { text: 'Bring cash' });
  await newFlag(guest, 'event', event);

  expect(await queueOf(await newStaff())).toMatchObject([
    { isPrivate: true, text: 'In my yard\n\nBring cash' },
  ]);
  expect(await queueOf(partner)).toEqual([]);
  expect((await dismiss(partner, 'event', event)).status).toBe(404);
});

test('shows reported messages to operator staff alone', async () => {
  await flagWithMessages();

  const [{ flags }] = await queueOf(await newStaff());

  expect(flags[0].messages).toMatchObject([{ senderName: 'Sam', text: 'Buy my puppies' }]);
  expect(await queueOf(await newPartner())).toEqual([]);
});

test('leaves a flag with messages open when a partner dismisses the owner’s other flags', async () => {
  const sam = await flagged('user', await flagWithMessages());

  await dismiss(await newPartner(), 'user', sam);

  expect(await queueOf(await newStaff())).toMatchObject([{ flags: [{ reporterName: 'Priya' }] }]);
});

test('counts what waits, and a target with two flags once', async () => {
  const sam = await newOwner();
  const place = await newPlace(sam);
  await newSuggestedEdit(sam, place, { policy: 'Leashes on.' });
  await flagged('place', await flagged('place', place));
  await newTicket(sam);

  expect(await countsOf(await newStaff())).toEqual({
    pendingPlaces: 1,
    importedPlaces: 0,
    suggestedEdits: 1,
    flagged: 1,
    openTickets: 1,
  });
});

test('counts a large import apart from owners’ places, and stops at 100', async () => {
  await addParksAt(Array(500).fill(AUSTIN), 'City of Austin');
  await newPlace(await newOwner());

  expect(await countsOf(await newStaff())).toMatchObject({ pendingPlaces: 1, importedPlaces: 100 });
});
