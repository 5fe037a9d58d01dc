import { once } from 'es-toolkit';

import type { HomeModule } from '@home-equipment/data/modules';

import type { EquipmentTypeFact, SerialKind } from './facts/shapes';
import { TYPE_FACTS } from './facts/types';
import { findPhrases, type Phrase, toPhrase } from './phrases';

export interface EquipmentType extends EquipmentTypeFact {
  plateKeywords: string[];
  synonyms: string[];
}

/** A type, or its id, its name or free text that names it. */
export type TypeQuery = EquipmentType | string | null | undefined;

const RUN_ON_FROM = 9;

export const MODULE_SERIAL_KINDS: Partial<Record<HomeModule, SerialKind>> = {
  hvac: 'hvac',
  appliances: 'appliance',
  pool_spa: 'pool',
};

export const EQUIPMENT_TYPES: EquipmentType[] = TYPE_FACTS.map(fact => ({
  plateKeywords: [],
  synonyms: [],
  serialKind: MODULE_SERIAL_KINDS[fact.module],
  ...fact,
}));

const typesByIdOrName = once(
  () =>
    new Map(
      EQUIPMENT_TYPES.flatMap(type => [
        [type.id, type] as const,
        [type.name, type] as const,
      ]),
    ),
);

function phrasesOf(
  wordsOf: (type: EquipmentType) => string[],
  runOnFrom?: number,
): Phrase<EquipmentType>[] {
  return EQUIPMENT_TYPES.flatMap(type =>
    [type.name, ...wordsOf(type)].map(text => toPhrase(text, type, runOnFrom)),
  );
}

const platePhrases = once(() =>
  phrasesOf(type => type.plateKeywords, RUN_ON_FROM),
);
const everydayPhrases = once(() =>
  phrasesOf(type => [...type.plateKeywords, ...type.synonyms]),
);

/** Every type that everyday text names, the most specific wording first. */
export function findEquipmentTypes(text: string): EquipmentType[] {
  return [
    ...new Set(
      findPhrases(text, everydayPhrases()).map(phrase => phrase.meaning),
    ),
  ];
}

/** The type that an asset's free-text `systemType`, or a name such as "Upstairs A/C", stands for. */
export function findEquipmentType(query: TypeQuery): EquipmentType | undefined {
  if (typeof query !== 'string') return query ?? undefined;
  return typesByIdOrName().get(query) ?? findEquipmentTypes(query)[0];
}

export interface TypeMention {
  type: EquipmentType;
  /** The catalogue's wording that was found. One short word, such as "range", is weak evidence. */
  keyword: string;
}

/** The types that a plate's text names, the longest wording first. */
export function findTypesInPlateText(text: string): TypeMention[] {
  return findPhrases(text, platePhrases()).map(phrase => ({
    type: phrase.meaning,
    keyword: phrase.text,
  }));
}

/** The ids of a type and of the broader types that it is a variant of, narrowest first. */
export function typeLineage(query: TypeQuery): string[] {
  const type = findEquipmentType(query);
  return type ? [type.id, ...typeLineage(type.variantOf)] : [];
}
