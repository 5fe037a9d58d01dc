import { LIMITS } from '../limits';

import { countKnownHeadings, guessMapping, missingColumns } from './columns';
import {
  type CsvTable,
  readCsvTable,
  refuseTooManyRows,
  tableOf,
  unreadable,
} from './read-table';
import { isZip, readWorkbook } from './read-workbook';

const MAX_MEGABYTES = 20;
export const MAX_LIST_BYTES = MAX_MEGABYTES * 1024 * 1024;
export const ASSET_LIST = { countKnownHeadings, maxRows: LIMITS.csvRows };

/** Call this with a picked file's size before loading it. */
export function refuseLargeFile(size: number): void {
  if (size <= MAX_LIST_BYTES) return;
  throw unreadable(
    `This file is over ${MAX_MEGABYTES} MB, far more than a list of ${LIMITS.csvRows} rows.`,
  );
}

/** A CSV file's list of assets, or one for each sheet of a workbook. Throws a Refusal that names the cause. */
export async function readLists(
  bytes: Uint8Array,
): Promise<[CsvTable, ...CsvTable[]]> {
  refuseLargeFile(bytes.length);
  if (!isZip(bytes)) return [readCsvTable(bytes, ASSET_LIST)];

  const tables = (await readWorkbook(bytes))
    .map(({ sheet, rows }) => ({ sheet, ...tableOf(rows, ASSET_LIST) }))
    .filter(({ rows }) => rows.length);
  // A landlord's workbook also has sheets of rents and tenants.
  const isOfAssets = ({ header }: CsvTable): number =>
    Number(!missingColumns(guessMapping({ header, rows: [] })).length);
  const [first, ...others] = tables.sort(
    (a, b) => isOfAssets(b) - isOfAssets(a),
  );
  if (!first) throw unreadable('This workbook has no rows under a header.');
  if (!others.length) refuseTooManyRows(first.rows.length);
  return [first, ...others];
}
