import { cutPatch, type Patch } from '../image/patch';
import type { Raster } from '../image/raster';

import { loadNetworks } from './networks';

export interface ReadChar {
  char: string;
  confidence: number;
  /** Where its centre is, as a share of the line's length. */
  at: number;
  /** The next most likely character, or '' if that is none at all. */
  rival: string;
  rivalConfidence: number;
  /** How likely a space before it is. The network often leaves spaces out. */
  spaceBefore?: number;
}

export interface Recognition {
  text: string;
  /** The mean of the characters' confidences. */
  confidence: number;
  /** One for each character of `text`. */
  chars: ReadChar[];
}

const LINE_HEIGHT = 48;
const MAX_LINE_WIDTH = 2400;

/** Collapses the network's scores for each step along the line into characters. */
function decode(
  scores: Float32Array,
  steps: number,
  alphabet: string[],
): ReadChar[] {
  const chars: ReadChar[] = [];
  let previous = 0;
  let spaceBefore = 0;
  for (let step = 0; step < steps; step++) {
    const row = scores.subarray(step * alphabet.length);
    let [best, second] = row[0]! >= row[1]! ? [0, 1] : [1, 0];
    for (let index = 2; index < alphabet.length; index++) {
      if (row[index]! > row[best]!) [best, second] = [index, best];
      else if (row[index]! > row[second]!) second = index;
    }
    if (best !== 0) {
      const read = {
        char: alphabet[best]!,
        confidence: row[best]!,
        at: (step + 0.5) / steps,
        rival: alphabet[second]!,
        rivalConfidence: row[second]!,
        spaceBefore:
          best === previous ? chars.at(-1)!.spaceBefore : spaceBefore,
      };
      spaceBefore = 0;
      if (best !== previous) chars.push(read);
      else if (read.confidence > chars.at(-1)!.confidence) {
        chars[chars.length - 1] = read;
      }
    }
    spaceBefore = Math.max(spaceBefore, row[alphabet.length - 1]!);
    previous = best;
  }
  while (chars[0]?.char === ' ') chars.shift();
  while (chars.at(-1)?.char === ' ') chars.pop();
  return chars;
}

export interface Treatment {
  /** Below 1, the line is read narrower than it is printed, which is quicker. */
  stretch?: number;
  /** In pixels, a multiple of 16. At 32 a line costs under half of what it does at the usual 48. */
  height?: number;
  /** Applied to the straightened line before it is read. */
  retouch?: (line: Raster) => Raster | Promise<Raster>;
}

export async function recogniseLine(
  image: Raster,
  patch: Patch,
  { height = LINE_HEIGHT, stretch = 1, retouch = line => line }: Treatment = {},
): Promise<Recognition> {
  const { recogniser, alphabet } = await loadNetworks();
  const natural = (stretch * height * patch.length) / patch.thickness;
  const width = Math.min(
    MAX_LINE_WIDTH,
    Math.max(32, Math.ceil(natural / 8) * 8),
  );
  const { values, shape } = await recogniser(
    await retouch(cutPatch(image, patch, width, height)),
  );
  const chars = decode(values, shape[1]!, alphabet);
  const total = chars.reduce((sum, char) => sum + char.confidence, 0);
  return {
    text: chars.map(({ char }) => char).join(''),
    confidence: total / Math.max(1, chars.length),
    chars,
  };
}
