import { NUMBER_WORDS } from '@home-equipment/data/words';

export interface ManualInterval {
  title: string;
  intervalDays: number;
  page: number;
  /** The sentence that says so. */
  quote: string;
}

const UNIT_DAYS: Record<string, number> = {
  day: 1,
  week: 7,
  month: 30,
  year: 365,
};
const COUNT = `(?:\\d{1,3}|other|${NUMBER_WORDS.join('|')})`;
const EVERY = new RegExp(
  `\\b(?:every(?: \\d+ hours or)?|each|once (?:a|per|every))\\s+(?:(${COUNT})(?: \\(\\d+\\))?(?:\\s*(?:-|to|or)\\s*${COUNT})?\\s*)?(day|week|month|year)s?\\b`,
  'i',
);
const NAMED_PERIODS: [RegExp, number][] = [
  [/\bsemi-?annually|\btwice (?:a|per|each) year/i, 180],
  [/\b(?:annually|yearly)\b/i, 365],
  [/\bquarterly\b/i, 90],
  [/(?<!bi-)\bmonthly\b/i, 30],
  [/(?<!bi-)\bweekly\b/i, 7],
];
const VERBS = [
  'replace',
  'change',
  'clean',
  'inspect',
  'check',
  'flush',
  'drain',
  'lubricate',
  'test',
  'service',
  'descale',
  'wash',
  'vacuum',
];
const VERB = `(${VERBS.join('|')})`;
const THING = '((?:[a-z][a-z&-]* ){0,2}?[a-z][a-z-]+)';
const ARTICLE = '(?:(?:the|your|all|an?|this) )?';
const PASSIVE = [
  new RegExp(
    `${THING}(?<! (?:should|must|shall|to)) (?:(?:should|must|shall|needs? to|is to) )?be (?:[a-z]+ly )?${VERB}e?d\\b`,
    'i',
  ),
  new RegExp(`\\bhave ${ARTICLE}${THING} ${VERB}e?d\\b`, 'i'),
];
const ACTIVE = new RegExp(
  `(?<!\\b(?:the|a|an|its) )\\b${VERB}(?: (?:and|or|and/or) [a-z]+)? ${ARTICLE}${THING}(?= (?:every|each|once|twice|at|for|with|in|on|by|and|or|to|if|as|after|before|[a-z-]+ly)\\b|\\s*[,(:]|$)`,
  'i',
);
const VAGUE =
  /\b(?:should|must|can|may|will|to)$|^(?:it|them|they|every|each|once|at|and|or|that|is|for|by|of|with|technician|agency|[a-z]+ly)\b/i;
/** A reminder more often than this is a habit, not a task. */
const MIN_DAYS = 7;
const MAX_QUOTE = 280;

/** Of a range such as "every 3 to 6 months", the shorter end. */
function daysIn(sentence: string): number | undefined {
  const [, count = '1', unit] = EVERY.exec(sentence.toLowerCase()) ?? [];
  if (!unit)
    return NAMED_PERIODS.find(([pattern]) => pattern.test(sentence))?.[1];
  const times =
    count === 'other' ? 2 : NUMBER_WORDS.indexOf(count) + 1 || Number(count);
  return unit === 'month' && times % 12 === 0
    ? (times / 12) * 365
    : times * UNIT_DAYS[unit]!;
}

function titleOf(sentence: string): string | undefined {
  const passive = PASSIVE.map(pattern => pattern.exec(sentence)).find(Boolean);
  const active = ACTIVE.exec(sentence);
  const [verb, thing] = passive
    ? [passive[2], passive[1]]
    : [active?.[1], active?.[2]];
  const object = thing
    ?.toLowerCase()
    .replace(/^.*\b(?:the|your|this|that|all|an?) /, '');
  if (!verb || !object || VAGUE.test(object)) return undefined;
  return `${verb.charAt(0).toUpperCase()}${verb.slice(1).toLowerCase()} ${object}`;
}

export function findIntervals(
  sentences: string[],
  page: number,
): ManualInterval[] {
  return sentences.flatMap(quote => {
    const intervalDays = quote.length <= MAX_QUOTE ? (daysIn(quote) ?? 0) : 0;
    const title =
      intervalDays >= MIN_DAYS &&
      !/\b(?:not|never)\b/i.test(quote) &&
      titleOf(quote);
    return title ? [{ title, intervalDays, page, quote }] : [];
  });
}
