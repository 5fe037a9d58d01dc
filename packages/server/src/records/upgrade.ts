import { and, gt, isNotNull, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import type { AnyRecord } from '@home-equipment/data/records';
import { currentShape } from '@home-equipment/data/shape';
import { upToDate } from '@home-equipment/data/up-to-date';
import { CATALOG_FACTS } from '@home-equipment/equipment-catalog/record-facts';

import type { Database } from '../database/open';
import { asJson } from '../database/sql';
import { installation, records } from '../database/tables';
import { hashOf } from '../secrets';

const PAGE_SIZE = 2000;

/**
 * Brings the records of an earlier release, or of its backup, up to date. Devices do the same to
 * their copies, so this counts as no change and nothing is pulled again.
 */
export async function upgradeRecords(db: Database): Promise<void> {
  const recordShape = hashOf(currentShape());
  await db.transaction(async tx => {
    const [stored] = await tx.select().from(installation).for('update');
    if (stored?.recordShape === recordShape) return;
    for (let after: string | undefined, isDone = false; !isDone;) {
      const rows = await tx
        .select({ id: records.id, type: records.type, record: records.record })
        .from(records)
        .where(
          and(
            isNotNull(records.record),
            after ? gt(records.id, after) : undefined,
          ),
        )
        .orderBy(records.id)
        .limit(PAGE_SIZE);
      const changed = rows.flatMap(({ id, type, record: old }) => {
        const record = upToDate(
          { type, record: old as AnyRecord },
          CATALOG_FACTS,
        );
        return isEqual(record, old) ? [] : { id, record };
      });
      await tx.execute(sql`
        update records set record = given.record
        from jsonb_to_recordset(${asJson(changed)}) as given(id uuid, record jsonb)
        where records.id = given.id`);
      after = rows.at(-1)?.id;
      isDone = rows.length < PAGE_SIZE;
    }
    await tx.update(installation).set({ recordShape });
  });
}
