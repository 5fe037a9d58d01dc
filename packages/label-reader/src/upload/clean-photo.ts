import { readFile } from 'node:fs/promises';

import type { Sharp } from 'sharp';

import { asDamagedImage, openImage } from '../image/open-image';
import { ReaderError } from '../pool/reader-error';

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

const QUALITY = 92;
/** Decoding this small still reads every byte. */
const CHECK_SIDE = 64;

/** `openImage`, for a caller that takes PDFs too. */
export async function openPhoto(path: string): ReturnType<typeof openImage> {
  try {
    return await openImage(path);
  } catch (cause) {
    if (!(cause instanceof ReaderError) || cause.code !== 'unsupported')
      throw cause;
    throw new ReaderError(
      'unsupported',
      'This file is not a PDF, or a JPEG, PNG, WebP or HEIC photo.',
      { cause },
    );
  }
}

/** The photo at full size, with none of its metadata but colour and orientation. */
export async function cleanPhoto(
  path: string,
  { asJpeg = false } = {},
): Promise<CleanPhoto> {
  const { image, format } = await openPhoto(path);
  const { orientation = 1, autoOrient } = await image.metadata();
  const target = asJpeg || format === 'heic' ? 'jpeg' : format;
  // Viewers heed an orientation tag only in a JPEG, so other formats get their pixels turned.
  const keepsPixels =
    target === format && (format === 'jpeg' || orientation === 1);
  const bytes = await (
    keepsPixels
      ? strip(path, image, target, orientation)
      : encode(image, target)
  ).catch(asDamagedImage);
  return { bytes, mime: `image/${target}`, ...autoOrient };
}

async function strip(
  path: string,
  image: Sharp,
  format: KeptFormat,
  orientation: number,
): Promise<Buffer> {
  const [original] = await Promise.all([
    readFile(path),
    image
      .resize(CHECK_SIDE, CHECK_SIDE, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .raw()
      .toBuffer(),
  ]);
  const stripped = STRIPPERS[format](original, orientation);
  if (!stripped) throw new Error('The file ends before its picture does.');
  return stripped;
}

function encode(image: Sharp, format: KeptFormat): Promise<Buffer> {
  if (format === 'png') return image.png().toBuffer();
  const opaque =
    format === 'jpeg' ? image.flatten({ background: 'white' }) : image;
  return opaque.toFormat(format, { quality: QUALITY }).toBuffer();
}
