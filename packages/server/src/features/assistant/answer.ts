import { GAS_CAUTION, hazardsIn } from '@home-equipment/data/rules/safety';
import type { Symptom } from '@home-equipment/equipment-catalog/first-checks';

import type { Home } from './home';
import { commonNames } from './language/names';
import { type Intent, isSymptom } from './language/rank';
import { stemOf, stemsOf } from './language/words';
import { type Asked, type Earlier, readMessage } from './questions';
import type { Finding, Question, Topic } from './reply';
import { attention, outlook, summary } from './topics/advice';
import { recalls, warranty } from './topics/cover';
import {
  age,
  identity,
  inventory,
  notes,
  place,
  purchase,
  size,
} from './topics/details';
import { fault } from './topics/faults';
import { history } from './topics/history';
import { quotePages } from './topics/manuals';
import { tellingWords } from './topics/matching';
import { documents, spending } from './topics/money';
import { parts } from './topics/parts';
import {
  offerIfLinked,
  partner,
  quote,
  requests,
  visit,
} from './topics/people';
import { firstChecks } from './topics/symptoms';
import { due, howTo, overdue } from './topics/upkeep';

const SUBJECTS =
  "a unit's age, warranty, parts, upkeep, history or costs, a fault code, or what is wrong with it";
const ASKS_COST = /much|cost|pay|paid|price/;
const says =
  (text: string): Topic =>
  () => [{ text }];

const TOPICS: Record<Exclude<Intent, Symptom>, Topic> = {
  age,
  purchase: question =>
    !question.namesAssets && ASKS_COST.test(question.text)
      ? spending(question)
      : purchase(question),
  size,
  identity,
  summary,
  place,
  inventory,
  warranty,
  recalls,
  parts,
  due,
  overdue,
  attention,
  history,
  spending,
  documents,
  partner,
  visit,
  quote,
  requests,
  outlook,
  howTo,
  fault,
  change: says(
    "I can't change anything from here. Log work and edit tasks on the unit's card, or mark a task done in Reminders.",
  ),
  help: says(
    `I answer from this property's records, and I am not a licensed technician. Ask me about ${SUBJECTS}.`,
  ),
  aside: () => [],
  unknown: () => [],
};

/** The unit's own age or size would be a wrong answer to a question about one of its parts. */
const FOR_A_PART: Partial<Record<Intent, Topic>> = {
  age: history,
  purchase: question =>
    ASKS_COST.test(question.text) ||
    /\b(where|buy|bought)\b/.test(question.text)
      ? spending(question)
      : history(question),
  size: parts,
  identity: parts,
  summary: parts,
  inventory: parts,
  outlook: due,
  place: () => [],
};

/** Whether it asks about a thing that neither the home nor the answer has: "how old is the trampoline". */
function isAboutSomethingElse(
  { text, unexplained }: Question,
  findings: Finding[],
): boolean {
  if (!unexplained.length || /UNIT|PART|PRO|PLACE|\bit\b/.test(text))
    return false;
  const answered = stemsOf(findings.map(finding => finding.text).join(' '));
  const things = [
    ...text.matchAll(/\b(?:the|my|our|an?|at)(?= (\w+)(?: (\w+))?)/g),
  ].flatMap(([, first, second]) => [first, second]);
  return (
    unexplained.some(
      word =>
        things.includes(word) &&
        !answered.has(stemOf(word)) &&
        !commonNames().vocabulary.has(word),
    ) || unexplained.length > 2
  );
}

async function admitIgnorance(question: Question): Promise<Finding[]> {
  const { home, assets, namesAssets, missing } = question;
  if (missing)
    return [
      { text: `I don't know: this property has no ${missing.said} on record.` },
    ];
  const wanted = tellingWords(question).map(stemOf);
  const noted = assets.filter(({ notes: text }) => {
    const stems = text && stemsOf(text);
    return (
      stems && wanted.filter(stem => stems.has(stem)).length * 2 > wanted.length
    );
  });
  const quotes = [
    ...(await notes({ ...question, assets: noted })),
    ...(await quotePages(question)),
  ];
  if (quotes.length) return quotes;
  return [
    {
      text: `I don't know that from this property's records and manuals. Ask me about ${SUBJECTS}.`,
    },
    ...(namesAssets ? assets.slice(0, 1) : []).flatMap(asset =>
      offerIfLinked(home, asset, 'service'),
    ),
  ];
}

async function answerOne({
  intent,
  symptoms,
  question,
  isSecondGuess,
}: Asked): Promise<Finding[]> {
  let findings: Finding[] = [];
  if (isSymptom(intent)) findings = await firstChecks(question, symptoms);
  else if (!question.missing || intent === 'change') {
    findings = await ((question.part && FOR_A_PART[intent]) || TOPICS[intent])(
      question,
    );
    if (intent !== 'fault' && isAboutSomethingElse(question, findings))
      findings = [];
  }
  return findings.length || isSecondGuess ? findings : admitIgnorance(question);
}

export interface Answer {
  findings: Finding[];
  /** What a language model may be told about. Absent where the answer holds safety steps, which are never reworded. */
  question?: Question;
}

/** Answers from the records, the catalogue and the documents, with no language model. */
export async function findAnswer(
  typed: string,
  home: Home,
  earlier: Earlier = {},
): Promise<Answer> {
  const { text, asked } = readMessage(typed, home, earlier);
  const hazards = hazardsIn(typed).length ? hazardsIn(typed) : hazardsIn(text);
  const dangers = hazards
    .filter(({ kind }) => kind !== 'water')
    .map(({ steps }) => ({ text: steps }));
  const answers = home.assets.length
    ? await Promise.all(asked.map(answerOne))
    : [
        [
          {
            text: 'This property has no equipment yet. Scan a nameplate, then ask me about it.',
          },
        ],
      ];

  if (dangers.length) {
    // Only an alarm that merely chirps, or hot water that smells, has a harmless reading worth adding.
    const harmless = asked.findIndex(
      ({ intent }) =>
        intent === 'chirp' ||
        (intent === 'smell' && /\b(hot|the|tap) water(?! heater)/.test(text)),
    );
    const offers = asked
      .flatMap(({ question }) =>
        question.namesAssets ? question.assets.slice(0, 1) : [],
      )
      .flatMap(asset => offerIfLinked(home, asset, 'service'));
    return { findings: [...dangers, ...(answers[harmless] ?? offers)] };
  }
  if (asked.some(({ intent }) => intent === 'leak')) {
    const mayUseGas = asked.some(({ question }) =>
      question.assets.some(({ typeKey }) =>
        /^(?!electric|heat-pump).*(gas|water-heater|furnace|boiler)/.test(
          typeKey ?? '',
        ),
      ),
    );
    return {
      findings: [
        ...answers.flat(),
        ...(mayUseGas ? [{ text: GAS_CAUTION }] : []),
      ],
    };
  }
  if (hazards.length)
    return {
      findings: [
        ...hazards.map(({ steps }) => ({ text: steps })),
        ...answers.flat(),
      ],
    };
  const findings = answers.flat();
  return {
    findings: findings.length
      ? findings
      : [{ text: `Ask me about ${SUBJECTS}.` }],
    question: asked[0]?.question,
  };
}
