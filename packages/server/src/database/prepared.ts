// For the few statements that nearly every request runs, where building and planning cost more than running.
// The database may keep one plan for all values, so prepare only what has one clear index to use.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  PgDialect,
  QueryBuilder,
  type SelectedFieldsFlat,
  type SelectedFieldsOrdered,
} from 'drizzle-orm/pg-core';

import { type Database, NAMING } from './open';

/** Takes a value for each placeholder. */
export type Prepared<Result> = (
  db: Database,
  values: Record<string, unknown>,
) => Promise<Result>;

interface Select extends SQLWrapper {
  _: { selectedFields: SelectedFieldsFlat; result: unknown };
}

const dialect = new PgDialect(NAMING);
const builder = new QueryBuilder(dialect);
let count = 0;

// Drizzle's own `prepare` is tied to one connection or transaction.
function prepare<Result>(
  statement: SQLWrapper,
  fields?: SelectedFieldsOrdered,
): Prepared<Result> {
  const query = dialect.sqlToQuery(statement.getSQL());
  const name = `statement_${++count}`;
  return (db, values) =>
    db._.session
      .prepareQuery(query, fields, name, Boolean(fields))
      .execute(values) as Promise<Result>;
}

export function prepareSelect<Query extends Select>(
  build: (query: QueryBuilder) => Query,
): Prepared<Query['_']['result']> {
  const select = build(builder);
  return prepare(
    select,
    Object.entries(select._.selectedFields).map(([name, field]) => ({
      path: [name],
      field,
    })),
  );
}

export function prepareSql<Row = never>(
  statement: SQL,
): Prepared<{ rows: Row[] }> {
  return prepare(statement);
}

/** Takes an array as the placeholder `keys`. The subquery hides its length, or each length would be planned anew. */
export function isAnyKey(column: SQLWrapper, type: 'uuid' | 'text'): SQL {
  const array = sql.raw(`${type}[]`);
  return sql`${column} = any((select ${sql.placeholder('keys')}::${array})::${array})`;
}
