import { expect, test } from 'vitest';
import { takeDownPlace } from '../../places/take-down.ts';
import { setServerTime } from '../../testing/controls.ts';
import {
  eventFields,
  eventSeenBy,
  guestsSeenBy,
  newEvent,
  newGuest,
} from '../../testing/events.ts';
import { noticesOf } from '../../testing/notifications.ts';
import { newOwner } from '../../testing/owners.ts';
import { newPlace } from '../../testing/places.ts';
import { kmNorth } from '../../testing/points.ts';
import { serverForTests } from '../../testing/server.ts';
import { hoursFromNow } from '../../testing/times.ts';

const server = serverForTests();

const CHICAGO = { lat: 41.8781, lng: -87.6298 };
const NEW_YORK = { lat: 40.7128, lng: -74.006 };
const PHOENIX = { lat: 33.4484, lng: -112.074 };

const hostAgain = (host, event, changes) => host.post(`/events/${event.id}/host-again`, changes);

test('seats the host at their own event', async () => {
  const host = await newOwner();

  const reply = await host.post('/events', eventFields({ point: kmNorth(3.2) }));

  expect(reply).toMatchObject({
    status: 201,
    body: {
      status: 'scheduled',
      host: { id: host.id, displayName: 'Sam' },
      canManage: true,
      goingCount: 1,
      rsvp: { response: 'going', dogIds: [host.dog.id] },
      attendeePhotoKeys: host.dog.photoKeys,
      distanceKm: 3.2,
    },
  });
});

test.each([
  ['title', { title: ' ' }],
  ['title', { title: 'x'.repeat(81) }],
  ['description', { description: 'x'.repeat(1001) }],
  ['capacity', { capacity: 1 }],
  ['capacity', { capacity: 201 }],
  ['capacity', { capacity: 2.5 }],
  ['start', { start: hoursFromNow(-2) }],
  ['end', { start: hoursFromNow(5), end: hoursFromNow(4) }],
  ['end', { end: hoursFromNow(24 * 40) }],
  ['placeId', { point: undefined }],
  ['placeId', { address: '' }],
  ['placeId', { placeId: '00000000-0000-4000-8000-000000000000' }],
  ['link', { link: 'https://rescue.example' }],
])('names the %s of a bad event (%#)', async (field, fields) => {
  const reply = await (await newOwner()).post('/events', eventFields(fields));

  expect(reply).toMatchObject({ status: 422, body: { fields: { [field]: expect.any(String) } } });
});

test('an event in Phoenix made by an owner in New York is in Phoenix time', async () => {
  const event = await newEvent(await newOwner({ homePoint: NEW_YORK }), { point: PHOENIX });

  expect(event.timeZone).toBe('America/Phoenix');
});

test('tells the editor the time zone at a point', async () => {
  const owner = await newOwner({ homePoint: NEW_YORK });

  const reply = await owner.get(`/time-zone?lat=${PHOENIX.lat}&lng=${PHOENIX.lng}`);

  expect(reply.body).toEqual({ timeZone: 'America/Phoenix' });
});

test('keeps the venue’s name and point when the place is removed', async () => {
  const host = await newOwner();
  const place = await newPlace(host, { name: 'Zilker Park', point: kmNorth(2) });
  const event = await newEvent(host, { placeId: place.id });

  await takeDownPlace(server.context, place.id);

  expect(await eventSeenBy(host, event)).toMatchObject({
    placeId: null,
    venueName: 'Zilker Park',
    point: kmNorth(2),
  });
});

test('refuses a new event at a place that was removed', async () => {
  const host = await newOwner();
  const place = await newPlace(host);
  await takeDownPlace(server.context, place.id);

  const reply = await host.post('/events', eventFields({ placeId: place.id }));

  expect(reply.body.fields).toEqual({
    placeId: 'This place is no longer on the map. Choose another.',
  });
});

test('an event whose place was removed can still be edited', async () => {
  const host = await newOwner();
  const place = await newPlace(host, { name: 'Zilker Park', point: kmNorth(2) });
  const event = await newEvent(host, { placeId: place.id });
  await takeDownPlace(server.context, place.id);

  const reply = await host.patch(`/events/${event.id}`, { title: 'Fetch' });

  expect(reply.body).toMatchObject({ title: 'Fetch', venueName: 'Zilker Park' });
});

test('3 PM in Chicago on 7 March 2027, hosted again, is 20:00Z on 14 March', async () => {
  await setServerTime('2027-03-01T12:00:00Z');
  const host = await newOwner();
  const event = await newEvent(host, { point: CHICAGO, start: '2027-03-07T21:00:00Z' });

  const reply = await hostAgain(host, event);

  expect(reply.body).toMatchObject({
    start: '2027-03-14T20:00:00.000Z',
    end: '2027-03-14T22:00:00.000Z',
  });
});

test('hosting an old event again picks the next week that is still to come', async () => {
  await setServerTime('2027-03-01T12:00:00Z');
  const host = await newOwner();
  const event = await newEvent(host, { point: CHICAGO, start: '2027-03-07T21:00:00Z' });
  await setServerTime('2027-03-30T12:00:00Z');

  expect((await hostAgain(host, event)).body.start).toBe('2027-04-04T20:00:00.000Z');
});

test('says so when the same local time a week on does not exist', async () => {
  await setServerTime('2027-03-01T12:00:00Z');
  const host = await newOwner();
  const event = await newEvent(host, { point: CHICAGO, start: '2027-03-07T02:30:00-06:00' });

  expect((await hostAgain(host, event)).body.fields.start).toMatch('doesn’t exist');
});

test('hosting again at a chosen start keeps the length', async () => {
  const host = await newOwner();
  const event = await newEvent(host);

  const { body } = await hostAgain(host, event, { start: hoursFromNow(500) });

  expect(Date.parse(body.end) - Date.parse(body.start)).toBe(2 * 60 * 60 * 1000);
});

test('hosting again invites the guests, but not one who was removed', async () => {
  const host = await newOwner();
  const event = await newEvent(host);
  const priya = await newGuest(event, 'going', { displayName: 'Priya', dog: { visible: false } });
  await host.delete(`/events/${event.id}/guests/${(await newGuest(event)).id}`);

  const { body: copy } = await hostAgain(host, event);

  expect(await guestsSeenBy(host, copy)).toMatchObject([
    { id: host.id, response: 'going' },
    { displayName: 'Priya', response: 'pending' },
  ]);
  expect(await noticesOf(priya, 'event_invitation')).toHaveLength(1);
});
