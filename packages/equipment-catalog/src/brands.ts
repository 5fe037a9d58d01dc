import { once } from 'es-toolkit';

import { plainCode } from '@home-equipment/data/words';

import { BRAND_FACTS } from './facts/brands';
import type { BrandFact } from './facts/shapes';
import { findPhrases, toPhrase } from './phrases';

export type Brand = Required<BrandFact>;

export interface BrandMention {
  brand: Brand;
  /** The catalogue's wording that was found. */
  matched: string;
  /** A company or domain may belong to the maker of a sister brand's unit. */
  via: 'name' | 'company' | 'domain';
  /** The wording is also an ordinary word or place, so it needs other evidence. */
  ordinaryWord: boolean;
}

const RUN_ON_FROM = 6;

export const BRANDS: Brand[] = BRAND_FACTS.map(fact => ({
  maker: fact.name,
  aliases: [],
  companies: [],
  domains: [],
  ordinaryWord: false,
  ...fact,
}));

const BRANDS_BY_NAME = new Map(BRANDS.map(brand => [brand.name, brand]));

const brandPhrases = once(() =>
  BRANDS.flatMap(brand => {
    const phrase = (matched: string, via: BrandMention['via']) => {
      const ordinaryWord = brand.ordinaryWord && matched === brand.name;
      const mention: BrandMention = { brand, matched, via, ordinaryWord };
      return toPhrase(matched, mention, ordinaryWord ? Infinity : RUN_ON_FROM);
    };
    return [
      ...[brand.name, ...brand.aliases].map(text => phrase(text, 'name')),
      ...brand.companies.map(text => phrase(text, 'company')),
      ...brand.domains.map(text => phrase(text, 'domain')),
    ];
  }),
);

const brandsByKey = once(
  () => new Map(brandPhrases().map(({ key, meaning }) => [key, meaning.brand])),
);

/** The brands that a plate or any other text mentions, the longest wording first. */
export function findBrandsInText(text: string): BrandMention[] {
  return findPhrases(text, brandPhrases()).map(phrase => phrase.meaning);
}

/** The brand that a name stands for, in any spelling, also with words after it ("Rheem Performance"). */
export function findBrand(name: string | null | undefined): Brand | undefined {
  if (!name) return undefined;
  const named = BRANDS_BY_NAME.get(name);
  if (named) return named;
  const words = name.split(/[\s,/-]+/, 8);
  for (let count = words.length; count > 0; count--) {
    const brand = brandsByKey().get(plainCode(words.slice(0, count).join('')));
    // "American Range" is not American, the water heater brand.
    if (brand)
      return brand.ordinaryWord &&
        count === 1 &&
        words.length > 1 &&
        !namesItsLine(words)
        ? undefined
        : brand;
  }
  return undefined;
}

const TRADE_WORDS =
  /^(?:corp(?:oration)?|co(?:mpany)?|inc|ltd|llc|hvac|heating|air|water|appliances?)\.?$|^$/i;

function namesItsLine(words: string[]): boolean {
  return TRADE_WORDS.test(words[1] ?? '');
}

/** The brand and the others of its parent maker. */
export function sisterBrands(brand: Brand): Brand[] {
  return BRANDS.filter(other => other.maker === brand.maker);
}
