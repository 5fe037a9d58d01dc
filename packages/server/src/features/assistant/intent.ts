import { NUMBER_WORDS } from '@home-equipment/data/words';

import { type Finding, type Question, replyOf } from './reply';
import { askedIn } from './subject';
import { FAULT, HARMLESS, PARTS, type Wording, WORDINGS } from './wordings';
import { stemsOf } from './words';

/** One thing that a message asks. */
export interface Intent extends Wording {
  clause: string;
}

const ASKING =
  'how|what|when|where|which|who|why|is|are|was|do|does|did|has|have|can|could|should|will|would|am|any';
const CLAUSE_END = new RegExp(
  `[.,;:!?](?:\\s+|$)|\\s-\\s|\\s(?:and|but|so)\\s(?=(?:${ASKING})s?\\b)`,
);
const ASKS = new RegExp(
  `^(?:(?:and|also|so) )?(?:${ASKING})s?\\b|\\b(?:need|want|please|order|tell me|show me)\\b`,
);
const AT_HOME =
  /\b(in|at|on|for|around|into) ((the|my|our|this) )?(whole )?(house|home|property|place)\b/g;
const CODE_SHAPE = /\b[a-z]{0,2}\d{1,3}\b/;

const wordingOf = (text: string): Wording | undefined =>
  WORDINGS.find(({ cue }) => text.search(cue) >= 0);

/** What a message asks. Its other clauses are background: they can supply a topic, and need not be understood. */
export function intentsOf({ text, namesAssets, partName }: Question): Intent[] {
  const asking = text.split(CLAUSE_END).filter(clause => ASKS.test(clause));
  const overall =
    wordingOf(text) ??
    (namesAssets && CODE_SHAPE.test(text) ? FAULT : undefined) ??
    (partName ? PARTS : undefined);
  return (asking.length ? asking : [text]).flatMap(clause => {
    const wording = wordingOf(clause) ?? overall;
    return wording ? { ...wording, clause } : [];
  });
}

/**
 * Whether each word that was asked names the unit, belongs to the topic or is in the answer.
 * One that is left over may change the question: "what size breaker" does not ask for the unit's size.
 */
export function isAccountedFor(
  { clause, cue, related }: Intent,
  question: Question,
  findings: Finding[],
): boolean {
  const rest = clause.replace(cue, ' ').replace(AT_HOME, ' ');
  // A person or a place is what was asked for, and this topic gives neither.
  if (/\b(who|where)\b/.test(rest)) return false;
  const asked = stemsOf(askedIn(question));
  const answered = stemsOf([replyOf(findings).text, ...NUMBER_WORDS].join(' '));
  return [...stemsOf(rest)].every(
    stem =>
      !asked.has(stem) ||
      /\d/.test(stem) ||
      [HARMLESS, related, answered].some(known => known.has(stem)),
  );
}
