import { beforeEach, describe, expect, test } from 'vitest';
import { newChat, newMessage } from '../testing/chat.ts';
import { hold } from '../testing/locks.ts';
import { noticesOf } from '../testing/notifications.ts';
import { newOwner } from '../testing/owners.ts';
import { startProcess } from '../testing/processes.ts';
import { startRelay } from '../testing/relay.ts';
import { newReport } from '../testing/reports.ts';
import { serverForTests } from '../testing/server.ts';
import { openSocket } from '../testing/sockets.ts';
import { until } from '../testing/until.ts';

const TRY_AGAIN = {
  status: 503,
  body: { code: 'service_down', message: 'Wagabout can’t be reached right now. Try again.' },
};

const server = serverForTests();
let relay;
let stricken;

beforeEach(async () => {
  relay = await startRelay(server.context.settings.DATABASE_URL);
  stricken = await startProcess(server, { DATABASE_URL: relay.url });
});

async function mend() {
  await relay.mend();
  await until(async () => (await stricken.as({}).get('/health')).status === 200);
}

describe.each([
  ['are cut', () => relay.cut()],
  ['go silent', () => relay.silence()],
])('when the database connections %s', (_how, fail) => {
  test('a read, /health and a handshake get 503', async () => {
    const owner = await newOwner();

    fail();

    await Promise.all([
      expect(stricken.as(owner).get('/me')).resolves.toMatchObject(TRY_AGAIN),
      expect(stricken.as({}).get('/health')).resolves.toMatchObject(TRY_AGAIN),
      expect(openSocket(owner, stricken.url)).rejects.toThrow('503'),
    ]);
  });

  test('a write under way gets 503, and the same session works afterward', async () => {
    const owner = stricken.as(await newOwner({ displayName: 'Sam' }));
    const lock = await hold(server, 'select from users for update');
    const write = owner.patch('/me', { displayName: 'Samantha' });
    await lock.untilWaitedFor();

    fail();

    expect(await write).toMatchObject(TRY_AGAIN);
    await mend();
    expect(await owner.get('/me')).toMatchObject({ status: 200, body: { displayName: 'Sam' } });
  });

  test('a socket is told to reconnect, and the next one hears new messages', async () => {
    const { sam, priya, chat } = await newChat();
    const before = await openSocket(sam, stricken.url);
    before.send('ping');
    await before.waitFor('pong');

    fail();

    expect(await before.closeCode).toBe(1013);
    await mend();
    const after = await openSocket(sam, stricken.url);
    await newMessage(priya, chat, 'Back again');
    expect(await after.waitFor('message.new')).toMatchObject([{ text: 'Back again' }]);
  });

  test('a job queued meanwhile runs once they are back', async () => {
    const [reporter, neighbor] = [await newOwner(), await newOwner()];
    fail();
    await newReport(reporter);
    await stricken.as({}).get('/health');

    await mend();

    await expect.poll(() => noticesOf(neighbor, 'alert')).toHaveLength(1);
  });
});

test('an alert whose connection is cut midway is finished by the same process', async () => {
  const [reporter, neighbor] = [await newOwner(), await newOwner()];
  const lock = await hold(server, 'lock notification_recipients in share mode');
  await newReport(reporter);
  await lock.untilWaitedFor();

  relay.cut();
  await lock.releaseToTheDead();
  await stricken.as({}).get('/health');
  await mend();

  await expect.poll(() => noticesOf(neighbor, 'alert')).toHaveLength(1);
});

test('a send whose connection PostgreSQL ends is told to try again, not refused', async () => {
  const { sam, chat } = await newChat();
  const phone = await openSocket(sam, stricken.url);
  const lock = await hold(server, 'lock messages');
  phone.send('message.send', { conversationId: chat.id, text: 'Hello' });
  await lock.untilWaitedFor();

  await lock.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where pg_backend_pid() = any(pg_blocking_pids(pid)) and datname = current_database()
  `);

  expect(await phone.waitFor('error')).toEqual([TRY_AGAIN.body]);
});
