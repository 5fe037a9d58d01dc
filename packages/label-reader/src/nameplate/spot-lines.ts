import { range, sortBy, uniqWith } from 'es-toolkit';

import {
  type Box,
  type Patch,
  type Point,
  pointOf,
  slicePatch,
  turn,
} from '../image/patch';
import type { Raster } from '../image/raster';
import { findReadingAngle } from '../ocr/orient';
import type { TextLine } from '../ocr/read-text';

import { tidyLine } from './plate-line';
import { study } from './skim';
import { boxAt, centreOf, detectIn, holds, uncut } from './view';

/** The squares around a point in which its line is sought, as shares of the photo's longer side, and at least in pixels. */
const WINDOWS = [0.25, 0.6, 2];
const SMALLEST_WINDOW = 500;
const WINDOW_PIXELS = 400_000;
/** In line thicknesses: how far a finger may miss a line, and how far a label's value may stand from it. */
const TAP_REACH = 1.5;
const NEIGHBOUR_REACH = 2.5;
/** Along its row, a value's label or unit is this near. */
const VALUE_REACH = 6;
const SAME_ROW = 0.5;
const MAX_LINES = 8;

/** How far a point is outside a patch, along it and across it, in its thicknesses. */
function missOf(patch: Patch, point: Point): Point {
  const { x, y } = turn(
    { x: point.x - patch.x, y: point.y - patch.y },
    -patch.angle,
  );
  return {
    x: Math.max(0, Math.abs(x) - patch.length / 2) / patch.thickness,
    y: Math.abs(y - patch.bend * x ** 2) / patch.thickness,
  };
}

export function distanceTo(patch: Patch, point: Point): number {
  const { x, y } = missOf(patch, point);
  return Math.hypot(x, y);
}

/** The lines around a point, found at the size that suits the nearest of them. */
async function patchesAround(image: Raster, point: Point): Promise<Patch[]> {
  const longer = Math.max(image.width, image.height);
  for (const share of WINDOWS) {
    const window = boxAt(point, Math.max(SMALLEST_WINDOW, share * longer));
    const { patches } = await detectIn(image, window, WINDOW_PIXELS);
    const whole = uncut(image, window, patches);
    const within = (reach: number) =>
      patches.filter(
        patch =>
          missOf(patch, point).y <= TAP_REACH &&
          distanceTo(patch, point) <= reach,
      );
    const isFound =
      within(TAP_REACH).length > 0 &&
      within(VALUE_REACH).every(
        patch => whole.includes(patch) || missOf(patch, point).y > SAME_ROW,
      );
    if (isFound) return whole;
  }
  return [];
}

const nearestFirst = (patches: Patch[], point: Point) =>
  sortBy(patches, [patch => distanceTo(patch, point)]);

async function readAll(
  image: Raster,
  patches: Patch[],
  neighbours: Patch[],
): Promise<TextLine[]> {
  const angle = await findReadingAngle(image, neighbours);
  const lines = [];
  for (const patch of patches.slice(0, MAX_LINES))
    lines.push(tidyLine((await study(image, patch, angle)).line));
  return lines.filter(({ text }) => text);
}

/** The tapped line, and then those beside and under it. */
export async function linesAtTap(
  image: Raster,
  tap: Point,
): Promise<TextLine[]> {
  const patches = await patchesAround(image, tap);
  const near = patches.filter(patch => missOf(patch, tap).y < NEIGHBOUR_REACH);
  return readAll(image, nearestFirst(near, tap), patches);
}

/** A line's row from one side of a box to the other, wherever the detector took the line to end. */
function rowAcross(box: Box, patch: Patch): Patch | undefined {
  const straight = { ...patch, bend: 0 };
  const reach =
    patch.length + Math.hypot(box.right - box.left, box.bottom - box.top);
  const inside = range(-Math.ceil(reach), Math.ceil(reach)).filter(along =>
    holds(box, pointOf(straight, along)),
  );
  const [from = 0, to = 0] = [inside[0], inside.at(-1)];
  const isMissed = to < -patch.length / 2 || from > patch.length / 2;
  return isMissed || to - from < patch.thickness
    ? undefined
    : slicePatch(straight, from / patch.length + 0.5, to / patch.length + 0.5);
}

/** The print inside a box, the row nearest its middle first. Where no line is found, the box is read as one. */
export async function linesInBox(image: Raster, box: Box): Promise<TextLine[]> {
  const centre = centreOf(box);
  const patches = await patchesAround(image, centre);
  const rows = uniqWith(
    nearestFirst(patches, centre).flatMap(patch => rowAcross(box, patch) ?? []),
    (a, b) => missOf(a, b).y < SAME_ROW,
  );
  if (rows.length > 0) return readAll(image, rows, patches);
  const [width, height] = [box.right - box.left, box.bottom - box.top];
  const drawn = {
    ...centre,
    length: Math.max(width, height),
    thickness: Math.min(width, height),
    angle: width >= height ? 0 : Math.PI / 2,
    bend: 0,
  };
  return readAll(image, [drawn], [drawn]);
}
