import { beforeEach, expect, test } from 'vitest';
import { bodyOf, signedOut } from '../../testing/client.ts';
import { setServerTime } from '../../testing/controls.ts';
import { newCalendarCode, newPrivateEvent } from '../../testing/events.ts';
import { newOwner } from '../../testing/owners.ts';
import { serverForTests } from '../../testing/server.ts';

serverForTests();

let host, guest, event;

beforeEach(async () => {
  await setServerTime('2027-03-01T12:00:00Z');
  [host, guest] = await Promise.all([newOwner(), newOwner()]);
  event = await newPrivateEvent(host, [guest], { start: '2027-03-07T21:00:00Z' });
});

const edit = async (changes) => bodyOf(await host.patch(`/events/${event.id}`, changes));
const follow = (code) => signedOut.get(`/calendar-links/${code}`);

test('the calendar file keeps its UID through edits, and raises its sequence', async () => {
  const lines = async () => (await host.get(`/events/${event.id}/calendar.ics`)).body.split('\r\n');
  const before = await lines();

  await edit({ start: '2027-03-07T22:00:00Z' });

  expect(before).toEqual(
    expect.arrayContaining([`UID:${event.id}`, 'SEQUENCE:0', 'DTSTART:20270307T210000Z']),
  );
  expect(await lines()).toEqual(
    expect.arrayContaining([`UID:${event.id}`, 'SEQUENCE:1', 'DTSTART:20270307T220000Z']),
  );
});

test('the calendar file says that the event is cancelled', async () => {
  await host.post(`/events/${event.id}/cancel`);

  expect((await host.get(`/events/${event.id}/calendar.ics`)).body).toMatch('STATUS:CANCELLED');
});

test('a description stays text in the calendar file', async () => {
  await edit({ description: 'Balls; treats,\nEND:VEVENT' });

  const { body } = await host.get(`/events/${event.id}/calendar.ics`);

  expect(body.split('\r\n')).toContain(String.raw`DESCRIPTION:Balls\; treats\,\nEND:VEVENT`);
});

test('the calendar file ends its last line, as the standard asks', async () => {
  const { body } = await host.get(`/events/${event.id}/calendar.ics`);

  expect(body.split('\r\n').slice(-2)).toEqual(['END:VCALENDAR', '']);
});

test('a calendar link serves the file without a session, and to no cache', async () => {
  const { body, headers } = await follow(await newCalendarCode(guest, event));

  expect(body).toContain(`UID:${event.id}`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'text/calendar; charset=utf-8',
    'cache-control': 'no-store',
  });
});

test('after five minutes, a calendar link is a page that says it has expired', async () => {
  const code = await newCalendarCode(guest, event);

  await setServerTime('2027-03-01T12:06:00Z');

  const page = await follow(code);
  expect(page).toMatchObject({ status: 404, body: expect.stringContaining('has expired') });
  expect(page.headers.get('content-type')).toContain('text/html');
});

test('a calendar link stops working when its guest is removed', async () => {
  const code = await newCalendarCode(guest, event);

  await host.delete(`/events/${event.id}/guests/${guest.id}`);

  expect((await follow(code)).status).toBe(404);
});
