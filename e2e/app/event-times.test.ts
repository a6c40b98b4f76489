import { allItems } from '@wagabout/api/testing/client';
import { setServerTime } from '@wagabout/api/testing/controls';
import { eventSeenBy, newEvent, newGuest } from '@wagabout/api/testing/events';
import { newOwner } from '@wagabout/api/testing/owners';
import { hoursFromNow } from '@wagabout/api/testing/times';
import { openEventAs, pickDay, pickTime } from './support/events';
import { expectGone, isShown, shown, tap, tapThrough, type } from './support/gestures';
import { moveMapTo } from './support/map';
import { openAppAs } from './support/phone';

// 2094 has the calendar of 2027 and stays in the future. Its clocks go forward on March 14.
const SUNDAY_AT_THREE = '2094-03-07T21:00:00.000Z';
const NEW_YORK = { lat: 40.7128, lng: -74.006 };
const PHOENIX = { lat: 33.4484, lng: -112.074 };

let sam;
let event;
beforeEach(async () => {
  globalThis.setTimeZone('America/Chicago');
  sam = await newOwner();
  event = await newEvent(sam, { start: SUNDAY_AT_THREE });
});

test('moving the start keeps the length, past midnight too', async () => {
  await openEventAs(sam, event, 'Mine');
  await tap('Edit event');

  await pickTime('Starts', 11, 0, 'PM');
  await tap('Save');

  expect(await shown('11:00 PM – Mon, Mar 8, 1:00 AM')).toBeOnTheScreen();
});

test('the calendar turns to another month', async () => {
  await openEventAs(sam, event, 'Mine');

  await tapThrough('Edit event', /^Starts on/, 'Next month', 'Saturday, April 24');

  expect(await shown('Ends on Sat, Apr 24')).toBeOnTheScreen();
});

test('the editor says that 2:30 AM does not exist on the day the clocks go forward', async () => {
  await openEventAs(sam, event, 'Mine');
  await tap('Edit event');

  await pickDay('Starts', 'Sunday, March 14');
  await pickTime('Starts', 2, 30, 'AM');
  await shown(/^That time doesn’t exist on this day/);
  await tap('Save');

  await shown('Check the fields marked in red.');
  expect((await eventSeenBy(sam, event)).start).toBe(SUNDAY_AT_THREE);
});

test('an end before the start is explained at once, and an earlier start mends it', async () => {
  await openEventAs(sam, event, 'Mine');
  await tap('Edit event');

  await pickTime('Ends', 2, 0, 'PM');
  await shown('The end must be after the start.');
  await pickTime('Starts', 1, 0, 'PM');

  await expectGone('The end must be after the start.');
  expect(isShown('Ends at 2:00 PM')).toBe(true);
});

test('Host again invites the same guests to the same local time, across a clock change', async () => {
  const guest = await newGuest(event);
  await openEventAs(sam, event, 'Mine');

  await tapThrough('More actions', 'Host again', 'Save');

  await shown('Sunday, March 14, 2094');
  expect((await allItems(guest, '/events?view=mine'))[0]).toMatchObject({
    start: '2094-03-14T20:00:00.000Z',
    rsvp: { response: 'pending' },
  });
});

test('an event in Phoenix typed on a phone in New York is at Phoenix time', async () => {
  globalThis.setTimeZone('America/New_York');
  const host = await newOwner({ homePoint: NEW_YORK });
  await openAppAs(host);
  await tapThrough('Events', 'Host an event');
  await type('Title', 'Desert walk');
  await pickTime('Starts', 3, 0, 'PM');

  await tapThrough('Place', 'Use an address or a pin');
  await type('Name', 'Papago Park');
  await moveMapTo(PHOENIX);
  await tap('Save');
  await shown('Times are local to the place (MST).');
  await tap('Save');

  await shown('3:00 PM – 4:30 PM MST');
  expect((await allItems(host, '/events?view=mine'))[0].start).toContain('T22:00:00');
});

test('the host can still correct the description of an event that has begun', async () => {
  await setServerTime(hoursFromNow(-3));
  const begun = await newEvent(sam, { start: hoursFromNow(-1) });
  await setServerTime(new Date());
  await openEventAs(sam, begun, 'Mine');
  await tap('Edit event');

  await type('Description', 'By the north gate.');
  await tap('Save');

  expect(await shown('By the north gate.')).toBeOnTheScreen();
});
