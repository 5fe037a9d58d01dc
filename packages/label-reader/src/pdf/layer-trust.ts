import type { TextLayer } from './text-layer';

/** A scan often carries a stamp or a page number as text: fewer letters than this are not the page's content. */
const FEW_LETTERS = 60;
/** A browser's header and footer stay under this, and a page of prose does not. */
const FRAME_LETTERS = 400;
/** The share of a page that a pasted receipt covers, and a logo does not. */
const LARGE_PICTURE = 0.12;
/** In a longer document such pictures are illustrations, and only one that fills its page is a scan. */
const LONG = { pages: 6, picture: 0.7 };
const UNMAPPED_SHARE = 0.08;
/** Languages that use Latin letters have about twice this. */
const VOWEL_SHARE = 0.2;

const count = (text: string, pattern: RegExp): number =>
  text.match(pattern)?.length ?? 0;

/** Whether a page may show words that its text layer lacks. */
export function hasTextInPictures(layer: TextLayer): boolean {
  const large = layer.pageCount > LONG.pages ? LONG.picture : LARGE_PICTURE;
  const letters = count(layer.text, /[\p{L}\d]/gu);
  return (
    (layer.hasPictures && letters < FEW_LETTERS) ||
    (layer.imageShare >= large && letters < FRAME_LETTERS)
  );
}

/** A font with no table of its letters gives glyph numbers in their place: control codes, marks, or words without vowels. */
export function mayBeGarbled({ text, unmapped }: TextLayer): boolean {
  const length = count(text, /[^\s._-]/g);
  const words = text.match(/[a-z]{4,}/gi)?.join('') ?? '';
  return (
    unmapped > UNMAPPED_SHARE * length ||
    count(text, /[\p{L}\d]/gu) < length / 2 ||
    (words.length >= 20 &&
      count(words, /[aeiouy]/gi) < VOWEL_SHARE * words.length)
  );
}

const squeezed = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');

/** The lines that were seen on the page and are not in its text layer. */
export function linesNotIn(layer: TextLayer, seen: string[]): string[] {
  const known = squeezed(layer.text);
  return seen.filter(line => !known.includes(squeezed(line)));
}

/** Whether a doubted layer disagrees with most of the words that were seen on its page. */
export function isGarbled(layer: TextLayer, seen: string): boolean {
  const words = seen.match(/[a-z\d]{4,}/gi) ?? [];
  return (
    mayBeGarbled(layer) && linesNotIn(layer, words).length > 0.7 * words.length
  );
}
