import { plainKey } from '@home-equipment/equipment-catalog';

import { editDistance, similarity } from '../nameplate/similarity';
import {
  type Found,
  legibility,
  NOT_FOUND,
  type ReadRun,
} from '../pdf/scanned-text';
import { overlap, rowText } from '../pdf/text-run';

/** Chains whose name is a logo that reads badly, known also by their address on the web. */
const CHAINS: [string, RegExp][] = [
  ['The Home Depot', /home ?depot|how ?doers|more ?saving\W*more ?doing/i],
  ["Lowe's", /\blowe'?s(?:\b|home)/i],
  ['Menards', /\bmenards/i],
  ['Harbor Freight Tools', /harbor ?freight/i],
  ['Tractor Supply Co.', /tractor ?supply/i],
  ['Walmart', /\bwal[-* ]?mart/i],
  ['Costco', /\bcostco/i],
  ['Best Buy', /\bbest ?buy(?:\.com| ?#)|welcome ?to ?best ?buy/i],
  ['Target', /target\.com|expect ?more\W*pay ?less/i],
  ['Amazon', /\bamazon\.com/i],
  ['SupplyHouse', /\bsupplyhouse\.com/i],
];
const GREETING =
  /^\W*(?:welcome\s*to|thank\s*you\s*for\s*(?:shopping|choosing|visiting|dining)\s*(?:at|with)?|sold\s*by:?|from:)\s*/i;
const NOT_A_NAME =
  /invoice|receipt|^\W*(?:welcome|thank|order|estimate|statement|customer|merchant|copy|duplicate|cash|sale\b|table|server|guest|check|date|page|store\b|tel|phone|fax|paid|us\W*$|dine|take ?out|to ?go)|\byour?\b|copy\W*$|details\W*$|rewards|\?|survey|feedback|chance|www\.|\.com|@|\d[.:]\d\d|\d{3}\W{1,2}\d{4}|\d\/\d|\b[A-Z]{2},? ?\d{5}|\bqty\b|^(?:back|help)$/i;
const COMPANY = /(?:\b(?:inc|llc|ltd|corp|co)|sdn\W*bhd|s\/b)\b/i;
const TRADE =
  /hardware|supply|plumbing|heating|cooling|hvac|electric|appliance|roofing|lumber|services|mechanical|trading|enterprise|market|restaurant/i;
const CUSTOMER =
  /^(?:bill(?:ed)?|ship|sold) ?to\b|^(?:customer|service address)/i;
const LEGAL_FORM = /[\s,.]*(?:\b(?:inc|llc|ltd)\b|s[dio]n\W*bh\w?).*$/i;
const STREET =
  /^\d+ ?\w.* ?(?:st|street|ave|avenue|rd|road|blvd|dr|drive|hwy|way)\b/i;
const TRADE_WORDS = TRADE.source.split('|').filter(word => word.length > 6);
const HEAD_ROWS = 9;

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

/** The chain whose logo was read as `name`: a long one may have a letter wrong or an emblem beside it. */
function chainCalled(name: string): string | undefined {
  const read = plainKey(name);
  return CHAINS.map(([chain]) => chain).find(chain => {
    const key = plainKey(chain);
    return editDistance(key, read) <= (key.length > 5 ? 1 : 0);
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
    .filter(
      ({ value }) =>
        /\p{L}{3}/u.test(value) &&
        value.length <= 60 &&
        !NOT_A_NAME.test(value) &&
        !STREET.test(value),
    )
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
    if (run) return { value, confidence: 0.9, run };
  }
  if (!best) return NOT_FOUND;
  const read = best.value.replace(LEGAL_FORM, '') || best.value;
  const confirmed =
    chainCalled(read) ?? signOffName(read, rows.slice(HEAD_ROWS));
  // A logo of several lines, or a name that wraps, is more than the line that was picked.
  const isFragment = others.some(
    ({ run }) =>
      Math.min(run.height, best.run.height) > 1.4 * usualHeight &&
      run.y < best.run.y &&
      best.run.y - run.y < 1.5 * run.height,
  );
  const isSure =
    !isFragment &&
    best.score > 1.5 &&
    best.score - (others[0]?.score ?? 0) > 0.5;
  return {
    value: confirmed ?? read,
    confidence: confirmed
      ? 0.9
      : Math.min(isSure ? 0.9 : 0.5, legibility(best.run, best.run.text) ** 2),
    alternatives: others.slice(0, 2).map(({ value }) => value),
    run: best.run,
  };
}
