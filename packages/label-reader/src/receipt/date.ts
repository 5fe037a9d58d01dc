import { addDays, type CalendarDate } from '@home-equipment/data/dates';

import {
  type Found,
  legibility,
  NOT_FOUND,
  type ReadRun,
} from '../pdf/scanned-text';
import { overlap, rowText } from '../pdf/text-run';

interface Printed {
  printed: string;
  index: number;
  /** Where the order is open, the reading with the month first and then the one with the day first. */
  readings: (CalendarDate | null)[];
}

const MONTHS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];
const MONTH = `(${MONTHS.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\\.?`;
// OCR often joins the time to the year, as in "03/14/2610:42".
const YEAR =
  '(\\d\\d(?=\\d\\d:\\d\\d(?!\\d))(?<!20)|(?:19|20)\\d\\d|\\d\\d(?![\\d:])|\\d\\d(?=\\d\\d?:\\d\\d))';
const month = (name: string): string =>
  String(MONTHS.indexOf(name.toLowerCase()) + 1);
const FORMS: [
  RegExp,
  (a: string, b: string, c: string) => (CalendarDate | null)[],
][] = [
  [
    /(?<![\d/-])(20\d\d)[/.-](\d\d?)[/.-](\d\d?)/g,
    (y, m, d) => [toDate(y, m, d)],
  ],
  [
    new RegExp(
      `(?<![\\d/]|\\d[.-])(\\d\\d?)[/.-] ?(\\d\\d?)[/.-] ?${YEAR}(?!/\\d)`,
      'g',
    ),
    (a, b, y) => [toDate(y, a, b), toDate(y, b, a)],
  ],
  [
    new RegExp(
      `(?<![\\d:])(\\d\\d?)(?:st|nd|rd|th)?[ ./-]*${MONTH}[ ,/'-]*${YEAR}(?![,'])`,
      'gi',
    ),
    (d, m, y) => [toDate(y, month(m), d)],
  ],
  [
    new RegExp(
      `${MONTH}[ /-]*(\\d\\d?)(?:st|nd|rd|th)?(?:[ ,./'-]+|(?=20\\d\\d))${YEAR}`,
      'gi',
    ),
    (m, d, y) => [toDate(y, month(m), d)],
  ],
  // A till's own numbers can run into its date.
  [
    new RegExp(`(?<=\\d{3})([01]\\d)/([0-3]\\d)/${YEAR}`, 'g'),
    (a, b, y) => [toDate(y, a, b), toDate(y, b, a)],
  ],
  // A thin slash can be read as 1 or 7.
  [
    /(?<![\d/])([0-3]\d)(?:[17](?=\d\d\/)|\/(?=\d\d[17]20))([0-3]\d)[/17](20\d\d)/g,
    (a, b, y) => [toDate(y, a, b), toDate(y, b, a)],
  ],
];
const OTHER_DATE =
  /expir|valid|until|thru|through|due(?! ?(?:up)?on ?receipt)|return|polic|warrant|deliver|arriv|shipped|next|before|\bby\b|ends|since|printed|\bsent\b/i;
const OWN_DATE =
  /(?:invoice|order|sale|purchase|transaction|receipt)\s*date|order\s*placed|date\s*(?:of ?(?:issue|invoice|purchase|sale)|issued|paid)/i;
const STATES =
  'A[LKZR]|C[AOT]|D[EC]|FL|GA|HI|I[DLNA]|K[SY]|LA|M[EDAINSOT]|N[EVHJMYCD]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[TA]|W[AVIY]';
const MONTH_FIRST_PLACE = new RegExp(
  `(?:\\b|[a-z])(?:${STATES}|[A-Z][a-z]+(?=,? \\d{5}-\\d{4}))[ ,.]*\\d{5}\\b|\\(\\d{3}\\) ?\\d{3}[- ]\\d{4}|(?<![\\d-])[2-9]\\d\\d[-.]\\d{3}[-.]\\d{4}\\b|[Ss][Aa][Ll][Ee][Ss] ?[Tt][Aa][Xx]`,
);
const DAY_FIRST_PLACE =
  /[£€]|\bVAT\b|\bRM ?\d+\.\d\d|\(RM\)|SDN\.? ?BHD|\bABN\b|\bPTY\b|\bGmbH\b|\bGSTIN\b|\bEUR\b|\bGBP\b/i;
/** How a browser heads or foots a page that it prints. */
const PRINT_STAMP = /^\d\d?\/\d\d?\/\d\d(?:\d\d)?, ?\d\d?:\d\d\s?[AP]M/;
const EARLIEST = '1980';

function toDate(
  year: string,
  monthOfYear: string,
  day: string,
): CalendarDate | null {
  const fullYear = year.padStart(4, year.startsWith('9') ? '19' : '20');
  const date = `${fullYear}-${monthOfYear.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return date > EARLIEST && addDays(date, 0) === date ? date : null;
}

const hasTime = (runs: ReadRun[]): boolean =>
  runs.some(({ text }) => /\d:\d\d/.test(text));

function datesIn(line: string): Printed[] {
  // A till's narrow M is often read as H or N.
  const text = line.replace(/\b[HN](?=A[RY] ?\d)/gi, 'M');
  return FORMS.flatMap(([form, read]) =>
    [...text.matchAll(form)].map(match => ({
      printed: match[0],
      index: match.index,
      readings: read(match[1]!, match[2]!, match[3]!),
    })),
  ).filter(({ readings }) => readings.some(Boolean));
}

/** Whether the day comes first, by the receipt's other dates or else by its country; null where nothing shows. */
function isDayFirst(text: string): boolean | null {
  const settled = datesIn(text).filter(
    ({ readings }) => readings.length === 2 && readings.includes(null),
  );
  const orders = new Set(settled.map(({ readings }) => readings[0] === null));
  if (orders.size === 1) return orders.has(true);
  const [american, other] = [
    MONTH_FIRST_PLACE.test(text),
    DAY_FIRST_PLACE.test(text),
  ];
  return american === other ? null : other;
}

export function findDate(rows: ReadRun[][], today: CalendarDate): Found {
  const dayFirst = isDayFirst(rows.map(rowText).join('\n'));
  // The shop's clock can be a day ahead of the owner's.
  const latest = addDays(today, 1);
  const candidates = rows.flatMap((row, index) =>
    row.flatMap((run, column) =>
      datesIn(run.text).flatMap(({ printed, index: at, readings }) => {
        const ordered = dayFirst ? readings.toReversed() : readings;
        const dates = [...new Set(ordered)].filter(
          (date): date is CalendarDate => date !== null && date <= latest,
        );
        const above = rows[index - 1]?.find(
          other => overlap(other, run) > 0 && !/\d/.test(other.text),
        );
        const label =
          run.text.slice(0, at).trim() ||
          (row[column - 1]?.text.match(/^\D+$/)?.[0] ?? above?.text ?? '');
        const isPrintStamp =
          PRINT_STAMP.test(run.text) &&
          (index === 0 ||
            index >= rows.length - 2 ||
            run.text === rows[0]![0]!.text);
        const score = isPrintStamp
          ? -4
          : (OWN_DATE.test(label)
              ? 4
              : /^date ?:$/i.test(label)
                ? 3
                : OTHER_DATE.test(label)
                  ? -4
                  : /date/i.test(label)
                    ? 2
                    : 0) + (hasTime(row) ? 2 : 0);
        // A reading against the receipt's own order is a sign of a misread digit.
        const isOpen =
          dayFirst === null ? dates.length > 1 : dates[0] !== ordered[0];
        return dates.length > 0 ? [{ dates, score, isOpen, run, printed }] : [];
      }),
    ),
  );
  const byDate = new Map<string | undefined, typeof candidates>();
  for (const candidate of candidates) {
    const [date] = candidate.dates;
    if (!byDate.get(date)?.push(candidate)) byDate.set(date, [candidate]);
  }
  const printings = (date?: string): typeof candidates => byDate.get(date)!;
  const weight = ({ dates, score }: (typeof candidates)[number]): number =>
    score + Math.min(2, printings(dates[0]).length);
  const [best, ...others] = candidates.sort((a, b) => weight(b) - weight(a));
  if (!best) return NOT_FOUND;
  const value = best.dates[0]!;
  const rival = others.find(({ dates }) => dates[0] !== value);
  const isOpen = printings(value).every(printing => printing.isOpen);
  const isDoubtful =
    isOpen ||
    // A till prints the day of sale by the time; a bare date elsewhere may be a coupon's.
    best.score <
      (hasTime(rows.flat()) && printings(value).length < 2 ? 1 : 0) ||
    (rival !== undefined && weight(rival) === weight(best));
  return {
    value,
    confidence: Math.min(
      isDoubtful ? 0.5 : 0.95,
      printings(value).length > 1 ? 1 : legibility(best.run, best.printed),
    ),
    alternatives: [
      ...new Set([
        ...(isOpen ? best.dates.slice(1) : []),
        ...(rival && rival.score >= 0 ? rival.dates.slice(0, 1) : []),
      ]),
    ],
    run: best.run,
  };
}
