import { parentPort, workerData } from 'node:worker_threads';
import { importAddresses } from '../imports/import-addresses.ts';
import { withDatabase } from './with-database.ts';

await withDatabase((context) =>
  importAddresses(context, workerData as string, (report) => parentPort?.postMessage(report)),
);
