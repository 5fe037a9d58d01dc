import {
  BRANDS,
  findBrand,
  sisterBrands,
} from '@home-equipment/equipment-catalog/brands';

const COMPANY_WORDS =
  /\b(?:inc|llc|ltd|co|corp|corporation|company|mfg|manufacturing|industries|electronics|appliances|usa|the|and)\b/g;
const CAPITALISED_PHRASE =
  /(?<!\p{L})(?:\p{L}*\p{Lu}[\p{L}'’]*(?:(?:[ .+&/-]+| and )(?=\p{Lu}))?)+/gu;
const JOINING_WORDS =
  /\b(?:an?|and|as|at|by|for|from|in|of|on|or|the|to|with)\b/g;
const LOWER_CASE_PHRASE = /(?<![^\s(/])\p{Ll}+(?: \p{Ll}+)*(?!\p{L})/gu;
const LOWER_CASE_BRANDS = BRANDS.map(({ name }) => name).filter(
  name => name === name.toLowerCase(),
);

/** "A. O. Smith Corp." -> ["a", "o", "smith"] */
function nameWords(name: string): string[] {
  return (
    name
      .normalize('NFD')
      .toLowerCase()
      .replace(/\p{M}|['’]s\b/gu, '')
      .replace(COMPANY_WORDS, '')
      .match(/[a-z]+/g) ?? []
  );
}

const plainName = (name: string): string => nameWords(name).join(' ');

/**
 * Brands are not marked in the feed, so these are kept as possible ones: every firm, every
 * capitalised phrase, and the known brands that their makers write in lower case.
 */
export function properNames(firms: string[], passages: string[]): string[] {
  const prose = [...firms, ...passages]
    .join(', ')
    .replace(/(?<![A-Z])[A-Z]*\d[A-Z\d-]*/g, ',');
  const phrases = new Set([
    ...firms,
    ...(prose.match(CAPITALISED_PHRASE) ?? []),
    ...LOWER_CASE_BRANDS.filter(name => prose.includes(name)),
  ]);
  const names = [...phrases].map(plainName);
  return [...new Set(names)].filter(name => name.length > 1);
}

/** Titles capitalise all but joining words, so a lone word in lower case is a name that is written so. */
export function lowerCaseNamesIn(title: string): string[] {
  const phrases =
    title.replace(JOINING_WORDS, ',').match(LOWER_CASE_PHRASE) ?? [];
  return phrases
    .filter(phrase => !phrase.includes(' '))
    .map(plainName)
    .filter(name => name.length > 1);
}

const LONGEST_BRAND_WORDS = 4;

/** Every run of whole words, joined, so that "Jenn-Air" finds "JennAir" but "GE" not "Genie". */
export function brandKeysIn(names: string[]): Set<string> {
  const keys = new Set<string>();
  for (const name of names) {
    const words = name.split(' ');
    words.forEach((_, start) => {
      let key = '';
      for (const word of words.slice(start, start + LONGEST_BRAND_WORDS)) {
        keys.add((key += word));
      }
    });
  }
  return keys;
}

/**
 * The names under which a recall can list a brand: its spellings, its parent maker and the
 * maker's other brands, since one unit is often sold under several with the same model number.
 */
export function brandKeysOf(name: string): string[] {
  const brand = findBrand(name);
  const family = brand ? sisterBrands(brand) : [];
  const names = [
    name,
    ...family.flatMap(sister => [sister.name, sister.maker, ...sister.aliases]),
  ];
  return [...new Set(names.map(each => nameWords(each).join('')))];
}

/** A brand's own spellings. */
export function ownKeysOf(name: string): string[] {
  const brand = findBrand(name);
  const names = [name, ...(brand ? [brand.name, ...brand.aliases] : [])];
  return [...new Set(names.map(each => nameWords(each).join('')))].filter(
    Boolean,
  );
}
