import { clamp } from 'es-toolkit';

import {
  boundsOf,
  type Box,
  cornersOf,
  type Patch,
  type Point,
  pointOf,
  usualThickness,
} from '../image/patch';
import { openRaster, type Raster, toRaster } from '../image/raster';
import { detectLines } from '../ocr/detect';

/** Lines are found best at about this thickness, in pixels. */
const BEST_THICKNESS = 30;
const MAX_ENLARGEMENT = 2.5;
/** In line thicknesses: enough to take in a value's label. */
const MARGIN = 6;

export const wholeBox = ({ width, height }: Raster): Box => ({
  left: 0,
  top: 0,
  right: width,
  bottom: height,
});

export const boxAt = ({ x, y }: Point, width: number, height = width): Box => ({
  left: x - width / 2,
  top: y - height / 2,
  right: x + width / 2,
  bottom: y + height / 2,
});

export const grown = ({ left, top, right, bottom }: Box, by: number): Box => ({
  left: left - by,
  top: top - by,
  right: right + by,
  bottom: bottom + by,
});

export const centreOf = ({ left, top, right, bottom }: Box): Point => ({
  x: (left + right) / 2,
  y: (top + bottom) / 2,
});

export const holds = (box: Box, { x, y }: Point): boolean =>
  x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;

/** The part of the photo around some lines. With no lines, the whole. */
export function boxAround(image: Raster, region: Patch[]): Box {
  return region.length > 0
    ? grown(
        boundsOf(region.flatMap(cornersOf)),
        MARGIN * usualThickness(region),
      )
    : wholeBox(image);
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
): Promise<{ patches: Patch[]; scale: number }> {
  const { view, left, top } = await viewOf(image, box);
  const scale = Math.min(
    MAX_ENLARGEMENT,
    thickness ? BEST_THICKNESS / thickness : Infinity,
    Math.sqrt(pixels / (view.width * view.height)),
  );
  const patches = (await detectLines(view, scale)).map(patch => ({
    ...patch,
    x: patch.x + left,
    y: patch.y + top,
  }));
  return { patches, scale };
}

/** The lines that a box does not cut short. Part of a code would pass for the whole. */
export function uncut(image: Raster, box: Box, patches: Patch[]): Patch[] {
  return patches.filter(patch =>
    [-1, 1].every(end => {
      const beyond = pointOf(
        patch,
        (end * (patch.length + patch.thickness)) / 2,
      );
      return holds(box, beyond) || !holds(wholeBox(image), beyond);
    }),
  );
}
