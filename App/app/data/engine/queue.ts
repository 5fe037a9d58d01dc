import type { Edit } from '@home-equipment/data/edits';
import type { Account } from '@home-equipment/data/entities/account';
import { newId } from '@home-equipment/data/ids';
import type { RecordType } from '@home-equipment/data/records';

import type { Sql, SqlValue } from '../../db/connection';

import { IN_LIST } from './lists';
import { Overlay } from './overlay';

export interface Reason {
  reason: string;
  message: string;
}

/** Such a delete is only on offer: its record shows until the user sends it again. */
export const BROUGHT_BACK: Reason = {
  reason: 'restored',
  message:
    'You deleted this, and the server was then restored from a backup that has it. Try again to delete it, or discard this change to keep it.',
};

/** An `accepted` edit stays until the pull has caught up with it, so that its record never flickers. */
export interface QueuedEdit {
  position: number;
  state: 'pending' | 'accepted' | 'refused';
  refusal: Reason | null;
  edit: Edit;
}

export async function readQueue(
  sql: Sql,
  condition = 'true',
  params: SqlValue[] = [],
  limit = -1,
): Promise<QueuedEdit[]> {
  const rows = await sql<
    Pick<QueuedEdit, 'position' | 'state'> & {
      refusal: string | null;
      data: string;
    }
  >(
    `SELECT position, state, refusal, data FROM edits WHERE ${condition} ORDER BY position LIMIT ?`,
    [...params, limit],
  );
  return rows.map(({ position, state, refusal, data }) => ({
    position,
    state,
    refusal: refusal ? (JSON.parse(refusal) as Reason) : null,
    edit: JSON.parse(data) as Edit,
  }));
}

export async function enqueue(
  sql: Sql,
  edits: Edit[],
  end: 'back' | 'front' = 'back',
): Promise<void> {
  const [ends] = await sql<{ back: number; front: number }>(
    `SELECT (SELECT coalesce(max(position), 0) + 1 FROM edits) AS back,
            (SELECT coalesce(min(position), 0) - ? FROM edits) AS front`,
    [edits.length],
  );
  await sql(
    `INSERT INTO edits (position, id, record_id, state, data)
     SELECT ? + key, value ->> 'id', value ->> 'recordId', 'pending', value FROM json_each(?)`,
    [ends?.[end] ?? 0, JSON.stringify(edits)],
  );
}

export async function dequeue(sql: Sql, editIds: string[]): Promise<void> {
  await sql(`DELETE FROM edits WHERE id ${IN_LIST}`, [JSON.stringify(editIds)]);
}

/** Queues refused edits again, last and under new ids, since the server answers each id once. */
export async function requeue(sql: Sql, edits: Edit[]): Promise<void> {
  await dequeue(
    sql,
    edits.map(edit => edit.id),
  );
  await enqueue(
    sql,
    edits.map(edit => ({ ...edit, id: newId() })),
  );
}

/** Lays the whole queue over the server's records. Returns the types that it changed. */
export async function replayQueue(
  sql: Sql,
  account: Account,
): Promise<Set<RecordType>> {
  const edits = (await readQueue(sql))
    .filter(queued => queued.refusal?.reason !== BROUGHT_BACK.reason)
    .map(queued => queued.edit);
  const overlay = new Overlay(sql, account);
  await overlay.preload(edits);
  for (const edit of edits) await overlay.apply(edit);
  await overlay.flush();
  return overlay.touched;
}
