import { type ImageSource, loadImage } from '../image/open-image';
import { type Box, type Patch, turn } from '../image/patch';
import type { Raster } from '../image/raster';

import { detectLines } from './detect';
import { alignPatch, findReadingAngle, reversed, runsAlong } from './orient';
import { recogniseLine, type Recognition, type Treatment } from './recognise';

export interface TextLine extends Recognition {
  /** Where the line is on the page's image. */
  patch: Patch;
  /** Where it is once the page is turned level. Use this for layout; it can be negative. */
  box: Box;
}

export interface TextPage {
  /** The copy that was read, turned as its EXIF says. */
  image: Raster;
  /** The direction in which the text runs on that copy. */
  angle: number;
  /** From the top of the levelled page to its bottom. */
  lines: TextLine[];
}

export interface ReadTextOptions {
  /** The longer side of the copy on which lines are found. */
  detectSide?: number;
  /** The longer side of the copy from which they are read. */
  readSide?: number;
  /** The text is known to be the right way up, as on a rendered page. */
  upright?: boolean;
}

export const MIN_LINE_CONFIDENCE = 0.5;
const MAX_ENLARGEMENT = 2;

export function levelBox(patch: Patch, angle: number): Box {
  const { x, y } = turn(patch, -angle);
  const [width, height] = runsAlong(patch, angle)
    ? [patch.length, patch.thickness]
    : [patch.thickness, patch.length];
  return {
    left: x - width / 2,
    top: y - height / 2,
    right: x + width / 2,
    bottom: y + height / 2,
  };
}

/** Reads one detected line. A line that runs across the page is tried both ways up. */
export async function readLine(
  image: Raster,
  detected: Patch,
  angle: number,
  treatment?: Treatment,
): Promise<TextLine> {
  const patch = alignPatch(detected, angle);
  const box = levelBox(patch, angle);
  const line = {
    ...(await recogniseLine(image, patch, treatment)),
    patch,
    box,
  };
  if (runsAlong(patch, angle) || line.confidence > 0.95) return line;
  const other = await recogniseLine(image, reversed(patch), treatment);
  return other.confidence > line.confidence
    ? { ...other, patch: reversed(patch), box }
    : line;
}

/** Reads every line of text in an image, whichever way up it is. */
export async function readText(
  source: ImageSource,
  { detectSide = 1280, readSide = 2560, upright = false }: ReadTextOptions = {},
): Promise<TextPage> {
  const image = await loadImage(source, readSide);
  const scale = detectSide / Math.max(image.width, image.height);
  const patches = await detectLines(image, Math.min(MAX_ENLARGEMENT, scale));
  const angle = upright ? 0 : await findReadingAngle(image, patches);
  const lines: TextLine[] = [];
  for (const patch of patches) {
    const line = await readLine(image, patch, angle);
    if (line.confidence >= MIN_LINE_CONFIDENCE) lines.push(line);
  }
  lines.sort((a, b) => a.box.top + a.box.bottom - b.box.top - b.box.bottom);
  return { image, angle, lines };
}
