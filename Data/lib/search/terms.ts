// What a text is found by. The device indexes its records under these terms, and the server its pages.
import { plainWords } from '../words';

const MAX_TERM_LENGTH = 32;
const SHORTEST_PART_OF_CODE = 3;
const LINE_END_HYPHEN = /[-\u00ad\u2010][ \t]*\r?\n\s*/g;
/** Scripts that put no spaces between their words. */
const UNSPACED = /[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff]/;
/** A cut can leave half of a rare character, which no database stores. */
const O_OR_HALF_CHARACTER = /[O\ud800-\udfff]/gu;
const DIGIT = /\d/;
const LETTER = /\D/;
const NUMBER_OR_LETTER = /^(\d|[A-Z]$)/;

/** A plain word as it is indexed and asked for. People and cameras mistake O and 0 for each other. */
export function termOf(plain: string): string {
  const term = plain.slice(0, MAX_TERM_LENGTH);
  return term.replace(O_OR_HALF_CHARACTER, '0');
}

/** What stands between spaces. A word that a line's end broke is one again. */
export function splitText(text: string): string[] {
  return text.replace(LINE_END_HYPHEN, '-').split(/\s+/).filter(Boolean);
}

/** Whether two plain words are one name, as "Unit 2", "Apt B" and "R 410A" are. */
export function isPair(first: string, second: string): boolean {
  return LETTER.test(first) && NUMBER_OR_LETTER.test(second);
}

/** Marked, so that a search for "unit" does not pass over the pair of every unit. */
export const asPair = (joined: string): string => `_${joined}`;

/** One or two characters find only the start of a word, by a term of their own: "2" is inside too many serials. */
export function shortStartOf(word: string): string | null {
  const isShort = word.length < SHORTEST_PART_OF_CODE && !UNSPACED.test(word);
  return isShort ? `_${word}` : null;
}

export interface Terms {
  /** In the text's order, with repeats. */
  words: string[];
  /** The short starts of its words, and every ending of its codes. As terms are matched from their start, endings find any part. */
  fragments: string[];
}

function addWord(plain: string, { words, fragments }: Terms): void {
  words.push(termOf(plain));
  fragments.push(
    termOf(`_${plain.slice(0, 1)}`),
    termOf(`_${plain.slice(0, 2)}`),
  );
}

function addEndings(code: string, { fragments }: Terms): void {
  const shortest = UNSPACED.test(code) ? 1 : SHORTEST_PART_OF_CODE;
  for (let at = 1; at <= code.length - shortest; at++)
    fragments.push(termOf(code.slice(at, at + MAX_TERM_LENGTH)));
}

/** Any word with a digit counts as a code. With `isCode`, the whole text does, across its spaces. */
function addTerms(text: string, isCode: boolean, terms: Terms): void {
  const { words } = terms;
  let last = '';
  let all = '';
  for (const typed of splitText(text)) {
    const pieces = plainWords(typed);
    const whole = pieces.join('');
    if (!whole) continue;
    if (isPair(last, whole)) words.push(termOf(asPair(last + whole)));
    addWord(whole, terms);
    if (pieces.length > 1) for (const one of pieces) addWord(one, terms);
    if (isCode) all += whole;
    else if (DIGIT.test(whole) || UNSPACED.test(whole))
      addEndings(whole, terms);
    last = whole;
  }
  if (!all) return;
  addWord(all, terms);
  addEndings(all, terms);
}

/** One field of something that is searched. */
export type SearchedField = string | { code: string } | null | undefined;

export function termsOf(fields: SearchedField[]): Terms {
  const terms: Terms = { words: [], fragments: [] };
  for (const field of fields) {
    if (!field) continue;
    if (typeof field === 'string') addTerms(field, false, terms);
    else addTerms(field.code, true, terms);
  }
  return terms;
}

/** The terms of these fields, once each and between spaces. The earlier one stands, the more a match counts. */
export function searchTextOf(fields: SearchedField[]): string {
  const { words, fragments } = termsOf(fields);
  const terms = [...new Set(words.concat(fragments))];
  return terms.length ? ` ${terms.join(' ')} ` : '';
}
