import { plainCode } from '@home-equipment/data/words';
import { findPart } from '@home-equipment/equipment-catalog';

import { overlap, rowText, type TextRun } from '../pdf/text-run';

import { type ManualFindings, sizesOn, toParts } from './findings';
import type { Unit } from './models';
import type { Mention, PageText } from './page-text';
import {
  isCode,
  isConsumable,
  isDistinctCode,
  isLettersCode,
  namesPart,
  trimCode,
} from './part-words';
import { piecesOf, type Row, rowsOf } from './table-columns';

const SIGN = '\\.? ?(?:no\\b\\.?|number|num\\b|#)?[\\s:#]*$';
const PART_CAPTION = new RegExp(
  `\\(?\\b(?:(?:mfr|mfg|OEM)\\.? ?)?(?:part|P/?N|MPN|mfr|mfg)${SIGN}`,
  'i',
);
/** The shop's own numbers, and the unit's. */
const OTHER_CAPTION = new RegExp(
  `\\b(?:invoice|inv|order|PO|job|ticket|account|acct|customer|serial|S/N|SKU|UPC|item|internet|store|auth|ref|lic|license|warranty|check|card)${SIGN}`,
  'i',
);
const MODEL_CAPTION = new RegExp(`\\b(?:model|M/N)${SIGN}`, 'i');
const PRICE =
  /[$€£] ?\d[\d,.]*|(?<![\w./-])\d[\d,]*\.\d\d(?![\w/])(?: [A-Z]\b)?|<[A-Z]>/g;
const WORK =
  /^(?:(?:replaced?|installed?|changed?|supplied|furnish(?:ed)?|and|new|the|an?|bad|failed|faulty) )+/i;

/** A line without its numbers, amounts and quantity, or the verb for the work done. */
function nameIn(row: Row, numbers: string[]): string {
  const cells = row.map(({ text }) =>
    numbers
      .reduce((rest, number) => {
        const [before = '', after = ''] = rest.split(number);
        return rest.includes(number)
          ? `${before.replace(PART_CAPTION, '').replace(MODEL_CAPTION, '')} ${after.replace(/^\)/, '')}`
          : rest;
      }, text)
      .replace(PRICE, '')
      .replace(/\b\d{10,}\b|\bqty:? ?\d+/gi, '')
      .replace(/\s+/g, ' ')
      .replace(/^[\s,:(-]+|[\s,.:(-]+$/g, '')
      .replace(WORK, ''),
  );
  const name = cells.find(namesPart) ?? '';
  return name.charAt(0).toUpperCase() + name.slice(1);
}

function numbersIn(row: Row, headings: TextRun[], isNamed: boolean): string[] {
  const isSoldByModel = isConsumable(rowText(row));
  let before = '';
  return row
    .flatMap(cell => piecesOf(cell, /[^\s#:]+[#:]*/g))
    .flatMap(word => {
      const number = trimCode(word.text);
      const heading =
        headings.findLast(one => overlap(one, word) > 0)?.text ?? '';
      const isUnder = (caption: RegExp): boolean =>
        caption.test(before) || caption.test(heading);
      const isPart = isUnder(PART_CAPTION)
        ? isCode(number) || (isLettersCode(number) && Boolean(findPart(number)))
        : isNamed &&
          !isUnder(OTHER_CAPTION) &&
          (isSoldByModel || !isUnder(MODEL_CAPTION)) &&
          // Bare digits are as a rule the shop's own number, or a barcode.
          ((isDistinctCode(number) && /\D/.test(number)) ||
            ((isCode(number) || isLettersCode(number)) &&
              Boolean(findPart(number))));
      before = `${before} ${word.text}`.slice(-40);
      return isPart ? [number] : [];
    });
}

function readLines(page: PageText): Mention[] {
  const rows = rowsOf(page);
  let headings: TextRun[] = [];
  return rows.flatMap((row, at) => {
    if (
      row.length > 1 &&
      row.some(({ text }) => /^(?:descri|qty|quantity)/i.test(text)) &&
      !/\d/.test(rowText(row))
    ) {
      headings = row;
      return [];
    }
    // An online order puts "Part #" or "Model #" on the line under the name.
    const isCaptionLine =
      /^(?:(?:mfr|mfg)\.? ?)?(?:part|P\/N|model)\b/i.test(rowText(row)) &&
      !namesPart(rowText(row));
    const line = isCaptionLine ? [...(rows[at - 1] ?? []), ...row] : row;
    const numbers = numbersIn(line, headings, namesPart(rowText(line)));
    const description = nameIn(line, numbers);
    return numbers.map(partNumber => ({
      partNumber,
      description,
      page: page.page,
      evidence: 'named' as const,
    }));
  });
}

/** The parts that an invoice or a receipt lists, in the shape of a manual's findings. */
export async function findInvoiceParts({
  pages,
  model,
}: Unit & { pages: PageText[] }): Promise<ManualFindings> {
  const own = plainCode(model ?? '');
  return {
    parts: toParts(pages.flatMap(readLines)).filter(
      ({ partNumber }) => plainCode(partNumber) !== own,
    ),
    filterSizes: sizesOn(pages),
    intervals: [],
  };
}
