import { plainCode } from '@home-equipment/data/words';

import { type EquipmentType, findEquipmentType } from './equipment-types';
import { MODEL_FAMILY_FACTS } from './facts/families';
import { type Source, sourceOf } from './facts/sources';

export interface ModelFamily {
  /** The brands that sell under this numbering, the most common first. */
  brands: string[];
  type: EquipmentType;
  /** How many of the model's characters the pattern accounts for: more is surer. */
  matchedLength: number;
  source: Source;
}

/** The families whose numbering a model follows, the closest match first. They are hints, not proof. */
export function findModelFamilies(model: string): ModelFamily[] {
  const key = plainCode(model);
  return MODEL_FAMILY_FACTS.filter(([pattern]) => pattern.test(key))
    .flatMap(([pattern, typeId, brands, source = 'general']) => {
      const type = findEquipmentType(typeId);
      const matchedLength = pattern.exec(key)![0].length;
      return type
        ? { brands, type, matchedLength, source: sourceOf(source) }
        : [];
    })
    .sort((a, b) => b.matchedLength - a.matchedLength);
}
