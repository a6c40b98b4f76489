import { sumBy, throttle } from 'es-toolkit';
import type { ImportReport } from '../imports/run-import.ts';

const PROGRESS_EVERY_MS = 1000;

const { format } = new Intl.NumberFormat('en-US');

function printProgress({ read, added }: ImportReport): void {
  const ending = process.stderr.isTTY ? '\r' : '\n';
  process.stderr.write(`Read ${format(read)}, ${format(added)} new so far${ending}`);
}

export const showProgress = throttle(printProgress, PROGRESS_EVERY_MS, { edges: ['leading'] });

export function showReport({ added, alreadyThere, skipped }: ImportReport): void {
  showProgress.cancel();
  if (process.stderr.isTTY) process.stderr.clearLine(0);
  console.log(`Added: ${format(added)}`);
  console.log(`Already there: ${format(alreadyThere)}`);
  console.log(`Skipped: ${format(sumBy([...skipped.values()], ({ count }) => count))}`);
  for (const [reason, { count, firstAt }] of skipped) {
    console.log(`  ${format(count)} × ${reason} (first at ${firstAt})`);
  }
  if (added + alreadyThere === 0) throw new Error('The file has nothing that can be imported.');
}
