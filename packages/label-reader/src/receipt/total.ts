import { sumBy, takeWhile, uniq } from 'es-toolkit';

import {
  type Found,
  legibility,
  NOT_FOUND,
  type ReadRun,
} from '../pdf/scanned-text';
import { rowText } from '../pdf/text-run';

import { type Amount, amountsOf, type Role } from './amounts';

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

const SURE = 0.95;
const DOUBTFUL = 0.45;

const isTotal = ({ role }: Amount): boolean =>
  role === 'total' || role === 'final';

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
      // A payment, an older debt or another total ends the sum.
      if (
        ['change', 'cash', 'paid', 'carried', 'total', 'final'].includes(
          step.role,
        )
      )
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
function scorerFor(amounts: Amount[], sums: Sum[]): (cents: number) => number {
  const of = (...roles: Role[]): number[] =>
    amounts
      .filter(({ role, cents }) => roles.includes(role) && cents > 0)
      .map(amount => amount.cents);
  const totals = new Set(of('total', 'final'));
  const owed = new Set(of('total', 'final', 'due'));
  const given = new Set(of('cash', 'paid'));
  const [changes, payments] = [of('change'), of('deposit', 'paid')];
  const [subtotals, asides] = [of('subtotal'), of('aside')];
  const carried = of('carried');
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
    if (sums.some(({ start, end }) => start.cents === cents && isTotal(end)))
      score -= 5;
    if (changes.some(change => given.has(cents + change))) score += 4;
    if (changes.some(change => owed.has(cents - change))) score -= 4;
    // What is left after a deposit is not what the job cost.
    if (payments.some(paid => totals.has(cents + paid)) && !roles.has('total'))
      score -= 4;
    // Nor is what earlier bills add to it.
    if (carried.some(debt => totals.has(cents - debt))) score -= 4;
    if (subtotals.some(subtotal => subtotal > cents * 2)) score -= 2;
    // Savings have a total of their own, which nobody pays.
    if (asides.includes(cents) && given.size > 0 && !given.has(cents))
      score -= 3;
    return score;
  };
}

/** The last subtotal with the taxes printed under it, if it has any. */
function taxedSubtotal(amounts: Amount[]): number | undefined {
  const at = amounts.findLastIndex(
    ({ role }, i) => role === 'subtotal' && amounts[i + 1]?.role === 'tax',
  );
  const subtotal = amounts[at];
  if (!subtotal) return undefined;
  const taxes = takeWhile(amounts.slice(at + 1), ({ role }) => role === 'tax');
  // A tax's line can name what is taxed, and a last one can sum the others.
  const added = taxes.filter(
    ({ cents, label }, i) =>
      cents < subtotal.cents / 2 && !(i > 0 && /total/i.test(label)),
  );
  return subtotal.cents + sumBy(added, tax => tax.cents);
}

/** Whether the receipt's own sums arrive at an amount, or a clear label names it and nothing speaks against that. */
function isBorneOut(
  printings: Amount[],
  amounts: Amount[],
  sums: Sum[],
): boolean {
  const best = printings[0]!;
  const { cents } = best;
  const of = (...roles: Role[]): Amount[] =>
    amounts.filter(amount => roles.includes(amount.role) && amount.cents > 0);
  const isSum =
    sums.some(({ end }) => end.cents === cents) ||
    of('change').some(change =>
      of('cash', 'paid').some(given => given.cents === cents + change.cents),
    );
  // A balance leaves out what was paid before.
  const isRest =
    !printings.some(isTotal) &&
    best.role === 'due' &&
    of('deposit', 'paid').some(
      paid =>
        paid.cents !== cents &&
        /deposit|pay|paid/i.test(paid.label) &&
        amounts.indexOf(paid) < amounts.indexOf(best),
    );
  if (isRest) return false;
  if (isSum) return true;
  if (best.isAmbiguous || !(isTotal(best) || best.role === 'due')) return false;
  if (printings.length > 1 || !best.run.line) return true;
  // Read once, from a picture, and at odds with the lines above it: some digit is misread.
  const taxed = taxedSubtotal(amounts);
  return !taxed || taxed === cents;
}

const REFUND_TITLE =
  /^\W*(?:refund|return|credit (?:memo|note))(?: receipt)?\W*$/i;

export function findTotal(rows: ReadRun[][]): Found<number> {
  const amounts = amountsOf(rows).slice(-MAX_AMOUNTS);
  const sums = sumsOf(amounts);
  const scoreOf = scorerFor(amounts, sums);
  const candidates = amounts.filter(
    ({ cents, role }) =>
      cents > 0 && !['aside', 'carried', 'change', 'tip'].includes(role),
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
    rows.some(row => REFUND_TITLE.test(rowText(row)));
  const sign = isRefund ? -1 : 1;
  const isSure =
    best.score >= SURE_SCORE &&
    best.score - (second?.score ?? 0) >= SURE_LEAD &&
    isBorneOut(printings, amounts, sums);
  const isConfirmed = printings.length > 1 || best.score > WEIGHTS.final!;
  const worked = isSure ? undefined : taxedSubtotal(amounts);
  // Where the total itself is torn off or blacked out, the sum is the better guess.
  const isGuess = worked !== undefined && best.score < WEIGHTS.paid!;
  const [cents = best.cents, ...alternatives] = uniq([
    ...(isGuess ? [worked] : []),
    best.cents,
    ...(worked ? [worked] : []),
    ...ranked.filter(({ score }) => score >= 2).map(other => other.cents),
  ]);
  return {
    value: sign * cents,
    confidence: Math.min(
      isSure ? SURE : DOUBTFUL,
      isConfirmed ? 1 : legibility(run, printed) ** 2,
    ),
    alternatives: alternatives.slice(0, 2).map(other => sign * other),
    run,
  };
}
