import { sortBy, uniqBy } from 'es-toolkit';

import { plainCode } from '@home-equipment/data/words';

import { findFilterSizes } from '../part-label/filter-size';

import type { ManualInterval } from './intervals';
import type { WrittenFor } from './models';
import type { Mention, PageText } from './page-text';
import { kindOf, namesPart, type PartKind, UNNAMED } from './part-words';

export interface ManualFindings {
  parts: (Omit<Mention, 'evidence'> & { kind: PartKind })[];
  filterSizes: { size: string; page: number }[];
  intervals: ManualInterval[];
  writtenFor?: WrittenFor;
}

export function sizesOn(pages: PageText[]): ManualFindings['filterSizes'] {
  return uniqBy(
    pages
      .filter(({ text }) => /filter/i.test(text))
      .flatMap(({ text, page }) =>
        findFilterSizes(text).map(size => ({ size, page })),
      ),
    ({ size }) => size,
  );
}

/** Each number once, from the first mention that plainly names a part. */
export function toParts(mentions: Mention[]): ManualFindings['parts'] {
  const ranked = sortBy(mentions, [
    ({ description, evidence }) =>
      (namesPart(description) ? 0 : 2) + Number(evidence === 'near'),
  ]);
  const chosen = new Set(
    uniqBy(ranked, ({ partNumber }) => plainCode(partNumber)),
  );
  return mentions
    .filter(mention => chosen.has(mention))
    .map(({ partNumber, description, page, maker, discontinued }) => ({
      partNumber,
      description: description || UNNAMED,
      kind: kindOf(description),
      page,
      ...(maker && { maker }),
      ...(discontinued && { discontinued }),
    }))
    .sort((a, b) => a.page - b.page);
}
