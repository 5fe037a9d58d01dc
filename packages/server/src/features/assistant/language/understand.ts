import type { CalendarDate } from '@home-equipment/data/dates';

import { findCode } from './codes';
import { commonNames, findNames, type Mention, type Names } from './names';
import { findPeriod, type Periods } from './period';
import { type Ranked, rankIntents } from './rank';
import { listOf, wordsOf } from './words';

export interface Clause {
  /** Spelled right, with a placeholder for each name. */
  words: string[];
  mentions: Mention[];
  /** Whether it asks or orders, and does not only give background. */
  asks: boolean;
  ranking: Ranked[];
}

export interface Understanding {
  /** The whole message, spelled right. */
  text: string;
  clauses: Clause[];
  /** All of it as one clause, for where no clause makes sense by itself. */
  whole: Clause;
  periods?: Periods;
  code?: string;
}

const MOST_CLAUSES = 8;
const OPENER =
  'how|what|when|where|which|who|why|is|are|was|do|does|did|has|have|can|could|should|will|would|am|any';
const SENTENCE_END = new RegExp(
  `[;!?\\n]+|(?<!\\b\\w)[.:](?:\\s+|$)|\\s[-–—]+\\s|,\\s*(?=(?:${OPENER})(?:['’]?s)?\\b|(?:i|we|please|get|order|book)\\b)`,
  'i',
);
/** A second question that runs on: "the dryer died is it under warranty". */
const RUN_ON = new RegExp(
  [
    / (?:and|but|so|also) (?=(?:how|what|when|where|which|who|is (?:it|there)|(?:do|should|can) i|can you|(?:does|has|did|was) it)\b)/,
    /(?<!^(?:how|what|when|where|which|who|why|is|should)\b.*) (?=(?:is it|what (?:do|should|can) i|who (?:do|should) i|should i|how do i)\b)/,
  ]
    .map(({ source }) => source)
    .join('|'),
);
const ASKS = new RegExp(
  `^(?:(?:and|also|so|hey|hi|ok) )*(?:${OPENER}|tell|show|list|give|get|order|book|schedule|send|request|find)\\b|\\b(?:need|want|please|wondering)\\b`,
);

/** Reads a message with this home's names. */
export function understand(
  typed: string,
  today: CalendarDate,
  homeNames: Names[],
): Understanding {
  const lists = [...homeNames, commonNames()];
  const isKnown = (word: string): boolean =>
    lists.some(({ vocabulary }) => vocabulary.has(word));
  const respell = (word: string): string =>
    isKnown(word)
      ? word
      : ([...lists]
          .reverse()
          .map(({ vocabulary }) => vocabulary.nearest(word))
          .find(Boolean) ?? word);
  const sentences = typed
    .split(SENTENCE_END)
    .map(sentence => wordsOf(sentence).map(respell).join(' '));

  let periods: Periods | undefined;
  function read(clause: string): Clause {
    const named = findNames(listOf(clause), lists);
    const priced = named.words
      .join(' ')
      .replace(/\$[\d.]+|\b\d+ (dollars|bucks)/g, 'MONEY');
    const { words, ...dated } = findPeriod(listOf(priced), today);
    periods ??= dated.periods;
    return {
      words,
      mentions: named.mentions,
      asks: ASKS.test(clause),
      ranking: rankIntents(words),
    };
  }
  const parts = sentences
    .flatMap(sentence => sentence.split(RUN_ON))
    .filter(Boolean)
    .slice(-MOST_CLAUSES);
  const clauses = parts.map(read);
  const whole = read(parts.join(' '));
  return {
    text: sentences.join('. '),
    clauses,
    whole,
    periods,
    code: findCode(whole.words, typed, isKnown),
  };
}
