import { expect, test } from 'vitest';
import { allItems } from '../testing/client.ts';
import { finishJobs, runJob, setServerTime } from '../testing/controls.ts';
import { activityOf } from '../testing/notifications.ts';
import { newOffer, offerFields } from '../testing/offers.ts';
import { newOwner, newPartner, newStaff } from '../testing/owners.ts';
import { serverForTests } from '../testing/server.ts';
import { hoursFromNow } from '../testing/times.ts';

serverForTests();

const newSubscriber = () => newOwner({ notifyPrefs: { offers: true } });
const edit = (staff, { id }, changes) => staff.patch(`/staff/offers/${id}`, changes);

async function newOfferOfEachStatus(staff) {
  await newOffer(staff, { title: 'Over', startsAt: hoursFromNow(-96), endsAt: hoursFromNow(-24) });
  await newOffer(staff, { title: 'On now' });
  await newOffer(staff, { title: 'Tomorrow', startsAt: hoursFromNow(24) });
}

test('owners see an offer only between its start and its end', async () => {
  await newOfferOfEachStatus(await newStaff());

  expect(await allItems(await newOwner(), '/offers')).toMatchObject([{ title: 'On now' }]);
});

test('a partner lists all of its own offers and no others', async () => {
  const partner = await newPartner();
  await newOfferOfEachStatus(partner);
  await newOffer(await newStaff());

  const listed = await allItems(partner, '/staff/offers');

  expect(listed.map(({ status }) => status)).toEqual(['scheduled', 'running', 'ended']);
});

test('offers that start together are paged without loss', async () => {
  const staff = await newStaff();
  const startsAt = hoursFromNow(-2);
  await Promise.all(Array.from({ length: 22 }, () => newOffer(staff, { startsAt })));

  const listed = await allItems(staff, '/offers');

  expect(new Set(listed.map(({ id }) => id)).size).toBe(22);
});

test('a partner can neither change nor delete another organization’s offer', async () => {
  const offer = await newOffer(await newPartner('Happy Tails'));
  const other = await newPartner('Hill Country Rescue');

  expect((await edit(other, offer, { title: 'Ours' })).status).toBe(403);
  expect((await other.delete(`/staff/offers/${offer.id}`)).status).toBe(403);
});

test('operator staff change one field of a partner’s offer, and the rest stay', async () => {
  const offer = await newOffer(await newPartner(), { code: 'WAG20', link: 'shop.example/wag' });

  const reply = await edit(await newStaff(), offer, { title: '25% off' });

  expect(reply.body).toEqual({ ...offer, title: '25% off', link: 'https://shop.example/wag' });
});

test('a code or link left blank is cleared', async () => {
  const staff = await newStaff();
  const offer = await newOffer(staff, { code: 'WAG20', link: 'shop.example' });

  expect((await edit(staff, offer, { code: '', link: ' ' })).body).toMatchObject({
    code: null,
    link: null,
  });
});

test.each([
  [{ endsAt: hoursFromNow(-72) }, { endsAt: 'The end must be after the start.' }],
  [{ link: 'javascript:alert(1)' }, { link: 'Enter a link that starts with https://.' }],
])('refuses %j, in a new offer and in an edit', async (changes, fields) => {
  const staff = await newStaff();

  expect((await staff.post('/staff/offers', offerFields(changes))).body.fields).toEqual(fields);
  expect((await edit(staff, await newOffer(staff), changes)).body.fields).toEqual(fields);
});

test('only owners who turned offers on are told of one', async () => {
  const [subscriber, other] = [await newSubscriber(), await newOwner()];

  const { id } = await newOffer(await newStaff());
  await finishJobs();

  expect(await activityOf(subscriber)).toMatchObject([
    { title: '20% off harnesses', subject: { type: 'offer', id } },
  ]);
  expect(await activityOf(other)).toEqual([]);
});

test('nobody is told of an offer before it starts', async () => {
  const subscriber = await newSubscriber();

  await newOffer(await newStaff(), { startsAt: hoursFromNow(24) });
  await finishJobs();

  expect(await activityOf(subscriber)).toEqual([]);
});

test('owners are told once when an offer starts, even if it is edited', async () => {
  const [staff, subscriber] = [await newStaff(), await newSubscriber()];
  const offer = await newOffer(staff, { startsAt: hoursFromNow(24) });

  await setServerTime(offer.startsAt);
  await Promise.all([runJob('announce-offers'), runJob('announce-offers')]);
  await edit(staff, offer, { title: '25% off' });
  await runJob('announce-offers');

  expect(await activityOf(subscriber)).toHaveLength(1);
});

async function postponedOffer() {
  const staff = await newStaff();
  const offer = await newOffer(staff);
  await finishJobs();
  return (await edit(staff, offer, { title: 'Spring sale', startsAt: hoursFromNow(24) })).body;
}

test('a postponed offer leaves Activity', async () => {
  const subscriber = await newSubscriber();

  await postponedOffer();

  expect(await activityOf(subscriber)).toEqual([]);
});

test('owners are told of a postponed offer at its new start', async () => {
  const subscriber = await newSubscriber();

  await setServerTime((await postponedOffer()).startsAt);
  await runJob('announce-offers');

  expect(await activityOf(subscriber)).toMatchObject([{ title: 'Spring sale' }]);
});

test('a deleted offer leaves the list and Activity', async () => {
  const [staff, subscriber] = [await newStaff(), await newSubscriber()];
  const { id } = await newOffer(staff);
  await finishJobs();

  await staff.delete(`/staff/offers/${id}`);

  expect(await allItems(subscriber, '/offers')).toEqual([]);
  expect(await activityOf(subscriber)).toEqual([]);
});

test('each change to an offer is in the record of staff actions', async () => {
  const staff = await newStaff();
  const offer = await newOffer(staff);
  await edit(staff, offer, { title: '25% off' });
  await staff.delete(`/staff/offers/${offer.id}`);

  expect(await allItems(staff, '/staff/actions')).toMatchObject([
    { kind: 'offer_deleted', title: '25% off' },
    { kind: 'offer_edited', title: '25% off' },
    { kind: 'offer_added', title: '20% off harnesses' },
  ]);
});
