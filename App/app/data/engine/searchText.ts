import type { TypedRecord } from '@home-equipment/data/records';
import {
  SEARCHED,
  type SearchedType,
} from '@home-equipment/data/search/records';
import { searchTextOf } from '@home-equipment/data/search/terms';
import { findPart } from '@home-equipment/equipment-catalog';

function numbersOf(partNumber: string): string[] {
  const listed = partNumber ? findPart(partNumber) : undefined;
  return listed
    ? [partNumber, listed.boxName ?? '', listed.partNumber, ...listed.replaces]
    : [partNumber];
}

/** The `search` column, from which triggers keep the `record_terms` index. */
export function searchColumnOf({ type, record }: TypedRecord): string {
  if (!(type in SEARCHED)) return '';
  return searchTextOf(
    SEARCHED[type as SearchedType](record as never, numbersOf),
  );
}
