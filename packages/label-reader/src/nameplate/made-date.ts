import type { NameplateReading } from '@home-equipment/data/readings';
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
const GAP = ' ?[ ./-] ?';

/** Each spelling, with how surely it is the date of manufacture when it has no label. Earlier ones win. */
const SPELLINGS = (
  [
    [`${DAY}[ ./-]*${NAME}[ .,/-]*${ANY_YEAR}`, 0.5],
    [`${NAME}[ .]*${DAY}[ ,]+${YEAR}`, 0.55],
    [`${NAME}[ .,/'-]*${YEAR}`, 0.65],
    [`${YEAR}[ ./-]*${NAME}`, 0.55],
    [`${NAME}[ .,/'-]*${ANY_YEAR}`, 0],
    [`${YEAR}${GAP}${MONTH}${GAP}${DAY}`, 0.5],
    [`${MONTH}${GAP}${DAY}${GAP}${ANY_YEAR}`, 0.4],
    [`${YEAR}${GAP}${MONTH}`, 0.5],
    [`${MONTH}${GAP}${YEAR}`, 0.5],
    [`${MONTH}${GAP}${ANY_YEAR}`, 0],
    [`${YEAR}(?<month>\\d\\d)(?<day>\\d\\d)?`, 0],
    [`(?<month>\\d\\d)${YEAR}`, 0],
    [YEAR, 0],
  ] as const
).map(([source, unlabelled]) => ({
  unlabelled,
  pattern: new RegExp(`(?<!\\d[.,/-]?)${source}(?![.,/-]?\\d)`, 'g'),
}));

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
    for (const span of spansMatching(line, pattern)) {
      const value = toIsoDate(span.match.groups!, today);
      const isTaken = dates.some(
        ({ start, end }) => start < span.end && span.start < end,
      );
      if (value && !isTaken) dates.push({ ...span, value, unlabelled });
    }
  }
  return dates;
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
    .flatMap(date => {
      const { text } = date.line;
      const claim = bestOf(labels, label => placement(label, date, lines));
      const fit = claim ? placement(claim, date, lines) : 0;
      const standsAlone = date.end - date.start >= text.length - 2;
      const isLabelled = claim?.kind === 'date' && fit > 0.5;
      const bare =
        fit > 0.7 || CITATION.test(text)
          ? 0
          : date.unlabelled * (standsAlone ? 1 : 0.8);
      const score = Math.max(
        bare,
        isLabelled ? Math.sqrt(fit) * claim.strength : 0,
      );
      return score >= 0.4 ? toFinding(date, score) : [];
    });
  return bestOf(findings, ({ confidence }) => confidence);
}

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
        confidence: Math.max(0.85, printed.confidence),
        source: 'printed',
      };
    if (printed.confidence >= 0.6 || coded.length === 0)
      return { ...printed, alternatives: coded, source: 'printed' };
  }
  if (coded.length === 0) return NOT_FOUND;
  return coded.length === 1
    ? {
        value: coded[0]!,
        confidence: Math.min(0.9, serial.confidence),
        patch: serial.patch,
        source: 'serial',
      }
    : { ...NOT_FOUND, alternatives: coded, source: 'serial' };
}
