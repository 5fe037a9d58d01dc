import type { TextLine } from '../ocr/read-text';

import type { Label } from './labels';
import { gapBetween, type Span, spansMatching, textOf } from './plate-line';

const UNIT =
  '(?:V(?:AC|DC|[O0]?LTS?)?|HZ|A(?:MPS?)?|K?W(?:ATTS?)?|PH(?:ASE)?|PSIG?|KPA|BTU\\S*|LBS?|OZ|KG|GAL\\S*|HP|RPM|MM|CM|MHZ)';
const RATING = new RegExp(
  `^(?:AC)?[.,/]*(?:[\\d-][\\d.,/-]{0,10}${UNIT}[~.,/]*)+$`,
);
const UNIT_FIRST = /^(?:AMPS|VOLTS?|WATTS|HZ|RPM|PSIG?)[\d.,/-]+$/;
const STARTS_WITH_UNIT = new RegExp(`^ ?(?=[A-Z]{2})${UNIT}(?![A-Z\\d])`);
/** Phone numbers, addresses, standards, refrigerants and dates. */
const NEVER_A_CODE =
  /\d\d?HZ|PHASE|^(?:1-?)?8\d\d[-.]\w{2,3}[-.]\w{4,5}$|^\d{3}[-.]\d{3}[-.]\d{4}$|WWW|\.COM|Z21\.|^\d{2,3}[.,]\d00$|^C22\.|^UL\d|^R-?(?:22|32|134A|290|4\d\d[A-C]|600A)$|^\d{1,2}\/(?:\d{1,2}\/)?(?:19|20)\d\d$/;
const PLAIN_WORD =
  /^(?:AND|FOR|THE|USE|NOT|WITH|ONLY|MADE|TYPE|UNIT|VOLTS?|AMPS?|HZ|PH|AC|GAS|NAT|MAX|MIN|IN|OF|OR|TO|US|USA|UL|CSA|ETL|NO|DE|CAP|MFG|HP|RPM|SEE|REF)$/;
/** In line thicknesses: a wider gap parts two columns. */
const COLUMN_GAP = 1.5;

const lengthOf = (text: string) => text.replace(/\W/g, '').length;

function isNoise(word: Span): boolean {
  const text = textOf(word);
  return (
    RATING.test(text) ||
    UNIT_FIRST.test(text) ||
    NEVER_A_CODE.test(text) ||
    PLAIN_WORD.test(text) ||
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
  if (!/\d/.test(rest)) return rest.length <= (lengthOf(head) < 7 ? 4 : 2);
  return lengthOf(head) < 8 || lengthOf(rest) < 7;
}

/** The runs of a line that could be a model or serial number. */
export function findCodes(line: TextLine, labels: Label[]): Span[] {
  const unlabelled = labels.reduce(
    (text, { start, end }) =>
      text.slice(0, start) + '\0'.repeat(end - start) + text.slice(end),
    line.text,
  );
  const words = spansMatching(
    { ...line, text: unlabelled },
    /[A-Z\d](?:(?:[A-Z\d/+*-]|[.:,](?=[A-Z\d]))*[A-Z\d])?/g,
  ).map(({ start, end }) => ({ line, start, end }));
  const codes: Span[] = [];
  for (const word of words) {
    const code = codes.at(-1);
    // After a short stem, "3170W" is the rest of a code and not a wattage.
    const completesStem =
      code &&
      lengthOf(textOf(code)) < 6 &&
      /^\d+[AVW]$/.test(textOf(word)) &&
      word.end === line.text.length;
    // So is "8500W", straight after the label of a model.
    const isAnnounced =
      /^[\d-]{3,}[AW]$/.test(textOf(word)) &&
      labels.some(
        ({ kind, strength, end }) =>
          kind === 'model' &&
          strength >= 0.8 &&
          /^\W*$/.test(line.text.slice(end, word.start)) &&
          end <= word.start,
      );
    if (isNoise(word) && !completesStem && !isAnnounced) continue;
    if (code && continues(code, word)) code.end = word.end;
    else codes.push(word);
  }
  return codes.filter(code => lengthOf(textOf(code)) >= 3);
}

/** How much a text looks like a model or a serial number, from 0 to 1. */
export function resemblance(kind: 'model' | 'serial', text: string): number {
  const length = lengthOf(text);
  const digits = text.replace(/\D/g, '').length;
  if (length > 26 || text.split(' ').length > 4) return 0.15;
  if (kind === 'serial') {
    if (digits < 3) return digits === 2 && length >= 8 ? 0.6 : 0.1;
    return length >= 7 ? 1 : length >= 4 ? 0.75 : 0.3;
  }
  if (digits === 0) return length <= 8 ? 0.55 : 0.2;
  return (
    (length >= 5 ? 1 : length === 4 ? 0.85 : 0.6) *
    (digits === length ? 0.85 : 1)
  );
}
