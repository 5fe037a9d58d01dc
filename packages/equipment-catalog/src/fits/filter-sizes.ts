import { compact, difference, uniq } from 'es-toolkit';

import type { Asset } from '@home-equipment/data/entities/asset';

import { findBrand } from '../brands';
import { typeLineage } from '../equipment-types';
import {
  COMMON_FILTER_SIZES,
  FURNACE_CABINETS,
} from '../facts/fits/filter-sizes';
import { modelKey } from '../model-keys';

/** Air filter sizes to offer. The duct decides, so even the cabinet's are only likely. */
export function filterSizes({
  brand,
  model,
  typeKey,
}: Pick<Asset, 'brand' | 'model' | 'typeKey'>): {
  ofCabinet: string[];
  common: string[];
} {
  const name = findBrand(brand)?.name ?? '';
  const cabinet = typeLineage(typeKey).includes('furnace')
    ? FURNACE_CABINETS.find(({ brands }) => brands.includes(name))
    : undefined;
  const width = cabinet?.width.exec(modelKey(model))?.[1];
  const ofCabinet =
    cabinet && width
      ? uniq(compact([cabinet.side, cabinet.bottom[width]]))
      : [];
  return { ofCabinet, common: difference(COMMON_FILTER_SIZES, ofCabinet) };
}
