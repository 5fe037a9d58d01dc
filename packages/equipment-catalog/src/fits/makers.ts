import { findBrand } from '../brands';
import { KENMORE_MAKERS } from '../facts/fits/kenmore';
import { brandKey, modelKey } from '../model-keys';

export function makerKey(brand: string): string {
  return brandKey(findBrand(brand)?.maker ?? brand);
}

export function brandKeys(brands: string | undefined): string[] {
  return brands?.split(', ').map(brandKey) ?? [];
}

/** The key of the company that built a unit. Kenmore builds none, and its models say who did. */
export function builderKey(brand: string, model: string): string {
  const builder =
    brandKey(brand) === 'KENMORE' &&
    KENMORE_MAKERS[modelKey(model).slice(0, 3)];
  return makerKey(builder || brand);
}
