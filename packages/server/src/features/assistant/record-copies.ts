// A large property takes far longer to read than a question takes to answer. So a conversation keeps a copy,
// and each question reads only what has changed since, as a device does.
import { and, eq, gt, max } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { RecordType } from '@home-equipment/data/records';

import type { Database } from '../../database/open';
import { records } from '../../database/tables';
import {
  type LiveRow,
  pagesOfRows,
  type RecordRow,
} from '../../records/queries';

const MOST_ROWS = 150_000;
const KEPT_MS = 5 * 60_000;
/** With this many changes, the copy is made afresh. */
const MOST_CHANGES = 500;

interface Copy {
  change: number;
  rows: LiveRow<RecordType>[];
}

/** Gives the same array for as long as none of its rows changes. It checks no permission. */
export type CopyOf = <Type extends RecordType>(
  propertyId: string,
  type: Type,
) => Promise<LiveRow<Type>[]>;

async function readAll(
  db: Database,
  propertyId: string,
  type: RecordType,
): Promise<Copy['rows']> {
  const rows: Copy['rows'] = [];
  for await (const page of pagesOfRows(db, type, { propertyId }))
    rows.push(...page);
  return rows;
}

export function keepCopies(db: Database): CopyOf {
  const copies = new LRUCache<string, Copy>({
    maxSize: MOST_ROWS,
    sizeCalculation: ({ rows }) => rows.length + 1,
    ttl: KEPT_MS,
    ttlAutopurge: true,
    noUpdateTTL: true,
  });

  async function caughtUp(
    { change, rows }: Copy,
    propertyId: string,
    type: RecordType,
  ): Promise<Copy['rows'] | undefined> {
    const changed = await db
      .select()
      .from(records)
      .where(
        and(
          eq(records.propertyId, propertyId),
          gt(records.change, change),
          eq(records.type, type),
        ),
      )
      .limit(MOST_CHANGES);
    if (!changed.length) return rows;
    if (changed.length === MOST_CHANGES) return undefined;
    const ids = new Set(changed.map(row => row.departedId ?? row.id));
    return [
      ...rows.filter(row => !ids.has(row.id)),
      ...(changed as RecordRow[]).filter(
        (row): row is LiveRow<RecordType> => row.record !== null,
      ),
    ];
  }

  return async <Type extends RecordType>(propertyId: string, type: Type) => {
    const key = `${propertyId} ${type}`;
    const kept = copies.get(key);
    // Read first, so that a write which lands meanwhile is read again.
    const [latest] = await db
      .select({ change: max(records.change) })
      .from(records)
      .where(eq(records.propertyId, propertyId));
    const change = latest?.change ?? 0;
    const rows =
      (kept &&
        kept.change <= change &&
        (await caughtUp(kept, propertyId, type))) ||
      (await readAll(db, propertyId, type));
    copies.set(key, { change, rows });
    return rows as LiveRow<Type>[];
  };
}
