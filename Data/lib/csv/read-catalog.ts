import Papa from 'papaparse';

import { type CatalogRow, catalogRow } from '../api/blueprint';
import { decodeText } from '../decode-text';

const REQUIRED = ['brand', 'model', 'part', 'partnumber', 'source'];

/** A parts catalogue's rows. One faulty row refuses the file, with its number. */
export function readCatalog(bytes: Uint8Array): CatalogRow[] {
  const { data, errors, meta } = Papa.parse<Record<string, string>>(
    decodeText(bytes).replace(/\r\n?/g, '\n'),
    {
      header: true,
      skipEmptyLines: 'greedy',
      transformHeader: heading => heading.toLowerCase().replace(/[\s_-]/g, ''),
    },
  );
  const missing = REQUIRED.filter(name => !meta.fields?.includes(name));
  if (missing.length) {
    throw new Error(
      `The first row must be a CSV header with the columns brand, model, part, part number and source. It lacks: ${missing.join(', ')}.`,
    );
  }
  const [broken] = errors;
  if (broken)
    throw new Error(`Near row ${(broken.row ?? 0) + 2}: ${broken.message}.`);
  if (!data.length) throw new Error('This file has no rows under its header.');
  return data.map((cells, index) => {
    const { data: row, error } = catalogRow.safeParse({
      ...cells,
      partNumber: cells.partnumber,
    });
    if (row) return row;
    throw new Error(`Row ${index + 2}: ${error.issues[0]?.message}.`);
  });
}
