import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import {
  checkPageCount,
  isPdf,
  type PdfProblem,
  tryPdf,
} from '../pdf/pdf-file';
import { ReaderError } from '../pool/reader-error';

import { type CleanPhoto, cleanPhoto } from './clean-photo';
import { blankPhotoLocations } from './pdf-locations';

interface Content {
  mime: CleanPhoto['mime'] | 'application/pdf';
  /** A photo's size in pixels, upright. */
  width: number | null;
  height: number | null;
  /** 1 for a photo; null for a PDF that does not open. */
  pageCount: number | null;
  problem: PdfProblem | null;
}

export interface PreparedUpload extends Content {
  size: number;
  sha256: string;
}

const PDF = { mime: 'application/pdf', width: null, height: null } as const;

/** Checks uploaded files by their content, and writes the one file to keep. A refusal leaves nothing at `outPath`. */
export async function prepareUpload({
  paths,
  outPath,
}: {
  paths: string[];
  outPath: string;
}): Promise<PreparedUpload> {
  const [first] = paths;
  if (!first) throw new ReaderError('unsupported', 'No file was sent.');
  const content =
    paths.length > 1
      ? await keepPhotos(paths, outPath)
      : await keepFile(first, outPath);
  const hash = createHash('sha256');
  await pipeline(createReadStream(outPath), hash);
  return {
    ...content,
    size: (await stat(outPath)).size,
    sha256: hash.digest('hex'),
  };
}

async function keepFile(path: string, outPath: string): Promise<Content> {
  if (!(await isPdf(path))) {
    const { bytes, ...photo } = await cleanPhoto(path);
    await writeFile(outPath, bytes);
    return { ...photo, pageCount: 1, problem: null };
  }
  const content = await tryPdf<Content>(
    path,
    ({ pageCount }) => ({ ...PDF, pageCount, problem: null }),
    problem => ({ ...PDF, pageCount: null, problem }),
  );
  checkPageCount(content.pageCount ?? 0);
  await writeFile(outPath, blankPhotoLocations(await readFile(path)));
  return content;
}

async function keepPhotos(paths: string[], outPath: string): Promise<Content> {
  checkPageCount(paths.length);
  for (const path of paths) {
    if (await isPdf(path))
      throw new ReaderError(
        'unsupported',
        'Only photos can be joined into one document. Add each PDF by itself.',
      );
  }
  // Loaded late: a scan's single photo should not wait for pdfkit.
  const { bindPhotos } = await import('./bind-photos');
  try {
    await bindPhotos(paths, outPath);
  } catch (error) {
    await rm(outPath, { force: true });
    throw error;
  }
  return { ...PDF, pageCount: paths.length, problem: null };
}
