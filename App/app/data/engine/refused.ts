// What the server would not take stays on the device until the user retries, fixes or discards it.
import { partition } from 'es-toolkit';

import type { Edit } from '@home-equipment/data/edits';
import type { Account } from '@home-equipment/data/entities/account';
import { linksOf } from '@home-equipment/data/links';
import type { AnyRecord, RecordType } from '@home-equipment/data/records';

import type { Sql } from '../../db/connection';

import { IN_LIST } from './lists';
import { liftOverlay } from './overlay';
import { dequeue, readQueue, type Reason, replayQueue, requeue } from './queue';
import { selectTyped } from './rows';
import { dropUploads, type KeptFile, readUploads } from './uploadRows';

export interface RefusedChange extends Reason {
  /** The edit's id, or the document's for an upload. */
  id: string;
  action: Edit['action'] | 'upload';
  type: RecordType;
  recordId: string;
  fields: Edit['fields'];
  /** As screens show it, so its form can fix it. Null where it or its parent is gone. */
  record: AnyRecord | null;
  /** Unsent files, which discarding deletes. */
  files: KeptFile[];
}

async function refusedEdits(sql: Sql): Promise<Edit[]> {
  return (await readQueue(sql, "state = 'refused'")).map(one => one.edit);
}

/** An edit, and the later ones that need the record that it makes. */
function withDependants(first: Edit, others: Edit[]): Edit[] {
  const made = new Set(first.action === 'create' ? [first.recordId] : []);
  const dependants = others.filter(edit => {
    const needs = linksOf(edit.type, edit.fields).map(link => link.id);
    const depends =
      edit.id !== first.id &&
      [edit.recordId, ...needs].some(id => made.has(id));
    if (depends && edit.action === 'create') made.add(edit.recordId);
    return depends;
  });
  return [first, ...dependants];
}

export async function listRefused(sql: Sql): Promise<RefusedChange[]> {
  const queued = await readQueue(sql, "state = 'refused'");
  const uploads = await readUploads(sql, "state IN ('queued', 'refused')");
  const changes = [
    ...queued.map(({ edit, refusal }) => ({ ...edit, refusal })),
    ...uploads.map(({ documentId, refusal }) => ({
      id: documentId,
      action: 'upload' as const,
      type: 'document' as const,
      recordId: documentId,
      fields: {},
      refusal,
    })),
  ];
  const shown = await selectTyped(sql, `id ${IN_LIST}`, [
    JSON.stringify(changes.map(change => change.recordId)),
  ]);
  const records = new Map(shown.map(({ record }) => [record.id, record]));
  const files = new Map(uploads.map(one => [one.documentId, one.files]));
  return changes.flatMap(({ id, action, type, recordId, fields, refusal }) =>
    refusal
      ? {
          ...refusal,
          ...{ id, action, type, recordId, fields },
          record: records.get(recordId) ?? null,
          files: action === 'update' ? [] : (files.get(recordId) ?? []),
        }
      : [],
  );
}

/** Without an id, everything is tried again. */
export async function retryRefused(sql: Sql, id?: string): Promise<void> {
  const edits = await refusedEdits(sql);
  const chosen = edits.filter(edit => edit.id === id);
  await requeue(
    sql,
    id ? chosen.flatMap(edit => withDependants(edit, edits)) : edits,
  );
  await sql(
    `UPDATE uploads SET state = 'queued', refusal = NULL, retry_at = 0
     WHERE state = 'refused' AND document_id = coalesce(?, document_id)`,
    [id ?? null],
  );
}

/** Forgets a change, and shows the server's values again. */
export async function discardRefused(
  sql: Sql,
  account: Account,
  id: string,
): Promise<void> {
  const edits = await refusedEdits(sql);
  const edit = edits.find(one => one.id === id);
  // Records that merely refer to this one are work of their own, and stay.
  const gone = edit?.action === 'create' ? [edit.recordId] : [];
  const discarded = edits.filter(one => {
    const isChild = linksOf(one.type, one.fields).some(
      link => link.isParent && gone.includes(link.id),
    );
    if (isChild && one.action === 'create') gone.push(one.recordId);
    return one === edit || gone.includes(one.recordId);
  });
  await dequeue(
    sql,
    discarded.map(one => one.id),
  );
  await dropUploads(sql, [id, ...gone]);
  await liftOverlay(sql);
  await replayQueue(sql, account);
}

/** Gives all that was put in a new property, which the server refused, to another, and sends it again. */
export async function moveOutOfRefused(
  sql: Sql,
  account: Account,
  fromId: string,
  toId: string,
): Promise<void> {
  const queued = (await readQueue(sql, "state != 'accepted'")).map(
    one => one.edit,
  );
  const creation = queued.find(
    edit => edit.recordId === fromId && edit.action === 'create',
  );
  if (!creation) return;
  const [own, contents] = partition(
    withDependants(creation, queued),
    edit => edit.recordId === fromId,
  );
  await dequeue(
    sql,
    own.map(edit => edit.id),
  );
  await requeue(
    sql,
    contents.map(edit =>
      edit.fields.propertyId === fromId
        ? { ...edit, fields: { ...edit.fields, propertyId: toId } }
        : edit,
    ),
  );
  await sql(
    `UPDATE uploads SET property_id = ?, state = replace(state, 'refused', 'queued'), refusal = NULL, retry_at = 0
     WHERE property_id = ?`,
    [toId, fromId],
  );
  await liftOverlay(sql);
  await replayQueue(sql, account);
}

/** Saving a record fixes what was refused of it: the refused edits go out again with the new values in them. */
export async function fixRefused(sql: Sql, update: Edit): Promise<void> {
  // Whoever edits a record means to keep it.
  await sql(
    "DELETE FROM edits WHERE record_id = ? AND state = 'refused' AND data ->> 'action' = 'delete'",
    [update.recordId],
  );
  const edits = await refusedEdits(sql);
  const again = edits
    .filter(edit => edit.recordId === update.recordId)
    .flatMap(edit => withDependants(edit, edits));
  await requeue(
    sql,
    edits
      .filter(edit => again.includes(edit))
      .map(edit =>
        edit.recordId === update.recordId
          ? { ...edit, fields: { ...edit.fields, ...update.fields } }
          : edit,
      ),
  );
}
