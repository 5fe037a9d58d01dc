import { and, eq, isNotNull } from 'drizzle-orm';

import { RECORD_TYPES, type RecordType } from '@home-equipment/data/records';
import { writeRefusal } from '@home-equipment/data/rules/permissions';

import { records } from '../database/tables';
import { giveWay } from '../give-way';
import type { Services } from '../services';

import { type Access, actorFor } from './access';
import { listRows } from './queries';
import { writeAsUser } from './write';
import type { RecordWriter } from './writer';

const ROWS_PER_STEP = 500;
const LARGE_ROWS = 2000;

// Documents go first, or each receipt would look for its image. Then what belongs to assets, and assets last.
const IN_ORDER = new Set<RecordType>([
  'document',
  ...RECORD_TYPES.toReversed(),
]);
IN_ORDER.delete('property');

async function mayDelete(
  writer: RecordWriter,
  access: Access,
  id: string,
): Promise<boolean> {
  await writer.load([id]);
  const [row, property] = [writer.row(id), writer.get('property', id)];
  const actor = row && property && actorFor(access, row);
  if (!actor) return false;
  const owner = writer.owner(row.ownerId);
  return !writeRefusal(
    { actor, action: 'delete', type: 'property', owner, property },
    writer.now,
  );
}

/**
 * Call it before a property's deletion. A large one is emptied in steps, as one transaction would hold up every other
 * account; if that is cut short, deleting it again goes on from there. A small one, or a forbidden one, is left as it is.
 */
export async function emptyLargeProperty(
  services: Services,
  userId: string,
  propertyId: string,
): Promise<void> {
  const [isLarge] = await services.db
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.propertyId, propertyId), isNotNull(records.record)))
    .offset(LARGE_ROWS)
    .limit(1);
  if (!isLarge) return;

  for (const type of IN_ORDER) {
    let after: string | undefined;
    do {
      await giveWay();
      after = await writeAsUser(services, userId, async (writer, access) => {
        if (!(await mayDelete(writer, access, propertyId))) return undefined;
        const rows = await listRows(writer.tx, type, {
          propertyId,
          after,
          limit: ROWS_PER_STEP,
        });
        writer.drop(rows);
        return rows[ROWS_PER_STEP - 1]?.id;
      });
    } while (after);
  }
}
