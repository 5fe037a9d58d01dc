// Text to lines. The PDF library's own wrapping is slow, draws right-to-left words in the wrong order, and boxes what the font lacks.
import bidiFactory from 'bidi-js';
import type { Font } from 'fontkit';

export const LEFT_OUT = '[text left out]';

/** A stretch of a line in one direction. The font turns a right-to-left one round as it shapes it. */
export interface Run {
  text: string;
  isRightToLeft: boolean;
}

const bidi = bidiFactory();
const BEYOND_ASCII = /[^\n -~]/;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const UNSEEN = /(?!\u200c)[\p{Default_Ignorable_Code_Point}\p{Cc}]/gu;
const AFTER_BREAK = /(?<= )(?! )|(?<=\S[-/])(?=\S)/;
const graphemes = new Intl.Segmenter();

const lettersOf = (text: string): string[] =>
  Array.from(graphemes.segment(text), ({ segment }) => segment);

/** With a plain mark in place of each stretch that the font cannot draw. */
export function drawable(text: string, font: Font): string {
  if (!BEYOND_ASCII.test(text)) return text;
  const marked = text
    .normalize()
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]/g, ' ')
    .replace(/[^\n]+/g, line => line.replace(UNSEEN, ''))
    .replace(/[^\n -~]/gu, letter =>
      font.hasGlyphForCodePoint(letter.codePointAt(0) as number)
        ? letter
        : '\0',
    );
  // Spaces and punctuation between two such stretches would say nothing.
  return marked.replace(/\0(?:[ \p{P}]*\0)*/gu, LEFT_OUT);
}

/** Breaks after spaces, hyphens and slashes, and inside a word only where it is wider than a line. */
export function wrap(
  text: string,
  width: number,
  widthOf: (text: string) => number,
): string[] {
  return text.split('\n').flatMap(paragraph => {
    if (paragraph.length < 200 && widthOf(paragraph) <= width) return paragraph;
    const pieces = paragraph
      .split(AFTER_BREAK)
      .flatMap(word =>
        word.length > 200 || widthOf(word.trimEnd()) > width
          ? lettersOf(word)
          : word,
      );
    const lines: string[] = [];
    let [line, used] = ['', 0];
    for (const piece of pieces) {
      if (line && used + widthOf(piece.trimEnd()) > width) {
        lines.push(line.trimEnd());
        [line, used] = ['', 0];
      }
      line += piece;
      used += widthOf(piece);
    }
    return [...lines, line.trimEnd()];
  });
}

/** A line's runs from left to right. `whole` is the text that it was cut from, whose first letter gives the direction. */
export function runsOf(line: string, whole: string): Run[] {
  if (!RIGHT_TO_LEFT.test(line)) return [{ text: line, isRightToLeft: false }];
  // A report joins separate values with this dot, and each keeps its own place and direction.
  const values = line.split(/( · )/);
  if (values.length > 1) return values.flatMap(value => runsOf(value, value));
  const opening = /\p{L}/u.exec(whole)?.[0] ?? '';
  const embedding = bidi.getEmbeddingLevels(
    line,
    RIGHT_TO_LEFT.test(opening) ? 'rtl' : 'ltr',
  );
  const stretches: { level: number; indices: number[] }[] = [];
  for (const index of bidi.getReorderedIndices(line, embedding)) {
    const level = embedding.levels[index] as number;
    const last = stretches.at(-1);
    if (last?.level === level) last.indices.push(index);
    else stretches.push({ level, indices: [index] });
  }
  return stretches.map(({ level, indices }) => {
    const isOdd = level % 2 === 1;
    const letters = indices.map(index => {
      const letter = line[index] as string;
      return (isOdd && bidi.getMirroredCharacter(letter)) || letter;
    });
    // The font turns round whatever holds such letters, and nothing else.
    const isRightToLeft = RIGHT_TO_LEFT.test(letters.join(''));
    return {
      text: (isRightToLeft ? letters.reverse() : letters).join(''),
      isRightToLeft,
    };
  });
}
