import { pipeline } from 'node:stream';
import { parse, type Info } from 'csv-parse';
import { noop, zipObject } from 'es-toolkit';
import { missingColumns, type Columns } from './columns.ts';
import { missingPositionColumns } from './position.ts';
import type { SourceRecord } from './source-record.ts';
import type { TextFile } from './text-file.ts';

const DELIMITERS = [',', ';', '\t', '|'];

/** A spreadsheet may have a title and notes above its header. */
const LAST_ROW_FOR_HEADER = 20;

/** Keeps a quote that is never closed from drawing the whole file into memory. */
const MAX_ROW_BYTES = 8 * 1024 * 1024;

interface Header {
  names: string[];
  delimiter: string;
  line: number;
}

function readRows(
  file: TextFile,
  delimiter: string,
  to?: number,
): AsyncIterable<{ record: string[]; info: Info }> {
  const parser = parse({
    delimiter,
    to,
    info: true,
    max_record_size: MAX_ROW_BYTES,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  });
  return pipeline(file.open(), parser, noop);
}

async function findHeader(file: TextFile, required: Columns): Promise<Header> {
  const missingFrom = (names: string[]): string[] => [
    ...missingColumns(required, names),
    ...missingPositionColumns(names),
  ];
  let fewestMissing = missingFrom([]);
  for (const delimiter of DELIMITERS) {
    for await (const { record, info } of readRows(file, delimiter, LAST_ROW_FOR_HEADER)) {
      const missing = missingFrom(record);
      if (missing.length === 0) return { names: record, delimiter, line: info.lines };
      if (missing.length < fewestMissing.length) fewestMissing = missing;
    }
  }
  throw new Error(`The file has no column for: ${fewestMissing.join(', ')}.`);
}

export async function* readCsv(file: TextFile, required: Columns): AsyncGenerator<SourceRecord> {
  const { names, delimiter, line } = await findHeader(file, required);
  for await (const { record, info } of readRows(file, delimiter)) {
    if (info.lines <= line) continue;
    const overflows = record.slice(names.length).some((cell) => cell.trim() !== '');
    yield {
      where: `line ${info.lines}`,
      values: zipObject(names.slice(0, record.length), record),
      fault: overflows ? 'more cells than the header has' : undefined,
    };
  }
}
