import { asDamagedImage } from '../image/open-image';
import { openRaster, type Raster, toRaster } from '../image/raster';
import { readText } from '../ocr';
import { type ReadRun, runsOf } from '../pdf/scanned-text';

import type { Sheet } from './sheets';

const READ_SIDE = 2560;
const PAGE_SIDE = 2400;
/** Up to this shape, a picture's longer side sets its size. */
const USUAL_ASPECT = 2;
const MAX_STRETCH = 4;

/** A till roll gets the pixels of a usual page, not its length, or its letters would vanish. */
function stretchOf(width: number, height: number): number {
  const aspect = Math.max(width / height, height / width);
  return Math.min(MAX_STRETCH, Math.sqrt(Math.max(1, aspect / USUAL_ASPECT)));
}

/** The copy of a page that is read. Null for a damaged page. */
export async function rasterOf(sheet: Sheet): Promise<Raster | null> {
  const picture = await sheet.picture(
    (width, height) => PAGE_SIDE * stretchOf(width, height),
    { ignoreIcc: true },
  );
  if (!picture) return null;
  const { width, height } = await picture.metadata();
  const side = Math.round(READ_SIDE * stretchOf(width, height));
  return toRaster(
    picture.resize(side, side, { fit: 'inside', withoutEnlargement: true }),
  ).catch(asDamagedImage);
}

/** Reads a page as it looks, finding its lines on a copy of `detectSide` pixels. */
export async function scanRaster(
  image: Raster,
  detectSide: number,
): Promise<ReadRun[]> {
  const { width, height } = image;
  const page = await readText(
    { ...image, channels: 3 },
    {
      detectSide: detectSide * stretchOf(width, height),
      readSide: Math.max(width, height),
    },
  );
  return runsOf(page);
}

const MAX_ENLARGEMENT = 3.5;

/** A copy whose longer side is `side`, as far as its pixels bear it. */
export function resizeFor(image: Raster, side: number): Promise<Raster> {
  const { width, height } = image;
  const longer = Math.round(
    Math.min(
      side * stretchOf(width, height),
      MAX_ENLARGEMENT * Math.max(width, height),
    ),
  );
  return toRaster(openRaster(image).resize(longer, longer, { fit: 'inside' }));
}
