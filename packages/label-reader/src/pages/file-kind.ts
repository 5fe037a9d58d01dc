import { open } from 'node:fs/promises';

import { LIMITS } from '@home-equipment/data/limits';

import { ReaderError } from '../pool/reader-error';

/** Room for a mail's header, or for what a download script printed ahead of a PDF. */
const HEAD_BYTES = 64 * 1024;

/** Where the PDF starts, or -1. A photo's binary header rules it out, whatever its comments say. */
export function pdfStart(bytes: Buffer): number {
  const head = bytes.toString('latin1', 0, HEAD_BYTES);
  return /^([^\0]*?)%PDF-\d/.exec(head)?.[1]?.length ?? -1;
}

function isEmail(head: Buffer): boolean {
  const [header = ''] = head.toString('latin1').split(/\r?\n\r?\n/, 1);
  return (
    /^(?:\xef\xbb\xbf)?(?:[\w-]+:|From )/.test(header) &&
    /^(?:\xef\xbb\xbf)?From:/im.test(header) &&
    /^(?:Subject|Date|To):/im.test(header)
  );
}

export function checkDocumentBytes(size: number): void {
  if (size > LIMITS.documentBytes) {
    throw new ReaderError(
      'too_large',
      `This document is larger than ${LIMITS.documentBytes / 2 ** 20} MB.`,
    );
  }
}

/** Judges by content, and refuses a document that is too large before reading it. */
export async function kindOfFile(
  path: string,
): Promise<'pdf' | 'email' | 'other'> {
  let file;
  try {
    file = await open(path);
    const { buffer, bytesRead } = await file.read(Buffer.alloc(HEAD_BYTES));
    const head = buffer.subarray(0, bytesRead);
    // A mail can hold a PDF as plain text, so it is ruled out first.
    const kind = isEmail(head) ? 'email' : pdfStart(head) < 0 ? 'other' : 'pdf';
    if (kind !== 'other') checkDocumentBytes((await file.stat()).size);
    return kind;
  } catch (cause) {
    if (cause instanceof ReaderError) throw cause;
    throw new ReaderError('unreadable', 'This file could not be opened.', {
      cause,
    });
  } finally {
    await file?.close();
  }
}
