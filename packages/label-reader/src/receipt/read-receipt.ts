import type { CalendarDate } from '@home-equipment/data/dates';
import {
  needsReview,
  type ReceiptReading,
} from '@home-equipment/data/readings';

import type { Raster } from '../image/raster';
import { rasterOf, resizeFor, scanRaster } from '../pages/scan-sheet';
import { type Sheet, withSheets } from '../pages/sheets';
import { hasTextInPictures, mayBeGarbled } from '../pdf/layer-trust';
import { placed, type ReadRun } from '../pdf/scanned-text';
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

interface ReadSheet {
  rows: ReadRun[][];
  /** What was scanned; a page that was read from its text layer has none. */
  image?: Raster | null;
}

/** Of a longer document, the first pages and the last are read. */
const MAX_PAGES = 4;
const MAX_ATTACHMENTS = 2;
const MAX_ROWS_RESCANNED = 120;
const DETECT_SIDE = 1440;
const CLOSER_SIDE = 1920;

async function scan(image: Raster | null, side: number): Promise<ReadSheet> {
  return { rows: image ? groupRows(await scanRaster(image, side)) : [], image };
}

async function firstLook(sheet: Sheet): Promise<ReadSheet> {
  const layer = sheet.textLayer();
  // A scanner's own text layer is often poorer than a fresh reading.
  return !layer ||
    (layer.isScan && layer.hasPictures) ||
    hasTextInPictures(layer) ||
    mayBeGarbled(layer)
    ? scan(await rasterOf(sheet), DETECT_SIDE)
    : { rows: groupRows(layer.runs) };
}

/** Close-set lines merge when they are found on a small copy, and a text layer lacks a logo's words. */
async function closerLook(sheet: Sheet, first: ReadSheet): Promise<ReadSheet> {
  if (first.image)
    return scan(await resizeFor(first.image, CLOSER_SIDE), CLOSER_SIDE);
  return sheet.textLayer()?.imageShare
    ? scan(await rasterOf(sheet), DETECT_SIDE)
    : first;
}

async function readPart(
  pages: Sheet[],
  { strips = false, today }: ReceiptRequest,
): Promise<ReadReceipt> {
  const sheets = pages.filter(
    (_, index) => index < MAX_PAGES - 1 || index === pages.length - 1,
  );
  const isOnePhoto = pages.length === 1 && pages[0]!.isPhoto;
  async function fieldsOf(read: ReadSheet[]): Promise<ReadReceipt> {
    const rows = read.flatMap(sheet => sheet.rows);
    const image = (isOnePhoto && read[0]!.image) || undefined;
    return {
      vendor: await placed(findVendor(rows), image, strips),
      date: await placed(findDate(rows, today), image, strips),
      total: await placed(findTotal(rows), image, strips),
      text: rows.map(rowText).join('\n'),
    };
  }

  const read: ReadSheet[] = [];
  for (const sheet of sheets) read.push(await firstLook(sheet));
  const first = await fieldsOf(read);
  // A second scan of a very long receipt could outlast the time limit.
  if (read[0]!.rows.length > MAX_ROWS_RESCANNED) return first;
  if (![first.vendor, first.date, first.total].some(needsReview)) return first;
  const second = await fieldsOf(
    read.with(0, await closerLook(sheets[0]!, read[0]!)),
  );
  return surerOf(first, second);
}

function surerOf(first: ReadReceipt, second: ReadReceipt): ReadReceipt {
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

/** Reads a receipt, an invoice or an order confirmation. Only a photo's fields have boxes and strips. */
export function readReceipt(request: ReceiptRequest): Promise<ReadReceipt> {
  return withSheets(request.path, async ([main = [], ...attachments]) => {
    const own = await readPart(main, request);
    // An attached invoice says more than the mail that brings it.
    for (const attachment of attachments.slice(0, MAX_ATTACHMENTS)) {
      const attached = await readPart(attachment, request);
      if (!needsReview(attached.total)) return surerOf(attached, own);
    }
    return own;
  });
}
