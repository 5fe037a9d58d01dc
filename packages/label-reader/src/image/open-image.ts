import { readFile, stat } from 'node:fs/promises';

import sharp, { type Sharp } from 'sharp';

import { LIMITS } from '@home-equipment/data/limits';

import { ReaderError } from '../pool/reader-error';

import { type Raster, toRaster } from './raster';

export interface RawPixels {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
  /** Grey, RGB or RGBA. */
  channels: 1 | 3 | 4;
}

/** A file's path, a file's bytes, or decoded pixels. */
export type ImageSource = string | Uint8Array | RawPixels;

export type ImageFormat = 'jpeg' | 'png' | 'webp' | 'heic';

const damaged = (cause: unknown) =>
  new ReaderError(
    'corrupt',
    'This photo is damaged or incomplete. Take it again, or choose another.',
    { cause },
  );

const unsupported = (cause?: unknown) =>
  new ReaderError(
    'unsupported',
    'This file is not a JPEG, PNG, WebP or HEIC photo.',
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

function openPixels({ data, width, height, channels }: RawPixels): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

/**
 * Checks a photo's size and content, and opens it the right way up.
 * Decoding is lazy: pass an error from the pipeline to `asDamagedImage`.
 */
export async function openImage(
  source: string | Uint8Array,
  { ignoreIcc = false } = {},
): Promise<{ image: Sharp; format: ImageFormat }> {
  const bytes = await bytesOf(source);
  // Phones often write JPEGs that draw a harmless warning; a cut-off file still fails.
  const image = sharp(bytes, {
    autoOrient: true,
    ignoreIcc,
    failOn: 'error',
    limitInputPixels: false,
  });
  const { format, compression, width, height } = await image
    .metadata()
    .catch((cause: Error) => {
      throw /unsupported image format/.test(cause.message)
        ? unsupported(cause)
        : damaged(cause);
    });
  if (width * height > LIMITS.photoPixels) {
    throw new ReaderError(
      'too_large',
      `This photo has more than ${LIMITS.photoPixels / 1e6} megapixels.`,
    );
  }
  if (format === 'jpeg' || format === 'png' || format === 'webp') {
    return { image, format };
  }
  if (compression !== 'hevc') throw unsupported();
  const { default: decodeHeic } = await import('heic-decode');
  const pixels = await decodeHeic({ buffer: bytes }).catch(asDamagedImage);
  return { image: openPixels({ ...pixels, channels: 4 }), format: 'heic' };
}

export function asDamagedImage(cause: unknown): never {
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
