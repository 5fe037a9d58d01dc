import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** One parameter however many ids there are, where `inArray` takes one each. */
export function isAnyId(column: SQLWrapper, ids: Iterable<string>): SQL {
  return sql`${column} = any(${`{${[...ids].join(',')}}`}::text::uuid[])`;
}

export function asJson(value: unknown): SQL {
  return sql`${JSON.stringify(value)}::text::jsonb`;
}
