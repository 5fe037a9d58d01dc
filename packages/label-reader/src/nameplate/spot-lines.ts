import { minBy } from 'es-toolkit';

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
import { withChars } from '../ocr/spacing';

import { tidyLine } from './plate-line';
import { study } from './skim';
import { boxAt, centreOf, detectIn, holds, uncut } from './view';

/** The squares around a tap in which its line is sought, as shares of the photo's longer side. */
const TAP_WINDOWS = [0.2, 0.5, 2];
const WINDOW_PIXELS = 400_000;
/** In line thicknesses: how far a finger may miss a line, and how far a label's value may stand from it. */
const TAP_REACH = 1.5;
const NEIGHBOUR_REACH = 2.5;
const HALF_CHAR = 0.3;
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
  for (const share of TAP_WINDOWS) {
    const side = share * Math.max(image.width, image.height);
    const window = boxAt(tap, side);
    const { patches } = await detectIn(image, window, WINDOW_PIXELS);
    const tapped = minBy(patches, patch => distanceTo(patch, tap));
    if (!tapped || distanceTo(tapped, tap) > TAP_REACH) continue;
    if (uncut(image, window, [tapped]).length === 0) continue;
    const near = patches
      .filter(patch => missOf(patch, tap).y < NEIGHBOUR_REACH)
      .sort((a, b) => distanceTo(a, tap) - distanceTo(b, tap));
    return readAll(image, near, patches);
  }
  return [];
}

/** The print inside a box, the line nearest its middle first. Where no line is found, the box is read as one. */
export async function linesInBox(image: Raster, box: Box): Promise<TextLine[]> {
  const centre = centreOf(box);
  const [width, height] = [box.right - box.left, box.bottom - box.top];
  const [thickness, length] = [
    Math.min(width, height),
    Math.max(width, height),
  ];
  const { patches } = await detectIn(
    image,
    boxAt(centre, width + 3 * thickness, height + 3 * thickness),
    WINDOW_PIXELS,
    thickness,
  );
  const inside = patches
    .filter(patch => distanceTo(patch, centre) * patch.thickness < length / 2)
    .sort((a, b) => distanceTo(a, centre) - distanceTo(b, centre));
  const lines = (await readAll(image, inside, patches)).flatMap(line => {
    const chars = line.chars.filter(({ at }) =>
      holds(box, pointOf(line.patch, (at - 0.5) * line.patch.length)),
    );
    if (chars.length < 2) return [];
    // The line is cut to the box, so that a second look takes in nothing that the user left out.
    const halfChar = (HALF_CHAR * line.patch.thickness) / line.patch.length;
    const from = chars[0] === line.chars[0] ? 0 : chars[0]!.at - halfChar;
    const to =
      chars.at(-1) === line.chars.at(-1) ? 1 : chars.at(-1)!.at + halfChar;
    return tidyLine(
      withChars(
        { ...line, patch: slicePatch(line.patch, from, to) },
        chars.map(read => ({ ...read, at: (read.at - from) / (to - from) })),
      ),
    );
  });
  if (lines.length > 0) return lines;
  const angle = width >= height ? 0 : Math.PI / 2;
  const drawn = { ...centre, length, thickness, angle, bend: 0 };
  return readAll(image, [drawn], [drawn]);
}
