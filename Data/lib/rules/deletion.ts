import { effectsOf } from '../effects';
import type { RecordStore } from '../entities/effect-types';
import type { ServiceEntry } from '../entities/service-entry';
import {
  type AnyRecord,
  entityOf,
  propertyIdOf,
  type RecordType,
  REFERENCES,
  type TypedRecord,
  withoutIds,
} from '../records';

import { handOverReceipts } from './visits';

export interface DeletionPlan {
  /** The target and all that goes with it. */
  deleted: TypedRecord[];
  /** Records that stay, with their references to deleted ones cleared. */
  changed: TypedRecord[];
}

/** What deleting a record takes with it. */
export async function planDeletion(
  target: TypedRecord,
  store: Pick<RecordStore, 'get' | 'find'>,
): Promise<DeletionPlan> {
  const propertyId = propertyIdOf(target);
  const property = await store.get('property', propertyId);
  const deleted = new Map([[target.record.id, target]]);
  const changed = new Map<string, TypedRecord>();
  const deletedOf = (type: RecordType): AnyRecord[] =>
    [...deleted.values()].flatMap(one => (one.type === type ? one.record : []));
  const find = async (
    { type, field }: (typeof REFERENCES)[number],
    targets: AnyRecord[],
  ): Promise<TypedRecord[]> => {
    const ids = targets.map(record => record.id);
    const found = ids.length
      ? await store.find(type, field, ids, propertyId)
      : [];
    return found.map(record => ({ type, record }));
  };
  const outlive = ({ type }: TypedRecord): object | null | undefined =>
    effectsOf(type).outlive?.(target, property);

  const keep = (one: TypedRecord): void => {
    deleted.delete(one.record.id);
    changed.set(one.record.id, one);
  };

  // Every record names its property and its asset itself, so one level reaches them all.
  for (const reference of REFERENCES) {
    if (reference.to !== target.type || reference.onDelete !== 'delete')
      continue;
    for (const one of await find(reference, [target.record])) {
      if (outlive(one)) keep(one);
      else deleted.set(one.record.id, one);
    }
  }
  if (target.record.id === propertyId)
    return { deleted: [...deleted.values()], changed: [] };

  const entries = deletedOf('serviceEntry') as ServiceEntry[];
  const handedOver = await handOverReceipts(entries, store);
  for (const { record } of handedOver) deleted.delete(record.id);

  for (const reference of REFERENCES) {
    const { type, field, to, holds } = reference;
    if (!holds) continue;
    for (const holder of deletedOf(type)) {
      const held = await store.get(to, holder[field] as string | null);
      if (
        held &&
        Object.keys(holds).every(
          name => (held as AnyRecord)[name] === holds[name],
        )
      )
        deleted.set(held.id, { type: to, record: held });
    }
    const atRisk = deletedOf(to).filter(({ id }) => id !== target.record.id);
    for (const { record: holder } of await find(reference, atRisk)) {
      const held = deleted.get(holder[field] as string);
      if (held && !deleted.has(holder.id)) keep(held);
    }
  }

  for (const reference of REFERENCES) {
    if (reference.onDelete !== 'clear') continue;
    const { to, onlyWith } = reference;
    const named = deletedOf(to).filter(one => !onlyWith || one[onlyWith]);
    for (const one of await find(reference, named)) {
      if (!deleted.has(one.record.id)) keep(one);
    }
  }
  const gone = new Set(deleted.keys());
  for (const one of handedOver) keep(one);
  const cleared = [...changed.values()].map(one => {
    const record = {
      ...one.record,
      ...(!handedOver.includes(one) && outlive(one)),
    };
    for (const field in entityOf(one.type).references)
      record[field] = withoutIds(record[field], gone);
    return { type: one.type, record };
  });
  return { deleted: [...deleted.values()], changed: cleared };
}

/** Deletes a record, and returns all that went. */
export async function deleteRecord(
  target: TypedRecord,
  store: RecordStore,
): Promise<TypedRecord[]> {
  const { deleted, changed } = await planDeletion(target, store);
  for (const { type, record } of changed) store.put(type, record as never);
  for (const one of deleted) store.drop(one);
  return deleted;
}
