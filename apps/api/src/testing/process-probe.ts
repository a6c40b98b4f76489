// Loaded ahead of the production entry in a process that a test forks.
import { mock } from 'node:test';

const stoppedAt = process.env.CLOCK_STOPPED_AT;
if (stoppedAt) mock.timers.enable({ apis: ['Date'], now: new Date(stoppedAt) });

process.on('message', () => {
  // Buffers that one collection frees leave the count only at the next.
  globalThis.gc();
  globalThis.gc();
  const { heapUsed, external } = process.memoryUsage();
  process.send((heapUsed + external) / 1e6);
});
process.once('disconnect', () => process.exit());
