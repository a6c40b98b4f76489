import { SESSION_ENDED_CLOSE_CODE } from '@wagabout/contract';
import { addHours } from 'date-fns/addHours';
import { expect, test } from 'vitest';
import { setServerTime } from '../testing/controls.ts';
import { cutListeners, hold } from '../testing/locks.ts';
import { newOwner, signIn } from '../testing/owners.ts';
import { serverForTests } from '../testing/server.ts';
import { openSocket } from '../testing/sockets.ts';

const CHANGED = {
  status: 409,
  body: { message: 'Something changed at the same moment. Try again.' },
};

const server = serverForTests();

/** A session that was idle is written to once it has been found valid, and a lock holds it there. */
async function holdHandshake(statement) {
  const owner = await signIn();
  await setServerTime(addHours(Date.now(), 2));
  const lock = await hold(server, statement);
  const opening = openSocket(owner);
  await lock.untilWaitedFor();
  return async () => {
    await lock.release();
    return opening;
  };
}

test('a socket whose session ends during its handshake is closed as signed out', async () => {
  const finishHandshake = await holdHandshake('delete from sessions');

  const phone = await finishHandshake();

  expect(await phone.closeCode).toBe(SESSION_ENDED_CLOSE_CODE);
});

test('a socket whose server stops hearing broadcasts during its handshake must reconnect', async () => {
  const bystander = await openSocket(await signIn());
  const finishHandshake = await holdHandshake('select from sessions for update');
  await cutListeners(server);
  await bystander.closeCode;

  const phone = await finishHandshake();

  expect(await phone.closeCode).toBe(1013);
});

test('blocking an owner who is deleted at that moment gets 409', async () => {
  const [owner, leaver] = [await newOwner(), await newOwner()];
  const deletion = await hold(server, `delete from users where id = '${leaver.id}'`);
  const reply = owner.put(`/me/blocks/${leaver.id}`);
  await deletion.untilWaitedFor();

  await deletion.release();

  expect(await reply).toMatchObject(CHANGED);
});

test('a request that PostgreSQL ends to break a deadlock gets 409', async () => {
  const owner = await newOwner();
  // Which side of a real deadlock loses is a matter of timing, so a trigger gives the verdict.
  await server.context.pool.query(`
    create function lose() returns trigger language plpgsql as 'begin raise deadlock_detected; end';
    create trigger lose before update on users
      for each row when (new.display_name = 'Loser') execute function lose()
  `);

  expect(await owner.patch('/me', { displayName: 'Loser' })).toMatchObject(CHANGED);
});
