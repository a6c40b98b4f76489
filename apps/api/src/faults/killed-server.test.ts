import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { messagesOf, newChat } from '../testing/chat.ts';
import { eventSeenBy, newEvent } from '../testing/events.ts';
import { hold } from '../testing/locks.ts';
import { noticesOf } from '../testing/notifications.ts';
import { deleteAccount, newOwner } from '../testing/owners.ts';
import { startProcess } from '../testing/processes.ts';
import { newReport } from '../testing/reports.ts';
import { serverForTests } from '../testing/server.ts';
import { openSocket } from '../testing/sockets.ts';
import { photosOnDisk } from '../testing/stored.ts';
import { until } from '../testing/until.ts';

const server = serverForTests();

const holdNotifications = () => hold(server, 'lock notification_recipients in share mode');

const alertedReports = async (owner) =>
  (await noticesOf(owner, 'alert')).map(({ subject }) => subject.id);

async function killMidway(doomed, lock) {
  await lock.untilWaitedFor();
  await doomed.signal('SIGKILL');
  await lock.releaseToTheDead();
}

/** Four sends: two acknowledged, one half stored, and one not begun. */
async function killDuringSends() {
  const { sam, chat } = await newChat();
  const sends = range(1, 5).map((n) => ({
    conversationId: chat.id,
    clientId: randomUUID(),
    text: `${n}`,
  }));
  const doomed = await startProcess(server);
  const phone = await openSocket(sam, doomed.url);

  for (const send of sends.slice(0, 2)) phone.send('message.send', send);
  await phone.waitFor('message.new', 2);
  const lock = await holdNotifications();
  for (const send of sends.slice(2)) phone.send('message.send', send);
  await killMidway(doomed, lock);

  const storedTexts = async () => (await messagesOf(sam, chat)).map(({ text }) => text);
  return { sam, sends, storedTexts };
}

test('a kill in the middle of sends keeps those that were acknowledged', async () => {
  const { storedTexts } = await killDuringSends();

  expect(await storedTexts()).toEqual(['1', '2']);
});

test('sending them all again after the restart stores each once, in order', async () => {
  const { sam, sends, storedTexts } = await killDuringSends();
  const phone = await openSocket(sam, (await startProcess(server)).url);

  for (const send of sends) phone.send('message.send', send);

  await phone.waitFor('message.new', 4);
  expect(await storedTexts()).toEqual(['1', '2', '3', '4']);
});

test('an alert cut off by a kill goes out after the restart, once', async () => {
  const [reporter, neighbor] = [await newOwner(), await newOwner()];
  const doomed = await startProcess(server);
  const lock = await holdNotifications();
  const report = await newReport(doomed.as(reporter));
  await killMidway(doomed, lock);

  await startProcess(server);

  await until(async () => (await alertedReports(neighbor)).length > 0);
  expect(await alertedReports(neighbor)).toEqual([report.id]);
});

test('a server that starts leaves alone the alert that a live one is sending', async () => {
  const [reporter, neighbor] = [await newOwner(), await newOwner()];
  const farAway = { lat: 47.6, lng: -122.3 };
  const stranger = await newOwner({ homePoint: farAway });
  const lock = await hold(server, `select from users where id = '${neighbor.id}' for update`);
  const report = await newReport(reporter);
  const sender = await startProcess(server);
  await lock.untilWaitedFor();
  sender.signal('SIGSTOP');

  // The newcomer takes the oldest report first, so a later alert shows that it passed this one by.
  await newReport(reporter, { lastSeenPoint: farAway });
  await startProcess(server);
  await until(async () => (await alertedReports(stranger)).length > 0);
  sender.signal('SIGCONT');
  await lock.release();

  await until(async () => (await alertedReports(neighbor)).length > 0);
  expect(await alertedReports(neighbor)).toEqual([report.id]);
});

test('a deletion cut off by a kill is not acknowledged, and changes nothing', async () => {
  const host = await newOwner();
  const event = await newEvent(host);
  const doomed = await startProcess(server);
  const lock = await hold(server, 'select from dogs for update');

  const deletion = deleteAccount(doomed.as(host)).catch(() => 'no answer');
  await killMidway(doomed, lock);

  expect(await deletion).toBe('no answer');
  expect((await eventSeenBy(host, event)).status).toBe('scheduled');
});

test('photos of a deleted account whose removal a kill cut off go after the restart', async () => {
  const owner = await newOwner();
  const onDisk = () => photosOnDisk(server, owner.dog.photoKeys);
  await deleteAccount(owner);
  const lock = await hold(server, 'lock discarded_photos');
  await killMidway(await startProcess(server), lock);
  expect(await onDisk()).toHaveLength(1);

  await startProcess(server);

  await expect.poll(onDisk).toEqual([]);
});
