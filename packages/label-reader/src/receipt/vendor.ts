import { plainCode } from '@home-equipment/data/words';

import { editDistance, similarity } from '../nameplate/similarity';
import {
  type Found,
  legibility,
  NOT_FOUND,
  type ReadRun,
} from '../pdf/scanned-text';
import { overlap, rowText } from '../pdf/text-run';

import {
  chainCalled,
  CHAINS,
  domainsOf,
  matchesDomain,
  payeesOf,
} from './vendor-clues';

const GREETING =
  /^\W*(?:welcome\s*to|thank\s*you\s*for\s*(?:shopping|choosing|visiting|dining)\s*(?:at|with)?|sold\s*by:?|from:)\s*/i;
const NOT_A_NAME =
  /invoice|receipt|^\W*(?:welcome|thank|order|estimate|statement|customer|merchant|copy|duplicate|cash|sale\b|table|server|guest|check|date|page|store\b|tel|phone|fax|paid|us\W*$|dine|take ?out|to ?go)|\byour?\b|copy\W*$|details\W*$|rewards|\?|survey|feedback|chance|www\.|\.com|@|\d[.:]\d\d|\d{3}\W{1,2}\d{4}|\d\/\d|\b[A-Z]{2},? ?\d{5}|\bqty\b|^\W*(?:due|terms|total|subtotal|amount|balance|description|subject|sent|logo|quote|bill ?to|ship ?to|work ?order|lic(?:ense)?)\b|^(?:back|help)$/i;
const COMPANY = /(?:\b(?:inc|llc|ltd|corp|co)|sdn\W*bhd|s\/b)\b/i;
const TRADE =
  /hardware|supply|plumbing|heating|cooling|hvac|electric|appliance|roofing|lumber|services|mechanical|trading|enterprise|market|restaurant|construction|contracting|remodeling|refrigeration|conditioning|handyman|repair/i;
const CUSTOMER =
  /^(?:bill(?:ed)?|ship|sold) ?to\b|^(?:customer|service address)/i;
const LEGAL_FORM = /[\s,.]*(?:\b(?:inc|llc|ltd)\b|s[dio]n\W*bh\w?).*$/i;
const STREET =
  /^\d+ ?\w.* ?(?:st|street|ave|avenue|rd|road|blvd|dr|drive|hwy|way)\b/i;
const TOWN = /[a-z],? [A-Z]{2}$/;
const TRADE_WORDS = TRADE.source.split('|').filter(word => word.length > 6);
const HEAD_ROWS = 9;

const isName = (text: string): boolean =>
  /\p{L}{3}/u.test(text) &&
  text.length <= 60 &&
  !NOT_A_NAME.test(text) &&
  !STREET.test(text);

const withoutLegalForm = (name: string): string =>
  name.replace(LEGAL_FORM, '') || name;

/** Mends a long trade word that has one letter misread. */
function mend(name: string): string {
  return name.replace(/[a-z\d]{7,}/gi, word => {
    const letters = [...word.toLowerCase()];
    const known = TRADE_WORDS.find(
      trade =>
        trade.length === letters.length &&
        letters.filter((letter, i) => letter !== trade[i]).length === 1,
    );
    if (!known) return word;
    return word === word.toUpperCase()
      ? known.toUpperCase()
      : known.charAt(0).toUpperCase() + known.slice(1);
  });
}

/** The name in a closing "Thank you for shopping at…", if it is the one read above. Plain print reads better than a logo. */
function signOffName(name: string, foot: ReadRun[][]): string | undefined {
  return foot
    .map(rowText)
    .filter(text => GREETING.test(text))
    .map(text => text.replace(GREETING, '').replace(/[!. ]+$/, ''))
    .find(
      text =>
        similarity(text, name) === 1 ||
        (text.length > name.length && similarity(text, name) >= 0.7),
    );
}

export function findVendor(rows: ReadRun[][]): Found {
  const heights = rows
    .flat()
    .map(run => run.height)
    .sort((a, b) => a - b);
  const usualHeight = heights[heights.length >> 1] ?? 1;
  const head = rows.slice(0, HEAD_ROWS);
  const customer = head.flat().find(run => CUSTOMER.test(run.text));
  const domains = domainsOf(rows);
  const payees = payeesOf(rows).map(({ text }) =>
    plainCode(withoutLegalForm(text)),
  );
  /** Whether the receipt gives the name again, as its web address or as whom to pay. */
  const isEchoed = (name: string): boolean => {
    const bare = withoutLegalForm(name);
    return (
      payees.includes(plainCode(bare)) ||
      domains.some(domain => matchesDomain(bare, domain))
    );
  };
  const names = head
    .flatMap((row, index) => {
      // Large print is often found a word at a time.
      const isOneName = row.every(
        (run, i) =>
          i === 0 || run.x - row[i - 1]!.x - row[i - 1]!.width < run.height,
      );
      return (isOneName ? [{ ...row[0]!, text: rowText(row) }] : row).map(
        run => ({ run, index }),
      );
    })
    .filter(
      ({ run }) =>
        !customer ||
        run.y < customer.y ||
        Math.abs(run.x - customer.x) > 3 * run.height,
    )
    .map(({ run, index }) => {
      const value = mend(run.text)
        .replace(GREETING, '')
        .replace(
          /\s*(?:store\s*)?(?:#|- )\s*\d.*$|\s*\(\d{5,}.*$|^[^\w(]+|[^\w).]+$/gi,
          '',
        );
      const score =
        2 * Math.min(1.8, run.height / usualHeight) -
        0.7 * index +
        (COMPANY.test(value) ? 2.5 : 0) +
        (TRADE.test(value) ? 1.5 : 0) +
        (GREETING.test(run.text) ? 2 : 0) +
        (isEchoed(value) ? 3 : 0) -
        (TOWN.test(value) && !COMPANY.test(value) ? 3 : 0) +
        (rows[index + 1]?.some(
          below => STREET.test(below.text) && overlap(below, run) > 0,
        )
          ? 0.7
          : 0) -
        // A name's second line starts with its trade or legal form.
        (value.search(TRADE) === 0 || value.search(COMPANY) === 0 ? 4 : 0) -
        (/\d{3}/.test(value) ? 2.5 : 0) -
        (/^[a-z]/.test(value) ? 1 : 0) -
        (value.length < 5 ? 1.5 : 0) -
        10 * (1 - (run.line?.confidence ?? 1));
      return { value, score, run };
    })
    .filter(({ value }) => isName(value))
    .sort((a, b) => b.score - a.score);
  // A logo gives a fragment of the name, which plain print below it often gives whole.
  const fragment = names[0]?.value.toLowerCase() ?? '';
  const best =
    names.find(
      ({ value }) =>
        value.length > fragment.length &&
        value.toLowerCase().includes(fragment) &&
        !/\d/.test(value),
    ) ?? names[0];
  const others = names.filter(name => name !== best);
  // A contractor's invoice can mention the shop where parts were bought.
  const isFirm =
    best !== undefined && (COMPANY.test(best.value) || TRADE.test(best.value));
  for (const [value, pattern] of CHAINS) {
    const run = (isFirm ? head : rows)
      .flat()
      .find(({ text }) => pattern.test(text));
    if (!run) continue;
    // Far down, beside another name in large print, it may be only an advertisement.
    const isRival =
      best !== undefined &&
      !head.flat().includes(run) &&
      best.run.height > 1.4 * usualHeight &&
      (best.run.line?.confidence ?? 1) > 0.9 &&
      editDistance(plainCode(best.value), plainCode(value), true) >
        best.value.length / 2;
    return isRival
      ? { value, confidence: 0.5, alternatives: [best.value], run }
      : { value, confidence: 0.9, run };
  }
  // A name that is only in the logo still stands where the invoice asks for payment.
  const payee = payeesOf(rows).find(({ text }) => isName(text));
  if (payee && !(best && (isEchoed(best.value) || isFirm)))
    return {
      value: withoutLegalForm(payee.text),
      confidence: 0.5,
      alternatives: best ? [best.value] : [],
      run: payee,
    };
  if (!best) return NOT_FOUND;
  const read = withoutLegalForm(best.value);
  const confirmed =
    chainCalled(read) ??
    signOffName(read, rows.slice(HEAD_ROWS)) ??
    (domains.some(domain => plainCode(domain) === plainCode(read))
      ? read
      : undefined);
  // A logo of several lines, or a name that wraps, is more than the line that was picked.
  const lineAbove = others.find(
    ({ run }) =>
      Math.min(run.height, best.run.height) > 1.4 * usualHeight &&
      run.y < best.run.y &&
      best.run.y - run.y < 1.5 * run.height,
  );
  const whole =
    lineAbove &&
    overlap(lineAbove.run, best.run) > 0 &&
    !read.includes(lineAbove.value)
      ? `${lineAbove.value} ${read}`
      : read;
  const isSure =
    !lineAbove &&
    best.score > 1.5 &&
    best.score - (others[0]?.score ?? 0) > 0.5;
  return {
    value: confirmed ?? whole,
    confidence: confirmed
      ? 0.9
      : Math.min(isSure ? 0.9 : 0.5, legibility(best.run, best.run.text) ** 2),
    alternatives: others.slice(0, 2).map(({ value }) => value),
    run: best.run,
  };
}
