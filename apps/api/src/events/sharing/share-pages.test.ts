import { expect, test } from 'vitest';
import { signedOut } from '../../testing/client.ts';
import { markSuspended } from '../../testing/controls.ts';
import {
  newEvent,
  newGuest,
  newInviteCode,
  newOfficialEvent,
  newPrivateEvent,
} from '../../testing/events.ts';
import { newOwner, newPartner } from '../../testing/owners.ts';
import { newPhoto } from '../../testing/photos.ts';
import { serverForTests } from '../../testing/server.ts';

serverForTests();

const pageOf = (event) => signedOut.get(`/e/${event.id}`);

test('an official event’s page has its cover, venue, partner, links and preview tags', async () => {
  const partner = await newPartner('Hill Country Rescue');
  const event = await newOfficialEvent(partner, {
    start: '2099-03-07T15:00:00Z',
    coverKey: await newPhoto(partner),
    link: 'https://rescue.example/walk',
  });

  const { body } = await pageOf(event);

  for (const part of [
    '<meta property="og:title" content="Spring Rescue Walk">',
    `<meta property="og:image" content="https://wagabout.example/e/${event.id}/cover.jpg`,
    'Sat, Mar 7, 9:00 – 11:00 AM CST',
    '2100 Shore Dr',
    'Hill Country Rescue',
    'href="https://rescue.example/walk"',
    `href="${event.shareUrl}/calendar.ics"`,
    `href="wagabout://e/${event.id}"`,
  ]) {
    expect(body).toContain(part);
  }
});

test('an official event’s cover and calendar file need no session', async () => {
  const partner = await newPartner();
  const { id } = await newOfficialEvent(partner, { coverKey: await newPhoto(partner) });

  expect((await signedOut.get(`/e/${id}/cover.jpg`)).headers.get('content-type')).toBe(
    'image/jpeg',
  );
  expect((await signedOut.get(`/e/${id}/calendar.ics`)).body).toContain(`UID:${id}`);
});

test('the page names no attendee, nor who published the event', async () => {
  const event = await newOfficialEvent(await newPartner(undefined, { displayName: 'Dana' }));
  await newGuest(event, 'going', { displayName: 'Priya', dog: { name: 'Pepper' } });

  expect((await pageOf(event)).body).not.toMatch(/Dana|Priya|Pepper/);
});

test('a title with <script> stays text, as does every other field', async () => {
  const text = '"><script>alert(1)</script>';
  const event = await newOfficialEvent(await newPartner(text), {
    title: text,
    description: text,
    venueName: text,
    address: text,
  });

  const { body } = await pageOf(event);

  expect(body).toContain('<h1>&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;</h1>');
  expect(body).not.toContain('<script');
});

test('a cancelled event’s page says so, and offers no calendar file', async () => {
  const partner = await newPartner();
  const event = await newOfficialEvent(partner);
  await partner.post(`/events/${event.id}/cancel`);

  const { body } = await pageOf(event);

  expect(body).toContain('Cancelled');
  expect(body).not.toContain('Add to calendar');
});

test('an owner’s public event shows its title, but not its address or host', async () => {
  const event = await newEvent(await newOwner({ displayName: 'Maya' }), { address: '9 Elm St' });

  const { body } = await pageOf(event);

  expect(body).toContain('<h1>Saturday zoomies</h1>');
  expect(body).not.toMatch(/Maya|Elm St/);
  expect((await signedOut.get(`/e/${event.id}/calendar.ics`)).status).toBe(404);
});

test('a private event’s address reads the same as a link that was cut short', async () => {
  const page = await pageOf(await newPrivateEvent(await newOwner()));

  expect(await signedOut.get('/e/1b9d6bcd')).toMatchObject({ status: 404, body: page.body });
});

test('a suspended host’s event has no page', async () => {
  const host = await newOwner();
  const event = await newEvent(host);

  await markSuspended(host);

  expect((await pageOf(event)).status).toBe(404);
});

test('a suspended host’s invite link says that it no longer works', async () => {
  const host = await newOwner();
  const code = await newInviteCode(host, await newPrivateEvent(host));

  await markSuspended(host);

  expect((await signedOut.get(`/i/${code}`)).body).toContain('no longer works');
});
