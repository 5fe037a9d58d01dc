import { addDays, type PartialDate } from '../dates';
import { partialDate } from '../fields';

export type DateOrder = 'day-first' | 'month-first';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const TIME =
  /(?:T|,? (?:at )?)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]\.?m\.?)? ?(?:Z|UTC|GMT)?(?:[+-]\d\d:?(?:\d\d)?)?$/i;
const FILLER = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bof\b/g;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

function monthNumber(word: string): string | undefined {
  const index =
    word.length < 3 ? -1 : MONTHS.findIndex(month => month.startsWith(word));
  return index < 0 ? undefined : String(index + 1);
}

/** `9` stands for one or two digits, `Y` for four and `M` for a month's name. */
const shapeOf = (part: string): string =>
  /^\d\d?$/.test(part)
    ? '9'
    : /^\d{4}$/.test(part)
      ? 'Y'
      : monthNumber(part)
        ? 'M'
        : '?';

// Where the year, month and day stand in each spelling.
const POSITIONS: Record<string, number[]> = {
  Y: [0],
  Y9: [0, 1],
  YM: [0, 1],
  '9Y': [1, 0],
  MY: [1, 0],
  M9: [1, 0],
  Y99: [0, 1, 2],
  YM9: [0, 1, 2],
  '9MY': [2, 1, 0],
  '9M9': [2, 1, 0],
  M9Y: [2, 0, 1],
  M99: [2, 0, 1],
};
const NUMERIC_POSITIONS = { 'day-first': [2, 1, 0], 'month-first': [2, 0, 1] };

const inFull = (shortYear: string, latestYear: number): number =>
  latestYear - ((latestYear - Number(shortYear)) % 100);

/**
 * A date as people and spreadsheets spell it, as precise as it was written; null if it is none.
 * A year of two digits is the last such year up to `latestYear`.
 */
export function readDate(
  cell: string,
  order: DateOrder,
  latestYear: number,
): PartialDate | null {
  const text = cell.replace(/\s+/g, ' ').trim().replace(TIME, '');
  if (/^[1-7]\d{4}(?:[.,]\d+)?$/.test(text)) {
    return addDays(SPREADSHEET_DAY_ZERO, parseInt(text, 10));
  }
  const shortYear = /^['’](\d\d)$/.exec(text)?.[1];
  if (shortYear) return String(inFull(shortYear, latestYear));
  const parts =
    text
      .toLowerCase()
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
      .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
      .replace(FILLER, '')
      .match(/\d+|[a-z]+|[^\s.,/'\u2010-\u2015-]/g) ?? [];
  const shape = parts.map(shapeOf).join('');
  const positions = /^99[9Y]$/.test(shape)
    ? NUMERIC_POSITIONS[order]
    : POSITIONS[shape];
  const [year, ...rest] = positions?.map(at => parts[at] ?? '') ?? [];
  if (!year || year.length < 2) return null;
  const fullYear = year.length === 4 ? year : inFull(year, latestYear);
  const date = [
    fullYear,
    ...rest.map(part => (monthNumber(part) ?? part).padStart(2, '0')),
  ].join('-');
  return partialDate.safeParse(date).data ?? null;
}

export interface DateReading {
  /** The order in use. While `ambiguous`, it is only the likelier one: show it, and offer the other. */
  order: DateOrder;
  /** `irrelevant`: no date in the list reads two ways. */
  basis: 'irrelevant' | 'detected' | 'chosen' | 'ambiguous';
  /** The first date that reads two ways. */
  example?: { row: number; text: string } & Record<DateOrder, PartialDate>;
}

/** One order holds for a whole list: 25.03.2019 shows that 04.05.2010 is the 4th of May. */
export function findDateOrder(
  dates: { row: number; text: string }[],
  latestYear: number,
  chosen?: DateOrder,
): DateReading {
  const proven = new Set<DateOrder>();
  let example: DateReading['example'];
  for (const { row, text } of dates) {
    const dayFirst = readDate(text, 'day-first', latestYear);
    const monthFirst = readDate(text, 'month-first', latestYear);
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) {
      example ??= {
        row,
        text,
        'day-first': dayFirst,
        'month-first': monthFirst,
      };
    } else {
      proven.add(dayFirst ? 'day-first' : 'month-first');
    }
  }
  if (chosen) return { order: chosen, basis: 'chosen', example };
  const [first] = proven;
  const order =
    first ?? (/^\d+\./.test(example?.text ?? '') ? 'day-first' : 'month-first');
  if (!example) return { order, basis: 'irrelevant' };
  return {
    order,
    basis: proven.size === 1 ? 'detected' : 'ambiguous',
    example,
  };
}
