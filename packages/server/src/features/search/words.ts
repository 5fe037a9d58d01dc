// The shared way of matching, in PostgreSQL's notation. No term holds a character that needs escaping.
import { type SQL, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { type Condition, spell } from '@home-equipment/data/search/query';
import { termsOf } from '@home-equipment/data/search/terms';

/** A tsvector takes a megabyte at most, which no printed page comes near. */
const MAX_CHARACTERS = 200_000;

/** A page's tsvector. Its words have positions, by which `ts_rank` counts them and sees which stand close. */
export function wordsOfPage(text: string): string {
  const { words, fragments } = termsOf([text.slice(0, MAX_CHARACTERS)]);
  const all = [
    ...words.map((term, at) => `${term}:${at + 1}A `),
    ...uniq(fragments).map(term => `${term} `),
  ].join('');
  return all.slice(0, all.lastIndexOf(' ', MAX_CHARACTERS) + 1);
}

export function tsqueryOf(condition: Condition): SQL {
  const text = spell<string>(condition, {
    term: (term, isWhole) => (isWhole ? term : `${term}:*`),
    all: parts => `(${parts.join(' & ')})`,
    any: parts => `(${parts.join(' | ')})`,
  });
  return sql`${text}::tsquery`;
}
