import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import PDFDocument from 'pdfkit';

import { checkDocumentBytes } from '../pages/file-kind';

import { cleanPage } from './clean-photo';

/** A US Letter page's longer side, in points. */
const PAGE_SIDE = 792;

/** Writes a PDF with one photo on each page. */
export async function bindPhotos(
  pages: { path: string; page: number }[],
  outPath: string,
): Promise<void> {
  // A fixed date makes the same photos give the same bytes.
  const pdf = new PDFDocument({
    autoFirstPage: false,
    info: { CreationDate: new Date(0) },
  });
  const addPages = async (): Promise<void> => {
    let size = 0;
    try {
      for (const { path, page } of pages) {
        const photo = await cleanPage(path, page);
        checkDocumentBytes((size += photo.bytes.length));
        const scale = PAGE_SIDE / Math.max(photo.width, photo.height);
        const [width, height] = [photo.width * scale, photo.height * scale];
        pdf
          .addPage({ size: [width, height], margin: 0 })
          .image(photo.bytes, 0, 0, { width, height });
      }
    } finally {
      pdf.end();
    }
  };
  // Both must end before a failure is reported, or the file could appear after the caller removed it.
  const results = await Promise.allSettled([
    addPages(),
    pipeline(pdf, createWriteStream(outPath)),
  ]);
  for (const result of results)
    if (result.status === 'rejected') throw result.reason;
}
