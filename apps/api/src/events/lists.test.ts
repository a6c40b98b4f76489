import { expect, test } from 'vitest';
import { allItems } from '../testing/client.ts';
import { markSuspended, setServerTime } from '../testing/controls.ts';
import {
  eventTitles,
  newEvent,
  newGuest,
  newOfficialEvent,
  newPrivateEvent,
  rsvp,
} from '../testing/events.ts';
import { newOwner, newPartner } from '../testing/owners.ts';
import { kmNorth } from '../testing/points.ts';
import { block } from '../testing/safety.ts';
import { serverForTests } from '../testing/server.ts';
import { hoursFromNow } from '../testing/times.ts';

serverForTests();

const discover = (owner) => eventTitles(owner, '/events?view=discover');
const mine = (owner) => eventTitles(owner, '/events?view=mine');

test('Discover lists the next 60 days by date', async () => {
  const host = await newOwner();
  for (const days of [59, 61, 2]) {
    await newEvent(host, { title: `In ${days} days`, start: hoursFromNow(days * 24) });
  }

  expect(await discover(await newOwner())).toEqual(['In 2 days', 'In 59 days']);
});

test('Discover reaches as far as the owner’s radius', async () => {
  const host = await newOwner();
  for (const km of [19, 21]) await newEvent(host, { title: `${km} km`, point: kmNorth(km) });

  expect(await discover(await newOwner({ radiusKm: 20 }))).toEqual(['19 km']);
});

test('Discover keeps an event under way, and drops cancelled and ended ones', async () => {
  const host = await newOwner();
  await newEvent(host, { title: 'Ended', start: hoursFromNow(1) });
  const underWay = await newEvent(host, { title: 'Under way', start: hoursFromNow(10) });
  await host.post(`/events/${(await newEvent(host)).id}/cancel`);
  await setServerTime(underWay.start);

  expect(await discover(host)).toEqual(['Under way']);
});

test('a suspended host’s events leave every list, but not the official ones', async () => {
  const partner = await newPartner();
  const guest = await newGuest(await newEvent(partner, { title: 'Their own' }));
  await newOfficialEvent(partner, { title: 'Official' });

  await markSuspended(partner);

  expect(await discover(guest)).toEqual(['Official']);
  expect(await mine(guest)).toEqual([]);
});

test('a block hides each one’s events from the other, but not the official ones', async () => {
  const [partner, owner] = [await newPartner(), await newOwner()];
  await newEvent(partner, { title: 'Dana’s' });
  await newEvent(owner, { title: 'Sam’s' });
  await newOfficialEvent(partner, { title: 'Official', start: hoursFromNow(100) });

  await block(owner, partner);

  expect(await discover(owner)).toEqual(['Sam’s', 'Official']);
  expect(await discover(partner)).toEqual(['Dana’s', 'Official']);
});

test('a filter keeps Discover to official events', async () => {
  const owner = await newOwner();
  await newEvent(owner);
  await newOfficialEvent(await newPartner(), { title: 'Official' });

  expect(await eventTitles(owner, '/events?view=discover&official=true')).toEqual(['Official']);
});

test('Mine has unanswered invitations, then hosting and going, then the latest past', async () => {
  const [owner, friend] = [await newOwner(), await newOwner()];
  await newEvent(owner, { title: 'Long past', start: hoursFromNow(1) });
  await newEvent(owner, { title: 'Just past', start: hoursFromNow(5) });
  await newEvent(owner, { title: 'Hosting', start: hoursFromNow(40) });
  await rsvp(owner, await newEvent(friend, { title: 'Going', start: hoursFromNow(30) }), 'going');
  await newPrivateEvent(friend, [owner], { title: 'Invited', start: hoursFromNow(50) });
  await setServerTime(hoursFromNow(10));

  expect(await mine(owner)).toEqual(['Invited', 'Going', 'Hosting', 'Just past', 'Long past']);
});

test('Mine keeps a declined invitation, but not a public event that was left', async () => {
  const [owner, friend] = [await newOwner(), await newOwner()];
  await rsvp(owner, await newPrivateEvent(friend, [owner], { title: 'Declined' }), 'no');
  await rsvp(owner, await newEvent(friend, { title: 'Left' }), 'no');

  expect(await mine(owner)).toEqual(['Declined']);
});

test.each(['discover', 'mine'])('%s pages through events that share a start', async (view) => {
  const host = await newOwner();
  const start = hoursFromNow(72);
  const events = await Promise.all(Array.from({ length: 25 }, () => newEvent(host, { start })));

  const listed = await allItems(host, `/events?view=${view}`);

  expect(listed.map(({ id }) => id)).toEqual(events.map(({ id }) => id).sort());
});
