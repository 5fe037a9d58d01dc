import { and, eq, gt, lte, type SQL, sql } from 'drizzle-orm';

import type { Change, Cursor } from '@home-equipment/data/api/sync';
import { canTurnPrivate } from '@home-equipment/data/rules/permissions';

import type { Database } from '../../database/open';
import {
  isAnyKey,
  type Prepared,
  prepareSelect,
} from '../../database/prepared';
import { records } from '../../database/tables';
import { type Access, isReadable } from '../../records/access';
import type { RecordRow } from '../../records/queries';
import { hashOf } from '../../secrets';

const PAGE_SIZE = 5000;

type SelectChanges = Prepared<
  (Omit<RecordRow, 'stamps'> & { change: number })[]
>;

function changesWhere(holds: SQL): SelectChanges {
  const { id, type, ownerId, propertyId, record, change } = records;
  return prepareSelect(query =>
    query
      .select({ id, type, ownerId, propertyId, record, change })
      .from(records)
      .where(
        and(
          holds,
          gt(change, sql.placeholder('from')),
          lte(change, sql.placeholder('end')),
        ),
      )
      .orderBy(change)
      .limit(sql.placeholder('room')),
  );
}

const OF_ACCOUNT = changesWhere(
  eq(records.ownerId, sql.placeholder('ownerId')),
);
const OF_PROPERTY = changesWhere(
  eq(records.propertyId, sql.placeholder('propertyId')),
);
const OF_RECORDS = changesWhere(isAnyKey(records.id, 'uuid'));

/** A set of one owner's records. Its name changes with what it holds, so new access pulls a whole history. */
interface Feed {
  name: string;
  ownerId: string;
  /** Takes the feed's other fields as its values. */
  select: SelectChanges;
  propertyId?: string;
  keys?: string[];
}

function feedsOf({ userId, memberships, sharedPartners }: Access): Feed[] {
  const partnerFeeds = [...new Set(sharedPartners.values())].map(ownerId => {
    const ids = [...sharedPartners.keys()]
      .filter(id => sharedPartners.get(id) === ownerId)
      .sort();
    return {
      name: `partners:${hashOf(ids.join())}`,
      ownerId,
      select: OF_RECORDS,
      keys: ids,
    };
  });
  return [
    // First, because a renamed one must be refilled in the page that drops the old.
    ...partnerFeeds,
    { name: 'account', ownerId: userId, select: OF_ACCOUNT },
    ...[...memberships.values()].map(({ propertyId, ownerId, role }) => ({
      name: `property:${propertyId}:${role}`,
      ownerId,
      select: OF_PROPERTY,
      propertyId,
    })),
  ];
}

/** Nothing past `lastChanges` is read. Each owner's changes commit in order, so nothing below it can arrive late. */
export async function pullChanges(
  db: Database,
  access: Access,
  positions: Cursor['feeds'],
  lastChanges: Map<string, number>,
): Promise<{ changes: Change[]; feeds: Cursor['feeds']; hasMore: boolean }> {
  const changes: Change[] = [];
  const feeds: Cursor['feeds'] = {};
  let room = PAGE_SIZE;

  for (const feed of feedsOf(access)) {
    const from = positions[feed.name] ?? 0;
    const end = lastChanges.get(feed.ownerId) ?? 0;
    feeds[feed.name] = from;
    if (from >= end || !room) continue;

    const rows = await feed.select(db, { ...feed, from, end, room });
    feeds[feed.name] = rows[room - 1]?.change ?? end;
    room -= rows.length;
    for (const row of rows) {
      const readable = isReadable(access, row);
      // What has become private must leave the devices that hold it.
      if (readable || !row.record || (canTurnPrivate(row.type) && from > 0)) {
        changes.push({
          feed: feed.name,
          type: row.type,
          id: row.id,
          record: readable ? row.record : null,
        });
      }
    }
  }
  return { changes, feeds, hasMore: !room };
}
