import {
  decodeSerial,
  findModelFamilies,
  plainKey,
  settleSerial,
} from '@home-equipment/equipment-catalog';

import { slicePatch } from '../image/patch';
import type { Raster } from '../image/raster';
import { soften, stretchContrast } from '../image/retouch';
import { type ReadChar, recogniseLine, type Treatment } from '../ocr/recognise';

import type { Candidate, CodeKind } from './candidates';
import { findCodes } from './codes';
import { findLabels } from './labels';
import {
  bestOf,
  type Finding,
  NOT_FOUND,
  patchOf,
  type Span,
  textOf,
  tidyLine,
} from './plate-line';
import { similarity } from './similarity';
import { type Spelling, weighSpellings } from './spelling';

export interface CodeFinding extends Finding {
  /** How surely it is the right piece of print, whatever its exact characters. */
  placed: number;
}

export interface CodeContext {
  brand: string | null;
  type: string | null;
  today: string;
}

/** Further looks at a value, taken in turn until it is settled. `trim` scales the line's thickness. */
const SECOND_LOOKS: (Treatment & { trim: number })[] = [
  { trim: 1.1, stretch: 1.1, retouch: stretchContrast },
  { trim: 0.88, stretch: 0.95, retouch: stretchContrast },
  { trim: 1.05, stretch: 1.25, retouch: soften },
  { trim: 1.3, stretch: 1.1 },
];
const FIRST_READING_WEIGHT = 0.4;
const SETTLED = 0.98;
/** Each reading that agrees makes one more less likely to change anything. */
const SETTLED_BY_AGREEING = 0.055;
/** The network is overconfident: this power puts the review line at a chance of about 0.8. */
const CALIBRATION = 2.3;
/** The most that a value can have when another reading, or another place on the plate, has as good a claim. */
export const DISPUTED = 0.55;
export const MAX_ALTERNATIVES = 3;

function plausibility(
  kind: CodeKind,
  text: string,
  context: CodeContext,
): number {
  if (kind === 'model') {
    const families = findModelFamilies(text);
    if (families.some(({ brands }) => brands.includes(context.brand ?? '')))
      return 12;
    return families.length > 0 ? 2 : 1;
  }
  const query = { ...context, serial: text };
  return (
    (settleSerial(query).format === 'fits' ? 25 : 1) *
    (decodeSerial(query).length > 0 ? 4 : 1)
  );
}

/** Readings that differ only in O for 0 or I for 1 saw the same thing. */
const shapeOf = (text: string) =>
  plainKey(text).replaceAll('O', '0').replaceAll('I', '1');

const charsOf = ({ line, start, end }: Span) => line.chars.slice(start, end);

/** Reads a code's part of its line again, with a little of what surrounds it. */
async function lookAgain(
  image: Raster,
  code: Span,
  { trim, ...treatment }: (typeof SECOND_LOOKS)[number],
): Promise<ReadChar[] | undefined> {
  const { line } = code;
  const step = line.patch.thickness / line.patch.length;
  const between = (index: number) =>
    (line.chars[index - 1]!.at + line.chars[index]!.at) / 2;
  // Past the line's own ends there may be a character that the detector clipped.
  // The label before a code is read too: a cut through print would leave half a character.
  const opening = findLabels(line).findLast(
    label => label.end <= code.start && label.end > code.start - 4,
  );
  const start = opening
    ? Math.max(opening.start, line.text.lastIndexOf(' ', opening.end - 1) + 1)
    : code.start;
  const from =
    start === 0
      ? -0.4 * step
      : Math.min(between(start), line.chars[start]!.at - 0.4 * step);
  // The first reading may have broken the code off, so a short rest of the line is read too.
  const isNearEnd = 1 - line.chars[code.end - 1]!.at < 6 * step;
  const to =
    isNearEnd || code.end === line.chars.length
      ? 1 + 0.4 * step
      : Math.max(between(code.end), line.chars[code.end - 1]!.at + 0.5 * step);
  const patch = {
    ...slicePatch(line.patch, from, to),
    thickness: line.patch.thickness * trim,
  };
  const again = tidyLine({
    ...line,
    ...(await recogniseLine(image, patch, treatment)),
    patch,
  });
  const likeness = (other: Span) => similarity(textOf(other), textOf(code));
  const match = bestOf(findCodes(again, findLabels(again)), likeness);
  return match && likeness(match) >= 0.3 ? charsOf(match) : undefined;
}

async function spell(
  kind: CodeKind,
  image: Raster,
  copies: Span[],
  context: CodeContext,
): Promise<{ spellings: Spelling[]; agreeing: number }> {
  const readings = copies.map(copy => ({
    chars: charsOf(copy),
    weight: FIRST_READING_WEIGHT,
  }));
  const weigh = () =>
    weighSpellings(readings, text => plausibility(kind, text, context));
  let spellings: Spelling[] = [];
  let agreeing = 0;
  for (const look of SECOND_LOOKS) {
    const reading = await lookAgain(image, copies[0]!, look);
    if (reading) readings.push({ chars: reading, weight: 1 });
    spellings = weigh();
    const { text, chance } = spellings[0]!;
    agreeing = readings.filter(
      ({ chars }) =>
        shapeOf(chars.map(({ char }) => char).join('')) === shapeOf(text),
    ).length;
    if (chance >= SETTLED - SETTLED_BY_AGREEING * agreeing) break;
  }
  return { spellings, agreeing };
}

/** Settles the exact characters of the best candidate, and how far they can be trusted. */
export async function readCode(
  kind: CodeKind,
  image: Raster,
  candidates: Candidate[],
  context: CodeContext,
): Promise<CodeFinding> {
  const [best] = candidates;
  if (!best) return { ...NOT_FOUND, placed: 0 };
  // Plates often repeat a value, on a tear-off sticker or in a second language.
  const isCopy = (other: Span) =>
    plainKey(textOf(other)).length === plainKey(textOf(best)).length &&
    similarity(textOf(other), textOf(best)) >= 0.85;
  const { spellings, agreeing } = await spell(
    kind,
    image,
    candidates.filter(isCopy),
    context,
  );
  const [spelling, ...others] = spellings;
  const runnerUp = candidates.find(other => !isCopy(other));
  const contest = runnerUp && runnerUp.score > best.score - 0.04 ? DISPUTED : 1;
  const isMisfit =
    kind === 'serial' &&
    settleSerial({ ...context, serial: spelling!.text }).format === 'misfit';
  const alternatives = [
    ...others.map(({ text, chance }) => ({
      text,
      chance: chance * best.score,
    })),
    ...(runnerUp
      ? [
          {
            text: textOf(runnerUp),
            chance: runnerUp.score * (1.02 - best.score * contest),
          },
        ]
      : []),
  ];
  const placed = Math.min(contest, best.score + 0.08);
  return {
    value: spelling!.text,
    placed,
    confidence: Math.min(
      placed,
      agreeing < 2 ? DISPUTED : 1,
      spelling!.chance ** (CALIBRATION * (isMisfit ? 3 : 1)),
    ),
    alternatives: alternatives
      .filter(({ chance }) => chance >= 0.03)
      .sort((a, b) => b.chance - a.chance)
      .slice(0, MAX_ALTERNATIVES)
      .map(({ text }) => text),
    patch: patchOf(best),
  };
}
