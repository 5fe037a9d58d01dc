import {
  type Found,
  legibility,
  NOT_FOUND,
  type ReadRun,
} from '../pdf/scanned-text';
import { overlap, rowText } from '../pdf/text-run';

type Role =
  | 'final'
  | 'total'
  | 'due'
  | 'subtotal'
  | 'tax'
  | 'paid'
  | 'cash'
  | 'change'
  | 'deposit'
  | 'tip'
  | 'aside'
  | 'item';

interface Amount {
  cents: number;
  isNegative: boolean;
  role: Role;
  label: string;
  run: ReadRun;
  printed: string;
}

const MONEY =
  /(?<![\d.,/])(\d{1,3}(?:,\d{3})+|\d{0,6}) ?[.,] ?(\d\d)(?![\d%/]| %|[.,:]\d)|(?<=\$ ?)(\d{1,3}(?:,\d{3})*|\d{1,6})(?![\d.,]| \d)/g;
const TOTAL = 't[o0a]?ta?[l1i]';
/** Tried in order on a label in lower case without its spaces, which OCR often drops. */
const ROLES: [Role, RegExp][] = [
  [
    'aside',
    /saving|saved|points|reward|suggest|remaining|(?:card|gift|previous|prior)bal|ytd|spend|yeartodate/,
  ],
  [
    'subtotal',
    new RegExp(
      `s[uo]b\\W?t|${TOTAL}.*(?:excl|before)|(?:items?|merchandise|parts|labou?r|materials?|line)${TOTAL}|taxable`,
    ),
  ],
  ['change', /change|cashback/],
  [
    'final',
    new RegExp(
      `(?:grand|order|invoice|nett?|rounded|final|refund|job)${TOTAL}|${TOTAL}.*(?:incl|payable|round|charged|refund|after)`,
    ),
  ],
  [
    'aside',
    new RegExp(`disc|coupon|round|${TOTAL}(?:items?|qty|quantity|number)`),
  ],
  ['tax', /tax|gst|hst|pst|vat/],
  ['tip', /tip|gratuity|%/],
  ['deposit', /deposit|downpayment|payments|credits|prepaid/],
  ['cash', /cash(?!ier)|tender/],
  ['due', /due|balance|topay|payable/],
  ['total', new RegExp(`${TOTAL}|^(?:o?t)?al\\b`)],
  [
    'paid',
    /visa|master|amex|discover|debit|credit|card|payment|paid|amount|charge$|purchase/,
  ],
];
const WEIGHTS: Partial<Record<Role, number>> = {
  final: 7,
  total: 5,
  due: 4,
  paid: 2.5,
  cash: 0.5,
  subtotal: 0.5,
};
const SURE_SCORE = 4;
const SURE_LEAD = 1.5;
/** Of a longer list, the end has the total. */
const MAX_AMOUNTS = 1000;

function roleOf(label: string): Role {
  const squeezed = label.toLowerCase().replace(/\s/g, '');
  return ROLES.find(([, pattern]) => pattern.test(squeezed))?.[0] ?? 'item';
}

function amountsOf(rows: ReadRun[][]): Amount[] {
  return rows.flatMap((row, index) => {
    let label = '';
    return row.flatMap(run => {
      let from = 0;
      const amounts = [...run.text.matchAll(MONEY)].map((match): Amount => {
        const before = run.text.slice(from, match.index);
        from = match.index + match[0].length;
        // A label can also stand above its amount, as on invoices, or be set off by a curl in the paper.
        const above = rows[index - 1] ?? [];
        const heading =
          above.find(other => overlap(other, run) > 0) ??
          (above.length === 1 ? above[0] : undefined);
        const own = label + before;
        const named =
          /[a-z]{3}/i.test(own) ||
          row.indexOf(run) > 2 ||
          !heading ||
          /\d[.,]\d\d/.test(heading.text)
            ? own
            : heading.text;
        label = '';
        return {
          cents:
            Number((match[1] ?? match[3]!).replaceAll(',', '')) * 100 +
            Number(match[2] ?? 0),
          isNegative:
            /(?<![-\w] ?)-\$?$|\s-\$?$|\(\$?$/.test(before) ||
            /^(?:-(?!-)| ?CR\b)/.test(run.text.slice(from)),
          role:
            /\d ?%/.test(rowText(row)) &&
            roleOf(named) === 'total' &&
            !/gst|vat/i.test(rowText(row))
              ? 'tip'
              : roleOf(named.slice(-40)),
          label: named,
          run,
          printed: match[0],
        };
      });
      label += `${run.text.slice(from)} `;
      return amounts;
    });
  });
}

interface Sum {
  start: Amount;
  end: Amount;
}

/** Where a subtotal or total, plus the few amounts after it, makes an amount printed just below them. */
function sumsOf(amounts: Amount[]): Sum[] {
  return amounts.flatMap((start, i) => {
    if (!['subtotal', 'total', 'final'].includes(start.role)) return [];
    let sum = start.cents;
    return amounts.slice(i + 1, i + 7).flatMap((step, n) => {
      // A payment or another total ends the sum.
      if (['change', 'cash', 'paid', 'total', 'final'].includes(step.role))
        sum = NaN;
      sum += step.isNegative === start.isNegative ? step.cents : -step.cents;
      const end = amounts
        .slice(i + n + 2, i + n + 5)
        .find(({ cents }) => cents === sum);
      return end && sum > start.cents ? [{ start, end }] : [];
    });
  });
}

/** Weighs amounts by their labels, and by whether the receipt's own sums arrive at them. */
function scorerFor(amounts: Amount[]): (cents: number) => number {
  const of = (...roles: Role[]): number[] =>
    amounts
      .filter(({ role, cents }) => roles.includes(role) && cents > 0)
      .map(amount => amount.cents);
  const sums = sumsOf(amounts);
  const totals = new Set(of('total', 'final'));
  const owed = new Set(of('total', 'final', 'due'));
  const given = new Set(of('cash', 'paid'));
  const [changes, payments] = [of('change'), of('deposit', 'paid')];
  const [subtotals, asides] = [of('subtotal'), of('aside')];
  return cents => {
    const roles = new Set(
      amounts.filter(amount => amount.cents === cents).map(({ role }) => role),
    );
    const [top = 0, ...rest] = [...roles]
      .map(role => WEIGHTS[role] ?? 0)
      .sort((a, b) => b - a);
    let score =
      top + rest.reduce((sum, weight) => sum + Math.min(2, weight), 0);
    if (sums.some(({ end }) => end.cents === cents)) score += 3.5;
    // A total that a fee or a tip raises to a later total was a step on the way.
    if (
      sums.some(
        ({ start, end }) =>
          start.cents === cents && ['total', 'final'].includes(end.role),
      )
    )
      score -= 5;
    if (changes.some(change => given.has(cents + change))) score += 4;
    if (changes.some(change => owed.has(cents - change))) score -= 4;
    // What is left after a deposit is not what the job cost.
    if (payments.some(paid => totals.has(cents + paid)) && !roles.has('total'))
      score -= 4;
    if (subtotals.some(subtotal => subtotal > cents * 2)) score -= 2;
    // Savings have a total of their own, which nobody pays.
    if (asides.includes(cents) && given.size > 0 && !given.has(cents))
      score -= 3;
    return score;
  };
}

export function findTotal(rows: ReadRun[][]): Found<number> {
  const amounts = amountsOf(rows).slice(-MAX_AMOUNTS);
  const scoreOf = scorerFor(amounts);
  const candidates = amounts.filter(
    ({ cents, role }) =>
      cents > 0 && !['aside', 'change', 'tip'].includes(role),
  );
  const ranked = [...new Set(candidates.map(({ cents }) => cents))]
    .map(cents => ({ cents, score: scoreOf(cents) }))
    .sort((a, b) => b.score - a.score || b.cents - a.cents);
  const [best, second] = ranked;
  if (!best) return NOT_FOUND;
  const printings = candidates
    .filter(({ cents }) => cents === best.cents)
    .sort((a, b) => (WEIGHTS[b.role] ?? 0) - (WEIGHTS[a.role] ?? 0));
  const { run, printed, isNegative, label } = printings[0]!;
  const isRefund =
    isNegative ||
    /refund/i.test(label) ||
    rows.some(row =>
      /^\W*(?:refund|return|credit (?:memo|note))(?: receipt)?\W*$/i.test(
        rowText(row),
      ),
    );
  const sign = isRefund ? -1 : 1;
  const isSure =
    best.score >= SURE_SCORE && best.score - (second?.score ?? 0) >= SURE_LEAD;
  const isConfirmed = printings.length > 1 || best.score > WEIGHTS.final!;
  return {
    value: sign * best.cents,
    confidence: Math.min(
      isSure ? 0.95 : 0.45,
      isConfirmed ? 1 : legibility(run, printed) ** 2,
    ),
    alternatives: ranked
      .slice(1, 3)
      .filter(({ score }) => score >= 2)
      .map(({ cents }) => sign * cents),
    run,
  };
}
