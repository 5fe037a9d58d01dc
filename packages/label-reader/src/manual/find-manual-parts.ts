import { plainKey } from '@home-equipment/equipment-catalog';

import { findFilterSizes } from '../part-label/filter-size';

import { findIntervals, type ManualInterval } from './intervals';
import { type Mention, type PageText, sentencesOf } from './page-text';
import { kindOf, type PartKind } from './part-words';
import { findProseParts } from './prose-parts';
import { findTableParts } from './table-parts';

export interface ManualFindings {
  parts: (Mention & { kind: PartKind })[];
  filterSizes: { size: string; page: number }[];
  intervals: ManualInterval[];
}

const MIN_RUNNING_PAGES = 4;
const PAGES_TO_COMPARE = 30;

/** A head or foot has its number at the same height on page after page, or on every other one. */
function isRunningHead(number: string, pages: PageText[]): boolean {
  const heights = pages
    .filter(({ text }) => text.includes(number))
    .map(
      ({ runs }) => runs.find(([text]) => text.includes(number))?.[2] ?? NaN,
    );
  const needed = Math.max(MIN_RUNNING_PAGES, pages.length * 0.4);
  return (
    heights.length >= needed &&
    heights.some(
      y => heights.filter(other => Math.abs(other - y) < 12).length >= needed,
    )
  );
}

function firstOfEach<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
): Item[] {
  const seen = new Set<string>();
  return items.filter(item => !seen.has(keyOf(item)) && seen.add(keyOf(item)));
}

/** What a manual offers for an asset's blueprint. Every number is as printed on the page that it names. */
export async function findManualParts({
  pages,
  model,
}: {
  pages: PageText[];
  model?: string | null;
}): Promise<ManualFindings> {
  const found: Omit<ManualFindings, 'parts'> = {
    filterSizes: [],
    intervals: [],
  };
  const inTables: Mention[][] = [];
  const inProse: Mention[] = [];
  for (const page of pages) {
    const table = findTableParts(page, Boolean(inTables.at(-1)?.length), model);
    const sentences = sentencesOf(page.text);
    inTables.push(table);
    // Read as sentences, a table would bring back the other models' numbers.
    const outsideTable = sentences.filter(
      sentence =>
        !table.some(({ partNumber }) => sentence.includes(partNumber)),
    );
    const isCell = (number: string): boolean =>
      table.length > 0 && page.runs.some(([text]) => text === number);
    inProse.push(
      ...findProseParts(outsideTable, page.page).filter(
        ({ partNumber }) => !isCell(partNumber),
      ),
    );
    found.intervals.push(...findIntervals(sentences, page.page));
    if (/filter/i.test(page.text))
      found.filterSizes.push(
        ...findFilterSizes(page.text).map(size => ({ size, page: page.page })),
      );
  }
  const cover = pages.length > 2 ? pages[0] : undefined;
  // An odd step takes in both left and right pages.
  const step = Math.floor(pages.length / PAGES_TO_COMPARE) | 1;
  const compared = pages.filter((_, index) => index % step === 0);
  const isOwnNumber = ({ partNumber }: Mention): boolean =>
    plainKey(partNumber) === plainKey(model ?? '') ||
    isRunningHead(partNumber, compared);
  // A cover carries the manual's number and the models', in the shapes that part numbers have.
  const offCover = inProse.filter(
    ({ partNumber }) => !(cover?.page === 1 && cover.text.includes(partNumber)),
  );
  const parts = firstOfEach(
    [...inTables.flat(), ...offCover],
    ({ partNumber }) => plainKey(partNumber),
  )
    .filter(mention => !isOwnNumber(mention))
    .map(({ partNumber, description, page }) => ({
      partNumber,
      description: description || 'Replacement part',
      kind: kindOf(description),
      page,
    }));
  return {
    parts: parts.sort((a, b) => a.page - b.page),
    filterSizes: firstOfEach(found.filterSizes, ({ size }) => size),
    intervals: firstOfEach(found.intervals, ({ title }) => title),
  };
}
