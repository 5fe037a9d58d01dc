import type { PartFields } from '../entities/part';
import { MODULE_NAMES } from '../modules';
import { centsAsDecimal } from '../money';
import type { RecordOf, RecordType } from '../records';

import type { SearchedField } from './terms';

const amount = (cents: number | null): SearchedField =>
  cents === null ? null : centsAsDecimal(cents);

/** `numbers` are all that it is sold under: its own, its box's name and those that it supersedes. */
export function fieldsOfPart(
  part: PartFields,
  numbers: string[],
): SearchedField[] {
  if (part.dismissed) return [];
  const codes = [...numbers, part.size].map(code => ({ code }));
  return [part.description, ...codes, part.maker];
}

/** What each type of record is found by, the most telling field first. */
export const SEARCHED = {
  asset: asset => [
    asset.name,
    asset.systemType,
    asset.place,
    asset.brand,
    { code: asset.model },
    { code: asset.serial },
    asset.capacity,
    MODULE_NAMES[asset.module],
    asset.seller,
    asset.notes,
  ],
  part: (part, numbersOf) => fieldsOfPart(part, numbersOf(part.partNumber)),
  serviceEntry: entry => [entry.description, amount(entry.costCents)],
  receipt: receipt => [
    receipt.vendor,
    amount(receipt.totalCents),
    receipt.formerAssetName,
    receipt.notes,
  ],
  document: document => [document.title],
} satisfies {
  [Type in RecordType]?: (
    record: RecordOf<Type>,
    numbersOf: (partNumber: string) => string[],
  ) => SearchedField[];
};

export type SearchedType = keyof typeof SEARCHED;
