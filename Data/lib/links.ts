import type { Fields } from './edits';
import { entityOf, idsIn, type RecordType } from './records';

export interface Link {
  field: string;
  id: string;
  type: RecordType;
  /** The record cannot outlive this one. */
  isParent: boolean;
}

/** Every record that these fields refer to. */
export function linksOf(type: RecordType, fields: Fields): Link[] {
  return Object.entries(entityOf(type).references).flatMap(
    ([field, { to, onDelete }]) =>
      idsIn(fields[field]).map(id => ({
        field,
        id,
        type: to as RecordType,
        isParent: onDelete === 'delete',
      })),
  );
}
