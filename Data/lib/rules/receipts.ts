import type { Asset } from '../entities/asset';
import type { Receipt, TaxCategory } from '../entities/receipt';
import { plainCode, plainWords } from '../words';

type Purchase = Pick<Receipt, 'vendor' | 'date' | 'totalCents'>;

function plainVendor(vendor: string): string {
  return plainCode(vendor.replace(/^\s*the\s/i, ''));
}

/** The same day and total at one vendor, whose name may be shortened: "Ace" and "ACE Hardware". */
export function isSamePurchase(a: Purchase, b: Purchase): boolean {
  if (a.date !== b.date || a.totalCents !== b.totalCents) return false;
  const [one, other] = [plainVendor(a.vendor), plainVendor(b.vendor)];
  return !!one && !!other && (one.startsWith(other) || other.startsWith(one));
}

// In order: a repair invoice also lists parts.
const CATEGORY_WORDS: [TaxCategory, RegExp][] = [
  ['utilities', /\b(kwh|therms|meter read\w*|utilities|utility bill)\b/i],
  ['repairs', /\b(repair(s|ed)?|diagnos\w+|service call)\b/i],
  [
    'cleaning_maintenance',
    /\b(cleaning|maintenance|tune.?up|inspection|mowing|pest control|snow removal)\b/i,
  ],
  ['repairs', /\blabou?r\b/i],
  ['supplies', /\b(hardware|lumber|suppl(y|ies)|filters?|bulbs?|paint)\b/i],
];

export function suggestCategory(text: string): TaxCategory | null {
  return CATEGORY_WORDS.find(([, words]) => words.test(text))?.[0] ?? null;
}

// A shorter code turns up by chance among prices and item numbers.
const SHORTEST_CODE = 6;

export interface AssetClues extends Pick<Asset, 'id' | 'systemType'> {
  /** Its model, serial and part numbers. */
  codes: string[];
}

/** The one asset whose code, or else whose type, the receipt names. Null where several fit. */
export function suggestAsset(
  text: string,
  assets: AssetClues[],
): string | null {
  const lines = text.split('\n').map(plainCode);
  const wordsOf = (words: string): string => ` ${plainWords(words).join(' ')} `;
  const words = wordsOf(text);
  const byCode = assets.filter(({ codes }) =>
    codes
      .map(plainCode)
      .filter(code => code.length >= SHORTEST_CODE && /\d/.test(code))
      .some(code => lines.some(line => line.includes(code))),
  );
  const fitting = byCode.length
    ? byCode
    : assets.filter(
        ({ systemType }) => systemType && words.includes(wordsOf(systemType)),
      );
  return fitting.length === 1 ? (fitting[0]?.id ?? null) : null;
}
