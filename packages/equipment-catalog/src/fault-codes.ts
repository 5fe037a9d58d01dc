import { findBrand } from './brands';
import type { ModelQuery } from './capacity';
import { typeLineage } from './equipment-types';
import { FAULT_TABLE_FACTS } from './facts/fault-codes';
import { type Source, sourceOf } from './facts/sources';
import { plainKey } from './phrases';

/** Codes change between control boards: the label inside the unit's door outranks these. */
export interface FaultCode {
  /** As displayed ("E24"), or as a light shows it ("3 flashes"). */
  code: string;
  meaning: string;
  type: string;
  /** The template's part to look at first. */
  slot?: string;
  source: Source;
}

type UnitQuery = Pick<ModelQuery, 'brand' | 'type'>;

export function faultCodes({ brand, type }: UnitQuery): FaultCode[] {
  const brandName = findBrand(brand)?.name ?? '';
  const types = typeLineage(type);
  return FAULT_TABLE_FACTS.filter(
    table =>
      table.brands.includes(brandName) &&
      (types.length === 0 || types.includes(table.type)),
  ).flatMap(table =>
    table.codes.map(([code, meaning, slot]) => ({
      code,
      meaning,
      slot,
      type: table.type,
      source: sourceOf(table.source),
    })),
  );
}

function codeKey(code: string): string {
  return plainKey(code)
    .replace(/(?:FLASH|BLINK)(?:ES|S)?$/, '')
    .replace(/^(E?)0+(?=\d)/, '$1');
}

/** Spacing, case and leading zeros do not matter, and "3" finds "3 flashes". */
export function findFaultCode(
  query: UnitQuery & { code: string },
): FaultCode | undefined {
  const key = codeKey(query.code);
  return faultCodes(query).find(fault => codeKey(fault.code) === key);
}
