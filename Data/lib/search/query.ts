// What a person typed, as conditions on terms. SQLite, PostgreSQL and plain lists each spell the same conditions.
import { uniq, uniqBy } from 'es-toolkit';
import { stemmer } from 'stemmer';

import { plainWords } from '../words';

import { asPair, isPair, shortStartOf, splitText, termOf } from './terms';

const MAX_WORDS = 12;
const SHORTEST_STEM = 3;
/** A question's small words need not be in its answer. */
const OPTIONAL = new Set(
  plainWords(
    'an and are at by do does for from how in is it my of on or the to what when where with',
  ),
);

export type Condition =
  | { term: string; isWhole: boolean }
  | { all: Condition[] }
  | { any: Condition[] };

export interface SearchQuery {
  /** Closest first: the very words, side by side; the very words; the last one unfinished; any form of each. Empty where nothing was asked. */
  grades: Condition[];
  /** Every term that a match may begin with. */
  starts: string[];
}

export interface Spelling<Result> {
  term(term: string, isWhole: boolean): Result;
  all(parts: Result[]): Result;
  any(parts: Result[]): Result;
}

export function spell<Result>(
  condition: Condition,
  spelling: Spelling<Result>,
): Result {
  if ('term' in condition)
    return spelling.term(condition.term, condition.isWhole);
  return 'all' in condition
    ? spelling.all(condition.all.map(part => spell(part, spelling)))
    : spelling.any(condition.any.map(part => spell(part, spelling)));
}

const whole = (word: string): Condition => ({
  term: termOf(word),
  isWhole: true,
});

function begun(word: string): Condition {
  const start = shortStartOf(word);
  return start ? whole(start) : { term: termOf(word), isWhole: false };
}

function combine(kind: 'all' | 'any', parts: Condition[]): Condition {
  const distinct = uniqBy(parts, part => JSON.stringify(part));
  if (distinct.length === 1) return distinct[0] as Condition;
  return kind === 'all' ? { all: distinct } : { any: distinct };
}

/** How a word's other forms begin: "replacing" and "replace" with "replac". */
function stemOf(word: string): string {
  if (!/^[A-Z]+$/.test(word)) return word;
  // The stem of "battery" is "batteri".
  const stem = stemmer(word).toUpperCase().replace(/I$/, '');
  return stem.length >= SHORTEST_STEM ? stem : word;
}

/** The start of a word. "R410A" may be written apart too. */
function asTyped(word: string): Condition {
  const mayBePair = /\D\d/.test(word);
  return combine('any', [
    begun(word),
    ...(mayBePair ? [whole(asPair(word))] : []),
  ]);
}

/** A word in any form. "Self-cleaning" may be written apart too. */
function loosely(pieces: string[]): Condition {
  const word = pieces.join('');
  if (/\d/.test(word)) return asTyped(word);
  const stem = stemOf(word);
  const forms = word.startsWith(stem) ? [stem] : [word, stem];
  const apart = combine('all', pieces.map(stemOf).map(begun));
  return combine('any', [...forms.map(begun), apart]);
}

export function parseQuery(text: string): SearchQuery {
  const typed = splitText(text)
    .map(plainWords)
    .filter(pieces => pieces.length)
    .slice(0, MAX_WORDS);
  if (!typed.length) return { grades: [], starts: [] };
  const words = typed.map(pieces => pieces.join(''));
  const pairs = words.flatMap((word, at) => {
    const before = words[at - 1] ?? '';
    return isPair(before, word) ? asPair(before + word) : [];
  });
  const telling = typed.filter(pieces => !OPTIONAL.has(pieces.join('')));
  const asOneCode = words.join('');
  const loosest = combine('any', [
    combine('all', (telling.length ? telling : typed).map(loosely)),
    ...(words.length > 1 && /\d/.test(asOneCode) ? [begun(asOneCode)] : []),
  ]);
  const grades = [
    combine('all', [...pairs, ...words].map(whole)),
    combine('all', words.map(whole)),
    combine(
      'all',
      words.map((word, at) =>
        at < words.length - 1 ? whole(word) : asTyped(word),
      ),
    ),
    loosest,
  ];
  const starts = spell<string[]>(loosest, {
    term: term => [term],
    all: parts => parts.flat(),
    any: parts => parts.flat(),
  });
  return {
    grades: uniqBy(grades, grade => JSON.stringify(grade)),
    starts: uniq(starts),
  };
}
