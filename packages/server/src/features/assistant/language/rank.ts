import { countBy, groupBy, mapValues, once, sum, sumBy } from 'es-toolkit';
import MiniSearch from 'minisearch';

import type { Symptom } from '@home-equipment/equipment-catalog/first-checks';

import { QUESTION_EXAMPLES } from './examples';
import { SYMPTOM_EXAMPLES } from './symptom-examples';
import {
  FILLERS,
  GRAMMAR,
  isPlaceholder,
  listOf,
  phrasesIn,
  stemOf,
} from './words';

export type Intent = keyof typeof QUESTION_EXAMPLES | Symptom;

export interface Ranked {
  intent: Intent;
  /** From 0 to 1: how well the words suit the intent. */
  likeness: number;
  /** The words with a meaning that none of its examples has. */
  unexplained: string[];
}

export const EXAMPLES = Object.entries({
  ...QUESTION_EXAMPLES,
  ...SYMPTOM_EXAMPLES,
}).flatMap(([intent, text]) =>
  phrasesIn(text).map(phrase => ({
    intent: intent as Intent,
    words: listOf(phrase),
  })),
);

export const isSymptom = (intent: Intent): intent is Symptom =>
  intent in SYMPTOM_EXAMPLES;

/** The shares of an intent's nearness that its nearest examples give. */
const SHARES = [0.6, 0.25, 0.15];
const PAIR_WEIGHT = 0.55;
/** A word that no example has makes every example less like the message. */
const STRANGE_WEIGHT = 0.5;

const isPair = (term: string): boolean => term.includes('+');

/** Single words, and pairs for their order: "how long", "not drain". */
function termsOf(words: string[]): string[] {
  // Stemming would lose the tense of "who fixed it".
  const stems = listOf(
    words.join(' ').replace(/\bwho (?=(last )?\w+ed\b)/, 'who did '),
  )
    .filter(word => !FILLERS.has(word))
    .map(stemOf);
  return [
    ...new Set([
      ...stems,
      ...stems.slice(1).map((stem, at) => `${stems[at]}+${stem}`),
    ]),
  ];
}

interface TermUse {
  weight: number;
  /** The share of its examples that each intent has. */
  shares: Partial<Record<Intent, number>>;
}

/** A term counts for more, the fewer intents share it and the more examples vouch for that. */
function useOf(term: string, intents: Intent[]): TermUse {
  const shares = mapValues(
    countBy(intents, intent => intent),
    count => count / intents.length,
  );
  const purity = sumBy(Object.values(shares), share => share ** 2);
  const support = intents.length / (intents.length + 1);
  return {
    shares,
    weight: purity ** 0.4 * support * (isPair(term) ? PAIR_WEIGHT : 1),
  };
}

const model = once(() => {
  const examples = EXAMPLES.map(({ intent, words }, id) => ({
    id,
    intent,
    terms: termsOf(words),
  }));
  const intentsOf = new Map<string, Intent[]>();
  for (const { intent, terms } of examples)
    for (const term of terms)
      intentsOf.set(term, [...(intentsOf.get(term) ?? []), intent]);
  const uses = new Map(
    [...intentsOf].map(([term, intents]) => [term, useOf(term, intents)]),
  );
  const index = new MiniSearch({
    fields: ['terms'],
    tokenize: text => text.split(','),
    processTerm: term => term,
  });
  index.addAll(examples);
  const massOf = (terms: string[]): number =>
    sumBy(
      terms,
      term =>
        (uses.get(term)?.weight ?? (isPair(term) ? 0 : STRANGE_WEIGHT)) ** 2,
    );
  return {
    index,
    uses,
    massOf,
    examples: examples.map(({ intent, terms }) => ({
      intent,
      mass: massOf(terms),
    })),
  };
});

/** The intents that suit the words, best first: half by their nearest examples, and half by each term's vote. */
export function rankIntents(words: string[]): Ranked[] {
  const { index, uses, massOf, examples } = model();
  const terms = termsOf(words);
  const mass = massOf(terms);
  const meaningful = words.filter(
    word =>
      !isPlaceholder(word) &&
      !FILLERS.has(word) &&
      !GRAMMAR.has(stemOf(word)) &&
      !/\d/.test(word),
  );
  const hits = index.search(terms.join()).map(hit => {
    const example = examples[hit.id] as (typeof examples)[number];
    return {
      intent: example.intent,
      cosine: massOf(hit.terms) / Math.sqrt(mass * example.mass),
    };
  });
  hits.sort((a, b) => b.cosine - a.cosine);
  return (
    Object.entries(groupBy(hits, hit => hit.intent)) as [Intent, typeof hits][]
  )
    .flatMap(([intent, nearest]) => {
      const shareOf = (term: string): number =>
        uses.get(term)?.shares[intent] ?? 0;
      const unexplained = meaningful.filter(word => !shareOf(stemOf(word)));
      // "How deep is it" has the shape of "how old is it", and none of its meaning.
      if (unexplained.length && unexplained.length === meaningful.length)
        return [];
      const nearness = sum(
        SHARES.map((share, at) => share * (nearest[at]?.cosine ?? 0)),
      );
      const vote = sumBy(terms, term => massOf([term]) * shareOf(term)) / mass;
      // An example that is all but the same settles it, so that adding one mends a misreading.
      const sameness = (nearest[0]?.cosine ?? 0) ** 20;
      return {
        intent,
        likeness: Math.max((nearness + vote) / 2, sameness),
        unexplained,
      };
    })
    .sort((a, b) => b.likeness - a.likeness);
}
