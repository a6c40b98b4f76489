import { waitFor } from '@testing-library/react-native';
import { allItems } from '@wagabout/api/testing/client';
import { finishJobs } from '@wagabout/api/testing/controls';
import { newOwner } from '@wagabout/api/testing/owners';
import { AUSTIN, kmNorth } from '@wagabout/api/testing/points';
import { newReport } from '@wagabout/api/testing/reports';
import { block } from '@wagabout/api/testing/safety';
import { hoursAfter } from '@wagabout/api/testing/times';
import { publicPointOf } from '@wagabout/contract';
import { format } from 'date-fns/format';
import { setDate } from 'date-fns/setDate';
import { subMonths } from 'date-fns/subMonths';
import { formatDate } from '@/lib/format';
import { addPhoto, field, isShown, shown, tap, tapThrough, type } from './support/gestures';
import { moveMapTo } from './support/map';
import { openAppAs } from './support/phone';
import { moveToNoon } from './support/time-zones';

const DESCRIPTION = 'Black and tan, green collar.';

async function openAlerts(owner, fields) {
  const phone = await openAppAs(owner, fields);
  await tap('Alerts');
  return phone;
}

async function reportByTess() {
  const tess = await newOwner({ displayName: 'Tess', dog: null });
  await newReport(tess, { description: DESCRIPTION, contactText: '512-555-0142' });
  return tess;
}

test('a report filled in from the owner’s dog has its photo, and not the owner’s exact position', async () => {
  const owner = await newOwner();
  await openAlerts(owner);

  await tapThrough('Report', 'Biscuit', 'Post report');

  await shown('Posted. We’re alerting owners within 25 km.');
  expect(await allItems(owner, '/me/reports')).toMatchObject([
    {
      dogId: owner.dog.id,
      photoKey: owner.dog.photoKeys[0],
      description: 'Golden Retriever, male, large.',
      lastSeenPoint: publicPointOf(AUSTIN),
    },
  ]);
});

test('a found dog is reported exactly where the pin was moved', async () => {
  const owner = await newOwner();
  await openAlerts(owner);

  await tapThrough('Report', 'Biscuit', 'Found');
  await addPhoto();
  await type('Description', 'A gray pug.');
  await moveMapTo(kmNorth(2));
  await tap('Post report');

  await shown('Found dog');
  expect(await allItems(owner, '/me/reports')).toMatchObject([
    { type: 'found', dogId: null, contactText: null, lastSeenPoint: kmNorth(2) },
  ]);
});

test('filling in from a dog keeps the description that was typed', async () => {
  await openAlerts(await newOwner());
  await tap('Report');
  await type('Description', 'Slipped his collar.');

  await tap('Biscuit');

  expect(await field('Description')).toHaveDisplayValue('Slipped his collar.');
});

test('the last-seen time can be set to an earlier day', async () => {
  moveToNoon();
  const owner = await newOwner();
  const day = setDate(subMonths(Date.now(), 1), 15);
  await openAlerts(owner);

  await tapThrough(
    'Report',
    'Biscuit',
    /^Seen on/,
    'Previous month',
    format(day, 'EEEE, MMMM d'),
    'Post report',
  );

  await shown('Reported by you');
  const [{ lastSeenAt }] = await allItems(owner, '/me/reports');
  expect(formatDate(lastSeenAt)).toBe(formatDate(day));
});

test('a report needs a photo', async () => {
  await openAlerts(await newOwner());

  await tapThrough('Report', 'Post report');

  expect(await shown('Add a photo.')).toBeOnTheScreen();
});

test('a new report appears while Alerts is open', async () => {
  const phone = await openAlerts(await newOwner());
  await shown('No lost or found dogs nearby');
  await phone.untilConnected();

  await reportByTess();
  await finishJobs();

  expect(await shown(DESCRIPTION)).toBeOnTheScreen();
});

test('a neighbor opens a chat with the reporter', async () => {
  await reportByTess();
  await openAlerts(await newOwner());

  await tapThrough(DESCRIPTION, 'Message Tess');

  expect(await field('Message')).toBeOnTheScreen();
});

test('a neighbor calls the number in the contact text', async () => {
  await reportByTess();
  const phone = await openAlerts(await newOwner());

  await tapThrough(DESCRIPTION, '512-555-0142', 'Call 512-555-0142');

  await waitFor(() => expect(phone.opened).toEqual(['tel:5125550142']));
});

test('a report that was resolved meanwhile is gone on coming back to Alerts', async () => {
  const tess = await reportByTess();
  const [{ id }] = await allItems(tess, '/me/reports');
  await openAlerts(await newOwner());
  await shown(DESCRIPTION);
  await tap('More');
  await tess.post(`/reports/${id}/resolve`);

  await tap('Alerts');

  expect(await shown('No lost or found dogs nearby')).toBeOnTheScreen();
});

test('a neighbor flags a report', async () => {
  await reportByTess();
  await openAlerts(await newOwner());

  await tapThrough(DESCRIPTION, 'Report alert', 'Spam or a scam', 'Send report');

  expect(await shown('Thanks. Our team will take a look.')).toBeOnTheScreen();
});

test('across a block a report has its contact text and no chat button', async () => {
  const owner = await newOwner();
  await block(await reportByTess(), owner);
  const phone = await openAlerts(owner);

  await tapThrough(DESCRIPTION, '512-555-0142', 'Copy');

  await shown('Contact copied');
  expect(phone.clipboard).toBe('512-555-0142');
  expect(isShown('Message Tess')).toBe(false);
});

test('a listed report opens offline, with the time of the copy', async () => {
  await reportByTess();
  const phone = await openAlerts(await newOwner());
  await shown(DESCRIPTION);

  await phone.setOnline(false);
  await tap(DESCRIPTION);

  expect(await shown('512-555-0142')).toBeOnTheScreen();
  expect(await shown(/^You’re offline\. Last updated .*\d:\d\d/)).toBeOnTheScreen();
});

test('a reporter far from their report finds it and renews it', async () => {
  const owner = await newOwner();
  const { expiresAt } = await newReport(owner, { lastSeenPoint: kmNorth(300) });
  await openAlerts(owner);

  await tapThrough(`Expires ${formatDate(expiresAt)}`, 'Renew');

  expect(await shown(`Expires ${formatDate(hoursAfter(expiresAt, 30 * 24))}`)).toBeOnTheScreen();
});

test('a resolved report leaves Alerts', async () => {
  const owner = await newOwner();
  await newReport(owner, { description: DESCRIPTION });
  await openAlerts(owner);

  await tapThrough(DESCRIPTION, 'Mark Resolved', 'Yes, resolve it');

  expect(await shown('No lost or found dogs nearby')).toBeOnTheScreen();
});

test('with notifications denied, Alerts has a banner that leads to Settings', async () => {
  const phone = await openAlerts(await newOwner(), { notificationPermission: 'denied' });

  await tap('Open Settings');

  expect(phone.opened).toEqual(['Settings']);
});
