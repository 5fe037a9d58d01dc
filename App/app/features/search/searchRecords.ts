import type { RecordOf } from '@home-equipment/data/records';

import {
  conditionOf,
  SEARCHED,
  type SearchedType,
  selectJson,
  wordsOf,
} from '@app/data';
import type { Sql } from '@app/db/connection';
import { type FoundPart, searchBlueprints } from '@app/features/blueprint';

/** Parts include those that a blueprint shows, but that have no record yet. */
export type SearchResults = {
  [Type in SearchedType]: (Type extends 'part' ? FoundPart : RecordOf<Type>)[];
};

export interface SearchScope {
  propertyId?: string;
  assetId?: string;
  /** Results of each type; 50 unless given. */
  limit?: number;
}

/** The records that hold every word of `text`, newest first. */
export async function searchRecords(
  sql: Sql,
  text: string,
  { propertyId, assetId, limit = 50 }: SearchScope = {},
): Promise<SearchResults> {
  const words = wordsOf(text);
  const find = async (type: SearchedType): Promise<unknown[]> => {
    if (!words.length) return [];
    const { condition, params } = conditionOf(
      type,
      assetId
        ? { [type === 'asset' ? 'id' : 'assetId']: assetId }
        : { propertyId },
    );
    return selectJson(
      sql,
      `SELECT data FROM records WHERE rowid IN (
         SELECT rowid FROM records ${assetId ? '' : 'INDEXED BY records_by_text'}
         WHERE ${condition} AND search != '' ${'AND instr(search, ?) '.repeat(words.length)}
         ORDER BY id DESC LIMIT ?)
       ORDER BY id DESC LIMIT ?`,
      [...params, ...words, limit, limit],
    );
  };
  const types = Object.keys(SEARCHED) as SearchedType[];
  const [byType, shown] = await Promise.all([
    Promise.all(types.map(async type => [type, await find(type)])),
    words.length
      ? searchBlueprints(sql, words, { propertyId, assetId }, limit)
      : [],
  ]);
  const found: SearchResults = Object.fromEntries(byType);
  // A stored part with no number of its own is shown with the catalogue's.
  const parts = new Map([...found.part, ...shown].map(part => [part.id, part]));
  return { ...found, part: [...parts.values()].slice(0, limit) };
}
