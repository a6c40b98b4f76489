import { expect, test } from 'vitest';
import { allItems } from '../testing/client.ts';
import { markSuspended } from '../testing/controls.ts';
import { newOwner, newPartner } from '../testing/owners.ts';
import { kmNorth } from '../testing/points.ts';
import { newReport, newReports, postReport } from '../testing/reports.ts';
import { block } from '../testing/safety.ts';
import { serverForTests } from '../testing/server.ts';
import { hoursFromNow } from '../testing/times.ts';

serverForTests();

const seenBy = async (owner, { id }) => (await owner.get(`/reports/${id}`)).body;

test('lists the reports within 25 km, with their distance', async () => {
  const reporter = await newOwner();
  const near = await newReport(reporter, { lastSeenPoint: kmNorth(24.9) });
  await newReport(reporter, { lastSeenPoint: kmNorth(25.1) });

  const listed = await allItems(await newOwner(), '/reports');

  expect(listed).toMatchObject([{ id: near.id, distanceKm: expect.closeTo(24.9) }]);
});

test('pages through every report once', async () => {
  const reporters = await Promise.all(Array.from({ length: 8 }, () => newOwner({ dog: null })));
  const posted = await Promise.all(reporters.map((reporter) => newReports(reporter, 3)));

  const listed = await allItems(reporters[0], '/reports');

  const idsOf = (reports) => reports.map(({ id }) => id).toSorted();
  expect(idsOf(listed)).toEqual(idsOf(posted.flat()));
});

test('a reporter finds their own report from any distance', async () => {
  const reporter = await newOwner();
  const { id } = await newReport(reporter, { lastSeenPoint: kmNorth(900) });
  await newReport(await newOwner());

  expect(await allItems(reporter, '/me/reports')).toMatchObject([{ id }]);
});

test('a report about the reporter’s own dog gives its details', async () => {
  const reporter = await newOwner();
  const report = await newReport(reporter, { dogId: reporter.dog.id });

  expect(await seenBy(await newOwner(), report)).toMatchObject({
    dogId: reporter.dog.id,
    dog: { name: 'Biscuit', breed: 'Golden Retriever' },
    canMessage: true,
  });
});

test('a hidden dog’s report shows its photo and not its id', async () => {
  const { dog, ...reporter } = await newOwner({ dog: { visible: false } });
  const report = await newReport(reporter, { dogId: dog.id, photoKey: dog.photoKeys[0] });
  const neighbor = await newOwner();

  expect(JSON.stringify(await seenBy(neighbor, report))).not.toContain(dog.id);
  expect((await neighbor.get(`/media/${report.photoKey}`)).status).toBe(200);
});

test('a report stays listed across a block, without chat or the dog’s profile', async () => {
  const [reporter, neighbor] = [await newOwner(), await newOwner()];
  const { id } = await newReport(reporter, { dogId: reporter.dog.id });

  await block(reporter, neighbor);

  expect(await allItems(neighbor, '/reports')).toMatchObject([
    { id, canMessage: false, dogId: null },
  ]);
});

test('a report outlives the dog’s profile', async () => {
  const reporter = await newOwner();
  const report = await newReport(reporter, { dogId: reporter.dog.id });

  await reporter.delete(`/dogs/${reporter.dog.id}`);

  expect(await seenBy(reporter, report)).toMatchObject({ status: 'open', dog: null });
});

test('a suspended owner’s reports are not listed', async () => {
  const reporter = await newOwner();
  await newReport(reporter);

  await markSuspended(reporter);

  expect(await allItems(await newOwner(), '/reports')).toEqual([]);
});

test('the photo on a suspended owner’s report is served to staff alone', async () => {
  const reporter = await newOwner();
  const photo = `/media/${(await newReport(reporter)).photoKey}`;

  await markSuspended(reporter);

  expect((await (await newOwner()).get(photo)).status).toBe(404);
  expect((await (await newPartner()).get(photo)).status).toBe(200);
});

test('blank contact text is no contact text', async () => {
  expect((await newReport(await newOwner(), { contactText: '  ' })).contactText).toBeNull();
});

test.each([
  ['photoKey', null, 'Add a photo.'],
  ['description', ' ', 'Describe the dog.'],
  ['description', 'x'.repeat(501), 'Use 500 characters or fewer.'],
  ['contactText', 'x'.repeat(101), 'Use 100 characters or fewer.'],
  ['lastSeenAt', hoursFromNow(2), 'The last-seen time can’t be in the future.'],
])('refuses a bad %s', async (field, value, message) => {
  const reply = await postReport(await newOwner(), { [field]: value });

  expect(reply).toMatchObject({ status: 422, body: { fields: { [field]: message } } });
});

test('refuses another owner’s dog', async () => {
  const { dog } = await newOwner();

  const reply = await postReport(await newOwner(), { dogId: dog.id });

  expect(reply.body.fields).toEqual({ dogId: 'Choose one of your own dogs.' });
});

test('refuses another owner’s photo', async () => {
  const { dog } = await newOwner();

  const reply = await postReport(await newOwner(), { photoKey: dog.photoKeys[0] });

  expect(reply.body.fields).toHaveProperty('photoKey');
});
