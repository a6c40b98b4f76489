import { insertAddresses } from '../geocoding/address-queries.ts';
import type { StreetAddress } from '../geocoding/street-address.ts';
import type { Context } from '../platform/context.ts';
import { fieldReader } from './columns.ts';
import { LOCALITY_COLUMNS, toPostcode } from './locality-columns.ts';
import { positionOf } from './position.ts';
import { readRecords } from './read-records.ts';
import { runImport, type ImportReport, type OnProgress } from './run-import.ts';
import { Skip, type SourceRecord } from './source-record.ts';
import { textFile } from './text-file.ts';

const BATCH_SIZE = 500;
const MAX_ADDRESS_LENGTH = 200;

const REQUIRED_COLUMNS = { number: [/^(house)?number$/], street: [/^street(name)?$/] };
const readFields = fieldReader({ ...REQUIRED_COLUMNS, ...LOCALITY_COLUMNS });

/** Many counties write in capitals only. A name that has both cases is left as it is. */
function inTitleCase(name: string): string {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  return name
    .toLowerCase()
    .replace(/\b([ns][ew]|us)\b|(?<=^|[\s-])\p{L}/gu, (start) => start.toUpperCase());
}

/** "12 b" is 12B, and a spreadsheet's "1,200.0" is 1200. */
function toHouseNumber(cell: string): string {
  return cell.toUpperCase().replace(/[,. ](?=\d{3}\b)|[.,]0+$| (?=[A-Z]$)/g, '');
}

function readAddress(record: SourceRecord): StreetAddress {
  const { number, street, town, state, postcode } = readFields(record);
  if (!/\d/.test(number) || street === '') throw new Skip('no number or no street');
  if ((number + street + town).length > MAX_ADDRESS_LENGTH) {
    throw new Skip(`longer than ${MAX_ADDRESS_LENGTH} characters`);
  }
  return {
    ...positionOf(record).point,
    number: toHouseNumber(number),
    street: inTitleCase(street),
    town: inTitleCase(town),
    state: state.length === 2 ? state.toUpperCase() : '',
    postcode: toPostcode(postcode),
  };
}

export async function importAddresses(
  { db }: Pick<Context, 'db'>,
  file: string,
  onProgress?: OnProgress,
): Promise<ImportReport> {
  return runImport(
    readRecords(await textFile(file), REQUIRED_COLUMNS),
    { batchSize: BATCH_SIZE, read: readAddress, save: (batch) => insertAddresses(db, batch) },
    onProgress,
  );
}
