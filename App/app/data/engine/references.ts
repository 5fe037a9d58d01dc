import type { Edit, Fields } from '@home-equipment/data/edits';
import { newId } from '@home-equipment/data/ids';
import { linksOf } from '@home-equipment/data/links';

/**
 * An asset names its photo, and the photo its asset, but the server takes no reference to what it
 * has yet to see. Such a field moves to an update after the last of the edits.
 */
export function postponeForwardLinks(edits: Edit[]): Edit[] {
  const unmade = new Set(
    edits.filter(edit => edit.action === 'create').map(edit => edit.recordId),
  );
  const postponed: Edit[] = [];
  const first = edits.map(edit => {
    unmade.delete(edit.recordId);
    const fields = { ...edit.fields };
    const later: Fields = {};
    for (const { field, id, isParent } of linksOf(edit.type, edit.fields)) {
      if (isParent || !unmade.has(id)) continue;
      later[field] = edit.fields[field];
      delete fields[field];
    }
    if (Object.keys(later).length)
      postponed.push({ ...edit, id: newId(), action: 'update', fields: later });
    return { ...edit, fields };
  });
  return [...first, ...postponed];
}
