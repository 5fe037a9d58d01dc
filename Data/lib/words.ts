/** "1 part", "3 parts". */
export function countOf(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

const LATIN_ACCENTS = /([A-Z])\p{M}+/gu;
const NOT_IN_WORDS = /[^\p{L}\p{M}\p{N}]+/gu;
const ASCII = /^[ -~]*$/;

/** In capitals, without Latin accents. Other scripts keep their marks, which tell their letters apart. */
function folded(text: string): string {
  const capitals = text.toUpperCase();
  if (ASCII.test(capitals)) return capitals;
  return capitals
    .normalize('NFD')
    .replace(LATIN_ACCENTS, '$1')
    .replace(/×/g, 'X')
    .normalize();
}

/** The form in which codes and names are compared: without case, accents, spaces or punctuation. */
export function plainCode(code: string): string {
  return folded(code).replace(NOT_IN_WORDS, '');
}

/** A text's words, each as `plainCode` gives it. */
export function plainWords(text: string): string[] {
  return folded(text).split(NOT_IN_WORDS).filter(Boolean);
}

/** A user's text as part of a file's name, safe on any disk and in any archive. */
export function safeFileName(text: string): string {
  return text
    .normalize()
    .replace(/[^\p{L}\p{M}\p{N} ._-]+/gu, ' ')
    .replace(/^[ .]+|[ .]+$/g, '');
}

/** The word for a number is at that number less one. */
export const NUMBER_WORDS = [
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
  'eleven',
  'twelve',
];
