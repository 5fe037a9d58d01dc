import { countBy, memoize, uniq, uniqBy } from 'es-toolkit';

import { plainCode } from '@home-equipment/data/words';
import { findPart } from '@home-equipment/equipment-catalog';

import { type ManualFindings, sizesOn, toParts } from './findings';
import { findIntervals } from './intervals';
import { coverModels, coverSeries, findWrittenFor, type Unit } from './models';
import type { Mention, PageText } from './page-text';
import { isConsumable, isDistinctCode, shapeOf, trimCode } from './part-words';
import { findProseParts } from './prose-parts';
import { sentencesOf } from './sentences';
import { findTableParts, forModel, type Listed } from './table-parts';

const MIN_RUNNING_PAGES = 4;
const PAGES_TO_COMPARE = 30;
const MIN_NUMBERS_OF_A_FORMAT = 2;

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

/** Tells the numbers that have a part's shape and are none: the manual's own, its models', and standards. */
function otherNumberTest(
  pages: PageText[],
  model: string,
): (mention: Mention) => boolean {
  // An odd step takes in both left and right pages.
  const step = Math.floor(pages.length / PAGES_TO_COMPARE) | 1;
  const compared = pages.filter((_, index) => index % step === 0);
  const isInHead = memoize((number: string) => isRunningHead(number, compared));
  const cover = pages.length > 2 && pages[0]!.page === 1 ? pages[0] : undefined;
  const models = new Set(
    [model, ...(cover ? coverModels(cover) : [])].map(plainCode),
  );
  const series = cover ? coverSeries(cover) : [];
  const onCover = new Set(cover?.text.split(/\s+/).map(trimCode));
  const citesAstm = pages.some(({ text }) => text.includes('ASTM'));
  return ({ partNumber, evidence }) => {
    const key = plainCode(partNumber);
    return (
      models.has(key) ||
      onCover.has(partNumber) ||
      (evidence !== 'captioned' &&
        (series.some(start => key.startsWith(start)) ||
          (citesAstm && /^[A-F]\d{3,4}$/.test(key)))) ||
      isInHead(partNumber)
    );
  };
}

/** Tells whether the catalogue has a number, or the manual's surer numbers share its format or its first letters. */
function familiarityTest(mentions: Mention[]): (mention: Mention) => boolean {
  const traitsOf = (number: string): string[] => [
    // Plain digits are a format only together with how they start.
    ...(isDistinctCode(number)
      ? [shapeOf(number) + (/[A-Z]/.test(number) ? '' : number.slice(0, 2))]
      : []),
    ...(/^[A-Z]{3}.{3}/.test(number) ? [`${number.slice(0, 3)}*`] : []),
  ];
  const surer = mentions.filter(({ evidence }) => evidence !== 'near');
  const counts = countBy(
    uniq(surer.map(({ partNumber }) => partNumber)).flatMap(traitsOf),
    trait => trait,
  );
  return ({ partNumber, evidence }) =>
    evidence !== 'near' ||
    traitsOf(partNumber).some(
      trait => (counts[trait] ?? 0) >= MIN_NUMBERS_OF_A_FORMAT,
    ) ||
    (/[A-Z]|.{6}/.test(partNumber) && Boolean(findPart(partNumber)));
}

/** Read as sentences, a table would bring back the other models' numbers, and give numbers the next row's name. */
function outsideTables(
  prose: Mention[],
  { runs }: PageText,
  listed: Set<string>,
): Mention[] {
  const cells = new Set(runs.map(([text]) => text));
  // A list of specifications is no table of parts, but gives the filters and plugs.
  const isSpecified = ({ evidence, description }: Mention): boolean =>
    listed.size === 0 &&
    (evidence === 'captioned' || isConsumable(description));
  return prose.filter(
    one =>
      !listed.has(one.partNumber) &&
      (!cells.has(one.partNumber) || isSpecified(one)),
  );
}

/** What a manual offers for an asset's blueprint. Every number is as printed on the page that it names. */
export async function findManualParts({
  pages,
  ...unit
}: Unit & { pages: PageText[] }): Promise<ManualFindings> {
  const isOther = otherNumberTest(pages, unit.model ?? '');
  const sentences = pages.map(sentencesOf);
  const tables: Listed[][] = [];
  const prose: Mention[] = [];
  let listed = new Set<string>();
  for (const [at, page] of pages.entries()) {
    const table = findTableParts(page, listed.size > 2).filter(
      one => !isOther(one),
    );
    listed = new Set(
      table.filter(one => one.evidence !== 'near').map(one => one.partNumber),
    );
    tables.push(table);
    prose.push(
      ...outsideTables(
        findProseParts(sentences[at]!, page.page),
        page,
        listed,
      ).filter(one => !isOther(one)),
    );
  }
  const isFamiliar = familiarityTest([...tables.flat(), ...prose]);
  const writtenFor = findWrittenFor(pages, unit);
  return {
    parts: toParts([
      ...tables.flatMap(table =>
        forModel(table.filter(isFamiliar), unit.model),
      ),
      ...prose.filter(isFamiliar),
    ]),
    filterSizes: sizesOn(pages),
    intervals: uniqBy(
      pages.flatMap(({ page }, at) => findIntervals(sentences[at]!, page)),
      ({ title }) => title,
    ),
    ...(writtenFor && { writtenFor }),
  };
}
