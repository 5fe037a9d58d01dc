// Turns a message into the questions that it asks.
import { uniqBy } from 'es-toolkit';

import type { ChatMessage } from '@home-equipment/data/entities/chat-message';
import type { Partner } from '@home-equipment/data/entities/partner';
import type { Symptom } from '@home-equipment/equipment-catalog/first-checks';

import type { Home } from './home';
import { type Mention, partnerNames } from './language/names';
import { type Intent, isSymptom, type Ranked } from './language/rank';
import { subjectOf } from './language/subject';
import {
  type Clause,
  understand,
  type Understanding,
} from './language/understand';
import { FILLERS, isPlaceholder, wordsOf } from './language/words';
import type { Question } from './reply';

export interface Asked {
  intent: Intent;
  /** For a symptom: its likely readings, best first. */
  symptoms: Symptom[];
  question: Question;
  /** It is left out where it has no answer. */
  isSecondGuess?: boolean;
}

/** The exchange before this message. */
export type Earlier = Partial<Record<ChatMessage['role'], ChatMessage>>;

/** Likenesses to the examples: below the first a clause is not understood, and below the second it may not be. */
const LEAST = 0.2;
const SURE = 0.45;
/** Shares of the best likeness: a symptom this near may suit the unit better, and a tied question is answered too. */
const NEARLY = 0.7;
const TIED = 0.9;
const MOST_QUESTIONS = 3;
const NEVER_GUESSED: Intent[] = [
  'aside',
  'unknown',
  'help',
  'change',
  'summary',
  'inventory',
  'fault',
  'broken',
  'requests',
];
const ASKED_OF_TROUBLE: Intent[] = ['outlook', 'warranty', 'partner'];
/** "What about the dryer?" */
const ASKS_AGAIN =
  /^(and|(and )?(what|how) about|same for) (for )?(the |my |our )?(UNIT|WHEN|PART)$/;
const COOLERS = ['air-conditioner', 'heat-pump'];
const BLOWERS = ['furnace', 'oil-furnace', 'electric-furnace', 'air-handler'];

/** A clause's intents that are about as likely as the best, best first. */
function readingsOf({ ranking, words }: Clause): Ranked[] {
  const namesThing = words.includes('UNIT') || words.includes('PART');
  const mayBeOfParts = /PART|\b(parts?|order|buy|spare|fits?|wear)\b/.test(
    words.join(' '),
  );
  const ranked = ranking.filter(
    ({ intent }) =>
      (intent !== 'aside' || !namesThing) &&
      (intent !== 'parts' || mayBeOfParts),
  );
  const best = ranked[0]?.likeness ?? 0;
  const near = ranked.filter(({ likeness }) => likeness >= best * NEARLY);
  const isInDoubt =
    best < SURE &&
    ranked.some(
      ({ intent, likeness }) => intent === 'unknown' && likeness >= best * 0.8,
    );
  if (best < LEAST || isInDoubt) return [];
  // Replacing the unit itself is no task.
  const replacesUnit =
    !words.includes('PART') &&
    /replac\w* (the |my |our )?(UNIT|it)( WHEN)?$|UNIT (\w+ ){0,3}replac\w*( WHEN)?$/.test(
      words.join(' '),
    );
  return near.map(one =>
    replacesUnit && ['due', 'overdue'].includes(one.intent)
      ? { ...one, intent: 'outlook' }
      : one,
  );
}

const intentOf = (clause: Clause): Intent =>
  readingsOf(clause)[0]?.intent ?? 'unknown';
const likenessOf = (clause: Clause): number =>
  readingsOf(clause)[0]?.likeness ?? 0;

function partnersIn(
  mentions: Mention[],
  all: Partner[],
): Partner[] | undefined {
  const found = mentions.flatMap(({ name }): Partner[][] => {
    if (name.kind === 'partner') return [name.partners];
    if (name.kind !== 'trade' || !name.beginnings.length) return [];
    return [
      all.filter(({ trade, name: title }) =>
        wordsOf(`${trade} ${title}`).some(word =>
          name.beginnings.some(start => word.startsWith(start)),
        ),
      ),
    ];
  });
  return found.length ? [...new Set(found.flat())] : undefined;
}

/** What a clause does not name itself, it takes from the rest of the message, and then from the last answer. */
function questionOf(
  clause: Clause,
  { clauses, periods, code }: Understanding,
  home: Home,
  earlier: Earlier,
): Question {
  const everything = clauses.flatMap(({ mentions }) => mentions);
  const allWords = clauses.flatMap(({ words }) => words);
  const text = clause.words.join(' ');
  const namesUnit = clause.words.includes('UNIT');
  const isWholeHome =
    /\b((any|every)thing|all|which (appliance|one)s?)\b/.test(text) &&
    !namesUnit;
  const subject =
    namesUnit || isWholeHome
      ? subjectOf(clause.mentions, namesUnit ? allWords : [], home.units)
      : subjectOf(everything, allWords, home.units);
  const [part] = [...clause.mentions, ...(namesUnit ? [] : everything)].flatMap(
    ({ name, said }) =>
      name.kind === 'part' ? { said, words: name.words } : [],
  );

  let { assets } = subject;
  const [lastId, otherId] = earlier.assistant?.citedAssetIds ?? [];
  const last = otherId ? undefined : home.assetOf(lastId ?? null);
  if (
    last &&
    !assets.length &&
    !subject.missing &&
    !isWholeHome &&
    /\b(its?|that|this one|them)\b|^and\b/.test(text)
  )
    assets = [last];
  // Central air breathes through the furnace's filter.
  if (
    part?.words.includes('filter') &&
    assets.length &&
    assets.every(({ typeKey }) => COOLERS.includes(typeKey ?? ''))
  ) {
    const blowers = home.units.ofTypes(BLOWERS);
    const near = blowers.filter(({ place }) =>
      assets.some(asset => asset.place === place),
    );
    assets = [...assets, ...(near.length ? near : blowers)];
  }
  return {
    text,
    unexplained:
      readingsOf(clause)[0]?.unexplained ??
      clause.words.filter(word => !isPlaceholder(word)),
    home,
    assets: assets.length ? assets : home.assets,
    namesAssets: assets.length > 0,
    missing: subject.missing,
    part,
    partners: partnersIn(clause.mentions, home.partners),
    periods: clause.words.includes('WHEN') ? periods : undefined,
    code,
  };
}

/** The clauses to answer: the trouble that it describes and what it asks, else the best understood. */
function chosenOf({ clauses, whole }: Understanding): Clause[] {
  const telling = clauses.filter(clause => intentOf(clause) !== 'aside');
  const likeliestFirst = [...telling].sort(
    (a, b) => likenessOf(b) - likenessOf(a),
  );
  const troubles = likeliestFirst.filter(clause => isSymptom(intentOf(clause)));
  const trouble =
    troubles.find(clause => intentOf(clause) !== 'broken') ?? troubles[0];
  const asking = telling.filter(
    clause => clause.asks && !troubles.includes(clause),
  );
  // "What was it?" leans on the clause before it.
  const understood = asking.filter(
    clause =>
      intentOf(clause) !== 'unknown' &&
      (clause.mentions.length ||
        likenessOf(clause) >= SURE ||
        clauses.length === 1),
  );
  if (trouble) {
    // "It died, is it under warranty?" needs no checks, unless they are asked for too.
    const isOnlyContext =
      understood.length &&
      intentOf(trouble) === 'broken' &&
      telling.length === clauses.length;
    return isOnlyContext
      ? understood
      : [trouble, ...understood.filter(clause => intentOf(clause) !== 'howTo')];
  }
  if (understood.length) return understood;
  const refused = asking.find(
    clause => clause.mentions.length || likenessOf(clause) >= SURE,
  );
  const [best] = likeliestFirst;
  return [
    refused ??
      (best && !asking.length && likenessOf(best) > likenessOf(whole)
        ? best
        : whole),
  ];
}

function askedIn(clause: Clause, question: Question): Asked[] {
  const readings = readingsOf(clause);
  const [best, ...others] = readings;
  const symptoms = readings.map(({ intent }) => intent).filter(isSymptom);
  const isGreeting = clause.words.every(word => FILLERS.has(word));
  if (!best)
    return [{ intent: isGreeting ? 'help' : 'unknown', symptoms, question }];
  // Trouble and a question about it often share one clause: "is it worth fixing, it will not heat".
  const second = others.find(({ intent, likeness }) =>
    isSymptom(best.intent)
      ? ASKED_OF_TROUBLE.includes(intent)
      : likeness >= best.likeness * TIED &&
        !NEVER_GUESSED.includes(intent) &&
        (question.namesAssets || intent !== 'purchase'),
  );
  const isGuessing =
    second && (isSymptom(best.intent) || !NEVER_GUESSED.includes(best.intent));
  return [
    { intent: best.intent, symptoms, question },
    ...(isGuessing
      ? [{ intent: second.intent, symptoms, question, isSecondGuess: true }]
      : []),
  ];
}

export function readMessage(
  typed: string,
  home: Home,
  earlier: Earlier,
): { text: string; asked: Asked[] } {
  const names = [home.units, partnerNames(home.partners), home.partNames];
  const message = understand(typed, home.today, names);
  const { whole, code } = message;
  const overall = questionOf(whole, message, home, earlier);
  const chosen = chosenOf(message);
  let asked = chosen.flatMap(clause =>
    askedIn(clause, questionOf(clause, message, home, earlier)),
  );

  if (earlier.user && ASKS_AGAIN.test(overall.text)) {
    const before = understand(earlier.user.text, home.today, names);
    asked = chosenOf(before).flatMap(clause => {
      const then = questionOf(clause, before, home, earlier);
      const unit = whole.words.includes('UNIT') ? overall : then;
      return askedIn(clause, {
        ...unit,
        text: then.text,
        part: overall.part ?? then.part,
        periods: overall.periods ?? then.periods,
      });
    });
  }
  if (code) {
    const others = asked.filter(
      ({ intent, isSecondGuess }) =>
        !isSecondGuess &&
        !isSymptom(intent) &&
        ![...NEVER_GUESSED, 'howTo'].includes(intent),
    );
    const isAlso =
      message.clauses.length > 1 &&
      chosen.every(clause => clause.asks && likenessOf(clause) >= SURE);
    // The number in "show the last 10 repairs" is no code.
    const isCount =
      /^\d+$/.test(code) &&
      others.length > 0 &&
      message.clauses.length === 1 &&
      likenessOf(whole) >= SURE;
    if (!isCount)
      asked = [
        { intent: 'fault', symptoms: [], question: overall },
        ...(isAlso ? others : []),
      ];
  }
  const distinct = uniqBy(
    asked,
    ({ intent, question }) => `${intent} ${question.assets[0]?.id}`,
  );
  return { text: message.text, asked: distinct.slice(0, MOST_QUESTIONS) };
}
