import type { CalendarDate } from '@home-equipment/data/dates';
import type { ReceiptReading } from '@home-equipment/data/readings';

import { type ImageSource, type Raster, readText } from '../ocr';
import { isPdf, type PdfFile, withPdf } from '../pdf/pdf-file';
import { renderPage } from '../pdf/render-page';
import { placed, type ReadRun, runsOf } from '../pdf/scanned-text';
import { readTextLayer } from '../pdf/text-layer';
import { groupRows, rowText } from '../pdf/text-run';

import { findDate } from './date';
import { findTotal } from './total';
import { findVendor } from './vendor';

interface ReceiptRequest {
  path: string;
  strips?: boolean;
  /** A later date is not the day of purchase. */
  today: CalendarDate;
}

/** Of a longer PDF, the first pages and the last are read. */
const MAX_PAGES = 4;
const SCAN_SIDE = 2400;
const DETECT_SIDE = 1440;

async function scan(
  source: ImageSource,
): Promise<{ rows: ReadRun[][]; image?: Raster }> {
  const page = await readText(source, { detectSide: DETECT_SIDE });
  return { rows: groupRows(runsOf(page)), image: page.image };
}

async function pdfRows(pdf: PdfFile): Promise<ReadRun[][]> {
  const rows: ReadRun[][] = [];
  for (let count = 1; count <= Math.min(MAX_PAGES, pdf.pageCount); count += 1) {
    const page = count === MAX_PAGES ? pdf.pageCount : count;
    const layer = readTextLayer(pdf, page);
    // A scanner's own text layer is often poorer than a fresh reading.
    const pixels =
      layer?.hasPictures &&
      (layer.isScan || layer.text.length < 60) &&
      renderPage(pdf, page, SCAN_SIDE);
    rows.push(
      ...(pixels ? (await scan(pixels)).rows : groupRows(layer?.runs ?? [])),
    );
  }
  return rows;
}

/** Reads a receipt, an invoice or an order confirmation. Only a photo's fields have boxes and strips. */
export async function readReceipt({
  path,
  strips = false,
  today,
}: ReceiptRequest): Promise<ReceiptReading & { text: string }> {
  const { rows, image } = (await isPdf(path))
    ? { rows: await withPdf(path, pdfRows), image: undefined }
    : await scan(path);
  return {
    vendor: await placed(findVendor(rows), image, strips),
    date: await placed(findDate(rows, today), image, strips),
    total: await placed(findTotal(rows), image, strips),
    text: rows.map(rowText).join('\n'),
  };
}
