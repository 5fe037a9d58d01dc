import {
  changedFields,
  type Edit,
  edit as editSchema,
  newRecord,
  nextStamp,
  withoutDefaults,
} from '@home-equipment/data/edits';
import { effectsOf } from '@home-equipment/data/effects';
import type { Account } from '@home-equipment/data/entities/account';
import { newId } from '@home-equipment/data/ids';
import { linksOf } from '@home-equipment/data/links';
import {
  entityOf,
  type InputOf,
  type RecordType,
  type TypedRecord,
} from '@home-equipment/data/records';
import { notFound, parseOrRefuse, Refusal } from '@home-equipment/data/refusal';

import type { Sql } from '../../db/connection';

import { accessTo } from './access';
import { withForeseenMade } from './foreseen';
import { IN_LIST } from './lists';
import { Overlay } from './overlay';
import { enqueue, readQueue } from './queue';
import { postponeForwardLinks } from './references';
import { fixRefused } from './refused';
import { dropUploads, settleUploads } from './uploadRows';

export interface CreateOptions {
  id?: string;
  updatedAt?: string;
}

export type Write = {
  [Type in RecordType]: { type: Type } & (
    | ({ action: 'create'; fields: InputOf<Type> } & CreateOptions)
    | { action: 'update'; id: string; fields: Partial<InputOf<Type>> }
    | { action: 'delete'; id: string }
  );
}[RecordType];

interface Writer {
  overlay: Overlay;
  account: Account;
  now: Date;
}

function draftEdit(write: Write, now: Date): Edit {
  const stamp = write.action === 'create' ? write.updatedAt : undefined;
  return parseOrRefuse(editSchema, {
    id: newId(),
    type: write.type,
    action: write.action,
    recordId: write.id ?? newId(),
    fields: write.action === 'delete' ? {} : write.fields,
    updatedAt: stamp ?? nextStamp(now),
  });
}

async function authorise(
  { overlay, account, now }: Writer,
  { action, fields }: Edit,
  target: TypedRecord,
): Promise<void> {
  const { type, record } = target;
  for (const link of linksOf(type, fields)) {
    if (!(await overlay.get(link.type, link.id))) throw notFound();
  }
  const { ownerId, property } = await overlay.placeOf(target);
  const access = accessTo(account, ownerId, property, now);
  if (!access) throw notFound();
  const admit = action === 'create' ? effectsOf(type).admit : undefined;
  const refusal =
    access.whyNot(action, type, record) ??
    (await admit?.(await overlay.contextOf(target, now)));
  if (refusal) throw refusal;
}

/** The edit to queue, valid and allowed, or null where it would change nothing. */
async function check(writer: Writer, draft: Edit): Promise<Edit | null> {
  const { type, action } = draft;
  const record = await writer.overlay.get(type, draft.recordId);
  if (action === 'create') {
    if (record) return null;
    const { input, madeByServer } = entityOf(type);
    if (madeByServer)
      throw new Refusal(400, 'invalid', `Only the server makes a ${type}.`);
    const fields = withoutDefaults(type, parseOrRefuse(input, draft.fields));
    const edit = { ...draft, fields };
    const made = newRecord(edit, writer.account.user.id);
    await authorise(writer, edit, { type, record: made });
    return edit;
  }
  if (!record) {
    if (action === 'delete') return null;
    throw notFound();
  }
  const fields = changedFields(type, record, draft.fields);
  if (action === 'update' && !Object.keys(fields).length) return null;
  const edit = { ...draft, fields, updatedAt: nextStamp(writer.now, record) };
  await authorise(writer, edit, { type, record });
  return edit;
}

/** Changes the records and queues the edits. One refusal undoes the transaction, and so all of them. */
export async function applyWrites(
  sql: Sql,
  writes: Write[],
  account: Account,
  now: Date,
): Promise<Set<RecordType>> {
  const overlay = new Overlay(sql, account);
  const drafts = writes.map(write => draftEdit(write, now));
  await overlay.preload(drafts);
  const wanted: Edit[] = [];
  for (const draft of drafts) {
    const exists = await overlay.get(draft.type, draft.recordId);
    if (draft.action !== 'create' || !exists) wanted.push(draft);
  }

  const refused = await readQueue(sql, "state = 'refused'");
  const refusedRecords = new Set(refused.map(one => one.edit.recordId));
  const edits: Edit[] = [];
  const deleted: string[][] = [];
  async function storeEdits(): Promise<void> {
    await overlay.flush();
    await enqueue(sql, await withForeseenMade(sql, edits.splice(0)));
  }
  for (const draft of postponeForwardLinks(wanted)) {
    const edit = await check({ overlay, account, now }, draft);
    if (!edit) continue;
    deleted.push(await overlay.apply(edit));
    if (edit.action === 'update' && refusedRecords.has(edit.recordId)) {
      // The fix may refer to a record that this call makes.
      await storeEdits();
      await fixRefused(sql, edit);
    }
    edits.push(edit);
  }
  await storeEdits();

  await sql(
    `DELETE FROM edits WHERE state = 'refused' AND record_id ${IN_LIST}`,
    [JSON.stringify(deleted.flat())],
  );
  await dropUploads(sql, deleted.flat());
  await settleUploads(sql);
  return overlay.touched;
}
