import type { RecordOf, RecordType } from '@home-equipment/data/records';

import type { Sql, SqlValue } from '../../db/connection';

import { IN_LIST, selectJson } from './lists';

export type FieldOf<Type extends RecordType> = keyof RecordOf<Type> & string;

/** A value, any of a list, anything but a value, or a range that includes its ends. */
type Match<Value> =
  Value | readonly Value[] | { not: Value } | { from?: Value; to?: Value };

/** A field that is `undefined` is not tested. */
export type Where<Type extends RecordType> = {
  [Field in FieldOf<Type>]?: Match<RecordOf<Type>[Field]>;
};

/** `-date` is latest first. Text is ordered without regard to case. */
type Order<Type extends RecordType> = FieldOf<Type> | `-${FieldOf<Type>}`;

export interface RecordQuery<Type extends RecordType> {
  where?: Where<Type>;
  orderBy?: Order<Type> | Order<Type>[];
  limit?: number;
  offset?: number;
}

const COLUMNS: Record<string, string> = {
  id: 'id',
  propertyId: 'property_id',
  assetId: 'asset_id',
};

function checkedName(name: string): string {
  if (!/^\w+$/.test(name)) throw new Error(`"${name}" is no name.`);
  return name;
}

function columnOf(field: string): string {
  return COLUMNS[field] ?? `(data ->> '${checkedName(field)}')`;
}

function testsOf(column: string, match: unknown): [string, unknown][] {
  if (Array.isArray(match))
    return [[`${column} ${IN_LIST}`, JSON.stringify(match)]];
  if (match === null || typeof match !== 'object')
    return [[`${column} IS ?`, match]];
  const { not, from, to } = match as Record<string, unknown>;
  return [
    [`${column} IS NOT ?`, not],
    [`${column} >= ?`, from],
    [`${column} <= ?`, to],
  ];
}

export function conditionOf(
  type: RecordType,
  where: object = {},
): { condition: string; params: SqlValue[] } {
  const tests = Object.entries(where)
    .flatMap(([field, match]) => testsOf(columnOf(field), match))
    .filter(([, value]) => value !== undefined);
  // The plus keeps SQLite off the type's index where an id narrows the rows far more.
  const isNarrow = tests.some(([test]) => /^(asset_)?id I[SN] [?(]/.test(test));
  return {
    condition: [
      // Not a parameter, as some indexes hold one type only.
      `${isNarrow ? '+' : ''}type = '${checkedName(type)}'`,
      ...tests.map(([test]) => test),
    ].join(' AND '),
    params: tests.map(([, value]) =>
      typeof value === 'boolean' ? Number(value) : (value as SqlValue),
    ),
  };
}

export function listRecords<Type extends RecordType>(
  sql: Sql,
  type: Type,
  { where, orderBy = [], limit = -1, offset = 0 }: RecordQuery<Type> = {},
): Promise<RecordOf<Type>[]> {
  const { condition, params } = conditionOf(type, where);
  const fields: string[] = Array.isArray(orderBy) ? orderBy : [orderBy];
  const order = fields.map(field =>
    field.startsWith('-')
      ? `${columnOf(field.slice(1))} COLLATE NOCASE DESC`
      : `${columnOf(field)} COLLATE NOCASE`,
  );
  // Sorting whole records costs more than fetching them in order.
  // With no order asked for, the plus keeps SQLite from walking every record by id.
  return selectJson(
    sql,
    `SELECT data FROM (
       SELECT rowid AS place FROM records WHERE ${condition}
       ORDER BY ${[...order, order.length ? 'id' : '+id'].join(', ')} LIMIT ? OFFSET ?)
     CROSS JOIN records ON records.rowid = place`,
    [...params, limit, offset],
  );
}

export async function countRecords<Type extends RecordType>(
  sql: Sql,
  type: Type,
  where?: Where<Type>,
): Promise<number> {
  const { condition, params } = conditionOf(type, where);
  const [row] = await sql<{ count: number }>(
    `SELECT count(*) AS count FROM records WHERE ${condition}`,
    params,
  );
  return row?.count ?? 0;
}

/** A value that no record has is absent. */
export type Counts = Partial<Record<string, number>>;

export async function countRecordsBy<Type extends RecordType>(
  sql: Sql,
  type: Type,
  field: FieldOf<Type>,
  where?: Where<Type>,
): Promise<Counts> {
  const { condition, params } = conditionOf(type, where);
  return Object.fromEntries(
    await selectJson<[value: string, count: number]>(
      sql,
      `SELECT json_array(value, count) AS data FROM (
         SELECT ${columnOf(field)} AS value, count(*) AS count
         FROM records WHERE ${condition} GROUP BY 1)`,
      params,
    ),
  );
}
