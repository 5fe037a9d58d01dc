// Reading records with no access check. A route reads through access.ts.
import { and, eq, gt, isNotNull, type SQL, sql } from 'drizzle-orm';

import type {
  AnyRecord,
  RecordOf,
  RecordType,
} from '@home-equipment/data/records';

import { batched } from '../database/batched';
import type { Database } from '../database/open';
import { isAnyKey, prepareSelect } from '../database/prepared';
import { isAnyId } from '../database/sql';
import { records } from '../database/tables';
import { giveWay } from '../give-way';

/** A record with its place. `record` is null once it is deleted. */
export type RecordRow = Pick<
  typeof records.$inferSelect,
  'id' | 'type' | 'ownerId' | 'propertyId' | 'record' | 'stamps'
>;
export type LiveRow<Type extends RecordType> = RecordRow & {
  record: RecordOf<Type> & AnyRecord;
};

export interface RecordFilter {
  ownerId?: string;
  propertyId?: string;
  assetId?: string;
  where?: SQL;
  /** Rows come in the order of their ids. */
  after?: string;
  limit?: number;
}

const { id, type, ownerId, propertyId, record, stamps } = records;
const ROW = { id, type, ownerId, propertyId, record, stamps };

const selectRows = prepareSelect(query =>
  query.select(ROW).from(records).where(isAnyKey(records.id, 'uuid')),
);

/** A record's field as text, for a filter's `where`. */
export function field(name: string): SQL<string> {
  return sql`${records.record}->>${sql.raw(`'${name}'`)}`;
}

/** By way of their ids: given the column, the planner may read the whole property to keep its order. */
export function belongsToAssets(assetIds: string[]): SQL {
  return sql`${records.id} = any(array(select id from records where ${isAnyId(records.assetId, assetIds)}))`;
}

/** The row of one id, or none. Other requests may be given the same object, so it must not be changed. */
export const findRow = batched(selectRows, row => row.id);

export async function findRows(
  db: Database,
  ids: string[],
): Promise<RecordRow[]> {
  return ids.length ? selectRows(db, { keys: ids }) : [];
}

export async function listRows<Type extends RecordType>(
  db: Database,
  ofType: Type,
  filter: RecordFilter,
): Promise<LiveRow<Type>[]> {
  const columns = (['ownerId', 'propertyId'] as const).map(name => {
    const value = filter[name];
    return value ? eq(records[name], value) : undefined;
  });
  const query = db
    .select(ROW)
    .from(records)
    .where(
      and(
        eq(records.type, ofType),
        isNotNull(records.record),
        ...columns,
        filter.assetId ? belongsToAssets([filter.assetId]) : undefined,
        filter.after ? gt(records.id, filter.after) : undefined,
        filter.where,
      ),
    )
    .orderBy(records.id);
  return (await (filter.limit
    ? query.limit(filter.limit)
    : query)) as LiveRow<Type>[];
}

const ROWS_PER_PAGE = 1000;

/** All the rows of a filter, a page at a time, with other requests served in between. */
export async function* pagesOfRows<Type extends RecordType>(
  db: Database,
  ofType: Type,
  filter: Omit<RecordFilter, 'limit'>,
): AsyncGenerator<LiveRow<Type>[]> {
  for (let { after } = filter; ; await giveWay()) {
    const rows = await listRows(db, ofType, {
      ...filter,
      after,
      limit: ROWS_PER_PAGE,
    });
    yield rows;
    after = rows[ROWS_PER_PAGE - 1]?.id;
    if (!after) return;
  }
}

export async function listRecords<Type extends RecordType>(
  db: Database,
  ofType: Type,
  filter: RecordFilter,
): Promise<RecordOf<Type>[]> {
  return (await listRows(db, ofType, filter)).map(row => row.record);
}
