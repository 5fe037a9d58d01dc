// After the server is restored from a backup, the device may hold the only copy of a record or of a change.
import { omit, pick } from 'es-toolkit';

import type { Edit, Fields } from '@home-equipment/data/edits';
import { effectsOf } from '@home-equipment/data/effects';
import { newId } from '@home-equipment/data/ids';
import {
  entityOf,
  isRecordType,
  propertyIdOf,
  RECORD_TYPES,
  type TypedRecord,
} from '@home-equipment/data/records';
import { asStored } from '@home-equipment/data/up-to-date';

import type { Sql } from '../../db/connection';

import { IN_LIST, selectJson } from './lists';
import { BROUGHT_BACK, enqueue } from './queue';
import { postponeForwardLinks } from './references';
import { selectTyped } from './rows';
import { requeueLostFiles } from './uploadRows';

/** In place of a feed, until the fresh pull brings the record again. */
const UNCONFIRMED = '?';

/** Under the year for which the server knows an edit's id again. */
const REMEMBERED_MS = 360 * 24 * 60 * 60_000;

/** An edit without its values, which may be lost to this user by the time that it is sent again. */
type Trace = Omit<Edit, 'fields'> & { names: string[] };

/** With the fields of a later release too, which the server may know. It ignores those that only it sets. */
function valuesOf({ type, record }: TypedRecord): Fields {
  const { usedOnce = [], serverFields } = entityOf(type);
  return omit<Fields, string>(asStored(record), [
    ...usedOnce,
    ...Object.keys(serverFields),
  ]);
}

/** Takes accepted edits off the queue. A create needs no trace: its record is one. */
export async function retireAccepted(
  sql: Sql,
  accepted: Edit[],
  now: string,
): Promise<void> {
  const traces = accepted
    .filter(edit => edit.action !== 'create')
    .map(({ fields, ...edit }): Trace => ({
      ...edit,
      names: Object.keys(fields),
    }));
  await sql(
    'INSERT INTO acknowledged (acknowledged_at, data) SELECT ?, value FROM json_each(?)',
    [now, JSON.stringify(traces)],
  );
  await sql('DELETE FROM acknowledged WHERE acknowledged_at < ?', [
    new Date(Date.parse(now) - REMEMBERED_MS).toISOString(),
  ]);
  await sql("DELETE FROM edits WHERE state = 'accepted'");
}

async function takeTraces(sql: Sql, condition: string): Promise<Trace[]> {
  const traces = await selectJson<Trace>(
    sql,
    `SELECT data FROM acknowledged WHERE ${condition} ORDER BY position`,
  );
  await sql(`DELETE FROM acknowledged WHERE ${condition}`);
  return traces;
}

/**
 * They keep their ids and stamps, so the server skips those that the backup holds, and later edits still win.
 * The values are the last that the server sent, so none that was overwritten comes back.
 */
async function requeueUpdates(sql: Sql): Promise<void> {
  const traces = await takeTraces(sql, "data ->> 'action' = 'update'");
  const known = await selectTyped(sql, `id ${IN_LIST}`, [
    JSON.stringify(traces.map(trace => trace.recordId)),
  ]);
  const records = new Map(known.map(one => [one.record.id, one]));
  const edits = traces.flatMap(({ names, ...edit }): Edit | [] => {
    const record = records.get(edit.recordId);
    return record ? { ...edit, fields: pick(valuesOf(record), names) } : [];
  });
  await enqueue(sql, edits, 'front');
}

const DELETE_OF_HELD_RECORD = `data ->> 'action' = 'delete' AND EXISTS (
  SELECT 1 FROM records WHERE id = acknowledged.data ->> 'recordId')`;

/** The backup may have been restored to undo these very deletes, so each waits for the user. */
async function holdDeletes(sql: Sql): Promise<void> {
  const traces = await takeTraces(sql, DELETE_OF_HELD_RECORD);
  const edits = traces.map(({ names: _, ...edit }) => ({
    ...edit,
    fields: {},
  }));
  await enqueue(sql, edits);
  await sql(
    `UPDATE edits SET state = 'refused', refusal = ? WHERE id ${IN_LIST}`,
    [JSON.stringify(BROUGHT_BACK), JSON.stringify(edits.map(edit => edit.id))],
  );
}

/** At the start of the fresh pull, with the queued edits lifted off the records. */
export async function doubtAllRecords(sql: Sql): Promise<void> {
  await requeueUpdates(sql);
  // What was made again since its deletion is meant to stay.
  await takeTraces(sql, DELETE_OF_HELD_RECORD);
  await sql('UPDATE records SET feed = ?', [UNCONFIRMED]);
  await sql("UPDATE edits SET state = 'pending' WHERE state = 'accepted'");
}

export function creationOf(target: TypedRecord): Edit {
  const { type, record } = target;
  return {
    id: newId(),
    type,
    recordId: record.id,
    action: 'create',
    fields: valuesOf(target),
    updatedAt: record.createdAt,
  };
}

/** Once the fresh pull is complete: queues, ahead of all else, each record that it did not bring. */
export async function resendUnconfirmed(
  sql: Sql,
  userId: string,
): Promise<void> {
  const unknown = await selectTyped(sql, 'feed = ?', [UNCONFIRMED]);
  const properties = await sql<{ id: string }>(
    "SELECT id FROM records WHERE id = property_id AND (feed != ? OR data ->> 'ownerId' = ?)",
    [UNCONFIRMED, userId],
  );
  const usable = new Set(properties.map(property => property.id));
  const mine = unknown.filter(one => {
    const propertyId = propertyIdOf(one);
    if (!isRecordType(one.type) || entityOf(one.type).madeByServer)
      return false;
    return propertyId
      ? usable.has(propertyId)
      : [one.record.ownerId, one.record.byUserId].includes(userId);
  });
  const rank = ({ type, record }: TypedRecord): number =>
    effectsOf(type).goesFirst?.(record) ? -1 : RECORD_TYPES.indexOf(type);
  mine.sort((one, other) => rank(one) - rank(other));
  await enqueue(sql, postponeForwardLinks(mine.map(creationOf)), 'front');
  await requeueLostFiles(sql, UNCONFIRMED);
  await sql('DELETE FROM records WHERE feed = ?', [UNCONFIRMED]);
  await holdDeletes(sql);
}
