import { expect, test } from 'vitest';
import { endIdleSessionsJob } from '../accounts/sessions.ts';
import { releaseCutOffJobsJob } from '../platform/jobs/cut-off-jobs.ts';
import { enqueue } from '../platform/jobs/job.ts';
import { hold } from '../testing/locks.ts';
import { signIn } from '../testing/owners.ts';
import { startProcess } from '../testing/processes.ts';
import { serverForTests } from '../testing/server.ts';

const server = serverForTests();

const rowsOf = async (statement) => (await server.context.pool.query(statement)).rows;

/** A server is held in the middle of a daily job, which has one session to end. */
async function holdDailyJob() {
  await signIn();
  await rowsOf("update sessions set last_used_at = '2000-01-01'");
  const lock = await hold(server, 'select from sessions for update');
  await enqueue(server.context.db, endIdleSessionsJob);
  const worker = await startProcess(server);
  await lock.untilWaitedFor();
  return { lock, worker };
}

test('a daily job that has just begun stays with its server', async () => {
  const { lock, worker } = await holdDailyJob();
  const firstRun = () =>
    rowsOf(`
      select locked_by, attempts from graphile_worker.jobs
      where task_identifier = 'end-idle-sessions' order by id limit 1
    `);
  const before = await firstRun();

  await releaseCutOffJobsJob.run(server.context);

  expect(await firstRun()).toEqual(before);
  await lock.release();
  await worker.signal('SIGTERM');
});

test('a daily job cut off by a kill is finished ten minutes after it began', async () => {
  const { lock, worker } = await holdDailyJob();
  await worker.signal('SIGKILL');
  // Left alone, PostgreSQL would finish the dead server's statement.
  await rowsOf(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `);
  await lock.releaseToTheDead();
  await rowsOf(
    "update graphile_worker._private_jobs set locked_at = locked_at - interval '10 min'",
  );
  expect(await rowsOf('select from sessions')).toHaveLength(1);

  await startProcess(server);

  await expect.poll(() => rowsOf('select from sessions')).toEqual([]);
});
