import { plainCode } from '@home-equipment/data/words';
import { decodeSerial, settleSerial } from '@home-equipment/equipment-catalog';

import { slicePatch } from '../image/patch';
import type { Raster } from '../image/raster';
import { soften, stretchContrast } from '../image/retouch';
import { type ReadChar, recogniseLine, type Treatment } from '../ocr/recognise';
import { withChars } from '../ocr/spacing';

import type { Candidate, CodeKind } from './candidates';
import { findCodes } from './codes';
import { DISPUTED, MAX_ALTERNATIVES, TIE } from './evidence';
import { isModelOf, recogniseModel } from './known-model';
import { findLabels } from './labels';
import {
  bestOf,
  type Finding,
  NOT_FOUND,
  patchOf,
  type Span,
  textOf,
  tidyLine,
  weakestChar,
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
/** A serial that fits none of its brand's formats must be read this many times more cleanly. */
const MISFIT_POWER = 3;
/** How many times likelier a spelling is when the catalogue knows its shape. */
const ODDS = { brandsModel: 12, anyModel: 2, brandsSerial: 25, datedSerial: 4 };
/** Similarities: of a second reading that is still the same code, and of a second printing of it. */
const SAME_CODE = 0.3;
const SAME_PRINT = 0.75;
const SMUDGED = 0.9;
/** In line thicknesses: half a character, and a rest of a line that is short enough to read along. */
const HALF_CHAR = 0.4;
const SHORT_REST = 6;
/** A label that ends within this many characters of a code touches it. */
const LABEL_GAP = 4;
/** Even the best place scores under 1, and gets this back. */
const PLACE_BONUS = 0.08;
/** Another spelling is offered from this chance, and another code from this share of the best one's score. */
const OFFERED = { spelling: 0.03, code: 0.75 };

function plausibility(
  kind: CodeKind,
  text: string,
  context: CodeContext,
): number {
  if (kind === 'model') {
    if (isModelOf(text, context.brand)) return ODDS.brandsModel;
    return recogniseModel(text).length > 0 ? ODDS.anyModel : 1;
  }
  const query = { ...context, serial: text };
  return (
    (settleSerial(query).format === 'fits' ? ODDS.brandsSerial : 1) *
    (decodeSerial(query).length > 0 ? ODDS.datedSerial : 1)
  );
}

/** Readings that differ only in O for 0 or I for 1 saw the same thing. */
const shapeOf = (text: string) =>
  plainCode(text).replaceAll('O', '0').replaceAll('I', '1');

/** Widely set print is read with a space after each character: "0 0 2 70 3". */
const closeUp = (text: string) =>
  /(?: \d\b.*){2}/.test(text) ? text.replace(/(?<=\d) (?=\d)/g, '') : text;

const charsOf = ({ line, start, end }: Span) => line.chars.slice(start, end);

/** Reads a code's part of its line again, with a little of what surrounds it. */
async function lookAgain(
  image: Raster,
  code: Span & Pick<Candidate, 'isBoxed'>,
  { trim, ...treatment }: (typeof SECOND_LOOKS)[number],
): Promise<ReadChar[] | undefined> {
  const { line } = code;
  const step = line.patch.thickness / line.patch.length;
  const between = (index: number) =>
    (line.chars[index - 1]!.at + line.chars[index]!.at) / 2;
  // Past the line's own ends there may be a character that the detector clipped.
  const overrun = code.isBoxed ? 0 : HALF_CHAR * step;
  // The label before a code is read too: a cut through print would leave half a character.
  const opening = findLabels(line).findLast(
    label => label.end <= code.start && label.end > code.start - LABEL_GAP,
  );
  const start = opening
    ? Math.max(opening.start, line.text.lastIndexOf(' ', opening.end - 1) + 1)
    : code.start;
  const from =
    start === 0
      ? -overrun
      : Math.min(between(start), line.chars[start]!.at - HALF_CHAR * step);
  // The first reading may have broken the code off, so a short rest of the line is read too.
  const isNearEnd = 1 - line.chars[code.end - 1]!.at < SHORT_REST * step;
  const to =
    isNearEnd || code.end === line.chars.length
      ? 1 + overrun
      : Math.max(
          between(code.end),
          line.chars[code.end - 1]!.at + HALF_CHAR * step,
        );
  const patch = {
    ...slicePatch(line.patch, from, to),
    thickness: line.patch.thickness * trim,
  };
  const { chars, confidence } = await recogniseLine(image, patch, treatment);
  // The label is dropped by its place, since misread it would pass for the code's start.
  const labelEnd = opening && line.chars[opening.end - 1]!.at;
  const codeFrom = labelEnd
    ? (Math.min(labelEnd + (HALF_CHAR * step) / 2, between(opening.end)) -
        from) /
      (to - from)
    : 0;
  const own = chars.filter(({ at }) => at > codeFrom);
  const again = tidyLine(withChars({ ...line, confidence, patch }, own));
  const likeness = (other: Span) => similarity(textOf(other), textOf(code));
  const match = bestOf(findCodes(again, findLabels(again)), likeness);
  return match && likeness(match) >= SAME_CODE ? charsOf(match) : undefined;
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
  for (const [turn, look] of SECOND_LOOKS.entries()) {
    const reading = await lookAgain(image, copies[turn % copies.length]!, look);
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

/** Plates repeat a value on a tear-off sticker, in a second language, or under a bar code with a letter before it. */
function asCopyOf(code: Span, other: Span): Span | undefined {
  const key = plainCode(textOf(code));
  const extra = plainCode(textOf(other)).length - key.length;
  const isPrefixed = extra === 1 && /^[A-Z]/.test(textOf(other));
  const copy = isPrefixed ? { ...other, start: other.start + 1 } : other;
  if (extra !== 0 && !isPrefixed) return undefined;
  // Two clear codes that differ are two codes, as an indoor and an outdoor model are.
  const isSmudged = Math.min(weakestChar(code), weakestChar(copy)) < SMUDGED;
  return similarity(textOf(copy), key) >= (isSmudged ? SAME_PRINT : 1)
    ? copy
    : undefined;
}

/** Settles the exact characters of the best candidate, and how far they can be trusted. `printed` is every code on the plate. */
export async function readCode(
  kind: CodeKind,
  image: Raster,
  candidates: Candidate[],
  context: CodeContext,
  printed: Span[] = candidates,
): Promise<CodeFinding> {
  const [best] = candidates;
  if (!best) return { ...NOT_FOUND, placed: 0 };
  const isCopy = (other: Span) => asCopyOf(best, other) !== undefined;
  const copies = printed
    .filter(other => other.line !== best.line)
    .flatMap(other => asCopyOf(best, other) ?? []);
  const { spellings, agreeing } = await spell(
    kind,
    image,
    [best, ...copies],
    context,
  );
  const [spelling, ...others] = spellings;
  const runnerUp = candidates.find(other => !isCopy(other));
  const contest = runnerUp && runnerUp.score > best.score - TIE ? DISPUTED : 1;
  const isMisfit =
    kind === 'serial' &&
    settleSerial({ ...context, serial: spelling!.text }).format === 'misfit';
  const alternatives = [
    ...(runnerUp && runnerUp.score >= OFFERED.code * best.score
      ? [textOf(runnerUp)]
      : []),
    ...others
      .filter(({ chance }) => chance * best.score >= OFFERED.spelling)
      .map(({ text }) => text),
  ];
  const placed = Math.min(contest, best.score + PLACE_BONUS);
  return {
    value: closeUp(spelling!.text),
    placed,
    confidence: Math.min(
      placed,
      agreeing < 2 ? DISPUTED : 1,
      spelling!.chance ** (CALIBRATION * (isMisfit ? MISFIT_POWER : 1)),
    ),
    alternatives: alternatives.slice(0, MAX_ALTERNATIVES),
    patch: patchOf(best),
  };
}
