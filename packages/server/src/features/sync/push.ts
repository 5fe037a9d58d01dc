import { and, eq, sql } from 'drizzle-orm';

import type { RefusedEdit } from '@home-equipment/data/api/sync';
import type { Edit } from '@home-equipment/data/edits';
import { Refusal } from '@home-equipment/data/refusal';

import { prepareSql } from '../../database/prepared';
import { isAnyId } from '../../database/sql';
import { appliedEdits } from '../../database/tables';
import { applyEdit, loadForEdits } from '../../records/apply-edit';
import { writeAsUser } from '../../records/write';
import type { Services } from '../../services';

/** Marks edits as applied, and gives those that were not before. */
const claimEdits = prepareSql<{ id: string }>(sql`
  insert into applied_edits (user_id, id, applied_at)
  select ${sql.placeholder('userId')}::uuid, unnest(${sql.placeholder('ids')}::uuid[]), ${sql.placeholder('now')}::timestamptz
  on conflict do nothing
  returning id`);

export function pushEdits(
  services: Services,
  userId: string,
  edits: Edit[],
): Promise<RefusedEdit[]> {
  return writeAsUser(services, userId, async (writer, access) => {
    const claimed = await claimEdits(writer.tx, {
      userId,
      ids: edits.map(edit => edit.id),
      now: writer.now,
    });
    const unapplied = new Set(claimed.rows.map(edit => edit.id));
    const refused: RefusedEdit[] = [];

    await loadForEdits(writer, edits);
    for (const edit of edits) {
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
