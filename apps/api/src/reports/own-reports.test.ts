import { expect, test } from 'vitest';
import { allItems } from '../testing/client.ts';
import { setServerTime } from '../testing/controls.ts';
import { newOwner } from '../testing/owners.ts';
import { newReport, newReports, postReport, reportFields } from '../testing/reports.ts';
import { serverForTests } from '../testing/server.ts';
import { hoursAfter } from '../testing/times.ts';
import { takeDownReport } from './take-down.ts';

const server = serverForTests();

const daysAfter = (instant, days) => hoursAfter(instant, days * 24);
const renew = (owner, { id }) => owner.post(`/reports/${id}/renew`);
const resolve = (owner, { id }) => owner.post(`/reports/${id}/resolve`);

test('refuses a fourth open report', async () => {
  const reporter = await newOwner();
  await newReports(reporter, 3);

  expect(await postReport(reporter)).toMatchObject({
    status: 422,
    body: { message: 'You’ve reached the limit of 3 open reports. Resolve one first.' },
  });
});

test('takes three of five reports posted at once', async () => {
  const reporter = await newOwner();
  const fields = await reportFields(reporter);

  const replies = await Promise.all(
    Array.from({ length: 5 }, () => reporter.post('/reports', fields)),
  );

  expect(replies.map(({ status }) => status).toSorted()).toEqual([201, 201, 201, 422, 422]);
});

test('resolving a report makes room for another', async () => {
  const reporter = await newOwner();
  const [first] = await newReports(reporter, 3);

  await resolve(reporter, first);

  expect((await postReport(reporter)).status).toBe(201);
});

test('a resolved report leaves the list', async () => {
  const reporter = await newOwner();

  await resolve(reporter, await newReport(reporter));

  expect(await allItems(await newOwner(), '/reports')).toEqual([]);
});

test('a resolved report stops giving out its contact', async () => {
  const [reporter, neighbor] = [await newOwner(), await newOwner()];
  const report = await newReport(reporter, { contactText: '512-555-0142' });

  await resolve(reporter, report);

  expect((await neighbor.get(`/reports/${report.id}`)).body).toMatchObject({
    status: 'resolved',
    contactText: null,
  });
});

test.each(['resolve', 'renew'])('only the reporter can %s', async (action) => {
  const { id } = await newReport(await newOwner());

  expect((await (await newOwner()).post(`/reports/${id}/${action}`)).status).toBe(403);
});

test('after 30 days a report is listed only for its reporter, as expired', async () => {
  const reporter = await newOwner();
  const { createdAt } = await newReport(reporter);

  await setServerTime(daysAfter(createdAt, 30));

  expect(await allItems(reporter, '/reports')).toEqual([]);
  expect(await allItems(reporter, '/me/reports')).toMatchObject([{ status: 'expired' }]);
});

test('renewing adds 30 days, also for a reporter at the limit', async () => {
  const reporter = await newOwner();
  const [report] = await newReports(reporter, 3);
  await setServerTime(daysAfter(report.createdAt, 25));

  expect((await renew(reporter, report)).body.expiresAt).toBe(daysAfter(report.createdAt, 60));
});

test('two renewals at once add 30 days once', async () => {
  const reporter = await newOwner();
  const report = await newReport(reporter);

  const replies = await Promise.all([renew(reporter, report), renew(reporter, report)]);

  expect(replies.map(({ status }) => status).toSorted()).toEqual([200, 409]);
});

test('an expired report is renewed from today', async () => {
  const reporter = await newOwner();
  const report = await newReport(reporter);
  await setServerTime(daysAfter(report.createdAt, 70));

  await renew(reporter, report);
  await setServerTime(daysAfter(report.createdAt, 99));

  expect(await allItems(reporter, '/reports')).toMatchObject([{ id: report.id }]);
});

test('renewing expired reports at once cannot pass the limit', async () => {
  const reporter = await newOwner();
  const expired = await newReports(reporter, 3);
  await setServerTime(daysAfter(Date.now(), 31));
  await newReports(reporter, 2);

  const replies = await Promise.all(expired.map((report) => renew(reporter, report)));

  expect(replies.map(({ status }) => status).toSorted()).toEqual([200, 422, 422]);
});

test('a resolved report cannot be renewed', async () => {
  const reporter = await newOwner();
  const report = await newReport(reporter);
  await resolve(reporter, report);

  expect((await renew(reporter, report)).body.message).toBe('This report is already resolved.');
});

test('a report that staff took down is gone, and its reporter cannot bring it back', async () => {
  const reporter = await newOwner();
  const report = await newReport(reporter);

  await takeDownReport(server.context, report.id);

  expect((await resolve(reporter, report)).status).toBe(404);
  expect((await reporter.get(`/reports/${report.id}`)).status).toBe(404);
});

test('the photo of a report that staff took down is no longer served', async () => {
  const report = await newReport(await newOwner());
  const neighbor = await newOwner();

  await takeDownReport(server.context, report.id);

  expect((await neighbor.get(`/media/${report.photoKey}`)).status).toBe(404);
});
