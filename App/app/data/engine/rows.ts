// Records and settings as rows.
import { propertyIdOf, type TypedRecord } from '@home-equipment/data/records';
import { upToDate } from '@home-equipment/data/up-to-date';
import { CATALOG_FACTS } from '@home-equipment/equipment-catalog/record-facts';

import type { Sql, SqlValue } from '../../db/connection';

import { IN_LIST, selectJson } from './lists';
import { searchColumnOf } from './searchText';

export async function putRows(
  sql: Sql,
  rows: (TypedRecord & { feed: string | null })[],
): Promise<void> {
  if (!rows.length) return;
  const values = rows.map(row => {
    const { type, feed } = row;
    const record = upToDate(row, CATALOG_FACTS);
    return [
      record.id,
      type,
      feed,
      propertyIdOf(row),
      record.assetId ?? null,
      searchColumnOf({ type, record }),
      record,
    ];
  });
  // Not REPLACE, which would skip the triggers that take a row out of the search index.
  await deleteRows(
    sql,
    rows.map(row => row.record.id),
  );
  await sql(
    `INSERT INTO records
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value -> 6
     FROM jsonb_each(?)`,
    [JSON.stringify(values)],
  );
}

export async function deleteRows(sql: Sql, ids: string[]): Promise<void> {
  if (!ids.length) return;
  await sql(`DELETE FROM records WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
}

export function selectTyped(
  sql: Sql,
  condition: string,
  params: SqlValue[],
): Promise<TypedRecord[]> {
  return selectJson(
    sql,
    `SELECT '{"type":"' || type || '","record":' || data || '}' AS data FROM records WHERE ${condition}`,
    params,
  );
}

export async function readSetting<Value>(
  sql: Sql,
  name: string,
): Promise<Value | null> {
  const [row] = await sql<{ value: string }>(
    'SELECT value FROM settings WHERE name = ?',
    [name],
  );
  return row ? (JSON.parse(row.value) as Value) : null;
}

/** Says whether that changed it. */
export async function writeSetting(
  sql: Sql,
  name: string,
  value: unknown,
): Promise<boolean> {
  const written = await sql(
    `INSERT INTO settings VALUES (?1, ?2)
     ON CONFLICT (name) DO UPDATE SET value = ?2 WHERE value != ?2 RETURNING name`,
    [name, JSON.stringify(value)],
  );
  return written.length > 0;
}
