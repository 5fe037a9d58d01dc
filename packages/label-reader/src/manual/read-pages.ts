import { rasterOf, scanRaster } from '../pages/scan-sheet';
import { type Sheet, withSheets } from '../pages/sheets';
import {
  hasTextInPictures,
  isGarbled,
  linesNotIn,
  mayBeGarbled,
} from '../pdf/layer-trust';
import { inReadingOrder } from '../pdf/scanned-text';
import type { TextRun } from '../pdf/text-run';
import { ReaderError } from '../pool/reader-error';

import type { PageText } from './page-text';

const DETECT_SIDE = 1600;

/** The text of pages `from` to `to`, both included and counted from 1. A photo is one page. */
export function readPages({
  path,
  from = 1,
  to = Infinity,
}: {
  path: string;
  from?: number;
  to?: number;
}): Promise<PageText[]> {
  return withSheets(path, async parts => {
    const sheets = parts.flat();
    const pages: PageText[] = [];
    for (const [index, sheet] of sheets.entries()) {
      const page = index + 1;
      if (page < from || page > to) continue;
      const read = await readSheet(sheet).catch((error: unknown) => {
        // One damaged attachment does not cost the other pages.
        if (sheets.length === 1 || !(error instanceof ReaderError)) throw error;
        return { text: '', scanned: false, runs: [] };
      });
      pages.push({ page, ...read });
    }
    return pages;
  });
}

async function readSheet(sheet: Sheet): Promise<Omit<PageText, 'page'>> {
  const layer = sheet.textLayer();
  const typeset = {
    text: layer?.text ?? '',
    scanned: false,
    runs: pack(layer?.runs ?? []),
  };
  if (layer && !hasTextInPictures(layer) && !mayBeGarbled(layer))
    return typeset;
  const image = await rasterOf(sheet);
  if (!image) return typeset;
  const runs = await scanRaster(image, DETECT_SIDE);
  const text = inReadingOrder(runs);
  const scanned = { text, scanned: true, runs: pack(runs) };
  if (!layer || isGarbled(layer, text)) return scanned;
  // The layer is exact, so what was seen only adds to it.
  const added = linesNotIn(layer, text.split('\n'));
  if (!added.length || !hasTextInPictures(layer)) return typeset;
  return {
    ...(text.length > 2 * layer.text.length ? scanned : typeset),
    text: [layer.text, ...added].filter(Boolean).join('\n'),
    scanned: true,
  };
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
