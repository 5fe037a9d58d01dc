import { plainCode } from '@home-equipment/data/words';

import { findBrand } from './brands';
import type { ModelQuery } from './capacity';
import { typeLineage } from './equipment-types';
import { toSource } from './facts/citation';
import { FAULT_TABLES } from './facts/fault-codes';
import type { Source } from './facts/sources';

/** Codes change between control boards: the label inside the unit's door outranks these. */
export interface FaultCode {
  /** As displayed ("E24"), or as a light shows it ("3 flashes"). */
  code: string;
  meaning: string;
  /** The template's part to look at first. */
  slot?: string;
  firstStep?: string;
  source: Source;
}

type UnitQuery = Pick<ModelQuery, 'brand' | 'type'>;

/** None for a unit of no known type, since one brand's washers and dishwashers use a code differently. */
export function faultCodes({ brand, type }: UnitQuery): FaultCode[] {
  const brandName = findBrand(brand)?.name ?? '';
  const lineage = typeLineage(type);
  return FAULT_TABLES.filter(
    ({ brands, types }) =>
      brands.includes(brandName) && types.some(id => lineage.includes(id)),
  ).flatMap(table =>
    table.codes.flatMap(([codes, meaning, slot, firstStep]) =>
      codes.split(', ').map(code => ({
        code,
        meaning,
        slot: slot ?? undefined,
        firstStep,
        source: toSource(table.source),
      })),
    ),
  );
}

function codeKey(code: string): string {
  return plainCode(code)
    .replace(/(?:FLASH|BLINK)(?:ES|S)?$/, '')
    .replace(/^(E\d)(F\d)$/, '$2$1')
    .replace(/(?<!\d)0+(?=\d)/g, '');
}

/** Spacing, case and leading zeros do not matter. "3" finds "3 flashes", "24" finds "E24" and "E1 F9" finds "F9E1". */
export function findFaultCode(
  query: UnitQuery & { code: string },
): FaultCode | undefined {
  const key = codeKey(query.code);
  const keys = /^\d\d/.test(key) ? [key, `E${key}`] : [key];
  return faultCodes(query).find(fault => keys.includes(codeKey(fault.code)));
}
