import { groupBy, once } from 'es-toolkit';

import { plainCode } from '@home-equipment/data/words';

import LISTS from './facts/families/listed.json' with { type: 'json' };
import type { SourceId } from './facts/sources';

/** A row of a public list. In its pattern, `*` is any one character or none, and a revision or colour may follow. */
export interface ListedModel {
  pattern: string;
  brand: string;
  typeId: string;
  capacity?: string;
  /** The year in which the list says it came on the market. */
  since?: number;
  source: SourceId;
}

/** No pattern has a wildcard this early. */
const PREFIX = 2;
const LONGEST_SUFFIX = 9;

// Each row is "pattern:size:year", and stays text until a model with its prefix is looked up.
const rowsByPrefix = once(() =>
  groupBy(
    LISTS.flatMap(list => list.models.split(' ').map(row => ({ row, list }))),
    ({ row }) => row.slice(0, PREFIX),
  ),
);

function follows(key: string, pattern: string, at = 0, from = 0): boolean {
  const wanted = pattern[from];
  if (!wanted) {
    // BR3215 is not a revision of BR321.
    const lengthensNumber = /^\d\d$/.test(pattern.at(-1)! + key.charAt(at));
    return !lengthensNumber && key.length - at <= LONGEST_SUFFIX;
  }
  if (wanted !== '*')
    return key[at] === wanted && follows(key, pattern, at + 1, from + 1);
  // A model may stop where its options begin.
  if (at === key.length) return true;
  return (
    follows(key, pattern, at + 1, from + 1) ||
    follows(key, pattern, at, from + 1)
  );
}

/** How many of a model's characters a pattern fixes. */
export const fixedLength = (pattern: string): number =>
  pattern.replaceAll('*', '').length;

/** The rows of the public lists that a model follows, the closest first. */
export function findListedModels(model: string): ListedModel[] {
  const key = plainCode(model);
  return (rowsByPrefix()[key.slice(0, PREFIX)] ?? [])
    .flatMap(({ row, list }) => {
      if (row[PREFIX] !== '*' && row[PREFIX] !== key[PREFIX]) return [];
      const [pattern = '', size, year] = row.split(':');
      if (key.length < fixedLength(pattern) - 1 || !follows(key, pattern))
        return [];
      return {
        pattern,
        brand: list.brand,
        typeId: list.type,
        capacity: size
          ? `${size.replace(/\B(?=\d{3}$)/, ',')} ${list.unit}`
          : undefined,
        since: year ? Number(year) : undefined,
        source: list.source as SourceId,
      };
    })
    .sort((a, b) => fixedLength(b.pattern) - fixedLength(a.pattern));
}
