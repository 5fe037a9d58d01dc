// Lists travel to and from SQLite as one JSON text: crossing over once a row costs far more than the query.
import type { Sql, SqlValue } from '../../db/connection';

export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** The values of a SELECT's `data` column, which holds JSON, in its order. */
export async function selectJson<Item>(
  sql: Sql,
  select: string,
  params?: SqlValue[],
): Promise<Item[]> {
  const [row] = await sql<{ items: string | null }>(
    `SELECT group_concat(data) AS items FROM (${select})`,
    params,
  );
  return JSON.parse(`[${row?.items ?? ''}]`) as Item[];
}
