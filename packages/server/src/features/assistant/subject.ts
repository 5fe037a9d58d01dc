import { type Asset, UNKNOWN } from '@home-equipment/data/entities/asset';
import {
  type EquipmentType,
  findEquipmentType,
  findEquipmentTypes,
  typeLineage,
} from '@home-equipment/equipment-catalog';

import type { Question } from './reply';
import { bestOf, keywordsOf, remembering } from './words';

export function typeOf(
  asset: Asset,
  findType: (text: string) => EquipmentType | undefined = findEquipmentType,
): EquipmentType | undefined {
  return findType(asset.systemType) ?? findType(asset.name);
}

/** The assets that a text names by type, name, brand, model or serial. A place tells like units apart. */
export function namedAssets(text: string, assets: Asset[]): Asset[] {
  const words = new Set(keywordsOf(text));
  const digits: string[] = text.match(/\b\d\b/g) ?? [];
  const says = remembering(phrase => {
    const wanted = phrase === UNKNOWN ? [] : keywordsOf(phrase);
    const numbers: string[] = phrase.match(/\b\d\b/g) ?? [];
    return (
      wanted.length > 0 &&
      wanted.every(word => words.has(word)) &&
      numbers.every(one => digits.includes(one))
    );
  });
  const types = findEquipmentTypes(text);
  const findType = remembering(findEquipmentType);
  return bestOf(assets, asset => {
    const lineage = typeLineage(typeOf(asset, findType));
    const isType =
      types.some(({ id }) => lineage.includes(id)) || says(asset.systemType);
    const clues = [
      isType,
      ...[asset.name, asset.brand, asset.model, asset.serial].map(says),
    ].filter(Boolean).length;
    return clues && clues + Number(says(asset.place));
  });
}

/** A question's keywords, less those that only name its assets. */
export function askedIn({ text, assets, namesAssets }: Question): string {
  const names = (namesAssets ? assets : []).flatMap(asset => {
    const type = typeOf(asset);
    const spoken = (
      type ? [type.name, ...type.plateKeywords, ...type.synonyms] : []
    ).filter(name => text.includes(name.toLowerCase()));
    return [
      asset.name,
      asset.brand,
      asset.model,
      asset.serial,
      asset.place,
      asset.systemType,
      ...spoken,
    ];
  });
  const taken = new Set(keywordsOf(names.join(' ')));
  return keywordsOf(text)
    .filter(word => !taken.has(word))
    .join(' ');
}
