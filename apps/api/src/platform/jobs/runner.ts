import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Area } from '../area.ts';
import type { Dependencies } from '../dependencies.ts';

const CONCURRENT_JOBS = 2;

export function jobRunnerOptions(dependencies: Dependencies, areas: Area[]): RunnerOptions {
  const jobs = areas.flatMap((area) => area.jobs ?? []);
  return {
    pgPool: dependencies.pool,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      dependencies.log[level === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(
      // `enqueue` typed each payload on its way into the queue.
      jobs.map((job) => [job.name, (payload) => job.run(dependencies, payload as never)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  };
}

export function startJobRunner(dependencies: Dependencies, areas: Area[]): Promise<Runner> {
  return run(jobRunnerOptions(dependencies, areas));
}
