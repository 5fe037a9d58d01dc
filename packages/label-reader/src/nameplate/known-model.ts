import { memoize } from 'es-toolkit';

import {
  type EquipmentType,
  findModelFamilies,
} from '@home-equipment/equipment-catalog';
import {
  describeModel,
  TELLING_LENGTH,
} from '@home-equipment/equipment-catalog/describe-model';

export interface KnownModel {
  brands: string[];
  type?: EquipmentType;
  /** Enough of the model matches that it would seldom do so by chance. */
  isTelling: boolean;
}

function lookUp(model: string): KnownModel[] {
  const families = findModelFamilies(model);
  if (families.length > 0)
    return families.map(({ brands, type, matchedLength }) => ({
      brands,
      type,
      isTelling: matchedLength >= TELLING_LENGTH,
    }));
  const { brands, type, basis } = describeModel({ model });
  return basis ? [{ brands, type, isTelling: true }] : [];
}

/** A plate's codes are weighed again each time that more of it is read. */
const remembered = memoize(lookUp);
const MAX_REMEMBERED = 5000;

/** What the catalogue makes of a model: its families, the closest first, or else its row in the public lists. */
export function recogniseModel(model: string): KnownModel[] {
  if (remembered.cache.size >= MAX_REMEMBERED) remembered.cache.clear();
  return remembered(model);
}

export const isModelOf = (model: string, brand: string | null): boolean =>
  recogniseModel(model).some(({ brands }) => brands.includes(brand ?? ''));
