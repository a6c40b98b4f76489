import { addDays } from 'date-fns/addDays';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { inTransaction } from '../platform/context.ts';
import { runJob, setServerTime } from '../testing/controls.ts';
import { activityOf, unshownOf } from '../testing/notifications.ts';
import { newOwner, signIn } from '../testing/owners.ts';
import { block } from '../testing/safety.ts';
import { serverForTests } from '../testing/server.ts';
import { openSocket } from '../testing/sockets.ts';
import { notify } from './notify.ts';

const server = serverForTests();

const tell = (owners, notice = {}, context = server.context) =>
  notify(context, {
    to: owners.map(({ id }) => id),
    kind: 'wag',
    title: 'News',
    body: '',
    subject: null,
    ...notice,
  });

const unreadCount = async (owner) => (await owner.get('/notifications/unread-count')).body.count;

const daysOn = (days) => addDays(Date.now(), days).toISOString();

test('sends a notification on the socket just as Activity lists it', async () => {
  const sam = await newOwner();
  const socket = await openSocket(sam);

  await tell([sam]);

  expect(await socket.waitFor('notification.new')).toEqual(await activityOf(sam));
});

test('a notification goes nowhere when its cause is rolled back', async () => {
  const sam = await newOwner();
  const socket = await openSocket(sam);

  const failure = inTransaction(server.context, async (context) => {
    await tell([sam], { title: 'Undone' }, context);
    throw new Error('The cause failed');
  });
  await expect(failure).rejects.toThrow();
  await tell([sam], { title: 'Kept' });

  expect(await socket.waitFor('notification.new')).toMatchObject([{ title: 'Kept' }]);
  expect(await activityOf(sam)).toMatchObject([{ title: 'Kept' }]);
});

test('a socket already open hears nothing that a blocked owner causes', async () => {
  const [sam, priya] = [await newOwner(), await newOwner()];
  const socket = await openSocket(sam);
  await block(sam, priya);

  await tell([sam], { title: 'From Priya', actorId: priya.id });
  await tell([sam], { title: 'From Wagabout' });

  expect(await socket.waitFor('notification.new')).toMatchObject([{ title: 'From Wagabout' }]);
});

test('a toggle that is off stops its kind alone', async () => {
  const sam = await newOwner({ notifyPrefs: { wags: false } });

  await tell([sam], { kind: 'wag' });
  await tell([sam], { kind: 'alert' });

  expect(await activityOf(sam)).toMatchObject([{ kind: 'alert' }]);
});

test('a chat message is to be shown, but is no part of Activity', async () => {
  const sam = await newOwner();
  await tell([sam], { kind: 'message' });

  expect([await activityOf(sam), await unreadCount(sam)]).toEqual([[], 0]);
  await sam.post('/notifications/read', { through: daysOn(1) });
  expect(await unshownOf(sam)).toMatchObject([{ kind: 'message' }]);
});

test('pages through notifications of one instant without a gap or a repeat', async () => {
  const sam = await newOwner();
  const instant = new Date();
  const context = { ...server.context, clock: { now: () => instant } };
  await Promise.all(range(45).map((n) => tell([sam], { title: String(n) }, context)));

  const numbers = (await activityOf(sam)).map(({ title }) => Number(title));

  expect(numbers.sort((a, b) => a - b)).toEqual(range(45));
});

test('marking read spares what came later, and other recipients', async () => {
  const [sam, priya] = [await newOwner(), await newOwner()];
  await tell([sam, priya]);
  const [seen] = await activityOf(sam);
  await setServerTime(daysOn(1));
  await tell([sam, priya]);

  await sam.post('/notifications/read', { through: seen.createdAt });

  expect([await unreadCount(sam), await unreadCount(priya)]).toEqual([1, 2]);
});

test('marking read is told to the owner’s other phone', async () => {
  const sam = await newOwner();
  const otherPhone = await openSocket(await signIn(sam.subject));

  await sam.post('/notifications/read', { through: daysOn(0) });

  expect(await otherPhone.waitFor('activity.read')).toHaveLength(1);
});

test('acknowledging one leaves an earlier one to be shown, and both unread', async () => {
  const [sam, priya] = [await newOwner(), await newOwner()];
  await tell([sam, priya]);
  await tell([sam, priya]);
  const [later, earlier] = await unshownOf(sam);

  await sam.post('/notifications/shown', { ids: [later.id] });

  expect(await unshownOf(sam)).toEqual([earlier]);
  expect(await unshownOf(priya)).toHaveLength(2);
  expect(await unreadCount(sam)).toBe(2);
});

test('news four days old stays in Activity but is not to be shown', async () => {
  const sam = await newOwner();
  await tell([sam]);

  await setServerTime(daysOn(4));

  expect(await unshownOf(sam)).toEqual([]);
  expect(await activityOf(sam)).toHaveLength(1);
});

test('deletes notifications after 90 days', async () => {
  const sam = await newOwner();
  await tell([sam], { title: 'Old' });
  await setServerTime(daysOn(2));
  await tell([sam], { title: 'Newer' });

  await setServerTime(daysOn(91));
  await runJob('delete-old-notifications');

  expect(await activityOf(await signIn(sam.subject))).toMatchObject([{ title: 'Newer' }]);
});
