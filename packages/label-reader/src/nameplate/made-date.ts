import {
  type NameplateReading,
  needsReview,
} from '@home-equipment/data/readings';
import { dateBySerial } from '@home-equipment/equipment-catalog/serial-narrowing';

import type { TextLine } from '../ocr/read-text';

import type { PlateLayout } from './candidates';
import { placement } from './placement';
import {
  bestOf,
  type Finding,
  NOT_FOUND,
  patchOf,
  type Span,
  spansMatching,
  weakestChar,
  wholeOf,
  withZeros,
} from './plate-line';
import type { CodeContext } from './read-code';

type DateFinding = Finding & Pick<NameplateReading['mfgDate'], 'source'>;

interface PrintedDate extends Span {
  value: string;
  unlabelled: number;
}

const MONTHS = [
  'JAN',
  'FE[BV]',
  'MAR',
  'A[PV]R',
  'MA[YI]',
  'JUI?N',
  'JUI?[L1I]',
  'A[UO][GU]',
  'SEP',
  '[O0]CT',
  'N[O0]V',
  'DEC',
];
const NAME = `(?<name>${MONTHS.join('|')})(?:[A-Z]{0,6}|I1)`;
const YEAR = '(?<year>(?:19|20)\\d\\d)';
const ANY_YEAR = '(?<year>(?:19|20)?\\d\\d)';
const MONTH = '(?<month>\\d\\d?)';
const DAY = '(?<day>\\d\\d?)';
const GAP = ' ?[ ./:-] ?';

/** How surely a date with no label is the date of manufacture, by how it is spelled. */
const BARE = { monthName: 0.65, digits: 0.5, never: 0 };
/** A factor, for a bare date among other text. */
const IN_TEXT = 0.8;
const STRAY_CHARS = 2;
/** A date placed this well is its label's value: a date label's, and any other's. */
const CLAIMED = { byDate: 0.5, byOther: 0.7 };
const MIN_SCORE = 0.4;
/** A printed date in the year that the serial gives, and a date from the serial alone. */
const BACKED = 0.85;
const CODED = 0.9;

/** Earlier spellings win. */
const SPELLINGS = (
  [
    [`${DAY}[ ./-]*${NAME}[ .,/-]*${ANY_YEAR}`, BARE.digits],
    [`${NAME}[ .]*${DAY}[ ,]+${YEAR}`, BARE.monthName],
    [`${NAME}[ .,/'-]*${YEAR}`, BARE.monthName],
    [`${YEAR}[ ./-]*${NAME}`, BARE.monthName],
    [`${NAME}[ .,/'-]*${ANY_YEAR}`, BARE.never],
    [`${YEAR}${GAP}${MONTH}${GAP}${DAY}`, BARE.digits],
    [`${MONTH}${GAP}${DAY}${GAP}${ANY_YEAR}`, BARE.digits],
    [`${YEAR}${GAP}${MONTH}`, BARE.digits],
    [`${MONTH}${GAP}${YEAR}`, BARE.digits],
    [`${MONTH}${GAP}${ANY_YEAR}`, BARE.never],
    [`${YEAR}(?<month>\\d\\d)(?<day>\\d\\d)?`, BARE.never],
    [`(?<month>\\d\\d)${YEAR}`, BARE.never],
    [YEAR, BARE.never],
  ] as const
).map(([source, unlabelled]) => ({
  unlabelled,
  pattern: new RegExp(`(?<!\\d[.,/-]?)${source}(?![.,/-]?\\d)`, 'g'),
}));

const LONE_MONTH = new RegExp(`^${NAME}\\W*$`);
const ADJACENT = 0.9;
const EARLIEST = '1950';
/** Standards and legal lines carry years of their own. */
const CITATION =
  /ANSI?\b|Z21|CSA|CGA|\bUL\b|STD|ASHRAE|NFPA|\bREV|PATENT|EFFECTIVE|AFTER|BEFORE|COPYRIGHT|\bIEC|\bEN ?\d/;

function toIsoDate(
  { year = '', name, month, day }: Record<string, string | undefined>,
  today: string,
): string | undefined {
  const century = `20${year}` <= today.slice(0, 4) ? '20' : '19';
  let parts = [
    name
      ? MONTHS.findIndex(pattern => new RegExp(pattern).test(name)) + 1
      : month,
    day,
  ]
    .filter(part => part !== undefined)
    .map(Number);
  // Month first, as in North America, unless that cannot be.
  if (parts.length === 2 && parts[0]! > 12) parts = parts.toReversed();
  const date = [
    year.length === 2 ? century + year : year,
    ...parts.map(part => String(part).padStart(2, '0')),
  ].join('-');
  const exists =
    !Number.isNaN(Date.parse(date)) &&
    new Date(date).toISOString().startsWith(date);
  return exists && date >= EARLIEST && date <= today ? date : undefined;
}

/** The dates on a line, each with how surely it is the date of manufacture when it has no label. */
function datesOn(line: TextLine, today: string): PrintedDate[] {
  const dates: PrintedDate[] = [];
  for (const { pattern, unlabelled } of SPELLINGS) {
    for (const span of spansMatching(withZeros(line), pattern)) {
      const value = toIsoDate(span.match.groups!, today);
      const isTaken = dates.some(
        ({ start, end }) => start < span.end && span.start < end,
      );
      if (value && !isTaken) dates.push({ ...span, line, value, unlabelled });
    }
  }
  return dates;
}

const isInCode = ({ line: { text }, start, end }: Span) =>
  /\d[A-Z]{0,3}$/.test(text.slice(0, start)) ||
  /^[A-Z]+\d/.test(text.slice(end));

/** A wide space puts a month and its year in boxes of their own. */
function withMonthBefore(date: PrintedDate, lines: TextLine[]): PrintedDate {
  if (!/^\d{4}$/.test(date.value)) return date;
  const month = lines.find(
    line =>
      LONE_MONTH.test(line.text) && placement(wholeOf(line), date) > ADJACENT,
  );
  const name = month && LONE_MONTH.exec(month.text)!.groups!.name;
  const value =
    name && toIsoDate({ name, year: date.value }, `${date.value}-12`);
  return value ? { ...date, value, unlabelled: BARE.monthName } : date;
}

const toFinding = (date: PrintedDate, score: number): Finding => ({
  value: date.value,
  confidence: score * Math.sqrt(weakestChar(date)),
  patch: patchOf(date),
});

function printedDate(
  { lines, labels }: PlateLayout,
  today: string,
): Finding | undefined {
  const findings = lines
    .flatMap(line => datesOn(line, today))
    .map(date => withMonthBefore(date, lines))
    .flatMap(date => {
      const { text } = date.line;
      const claim = bestOf(labels, label => placement(label, date));
      const fit = claim ? placement(claim, date) : 0;
      const standsAlone = date.end - date.start >= text.length - STRAY_CHARS;
      const isLabelled = claim?.kind === 'date' && fit > CLAIMED.byDate;
      const bare =
        fit > CLAIMED.byOther || CITATION.test(text) || isInCode(date)
          ? 0
          : date.unlabelled * (standsAlone ? 1 : IN_TEXT);
      const score = Math.max(
        bare,
        isLabelled ? Math.sqrt(fit) * claim.strength : 0,
      );
      return score >= MIN_SCORE ? toFinding(date, score) : [];
    });
  return bestOf(findings, ({ confidence }) => confidence);
}

export const hasPrintedDate = (layout: PlateLayout): boolean =>
  Boolean(printedDate(layout, new Date().toISOString()));

/** The first date on lines that the user pointed at, which need no label. */
export function readPointedDate(lines: TextLine[], today: string): Finding {
  const [date] = lines.flatMap(line => datesOn(line, today));
  return date ? toFinding(date, 1) : NOT_FOUND;
}

/** The printed date of manufacture, or else the one coded in the serial. */
export function readMadeDate(
  layout: PlateLayout,
  serial: Finding,
  context: CodeContext & { model?: string | null },
): DateFinding {
  const coded = dateBySerial({
    ...context,
    serial: serial.value ?? '',
  }).candidates.map(({ date }) => date);
  const printed = printedDate(layout, context.today);
  if (printed) {
    const isBacked = coded.some(
      date => date.slice(0, 4) === printed.value?.slice(0, 4),
    );
    if (isBacked)
      return {
        ...printed,
        confidence: Math.max(BACKED, printed.confidence),
        source: 'printed',
      };
    if (!needsReview(printed) || coded.length === 0)
      return { ...printed, alternatives: coded, source: 'printed' };
  }
  if (coded.length === 0) return NOT_FOUND;
  return coded.length === 1
    ? {
        value: coded[0]!,
        confidence: Math.min(CODED, serial.confidence),
        patch: serial.patch,
        source: 'serial',
      }
    : { ...NOT_FOUND, alternatives: coded, source: 'serial' };
}
