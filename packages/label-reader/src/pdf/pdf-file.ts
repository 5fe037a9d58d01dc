import { open, readFile } from 'node:fs/promises';

import { LIMITS } from '@home-equipment/data/limits';

import { ReaderError } from '../pool/reader-error';

import { loadPdfium, type Pdfium } from './pdfium';

export type PdfProblem = 'encrypted' | 'damaged';

export interface PdfFile {
  pdfium: Pdfium;
  handle: number;
  pageCount: number;
}

/** Viewers accept a header anywhere in the first kilobyte. */
const HEADER_BYTES = 1024;
const PASSWORD_ERROR = 4;
const SECURITY_ERROR = 5;

/** Judges by content, and refuses a PDF that is too large before reading it. */
export async function isPdf(path: string): Promise<boolean> {
  let file;
  try {
    file = await open(path);
    const { buffer } = await file.read(Buffer.alloc(HEADER_BYTES));
    // A photo's binary header rules it out, whatever its comments say.
    if (!/^[^\0]*%PDF-\d/.test(buffer.toString('latin1'))) return false;
    checkDocumentBytes((await file.stat()).size);
    return true;
  } catch (cause) {
    if (cause instanceof ReaderError) throw cause;
    throw new ReaderError('unreadable', 'This file could not be opened.', {
      cause,
    });
  } finally {
    await file?.close();
  }
}

export function checkDocumentBytes(size: number): void {
  if (size > LIMITS.documentBytes) {
    throw new ReaderError(
      'too_large',
      `This document is larger than ${LIMITS.documentBytes / 2 ** 20} MB.`,
    );
  }
}

/** Opens the PDF for the time that `use` takes, or names what keeps it shut. */
export async function tryPdf<Result>(
  path: string,
  use: (pdf: PdfFile) => Result | Promise<Result>,
  onProblem: (problem: PdfProblem) => Result,
): Promise<Result> {
  const [pdfium, bytes] = await Promise.all([loadPdfium(), readFile(path)]);
  const api = pdfium.wasmExports;
  const address = api.malloc(bytes.length);
  if (!address) throw new Error('No memory is left to open the PDF.');
  pdfium.HEAPU8.set(bytes, address);
  const handle = api.FPDF_LoadMemDocument(address, bytes.length, 0);
  try {
    if (!handle) {
      const locked = [PASSWORD_ERROR, SECURITY_ERROR].includes(
        api.FPDF_GetLastError(),
      );
      return onProblem(locked ? 'encrypted' : 'damaged');
    }
    const pageCount = api.FPDF_GetPageCount(handle);
    return pageCount > 0
      ? await use({ pdfium, handle, pageCount })
      : onProblem('damaged');
  } finally {
    if (handle) api.FPDF_CloseDocument(handle);
    api.free(address);
  }
}

export function checkPageCount(pageCount: number): void {
  if (pageCount > LIMITS.documentPages) {
    throw new ReaderError(
      'too_large',
      `This document has ${pageCount} pages; the limit is ${LIMITS.documentPages}.`,
    );
  }
}

export function withPdf<Result>(
  path: string,
  use: (pdf: PdfFile) => Result | Promise<Result>,
): Promise<Result> {
  return tryPdf(
    path,
    pdf => {
      checkPageCount(pdf.pageCount);
      return use(pdf);
    },
    problem => {
      throw problem === 'encrypted'
        ? new ReaderError(
            'encrypted',
            'This PDF needs a password, so it cannot be read. Save a copy without one.',
          )
        : new ReaderError(
            'corrupt',
            'This PDF is damaged, so it cannot be read. Download it again.',
          );
    },
  );
}

/** Pages count from 1. Gives null for a page that is missing or damaged. */
export function withPage<Result>(
  pdf: PdfFile,
  page: number,
  use: (pageHandle: number) => Result,
): Result | null {
  const api = pdf.pdfium.wasmExports;
  const pageHandle = api.FPDF_LoadPage(pdf.handle, page - 1);
  if (!pageHandle) return null;
  try {
    return use(pageHandle);
  } finally {
    api.FPDF_ClosePage(pageHandle);
  }
}
