import { findEquipmentTypes } from '@home-equipment/equipment-catalog';

import type { Home } from './home';
import type { Finding, Question, Topic } from './reply';
import { namedAssets, withoutNames } from './subject';
import { offerRequest, repairOrReplace, request } from './topics/advice';
import {
  age,
  identity,
  place,
  recalls,
  size,
  warranty,
} from './topics/details';
import { fault } from './topics/faults';
import { quotePages } from './topics/manuals';
import { describePart, namedParts, namesPart, parts } from './topics/parts';
import { due, history, spending } from './topics/upkeep';

const PART_WORDS = /\b(parts?|filters?|order|buy|spares?|merv)\b/;
const HOW_TO = /^how (do|can|should|to)\b|manual|instructions/;

/** The first that matches answers, so narrower wordings come first. */
const TOPICS: [RegExp, Topic][] = [
  [
    /\b(codes?|errors?|faults?|flash\w*|blink\w*)\b|\b(says|shows|showing|display\w*|reads)\b.*(\d|\bmean|\b[a-z]{2}\W*$)|\b[ef]-?\d{1,3}\b|does \w{2,4} mean/,
    fault,
  ],
  [/recall/, recalls],
  [
    /quote|estimate|\bbid\b|come (out|and|by|over)|\b(book|call|contact|send|hire)\b|technician|contractor|plumber|electrician|who (services|is my|is our)|request|how much (is|would|will|for) a new/,
    request,
  ],
  [
    /(repair|fix)\w* or |or (repair|fix|replace)|worth|too old|longer|life ?(span|expect|left)|years left|end of (its )?life|how long (will|do|does|should).* last|(time to|should (i|we)) (replace|get a new)/,
    repairOrReplace,
  ],
  [/warrant|guarantee|\bcover(ed|age)\b/, warranty],
  [/\bspen[dt]|\bcost|\bpaid\b|\bpay\b|expens|money|receipts?/, spending],
  [
    /how old|how many years|\bold\W*$|\bage[sd]?\b|oldest|newest|youngest|what year|\b(made|built|manufactured?|installed)\b|when.*\b(put in|install|buy|bought)\b|how long have/,
    age,
  ],
  [
    /\bdue\b|overdue|how often|coming up|upcoming|\bnext\b|reminder|schedule|need(s)? (to do|doing|attention)|to.?do list|when (should|do|must)/,
    due,
  ],
  [
    /history|\blog\b|\blast\b.*(servic|replac|chang|clean|flush|fix|repair|time|inspect|tune)|(last|latest|recent) (work|maint|visit)|serviced|worked on|when (was|did)|been done/,
    history,
  ],
  [
    /maintenance|upkeep|(need|have|time) to (flush|clean|change|drain|test|inspect|service)/,
    due,
  ],
  [PART_WORDS, parts],
  [
    /\bsize|how (big|large)|capacity|\btons?\b|tonnage|gallons?|btus?\b|\b(amps|kw)\b|cubic/,
    size,
  ],
  [
    /serial|model|brand|who makes|what kind|what (equipment|appliances|units)|\blist\b|do (i|we) (have|own)|tell me about/,
    identity,
  ],
  [/\bwhere\b|located|location/, place],
];

/** The unit's own age or cost would be a wrong answer to a question about one of its parts. */
const FOR_A_PART = new Map<Topic, Topic>([
  [age, history],
  [size, parts],
  [place, parts],
  [identity, parts],
  [
    repairOrReplace,
    async question => [...(await due(question)), ...(await parts(question))],
  ],
  [
    spending,
    async question => [
      { text: "I don't know what a single part costs." },
      ...(await parts(question)),
    ],
  ],
]);

export function toQuestion(
  asked: string,
  home: Home,
  earlierAssetIds: string[],
): Question {
  const text = asked.toLowerCase();
  let assets = namedAssets(text, home.assets);
  const refersBack =
    /\b(its?|that|this one)\b/.test(text) && !findEquipmentTypes(text).length;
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
  const { text, home, assets, namesAssets } = question;
  if (!assets.length)
    return [
      {
        text: 'This property has no equipment yet. Scan a nameplate, then ask me about it.',
      },
    ];

  const topic = TOPICS.find(([pattern]) => pattern.test(text))?.[1];
  const mentioned = await namedParts(question);
  const [absent] = namesAssets ? [] : findEquipmentTypes(text);
  // A water filter or a thermostat can be a unit or a part of one.
  if (
    absent &&
    !mentioned.some(({ part }) =>
      findEquipmentTypes(part.description).includes(absent),
    )
  )
    return [
      {
        text: `I don't know: this property has no ${absent.name.toLowerCase()} on record.`,
      },
    ];

  const isHowTo = HOW_TO.test(text) && topic !== fault;
  const pages =
    isHowTo || !topic
      ? await quotePages(
          question,
          withoutNames(text, namesAssets ? assets : []),
        )
      : [];
  if (pages.length) return pages;
  if (topic && namesPart(question, mentioned))
    return (FOR_A_PART.get(topic) ?? topic)({ ...question, isAboutPart: true });
  if (topic) return topic(question);

  if (mentioned.length && !isHowTo) return mentioned.map(describePart);
  const offers = namesAssets
    ? await Promise.all(
        assets.map(asset => offerRequest(home, asset, 'service')),
      )
    : [];
  return [
    {
      text: "I don't know that from this property's records and manuals. Ask me about a unit's age, size, warranty, parts, upkeep, costs or fault codes.",
    },
    ...offers.filter(offer => offer.request),
  ];
}
