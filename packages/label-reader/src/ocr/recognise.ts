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
      };
      if (best !== previous) chars.push(read);
      else if (read.confidence > chars.at(-1)!.confidence) {
        chars[chars.length - 1] = read;
      }
    }
    previous = best;
  }
  while (chars[0]?.char === ' ') chars.shift();
  while (chars.at(-1)?.char === ' ') chars.pop();
  return chars;
}

export async function recogniseLine(
  image: Raster,
  patch: Patch,
): Promise<Recognition> {
  const { recogniser, alphabet } = await loadNetworks();
  const natural = (LINE_HEIGHT * patch.length) / patch.thickness;
  const width = Math.min(
    MAX_LINE_WIDTH,
    Math.max(32, Math.ceil(natural / 8) * 8),
  );
  const { values, shape } = await recogniser(
    cutPatch(image, patch, width, LINE_HEIGHT),
  );
  const chars = decode(values, shape[1]!, alphabet);
  const total = chars.reduce((sum, char) => sum + char.confidence, 0);
  return {
    text: chars.map(({ char }) => char).join(''),
    confidence: total / Math.max(1, chars.length),
    chars,
  };
}
