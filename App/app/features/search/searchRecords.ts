import { orderBy, uniqBy } from 'es-toolkit';

import type { RecordOf } from '@home-equipment/data/records';
import { parseQuery } from '@home-equipment/data/search/query';
import { rankAll, type Ranked } from '@home-equipment/data/search/rank';
import {
  SEARCHED,
  type SearchedType,
} from '@home-equipment/data/search/records';

import type { Sql } from '@app/db/connection';
import {
  type FoundPart,
  readShownParts,
  searchShownParts,
  type ShownParts,
} from '@app/features/blueprint';

import { listOfAsset, listOfProperty } from './candidates';

const TYPES = Object.keys(SEARCHED) as SearchedType[];

/** Parts include those that a blueprint shows, but that have no record yet. */
export type SearchResults = {
  [Type in SearchedType]: (Type extends 'part' ? FoundPart : RecordOf<Type>)[];
} & {
  /** The types that have results, the one with the closest match first. */
  order: SearchedType[];
};

export interface SearchScope {
  propertyId: string;
  assetId?: string;
  /** Results of each type; 50 unless given. */
  limit?: number;
}

type Found = Ranked<{
  id: string;
  retiredOn?: string | null;
  date?: string;
  assetId?: string | null;
}>;

/** Of equally close matches, units in use come before retired ones. Ties go to the latest date, then to the newest unit. */
function bestFirst(found: Found[]): Found[] {
  return orderBy(
    found,
    [
      ({ rank }) => Math.floor(rank),
      ({ item }) => !!item.retiredOn,
      ({ rank }) => rank,
      ({ item }) => `${item.date ?? ''} ${item.assetId ?? ''} ${item.id}`,
    ],
    ['asc', 'asc', 'asc', 'desc'],
  );
}

/** The records that match `text`, best first. One who searches again passes the scope's `readShownParts`. */
export async function searchRecords(
  sql: Sql,
  text: string,
  { propertyId, assetId, limit = 50 }: SearchScope,
  shownParts?: ShownParts,
): Promise<SearchResults> {
  const query = parseQuery(text);
  const parts =
    shownParts ?? (await readShownParts(sql, { propertyId, assetId }));
  const [stored, shown] = await Promise.all([
    assetId
      ? listOfAsset(sql, query, assetId)
      : listOfProperty(sql, query, TYPES, propertyId, limit),
    searchShownParts(sql, parts, query, limit),
  ]);
  const ranked = rankAll(query, stored, match => match.searchText);
  const groups = TYPES.map(type => {
    const own = ranked
      .filter(({ item }) => item.type === type)
      .map(({ item, rank }): Found => ({ item: item.record, rank }));
    // A stored part with no number of its own is shown with the catalogue's.
    const all =
      type === 'part' ? uniqBy([...shown, ...own], one => one.item.id) : own;
    return { type, found: bestFirst(all).slice(0, limit) };
  });
  const order = orderBy(
    groups.filter(({ found }) => found.length),
    [({ found }) => Math.floor(found[0]?.rank ?? 0)],
    ['asc'],
  ).map(({ type }) => type);
  return {
    ...Object.fromEntries(
      groups.map(({ type, found }) => [type, found.map(one => one.item)]),
    ),
    order,
  } as SearchResults;
}
