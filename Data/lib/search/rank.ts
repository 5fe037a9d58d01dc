import { parseQuery, type SearchQuery, spell, type Spelling } from './query';
import { type SearchedField, searchTextOf } from './terms';

export interface Ranked<Item> {
  item: Item;
  /** Lower is better. The whole part is the grade of the match, and the fraction grows with how late it stands. */
  rank: number;
}

/** Says how far into the text a condition is met, or Infinity. */
function placeIn(searchText: string): Spelling<number> {
  return {
    term(term, isWhole) {
      const at = searchText.indexOf(isWhole ? ` ${term} ` : ` ${term}`);
      return at < 0 ? Infinity : at;
    },
    all: places => Math.max(...places),
    any: places => Math.min(...places),
  };
}

/** Null where a text from `searchTextOf` does not match. */
export function rankOf(query: SearchQuery, searchText: string): number | null {
  if (!query.starts.some(start => searchText.includes(start))) return null;
  const spelling = placeIn(searchText);
  for (const [grade, condition] of query.grades.entries()) {
    const at = spell(condition, spelling);
    if (at < Infinity) return grade + at / (at + 1);
  }
  return null;
}

/** The items that match, best first. */
export function rankAll<Item>(
  query: SearchQuery,
  items: readonly Item[],
  textOf: (item: Item) => string,
): Ranked<Item>[] {
  return items
    .flatMap(item => {
      const rank = rankOf(query, textOf(item));
      return rank === null ? [] : { item, rank };
    })
    .sort((one, other) => one.rank - other.rank);
}

/** Filters a list that is in memory and keeps its order. With nothing typed, every item stays. */
export function matching<Item>(
  items: readonly Item[],
  typed: string,
  fieldsOf: (item: Item) => SearchedField[],
): Item[] {
  const query = parseQuery(typed);
  if (!query.grades.length) return [...items];
  return items.filter(
    item => rankOf(query, searchTextOf(fieldsOf(item))) !== null,
  );
}

/** The term by which a query finds this one word of a text, if it does. */
export function foundBy(query: SearchQuery, word: string): string | undefined {
  const searchText = searchTextOf([word]);
  return query.starts.find(start => searchText.includes(` ${start}`));
}
