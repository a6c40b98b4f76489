import { hash } from 'node:crypto';
import { SESSION_ENDED_CLOSE_CODE } from '@wagabout/contract';
import { addDays } from 'date-fns/addDays';
import { expect, test } from 'vitest';
import { clientFor } from '../testing/client.ts';
import { runJob, setServerTime } from '../testing/controls.ts';
import { signIn } from '../testing/owners.ts';
import { serverForTests } from '../testing/server.ts';
import { openSocket } from '../testing/sockets.ts';
import { tablesHolding } from '../testing/stored.ts';

const server = serverForTests();

async function statusOnDay(owner, day) {
  await setServerTime(addDays(Date.now(), day));
  return (await owner.get('/me')).status;
}

test.each([undefined, 'made-up'])('a call with the token %s gets 401', async (token) => {
  expect((await clientFor(token).get('/me')).status).toBe(401);
});

test('only the hash of a session token is stored', async () => {
  const { token } = await signIn();

  expect(await tablesHolding(server, token)).toEqual([]);
  expect(await tablesHolding(server, hash('sha256', token))).toEqual(['sessions']);
});

test('five first sign-ins at once make one account', async () => {
  const phones = await Promise.all(Array.from({ length: 5 }, () => signIn('sam')));

  expect(new Set(phones.map(({ id }) => id)).size).toBe(1);
});

test('a session ends after 90 idle days', async () => {
  expect(await statusOnDay(await signIn(), 91)).toBe(401);
});

test('each use gives a session 90 more days', async () => {
  const owner = await signIn();

  expect([await statusOnDay(owner, 89), await statusOnDay(owner, 178)]).toEqual([200, 200]);
});

test('the nightly job removes idle sessions only', async () => {
  const [idle, active] = [await signIn(), await signIn()];
  await statusOnDay(active, 50);

  await setServerTime(addDays(Date.now(), 91));
  await runJob('end-idle-sessions');

  expect(await tablesHolding(server, idle.id)).toEqual(['users']);
  expect((await active.get('/me')).status).toBe(200);
});

test('signing out ends that phone’s session and no other', async () => {
  const [phone, tablet] = [await signIn('sam'), await signIn('sam')];
  const socket = await openSocket(phone);

  await phone.delete('/auth/session');

  expect(await socket.closeCode).toBe(SESSION_ENDED_CLOSE_CODE);
  expect((await phone.get('/me')).status).toBe(401);
  expect((await tablet.get('/me')).status).toBe(200);
});
