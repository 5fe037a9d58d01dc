// What a text is found by. The device indexes its records under these terms, and the server its pages.
import { plainCode, plainWords } from '../words';

const MAX_TERM_LENGTH = 32;
const SHORTEST_PART_OF_CODE = 3;
const LINE_END_HYPHEN = /[-\u00ad\u2010][ \t]*\r?\n\s*/g;
/** Scripts that put no spaces between their words. */
const UNSPACED = /[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff]/;
const DIGIT = /\d/;
const LETTER = /\D/;
const NUMBER_OR_LETTER = /^(\d|[A-Z]$)/;

/** A plain word as it is indexed and asked for. People and cameras mistake O and 0 for each other. */
export function termOf(plain: string): string {
  const short =
    plain.length > MAX_TERM_LENGTH
      ? [...plain].slice(0, MAX_TERM_LENGTH).join('')
      : plain;
  return short.replaceAll('O', '0');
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

/** Every ending of a code. Words are matched from their start, so these find any part of it. */
function endingsOf(plain: string): string[] {
  const shortest = UNSPACED.test(plain) ? 1 : SHORTEST_PART_OF_CODE;
  const letters = [...plain];
  const endings: string[] = [];
  for (let at = 1; at <= letters.length - shortest; at++)
    endings.push(letters.slice(at, at + MAX_TERM_LENGTH).join(''));
  return endings;
}

export interface Terms {
  /** In the text's order, with repeats. */
  words: string[];
  /** The insides of its codes. */
  endings: string[];
}

/** Any word with a digit counts as a code. With `isCode`, the whole text does, across its spaces. */
export function termsOf(text: string, isCode = false): Terms {
  const words: string[] = [];
  const codes = isCode ? [plainCode(text)] : [];
  let last = '';
  for (const typed of splitText(text)) {
    const pieces = plainWords(typed);
    const whole = pieces.join('');
    if (!whole) continue;
    if (isPair(last, whole)) words.push(asPair(last + whole));
    words.push(whole);
    if (pieces.length > 1) words.push(...pieces);
    if (!isCode && (DIGIT.test(whole) || UNSPACED.test(whole)))
      codes.push(whole);
    last = whole;
  }
  if (isCode && codes[0]) words.push(codes[0]);
  return {
    words: words.map(termOf),
    endings: codes.flatMap(endingsOf).map(termOf),
  };
}

/** One field of something that is searched. */
export type SearchedField = string | { code: string } | null | undefined;

/** The terms of these fields, once each and between spaces. The earlier one stands, the more a match counts. */
export function searchTextOf(fields: SearchedField[]): string {
  const all = fields.flatMap(field => {
    if (!field) return [];
    return typeof field === 'string'
      ? termsOf(field)
      : termsOf(field.code, true);
  });
  const terms = new Set([
    ...all.flatMap(one => one.words),
    ...all.flatMap(one => one.endings),
  ]);
  return terms.size ? ` ${[...terms].join(' ')} ` : '';
}
