// Finds the units, places, parts and partners that a message names.
import { memoize, once } from 'es-toolkit';

import { type Asset, UNKNOWN } from '@home-equipment/data/entities/asset';
import type { Part } from '@home-equipment/data/entities/part';
import type { Partner } from '@home-equipment/data/entities/partner';
import {
  EQUIPMENT_TYPES,
  type EquipmentType,
  findEquipmentType,
  partTemplate,
  typeLineage,
} from '@home-equipment/equipment-catalog';

import { pacer } from '../../../give-way';

import {
  ANY_TRADE,
  HINTS,
  LOOSE_NAMES,
  PART_NAMES,
  ROOMS,
  TRADES,
} from './everyday-names';
import { PERIOD_WORDS } from './period';
import { EXAMPLES } from './rank';
import { type Vocabulary, vocabularyOf } from './spelling';
import { FILLERS, GRAMMAR, listOf, stemOf, wordsOf } from './words';

export type Name =
  | { kind: 'type'; typeIds: string[] }
  /** `label`: a unit's own name, model or serial. */
  | { kind: 'label' | 'brand' | 'place'; assets: Asset[] }
  | { kind: 'part'; words: string[] }
  | { kind: 'partner'; partners: Partner[] }
  | { kind: 'trade'; beginnings: string[] };

export interface Names {
  byKey: Map<string, Name>;
  vocabulary: Vocabulary;
}

const PLACEHOLDERS: Record<Name['kind'], string> = {
  type: 'UNIT',
  label: 'UNIT',
  brand: 'UNIT',
  place: 'PLACE',
  part: 'PART',
  partner: 'PRO',
  trade: 'PRO',
};
const LONGEST_NAME = 6;

/** Spacing and plurals do not matter: "dish washers". */
const keyOf = (words: string[]): string =>
  words.join('').replace(/(?<=...)s$/, '');

export function typeOf(asset: Asset): EquipmentType | undefined {
  return (
    findEquipmentType(asset.typeKey) ??
    findEquipmentType(asset.systemType) ??
    findEquipmentType(asset.name)
  );
}

function namesOf(
  entries: [phrase: string, name: Name][],
  otherWords: string[] = [],
): Names {
  const split = entries.map(
    ([phrase, name]) => [wordsOf(phrase), name] as const,
  );
  return {
    // The first entry for a phrase wins.
    byKey: new Map(
      split.map(([words, name]) => [keyOf(words), name] as const).reverse(),
    ),
    vocabulary: vocabularyOf([
      ...split.flatMap(([words]) => words),
      ...otherWords,
    ]),
  };
}

/** What any home may name, and every word that the examples use. */
export const commonNames = once((): Names => {
  const typeNames = EQUIPMENT_TYPES.flatMap(
    ({ id, name, plateKeywords, synonyms }) =>
      [name, ...plateKeywords, ...synonyms].map(
        (phrase): [string, string[]] => [phrase, [id]],
      ),
  );
  const slotNames = new Set(
    EQUIPMENT_TYPES.flatMap(type => partTemplate(type).map(({ name }) => name)),
  );
  return namesOf(
    [
      ...[...typeNames, ...LOOSE_NAMES].map(
        ([phrase, typeIds]): [string, Name] => [
          phrase,
          { kind: 'type', typeIds },
        ],
      ),
      ...[
        ...PART_NAMES,
        ...[...slotNames].map(name => [name, wordsOf(name)] as const),
      ].map(([phrase, words]): [string, Name] => [
        phrase,
        { kind: 'part', words },
      ]),
      ...[
        ...TRADES,
        ...ANY_TRADE.map(phrase => [phrase, [] as string[]] as const),
      ].map(([phrase, beginnings]): [string, Name] => [
        phrase,
        { kind: 'trade', beginnings },
      ]),
      ...ROOMS.map((room): [string, Name] => [
        room,
        { kind: 'place', assets: [] },
      ]),
      // An ice maker is nearly always a refrigerator's, which the hints find.
    ].filter(([phrase]) => !/^ice maker$/i.test(phrase)),
    [
      ...EXAMPLES.flatMap(({ words }) => words),
      ...HINTS.flatMap(([phrase]) => listOf(phrase)),
      ...FILLERS,
      ...PERIOD_WORDS,
    ],
  );
});

export interface UnitNames extends Names {
  ofTypes(typeIds: string[]): Asset[];
}

export async function unitNames(assets: Asset[]): Promise<UnitNames> {
  const pace = pacer();
  const common = commonNames();
  const found = new Map<string, Name & { assets: Asset[] }>();
  const byType = new Map<string, Asset[]>();
  const plain = memoize((text: string) => {
    const words = text === UNKNOWN ? [] : wordsOf(text);
    const kind = common.byKey.get(keyOf(words))?.kind;
    // A unit named "Furnace" must not hide the other furnaces, nor one named "It" a question's words.
    const isGrammar = words.every(
      word => FILLERS.has(word) || GRAMMAR.has(stemOf(word)),
    );
    return isGrammar || (kind && kind !== 'place') ? '' : words.join(' ');
  });
  const placesIn = memoize((place: string) => [
    ...new Set(
      [
        place,
        ...place.split(','),
        ...ROOMS.filter(room =>
          ` ${wordsOf(place).join(' ')} `.includes(` ${room} `),
        ),
      ].map(plain),
    ),
  ]);
  const lineages = new Map<string, string[]>();
  for (const asset of assets) {
    await pace();
    const add = (kind: 'label' | 'brand' | 'place', phrase: string): void => {
      if (phrase.length < 2) return;
      const name = found.get(phrase) ?? { kind, assets: [] };
      if (name.assets.at(-1) !== asset) name.assets.push(asset);
      found.set(phrase, name);
    };
    const typeText = `${asset.typeKey} ${asset.systemType} ${asset.systemType ? '' : asset.name}`;
    const lineage = lineages.get(typeText) ?? typeLineage(typeOf(asset));
    lineages.set(typeText, lineage);
    for (const id of lineage)
      (byType.get(id) ?? byType.set(id, []).get(id))?.push(asset);
    add('brand', plain(asset.brand));
    for (const place of placesIn(asset.place)) add('place', place);
    for (const label of [asset.name, asset.systemType])
      add('label', plain(label));
    for (const number of [asset.model, asset.serial])
      if (number.length > 3) add('label', plain(number));
  }
  const names = namesOf([...found]);
  await pace();
  return {
    ...names,
    ofTypes: typeIds => [
      ...new Set(typeIds.flatMap(id => byType.get(id) ?? [])),
    ],
  };
}

/** A partner also goes by the first word of its name, unless that is an everyday word. */
export function partnerNames(partners: Partner[]): Names {
  return namesOf(
    partners.flatMap(partner => {
      const words = wordsOf(partner.name);
      const [first = ''] = words;
      const isDistinct =
        first.length > 2 && !commonNames().vocabulary.has(first);
      return [
        partner.name,
        ...(words.length > 2 ? [words.slice(0, 2).join(' ')] : []),
        ...(isDistinct ? [first] : []),
      ].map((phrase): [string, Name] => [
        phrase,
        { kind: 'partner', partners: [partner] },
      ]);
    }),
  );
}

export function partNames(parts: Part[]): Names {
  const phrases = new Set(
    parts.flatMap(({ description, partNumber }) => [description, partNumber]),
  );
  return namesOf(
    [...phrases]
      .filter(
        phrase =>
          phrase.length > 3 && !commonNames().byKey.has(keyOf(wordsOf(phrase))),
      )
      .map(phrase => [phrase, { kind: 'part', words: wordsOf(phrase) }]),
  );
}

export interface Mention {
  name: Name;
  said: string;
  /** Mentions that stand side by side share a run: "LG washer". */
  run: number;
}

/** The longest names in the words, and the words with a placeholder for each. Earlier lists win a tie. */
export function findNames(
  words: string[],
  lists: Names[],
): { words: string[]; mentions: Mention[] } {
  const masked: string[] = [];
  const mentions: Mention[] = [];
  for (let at = 0; at < words.length;) {
    let length = Math.min(LONGEST_NAME, words.length - at);
    let name: Name | undefined;
    for (; length && !name; length--) {
      const key = keyOf(words.slice(at, at + length));
      name = lists.map(({ byKey }) => byKey.get(key)).find(Boolean);
    }
    const said = words.slice(at, (at += length + 1)).join(' ');
    if (said === 'room' && masked.at(-1) === 'PLACE') continue;
    const word = name ? PLACEHOLDERS[name.kind] : said;
    // "The basement LG washer" is one unit.
    if (word === 'UNIT' && masked.at(-1) === 'PLACE') masked.pop();
    if (!name || masked.at(-1) !== word) masked.push(word);
    if (name) mentions.push({ name, said, run: masked.length });
  }
  return { words: masked, mentions };
}
