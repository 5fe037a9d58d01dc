import { findEquipmentTypes } from '@home-equipment/equipment-catalog';

import type { Home } from './home';
import { intentsOf, isAccountedFor } from './intent';
import type { Finding, Question, Topic } from './reply';
import { askedIn, namedAssets } from './subject';
import { offerRequest, repairOrReplace } from './topics/advice';
import { age, identity, size } from './topics/details';
import { fault } from './topics/faults';
import { quotePages } from './topics/manuals';
import { namedParts, parts } from './topics/parts';
import { due, history } from './topics/upkeep';

const HOW_TO = /\bhow (do|can|should|would|to)\b|\bwhy\b|manual|instructions/;
const UNSURE =
  "I don't know if this answers it, but it is the closest on record:";

/** The unit's own age or size would be a wrong answer to a question about one of its parts. */
const FOR_A_PART = new Map<Topic, Topic>([
  [age, history],
  [size, parts],
  [identity, parts],
  [
    repairOrReplace,
    async question => [...(await due(question)), ...(await parts(question))],
  ],
]);

export function toQuestion(
  asked: string,
  home: Home,
  earlierAssetIds: string[],
): Question {
  const text = asked.toLowerCase().replaceAll('’', "'");
  let assets = namedAssets(text, home.assets);
  const refersBack =
    /\b(its?|that|this one)\b/.test(text) &&
    !/\b((any|every|some)thing|all|which)\b/.test(text) &&
    !findEquipmentTypes(text).length;
  if (!assets.length && refersBack && earlierAssetIds.length === 1)
    assets = home.assets.filter(({ id }) => earlierAssetIds.includes(id));
  return {
    text,
    home,
    assets: assets.length ? assets : home.assets,
    namesAssets: assets.length > 0,
  };
}

/** Answers from the records, the catalogue and the documents, with no language model. */
export async function findAnswer(question: Question): Promise<Finding[]> {
  const { text, assets, namesAssets } = question;
  if (!assets.length)
    return [
      {
        text: 'This property has no equipment yet. Scan a nameplate, then ask me about it.',
      },
    ];

  const mentioned = await namedParts(question);
  const [absent] = namesAssets ? [] : findEquipmentTypes(text);
  // A water filter or a thermostat can be a unit or a part of one.
  if (
    absent &&
    !mentioned.some(name => findEquipmentTypes(name).includes(absent))
  )
    return [
      {
        text: `I don't know: this property has no ${absent.name.toLowerCase()} on record.`,
      },
    ];

  const [partName] = mentioned;
  const intents = intentsOf({ ...question, partName });
  const topics = new Set(
    intents.map(({ topic }) => (partName && FOR_A_PART.get(topic)) || topic),
  );
  const findings = (
    await Promise.all(
      [...topics].map(topic => topic({ ...question, partName })),
    )
  ).flat();
  const isSure =
    (topics.has(fault) || !HOW_TO.test(text)) &&
    intents.every(intent => isAccountedFor(intent, question, findings));
  if (findings.length && isSure) return findings;

  const pages = await quotePages(question, askedIn(question));
  if (pages.length) return pages;
  if (!findings.length) return admitIgnorance(question);
  return findings[0]?.text.startsWith("I don't know")
    ? findings
    : [{ text: UNSURE }, ...findings];
}

async function admitIgnorance({
  home,
  assets,
  namesAssets,
}: Question): Promise<Finding[]> {
  const offers = await Promise.all(
    (namesAssets ? assets : []).map(asset =>
      offerRequest(home, asset, 'service'),
    ),
  );
  return [
    {
      text: "I don't know that from this property's records and manuals. Ask me about a unit's age, size, warranty, parts, upkeep, costs or fault codes.",
    },
    ...offers.filter(offer => offer.request),
  ];
}
