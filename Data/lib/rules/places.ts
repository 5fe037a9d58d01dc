// An asset's place is free text. What stands before its first comma names the place; the rest is a spot in it.
import { memoize, sortBy, uniq, uniqBy } from 'es-toolkit';

import { derivedId } from '../ids';
import { plainWords } from '../words';

import { ascending, naturalKey } from './order';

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

/** Names a place in a screen's address, which holds no text of the user's. */
export const placeIdOf = (propertyId: string, key: string): string =>
  derivedId(propertyId, `place ${key}`);

/** By place, then by spot and title. What has no place comes last. */
export function sortByPlace<Item>(
  items: readonly Item[],
  describe: (item: Item) => { place: string; title: string },
): Item[] {
  const orderOf = memoize((place: string): string => {
    const key = placeKey(place);
    const spot = place.includes(',') ? spotKey(place) : '';
    return `${Number(!key)}${key}\n${spot}\n`;
  });
  const titleKey = memoize(naturalKey);
  return items
    .map(item => {
      const { place, title } = describe(item);
      return { item, order: orderOf(place) + titleKey(title) };
    })
    .sort((a, b) => ascending(a.order, b.order))
    .map(({ item }) => item);
}

type PlaceCounts = Partial<Record<string, number>>;

export interface Place {
  key: string;
  name: string;
  count: number;
}

/** The places in use, in order, each under its commonest spelling. `counts` has the assets for each text. */
export function listPlaces(counts: PlaceCounts): Place[] {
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

/** The places in use, and then the spots in them, in which each typed word starts a word. */
export function suggestPlaces(counts: PlaceCounts, typed: string): string[] {
  const spots = sortByPlace(Object.keys(counts), place => ({
    place,
    title: '',
  }));
  const wanted = plainWords(typed);
  return uniq([...listPlaces(counts).map(({ name }) => name), ...spots]).filter(
    text => {
      const words = plainWords(text);
      return (
        words.length > 0 &&
        wanted.every(start => words.some(word => word.startsWith(start)))
      );
    },
  );
}
