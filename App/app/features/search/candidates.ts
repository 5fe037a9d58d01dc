// The stored records that may match a query, for `rankAll` to judge.
import { type SearchQuery, spell } from '@home-equipment/data/search/query';
import type { SearchedType } from '@home-equipment/data/search/records';

import { selectJson } from '@app/data';
import type { Sql } from '@app/db/connection';
import { termMark } from '@app/db/termMark';

interface Candidate {
  type: SearchedType;
  searchText: string;
  record: { id: string };
}

const CANDIDATE = `'{"type":"' || records.type || '","searchText":"' || search || '","record":' || data || '}' AS data`;

/**
 * Up to `limit` records of each type, from the `record_terms` index. A looser grade is asked for only
 * while there is room, and of more matches than that, the last written are taken.
 */
export function listOfProperty(
  sql: Sql,
  { grades }: SearchQuery,
  types: SearchedType[],
  propertyId: string,
  limit: number,
): Promise<Candidate[]> {
  const asked = types.map(type => {
    const mark = termMark(type, propertyId);
    return grades.map(grade =>
      spell<string>(grade, {
        term: (term, isWhole) => `"${mark}${term}"${isWhole ? '' : '*'}`,
        all: parts => `(${parts.join(' AND ')})`,
        any: parts => `(${parts.join(' OR ')})`,
      }),
    );
  });
  return selectJson(
    sql,
    `SELECT ${CANDIDATE} FROM json_each(?1) AS kind CROSS JOIN records
     WHERE +property_id = ?2 AND records.rowid IN (
       SELECT DISTINCT hit.value FROM json_each(kind.value) AS grade CROSS JOIN json_each((
         SELECT json_group_array(rowid) FROM (
           SELECT rowid FROM record_terms WHERE record_terms MATCH grade.value ORDER BY rowid DESC LIMIT ?3))) AS hit
       LIMIT ?3)`,
    [JSON.stringify(asked), propertyId, limit],
  );
}

/** One asset has few enough records to look through. */
export function listOfAsset(
  sql: Sql,
  { starts }: SearchQuery,
  assetId: string,
): Promise<Candidate[]> {
  return selectJson(
    sql,
    `SELECT ${CANDIDATE} FROM records WHERE (id = ?1 OR asset_id = ?1)
     AND EXISTS (SELECT 1 FROM json_each(?2) WHERE instr(search, ' ' || value))`,
    [assetId, JSON.stringify(starts)],
  );
}
