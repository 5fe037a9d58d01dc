import type { ReadField } from '@home-equipment/data/readings';

import { locate, type Raster, type TextLine, type TextPage } from '../ocr';
import { checkSpaces, withChars, withoutSharedChars } from '../ocr/spacing';

import { groupRows, overlap, rowText, type TextRun } from './text-run';

/** A run from OCR has its line; one from a PDF's text layer is exact, and has none. */
export interface ReadRun extends TextRun {
  line?: TextLine;
}

/** A field, with the run that it was read from. */
export type Found<Value = string> = ReadField<Value> & { run?: ReadRun };

export const NOT_FOUND = { value: null, confidence: 0 };

export function runsOf({ lines }: TextPage): ReadRun[] {
  return withoutSharedChars(lines).map(read => {
    const line = withChars(read, checkSpaces(read.chars));
    const { left, top, right, bottom } = line.box;
    return {
      text: line.text,
      x: left,
      y: (top + bottom) / 2,
      width: right - left,
      height: bottom - top,
      line,
    };
  });
}

/** The confidence of the weakest character of `part`, which the run holds. */
export function legibility(run: ReadRun, part: string): number {
  const start = run.text.indexOf(part);
  const chars =
    start < 0
      ? run.line?.chars
      : run.line?.chars.slice(start, start + part.length);
  return Math.min(
    1,
    ...(chars ?? [])
      .filter(({ char }) => /\w/.test(char))
      .map(char => char.confidence),
  );
}

/** Swaps a field's run for its place on the photo. */
export async function placed<Value>(
  { run, ...field }: Found<Value>,
  image: Raster | undefined,
  strips: boolean,
): Promise<ReadField<Value>> {
  const place =
    image && run?.line ? await locate(image, run.line.patch, strips) : {};
  return {
    ...field,
    confidence: Math.round(field.confidence * 100) / 100,
    ...place,
  };
}

const PROSE_LENGTH = 25;

/** Keeps each column's paragraphs whole, so that a sentence does not run across the gutter. */
export function inReadingOrder(runs: TextRun[]): string {
  const blocks: TextRun[][][] = [];
  for (const row of groupRows(runs)) {
    const columns =
      row.filter(run => run.text.length >= PROSE_LENGTH).length > 1
        ? row.map(run => [run])
        : [row];
    for (const line of columns) {
      const first = line[0]!;
      const block = blocks.findLast(lines => {
        const above = lines.at(-1)![0]!;
        return (
          first.y > above.y &&
          first.y - above.y < 2 * first.height &&
          overlap(first, above) > 0
        );
      });
      if (block) block.push(line);
      else blocks.push([line]);
    }
  }
  return blocks.flat().map(rowText).join('\n');
}
