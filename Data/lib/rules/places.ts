// An asset's place is free text. What stands before its first comma names the place; the rest is a spot in it.
import { sortBy, uniqBy } from 'es-toolkit';

import { plainWords } from '../words';

import { naturalKey } from './order';

const WORDS_FOR_UNIT = ['UNIT', 'APT', 'APARTMENT'];

/** "Unit 2" of "Unit 2, attic". */
export function placeName(place: string): string {
  return place.split(',')[0]!.trim();
}

/** Equal for "Unit 2", "apt. 2" and "#2", and in the order in which people count. */
export function spotKey(place: string): string {
  const words = plainWords(place.replace(/(\p{L})(\d)/gu, '$1 $2'));
  const isUnit = words.length > 1 && WORDS_FOR_UNIT.includes(words[0]!);
  const isNumbered = isUnit || /^(?:\d+[A-Z]?|[A-Z])$/.test(words[0] ?? '');
  return naturalKey(
    [...(isNumbered ? ['unit'] : []), ...words.slice(Number(isUnit))].join(' '),
  );
}

/** Shared by every spot in one place. Empty where no place is given. */
export function placeKey(place: string): string {
  return spotKey(placeName(place));
}

/** By place, then by spot and title. What has no place comes last. */
export function sortByPlace<Item extends object>(
  items: readonly Item[],
  describe: (item: Item) => { place: string; title: string },
): Item[] {
  const keyed = items.map(item => {
    const { place, title } = describe(item);
    const key = placeKey(place);
    const order = [Number(!key), key, spotKey(place), naturalKey(title)];
    return { item, order: order.join('\n') };
  });
  return sortBy(keyed, ['order']).map(({ item }) => item);
}

export interface Place {
  key: string;
  name: string;
  count: number;
}

/** The places in use, in order, each under its commonest spelling. `counts` has the assets for each text. */
export function listPlaces(counts: Partial<Record<string, number>>): Place[] {
  const spellings = Object.entries(counts)
    .map(([text, count = 0]) => ({
      key: placeKey(text),
      name: placeName(text),
      count,
    }))
    .filter(({ key }) => key)
    .sort((a, b) => b.count - a.count);
  const totals = new Map<string, number>();
  for (const { key, count } of spellings)
    totals.set(key, (totals.get(key) ?? 0) + count);
  return sortBy(
    uniqBy(spellings, ({ key }) => key),
    ['key'],
  ).map(place => ({ ...place, count: totals.get(place.key)! }));
}
