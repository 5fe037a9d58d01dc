import { readText, type TextPage } from '../ocr';
import { isPdf, type PdfFile, withPdf } from '../pdf/pdf-file';
import { renderPage } from '../pdf/render-page';
import { inReadingOrder, runsOf } from '../pdf/scanned-text';
import { readTextLayer } from '../pdf/text-layer';
import type { TextRun } from '../pdf/text-run';

import type { PageText } from './page-text';

/** A scan often carries a stamp or a page number as text: fewer letters than this are not the page's content. */
const MIN_LETTERS = 60;
const SCAN_SIDE = 2200;
const DETECT_SIDE = 1600;

/** The text of pages `from` to `to`, both included and counted from 1. A photo is one page. */
export async function readPages({
  path,
  from = 1,
  to = Infinity,
}: {
  path: string;
  from?: number;
  to?: number;
}): Promise<PageText[]> {
  if (!(await isPdf(path))) {
    return from > 1
      ? []
      : [scannedPage(1, await readText(path, { detectSide: DETECT_SIDE }))];
  }
  return withPdf(path, async pdf => {
    const pages: PageText[] = [];
    for (
      let page = Math.max(1, from);
      page <= Math.min(to, pdf.pageCount);
      page += 1
    ) {
      pages.push(await readPage(pdf, page));
    }
    return pages;
  });
}

async function readPage(pdf: PdfFile, page: number): Promise<PageText> {
  const layer = readTextLayer(pdf, page);
  const typeset = {
    page,
    text: layer?.text ?? '',
    scanned: false,
    runs: pack(layer?.runs ?? []),
  };
  const hasContent =
    typeset.text.replace(/[^\p{L}\d]+/gu, '').length >= MIN_LETTERS;
  const pixels =
    !hasContent && layer?.hasPictures && renderPage(pdf, page, SCAN_SIDE);
  if (!pixels) return typeset;
  const scanned = scannedPage(
    page,
    await readText(pixels, { detectSide: DETECT_SIDE }),
  );
  return scanned.text.length > typeset.text.length * 1.2 ? scanned : typeset;
}

function scannedPage(page: number, read: TextPage): PageText {
  const runs = runsOf(read);
  return { page, text: inReadingOrder(runs), scanned: true, runs: pack(runs) };
}

function pack(runs: TextRun[]): PageText['runs'] {
  return runs.map(({ text, x, y, width, height }) => [
    text,
    Math.round(x),
    Math.round(y),
    Math.round(width),
    Math.ceil(height),
  ]);
}
