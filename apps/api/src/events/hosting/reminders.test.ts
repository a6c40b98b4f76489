import { beforeEach, expect, test } from 'vitest';
import { markSuspended, runJob, setServerTime } from '../../testing/controls.ts';
import { newEvent, newGuest } from '../../testing/events.ts';
import { noticesOf } from '../../testing/notifications.ts';
import { newOwner } from '../../testing/owners.ts';
import { serverForTests } from '../../testing/server.ts';
import { hoursAfter } from '../../testing/times.ts';

serverForTests();

const DAY_BEFORE = '2027-03-06T21:00:00Z';

let host, event, guest;

beforeEach(async () => {
  await setServerTime('2027-03-01T12:00:00Z');
  host = await newOwner();
  event = await newEvent(host, { start: '2027-03-07T21:00:00Z' });
  guest = await newGuest(event);
});

const moveTo = (start) => host.patch(`/events/${event.id}`, { start, end: hoursAfter(start, 2) });

/** Two sweeps run at once, as they might on two servers. */
async function remindersAt(time, owner = guest) {
  await setServerTime(time);
  await Promise.all([runJob('send-event-reminders'), runJob('send-event-reminders')]);
  return (await noticesOf(owner, 'event_reminder')).map(({ body }) => body);
}

test('reminds a guest once, the day before', async () => {
  expect(await remindersAt('2027-03-06T20:50:00Z')).toEqual([]);
  expect(await remindersAt(DAY_BEFORE)).toEqual([
    'Sun, Mar 7, 3:00 – 5:00 PM CST at 2100 Shore Dr',
  ]);
  expect(await remindersAt('2027-03-07T12:00:00Z')).toHaveLength(1);
});

test('one run of the job reminds of every event that is due', async () => {
  await newEvent(host, { start: event.start });
  await setServerTime(DAY_BEFORE);

  await runJob('send-event-reminders');

  expect(await noticesOf(host, 'event_reminder')).toHaveLength(2);
});

test('does not remind a guest who said no', async () => {
  expect(await remindersAt(DAY_BEFORE, await newGuest(event, 'no'))).toEqual([]);
});

test('a cancelled event sends no reminder', async () => {
  await host.post(`/events/${event.id}/cancel`);

  expect(await remindersAt(DAY_BEFORE)).toEqual([]);
});

test('an ended event sends no reminder', async () => {
  expect(await remindersAt(event.end)).toEqual([]);
});

test('a suspended host’s event sends no reminder', async () => {
  await markSuspended(host);

  expect(await remindersAt(DAY_BEFORE)).toEqual([]);
});

test('a moved event reminds once, for the new time', async () => {
  await moveTo('2027-03-09T21:00:00Z');

  expect(await remindersAt(DAY_BEFORE)).toEqual([]);
  expect(await remindersAt('2027-03-08T21:00:00Z')).toEqual([expect.stringContaining('Mar 9')]);
});

test('an event postponed after its reminder reminds of the new day too', async () => {
  await remindersAt(DAY_BEFORE);
  await moveTo('2027-03-09T21:00:00Z');

  expect(await remindersAt('2027-03-08T21:00:00Z')).toHaveLength(2);
});

test('a short delay on the day does not repeat the reminder', async () => {
  await remindersAt('2027-03-07T12:00:00Z');
  await moveTo('2027-03-07T21:30:00Z');

  expect(await remindersAt('2027-03-07T12:05:00Z')).toHaveLength(1);
});

test('an event brought forward to later today still reminds once', async () => {
  await moveTo('2027-03-01T21:00:00Z');

  expect(await remindersAt('2027-03-01T12:05:00Z')).toEqual([expect.stringContaining('Mar 1')]);
});

test('a corrected typo does not repeat the reminder', async () => {
  await remindersAt(DAY_BEFORE);
  await host.patch(`/events/${event.id}`, { title: 'Sunday zoomies' });

  expect(await remindersAt('2027-03-07T12:00:00Z')).toHaveLength(1);
});

test('an event may cross midnight, and its reminder gives both days', async () => {
  await moveTo('2027-03-07T23:00:00-06:00');

  expect(await remindersAt('2027-03-07T12:00:00Z')).toEqual([
    expect.stringContaining('Sun, Mar 7, 11:00 PM CST – Mon, Mar 8, 1:00 AM CST'),
  ]);
});
