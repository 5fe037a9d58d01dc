import type { CalendarDate } from '@home-equipment/data/dates';
import {
  needsReview,
  type ReceiptReading,
} from '@home-equipment/data/readings';

import { openRaster, toRaster } from '../image/raster';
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

/** `text` is the whole receipt, row by row. */
type ReadReceipt = ReceiptReading & { text: string };

/** Of a longer PDF, the first pages and the last are read. */
const MAX_PAGES = 4;
const SCAN_SIDE = 2400;
const DETECT_SIDE = 1440;
const CLOSER_SIDE = 1920;
const MAX_ENLARGEMENT = 3.5;

async function scan(
  source: ImageSource,
  detectSide = DETECT_SIDE,
): Promise<{ rows: ReadRun[][]; image: Raster }> {
  const page = await readText(source, { detectSide });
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

async function fieldsOf(
  rows: ReadRun[][],
  { strips = false, today }: ReceiptRequest,
  image?: Raster,
): Promise<ReadReceipt> {
  return {
    vendor: await placed(findVendor(rows), image, strips),
    date: await placed(findDate(rows, today), image, strips),
    total: await placed(findTotal(rows), image, strips),
    text: rows.map(rowText).join('\n'),
  };
}

/** Reads a receipt, an invoice or an order confirmation. Only a photo's fields have boxes and strips. */
export async function readReceipt(
  request: ReceiptRequest,
): Promise<ReadReceipt> {
  if (await isPdf(request.path))
    return fieldsOf(await withPdf(request.path, pdfRows), request);
  const { rows, image } = await scan(request.path);
  const first = await fieldsOf(rows, request, image);
  if (![first.vendor, first.date, first.total].some(needsReview)) return first;

  // Close-set lines merge when they are found on a small copy, so a doubt earns a closer look.
  const side = Math.min(
    CLOSER_SIDE,
    Math.round(MAX_ENLARGEMENT * Math.max(image.width, image.height)),
  );
  const enlarged = await toRaster(
    openRaster(image).resize(side, side, { fit: 'inside' }),
  );
  const closer = await scan({ ...enlarged, channels: 3 }, side);
  const second = await fieldsOf(closer.rows, request, closer.image);
  const surer = <Name extends keyof ReceiptReading>(
    name: Name,
  ): ReadReceipt[Name] =>
    needsReview(first[name]) && second[name].confidence > first[name].confidence
      ? second[name]
      : first[name];
  return {
    vendor: surer('vendor'),
    date: surer('date'),
    total: surer('total'),
    text: first.text,
  };
}
