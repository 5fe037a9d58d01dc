import type { Mention } from './page-text';
import {
  isCode,
  isDistinctCode,
  kindOf,
  namesPart,
  PART_NOUN,
} from './part-words';

const CODE =
  /(?<![A-Za-z\d./-])(?=[A-Z./-]*\d)[A-Z\d][A-Z\d./-]{2,}[A-Z\d](?![A-Za-z\d])/g;
const NUMBER_SIGN = '(?:nos?\\b\\.?|numbers?|#)';
const NUMBER_CUE = new RegExp(
  `(?:\\b(?:part|kit|order|reorder|item|catalog|cat\\.|stock|accessory)s? ?${NUMBER_SIGN}|\\bP\\/?N\\b\\.?|\\bpart)(?: is| are)?[\\s:#(]*$`,
  'i',
);
const NAME = `((?:[a-z][a-z-]+ ){0,3}${PART_NOUN})\\b`;
const NAME_BEFORE = new RegExp(
  `\\b${NAME}(?: is)?[\\s,:(-]*(?:model ?)?(${NUMBER_SIGN})?[\\s:#(]*$`,
  'i',
);
const NAME_AFTER = new RegExp(`^\\)?[ :-]+${NAME}`, 'i');
const ANY_NAME = new RegExp(`\\b${NAME}`, 'gi');
const MAKER = '(?:[A-Z][a-z][A-Za-z-]* ?){1,2}';
const LIST_JOINT = new RegExp(
  `^(?:[\\s,]*(?:or|OR|and|AND|&)?\\s*(?:#|[Nn][Oo]\\.)?\\s*|(?:,|,? or) ?${MAKER})$`,
);
/** As in "Spark plug number: Champion RC12YC". */
const MAKER_AFTER_SIGN = new RegExp(
  `(?<=(?:[Nn]umber|NUMBER|N[Oo]\\.|#|P/N):? ?)${MAKER}$`,
);
/** As in "Spark plug: NGK BPR6ES". */
const MAKER_AFTER_COLON = /(?<=: )[A-Z][A-Za-z]{2,11} $/;
const WHOLE_UNIT = /\b(?:this|your) \S+ $|\bmodel\b[^a-z]*$/i;
const TERMINAL = /^(?:SW|TB|CN|JP)\d+$/;
const MAX_HEADING = 50;
const CAPTION = /\bfig(?:ure)?\b\.? ?\d/i;
const OTHER_NUMBER =
  /\b(?:manual|guide|instructions?|form|document|literature|publication|bulletin|sheet|drawing|patents?|serial|ANSI|UL|CSA|NFPA|ASTM|standard|code|error|fault|box)\b[^a-z]*(?:part|p\/?n)?[^a-z]*(?:nos?|numbers?)?[^a-z]*$/i;
const REVISION = /^[\s,(-]*(?:rev|revision|issue|edition)\b/i;
const FILLER =
  /^.*\b(?:the|an?|your|this|with|of|to|or|and|use|using|replace|order|install|is|be|for|from|on|in|only|new|each)\s+/i;

function tidyName(name: string): string {
  const words = name.replace(FILLER, '');
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

/** What a sentence calls the number between `before` and `after`; null if it is no part's. */
function nameOf(code: string, before: string, after: string): string | null {
  if (OTHER_NUMBER.test(before) || REVISION.test(after)) return null;
  const following = NAME_AFTER.exec(after)?.[1];
  if (NUMBER_CUE.test(before)) {
    // With no part named near it, a "part number" is the manual's own.
    const preceding = [...before.matchAll(ANY_NAME)].at(-1)?.[1];
    const later = [...after.matchAll(ANY_NAME)][0]?.[1];
    return (
      preceding ??
      later ??
      (/\b(?:order|purchase|replace\w*|available|use)\b/i.test(before)
        ? 'Replacement part'
        : null)
    );
  }
  if (CAPTION.test(before.slice(-50)) || CAPTION.test(after.slice(0, 8)))
    return null;
  const [, preceding = '', sign] =
    NAME_BEFORE.exec(before) ??
    NAME_BEFORE.exec(before.replace(MAKER_AFTER_COLON, '')) ??
    [];
  // "Pump model SP2610" is the unit that the manual is about.
  if (
    TERMINAL.test(code) ||
    (kindOf(preceding) === 'critical' && WHOLE_UNIT.test(before))
  )
    return null;
  const isConsumable = ['filter', 'wear'].includes(kindOf(preceding));
  if (
    isConsumable &&
    /^[A-Z].{4}/.test(code) &&
    /:|\bis\b|model/i.test(before.slice(-16))
  )
    return preceding;
  if (preceding && (isDistinctCode(code) || (sign && code.length > 4)))
    return preceding;
  return following &&
    isDistinctCode(code) &&
    !/\bmodels?\b[^a-z]*$/i.test(before)
    ? following
    : null;
}

/** Numbers that running text gives to a part, as in "drain hose kit (Part #12001660)", and lists of them. */
export function findProseParts(sentences: string[], page: number): Mention[] {
  const mentions: Mention[] = [];
  for (const [place, own] of sentences.entries()) {
    // In a list of accessories, the name stands on the line above "Part Number".
    const heading = sentences[place - 1] ?? '';
    const isHeaded =
      /^(?:order )?(?:part|p\/n)\b/i.test(own) &&
      heading.length < MAX_HEADING &&
      namesPart(heading);
    const sentence = isHeaded ? `${heading} ${own}` : own;
    const codes = [...sentence.matchAll(CODE)].filter(match =>
      isCode(match[0]),
    );
    for (let first = 0; first < codes.length;) {
      const endOf = (i: number): number =>
        codes[i]!.index + codes[i]![0].length;
      let last = first;
      while (
        codes[last + 1] &&
        LIST_JOINT.test(sentence.slice(endOf(last), codes[last + 1]!.index))
      )
        last += 1;
      const { index, 0: code } = codes[first]!;
      const name = nameOf(
        code,
        sentence
          .slice(Math.max(0, index - 110), index)
          .replace(MAKER_AFTER_SIGN, ''),
        sentence.slice(endOf(last), endOf(last) + 60),
      );
      const listed = codes.slice(first, last + 1).map(match => match[0]);
      for (const partNumber of name ? listed : []) {
        if (Math.abs(partNumber.length - code.length) < 4)
          mentions.push({ partNumber, description: tidyName(name!), page });
      }
      first = last + 1;
    }
  }
  return mentions;
}
