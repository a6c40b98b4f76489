import { orderBy, sumBy, throttle } from 'es-toolkit';
import type { ImportReport, Tally } from '../imports/run-import.ts';

const PROGRESS_EVERY_MS = 1000;
const MAX_LINES_OF_TALLY = 20;

const { format } = new Intl.NumberFormat('en-US');

function printProgress({ read, added }: ImportReport): void {
  const ending = process.stderr.isTTY ? '\r' : '\n';
  process.stderr.write(`Read ${format(read)}, ${format(added)} new so far${ending}`);
}

export const showProgress = throttle(printProgress, PROGRESS_EVERY_MS, { edges: ['leading'] });

function printTally(heading: string, tally: Tally): void {
  const commonestFirst = orderBy([...tally], [([, { count }]) => count], ['desc']);
  console.log(`${heading}: ${format(sumBy(commonestFirst, ([, { count }]) => count))}`);
  for (const [what, { count, firstAt }] of commonestFirst.slice(0, MAX_LINES_OF_TALLY)) {
    console.log(`  ${format(count)} × ${what} (first at ${firstAt})`);
  }
  if (tally.size > MAX_LINES_OF_TALLY)
    console.log(`  and ${format(tally.size - MAX_LINES_OF_TALLY)} rarer kinds`);
}

export function showReport({ added, alreadyThere, skipped, leftOut }: ImportReport): void {
  showProgress.cancel();
  if (process.stderr.isTTY) process.stderr.clearLine(0);
  console.log(`Added: ${format(added)}`);
  console.log(`Already there: ${format(alreadyThere)}`);
  printTally('Skipped', skipped);
  if (leftOut.size > 0) printTally('Details left out', leftOut);
  if (added + alreadyThere === 0) throw new Error('The file has nothing that can be imported.');
}
