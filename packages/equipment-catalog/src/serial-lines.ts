import type { HomeModule } from '@home-equipment/data/modules';

import { findBrand } from './brands';
import {
  findEquipmentType,
  MODULE_SERIAL_KINDS,
  type TypeQuery,
} from './equipment-types';
import type { SerialKind } from './facts/shapes';

/** Give what is known of kind, type and module. With none, all of the brand's product lines are tried. */
export interface SerialQuery {
  brand: string | null | undefined;
  serial: string;
  kind?: SerialKind;
  type?: TypeQuery;
  module?: HomeModule | null;
}

function kindsOf({
  kind,
  type,
  module,
}: SerialQuery): (SerialKind | undefined)[] | undefined {
  if (kind) return [kind];
  const known = findEquipmentType(type);
  if (known) return [known.serialKind];
  if (!module || module === 'other') return undefined;
  return [module === 'plumbing' ? 'water heater' : MODULE_SERIAL_KINDS[module]];
}

export function factsForLine<
  Fact extends { brands: string[]; kinds: SerialKind[] },
>(facts: Fact[], query: SerialQuery): Fact[] {
  const brand = findBrand(query.brand);
  if (!brand) return [];
  const kinds = kindsOf(query);
  return facts.filter(
    fact =>
      fact.brands.includes(brand.name) &&
      (!kinds || fact.kinds.some(kind => kinds.includes(kind))),
  );
}
