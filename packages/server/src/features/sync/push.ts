import { and, eq, sql } from 'drizzle-orm';
import { takeWhile } from 'es-toolkit';

import type { RefusedEdit } from '@home-equipment/data/api/sync';
import type { Edit } from '@home-equipment/data/edits';
import { Refusal } from '@home-equipment/data/refusal';

import { prepareSql } from '../../database/prepared';
import { isAnyId } from '../../database/sql';
import { appliedEdits } from '../../database/tables';
import { giveWay } from '../../give-way';
import { type Access, isReadable } from '../../records/access';
import { applyEdit, loadForEdits } from '../../records/apply-edit';
import { emptyLargeProperty } from '../../records/empty-property';
import type { RecordRow } from '../../records/queries';
import { writeAsUser } from '../../records/write';
import type { RecordWriter } from '../../records/writer';
import type { Services } from '../../services';

/** Marks edits as applied, and gives those that were not before. */
const claimEdits = prepareSql<{ id: string }>(sql`
  insert into applied_edits (user_id, id, applied_at)
  select ${sql.placeholder('userId')}::uuid, unnest(${sql.placeholder('ids')}::uuid[]), ${sql.placeholder('now')}::timestamptz
  on conflict do nothing
  returning id`);

/** Each step is a transaction, during which the embedded database answers nobody else. */
const EDITS_PER_STEP = 100;

const deletesProperty = ({ action, type }: Edit): boolean =>
  action === 'delete' && type === 'property';

/** A property's deletion begins a step, as the edits before it may take something out of that property. */
function inSteps(edits: Edit[]): Edit[][] {
  const steps: Edit[][] = [];
  for (const edit of edits) {
    const last = steps.at(-1);
    if (last && last.length < EDITS_PER_STEP && !deletesProperty(edit))
      last.push(edit);
    else steps.push([edit]);
  }
  return steps;
}

/** The rows that the deletes at the start of these edits name, as far as they are worth planning together. */
function rowsToRemove(
  writer: RecordWriter,
  access: Access,
  edits: Edit[],
): RecordRow[] {
  return takeWhile(edits, edit => edit.action === 'delete').flatMap(edit => {
    const row = writer.row(edit.recordId);
    return row && row.type !== 'property' && isReadable(access, row) ? row : [];
  });
}

function pushStep(
  services: Services,
  userId: string,
  edits: Edit[],
  remade: Set<string>,
): Promise<RefusedEdit[]> {
  return writeAsUser(services, userId, async (writer, access) => {
    writer.remade = remade;
    const claimed = await claimEdits(writer.tx, {
      userId,
      ids: edits.map(edit => edit.id),
      now: writer.now,
    });
    const unapplied = new Set(claimed.rows.map(edit => edit.id));
    const refused: RefusedEdit[] = [];

    await loadForEdits(writer, edits);
    for (const [at, edit] of edits.entries()) {
      if ((edit.action === 'delete') !== (edits[at - 1]?.action === 'delete'))
        await writer.planRemovals(
          rowsToRemove(writer, access, edits.slice(at)),
        );
      if (!unapplied.has(edit.id)) continue;
      try {
        await applyEdit(writer, access, edit);
        unapplied.delete(edit.id);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { status, reason, message } = error;
        refused.push({ editId: edit.id, status, reason, message });
      }
    }
    // A refused edit may be sent again.
    if (unapplied.size) {
      await writer.tx
        .delete(appliedEdits)
        .where(
          and(
            eq(appliedEdits.userId, userId),
            isAnyId(appliedEdits.id, unapplied),
          ),
        );
    }
    return refused;
  });
}

/** A failure may leave the first edits applied. Each applies once, so the sender just sends them all again. */
export async function pushEdits(
  services: Services,
  userId: string,
  edits: Edit[],
): Promise<RefusedEdit[]> {
  const refused: RefusedEdit[] = [];
  const remade = new Set<string>();
  for (const [at, step] of inSteps(edits).entries()) {
    if (at) await giveWay();
    for (const { recordId } of step.filter(deletesProperty))
      await emptyLargeProperty(services, userId, recordId);
    refused.push(...(await pushStep(services, userId, step, remade)));
  }
  return refused;
}
