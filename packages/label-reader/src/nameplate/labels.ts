import type { TextLine } from '../ocr/read-text';

import { type Span, spansMatching } from './plate-line';

/** `other` marks the label of something that could be mistaken for a model or serial. */
export type LabelKind = 'model' | 'serial' | 'date' | 'other';

export interface Label extends Span {
  kind: LabelKind;
  /** How surely it announces that kind of value, from 0 to 1. */
  strength: number;
}

const MISREADINGS: Record<string, string> = {
  A: 'A4',
  B: 'B8',
  D: 'DO0',
  E: 'EFC',
  I: 'IL1T',
  L: 'LI1',
  M: 'MHNW',
  O: 'O0DQC',
  R: 'RAH',
  S: 'S5',
};

/** A word as it may be misread: with look-alike letters, or with one inner letter wrong or missing. */
function loosely(word: string): string {
  const letters = [...word];
  const slips = letters
    .slice(1, -1)
    .map((_, i) => letters.with(i + 1, '[A-Z\\d]?').join(''));
  const lookalike = letters
    .map(letter => `[${MISREADINGS[letter] ?? letter}]`)
    .join(' ?');
  return `(?:${[lookalike, ...slips].join('|')})`;
}

const END = '(?![A-Z\\d])';
const START = '(?<![A-Z\\d])';
const NUMBER = `(?:${loosely('NUMBER')}|NUMERO|NUMMER|N[O°º]|(?:N[0CQDR]|NUM|NBR|N)${END}|#)`;
const GAP = "[ .,:;/|()'_-]*";
const MODEL = `(?:M[O0]DEL(?:LO|[EOL])${END}|${loosely('MODEL')})`;
const SERIAL = `(?:${loosely('SERIAL')}|SERIEN|SERIE(?!S${END})|MATRICOLA)`;
/** "No.", and the same label again in other languages. */
const tail = (again: string) =>
  `(?:${GAP}(?:${NUMBER}|(?:DE|DU|DEL)? ?(?:${again})))*`;
const MODEL_TAIL = tail(`M[O0]DEL[EO]|${MODEL}|MOD${END}|TYPE?${END}|NAME`);
const SERIAL_TAIL = tail(`${SERIAL}|SER${END}`);
const NUMBER_OF = `(?:${NUMBER}${GAP}D[EU]${GAP})?`;
const MADE =
  '(?:M[FP][GDR]|MANU?F?(?:ACTUR(?:ED?|ING))?|PROD(?:UCTION)?|BUILD|BUILT|FAB(?:R(?:ICATION|ICACION)?)?)';

// Earlier rows win where two overlap.
const LABELS = (
  [
    [
      'date',
      1,
      `DATE${GAP}(?:OF|DE)?${GAP}${MADE}|${MADE}${GAP}(?:DATE|YEAR|MONTH)|YEAR${GAP}OF${GAP}${MADE}|FECHA ?DE ?${MADE}|BAUJAHR|${START}D\\.?O\\.?M${END}`,
    ],
    [
      'date',
      0.9,
      `${START}(?:MANUFACTURED|FABRIQUE|M[FP][GD]|BUILT)(?![A-Z]|${GAP}(?:BY|FOR|UNDER|PAR|NO)${END})(?: (?:IN|ON|EN)${END})?`,
    ],
    [
      'other',
      1,
      `(?:INSTALL(?:ATION|ED)?|PURCHASE|REV(?:ISION)?|EXP(?:IRY)?|PRINT)${GAP}DATE|DATE${GAP}(?:OF)?${GAP}(?:INSTALL|PURCHASE)[A-Z]*`,
    ],
    ['date', 0.8, `${START}(?:DATE(?: ?CODE)?|DATUM|FECHA|YEAR)(?![A-Z])`],
    ['other', 1, `${START}(?:MODELS|MODELES|SERIES|MODULE|SERVICE|MODE)${END}`],
    ['model', 0.75, `${MODEL}${GAP}CODE${MODEL_TAIL}`],
    ['model', 1, `${NUMBER_OF}${MODEL}${MODEL_TAIL}`],
    ['serial', 1, `${NUMBER_OF}${SERIAL}${SERIAL_TAIL}`],
    // The photo's edge can cut off a label's first letters.
    ['model', 0.8, `^ODEL${END}${MODEL_TAIL}`],
    ['serial', 0.8, `^E?RIAL${GAP}${NUMBER}`],
    [
      'model',
      0.9,
      `${START}(?:M[O0][DO0]|[HN][O0]D|MDL|M ?/ ?N|M\\.N|E ?-? ?NR)(?:(?![A-Z])|(?=N[O0]|[A-Z]{1,4}\\d))${MODEL_TAIL}`,
    ],
    [
      'serial',
      0.95,
      `${START}(?:[S5]ER(?:N[C0](?=\\d{3}))?(?:(?![A-Z])|(?=NO|[A-Z]{1,3}\\d))|[S5] ?/ ?N[O0]?(?=\\W)|S ?/ ?N|S[.I1L ]{0,2}N[OR]?${END}|(?:FABR?|MFG)${GAP}N[OR])${SERIAL_TAIL}`,
    ],
    [
      'model',
      0.8,
      `${START}${NUMBER_OF}CAT(?:ALOG(?:UE|O)?)?(?:${GAP}${NUMBER}|(?=[.:]|$))`,
    ],
    [
      'other',
      1,
      `${START}(?:(?:PRODUCT|PROD)${GAP}CODE|CODE ?(?:DE|DU) ?PRODUIT|FCC(?: ?ID)?|ITEM ?ID|ARTIKEL[A-Z]*|(?:FILE|PATENTS?|PAT|LOT|ORDER|DWG|DRAWING|LABEL|FORM|CONTROL|LISTING|ISSUE|REG|PHONE|TEL|KIT|BOARD)${GAP}${NUMBER}|(?:ANSI?|CSA|CGA(?!-[A-Z\\d-]+(?: |$))|STD|FRAME|REFRIGERANT|IC|PNC|MAC|UPC|SKU|D/N|REV)(?![A-Z]))`,
    ],
    ['model', 0.5, `${START}(?:PRODUCT(?:${GAP}${NUMBER})?|TYP)(?![A-Z])`],
    [
      'model',
      0.35,
      `${START}(?:TYPE(?![A-Z])|(?:PART|ITEM|STYLE)${GAP}${NUMBER}|P ?[/I]? ?N(?:[O0]?${END}|(?=\\d{4})))`,
    ],
    ['serial', 0.5, `(?:${START}N[OR]${END}|NO)(?=[.:])|^NO$`],
  ] satisfies [LabelKind, number, string][]
).map(([kind, strength, source]) => ({
  kind,
  strength,
  pattern: new RegExp(source, 'g'),
}));

/** What stands before the label of a component or accessory. */
const OTHER_THING =
  /(?:BU[RA]?NE?R?|MOTOR|COMPRESSOR|COMP|KIT|VALVE|CONTROL|BLOWER|FAN|FILTER|WITH|BASE|MODULE|WI-?FI|ADAPTER|BATTERY|FOR|USE)\W*$/;
/** As in "Applicable indoor unit model". */
const PAIRED_UNIT = /LICABLE|COMPATIBLE|MATCH|USE ?WITH/;
/** What may stand before the equipment's own label. */
const OWN_THING =
  /(?:^|\d\S*|[^A-Z\d ]|^.|UNIT|ENGINE|PRODUCT|APPLIANCE|HEATER|PUMP|SPA|FURNACE|BOILER|OUTDOOR|INDOOR)\W*$/;

function standing(before: string): number {
  if (OTHER_THING.test(before) || PAIRED_UNIT.test(before)) return 0.17;
  const prose = /[A-Z ,.]*$/.exec(
    before.replace(/(?<=[A-Z])[01](?=[A-Z])/g, 'O'),
  )![0];
  if (prose.length > 28) return 0.4;
  return OWN_THING.test(before) ? 1 : 0.75;
}

/** The labels on a tidied line, from left to right. */
export function findLabels(line: TextLine): Label[] {
  const labels: Label[] = [];
  for (const { kind, strength, pattern } of LABELS) {
    for (const { start, end, match } of spansMatching(line, pattern)) {
      if (labels.some(other => other.start < end && start < other.end))
        continue;
      const before = line.text.slice(0, start);
      // Inside a word or a code, only the exact spelling counts.
      if (
        /[A-Z\d]$/.test(before) &&
        !/^(?:M[O0]DEL|SERIAL|NO|MFG|DATE)/.test(match[0])
      )
        continue;
      labels.push({
        line,
        start,
        end,
        kind,
        strength: strength * standing(before),
      });
    }
  }
  return labels.sort((a, b) => a.start - b.start);
}
