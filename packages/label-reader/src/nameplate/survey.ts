import { clamp } from 'es-toolkit';

import {
  boundsOf,
  type Box,
  cornersOf,
  type Patch,
  turn,
  usualThickness,
} from '../image/patch';
import { openRaster, type Raster, toRaster } from '../image/raster';
import { detectLines } from '../ocr/detect';
import { findReadingAngle } from '../ocr/orient';
import { MIN_LINE_CONFIDENCE, type TextLine } from '../ocr/read-text';

import { readKnownBrand } from './brand';
import { chooseCodes, layOut } from './candidates';
import { readEquipmentType } from './equipment-type';
import { textOf, tidyLine } from './plate-line';
import { costOf, type LineReader, skimmer, study } from './skim';

export interface Survey {
  lines: TextLine[];
  /** Lines that were found, but skipped or illegible. */
  unread: Patch[];
  angle: number;
}

/** The pixels that the detector is given for a first look, and for a closer one. */
const GLANCE_PIXELS = 600_000;
const CLOSE_PIXELS = 900_000;
/** Lines are found best at about this thickness, in pixels. */
const BEST_THICKNESS = 30;
const MAX_ENLARGEMENT = 2.5;
/** Lines at least this thick on the detector's copy, in pixels, would be found no better on a larger one. */
const WELL_SEEN = 19;
/** In the units of `costOf`. Once the plate is identified, no more than this is spent. */
const ENOUGH = 90;
const AT_MOST = 520;
const CHECK_EVERY = 25;
const SURE = 0.7;
/** In line thicknesses: enough to take in a value's label. */
const MARGIN = 6;

/** The part of the photo around some lines. With no lines, the whole. */
export function boxAround(image: Raster, region: Patch[]): Box {
  if (region.length === 0)
    return { left: 0, top: 0, right: image.width, bottom: image.height };
  const margin = MARGIN * usualThickness(region);
  const { left, top, right, bottom } = boundsOf(region.flatMap(cornersOf));
  return {
    left: left - margin,
    top: top - margin,
    right: right + margin,
    bottom: bottom + margin,
  };
}

/** What the photo has of a box, and where that starts. */
export async function viewOf(
  image: Raster,
  box: Box,
): Promise<{ view: Raster; left: number; top: number }> {
  const left = Math.floor(clamp(box.left, 0, image.width - 1));
  const top = Math.floor(clamp(box.top, 0, image.height - 1));
  const width = Math.floor(clamp(box.right, left + 1, image.width)) - left;
  const height = Math.floor(clamp(box.bottom, top + 1, image.height)) - top;
  const view =
    width === image.width && height === image.height
      ? image
      : await toRaster(openRaster(image).extract({ left, top, width, height }));
  return { view, left, top };
}

/** Finds the lines in a box, on a copy of at most so many pixels. `thickness` is the lines', where it is known. */
export async function detectIn(
  image: Raster,
  box: Box,
  pixels: number,
  thickness?: number,
): Promise<Patch[]> {
  const { view, left, top } = await viewOf(image, box);
  const scale = Math.min(
    MAX_ENLARGEMENT,
    thickness ? BEST_THICKNESS / thickness : Infinity,
    Math.sqrt(pixels / (view.width * view.height)),
  );
  return (await detectLines(view, scale)).map(patch => ({
    ...patch,
    x: patch.x + left,
    y: patch.y + top,
  }));
}

/** Large, short lines and those near the model and serial come first; small print comes last. */
function promise(patch: Patch, anchors: Patch[]): number {
  const distance = Math.min(
    40,
    ...anchors.map(
      anchor =>
        Math.hypot(anchor.x - patch.x, anchor.y - patch.y) / anchor.thickness,
    ),
  );
  return (
    patch.thickness / (Math.max(14, costOf(patch)) * (6 + distance) ** 0.7)
  );
}

function isNamed(lines: TextLine[], model: string): boolean {
  const brand = readKnownBrand(lines, model);
  return (
    brand.confidence >= SURE &&
    readEquipmentType(lines, brand.value, model).systemType.confidence >= SURE
  );
}

async function readPatches(
  image: Raster,
  patches: Patch[],
  read: LineReader,
  knownAngle?: number,
): Promise<Survey> {
  const angle = knownAngle ?? (await findReadingAngle(image, patches));
  let unread = patches.filter(
    ({ length, thickness }) => length > thickness * 1.05,
  );
  const lines: TextLine[] = [];
  const illegible: Patch[] = [];
  for (let spent = 0; unread.length > 0 && spent < AT_MOST;) {
    const layout = layOut(lines);
    const { model, serial } = chooseCodes(layout, null);
    if (
      spent >= ENOUGH &&
      [model[0], serial[0]].every(code => code && code.score >= SURE)
    ) {
      if (spent >= 2 * ENOUGH || isNamed(lines, textOf(model[0]!))) break;
    }
    const anchors = layout.labels
      .filter(({ kind, strength }) => kind !== 'other' && strength >= 0.8)
      .map(({ line }) => line.patch);
    unread = unread.toSorted(
      (a, b) => promise(a, anchors) - promise(b, anchors),
    );
    for (
      const until = spent + CHECK_EVERY;
      spent < until && unread.length > 0;
    ) {
      const patch = unread.pop()!;
      const { line, cost } = await read(image, patch, angle);
      // A long line that gives only a letter or two was not really read.
      const isLegible =
        line.confidence >= MIN_LINE_CONFIDENCE &&
        line.text.length >= costOf(patch) / 2;
      if (isLegible) lines.push(tidyLine(line));
      else illegible.push(patch);
      spent += cost;
    }
  }
  return { lines, unread: [...unread, ...illegible], angle };
}

/** A quick look at the whole photo. */
export async function glance(image: Raster): Promise<Survey> {
  return readPatches(
    image,
    await detectIn(image, boxAround(image, []), GLANCE_PIXELS),
    skimmer(),
  );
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
  const legible = first.lines
    .filter(({ text, confidence }) => text.length >= 4 && confidence > 0.8)
    .map(({ patch }) => patch);
  const region = values ?? (legible.length >= 2 ? legible : undefined);
  const glanceScale = Math.min(
    MAX_ENLARGEMENT,
    Math.sqrt(GLANCE_PIXELS / (image.width * image.height)),
  );
  if (
    region &&
    usualThickness(region) * glanceScale >= WELL_SEEN &&
    (values || region.length > 8)
  )
    return [];
  const patches = await detectIn(
    image,
    boxAround(image, region ?? []),
    CLOSE_PIXELS,
    region && usualThickness(region),
  );
  const isNear = (patch: Patch) =>
    values?.some(
      value =>
        Math.abs(
          turn({ x: patch.x - value.x, y: patch.y - value.y }, -value.angle).y,
        ) <
        2.5 * value.thickness,
    ) ?? true;
  const read = values || patches.length < 20 ? study : skimmer();
  return (
    await readPatches(
      image,
      patches.filter(isNear),
      read,
      region && first.angle,
    )
  ).lines;
}
