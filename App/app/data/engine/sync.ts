import type { ResponseOf } from '@home-equipment/data/api/endpoint';
import { type Cursor, PROTOCOL, sync } from '@home-equipment/data/api/sync';
import type { Edit } from '@home-equipment/data/edits';
import { LIMITS } from '@home-equipment/data/limits';
import { RECORD_TYPES } from '@home-equipment/data/records';
import { Refusal } from '@home-equipment/data/refusal';

import type { Sql } from '../../db/connection';

import type { Context, Topic } from './context';
import { IN_LIST } from './lists';
import { liftOverlay } from './overlay';
import { readQueue, replayQueue } from './queue';
import { doubtAllRecords, resendUnconfirmed, retireAccepted } from './restart';
import { deleteRows, putRows, readSetting, writeSetting } from './rows';
import { settleUploads } from './uploadRows';

type Answer = ResponseOf<typeof sync>;

interface Position {
  cursor: Cursor | null;
  /** The server was restored, and the fresh pull has not ended yet. */
  isRestarting: boolean;
  /** The server's, as of its last answer. */
  protocol?: number;
}

/** Keeps a batch of long notes under the size that proxies commonly allow, even at 3 bytes a character. */
const BATCH_CHARACTERS = 300_000;

function serverTooOld(): Refusal {
  return new Refusal(
    426,
    'update_server',
    'The server is too old for this app. Whoever runs it must update it. Your changes stay on this device until then.',
  );
}

async function nextBatch(sql: Sql): Promise<Edit[]> {
  const queued = await readQueue(
    sql,
    "state = 'pending'",
    [],
    LIMITS.syncEdits,
  );
  let size = 0;
  return queued
    .map(one => one.edit)
    .filter((edit, index) => {
      size += JSON.stringify(edit).length;
      return index === 0 || size <= BATCH_CHARACTERS;
    });
}

async function noteOutcomes(
  sql: Sql,
  sent: Edit[],
  refused: Answer['refused'],
): Promise<void> {
  await sql(`UPDATE edits SET state = 'accepted' WHERE id ${IN_LIST}`, [
    JSON.stringify(sent.map(edit => edit.id)),
  ]);
  const actions = new Map(sent.map(edit => [edit.id, edit.action]));
  for (const { editId, status, reason, message } of refused) {
    if (status === 404 && actions.get(editId) === 'delete') continue;
    await sql("UPDATE edits SET state = 'refused', refusal = ? WHERE id = ?", [
      JSON.stringify({ reason, message }),
      editId,
    ]);
  }
}

async function takeChanges(
  sql: Sql,
  changes: Answer['changes'],
): Promise<void> {
  const latest = [...new Map(changes.map(one => [one.id, one])).values()];
  await deleteRows(
    sql,
    latest.filter(one => !one.record).map(one => one.id),
  );
  await putRows(
    sql,
    latest.flatMap(({ type, feed, record }) =>
      record ? { type, feed, record } : [],
    ),
  );
}

/** Lifts the queued edits off the records, takes the server's changes, and lays what is still queued on again. */
async function takeAnswer(
  sql: Sql,
  { userId, clock }: Context,
  from: Position,
  sent: Edit[],
  answer: Answer,
): Promise<Set<Topic>> {
  const { restarted, changes, cursor, hasMore, account } = answer;
  const topics = new Set<Topic>(['account', ...changes.map(one => one.type)]);
  const isRestarting = restarted || from.isRestarting;
  const lostFeeds = Object.keys(from.cursor?.feeds ?? {}).filter(
    feed => !(feed in cursor.feeds),
  );
  if (sent.length && !restarted) await noteOutcomes(sql, sent, answer.refused);
  const accepted = await readQueue(sql, "state = 'accepted'");

  if (
    isRestarting ||
    [changes, lostFeeds, sent, accepted].some(list => list.length)
  ) {
    await liftOverlay(sql);
    if (restarted) await doubtAllRecords(sql);
    if (lostFeeds.length) {
      await sql(`DELETE FROM records WHERE feed ${IN_LIST}`, [
        JSON.stringify(lostFeeds),
      ]);
    }
    await takeChanges(sql, changes);
    if (!hasMore && accepted.length)
      await retireAccepted(
        sql,
        accepted.map(one => one.edit),
        account.serverTime,
      );
    if (!hasMore && isRestarting) await resendUnconfirmed(sql, userId);
    const replayed = await replayQueue(sql, account);
    await settleUploads(sql);

    const isBroad =
      isRestarting ||
      lostFeeds.length ||
      accepted.some(one => one.edit.action === 'delete');
    const types = isBroad ? RECORD_TYPES : accepted.map(one => one.edit.type);
    for (const topic of [...types, ...replayed, 'queue'] as const)
      topics.add(topic);
  }

  const position: Position = {
    cursor,
    isRestarting: isRestarting && hasMore,
    protocol: answer.protocol,
  };
  const clockOffset = Date.parse(account.serverTime) - clock();
  await Promise.all([
    writeSetting(sql, 'position', position),
    writeSetting(sql, 'account', { account, clockOffset }),
    !hasMore && writeSetting(sql, 'lastSyncedAt', account.serverTime),
  ]);
  return topics;
}

/** Pushes and pulls until nothing is left of either. */
export async function syncRecords(context: Context): Promise<void> {
  const { database, api } = context;
  async function ask(cursor: Cursor | null, edits: Edit[]): Promise<Answer> {
    const body = { protocol: PROTOCOL.current, cursor, edits };
    const answer = await api.call(sync, { body });
    if (answer.protocol < PROTOCOL.oldestServer) throw serverTooOld();
    return answer;
  }
  let nextPage: Promise<Answer> | undefined;
  for (let mustAsk = true; ;) {
    const [position, batch] = await Promise.all([
      readSetting<Position>(database.sql, 'position'),
      nextBatch(database.sql),
    ]);
    const from: Position = position ?? { cursor: null, isRestarting: false };
    // Queued edits may need records that have yet to be sent again, and a server that is too old would mangle them.
    const mustWait =
      from.isRestarting || (from.protocol ?? 0) < PROTOCOL.oldestServer;
    const waiting = mustWait ? [] : batch;
    if (!mustAsk && !waiting.length) return;
    const edits = nextPage ? [] : waiting;
    const answer: Answer = await (nextPage ?? ask(from.cursor, edits));
    // The next page travels while this one is stored, unless edits need the turn.
    nextPage =
      answer.hasMore && !waiting.length ? ask(answer.cursor, []) : undefined;
    nextPage?.catch(() => {});
    await context.changed(
      await database.transaction(sql =>
        takeAnswer(sql, context, from, edits, answer),
      ),
    );
    mustAsk = answer.hasMore;
  }
}
