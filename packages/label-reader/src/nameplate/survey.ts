import { type Box, type Patch, turn, usualThickness } from '../image/patch';
import type { Raster } from '../image/raster';
import { findReadingAngle } from '../ocr/orient';
import type { TextLine } from '../ocr/read-text';

import { chooseCodes, layOut } from './candidates';
import { bestOf } from './plate-line';
import { skimmer, study } from './skim';
import { type Skimmed, skimPlate } from './skim-plate';
import {
  boxAround,
  boxAt,
  centreOf,
  detectIn,
  holds,
  uncut,
  wholeBox,
} from './view';

export interface Survey extends Skimmed {
  angle: number;
  /** Of the copy on which the lines were found. */
  scale: number;
}

/** The pixels that the detector is given for a first look, a closer one, and a search of a photo that showed no print. */
const PIXELS = { glance: 600_000, close: 900_000, search: 1_400_000 };
/** Thicknesses on the detector's copy, in pixels: lines that a larger copy would show no better, and barely seen ones. */
const WELL_SEEN = 19;
const BARELY_SEEN = 14;
/** A line of this many characters, read this well, marks where the plate is. */
const LEGIBLE = { chars: 4, confidence: 0.8 };
/** This many lines are a small plate's worth. */
const MANY_LINES = 8;
/** Up to this many lines are all read with care. */
const STUDIED_LINES = 20;
/** In line thicknesses: the rows around a value. */
const NEAR_ROWS = 2.5;
/** The side of a distant plate's surroundings, as a share of the photo's longer side. */
const DISTANT_PLATE = 0.4;
/** A distant plate has at least this share of the print; otherwise print fills the photo. */
const DISTANT_SHARE = 0.5;
const MAX_PLACES = 2;
const WELL_PLACED = 0.6;

export const patchesOf = ({ lines, unread }: Skimmed): Patch[] => [
  ...lines.map(({ patch }) => patch),
  ...unread,
];

const legibleIn = ({ lines }: Survey) =>
  lines
    .filter(
      ({ text, confidence }) =>
        text.length >= LEGIBLE.chars && confidence > LEGIBLE.confidence,
    )
    .map(({ patch }) => patch);

/** A quick look at the whole photo, or at a box on it. */
export async function glance(
  image: Raster,
  box = wholeBox(image),
): Promise<Survey> {
  const { patches, scale } = await detectIn(image, box, PIXELS.glance);
  const angle = await findReadingAngle(image, patches);
  return {
    ...(await skimPlate(image, uncut(image, box, patches), angle, skimmer())),
    angle,
    scale,
  };
}

export function hasBothCodes({ lines }: Survey): boolean {
  const { model, serial } = chooseCodes(layOut(lines), null);
  return [model[0], serial[0]].every(code => code && code.score >= WELL_PLACED);
}

/** Where a plate may be that is too small in the frame for a glance to have read it, the likeliest place first. */
export async function findDistantPlates(
  image: Raster,
  survey: Survey,
): Promise<Box[]> {
  let seen = patchesOf(survey);
  const isSparse = seen.length <= MANY_LINES;
  // A photo with no more pixels than the glance had hides nothing.
  if (survey.scale >= 1 || hasBothCodes(survey)) return [];
  // With this much read, the plate is found, and a closer look will do.
  if (legibleIn(survey).length > MANY_LINES) return [];
  if (!isSparse && usualThickness(seen) * survey.scale >= BARELY_SEEN)
    return [];
  if (seen.length < STUDIED_LINES)
    seen = (await detectIn(image, wholeBox(image), PIXELS.search)).patches;
  let faint = seen.filter(patch => patch.thickness * survey.scale < WELL_SEEN);
  const side = DISTANT_PLATE * Math.max(image.width, image.height);
  const enough =
    faint.length > STUDIED_LINES ? DISTANT_SHARE * faint.length : 1;
  const places: Box[] = [];
  while (places.length < MAX_PLACES) {
    const block = bestOf(
      faint.map(centre =>
        faint.filter(patch => holds(boxAt(centre, side), patch)),
      ),
      ({ length }) => length,
    );
    if (!block || block.length < enough) break;
    const box = boxAround(image, block);
    const atLeast = (length: number) => Math.max(side, length);
    places.push(
      boxAt(
        centreOf(box),
        atLeast(box.right - box.left),
        atLeast(box.bottom - box.top),
      ),
    );
    faint = faint.filter(patch => !block.includes(patch));
  }
  return places;
}

/**
 * A look in more detail at the given values, or else at the text found so far, or else at everything.
 * It finds no lines where the first look saw them well enough.
 */
export async function lookCloser(
  image: Raster,
  first: Survey,
  values?: Patch[],
): Promise<TextLine[]> {
  const legible = legibleIn(first);
  const region = values ?? (legible.length > 1 ? legible : undefined);
  const thickness = region && usualThickness(region);
  if (
    thickness &&
    thickness * first.scale >= WELL_SEEN &&
    (values || legible.length > MANY_LINES)
  )
    return [];
  const box = boxAround(image, region ?? []);
  const { patches } = await detectIn(image, box, PIXELS.close, thickness);
  const isNear = (patch: Patch) =>
    values?.some(
      value =>
        Math.abs(
          turn({ x: patch.x - value.x, y: patch.y - value.y }, -value.angle).y,
        ) <
        NEAR_ROWS * value.thickness,
    ) ?? true;
  const read = values || patches.length < STUDIED_LINES ? study : skimmer();
  const angle = region ? first.angle : await findReadingAngle(image, patches);
  return (
    await skimPlate(
      image,
      uncut(image, box, patches).filter(isNear),
      angle,
      read,
    )
  ).lines;
}
