import type { ReadRun } from '../pdf/scanned-text';
import { overlap, rowText } from '../pdf/text-run';

export type Role =
  | 'final'
  | 'total'
  | 'due'
  | 'subtotal'
  | 'tax'
  | 'paid'
  | 'cash'
  | 'change'
  | 'deposit'
  /** Owed from an earlier bill. */
  | 'carried'
  | 'tip'
  | 'aside'
  | 'item';

export interface Amount {
  cents: number;
  isNegative: boolean;
  /** "3 149.00" can also be a count and a price. */
  isAmbiguous: boolean;
  role: Role;
  label: string;
  run: ReadRun;
  printed: string;
}

const WITH_CENTS =
  /(?<![\d.,/])([1-9]\d{0,2}(?:[,.'’\s]\d{3}){1,2}|\d{0,6}) ?[.,] ?(\d\d)(?![\d%/]| %|[.,:]\d)/;
const WHOLE_DOLLARS =
  /(?<=\$ ?)(\d{1,3}(?:[,\s]\d{3})+|\d{1,6})(?![\d,]|\.\S| \d)/;
const MONEY = new RegExp(`${WITH_CENTS.source}|${WHOLE_DOLLARS.source}`, 'g');
const CURRENCY = /(?:[$€£]|USD|CAD|EUR) ?-?$/;
const TOTAL = '(?:t[o0a]?ta?[l1i]|^tota\\W|[fi1]otal|totaa?l)';
const SECTION = '(?:merchandise|parts|labou?r|materials?|equipment)';
/** Tried in order on a label in lower case without its spaces, which OCR often drops. */
const ROLES: [Role, RegExp][] = [
  [
    'carried',
    /(?:previous|prior|opening|beginning)[a-z]*bal|pastdue|balance[a-z]*forward/,
  ],
  [
    'aside',
    /saving|saved|points|reward|rebate|suggest|remaining|(?:card|gift|account|closing|ending)bal|ytd|spend|yeartodate|returnvalue|eligible/,
  ],
  [
    'subtotal',
    new RegExp(
      `s[uo]b\\W?t|${TOTAL}.*(?:excl|before)|(?:items?|line|${SECTION})${TOTAL}|${TOTAL}${SECTION}\\W*$|taxable`,
    ),
  ],
  ['change', /(?:^|[^a-z]|cash|your)change(?!o)|changedue|cashback/],
  [
    'final',
    new RegExp(
      `(?:grand|order|invoice|nett?|rounded|final|refund|job|project|contract)${TOTAL}|${TOTAL}(?:sale|invoice|job|project|contract)\\W*$|${TOTAL}.*(?:incl|with|payable|round|charged|refund|after)`,
    ),
  ],
  [
    'aside',
    new RegExp(
      `disc(?!over|onn|harg)|coupon|(?<![a-z]{2}|g)round|${TOTAL}(?:items?|qty|quantity|number)`,
    ),
  ],
  ['tax', /tax|gst|hst|pst|vat(?![eio])/],
  ['deposit', /deposit|downpayment|payments|credits|prepaid|retainer/],
  ['tip', /tip(?!l)|gratuity|%/],
  ['cash', /cash(?!ier)|tender|^\W*received/],
  ['due', /due|balance|topay|payable|paythis/],
  ['total', new RegExp(`${TOTAL}|^(?:o?t)?al\\b|(?:nett?|invoice)am(?:oun)?t`)],
  [
    'paid',
    /visa|master|amex|discover|debit|credit|card|payment|paid|amount|charge$|purchase|usd\W*$/,
  ],
];

function roleOf(label: string, row: ReadRun[]): Role {
  const squeezed = label.slice(-40).toLowerCase().replace(/\s/g, '');
  const role = ROLES.find(([, pattern]) => pattern.test(squeezed))?.[0];
  if (role !== 'total') return role ?? 'item';
  // A table of suggested tips has a total on each row, or a row of totals.
  const text = rowText(row);
  const isTable = /\d ?%/.test(text) || (text.match(MONEY) ?? []).length > 2;
  return isTable && !/gst|vat|tax/i.test(text) ? 'tip' : role;
}

/** A label can also stand above its amount, as on invoices, or be set off by a curl in the paper. */
function headingOf(run: ReadRun, above: ReadRun[] = []): string | undefined {
  const heading =
    above.find(other => overlap(other, run) > 0) ??
    (above.length === 1 ? above[0] : undefined);
  return heading && !/\d[.,]\d\d/.test(heading.text) ? heading.text : undefined;
}

/** Every sum of money, in reading order, with what its label says that it is. */
export function amountsOf(rows: ReadRun[][]): Amount[] {
  return rows.flatMap((row, index) => {
    let pending = '';
    return row.flatMap((run, column) => {
      let from = 0;
      const amounts = [...run.text.matchAll(MONEY)].map((match): Amount => {
        const before = run.text.slice(from, match.index);
        from = match.index + match[0].length;
        const own = pending + before;
        pending = '';
        const label =
          /[a-z]{3}/i.test(own) || column > 2
            ? own
            : (headingOf(run, rows[index - 1]) ?? own);
        const role = roleOf(label, row);
        const units = match[1] ?? match[3]!;
        const isAmbiguous =
          units.includes(' ') && !CURRENCY.test(own) && match[0].at(-3) !== ',';
        const digits =
          isAmbiguous && role === 'item' ? units.split(' ').at(-1)! : units;
        return {
          cents:
            Number(digits.replace(/\D/g, '')) * 100 + Number(match[2] ?? 0),
          isNegative:
            /(?<![-\w] ?)-\$?$|\s-\$?$|\(\$?$/.test(before) ||
            /^(?:-(?!-)| ?CR\b)/.test(run.text.slice(from)),
          isAmbiguous,
          role,
          label,
          run,
          printed: match[0],
        };
      });
      pending += `${run.text.slice(from)} `;
      return amounts;
    });
  });
}
