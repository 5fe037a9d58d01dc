import { and, eq, sql } from 'drizzle-orm';

import type { RefusedEdit } from '@home-equipment/data/api/sync';
import type { Edit } from '@home-equipment/data/edits';
import { Refusal } from '@home-equipment/data/refusal';

import { asJson, isAnyId } from '../../database/sql';
import { appliedEdits } from '../../database/tables';
import { applyEdit, loadForEdits } from '../../records/apply-edit';
import { writeAsUser } from '../../records/write';
import type { Services } from '../../services';

export function pushEdits(
  services: Services,
  userId: string,
  edits: Edit[],
): Promise<RefusedEdit[]> {
  return writeAsUser(services, userId, async (writer, access) => {
    const earlier = await writer.tx
      .select({ id: appliedEdits.id })
      .from(appliedEdits)
      .where(
        and(
          eq(appliedEdits.userId, userId),
          isAnyId(
            appliedEdits.id,
            edits.map(edit => edit.id),
          ),
        ),
      );
    const seen = new Set(earlier.map(edit => edit.id));
    const applied: string[] = [];
    const refused: RefusedEdit[] = [];

    await loadForEdits(writer, edits);
    for (const edit of edits) {
      if (seen.has(edit.id)) continue;
      try {
        await applyEdit(writer, access, edit);
        seen.add(edit.id);
        applied.push(edit.id);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { status, reason, message } = error;
        refused.push({ editId: edit.id, status, reason, message });
      }
    }
    await writer.tx.execute(sql`
      insert into applied_edits (user_id, id, applied_at)
      select ${userId}::uuid, id::uuid, ${writer.now.toISOString()}::timestamptz
      from jsonb_array_elements_text(${asJson(applied)}) as id`);
    return refused;
  });
}
