import { type Asset, assetTitle } from '../entities/asset';
import type { Property } from '../entities/property';
import {
  type AnyRecord,
  entityOf,
  RECORD_TYPES,
  type RecordType,
  type TypedRecord,
  withoutIds,
} from '../records';

/** Finds the records of `type` whose `field` holds one of `ids`. */
export type FindReferrers = (
  type: RecordType,
  field: string,
  ids: string[],
) => Promise<AnyRecord[]>;

export interface DeletionPlan {
  /** The target and all that goes with it. */
  deleted: TypedRecord[];
  /** Records that stay, with their references to deleted ones cleared. */
  changed: TypedRecord[];
}

function referencesTo(
  target: RecordType,
  onDelete: 'delete' | 'clear',
): { type: RecordType; field: string }[] {
  return RECORD_TYPES.flatMap(type =>
    Object.entries(entityOf(type).references)
      .filter(([, to]) => to.to === target && to.onDelete === onDelete)
      .map(([field]) => ({ type, field })),
  );
}

/** What deleting a record takes with it. `property` is the one that holds it; a partner has none. */
export async function planDeletion(
  target: TypedRecord,
  property: Pick<Property, 'kind'> | undefined,
  findReferrers: FindReferrers,
): Promise<DeletionPlan> {
  const deleted = new Map([[target.record.id, target]]);
  const changed = new Map<string, TypedRecord>();
  const idsOf = (type: RecordType): string[] =>
    [...deleted.values()]
      .filter(one => one.type === type)
      .map(one => one.record.id);
  const keep = ({ type, record }: TypedRecord, fields: object): void => {
    deleted.delete(record.id);
    const latest = changed.get(record.id)?.record ?? record;
    changed.set(record.id, { type, record: { ...latest, ...fields } });
  };

  // Every record names its property and its asset itself, so one level reaches them all.
  for (const { type, field } of referencesTo(target.type, 'delete')) {
    for (const record of await findReferrers(type, field, [target.record.id])) {
      deleted.set(record.id, { type, record });
    }
  }
  if (target.type === 'property')
    return { deleted: [...deleted.values()], changed: [] };

  if (target.type === 'asset') {
    // A rental's receipts are its tax ledger, which outlives the equipment.
    const formerAssetName = assetTitle(target.record as Asset);
    for (const one of property?.kind === 'rental'
      ? [...deleted.values()]
      : []) {
      if (one.type === 'receipt') keep(one, { assetId: null, formerAssetName });
    }
    for (const receipt of await findReferrers(
      'receipt',
      'documentId',
      idsOf('document'),
    )) {
      const image = deleted.get(receipt.documentId as string);
      if (image && !deleted.has(receipt.id)) keep(image, { assetId: null });
    }
  }

  const gone = new Set(deleted.keys());
  for (const goneType of new Set([...deleted.values()].map(one => one.type))) {
    for (const { type, field } of referencesTo(goneType, 'clear')) {
      for (const record of await findReferrers(type, field, idsOf(goneType))) {
        if (gone.has(record.id)) continue;
        keep({ type, record }, { [field]: withoutIds(record[field], gone) });
      }
    }
  }
  return { deleted: [...deleted.values()], changed: [...changed.values()] };
}
