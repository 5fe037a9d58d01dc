import { readFile } from 'node:fs/promises';

import type { Sharp } from 'sharp';

import {
  asDamagedImage,
  type ImageFormat,
  openImage,
} from '../image/open-image';

import { stripJpeg, stripPng, stripWebp } from './strip-metadata';

const STRIPPERS = { jpeg: stripJpeg, png: stripPng, webp: stripWebp };
type KeptFormat = keyof typeof STRIPPERS;

export interface CleanPhoto {
  bytes: Buffer;
  mime: `image/${KeptFormat}`;
  /** As it is shown, upright. */
  width: number;
  height: number;
}

/** Every device shows these three. */
const KEPT_AS: Record<ImageFormat, KeptFormat> = {
  jpeg: 'jpeg',
  png: 'png',
  webp: 'webp',
  gif: 'png',
  heic: 'jpeg',
  avif: 'jpeg',
  tiff: 'jpeg',
};
const QUALITY = 92;
/** Decoding this small still reads every byte. */
const CHECK_SIDE = 64;
/** A Letter page at 300 dpi. Thirty such pages fit in one document. */
const PAGE = { pixels: 2550 * 3300, quality: 85 };
/** Choosing the best code tables would hold a second copy of a larger photo in memory. */
const MOST_PIXELS_OPTIMISED = 50_000_000;

/** The photo at full size, with none of its metadata but colour and orientation. */
export async function cleanPhoto(path: string): Promise<CleanPhoto> {
  const { image, format } = await openImage(path);
  const target = KEPT_AS[format];
  return (
    (target === format && (await stripped(path, image, target))) ||
    encoded(image, target)
  );
}

/** One page of a picture file, as a JPEG for a PDF. One that must be encoded again is also brought down to a page's size. */
export async function cleanPage(path: string, page = 0): Promise<CleanPhoto> {
  const { image, format } = await openImage(path, { page });
  const kept = format === 'jpeg' && (await stripped(path, image, format));
  if (kept) return kept;
  const { width, height } = (await image.metadata()).autoOrient;
  const scale = Math.min(1, Math.sqrt(PAGE.pixels / (width * height)));
  image.resize(Math.ceil(width * scale));
  return encoded(image, 'jpeg', PAGE.quality);
}

/** The file's own pixels. Null where they must be encoded again. */
async function stripped(
  path: string,
  image: Sharp,
  format: KeptFormat,
): Promise<CleanPhoto | null> {
  const { orientation = 1, autoOrient } = await image.metadata();
  // Viewers heed an orientation tag only in a JPEG, so other formats get their pixels turned.
  if (format !== 'jpeg' && orientation !== 1) return null;
  const bytes = STRIPPERS[format](await readFile(path), orientation);
  // A phone's panorama has no end marker, so only decoding tells its pixels from what follows them.
  if (!bytes) return null;
  await image
    .resize(CHECK_SIDE, CHECK_SIDE, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer()
    .catch(asDamagedImage);
  return { bytes, mime: `image/${format}`, ...autoOrient };
}

async function encoded(
  image: Sharp,
  format: KeptFormat,
  quality = QUALITY,
): Promise<CleanPhoto> {
  const { width, height } = await image.metadata();
  if (format === 'png') image.png();
  else if (format === 'webp') image.webp({ quality });
  else {
    const optimiseCoding = width * height <= MOST_PIXELS_OPTIMISED;
    image.flatten({ background: 'white' }).jpeg({ quality, optimiseCoding });
  }
  const { data, info } = await image
    .toBuffer({ resolveWithObject: true })
    .catch(asDamagedImage);
  return {
    bytes: data,
    mime: `image/${format}`,
    width: info.width,
    height: info.height,
  };
}
