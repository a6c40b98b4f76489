import { EventEmitter, once } from 'node:events';
import { millisecondsInDay } from 'date-fns/constants';
import { delay, noop } from 'es-toolkit';
import { Logger, parseCronItems, run } from 'graphile-worker';
import type { CronItem, RunnerOptions, WorkerEvents } from 'graphile-worker';
import type { Area } from '../area.ts';
import { connect } from '../database/connection.ts';
import { JOB_SILENCE_MS, keepAsking } from '../database/silence.ts';
import type { Dependencies } from '../dependencies.ts';
import { releaseCutOffJobsJob } from './cut-off-jobs.ts';
import { EVERY_MINUTE, type Job } from './job.ts';

const CONCURRENT_JOBS = 2;
const RESTART_AFTER_MS = 1000;

function jobsOf(areas: Area[]): Job[] {
  return [releaseCutOffJobsJob, ...areas.flatMap((area) => area.jobs ?? [])];
}

/** Runs that fell due while no server ran are made up, and the key folds them into one. */
function toCronItem({ name, schedule }: Job): CronItem {
  const options =
    schedule === EVERY_MINUTE ? {} : { backfillPeriod: millisecondsInDay, jobKey: name };
  return { task: name, match: schedule, options };
}

export function jobRunnerOptions(dependencies: Dependencies, areas: Area[]): RunnerOptions {
  const jobs = jobsOf(areas);
  return {
    pgPool: dependencies.pool,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      dependencies.log[level === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, () => job.run(dependencies)])),
    parsedCronItems: parseCronItems(jobs.map(toCronItem)),
  };
}

/** Runs jobs until it is asked to stop, or the database is lost. */
async function runJobs(
  dependencies: Dependencies,
  areas: Area[],
  stopAsked: Promise<unknown>,
): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  const lostDatabase = Promise.race([
    once(events, 'worker:getJob:error'),
    once(events, 'pool:listen:error'),
  ]);
  events.on('pool:listen:success', ({ client }) => {
    events.once('pool:listen:release', keepAsking(client));
  });

  // A new pool each time, since the last one's idle connections may be dead without a sign.
  const { db } = connect(dependencies.settings.DATABASE_URL, JOB_SILENCE_MS);
  const runner = await run({
    ...jobRunnerOptions({ ...dependencies, db }, areas),
    events,
    // Unless outcomes are batched, failing to record one is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  try {
    for (const { name, schedule } of jobsOf(areas)) {
      if (schedule === EVERY_MINUTE) await runner.addJob(name, {});
    }
    await Promise.race([stopAsked, lostDatabase, runner.promise]);
  } finally {
    // It rejects when the runner has stopped by itself.
    const stopped = runner.stop().catch(noop);
    // A job that is stuck on a lost connection must not hold up the next runner.
    await Promise.race([stopped.then(() => db.destroy()), lostDatabase]);
  }
}

/** Runs jobs, starting over after each loss of the database. Returns the way to stop. */
export function startJobRunner(dependencies: Dependencies, areas: Area[]): () => Promise<void> {
  const stopping = new AbortController();
  const stopAsked = once(stopping.signal, 'abort');

  async function runUntilStopped(): Promise<void> {
    while (!stopping.signal.aborted) {
      await runJobs(dependencies, areas, stopAsked).catch((error: unknown) =>
        dependencies.log.warn({ err: error }, 'jobs cannot run'),
      );
      await Promise.race([stopAsked, delay(RESTART_AFTER_MS)]);
    }
  }

  const stopped = runUntilStopped();
  return () => {
    stopping.abort();
    return stopped;
  };
}
