import { expect, test } from 'vitest';
import { inTransaction } from '../platform/context.ts';
import { finishJobs, markSuspended, runJob, setServerTime } from '../testing/controls.ts';
import { activityOf } from '../testing/notifications.ts';
import { newOwner } from '../testing/owners.ts';
import { kmNorth } from '../testing/points.ts';
import { newReport } from '../testing/reports.ts';
import { serverForTests } from '../testing/server.ts';
import { hoursFromNow } from '../testing/times.ts';
import { sendAlertsJob } from './alerts.ts';
import { takeDownReport } from './take-down.ts';

const server = serverForTests();

async function alertsOf(owner) {
  await finishJobs();
  return activityOf(owner);
}

test.each([
  { homeKm: 24.9, lastKm: 90, daysAgo: 0, alerts: 1 },
  { homeKm: 25.1, lastKm: 25.1, daysAgo: 0, alerts: 0 },
  { homeKm: 90, lastKm: 10, daysAgo: 6, alerts: 1 },
  { homeKm: 90, lastKm: 10, daysAgo: 8, alerts: 0 },
  { homeKm: 10, lastKm: 10, daysAgo: 0, alerts: 1 },
])(
  'an owner who lives $homeKm km away, and was $lastKm km away $daysAgo days ago, gets $alerts',
  async ({ homeKm, lastKm, daysAgo, alerts }) => {
    const owner = await newOwner({ homePoint: kmNorth(homeKm) });
    await owner.put('/me/location', kmNorth(lastKm));
    await setServerTime(hoursFromNow(daysAgo * 24));

    await newReport(await newOwner());

    expect(await alertsOf(owner)).toHaveLength(alerts);
  },
);

test('an alert carries the photo, details and contact', async () => {
  const [reporter, neighbor] = [await newOwner(), await newOwner()];

  const report = await newReport(reporter, { dogId: reporter.dog.id, contactText: '512-555-0142' });

  expect(await alertsOf(neighbor)).toMatchObject([
    {
      title: 'Lost dog nearby: Biscuit',
      body: 'Black and tan, green collar.\nContact: 512-555-0142',
      photoKey: report.photoKey,
      subject: { type: 'report', id: report.id },
    },
  ]);
});

test('with no contact text, an alert says whom to message', async () => {
  const neighbor = await newOwner();

  await newReport(await newOwner({ displayName: 'Omar' }), {
    type: 'found',
    description: 'A pug.',
  });

  expect(await alertsOf(neighbor)).toMatchObject([
    { title: 'Found dog nearby', body: 'A pug.\nMessage Omar in Wagabout.' },
  ]);
});

test('an owner who turned alerts off gets none', async () => {
  const neighbor = await newOwner({ notifyPrefs: { alerts: false } });

  await newReport(await newOwner());

  expect(await alertsOf(neighbor)).toEqual([]);
});

test('the reporter is not alerted', async () => {
  const reporter = await newOwner();

  await newReport(reporter);

  expect(await alertsOf(reporter)).toEqual([]);
});

test('an alert goes out once, however often its job runs', async () => {
  const neighbor = await newOwner();
  await newReport(await newOwner());

  await Promise.all([runJob('send-alerts'), runJob('send-alerts')]);

  expect(await alertsOf(neighbor)).toHaveLength(1);
});

test('an alert whose job died midway goes out at the next scheduled run', async () => {
  const neighbor = await newOwner();
  await newReport(await newOwner());
  const dying = inTransaction(server.context, async (context) => {
    await sendAlertsJob.run(context);
    throw new Error('Power cut');
  });
  await expect(dying).rejects.toThrow('Power cut');

  await runJob('send-alerts');

  expect(await activityOf(neighbor)).toHaveLength(1);
});

test('renewing alerts nobody again', async () => {
  const [reporter, neighbor] = [await newOwner(), await newOwner()];
  const { id } = await newReport(reporter);
  await finishJobs();

  await reporter.post(`/reports/${id}/renew`);
  await runJob('send-alerts');

  expect(await alertsOf(neighbor)).toHaveLength(1);
});

test('a report resolved before its job runs alerts nobody', async () => {
  const [reporter, neighbor] = [await newOwner(), await newOwner()];
  const { id } = await newReport(reporter);

  await reporter.post(`/reports/${id}/resolve`);

  expect(await alertsOf(neighbor)).toEqual([]);
});

test('a report whose reporter is suspended before its job runs alerts nobody', async () => {
  const [reporter, neighbor] = [await newOwner(), await newOwner()];
  await newReport(reporter);

  await markSuspended(reporter);

  expect(await alertsOf(neighbor)).toEqual([]);
});

test('taking a report down withdraws its alert', async () => {
  const neighbor = await newOwner();
  const { id } = await newReport(await newOwner());
  await finishJobs();

  await takeDownReport(server.context, id);

  expect(await alertsOf(neighbor)).toEqual([]);
});

test('resolving a report withdraws its alert', async () => {
  const [reporter, neighbor] = [await newOwner(), await newOwner()];
  const { id } = await newReport(reporter);
  await finishJobs();

  await reporter.post(`/reports/${id}/resolve`);

  expect(await alertsOf(neighbor)).toEqual([]);
});

test('an alert is withdrawn when its report expires, and stays when it was renewed', async () => {
  const [reporter, neighbor] = [await newOwner(), await newOwner()];
  const [lapsing, renewed] = [await newReport(reporter), await newReport(reporter)];
  await finishJobs();
  await reporter.post(`/reports/${renewed.id}/renew`);

  await setServerTime(lapsing.expiresAt);
  await runJob('withdraw-expired-alerts');

  expect(await activityOf(neighbor)).toMatchObject([{ subject: { id: renewed.id } }]);
});
