import { expect, test } from 'vitest';
import { allItems } from '../../testing/client.ts';
import { newEvent, newGuest } from '../../testing/events.ts';
import { noticesOf } from '../../testing/notifications.ts';
import { newOwner } from '../../testing/owners.ts';
import { serverForTests } from '../../testing/server.ts';

serverForTests();

const announce = (host, event, text) => host.post(`/events/${event.id}/announcements`, { text });

test.each([
  ['going', ['We’re by the north gate']],
  ['maybe', ['We’re by the north gate']],
  ['no', []],
])('a guest who said %s is notified of %j', async (response, bodies) => {
  const host = await newOwner();
  const event = await newEvent(host);
  const guest = await newGuest(event, response);

  await announce(host, event, 'We’re by the north gate');

  expect((await noticesOf(guest, 'event_announcement')).map(({ body }) => body)).toEqual(bodies);
});

test('announcements stay on the event, newest first', async () => {
  const host = await newOwner();
  const event = await newEvent(host);
  const texts = Array.from({ length: 22 }, (_, index) => `Update ${index}`);
  for (const text of texts) await announce(host, event, text);

  const listed = await allItems(await newGuest(event), `/events/${event.id}/announcements`);

  expect(listed.map(({ text }) => text)).toEqual(texts.toReversed());
});

test('refuses an empty announcement', async () => {
  const host = await newOwner();

  const reply = await announce(host, await newEvent(host), ' \n ');

  expect(reply.body.fields).toEqual({ text: 'Write your announcement.' });
});
