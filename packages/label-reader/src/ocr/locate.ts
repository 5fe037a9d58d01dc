import type { PhotoBox, ReadField } from '@home-equipment/data/readings';

import {
  boundsOf,
  type Box,
  cornersOf,
  cutPatch,
  type Patch,
  slicePatch,
} from '../image/patch';
import { openRaster, type Raster } from '../image/raster';

import type { TextLine } from './read-text';

const STRIP_HEIGHT = 96;
const MAX_STRIP_WIDTH = 960;

/** Where the characters from `start` up to `end` of a line are. */
export function patchOfChars(
  line: TextLine,
  start: number,
  end: number,
): Patch {
  const halfChar = (0.4 * line.patch.thickness) / line.patch.length;
  const from = start > 0 ? line.chars[start]!.at - halfChar : 0;
  const to = end < line.chars.length ? line.chars[end - 1]!.at + halfChar : 1;
  return slicePatch(line.patch, Math.max(0, from), Math.min(1, to));
}

async function stripOf(image: Raster, patch: Patch): Promise<string> {
  const length = patch.length + patch.thickness;
  const thickness = patch.thickness * 1.4;
  const scale = Math.min(STRIP_HEIGHT / thickness, MAX_STRIP_WIDTH / length);
  const strip = cutPatch(
    image,
    { ...patch, length, thickness },
    Math.ceil(length * scale),
    Math.ceil(thickness * scale),
  );
  const jpeg = await openRaster(strip).jpeg({ quality: 80 }).toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/** A box on an image, as shares of its width and height, and cut to fit. */
export function shareOf(
  image: Raster,
  { left, top, right, bottom }: Box,
): PhotoBox {
  const share = (value: number, whole: number) =>
    Math.round(Math.max(0, Math.min(1, value / whole)) * 1e4) / 1e4;
  const [x, y] = [share(left, image.width), share(top, image.height)];
  const width = share(share(right, image.width) - x, 1);
  const height = share(share(bottom, image.height) - y, 1);
  return { x, y, width, height };
}

/** A field's `box` and, if asked for, its `strip`. */
export async function locate(
  image: Raster,
  patch: Patch,
  withStrip: boolean,
): Promise<Pick<ReadField, 'box' | 'strip'>> {
  const box = shareOf(image, boundsOf(cornersOf(patch)));
  return withStrip ? { box, strip: await stripOf(image, patch) } : { box };
}
