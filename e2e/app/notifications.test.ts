import { waitFor } from '@testing-library/react-native';
import { chatWith, newChat, newMessage } from '@wagabout/api/testing/chat';
import { finishJobs } from '@wagabout/api/testing/controls';
import { unshownOf } from '@wagabout/api/testing/notifications';
import { newOwner, signIn } from '@wagabout/api/testing/owners';
import { newReport } from '@wagabout/api/testing/reports';
import { wag } from '@wagabout/api/testing/wags';
import { catchUpInBackground } from '@/lib/notifications/background';
import { signOut } from './support/account';
import { inChat, openPriyasChat, send } from './support/chat';
import { expectGone, shown, tap, tapThrough } from './support/gestures';
import { interceptRequests, loseConnection, restoreNetwork } from './support/network';
import { newPhone, openAppAs } from './support/phone';

const allAcknowledged = (owner) => waitFor(async () => expect(await unshownOf(owner)).toEqual([]));

async function wagFrom(name, owner) {
  const other = await newOwner({ displayName: 'Priya', dog: { name } });
  await wag(other, owner);
  return other;
}

test('a wag shows as a system notification while the app is open', async () => {
  const owner = await newOwner();
  const phone = await openAppAs(owner);
  await shown('More');

  await wagFrom('Mochi', owner);

  await allAcknowledged(owner);
  expect(phone.push.history).toMatchObject([
    { title: expect.stringContaining('Mochi'), topic: { id: 'wags' } },
  ]);
});

test('the phone registers its installation with the server', async () => {
  const owner = await newOwner();

  await openAppAs(owner);

  await waitFor(async () => expect((await owner.get('/me')).body.pushId).toBe('fake-installation'));
});

test('a long backlog arrives as three notifications and a count of the rest', async () => {
  const owner = await newOwner();
  for (const name of 'ABCDEFGH') await wagFrom(name, owner);

  const phone = await openAppAs(owner);

  await allAcknowledged(owner);
  expect(phone.push.history).toHaveLength(4);
  expect(phone.push.history[0].body).toBe('5 more updates are in your Inbox.');
});

test('the background task shows what arrived while the app was closed', async () => {
  const owner = await newOwner();
  const phone = newPhone({ token: owner.token });
  await wagFrom('Mochi', owner);

  await catchUpInBackground(phone.services);

  expect(phone.push.tray).toHaveLength(1);
  expect(await unshownOf(owner)).toEqual([]);
});

test('a notification whose acknowledgement was lost is not shown again', async () => {
  const owner = await newOwner();
  const phone = newPhone({ token: owner.token });
  await wagFrom('Mochi', owner);
  interceptRequests(({ url, send }) => (url.endsWith('/shown') ? loseConnection() : send()));
  await expect(catchUpInBackground(phone.services)).rejects.toThrow();
  restoreNetwork();

  await phone.launch();

  await allAcknowledged(owner);
  expect(phone.push.history).toHaveLength(1);
});

test('signing out takes notifications away, and no more come', async () => {
  const owner = await newOwner();
  await wagFrom('Mochi', owner);
  const phone = await openAppAs(owner);
  await allAcknowledged(owner);

  await tap('More');
  await signOut();
  await waitFor(() => expect(phone.token).toBeNull());
  await wagFrom('Juno', owner);
  await catchUpInBackground(phone.services);

  expect(phone.push.tray).toEqual([]);
  expect(await unshownOf(await signIn(owner.subject))).toHaveLength(1);
});

test('an alert carries its photo, and tapping it opens the report from a cold start', async () => {
  const owner = await newOwner();
  const phone = newPhone({ token: owner.token });
  await newReport(await newOwner(), { description: 'Green collar.' });
  await finishJobs();
  await catchUpInBackground(phone.services);
  const [alert] = phone.push.tray;

  phone.push.tap(alert);
  await phone.launch();

  expect([...alert.jpeg.slice(0, 2)]).toEqual([0xff, 0xd8]);
  expect(await shown('Green collar.')).toBeOnTheScreen();
});

test('the chat on screen makes no notification, while another chat does', async () => {
  const { sam, priya, chat, phone } = await inChat();

  await newMessage(priya, chat, 'At the gate');
  await chatWith(await newOwner(), sam, 'Free on Sunday?');

  const bodies = () => phone.push.history.map(({ body }) => body);
  await waitFor(() => expect(bodies()).toContain('Free on Sunday?'));
  expect(bodies()).not.toContain('At the gate');
});

test('tapping a message’s notification opens its chat', async () => {
  const { sam, priya, chat } = await newChat();
  const phone = await openAppAs(sam);
  await newMessage(priya, chat, 'Hi!');
  await allAcknowledged(sam);

  phone.push.tap(phone.push.tray[0]);

  expect(await shown('Priya: Hi!')).toBeOnTheScreen();
});

test('reading a chat takes its notification away', async () => {
  const { sam, priya, chat } = await newChat();
  await newMessage(priya, chat, 'Hi!');
  const phone = await openAppAs(sam);
  await waitFor(() => expect(phone.push.tray).toHaveLength(1));

  await openPriyasChat();

  await waitFor(() => expect(phone.push.tray).toEqual([]));
});

test('permission is asked for when the owner first awaits a reply, and not before', async () => {
  const { sam, priya, chat } = await newChat();
  await newMessage(priya, chat, 'Hi!');
  const phone = await openAppAs(sam, { notificationPermission: 'undetermined' });
  await openPriyasChat();
  await expectGone('Connecting…');
  expect(phone.notificationPermission).toBe('undetermined');

  await send('Free on Sunday?');

  await waitFor(() => expect(phone.notificationPermission).toBe('granted'));
});

test('permission is asked for after a first wag', async () => {
  const { sam } = await newChat();
  const phone = await openAppAs(sam, { notificationPermission: 'undetermined' });

  await tapThrough('Pepper', 'Wag');

  await waitFor(() => expect(phone.notificationPermission).toBe('granted'));
});

test('Alerts gives the reason for notifications, and turns them on', async () => {
  const phone = await openAppAs(await newOwner(), { notificationPermission: 'undetermined' });

  await tapThrough('Alerts', 'Turn on');

  await expectGone(/^Notifications are off/);
  expect(phone.notificationPermission).toBe('granted');
});

test('allowing notifications in Settings is noticed, and what waited is shown', async () => {
  const owner = await newOwner();
  await wagFrom('Mochi', owner);
  const phone = await openAppAs(owner, { notificationPermission: 'denied' });
  await tapThrough('Alerts', 'Open Settings');
  expect(phone.push.history).toEqual([]);

  phone.notificationPermission = 'granted';
  await phone.leaveAndReturn();

  await expectGone(/^Notifications are off/);
  await waitFor(() => expect(phone.push.history).toHaveLength(1));
});
