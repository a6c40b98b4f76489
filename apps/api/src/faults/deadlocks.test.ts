import { expect, test } from 'vitest';
import { bodyOf } from '../testing/client.ts';
import { hold } from '../testing/locks.ts';
import { newOwner } from '../testing/owners.ts';
import { serverForTests } from '../testing/server.ts';
import { wag } from '../testing/wags.ts';

const server = serverForTests();

const deleteDog = (owner) => owner.delete(`/dogs/${owner.dog.id}`);

/** Each deletion stops once it has locked its first wag, which is the other's second. */
async function holdAtFirstWag() {
  await server.context.pool.query(`
    create or replace function pause() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock_shared(1); return old; end';
    create or replace trigger pause before delete on wags for each row execute function pause()
  `);
  return hold(server, 'select pg_advisory_xact_lock(1)');
}

test.each([
  ['dog', deleteDog],
  ['account', (owner) => owner.delete('/me')],
])('a dog and its friend’s %s are both deleted, though the two deadlock', async (_, remove) => {
  const [sam, priya] = [await newOwner(), await newOwner()];
  bodyOf(await wag(sam, priya));
  bodyOf(await wag(priya, sam));
  const gate = await holdAtFirstWag();

  const replies = Promise.all([deleteDog(sam), remove(priya)]);
  await gate.untilWaitedFor(2);
  await gate.release();

  expect(await replies).toMatchObject([{ status: 204 }, { status: 204 }]);
});
