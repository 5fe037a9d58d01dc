import Papa from 'papaparse';

import { centsAsDecimal } from '../money';

/** A string is always text. Give counts as numbers and money as `{ cents }`. */
export type CsvCell = string | number | { cents: number } | null;

// What a spreadsheet would run as a formula, or turn into a number and lose digits of.
// Text that has the apostrophe already gets another, so that reading can always take one off.
const NEEDS_APOSTROPHE =
  /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r]|0\d+$|\d{12,}$|\d+(?:[.,]\d+)?E[+-]?\d{1,3}$)/i;

// Papa's own escaping would also turn a negative amount into text.
function toField(cell: CsvCell): string | number | null {
  if (typeof cell === 'string')
    return NEEDS_APOSTROPHE.test(cell) ? `'${cell}` : cell;
  return cell && typeof cell === 'object' ? centsAsDecimal(cell.cents) : cell;
}

/** Rows, header first, as a file to save in UTF-8. The byte-order mark tells Excel so. */
export function writeCsv(rows: CsvCell[][]): string {
  const body = Papa.unparse(
    rows.map(cells => cells.map(toField)),
    {
      quotes: (value: unknown) =>
        typeof value === 'string' && /[;\t|]/.test(value),
    },
  );
  return `\ufeff${body}\r\n`;
}

/** Takes off what kept a cell as text in a spreadsheet: our apostrophe, or Excel's ="007". */
export function unprotect(cell: string): string {
  if (cell.startsWith("'") && NEEDS_APOSTROPHE.test(cell)) return cell.slice(1);
  return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
}

/** What is wrong with a code that a spreadsheet took for a number. */
export function lostDigits(cell: string): string | null {
  return /^\d(?:[.,]\d+)?E\+\d{1,3}$/i.test(cell)
    ? `A spreadsheet shortened this to ${cell}, and its digits are lost. Format the column as Text and type it again`
    : null;
}
