import type { Mention } from './page-text';
import {
  isCode,
  isConsumable,
  isDistinctCode,
  isLettersCode,
  kindOf,
  namesPart,
  PART_NOUN,
  splitPair,
  UNNAMED,
} from './part-words';

/** OCR can join a number to the word before it, as in "DuraHeatDH-145". */
const WORD =
  /(?:(?<![A-Za-z\d./-])|(?<=[a-z]{3}|N[Oo]\.))(?:\d{2,3}(?: \d{2,3}){2}(?:-[A-Z]\d?)?|(?!N[Oo]\.)[A-Z\d][A-Z\d./-]*[A-Z\d])(?![A-Za-z\d])/g;
const NUMBER_SIGN = '(?:nos?\\b\\.?|numbers?|#)';
const NUMBER_CUE = new RegExp(
  `(?:\\b(?:part|kit|order|reorder|item|catalog|cat\\.|stock|accessory|article|product|service)s? ?${NUMBER_SIGN}|\\bP\\/?N\\b\\.?|\\bpart|\\bSKU)(?: is| are)?[\\s:#(]*$`,
  'i',
);
/** In a line of capitals, any word looks like a filter's name. */
const SHORT_CUE =
  /(?:[Pp]art|[Ss]tock|[Oo]rder|[Pp]roducts?) ?(?:[Nn]o\.?|[Nn]umber|#)[\s:]*$/;
const NAME = `((?:[a-z][a-z-]+ ){0,3}${PART_NOUN})`;
const NAME_BEFORE = new RegExp(
  `\\b(?:replacement)?${NAME}(?: is| are)?[\\s,:(-]*(?:(?:model|type) ?)?(${NUMBER_SIGN})?[\\s:#(]*$`,
  'i',
);
const NAME_AFTER = new RegExp(`^\\)?[ :(-]+${NAME}\\b`, 'i');
const ANY_NAME = new RegExp(`\\b${NAME}\\b`, 'gi');
/** A maker's name, just before its number. */
const MAKER =
  /(?<![A-Za-z-])(?!(?:Use|Order|Replace|Install|Fit|The|Model|Type|Part|Number|No|Kit|OR|AND|NO|NUMBER)\b)((?:[A-Z][a-z][A-Za-z-]* ?){1,2}|[A-Z]{3,9} )[®™]? ?$/;
const LIST_JOINT =
  /^(?: ?\([^)]{1,24}\))?[\s,;/]*(?:or|and|&)?\s*(?:#|no\.)?\s*$/i;
const PLUG_MAKER =
  /\b(NGK|Champion|(?:Nippon)?denso|Bosch|Autolite|Torch|Brisk)[\s®:#-]*$/i;
const ORDERING =
  /\b(?:order|ask for|purchase|replace\w*|available|use|using|genuine)\b/i;
const WHOLE_UNIT = /\b(?:this|your) \S+ $|\bmodel\b[^a-z]*$/i;
const NEAR_WORDS = 5;
const CONTEXT = 110;
const MAX_HEADING = 50;
const CAPTION = /\bfig(?:ure)?\b\.? ?\d/i;
const OTHER_NUMBER =
  /\b(?:refer to|manual|guide|instructions?|form|document|literature|publication|bulletin|sheet|drawing|patents?|serial|ANSI|ULC?|CSA|NFPA|ASTM|EN|DIN|standard|code|error|fault|box|FCC ID|IC|connector|terminals?)\b[^a-z]*(?:part|p\/?n)?[^a-z]*(?:nos?|numbers?)?[^a-z]*$/i;
const REVISION = /^[\s,(-]*(?:rev|revision|issue|edition|\d\d?\/\d\d)\b/i;
const FILLER =
  /^.*\b(?:the|an?|your|this|with|of|to|or|and|use|using|replace|order|install|is|be|for|from|on|in|only|new|each|by|genuine|optional|replaced|current)\s+/i;

type Naming = Pick<Mention, 'evidence'> & { name: string };

function tidyName(name: string): string {
  const words = name.replace(FILLER, '');
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

function nearestName(before: string, after: string): string | undefined {
  return (
    [...before.matchAll(ANY_NAME)].at(-1)?.[1] ??
    [...after.matchAll(ANY_NAME)][0]?.[1]
  );
}

/** A consumable's number can be short, or all letters, so the sentence must plainly give it as one. */
function isGivenAsConsumable(
  code: string,
  name: string,
  before: string,
): boolean {
  if (!isConsumable(name)) return false;
  return isCode(code)
    ? /[A-Z]/.test(code) &&
        (/#|\bis\b|model|type/i.test(before.slice(-16)) ||
          (code.length > 4 && (/: ?$/.test(before) || ORDERING.test(before))))
    : /[a-z]{3}.*(?:[Mm]odel|#|[Nn]o\.|[Nn]umber)[\s:]*$/.test(before);
}

/** After "part no.", even "MWF" or a pad's "35" is a number. With no part named near it, it is the manual's own. */
function captionedName(
  code: string,
  before: string,
  after: string,
): string | undefined {
  const name = nearestName(before, after);
  if (isCode(code.replaceAll(' ', '')))
    return name ?? (ORDERING.test(before) ? UNNAMED : undefined);
  return name && isConsumable(name) && SHORT_CUE.test(before)
    ? name
    : undefined;
}

/** What a sentence calls the number between `before` and `after`; undefined if it is no part's. */
function nameOf(
  code: string,
  before: string,
  after: string,
): Naming | undefined {
  if (OTHER_NUMBER.test(before) || REVISION.test(after)) return undefined;
  const as = (
    evidence: Naming['evidence'],
    name?: string,
  ): Naming | undefined => (name ? { name, evidence } : undefined);
  if (NUMBER_CUE.test(before))
    return as('captioned', captionedName(code, before, after));
  if (
    /^\d{1,3}$/.test(code) ||
    CAPTION.test(before.slice(-50)) ||
    CAPTION.test(after.slice(0, 8))
  )
    return undefined;
  const [, preceding = '', sign] = NAME_BEFORE.exec(before) ?? [];
  const following = NAME_AFTER.exec(after)?.[1];
  if (isGivenAsConsumable(code, preceding, before))
    return as('named', preceding);
  // "Pump model SP2610" is the unit that the manual is about.
  if (kindOf(preceding) === 'critical' && WHOLE_UNIT.test(before))
    return undefined;
  if (
    preceding &&
    (isDistinctCode(code) ||
      ((sign || /kit$/i.test(preceding)) && code.length > 4 && isCode(code)))
  )
    return as('named', preceding);
  // Before a critical part's name, a number is as a rule a model: "36J22 gas valves".
  const isSoldAs =
    following && (isConsumable(following) || /kits?$/i.test(following));
  return isSoldAs && isDistinctCode(code)
    ? as('named', following)
    : as(
        'near',
        preceding ||
          following ||
          nearestName(before.split(' ').slice(-NEAR_WORDS).join(' '), ''),
      );
}

interface Printed {
  code: string;
  start: number;
  end: number;
  /** The sentence up to the number. */
  before: string;
}

/** Numbers that share a name: "K481101, K481102 or K481107", or "Acme 41125, Best Heat BH-245". */
function listsIn(sentence: string): Printed[][] {
  const lists: Printed[][] = [];
  for (const { index: start, 0: code } of sentence.matchAll(WORD)) {
    if (
      !isCode(code.replaceAll(' ', '')) &&
      !isLettersCode(code) &&
      !/^\d{2,3}$/.test(code)
    )
      continue;
    const before =
      start > CONTEXT
        ? sentence.slice(start - CONTEXT, start).replace(/^\S{1,20} /, '')
        : sentence.slice(0, start);
    const printed = { code, start, end: start + code.length, before };
    const list = lists.at(-1);
    const last = list?.at(-1);
    const joint = last && sentence.slice(last.end, start);
    if (
      last &&
      isCode(last.code) === isCode(code) &&
      isLettersCode(last.code) === isLettersCode(code) &&
      Math.abs(last.code.length - code.length) < 4 &&
      joint!.length < 40 &&
      LIST_JOINT.test(
        /^(?:,| or)/.test(joint!) ? joint!.replace(MAKER, '') : joint!,
      )
    )
      list!.push(printed);
    else lists.push([printed]);
  }
  return lists;
}

/** Numbers that running text gives to a part, as in "drain hose kit (Part #12001660)", and lists of them. */
export function findProseParts(sentences: string[], page: number): Mention[] {
  const isAboutPlugs = sentences.some(text => /spark ?plug/i.test(text));
  return sentences.flatMap((own, place) => {
    // In a list of accessories, the name stands on the line above "Part Number".
    const heading = sentences[place - 1] ?? '';
    const isHeaded =
      /^(?:order |ask for |use )?(?:part|p\/n)\b/i.test(own) &&
      (heading.length < MAX_HEADING || ORDERING.test(heading)) &&
      namesPart(heading);
    const sentence = isHeaded ? `${heading} ${own}` : own;
    return listsIn(sentence).flatMap(list => {
      const { code, before } = list[0]!;
      const after = sentence.slice(list.at(-1)!.end).slice(0, 60);
      const plugMaker =
        isAboutPlugs && isCode(code) && PLUG_MAKER.exec(before)?.[1];
      const bare = before.replace(MAKER, '');
      const isLabelled =
        bare !== before &&
        /(?:[:#]|number|no\.|P\/N) ?$/i.test(bare) &&
        !namesPart(before.slice(bare.length));
      const naming = plugMaker
        ? { name: 'Spark plug', evidence: 'named' as const }
        : nameOf(code, isLabelled ? bare : before, after);
      if (!naming) return [];
      let maker = plugMaker || undefined;
      return list.flatMap((printed, at) => {
        if (at > 0 || isLabelled)
          maker = MAKER.exec(printed.before)?.[1]?.trim() ?? maker;
        return splitPair(printed.code).map(partNumber => ({
          partNumber,
          description: tidyName(naming.name),
          page,
          maker,
          evidence: naming.evidence,
        }));
      });
    });
  });
}
