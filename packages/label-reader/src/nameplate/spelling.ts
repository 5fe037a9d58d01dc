import { plainCode } from '@home-equipment/data/words';

import type { ReadChar } from '../ocr/recognise';

export interface Reading {
  chars: ReadChar[];
  /** How much the way that it was read deserves to count. */
  weight: number;
}

export interface Spelling {
  text: string;
  chance: number;
}

/** Pairs that the network mixes up while sounding sure, with the least chance to give the other one. */
const LOOKALIKES: Record<string, [string, number][]> = {
  O: [
    ['0', 0.3],
    ['D', 0.03],
    ['Q', 0.005],
  ],
  0: [
    ['O', 0.02],
    ['D', 0.02],
    ['Q', 0.004],
  ],
  I: [['1', 0.2]],
  1: [['I', 0.005]],
  S: [['5', 0.01]],
  5: [['S', 0.005]],
  B: [['8', 0.015]],
  8: [['B', 0.005]],
  Z: [['2', 0.01]],
  G: [['6', 0.005]],
  H: [['M', 0.01]],
  N: [
    ['W', 0.005],
    ['M', 0.005],
  ],
  ':': [['-', 2]],
};
const BEAM = 24;
/** The network keeps a little doubt about every character, which would add up over a long code. */
const SHARPNESS = 1.3;

/** Factors for a zero among letters, and for an O or I among digits with no, one or two letters beside it. */
const HABIT = { 0: 0.05, O: [0.005, 0.03, 0.3], I: [0.02, 0.15, 1] };
/** A rival blank mostly means that the character fell between two of the network's steps. */
const BLANK_RIVAL = 0.5;
/** A factor for a look-alike of a digit among digits, or of a letter among letters. */
const AMONG_ITS_KIND = 0.1;
/** Even the most smudged reading counts for this much. */
const LEAST_WEIGHT = 0.1;

/** Makers avoid O and I among digits, and seldom put a zero among a code's opening letters or in a group of letters. */
function habit(char: string, before: string, after: string): number {
  const amongLetters =
    (!/[1-9]/.test(before) && /^[A-NP-Z]/.test(after)) ||
    (/[ -][A-NP-Z]+$/.test(before) && /^[A-NP-Z]{2,}(?:[ -]|$)/.test(after));
  if (char === '0') return amongLetters && before !== '' ? HABIT[0] : 1;
  if (
    (char !== 'O' && char !== 'I') ||
    amongLetters ||
    !/\d/.test(before + after)
  )
    return 1;
  const lettersBeside =
    Number(/[A-Z]$/.test(before)) + Number(/^[A-Z]/.test(after));
  return HABIT[char][lettersBeside]!;
}

function optionsFor(read: ReadChar, before: string, after: string): Spelling[] {
  if (!/[A-Z\d:]/.test(read.char)) return [{ text: read.char, chance: 1 }];
  const chances = new Map([[read.char, read.confidence ** SHARPNESS]]);
  const rival = /[A-Z\d]/.test(read.rival) ? read.rival : '';
  chances.set(
    rival,
    (chances.get(rival) ?? 0) +
      read.rivalConfidence ** SHARPNESS * (rival ? 1 : BLANK_RIVAL),
  );
  const isAmongItsKind = /^(?:\d+|[A-Z]+)$/.test(
    before.slice(-1) + read.char + after.charAt(0),
  );
  for (const [other, least] of LOOKALIKES[read.char] ?? []) {
    chances.set(
      other,
      Math.max(
        least * (isAmongItsKind ? AMONG_ITS_KIND : 1),
        chances.get(other) ?? 0,
      ),
    );
  }
  const options = [...chances].map(([text, chance]) => ({
    text,
    chance: chance * habit(text, before, after),
  }));
  const total = options.reduce((sum, { chance }) => sum + chance, 0);
  const accounted =
    1 - Math.max(0, 1 - read.confidence - read.rivalConfidence) ** SHARPNESS;
  return options.map(({ text, chance }) => ({
    text,
    chance: (chance / total) * accounted,
  }));
}

/** The likeliest spellings of one reading. Their chances add up to less than 1. */
function spellingsOf(chars: ReadChar[]): Spelling[] {
  const text = chars.map(({ char }) => char).join('');
  return chars.reduce(
    (beam, read, i) => {
      const options = optionsFor(read, text.slice(0, i), text.slice(i + 1));
      return beam
        .flatMap(head =>
          options.map(tail => ({
            text: head.text + tail.text,
            chance: head.chance * tail.chance,
          })),
        )
        .sort((a, b) => b.chance - a.chance)
        .slice(0, BEAM);
    },
    [{ text: '', chance: 1 }],
  );
}

/**
 * Pools several readings of one code and weighs each spelling by its `plausibility`, which is 1 where
 * nothing is known. The likeliest comes first.
 */
export function weighSpellings(
  readings: Reading[],
  plausibility: (text: string) => number,
): Spelling[] {
  const pooled = new Map<string, Spelling>();
  const beams = readings.map(({ chars }) => spellingsOf(chars));
  // A clear reading counts for more than a smudged one.
  const weights = beams.map(
    (beam, i) => (LEAST_WEIGHT + beam[0]!.chance) * readings[i]!.weight,
  );
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  beams.forEach((beam, i) => {
    for (const { text, chance } of beam) {
      const spelling = pooled.get(plainCode(text)) ?? { text, chance: 0 };
      const share = (chance * weights[i]!) / totalWeight;
      // Spaces and punctuation are those of the weightiest reading.
      if (share > spelling.chance) spelling.text = text;
      spelling.chance += share;
      pooled.set(plainCode(text), spelling);
    }
  });
  const spellings = [...pooled.values()];
  const unlisted = 1 - spellings.reduce((sum, { chance }) => sum + chance, 0);
  const weighed = spellings.map(({ text, chance }) => ({
    text,
    chance: chance * plausibility(text),
  }));
  // Spellings that no reading proposed are taken to be as plausible as the winner.
  const best = weighed.reduce((a, b) => (b.chance > a.chance ? b : a));
  const total = weighed.reduce(
    (sum, { chance }) => sum + chance,
    unlisted * plausibility(best.text),
  );
  return weighed
    .map(({ text, chance }) => ({ text, chance: chance / total }))
    .sort((a, b) => b.chance - a.chance);
}
