import { readFile, stat } from 'node:fs/promises';

import sharp, { type Sharp } from 'sharp';

import { LIMITS } from '@home-equipment/data/limits';

import { ReaderError } from '../pool/reader-error';

import { decodeHeic } from './decode-heic';
import { openRaster, type Raster, toRaster } from './raster';

export interface RawPixels {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
  /** Grey, RGB or RGBA. */
  channels: 1 | 3 | 4;
}

/** A file's path, a file's bytes, or decoded pixels. */
export type ImageSource = string | Uint8Array | RawPixels;

const PLAIN_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff'] as const;
const HEIF_FORMATS = { hevc: 'heic', av1: 'avif' } as const;
export type ImageFormat = (typeof PLAIN_FORMATS)[number] | 'heic' | 'avif';

const damaged = (cause: unknown) =>
  new ReaderError(
    'corrupt',
    'This photo is damaged or incomplete. Take it again, or choose another.',
    { cause },
  );

const unsupported = (cause?: unknown) =>
  new ReaderError(
    'unsupported',
    'This file is not a JPEG, PNG, WebP, HEIC, AVIF, TIFF or GIF picture.',
    { cause },
  );

function checkBytes(size: number): void {
  if (size === 0) throw new ReaderError('corrupt', 'This file is empty.');
  if (size > LIMITS.photoBytes) {
    throw new ReaderError(
      'too_large',
      `This photo is larger than ${LIMITS.photoBytes / 2 ** 20} MB.`,
    );
  }
}

async function bytesOf(source: string | Uint8Array): Promise<Uint8Array> {
  if (typeof source !== 'string') {
    checkBytes(source.length);
    return source;
  }
  try {
    checkBytes((await stat(source)).size);
    return await readFile(source);
  } catch (cause) {
    if (cause instanceof ReaderError) throw cause;
    throw new ReaderError('unreadable', 'This file could not be opened.', {
      cause,
    });
  }
}

export function openPixels({
  data,
  width,
  height,
  channels,
}: RawPixels): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

interface OpenOptions {
  ignoreIcc?: boolean;
  /** Of a TIFF, from 0. */
  page?: number;
}

/** Checks a picture's size and content, and decodes nothing. Only a TIFF has more than one page. */
export async function inspectImage(
  source: string | Uint8Array,
  { ignoreIcc = false, page = 0 }: OpenOptions = {},
): Promise<{
  bytes: Uint8Array;
  image: Sharp;
  format: ImageFormat;
  pageCount: number;
}> {
  const bytes = await bytesOf(source);
  // Phones often write JPEGs that draw a harmless warning; a cut-off file still fails.
  const image = sharp(bytes, {
    autoOrient: true,
    ignoreIcc,
    failOn: 'error',
    limitInputPixels: false,
    ...(page > 0 && { page }),
  });
  const found = await image.metadata().catch((cause: Error) => {
    throw /unsupported image format/.test(cause.message)
      ? unsupported(cause)
      : damaged(cause);
  });
  const format =
    PLAIN_FORMATS.find(plain => plain === found.format) ??
    (found.compression && HEIF_FORMATS[found.compression]);
  if (!format) throw unsupported();
  if (found.width * found.height > LIMITS.photoPixels) {
    throw new ReaderError(
      'too_large',
      `This photo has more than ${LIMITS.photoPixels / 1e6} megapixels.`,
    );
  }
  const pageCount = (format === 'tiff' && found.pages) || 1;
  return { bytes, image, format, pageCount };
}

/** Opens a picture the right way up. Decoding is lazy: pass an error from the pipeline to `asDamagedImage`. */
export async function openImage(
  source: string | Uint8Array,
  options?: OpenOptions,
): Promise<{ image: Sharp; format: ImageFormat }> {
  const { bytes, image, format } = await inspectImage(source, options);
  if (format !== 'heic') return { image, format };
  const raster = await decodeHeic(bytes).catch(asDamagedImage);
  return { image: openRaster(raster), format };
}

export function asDamagedImage(cause: unknown): never {
  if (cause instanceof ReaderError) throw cause;
  // Lack of memory is the server's fault, and says nothing of the photo.
  if (/out of memory|allocat|insufficient memory/i.test(String(cause)))
    throw cause;
  throw damaged(cause);
}

/** Decodes an upright copy whose longer side is at most `maxSide`. Reading needs no colour profile, and applying one triples the time. */
export async function loadImage(
  source: ImageSource,
  maxSide: number,
): Promise<Raster> {
  const image =
    typeof source === 'string' || ArrayBuffer.isView(source)
      ? (await openImage(source, { ignoreIcc: true })).image
      : openPixels(source);
  return toRaster(
    image.resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true }),
  ).catch(asDamagedImage);
}
