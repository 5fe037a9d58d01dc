import { readFile } from 'node:fs/promises';

import type { Sharp } from 'sharp';

import { LIMITS } from '@home-equipment/data/limits';

import { inspectImage, openImage, openPixels } from '../image/open-image';
import { openPdf, type PdfFile, refusalOf } from '../pdf/pdf-file';
import { renderPage } from '../pdf/render-page';
import { readTextLayer, type TextLayer } from '../pdf/text-layer';
import { ReaderError } from '../pool/reader-error';

import { kindOfFile, pdfStart } from './file-kind';

/** The longer side, in pixels, at which to draw a page of this shape. */
export type SideOf = (width: number, height: number) => number;

/** A page of any kind of document. */
export interface Sheet {
  isPhoto: boolean;
  /** Null for a photo, and for a damaged page. */
  textLayer(): TextLayer | null;
  /** Upright. A photo keeps its own size. Null for a damaged page. */
  picture(
    sideOf: SideOf,
    options?: { ignoreIcc: boolean },
  ): Promise<Sharp | null>;
}

export function checkPageCount(pageCount: number): void {
  if (pageCount > LIMITS.documentPages) {
    throw new ReaderError(
      'too_large',
      `This document has ${pageCount} pages; the limit is ${LIMITS.documentPages}.`,
    );
  }
}

function sheetsOfPdf(pdf: PdfFile): Sheet[] {
  checkPageCount(pdf.pageCount);
  return Array.from({ length: pdf.pageCount }, (_, index) => ({
    isPhoto: false,
    textLayer: () => readTextLayer(pdf, index + 1),
    async picture(sideOf) {
      const pixels = renderPage(pdf, index + 1, sideOf);
      return pixels && openPixels(pixels);
    },
  }));
}

async function sheetsOfImage(source: string | Buffer): Promise<Sheet[]> {
  const { pageCount } = await inspectImage(source).catch(error => {
    if (error instanceof ReaderError && error.code === 'unsupported')
      throw new ReaderError(
        'unsupported',
        'Only PDFs, photos and e-mails can be read.',
      );
    throw error;
  });
  checkPageCount(pageCount);
  return Array.from({ length: pageCount }, (_, page) => ({
    isPhoto: true,
    textLayer: () => null,
    picture: async (_sideOf, options) =>
      (await openImage(source, { ...options, page })).image,
  }));
}

/**
 * Opens a PDF, a picture or an e-mail for the time that `use` takes. It gets the pages of each part:
 * an e-mail has its text, and then each attachment that opens.
 */
export async function withSheets<Result>(
  path: string,
  use: (parts: Sheet[][]) => Promise<Result>,
): Promise<Result> {
  const opened: PdfFile[] = [];
  async function openPart(bytes: Buffer): Promise<Sheet[]> {
    const start = pdfStart(bytes);
    if (start < 0) return sheetsOfImage(bytes);
    const pdf = await openPdf(bytes.subarray(start));
    if (typeof pdf === 'string') throw refusalOf(pdf);
    opened.push(pdf);
    return sheetsOfPdf(pdf);
  }

  async function openEmail(): Promise<Sheet[][]> {
    // Loaded late: a scan should not wait for the mail libraries.
    const { unpackEmail } = await import('./email');
    const { message, attachments } = await unpackEmail(await readFile(path));
    const parts = [await openPart(message)];
    for (const attachment of attachments) {
      try {
        parts.push(await openPart(attachment));
      } catch (error) {
        if (!(error instanceof ReaderError)) throw error;
      }
    }
    checkPageCount(parts.flat().length);
    return parts;
  }

  const kind = await kindOfFile(path);
  try {
    if (kind === 'email') return await use(await openEmail());
    if (kind === 'pdf')
      return await use([await openPart(await readFile(path))]);
    return await use([await sheetsOfImage(path)]);
  } finally {
    for (const pdf of opened) pdf.close();
  }
}
