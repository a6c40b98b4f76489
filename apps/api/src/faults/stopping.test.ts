import { expect, test } from 'vitest';
import { hold } from '../testing/locks.ts';
import { noticesOf } from '../testing/notifications.ts';
import { newOwner } from '../testing/owners.ts';
import { startProcess } from '../testing/processes.ts';
import { newReport } from '../testing/reports.ts';
import { serverForTests } from '../testing/server.ts';
import { openSocket } from '../testing/sockets.ts';
import { beginRequest } from '../testing/unfinished-request.ts';

const server = serverForTests();

/** Sends SIGTERM while the lock holds work back, and lets go once the shutdown has begun. */
async function terminateMidway(running, lock, phone) {
  await lock.untilWaitedFor();
  const exitCode = running.signal('SIGTERM');
  await phone.closeCode;
  await lock.release();
  return exitCode;
}

test('SIGTERM lets a request in flight finish, then exits 0', async () => {
  const [owner, running] = [await newOwner(), await startProcess(server)];
  const phone = await openSocket(owner, running.url);
  const lock = await hold(server, 'select from users for update');
  const write = running.as(owner).patch('/me', { displayName: 'Samantha' });

  expect(await terminateMidway(running, lock, phone)).toBe(0);

  expect(await write).toMatchObject({ status: 200, body: { displayName: 'Samantha' } });
});

test('SIGTERM lets a job in flight finish, then exits 0', async () => {
  const [neighbor, running] = [await newOwner(), await startProcess(server)];
  const phone = await openSocket(neighbor, running.url);
  const lock = await hold(server, 'lock notification_recipients in share mode');
  await newReport(await newOwner());

  expect(await terminateMidway(running, lock, phone)).toBe(0);

  expect(await noticesOf(neighbor, 'alert')).toHaveLength(1);
});

test('a socket that never answers does not spoil a shutdown', async () => {
  const running = await startProcess(server);
  const phone = await openSocket(await newOwner(), running.url);
  phone.socket.pause();

  expect(await running.signal('SIGTERM')).toBe(0);
});

test('a request that is never finished does not spoil a shutdown', async () => {
  const running = await startProcess(server);
  await beginRequest(`${running.url}/auth/session`, { start: '{' });

  expect(await running.signal('SIGTERM')).toBe(0);
});
