import { and, eq, gt, isNotNull, lte, or, type SQL, sql } from 'drizzle-orm';

import type { Change, Cursor } from '@home-equipment/data/api/sync';
import type { Membership } from '@home-equipment/data/entities/account';
import { canTurnPrivate } from '@home-equipment/data/rules/permissions';

import type { Database } from '../../database/open';
import {
  isAnyKey,
  type Prepared,
  prepareSelect,
} from '../../database/prepared';
import { records } from '../../database/tables';
import { giveWay } from '../../give-way';
import { type Access, isReadable } from '../../records/access';
import { type History, isAhead } from '../../records/eras';
import { findRows, type RecordRow } from '../../records/queries';
import { hashOf } from '../../secrets';

const PAGE_SIZE = 5000;
const ROWS_PER_QUERY = 1000;

type SelectChanges = Prepared<
  (Omit<RecordRow, 'stamps'> & { change: number; departedId: string | null })[]
>;

function changesWhere(holds: SQL): SelectChanges {
  const { id, type, ownerId, propertyId, record, change, departedId } = records;
  return prepareSelect(query =>
    query
      .select({ id, type, ownerId, propertyId, record, change, departedId })
      .from(records)
      .where(
        and(
          holds,
          gt(change, sql.placeholder('from')),
          lte(change, sql.placeholder('end')),
          or(isNotNull(record), gt(change, sql.placeholder('began'))),
        ),
      )
      .orderBy(change)
      .limit(sql.placeholder('limit')),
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

function feedNameOf({ propertyId, role }: Membership): string {
  return `property:${propertyId}:${role}`;
}

/** Records that left a shared property: as they are now for whoever can still read them, and gone for anyone else. */
async function departedFrom(
  db: Database,
  access: Access,
  feed: string,
  ids: string[],
): Promise<Change[]> {
  return (await findRows(db, ids)).map(row => {
    const { id, type, record } = row;
    const share = access.memberships.get(row.propertyId ?? '');
    return share && isReadable(access, row)
      ? { feed: feedNameOf(share), type, id, record }
      : { feed, type, id, record: null };
  });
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
    ...[...memberships.values()].map(share => ({
      name: feedNameOf(share),
      ownerId: share.ownerId,
      select: OF_PROPERTY,
      propertyId: share.propertyId,
    })),
  ];
}

/** Whether the device has read changes that the server no longer has, as after it was put back from a copy. */
export function isCursorAhead(
  { feeds, eras }: Cursor,
  access: Access,
  histories: Map<string, History>,
): boolean {
  return feedsOf(access).some(({ name, ownerId }) => {
    const [history, position] = [histories.get(ownerId), feeds[name]];
    return history && position && isAhead(history, position, eras?.[ownerId]);
  });
}

type Position = Omit<Cursor, 'epoch'>;

/** For a device that must pull afresh. It holds records, so it is told of every deletion. */
export function startOver(access: Access): Position {
  return {
    feeds: Object.fromEntries(feedsOf(access).map(({ name }) => [name, 0])),
  };
}

/** Nothing past an owner's last change is read. Each owner's changes commit in order, so nothing below it can arrive late. */
export async function pullChanges(
  db: Database,
  access: Access,
  from: Position,
  histories: Map<string, History>,
): Promise<{ changes: Change[]; position: Position; hasMore: boolean }> {
  const changes: Change[] = [];
  const position: Required<Position> = { feeds: {}, eras: {}, began: {} };
  let room = PAGE_SIZE;

  for (const feed of feedsOf(access)) {
    const { name, ownerId } = feed;
    const { lastChange: end = 0, era = 0 } = histories.get(ownerId) ?? {};
    const began = name in from.feeds ? (from.began?.[name] ?? 0) : end;
    let reached = from.feeds[name] ?? 0;
    const isNew = !reached;

    while (reached < end && room) {
      const limit = Math.min(room, ROWS_PER_QUERY);
      const rows = await feed.select(db, {
        ...feed,
        from: reached,
        end,
        began,
        limit,
      });
      reached = rows[limit - 1]?.change ?? end;
      room -= rows.length;
      for (const row of rows) {
        if (row.departedId) continue;
        const { id, type, record } = row;
        const readable = isReadable(access, row);
        // What has become private must leave the devices that hold it.
        if (readable || !record || (canTurnPrivate(type) && !isNew))
          changes.push({
            feed: name,
            type,
            id,
            record: readable ? record : null,
          });
      }
      if (feed.propertyId) {
        const ids = rows.flatMap(row => row.departedId ?? []);
        changes.push(...(await departedFrom(db, access, name, ids)));
      }
      if (rows.length === ROWS_PER_QUERY) await giveWay();
    }
    position.feeds[name] = reached;
    position.eras[ownerId] = era;
    if (reached < began) position.began[name] = began;
  }
  return { changes, position, hasMore: !room };
}
