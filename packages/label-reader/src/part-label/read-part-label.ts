import type { PartLabelReading } from '@home-equipment/data/readings';
import { findBrandsInText, findPart } from '@home-equipment/equipment-catalog';

import {
  isCode,
  isLettersCode,
  namesPart,
  trimCode,
} from '../manual/part-words';
import { readBarcodes, readText } from '../ocr';
import {
  type Found,
  legibility,
  NOT_FOUND,
  placed,
  type ReadRun,
  runsOf,
} from '../pdf/scanned-text';
import { groupRows, overlap, rowText } from '../pdf/text-run';

import { findFilterSizes } from './filter-size';

/** Captions, the surest first, with the confidence that each earns. */
const CAPTIONS: [RegExp, number][] = [
  [
    /(?:\bpart(?:\s*(?:n[o0]\.?|number|#)|(?![a-z]))|\bP\/N|\bPN\b|\bre-?order\s*(?:no\.?|#)?|\breplace\s*with)[\s:#.]*/i,
    0.95,
  ],
  [
    /\b(?:model|(?:mod|cat|item|stock)(?![a-mo-z]))\s*(?:n[o0]\.?|number|#)?[\s:#.]*/i,
    0.7,
  ],
];
const OTHER_CAPTION =
  /\b(?:ser(?:ial)?|S\/N|lot|date|batch|patent|UPC|replaces|fits|MPR|FPR)\b/i;
/** Small print, whose numbers are standards, ratings and advice. OCR often drops its spaces. */
const SMALL_PRINT =
  /NSF|ANSI|certified|standard|tested|every|months|gallons|\bpsi|www\.|\.com|made ?in|p\.?o\.? ?box/i;
const NO_MAKER =
  /filter|air ?flow|part|made|merv|size|warning|caution|danger|notice|important|attention|replace|genuine|install|certified|model|keep|do ?not|^(?:this|use|for|open|close|lock|unlock|date|front|top)\b/i;
const UNCAPTIONED = 0.45;
/** A word that the catalogue has as a part's number needs no caption. */
const CATALOGUED = 0.85;

/** A caption's end, which OCR joins to the number when it misses the space. */
const JOINED_CAPTION = /^(?:[A-Z]*N[O0]\.|P\/N|[A-Z/]+[:#])/;

/** Three syllables make a word, whatever digits OCR has joined to it. */
const SPOKEN = /[AEIOU][^AEIOU\d./-]{1,2}[AEIOU][^AEIOU\d./-]{1,2}[AEIOU]/;

const wordsIn = (text: string): string[] =>
  text
    .toUpperCase()
    .split(/\s+/)
    .map(word => trimCode(word.replace(JOINED_CAPTION, '')));

const isCatalogued = (word: string): boolean =>
  (isCode(word) || isLettersCode(word)) && Boolean(findPart(word));

const codesIn = (text: string): string[] =>
  wordsIn(text).filter(
    word => (isCode(word) && !SPOKEN.test(word)) || isCatalogued(word),
  );

/** After a caption, a filter's name such as "MWF" is a number too. */
function captionedCodes(text: string): string[] {
  const [word = '', ...others] = wordsIn(text.trim());
  const isName =
    isLettersCode(word) &&
    !SPOKEN.test(word) &&
    word.length <= 8 &&
    others.length === 0;
  return isCode(word) || isCatalogued(word) || isName ? [word] : [];
}

function findPartNumber(runs: ReadRun[]): Found {
  const candidates = CAPTIONS.flatMap(([caption, confidence]) =>
    runs.flatMap(run => {
      const match = caption.exec(run.text);
      if (!match) return [];
      const rest = run.text.slice(match.index + match[0].length);
      if (rest)
        return captionedCodes(rest).map(value => ({
          value,
          run,
          confidence,
        }));
      const beside = runs.find(
        other => other.x > run.x && Math.abs(other.y - run.y) < run.height / 2,
      );
      const below = runs.find(
        other =>
          other.y > run.y &&
          other.y - run.y < 2 * run.height &&
          overlap(other, run) > 0,
      );
      return [beside, below]
        .flatMap(next =>
          next
            ? captionedCodes(next.text).map(value => ({
                value,
                run: next,
                confidence,
              }))
            : [],
        )
        .slice(0, 1);
    }),
  );
  const uncaptioned = runs
    .filter(
      run =>
        !OTHER_CAPTION.test(run.text) &&
        !SMALL_PRINT.test(run.text) &&
        findFilterSizes(run.text).length === 0,
    )
    .sort((a, b) => b.height - a.height)
    .flatMap(run =>
      codesIn(run.text)
        .filter(code => !/^\d{12,}$/.test(code))
        .map(value => ({
          value,
          run,
          confidence: isCatalogued(value) ? CATALOGUED : UNCAPTIONED,
        })),
    );
  const [best, ...others] = [...candidates, ...uncaptioned].sort(
    (a, b) => b.confidence - a.confidence,
  );
  if (!best) return NOT_FOUND;
  const alternatives = [...new Set(others.map(({ value }) => value))]
    .filter(value => value !== best.value)
    .slice(0, 3);
  return {
    ...best,
    confidence: Math.min(
      best.confidence,
      legibility(best.run, best.value) ** 2,
    ),
    alternatives,
  };
}

function findMaker(runs: ReadRun[], partNumber: string | null): Found {
  const bySize = runs
    .filter(run => !OTHER_CAPTION.test(run.text))
    .sort((a, b) => b.height - a.height);
  for (const run of bySize) {
    const [mention] = findBrandsInText(run.text);
    if (mention)
      return {
        value: mention.brand.name,
        confidence: mention.ordinaryWord ? 0.55 : 0.9,
        run,
      };
  }
  const run = bySize.find(
    ({ text }) =>
      /^[A-Z][A-Za-z&. -]{2,24}$/.test(text) &&
      text.split(' ').length <= 3 &&
      !NO_MAKER.test(text) &&
      !SMALL_PRINT.test(text) &&
      !namesPart(text) &&
      !(partNumber && text.includes(partNumber)),
  );
  return run ? { value: run.text, confidence: 0.4, run } : NOT_FOUND;
}

function findInRows(
  rows: ReadRun[][],
  read: (text: string) => string | undefined,
): Found {
  for (const row of rows) {
    const value = read(rowText(row));
    const run = row.find(({ text }) => read(text)) ?? row[0]!;
    if (value)
      return { value, confidence: 0.95 * (run.line?.confidence ?? 1), run };
  }
  return NOT_FOUND;
}

export function findPartLabelFields(
  runs: ReadRun[],
): Record<Exclude<keyof PartLabelReading, 'barcode'>, Found> {
  const rows = groupRows(runs);
  const partNumber = findPartNumber(runs);
  return {
    partNumber,
    maker: findMaker(runs, partNumber.value),
    size: findInRows(rows, text => findFilterSizes(text)[0]),
    merv: findInRows(
      rows,
      text =>
        /MERV[\s:-]*(?:rating[\s:]*)?(1[0-6]|[1-9])(?!\d)/i.exec(text)?.[1],
    ),
  };
}

/** Reads a photo of an old part's label, or of a filter's edge. */
export async function readPartLabel({
  path,
  strips = false,
}: {
  path: string;
  strips?: boolean;
}): Promise<PartLabelReading> {
  const page = await readText(path);
  const fields = findPartLabelFields(runsOf(page));
  const barcodes = await readBarcodes(page.image);
  const barcode =
    barcodes.find(({ format }) => /EAN|UPC/i.test(format)) ?? barcodes[0];
  return {
    partNumber: await placed(fields.partNumber, page.image, strips),
    maker: await placed(fields.maker, page.image, strips),
    size: await placed(fields.size, page.image, strips),
    merv: await placed(fields.merv, page.image, strips),
    // ZXing gives a UPC as an EAN, with a zero in front that the label does not print.
    barcode: barcode
      ? { value: barcode.text.replace(/^0(?=\d{12}$)/, ''), confidence: 1 }
      : NOT_FOUND,
  };
}
