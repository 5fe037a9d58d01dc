import { writeFile } from 'node:fs/promises';

import sharp, { type Sharp } from 'sharp';

import { asDamagedImage } from '../image/open-image';
import { isPdf, withPdf } from '../pdf/pdf-file';
import { renderPage } from '../pdf/render-page';
import { ReaderError } from '../pool/reader-error';

import { openPhoto } from './clean-photo';

interface PreviewRequest {
  path: string;
  /** From 1. A photo has one page. */
  page?: number;
  maxEdge: number;
  outPath: string;
}

/** Writes an upright JPEG of a photo or of a PDF's page, and gives its size. */
export async function renderPreview({
  path,
  page = 1,
  maxEdge,
  outPath,
}: PreviewRequest): Promise<{ width: number; height: number }> {
  const image = await openPage(path, page, maxEdge);
  if (!image)
    throw new ReaderError('unreadable', `Page ${page} is missing or damaged.`);
  const { data, info } = await image
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(asDamagedImage);
  await writeFile(outPath, data);
  return { width: info.width, height: info.height };
}

async function openPage(
  path: string,
  page: number,
  maxEdge: number,
): Promise<Sharp | null> {
  if (!(await isPdf(path)))
    return page === 1 ? (await openPhoto(path)).image : null;
  const pixels = await withPdf(path, pdf => renderPage(pdf, page, maxEdge));
  if (!pixels) return null;
  const { data, ...raw } = pixels;
  return sharp(data, { raw });
}
