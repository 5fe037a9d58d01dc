import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';

import { filled, SAVE_AS_CSV, type TableRow, unreadable } from './read-table';

type Parts = Record<string, Uint8Array>;

const MAX_UNPACKED_BYTES = 20 * 1024 * 1024;
const STYLES = 'xl/styles.xml';
// Excel's own "mmm-yy", and custom formats that show a year but no day.
const DAYLESS_FORMATS =
  /(<xf\s[^>]*?numFmtId=)"17"|formatCode="[^"d]*yy[^"d]*"/gi;
/** A spreadsheet keeps this many digits of a number, and turns the rest into zeros. */
const KEPT_DIGITS = 15;

export const isZip = (bytes: Uint8Array): boolean =>
  strFromU8(bytes.subarray(0, 4), true) === 'PK\x03\x04';

function unpack(bytes: Uint8Array): Parts {
  let size = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(?:xml|rels)$/.test(name)) return false;
      size += originalSize;
      if (size > MAX_UNPACKED_BYTES) throw new RangeError('too large');
      return true;
    },
  });
}

// The reader would inflate a large part in a Worker, which a phone does not have.
const readParts = (parts: Parts): Promise<Sheet[]> =>
  readXlsxFile(zipSync(parts, { level: 0 }), { trim: false });

/** A cell shown as "Jun-18" holds the 1st of June. Without its format, it reads as a number, and so can be told from a day. */
function readWithoutMonths(parts: Parts): Promise<Sheet[]> | undefined {
  const styles = parts[STYLES] ? strFromU8(parts[STYLES]) : '';
  const plain = styles.replace(DAYLESS_FORMATS, (_, builtIn?: string) =>
    builtIn ? `${builtIn}"0"` : 'formatCode="General"',
  );
  if (plain !== styles)
    return readParts({ ...parts, [STYLES]: strToU8(plain) });
}

function textOf(value: unknown, isMonth: boolean): string {
  if (value instanceof Date)
    return value.toJSON()?.slice(0, isMonth ? 7 : 10) ?? '';
  if (typeof value !== 'number') return String(value ?? '');
  const kept = Number(value.toPrecision(KEPT_DIGITS));
  return kept < 10 ** KEPT_DIGITS
    ? String(kept)
    : kept.toExponential().toUpperCase();
}

/** Each sheet's rows that are not blank, as text. */
export async function readWorkbook(
  bytes: Uint8Array,
): Promise<{ sheet: string; rows: TableRow[] }[]> {
  try {
    const parts = unpack(bytes);
    const sheets = await readParts(parts);
    const monthless = await readWithoutMonths(parts);
    return sheets.map(({ sheet, data }, index) => ({
      sheet,
      rows: data
        .map((values, y) => ({
          row: y + 1,
          cells: values.map((value, x) =>
            textOf(
              value,
              typeof monthless?.[index]?.data[y]?.[x] === 'number',
            ).replace(/\r\n?/g, '\n'),
          ),
        }))
        .filter(({ cells }) => filled(cells).length),
    }));
  } catch (error) {
    throw unreadable(
      error instanceof RangeError
        ? 'This workbook is far larger than a list of equipment. Copy the list into a new one.'
        : `This file is damaged, or is no Excel workbook (.xlsx). ${SAVE_AS_CSV}`,
    );
  }
}
