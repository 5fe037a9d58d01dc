import Papa from 'papaparse';

import { decodeText } from '../decode-text';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { isFiller } from '../rules/unknown';

export interface TableRow {
  /** As a spreadsheet numbers it: from 1, counting titles and blank rows. */
  row: number;
  cells: string[];
}

export interface CsvTable {
  /** The name of its sheet, in a workbook. */
  sheet?: string;
  /** What is written above the header. */
  titles?: string[];
  /** All blank where the file has no header. */
  header: string[];
  rows: TableRow[];
}

export interface TableKind {
  countKnownHeadings: (cells: string[]) => number;
  maxRows: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
// Excel hides this first line, so it has no row number.
const EXCEL_HINT = /^sep=.\n/;
const HEADER_SEARCH_ROWS = 20;
const HEADER_SEARCH_CHARACTERS = 64 * 1024;
export const SAVE_AS_CSV =
  'Open it in your spreadsheet and save it as "CSV UTF-8".';
const OTHER_FORMATS: [RegExp, string][] = [
  [
    /^PK.{2}[^ -~]/s,
    `This is an Excel, Numbers or ZIP file, not a CSV file. ${SAVE_AS_CSV}`,
  ],
  [
    /^ÐÏ.à/,
    `This is an older Excel workbook (.xls), or one with a password. ${SAVE_AS_CSV}`,
  ],
  [/^%PDF-/, 'This is a PDF, not a CSV file. Export the list as CSV.'],
  [
    /^\s*(?:<[?!a-z]|\{\s*"|\[\s*\{|\{\\rtf)/i,
    'This is a web page, XML, JSON or rich text, not a CSV file. Export the list as CSV.',
  ],
  [
    /\0/,
    `This file is not text, or is in an encoding that cannot be read. ${SAVE_AS_CSV}`,
  ],
];

export const unreadable = (message: string): Refusal =>
  new Refusal(400, 'unreadable_csv', message);

export function refuseTooManyRows(
  count: number,
  limit: number = LIMITS.csvRows,
): void {
  if (count <= limit) return;
  throw new Refusal(
    413,
    'too_many_rows',
    `At most ${limit} rows can be added at once. Split the list and add each part.`,
  );
}

/** What is wrong with a row whose cells have slipped out from under their headings. */
export function overflowOf(
  { header }: CsvTable,
  cells: string[],
): string | null {
  return filled(cells.slice(header.length)).length
    ? 'This row has more cells than the header. Put quotation marks around any value that contains the separator.'
    : null;
}

interface ParsedRow extends TableRow {
  brokenQuotes: boolean;
}

export const filled = (cells: string[]): string[] =>
  cells.filter(cell => cell.trim());

/** The first rows that are not blank. It stops there, so a huge file costs little. */
function firstRows(
  text: string,
  delimiter: string,
  count: number,
): ParsedRow[] {
  const rows: ParsedRow[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step: ({ data: cells, errors }, parser) => {
      row += 1;
      if (filled(cells).length)
        rows.push({ row, cells, brokenQuotes: errors.length > 0 });
      if (rows.length === count) parser.abort();
    },
  });
  return rows;
}

/** The row with the most headings that we know; failing that, the widest. */
function findHeader<Row extends TableRow>(
  rows: Row[],
  { countKnownHeadings }: TableKind,
): (Row & { known: number }) | undefined {
  const candidates = rows.map(row => {
    const known = countKnownHeadings(row.cells);
    return { ...row, known: known > 1 ? known : 0 };
  });
  return candidates.sort(
    (a, b) =>
      b.known - a.known ||
      (a.known ? 0 : filled(b.cells).length - filled(a.cells).length) ||
      a.row - b.row,
  )[0];
}

/** Headings are words. A row with a model number, a date or an "n/a" is a unit. */
const holdsValues = ({ cells }: TableRow): boolean =>
  filled(cells).some(cell => /\d/.test(cell) || isFiller(cell));

/** Finds the header among rows that are not blank. Without any rows under it, the table has none. */
export function tableOf(all: TableRow[], kind: TableKind): CsvTable {
  const first = all.slice(0, HEADER_SEARCH_ROWS);
  const header = findHeader(first, kind);
  if (!header) return { header: [], rows: [] };
  if (!header.known && holdsValues(header)) {
    const width = all.reduce(
      (most, { cells }) => Math.max(most, cells.length),
      0,
    );
    return { header: Array<string>(width).fill(''), rows: all };
  }
  const headings = filled(header.cells).join();
  return {
    titles: first
      .filter(({ row }) => row < header.row)
      .flatMap(({ cells }) => filled(cells)),
    header: header.cells.map(cell => cell.trim()),
    rows: all.filter(
      ({ row, cells }) => row > header.row && filled(cells).join() !== headings,
    ),
  };
}

/** Throws a Refusal that names the cause when the file as a whole cannot be used. */
export function readCsvTable(bytes: Uint8Array, kind: TableKind): CsvTable {
  const text = decodeText(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(EXCEL_HINT, '');
  for (const [signature, message] of OTHER_FORMATS) {
    if (signature.test(text)) throw unreadable(message);
  }
  const start = text.slice(0, HEADER_SEARCH_CHARACTERS);
  const header = findHeader(
    DELIMITERS.flatMap(delimiter =>
      firstRows(start, delimiter, HEADER_SEARCH_ROWS).map(row => ({
        ...row,
        delimiter,
      })),
    ),
    kind,
  );
  if (!header) throw unreadable('This file is empty.');

  const parsed = firstRows(text, header.delimiter, 2 * kind.maxRows);
  const table = tableOf(
    parsed.map(({ row, cells }) => ({ row, cells })),
    kind,
  );
  refuseTooManyRows(
    parsed.length === 2 * kind.maxRows ? Infinity : table.rows.length,
    kind.maxRows,
  );
  // An open quote swallows the rows after it, so no part of such a file can be trusted.
  const broken = parsed.find(row => row.brokenQuotes);
  if (broken) {
    throw unreadable(
      `Row ${broken.row} has a quotation mark (") that is not closed or not doubled. Fix that row, or save the file again from a spreadsheet.`,
    );
  }
  if (!table.rows.length)
    throw unreadable('This file has no rows under its header.');
  return table;
}
