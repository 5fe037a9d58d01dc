import {
  boundsOf,
  cornersOf,
  type Patch,
  turn,
  usualThickness,
} from '../image/patch';
import { openRaster, type Raster, toRaster } from '../image/raster';
import { detectLines } from '../ocr/detect';
import { findReadingAngle } from '../ocr/orient';
import { MIN_LINE_CONFIDENCE, type TextLine } from '../ocr/read-text';

import { readBrand } from './brand';
import { chooseCodes, layOut } from './candidates';
import { readEquipmentType } from './equipment-type';
import { textOf, tidyLine } from './plate-line';
import { costOf, type LineReader, skimmer, study } from './skim';

export interface Survey {
  lines: TextLine[];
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

/** The part of the photo around some lines, and where that part starts. With no lines, the whole. */
export async function viewAround(
  image: Raster,
  region: Patch[],
): Promise<{ view: Raster; left: number; top: number }> {
  if (region.length === 0) return { view: image, left: 0, top: 0 };
  const margin = MARGIN * usualThickness(region);
  const box = boundsOf(region.flatMap(cornersOf));
  const left = Math.floor(Math.max(0, box.left - margin));
  const top = Math.floor(Math.max(0, box.top - margin));
  const width = Math.floor(Math.min(image.width, box.right + margin)) - left;
  const height = Math.floor(Math.min(image.height, box.bottom + margin)) - top;
  const view = await toRaster(
    openRaster(image).extract({ left, top, width, height }),
  );
  return { view, left, top };
}

async function detectWithin(
  image: Raster,
  region: Patch[] | undefined,
  pixels: number,
): Promise<Patch[]> {
  const { view, left, top } = await viewAround(image, region ?? []);
  const { width, height } = view;
  const usual = region && usualThickness(region);
  const scale = Math.min(
    MAX_ENLARGEMENT,
    usual ? BEST_THICKNESS / usual : Infinity,
    Math.sqrt(pixels / (width * height)),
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
  const brand = readBrand(lines, model);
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
      spent += cost;
    }
  }
  return { lines, angle };
}

/** A quick look at the whole photo. */
export async function glance(image: Raster): Promise<Survey> {
  return readPatches(
    image,
    await detectWithin(image, undefined, GLANCE_PIXELS),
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
  const patches = await detectWithin(image, region, CLOSE_PIXELS);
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
