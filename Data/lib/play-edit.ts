import { type Edit, newRecord } from './edits';
import { writeWithEffects } from './effects';
import type { WriteContext } from './entities/effect-types';
import { linksOf } from './links';
import type { AnyRecord, TypedRecord } from './records';
import { deleteRecord } from './rules/deletion';
import { asStored } from './up-to-date';

/**
 * Shows what an edit will do once the server takes it, with no check of roles or stamps. Returns what it deleted.
 * An edit whose record or parent is gone does nothing: a delete wins.
 */
export async function playEdit(
  edit: Edit,
  userId: string,
  contextOf: (target: TypedRecord) => Promise<WriteContext>,
  store: WriteContext['store'],
): Promise<TypedRecord[]> {
  const { type, action, recordId, fields, updatedAt } = edit;
  const before = (await store.get(type, recordId)) as AnyRecord | undefined;
  const write = async (record: AnyRecord): Promise<void> =>
    writeWithEffects(
      { type, record },
      before ?? null,
      await contextOf({ type, record }),
      after => store.put(type, after as never),
    );

  if (!before && action === 'create') {
    for (const link of linksOf(type, fields)) {
      if (link.isParent && !(await store.get(link.type, link.id))) return [];
    }
    await write(newRecord(edit, userId, fields));
  } else if (before && action === 'update') {
    const latest = updatedAt > before.updatedAt ? { updatedAt } : {};
    await write({ ...asStored(before), ...fields, ...latest });
  } else if (before && action === 'delete') {
    return deleteRecord({ type, record: before }, store);
  }
  return [];
}
