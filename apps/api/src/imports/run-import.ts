import { Skip, type LeaveOut, type SourceRecord } from './source-record.ts';

/** How often each thing happened, and where it first did. */
export type Tally = Map<string, { count: number; firstAt: string }>;

export interface ImportReport {
  read: number;
  added: number;
  alreadyThere: number;
  /** Whole records, by reason. */
  skipped: Tally;
  /** Parts of records. */
  leftOut: Tally;
}

/** Called after each batch, the last time with the final counts. */
export type OnProgress = (report: ImportReport) => void;

interface Importer<Item> {
  batchSize: number;
  /** Throws a `Skip` to leave the record out. */
  read(record: SourceRecord, leaveOut: LeaveOut): Item;
  /** Resolves to how many were new. */
  save(batch: Item[]): Promise<number>;
}

function addTo(tally: Tally, what: string, { where }: SourceRecord): void {
  const { count = 0, firstAt = where } = tally.get(what) ?? {};
  tally.set(what, { count: count + 1, firstAt });
}

/** Holds one batch at a time. Each is saved as it fills, so a stopped import can be run again. */
export async function runImport<Item>(
  records: AsyncIterable<SourceRecord> | Iterable<SourceRecord>,
  importer: Importer<Item>,
  onProgress?: OnProgress,
): Promise<ImportReport> {
  const report: ImportReport = {
    read: 0,
    added: 0,
    alreadyThere: 0,
    skipped: new Map(),
    leftOut: new Map(),
  };
  let batch: Item[] = [];

  async function saveBatch(): Promise<void> {
    const added = await importer.save(batch);
    report.added += added;
    report.alreadyThere += batch.length - added;
    batch = [];
    onProgress?.(report);
  }

  for await (const record of records) {
    report.read += 1;
    try {
      if (record.fault) throw new Skip(record.fault);
      batch.push(importer.read(record, (what) => addTo(report.leftOut, what, record)));
    } catch (error) {
      if (!(error instanceof Skip)) throw error;
      addTo(report.skipped, error.message, record);
    }
    if (batch.length === importer.batchSize) await saveBatch();
  }
  await saveBatch();
  return report;
}
