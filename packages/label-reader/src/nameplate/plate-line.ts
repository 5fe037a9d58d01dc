import type { Patch } from '../image/patch';
import { patchOfChars } from '../ocr/locate';
import type { TextLine } from '../ocr/read-text';
import { checkSpaces, withChars } from '../ocr/spacing';

/** The characters of a line from `start` up to `end`. */
export interface Span {
  line: TextLine;
  start: number;
  end: number;
}

/** A value, with the place that it was read from if it is printed. */
export interface Finding<Value = string> {
  value: Value | null;
  confidence: number;
  alternatives?: Value[];
  patch?: Patch;
}

export const NOT_FOUND = { value: null, confidence: 0 };

export const textOf = ({ line, start, end }: Span): string =>
  line.text.slice(start, end);

export const wholeOf = (line: TextLine): Span => ({
  line,
  start: 0,
  end: line.text.length,
});

export const patchOf = ({ line, start, end }: Span): Patch =>
  patchOfChars(line, start, end);

/** The distance between the centres of two of a line's characters, in line thicknesses. */
export function gapBetween(
  { chars, patch }: TextLine,
  from: number,
  to: number,
): number {
  return ((chars[to]!.at - chars[from]!.at) * patch.length) / patch.thickness;
}

function capital(char: string): string {
  return char.normalize('NFD').toUpperCase().charAt(0);
}

/** A line in unaccented capitals, with its spaces checked. */
export function tidyLine(line: TextLine): TextLine {
  return withChars(
    line,
    checkSpaces(line.chars).map(read => ({
      ...read,
      char: capital(read.char),
      rival: capital(read.rival),
    })),
  );
}

/** The pattern is global, and matches no empty text. */
export function spansMatching(
  line: TextLine,
  pattern: RegExp,
): (Span & { match: RegExpExecArray })[] {
  // `matchAll` would copy the pattern, which costs more than the search.
  const spans = [];
  pattern.lastIndex = 0;
  for (let match; (match = pattern.exec(line.text));)
    spans.push({ line, start: match.index, end: pattern.lastIndex, match });
  return spans;
}

/** Remembers a result for each line, since a plate is laid out again as more of it is read. */
export function perLine<Result>(
  work: (line: TextLine) => Result,
): (line: TextLine) => Result {
  const results = new WeakMap<TextLine, Result>();
  return line => {
    if (!results.has(line)) results.set(line, work(line));
    return results.get(line)!;
  };
}

/** A line whose figures have zeros where an O was read. */
export const withZeros = perLine(line => ({
  ...line,
  text: line.text.replace(/(?<=\d[O,./]{0,4})O(?=[O\d\W]|BTU|$)/g, '0'),
}));

export function weakestChar({ line, start, end }: Span): number {
  const chars = line.chars
    .slice(start, end)
    .filter(({ char }) => /\w/.test(char));
  return Math.min(1, ...chars.map(({ confidence }) => confidence));
}

export function bestOf<Item>(
  items: Item[],
  score: (item: Item) => number,
): Item | undefined {
  return items.toSorted((a, b) => score(b) - score(a))[0];
}
