import { needsReview } from '@home-equipment/data/readings';
import { plainCode } from '@home-equipment/data/words';

import { loadImage } from '../image/open-image';
import type { Box } from '../image/patch';
import type { Raster } from '../image/raster';
import { readBarcodes } from '../ocr/barcodes';
import type { TextLine } from '../ocr/read-text';

import { applyBarcodes } from './barcode-values';
import { DISPUTED, MAX_ALTERNATIVES, TIE } from './evidence';
import { contextOf, identify, type Identity } from './identify';
import type { CodeFinding } from './read-code';
import { similarity } from './similarity';
import {
  findDistantPlates,
  glance,
  hasBothCodes,
  lookCloser,
  type Survey,
} from './survey';
import { boxAround, viewOf } from './view';

export interface Examined extends Identity {
  image: Raster;
  survey: Survey;
  /** The survey's lines, and those of any closer look. */
  lines: TextLine[];
}

/** The longer side of the copy that lines are read from, and of one with all the pixels of a 12-megapixel photo. */
const READ_SIDE = 2048;
export const FULL_SIDE = 4096;
export const CODE_KINDS = ['model', 'serial'] as const;
/** Two looks less alike than this saw different print. */
const SAME_PRINT = 0.4;
/** A look with this confidence is believed as to length; one with this little is noise. */
const FAIR = 0.3;
const NOISE = 0.05;
/** A value placed this well has been found, if not read; and this well, is a serious rival. */
const PLACED = { found: 0.5, rival: 0.7 };
const LABEL_END = /^(?:O?D?EL?|R?I?AL|N[O0]|S?N)$/;

function prefersFirst(first: CodeFinding, second: CodeFinding): boolean {
  const [a, b] = [plainCode(first.value ?? ''), plainCode(second.value ?? '')];
  if (similarity(a, b) < SAME_PRINT) return first.placed >= second.placed;
  const [short, long] = a.length < b.length ? [a, b] : [b, a];
  if (a !== b && long.includes(short)) {
    if (long.endsWith(short) && LABEL_END.test(long.slice(0, -short.length)))
      return a === short;
    // A look is likelier to clip a character than to invent one.
    if (Math.min(first.confidence, second.confidence) > FAIR) return a === long;
  }
  return first.confidence > second.confidence;
}

/** The surer of two looks at one value, with the other as an alternative. */
function reconcile(first: CodeFinding, second: CodeFinding): CodeFinding {
  const [best, other] = prefersFirst(first, second)
    ? [first, second]
    : [second, first];
  if (!other.value || plainCode(other.value) === plainCode(best.value ?? ''))
    return best;
  const isRival = other.placed >= PLACED.rival && other.confidence > NOISE;
  const isOffered = isRival || best.placed - other.placed < FAIR;
  return {
    ...best,
    confidence: Math.min(best.confidence, isRival ? DISPUTED : 1),
    alternatives: [
      ...new Set([
        ...(isOffered ? [other.value] : []),
        ...(best.alternatives ?? []),
      ]),
    ].slice(0, MAX_ALTERNATIVES),
  };
}

/** Spends more on a photo only while its model or serial is in doubt. */
async function settle(
  image: Raster,
  survey: Survey,
  today: string,
): Promise<Examined> {
  const read = await identify(image, survey.lines, today);
  const doubtsIn = (identity: Identity) =>
    CODE_KINDS.filter(kind => needsReview(identity[kind]));
  if (doubtsIn(read).length === 0)
    return { ...read, image, survey, lines: survey.lines };

  const print = survey.lines.map(({ patch }) => patch);
  const { view } = await viewOf(image, boxAround(image, print));
  const barcodes = await readBarcodes(view);
  const checked = (lines: TextLine[]): Examined => {
    const context = contextOf(lines, read.model.value, today);
    return {
      model: applyBarcodes('model', read.model, barcodes, context),
      serial: applyBarcodes('serial', read.serial, barcodes, context),
      image,
      survey,
      lines,
    };
  };
  const result = checked(survey.lines);
  const doubts = doubtsIn(result);
  if (doubts.length === 0) return result;

  const places = doubts.flatMap(
    kind => (read[kind].placed >= PLACED.found && read[kind].patch) || [],
  );
  const lines = await lookCloser(
    image,
    survey,
    places.length === doubts.length ? places : undefined,
  );
  if (lines.length === 0) return result;
  const again = await identify(image, lines, today, survey.lines);
  for (const kind of CODE_KINDS) {
    if (doubts.includes(kind) || again[kind].placed >= read[kind].placed - TIE)
      read[kind] = reconcile(read[kind], again[kind]);
  }
  return checked([...lines, ...survey.lines]);
}

const scaled = ({ left, top, right, bottom }: Box, by: number): Box => ({
  left: left * by,
  top: top * by,
  right: right * by,
  bottom: bottom * by,
});

/** How much of a plate a survey has read. */
const legibility = ({ lines }: Survey) =>
  lines.reduce(
    (sum, { text, confidence }) => sum + text.length * confidence ** 4,
    0,
  );

/** The copy of a photo, and the part of it, on which its plate is read best. */
async function findPlate(
  path: string,
): Promise<{ image: Raster; survey: Survey }> {
  const image = await loadImage(path, READ_SIDE);
  const survey = await glance(image);
  let best = { image, survey };
  const places = await findDistantPlates(image, survey);
  const wasShrunk = Math.max(image.width, image.height) === READ_SIDE;
  const full =
    wasShrunk && places.length > 0 ? await loadImage(path, FULL_SIDE) : image;
  for (const place of places) {
    const near = await glance(full, scaled(place, full.width / image.width));
    if (hasBothCodes(near)) return { image: full, survey: near };
    if (legibility(near) > legibility(best.survey))
      best = { image: full, survey: near };
  }
  return best;
}

/** Finds the plate on a photo, and settles its model and serial. */
export async function examine(path: string, today: string): Promise<Examined> {
  const { image, survey } = await findPlate(path);
  return settle(image, survey, today);
}
