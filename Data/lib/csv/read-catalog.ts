import { type CatalogRow, catalogRow } from '../api/blueprint';

import { headingKey } from './columns';
import { overflowOf, readCsvTable, unreadable } from './read-table';
import { lostDigits, unprotect } from './write-csv';

const HEADINGS: Record<keyof CatalogRow, string> = {
  brand: 'brand',
  model: 'model',
  part: 'part',
  partNumber: 'part number',
  source: 'source',
  maker: 'maker',
  size: 'size',
};
const OPTIONAL = ['maker', 'size'];

/** Where each field's column is, or -1. */
function columnsOf(header: string[]): [field: string, at: number][] {
  const keys = header.map(cell => headingKey(cell).replace('modelno', 'model'));
  return Object.entries(HEADINGS).map(([field, heading]) => [
    field,
    keys.indexOf(headingKey(heading)),
  ]);
}

/** A parts catalogue's rows. One faulty row refuses the file, with its number. */
export function readCatalog(bytes: Uint8Array): CatalogRow[] {
  const table = readCsvTable(bytes, {
    countKnownHeadings: cells =>
      columnsOf(cells).filter(([, at]) => at >= 0).length,
    maxRows: Infinity,
  });
  const columns = columnsOf(table.header);
  const missing = columns
    .filter(([field, at]) => at < 0 && !OPTIONAL.includes(field))
    .map(([field]) => field.toLowerCase());
  if (missing.length) {
    throw unreadable(
      `The header must have the columns brand, model, part, part number and source. It lacks: ${missing.join(', ')}.`,
    );
  }
  return table.rows.map(({ row, cells }) => {
    const refusal = (fault?: string) => unreadable(`Row ${row}: ${fault}`);
    const overflow = overflowOf(table, cells);
    if (overflow) throw refusal(overflow);
    const fields: Record<string, string> = {};
    for (const [field, at] of columns) {
      const text = cells[at]?.trim() ?? '';
      const lost = lostDigits(text);
      if (lost) throw refusal(`${lost}.`);
      fields[field] = unprotect(text);
    }
    const { data, error } = catalogRow.safeParse(fields);
    if (!data) throw refusal(`${error.issues[0]?.message}.`);
    return data;
  });
}
