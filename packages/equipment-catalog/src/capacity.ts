import { findBrand } from './brands';
import { typeLineage, type TypeQuery } from './equipment-types';
import { CAPACITY_RULE_FACTS } from './facts/capacity';
import type { CapacityUnit } from './facts/shapes';
import { type Source, sourceOf } from './facts/sources';
import { findModelFamilies } from './model-families';

export interface ModelQuery {
  brand?: string | null;
  model: string;
  type?: TypeQuery;
}

export interface CodedCapacity {
  /** The nominal size: a 50-gallon class may hold 48. */
  value: number;
  unit: CapacityUnit;
  /** As an asset stores it: "3 tons", "60,000 BTU/h", "50 gal". */
  text: string;
  source: Source;
}

function measure(
  code: number,
  unit: CapacityUnit,
): { value: number; text: string } {
  if (unit === 'tons') return { value: code / 12, text: `${code / 12} tons` };
  if (unit === 'BTU/h')
    return { value: code * 1000, text: `${code},000 BTU/h` };
  return { value: code, text: `${code} gal` };
}

/** The size coded in a model number. A missing brand or type is taken from the model's family. */
export function decodeCapacity({
  brand,
  model,
  type,
}: ModelQuery): CodedCapacity | undefined {
  const brandName = findBrand(brand)?.name;
  const family = findModelFamilies(model).find(
    ({ brands }) => !brand || brands.includes(brandName ?? brand),
  );
  const types = typeLineage(type || family?.type);
  const maker = brandName ?? family?.brands[0] ?? '';
  const spelled = model
    .trim()
    .toUpperCase()
    .replace(/[^A-Z0-9]+/g, '-');

  for (const {
    types: ruleTypes,
    brands,
    pattern,
    unit,
    source,
  } of CAPACITY_RULE_FACTS) {
    if (!ruleTypes.some(id => types.includes(id))) continue;
    if (brands && !brands.includes(maker)) continue;
    const code = pattern.exec(spelled)?.[1];
    if (code)
      return { ...measure(Number(code), unit), unit, source: sourceOf(source) };
  }
  return undefined;
}
