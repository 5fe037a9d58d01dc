import { tidyLine } from '../src/nameplate/plate-line';
import type { TextLine } from '../src/ocr/read-text';

const [PITCH, THICKNESS, LEADING] = [12, 24, 28];

function lineAt(text: string, column: number, row: number): TextLine {
  const length = text.length * PITCH;
  const [left, top] = [column * PITCH, row * LEADING];
  return tidyLine({
    text,
    confidence: 0.99,
    chars: [...text].map((char, i) => ({
      char,
      confidence: 0.99,
      at: (i + 0.5) / text.length,
      rival: '',
      rivalConfidence: 0,
      spaceBefore: Number(text[i - 1] === ' '),
    })),
    patch: {
      x: left + length / 2,
      y: top + THICKNESS / 2,
      length,
      thickness: THICKNESS,
      angle: 0,
      bend: 0,
    },
    box: { left, top, right: left + length, bottom: top + THICKNESS },
  });
}

/** The lines that would be read from a plate typed out in columns. Two spaces or more part two lines. */
export function typedLines(...rows: string[]): TextLine[] {
  return rows.flatMap((row, y) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map(match =>
      lineAt(match[0], match.index, y),
    ),
  );
}
