import type { TextLine } from '../ocr/read-text';

import { isClear, type Label } from './labels';
import { gapBetween, type Span, spansMatching, textOf } from './plate-line';
import { isWording } from './wording';

const UNIT =
  '(?:V(?:AC|DC|[O0]?LTS?)?|HZ|A(?:MPS?)?|K?W(?:ATTS?)?|PH(?:ASE)?|PSIG?|KPA|BTU\\S*|LBS?|OZ|KG|GAL\\S*|HP|RPM|MM|CM|MHZ|MPA|IN\\.?(?:W\\.?C)?|[FR]LA|LRA)';
const RATING = new RegExp(
  `^(?:AC)?[.,/]*(?:[\\d-][\\d.,/-]{0,10}${UNIT}[~.,/]*)+$`,
);
const TOO_MUCH = /^\d{5,}[AV]$|^\d{6,}W$/;
const UNIT_FIRST =
  /^(?:HZ|[FR]\.?L\.?A|L\.?R\.?A|R\.P\.[MS]|IEC|ISO|IPX?)[\d.,/-]*$/;
const STARTS_WITH_UNIT = new RegExp(`^ ?(?=[A-Z]{2})${UNIT}(?![A-Z\\d])`);
/** Phone numbers, addresses, standards, refrigerants and dates. */
const NEVER_A_CODE =
  /\d\d?HZ|^[12]\d\dV.*[56]0H|BOX\d|^\d(?:,\d{3}){2}$|PHASE|^(?:1-?)?8\d\d[-.]\w{2,3}[-.]\w{4,5}$|^\d{3}[-.]\d{3}[-.]\d{4}$|WWW|\.COM|Z21\.|^\d{2,3}[.,]\d00$|^C22\.|^UL\d|^R-?(?:22|32|134A|290|4\d\d[A-C]|600A)$|^\d{1,2}([/.-])(?:\d{1,2}\1)?(?:19|20)\d\d$|^(?:1[12]|2[0-4])\d[/-][1-4]\d0V|W\.C/;
/** A code may open with a word, as PRO50 does; with a longer one, or as a figure and a word, it is a rating or prose. */
const WORD_RUN = /[A-Z]{4}|^\d+[A-Z]{3}$/;
const SHORT_WORD = /^(?:PH|NAT|REF)$/;
/** The heading of the next box on a row can touch a code's end. */
const NEXT_HEADING = /(?<=\d{3}[A-Z]{0,3})(?:RPM|VOLT|AMPS|HERTZ|FACTORY)/g;
const FOLLOWS_MONTH =
  /\b(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)[A-Z]{0,6}[ .,]*(?:19|20)\d\d$/;
/** In line thicknesses: a wider gap parts two columns. */
const COLUMN_GAP = 1.5;

/** In letters and digits: a run this long can be a code by itself. */
const WHOLE_CODE = 7;
const LONGEST_SUFFIX = { ofStem: 4, ofWhole: 2 };
const LENGTH = { least: 3, short: 4, most: 26, mostWords: 4, mostLetters: 8 };
/** How much each shape of text looks like a code. */
const SHAPE = {
  full: 1,
  short: 0.8,
  digitsOnly: 0.85,
  odd: 0.58,
  unlikely: 0.2,
};

const lengthOf = (text: string) => text.replace(/\W/g, '').length;

function isNoise(word: Span): boolean {
  const text = textOf(word);
  return (
    (RATING.test(text) && !TOO_MUCH.test(text)) ||
    UNIT_FIRST.test(text) ||
    NEVER_A_CODE.test(text) ||
    SHORT_WORD.test(text) ||
    (isWording(text) && (!/\d/.test(text) || WORD_RUN.test(text))) ||
    /^[A-Z./-]{6,}$/.test(text) ||
    (/^[\d.,/-]{1,7}$/.test(text) &&
      STARTS_WITH_UNIT.test(word.line.text.slice(word.end)))
  );
}

/** Whether `next` continues a code across a gap, as in "TTK 70 S" or a revision suffix. */
function continues(code: Span, next: Span): boolean {
  const between = code.line.text.slice(code.end, next.start);
  if (!/^[ /.-]{1,4}$/.test(between)) return false;
  if (between.includes('-')) return true;
  if (gapBetween(code.line, code.end - 1, next.start) > COLUMN_GAP)
    return false;
  const [head, rest] = [textOf(code), textOf(next)];
  const isStem = lengthOf(head) < WHOLE_CODE;
  if (!/\d/.test(rest))
    return rest.length <= LONGEST_SUFFIX[isStem ? 'ofStem' : 'ofWhole'];
  return lengthOf(head) <= WHOLE_CODE || lengthOf(rest) < WHOLE_CODE;
}

/** The runs of a line that could be a model or serial number. */
export function findCodes(line: TextLine, labels: Label[]): Span[] {
  const unlabelled = labels.reduce(
    (text, { start, end }) =>
      text.slice(0, start) + '\0'.repeat(end - start) + text.slice(end),
    line.text.replace(NEXT_HEADING, word => '\0'.repeat(word.length)),
  );
  const words = spansMatching(
    { ...line, text: unlabelled },
    /[A-Z\d](?:(?:[A-Z\d/+*-]|[.:,](?=[A-Z\d]))*[A-Z\d])?/g,
  ).map(({ start, end }) => ({ line, start, end }));
  const codes: Span[] = [];
  for (const word of words) {
    const code = codes.at(-1);
    // Straight after the label of a model, "8500W" is no wattage.
    const isAnnounced =
      /^[\d-]{3,}[AW]$/.test(textOf(word)) &&
      labels.some(
        label =>
          label.kind === 'model' &&
          isClear(label) &&
          /^\W*$/.test(line.text.slice(label.end, word.start)) &&
          label.end <= word.start,
      );
    if (isNoise(word) && !isAnnounced) continue;
    if (FOLLOWS_MONTH.test(line.text.slice(0, word.end))) continue;
    if (code && continues(code, word)) code.end = word.end;
    else codes.push(word);
  }
  return codes.filter(code => lengthOf(textOf(code)) >= LENGTH.least);
}

/** How much a text looks like a model or a serial number, from 0 to 1. */
export function resemblance(kind: 'model' | 'serial', text: string): number {
  const length = lengthOf(text);
  const digits = text.replace(/\D/g, '').length;
  if (length > LENGTH.most || text.split(' ').length > LENGTH.mostWords)
    return SHAPE.unlikely;
  if (kind === 'serial') {
    if (digits < 3) return digits === 2 && length > WHOLE_CODE ? SHAPE.odd : 0;
    if (length >= WHOLE_CODE) return SHAPE.full;
    return length >= LENGTH.short ? SHAPE.short : SHAPE.unlikely;
  }
  if (digits === 0)
    return length <= LENGTH.mostLetters ? SHAPE.odd : SHAPE.unlikely;
  if (length < LENGTH.short) return SHAPE.odd;
  return (
    (length > LENGTH.short ? SHAPE.full : SHAPE.short) *
    (digits === length ? SHAPE.digitsOnly : 1)
  );
}
