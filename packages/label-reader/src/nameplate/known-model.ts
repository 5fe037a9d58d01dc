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

/** What the catalogue makes of a model: its families, the closest first, or else its row in the public lists. */
export function recogniseModel(model: string): KnownModel[] {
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

export const isModelOf = (model: string, brand: string | null): boolean =>
  recogniseModel(model).some(({ brands }) => brands.includes(brand ?? ''));
