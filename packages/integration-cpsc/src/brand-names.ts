import {
  findBrand,
  sisterBrands,
} from '@home-equipment/equipment-catalog/brands';

const COMPANY_WORDS =
  /\b(?:inc|llc|ltd|co|corp|corporation|company|mfg|manufacturing|industries|electronics|appliances|usa|the|and)\b/g;
const CAPITALISED_PHRASE =
  /(?<!\p{L})(?:\p{L}*\p{Lu}[\p{L}'’]*(?:(?:[ .+&/-]+| and )(?=\p{Lu}))?)+/gu;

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

/** Brands are not marked in the feed, so every capitalised phrase is kept as a possible one. */
export function properNames(passages: string[]): string[] {
  const prose = passages
    .join(', ')
    .replace(/(?<![A-Z])[A-Z]*\d[A-Z\d-]*/g, ',');
  const phrases = new Set(prose.match(CAPITALISED_PHRASE));
  const names = [...phrases].map(phrase => nameWords(phrase).join(' '));
  return [...new Set(names)].filter(name => name.length > 1);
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
