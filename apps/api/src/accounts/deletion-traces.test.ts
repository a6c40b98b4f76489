import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { chatWith, newMessage } from '../testing/chat.ts';
import { bodyOf } from '../testing/client.ts';
import { finishJobs, giveRole } from '../testing/controls.ts';
import {
  newCalendarCode,
  newEvent,
  newOfficialEvent,
  newPrivateEvent,
  rsvp,
} from '../testing/events.ts';
import { flagged, reinstate, suspend, uphold } from '../testing/moderation.ts';
import { matchNames } from '../testing/nearby.ts';
import { newOffer } from '../testing/offers.ts';
import { deleteAccount, newDog, newOwner, newStaff } from '../testing/owners.ts';
import { newPhoto } from '../testing/photos.ts';
import { newPlace, newSuggestedEdit, verifiedPlace } from '../testing/places.ts';
import { newReport } from '../testing/reports.ts';
import { block, newFlag } from '../testing/safety.ts';
import { serverForTests } from '../testing/server.ts';
import { tablesHolding } from '../testing/stored.ts';
import { newTicket } from '../testing/tickets.ts';
import { wag } from '../testing/wags.ts';

const server = serverForTests();

async function meetAndChat(leaver, friend) {
  await matchNames(leaver);
  bodyOf(await wag(leaver, friend));
  bodyOf(await wag(friend, leaver));
  const chat = await chatWith(friend, leaver);
  await newMessage(leaver, chat, 'Hello yourself!');
  await newMessage(leaver, chat, { imageKey: await newPhoto(leaver) });
  await newFlag(friend, 'user', leaver, { conversationId: chat.id, reason: 'Zebulon was rude' });
  await newFlag(friend, 'dog', leaver.dog, { reason: 'Quixote is not Zebulon’s dog' });
  await newFlag(leaver, 'user', friend);
}

async function goOut(leaver, friend, staff) {
  const place = await verifiedPlace(staff);
  await newPlace(leaver, { name: 'Yard Bar', category: 'bar' });
  await newSuggestedEdit(leaver, place, { policy: 'Leashes on.' });
  bodyOf(await leaver.post(`/places/${place.id}/confirm`));
  bodyOf(await rsvp(friend, await newPrivateEvent(leaver, [friend]), 'going'));
  bodyOf(await rsvp(leaver, await newPrivateEvent(friend, [leaver]), 'going'));
  await newCalendarCode(leaver, await newEvent(friend));
  await newFlag(friend, 'event', await newEvent(leaver), { reason: 'Zebulon never comes' });
}

async function askForHelp(leaver, friend, staff) {
  const report = await newReport(leaver, { dogId: leaver.dog.id, contactText: 'Ask for Zebulon' });
  await newFlag(friend, 'report', report, { reason: 'Quixote is home' });
  const ticket = await newTicket(leaver, { message: 'This is Zebulon.' });
  bodyOf(await staff.post(`/staff/tickets/${ticket.id}/reply`, { reply: 'Thanks, Zebulon.' }));
  const thanks = { category: 'feedback', message: 'Quixote says thanks.' };
  bodyOf(await leaver.post('/tickets', thanks, { 'idempotency-key': randomUUID() }));
}

async function getInTrouble(leaver, _friend, staff) {
  const reason = 'Zebulon is selling Quixote';
  const removed = await flagged('dog', await newDog(leaver, { name: 'Quixote II' }), { reason });
  bodyOf(await uphold(staff, 'dog', removed, { reason }));
  const withdrawn = await flagged('dog', await newDog(leaver), { reason });
  bodyOf(await leaver.delete(`/dogs/${withdrawn.id}`));
  bodyOf(await suspend(staff, leaver, reason));
  bodyOf(await reinstate(staff, leaver));
}

async function workAsStaff(leaver) {
  await giveRole(leaver, 'staff');
  await verifiedPlace(leaver, { name: 'Bark Hotel', category: 'hotel' });
  await newOfficialEvent(leaver);
  await newOffer(leaver);
}

async function ownerWhoHasDoneEverything() {
  const leaver = await newOwner({ displayName: 'Zebulon', dog: { name: 'Quixote' } });
  const [friend, staff] = [await newOwner(), await newStaff()];
  for (const step of [meetAndChat, goOut, askForHelp, getInTrouble, workAsStaff]) {
    await step(leaver, friend, staff);
  }
  await block(leaver, await newOwner());
  await block(await newOwner(), leaver);
  await finishJobs();
  // This one's alert is still in the job queue.
  await newReport(leaver, { contactText: 'Ask for Zebulon' });
  return leaver;
}

test('the owner in these tests is in every table that refers to owners', async () => {
  const { rows } = await server.context.pool.query(
    "select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass",
  );

  const used = await tablesHolding(server, (await ownerWhoHasDoneEverything()).id);

  expect(rows.filter(({ name }) => !used.includes(name))).toEqual([]);
});

test('no table holds a deleted owner’s id, name, provider subject or dog’s name', async () => {
  const leaver = await ownerWhoHasDoneEverything();

  await deleteAccount(leaver);

  for (const trace of [leaver.id, 'Zebulon', leaver.subject, 'Quixote']) {
    expect(await tablesHolding(server, trace), trace).toEqual([]);
  }
});
