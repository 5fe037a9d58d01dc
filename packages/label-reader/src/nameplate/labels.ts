import type { TextLine } from '../ocr/read-text';

import { type Span, spansMatching } from './plate-line';

/** `other` marks the label of something that could be mistaken for a model or serial. */
export type LabelKind = 'model' | 'serial' | 'date' | 'other';

export interface Label extends Span {
  kind: LabelKind;
  /** How surely it announces that kind of value, from 0 to 1. */
  strength: number;
}

/** How surely each sort of wording announces its value. */
const STRENGTH = {
  spelledOut: 1,
  abbreviated: 0.93,
  /** A label that is cut off, or that can announce other things too: "Cat. No.", "Date". */
  loose: 0.8,
  code: 0.75,
  /** "Typ", "Product" and a bare "No.". */
  vague: 0.5,
  /** "Type" and "Part No.", which name the model only on a plate with no better label. */
  standIn: 0.35,
};
/** "Type" on a plate with no better label. */
const SOLE_TYPE = 0.6;
/** Factors for what stands before a label. */
const AFTER = { otherThing: 0.17, prose: 0.4, unknownWord: 0.75 };
const PROSE_FROM = 28;

export const isClear = ({ strength }: Label): boolean =>
  strength >= STRENGTH.loose;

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
      STRENGTH.spelledOut,
      `DATE${GAP}(?:OF|DE)?${GAP}${MADE}|${MADE}${GAP}(?:DATE|YEAR|MONTH)|YEAR${GAP}OF${GAP}${MADE}|FECHA ?DE ?${MADE}|BAUJAHR|${START}D\\.?O\\.?M${END}`,
    ],
    [
      'date',
      STRENGTH.abbreviated,
      `${START}(?:MANUFACTURED|FABRIQUE|M[FP][GD]|BUILT)(?![A-Z]|${GAP}(?:BY|FOR|UNDER|PAR|NO)${END})(?: (?:IN|ON|EN)${END})?`,
    ],
    [
      'other',
      STRENGTH.spelledOut,
      `(?:INSTALL(?:ATION|ED)?|PURCHASE|REV(?:ISION)?|EXP(?:IRY)?|PRINT)${GAP}DATE|DATE${GAP}(?:OF)?${GAP}(?:INSTALL|PURCHASE)[A-Z]*`,
    ],
    [
      'date',
      STRENGTH.loose,
      `${START}(?:DATE(?: ?CODE)?|DATUM|FECHA|YEAR)(?![A-Z])`,
    ],
    [
      'other',
      STRENGTH.spelledOut,
      `${START}(?:MODELS|MODELES|SERIES|MODULE|SERVICE|MODE)${END}`,
    ],
    ['model', STRENGTH.code, `${MODEL}${GAP}CODE${MODEL_TAIL}`],
    ['model', STRENGTH.spelledOut, `${NUMBER_OF}${MODEL}${MODEL_TAIL}`],
    ['serial', STRENGTH.spelledOut, `${NUMBER_OF}${SERIAL}${SERIAL_TAIL}`],
    // The photo's edge can cut off a label's first letters.
    ['model', STRENGTH.loose, `^ODEL${END}${MODEL_TAIL}`],
    ['serial', STRENGTH.loose, `^E?RIAL${GAP}${NUMBER}`],
    [
      'model',
      STRENGTH.abbreviated,
      `${START}(?:M[O0][DO0]|[HN][O0]D|MDL|M ?/ ?N|M\\.N|E ?-? ?NR)(?:(?![A-Z])|(?=N[O0]|[A-Z]{1,4}\\d))${MODEL_TAIL}`,
    ],
    [
      'serial',
      STRENGTH.abbreviated,
      `${START}(?:[S5]ER(?:N[C0](?=\\*?\\d{3}))?(?:(?![A-Z])|(?=NO|[A-Z]{1,3}\\d))|[S5] ?/ ?N[O0]?(?=\\W)|S ?/ ?N|S[.I1L ]{0,2}N[OR]?${END}|(?:FABR?|MFG)${GAP}N[OR])${SERIAL_TAIL}`,
    ],
    [
      'model',
      STRENGTH.loose,
      `${START}${NUMBER_OF}CAT(?:ALOG(?:UE|O)?)?(?:${GAP}${NUMBER}|(?=[.:]|$))`,
    ],
    [
      'other',
      STRENGTH.spelledOut,
      `${START}(?:(?:PRODUCT|PROD)${GAP}CODE|CODE ?(?:DE|DU) ?PRODUIT|FCC(?: ?ID)?|ITEM ?ID|ARTIKEL[A-Z]*|(?:FILE|PATENTS?|PAT|LOT|ORDER|DWG|DRAWING|LABEL|FORM|CONTROL|LISTING|ISSUE|REG|PHONE|TEL|KIT|BOARD|JOB|ID|ASSET)${GAP}${NUMBER}|(?:INVOICE|TEL|FAX|PHONE|ANSI?|CSA|CGA(?!-[A-Z\\d-]+(?: |$))|STD|FRAME|REFRIGERANT|IC|PNC|MAC|UPC|SKU|D/N|REV)(?![A-Z]))`,
    ],
    [
      'model',
      STRENGTH.vague,
      `${START}(?:PRODUCT(?:${GAP}${NUMBER})?|TYP)(?![A-Z])`,
    ],
    [
      'model',
      STRENGTH.standIn,
      `${START}(?:TYPE(?![A-Z])|(?:PART|ITEM|STYLE)${GAP}${NUMBER}|P ?[/I]? ?N(?:[O0]?${END}|(?=\\d{4})))`,
    ],
    ['serial', STRENGTH.vague, `(?:${START}N[OR]${END}|NO)(?=[.:])|^NO$`],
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
const PAIRED_UNIT = /LICABLE|COMPATIBLE|MATCH|CONNECT|USE ?WITH/;
/** What may stand before the equipment's own label. */
const OWN_THING =
  /(?:^|\d\S*|[^A-Z\d ]|^.|UNIT|ENGINE|PRODUCT|APPLIANCE|HEATER|PUMP|SPA|FURNACE|BOILER|OUTDOOR|INDOOR)\W*$/;

function standing(before: string): number {
  if (OTHER_THING.test(before) || PAIRED_UNIT.test(before))
    return AFTER.otherThing;
  const prose = /[A-Z ,.]*$/.exec(
    before.replace(/(?<=[A-Z])[01](?=[A-Z])/g, 'O'),
  )![0];
  if (prose.length > PROSE_FROM) return AFTER.prose;
  return OWN_THING.test(before) ? 1 : AFTER.unknownWord;
}

/** Weighs a plate's labels against each other. */
export function weighLabels(labels: Label[], lines: TextLine[]): Label[] {
  const textOf = ({ line, end }: Label) => line.text.slice(0, end);
  const hasModel = labels.some(
    label => label.kind === 'model' && isClear(label),
  );
  // A split system's plate lists the models of its other half too.
  const half = lines
    .map(
      ({ text }) =>
        /^(?!.*(?:MODEL|APPLICABLE)).*?(IN|OUT)DOOR ?UNIT/.exec(text)?.[1],
    )
    .find(Boolean);
  return labels.map(label => {
    if (label.kind !== 'model') return label;
    const named = /(IN|OUT)DOOR/.exec(textOf(label))?.[1];
    if (half && named && named !== half)
      return { ...label, strength: AFTER.otherThing };
    const isType = /^TYPE\W*(?:$|[A-Z]{0,5} ?-?\d)/.test(label.line.text);
    return !hasModel && isType && label.start === 0
      ? { ...label, strength: SOLE_TYPE }
      : label;
  });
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
