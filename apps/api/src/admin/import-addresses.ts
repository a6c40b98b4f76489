import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Command } from 'commander';
import type { ImportReport } from '../imports/run-import.ts';
import { showProgress, showReport } from './import-output.ts';

/** The import holds little, but on a large machine Node lets hundreds of MB of garbage pile up. */
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 16, maxOldGenerationSizeMb: 128 };

async function importInWorker(file: string): Promise<ImportReport | undefined> {
  const script = new URL('./import-addresses-worker.ts', import.meta.url);
  const worker = new Worker(script, { workerData: file, resourceLimits: HEAP_LIMITS });

  let latest: ImportReport | undefined;
  worker.on('message', (report: ImportReport) => {
    latest = report;
    showProgress(report);
  });
  const [exitCode] = await once(worker, 'exit');
  return exitCode === 0 ? latest : undefined;
}

export const importAddressesCommand = new Command('import-addresses')
  .description('add street addresses to the address search; safe to run twice')
  .argument('<file>', 'OpenAddresses CSV or line GeoJSON, which may be gzipped')
  .action(async (file: string) => {
    const report = await importInWorker(file);
    if (!report) throw new Error('The import did not finish.');
    showReport(report);
  });
