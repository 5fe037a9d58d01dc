import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { copyFile, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import {
  EMAIL_MIME,
  extensionOfName,
  KEPT_FILES,
  PDF_MIME,
  SHARED_ONLY_TYPES,
} from '@home-equipment/data/file-types';

import { inspectImage } from '../image/open-image';
import { checkDocumentBytes, kindOfFile, pdfStart } from '../pages/file-kind';
import { checkPageCount, withSheets } from '../pages/sheets';
import { openPdf, type PdfProblem } from '../pdf/pdf-file';
import { ReaderError } from '../pool/reader-error';

import { cleanPage, cleanPhoto } from './clean-photo';
import { blankPhotoLocations } from './pdf-locations';

interface Content {
  mime: string;
  /** A photo's size in pixels, upright. */
  width: number | null;
  height: number | null;
  /** 1 for a photo; null for a file that is not opened, or does not open. */
  pageCount: number | null;
  problem: PdfProblem | null;
}

export interface PreparedUpload extends Content {
  size: number;
  sha256: string;
}

const NO_FACTS = { width: null, height: null, pageCount: null, problem: null };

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

/**
 * The slow part of joining photos, for one of them, so that each has its own time limit and turn.
 * Gives the path to pass to `prepareUpload` in its place.
 */
export async function preparePage({
  path,
  outPath,
}: {
  path: string;
  outPath: string;
}): Promise<string> {
  if ((await countPhotos(path)) > 1) return path;
  await writeFile(outPath, (await cleanPage(path)).bytes);
  return outPath;
}

async function keepFile(path: string, outPath: string): Promise<Content> {
  const kind = await kindOfFile(path);
  const content =
    kind === 'email' ? await describeEmail(path) : await describeShared(path);
  if (content) {
    await copyFile(path, outPath);
    return content;
  }
  if (kind === 'pdf') return keepPdf(await readFile(path), outPath);
  const { pageCount } = await inspectImage(path).catch((error: unknown) => {
    if (!(error instanceof ReaderError) || error.code !== 'unsupported')
      throw error;
    throw new ReaderError(
      'unsupported',
      `This file cannot be kept. ${KEPT_FILES} can.`,
    );
  });
  if (pageCount > 1) return keepPhotos([path], outPath);
  const { bytes, ...photo } = await cleanPhoto(path);
  await writeFile(outPath, bytes);
  return { ...photo, pageCount, problem: null };
}

/** What stands before the header goes: a PDF counts its places from there, and viewers refuse much of it. */
async function keepPdf(file: Buffer, outPath: string): Promise<Content> {
  const bytes = file.subarray(pdfStart(file));
  const pdf = await openPdf(bytes);
  if (typeof pdf !== 'string') {
    pdf.close();
    checkPageCount(pdf.pageCount);
  }
  await writeFile(
    outPath,
    blankPhotoLocations(pdf === 'damaged' ? file : bytes),
  );
  return {
    ...NO_FACTS,
    mime: PDF_MIME,
    ...(typeof pdf === 'string'
      ? { problem: pdf }
      : { pageCount: pdf.pageCount }),
  };
}

async function describeEmail(path: string): Promise<Content> {
  const pageCount = await withSheets(path, async parts => parts.flat().length);
  return { ...NO_FACTS, mime: EMAIL_MIME, pageCount };
}

/** Text has no signature, and several formats share one, so the name counts unless the content is a picture or a PDF. */
async function describeShared(path: string): Promise<Content | null> {
  const { fileTypeFromFile } = await import('file-type');
  const found = await fileTypeFromFile(path).catch(() => undefined);
  const mime =
    SHARED_ONLY_TYPES[extensionOfName(path) ?? ''] ??
    SHARED_ONLY_TYPES[found?.ext ?? ''];
  const { size } = await stat(path);
  if (!mime || !size || /^image\/|\/pdf$/.test(found?.mime ?? '')) return null;
  checkDocumentBytes(size);
  return { ...NO_FACTS, mime };
}

async function countPhotos(path: string): Promise<number> {
  if ((await kindOfFile(path)) === 'other')
    return (await inspectImage(path)).pageCount;
  throw new ReaderError(
    'unsupported',
    'Only photos can be joined into one document. Add each other file by itself.',
  );
}

async function keepPhotos(paths: string[], outPath: string): Promise<Content> {
  const pages: { path: string; page: number }[] = [];
  for (const path of paths) {
    const count = await countPhotos(path);
    checkPageCount(pages.length + count);
    for (let page = 0; page < count; page += 1) pages.push({ path, page });
  }
  // Loaded late: a scan's single photo should not wait for pdfkit.
  const { bindPhotos } = await import('./bind-photos');
  try {
    await bindPhotos(pages, outPath);
  } catch (error) {
    await rm(outPath, { force: true });
    throw error;
  }
  return { ...NO_FACTS, mime: PDF_MIME, pageCount: pages.length };
}
