import { writeFile } from 'node:fs/promises';

import { asDamagedImage } from '../image/open-image';
import { withSheets } from '../pages/sheets';
import { ReaderError } from '../pool/reader-error';

interface PreviewRequest {
  path: string;
  /** From 1. A photo has one page. */
  page?: number;
  maxEdge: number;
  outPath: string;
}

/** Writes an upright JPEG of a photo or of a document's page, and gives its size. */
export async function renderPreview({
  path,
  page = 1,
  maxEdge,
  outPath,
}: PreviewRequest): Promise<{ width: number; height: number }> {
  const image = await withSheets(path, async parts =>
    parts.flat()[page - 1]?.picture(() => maxEdge),
  );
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
