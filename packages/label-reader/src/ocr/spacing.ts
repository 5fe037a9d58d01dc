import type { TextLine } from './read-text';
import type { ReadChar } from './recognise';

export function withChars(line: TextLine, chars: ReadChar[]): TextLine {
  return { ...line, chars, text: chars.map(({ char }) => char).join('') };
}

/** The network both drops and invents spaces, so its opinion is weighed against the width of each gap. */
export function checkSpaces(chars: ReadChar[]): ReadChar[] {
  const inked = chars.filter(({ char }) => char !== ' ');
  const gaps = inked.slice(1).map((read, i) => read.at - inked[i]!.at);
  const pitch = gaps.reduce((sum, gap) => sum + gap, 0) / gaps.length;
  return inked.flatMap((read, i) => {
    const gap = gaps[i - 1];
    const chance = read.spaceBefore ?? 0;
    const isSpace =
      gap !== undefined &&
      (chance > 0.97 || gap / pitch >= 2.3 - 1.2 * chance ** 0.5);
    if (!isSpace) return [read];
    const at = read.at - gap / 2;
    return [
      { char: ' ', confidence: 1, at, rival: '', rivalConfidence: 0 },
      read,
    ];
  });
}

/** In line heights. Two characters with a space between them stand further apart. */
const SAME_PLACE = 0.35;

const heightOf = ({ box }: TextLine): number => box.bottom - box.top;

function placeOf({ box, chars }: TextLine, index: number): number {
  return box.left + chars.at(index)!.at * (box.right - box.left);
}

function runsInto(left: TextLine, right: TextLine): boolean {
  const [a, b] = [left.box, right.box];
  const height = Math.min(heightOf(left), heightOf(right));
  return (
    a.left < b.left &&
    a.right < b.right &&
    b.left < a.right &&
    a.right - b.left < 1.5 * height &&
    Math.abs(a.top + a.bottom - b.top - b.bottom) < 0.7 * height &&
    Math.min(left.chars.length, right.chars.length) > 1 &&
    placeOf(right, 0) - placeOf(left, -1) < SAME_PLACE * height
  );
}

/** Where the boxes of two words overlap, both read the character between them. The box that cuts it loses it. */
export function withoutSharedChars(read: TextLine[]): TextLine[] {
  const lines = read.map(line => ({ ...line, chars: [...line.chars] }));
  for (const left of lines) {
    for (const right of lines) {
      if (!runsInto(left, right)) continue;
      const cutsLeft =
        left.box.right - placeOf(left, -1) < placeOf(right, 0) - right.box.left;
      const { chars } = cutsLeft ? left : right;
      do chars.splice(cutsLeft ? -1 : 0, 1);
      while (chars.at(cutsLeft ? -1 : 0)?.char === ' ');
    }
  }
  return lines.map(line => withChars(line, line.chars));
}
