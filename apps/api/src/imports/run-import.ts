import { Skip, type SourceRecord } from './source-record.ts';

export interface ImportReport {
  read: number;
  added: number;
  alreadyThere: number;
  /** By reason, with where the first one is. */
  skipped: Map<string, { count: number; firstAt: string }>;
}

/** Called after each batch, the last time with the final counts. */
export type OnProgress = (report: ImportReport) => void;

interface Importer<Item> {
  batchSize: number;
  /** Throws a `Skip` to leave the record out. */
  read(record: SourceRecord): Item;
  /** Resolves to how many were new. */
  save(batch: Item[]): Promise<number>;
}

/** Holds one batch at a time. Each is saved as it fills, so a stopped import can be run again. */
export async function runImport<Item>(
  records: AsyncIterable<SourceRecord> | Iterable<SourceRecord>,
  importer: Importer<Item>,
  onProgress?: OnProgress,
): Promise<ImportReport> {
  const report: ImportReport = { read: 0, added: 0, alreadyThere: 0, skipped: new Map() };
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
      batch.push(importer.read(record));
    } catch (error) {
      if (!(error instanceof Skip)) throw error;
      const { count = 0, firstAt = record.where } = report.skipped.get(error.message) ?? {};
      report.skipped.set(error.message, { count: count + 1, firstAt });
    }
    if (batch.length === importer.batchSize) await saveBatch();
  }
  await saveBatch();
  return report;
}
