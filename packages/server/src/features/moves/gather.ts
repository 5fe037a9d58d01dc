// Brings an asset's records to the property that it is in now. Receipts stay in the ledger that paid.
import type { Asset } from '@home-equipment/data/entities/asset';
import type { RecordStore } from '@home-equipment/data/entities/effect-types';
import {
  type AnyRecord,
  idsIn,
  propertyIdOf,
  REFERENCES,
  type TypedRecord,
  withoutIds,
} from '@home-equipment/data/records';

import { leaveReceipts, rejoinReceipts } from './receipts';

const ON_AN_ASSET = REFERENCES.filter(
  ({ field, type }) => field === 'assetId' && type !== 'receipt',
);
const LOOSE = REFERENCES.filter(({ onDelete }) => onDelete === 'clear');

async function recordsOf(
  asset: Asset,
  store: RecordStore,
): Promise<TypedRecord[]> {
  const all: TypedRecord[] = [{ type: 'asset', record: asset }];
  for (const { type } of ON_AN_ASSET) {
    const found = await store.find(type, 'assetId', [asset.id], null);
    all.push(...found.map(record => ({ type, record })));
  }
  for (const id of [asset.nameplatePhotoId, asset.warrantyDocumentId]) {
    const record = await store.get('document', id);
    if (record && !record.assetId && record.kind !== 'receipt')
      all.push({ type: 'document', record });
  }
  return all;
}

/** A reference stays within its property. */
async function cutCrossing(
  { type, record: { id } }: TypedRecord,
  store: RecordStore,
): Promise<void> {
  for (const { field, to } of LOOSE.filter(one => one.type === type)) {
    const record = (await store.get(type, id)) as AnyRecord;
    const crossing = new Set<string>();
    for (const targetId of idsIn(record[field])) {
      const target = await store.get(to, targetId);
      const home = target && propertyIdOf({ type: to, record: target });
      if (home && home !== record.propertyId) crossing.add(targetId);
    }
    if (!crossing.size) continue;
    const kept = withoutIds(record[field], crossing);
    store.put(type, { ...record, [field]: kept } as never);
  }
}

/** It can run again, for what a device that had not heard of the move added since. */
export async function gather(
  assetId: string,
  store: RecordStore,
): Promise<void> {
  const asset = (await store.get('asset', assetId)) as Asset;
  const { propertyId } = asset;
  const left = asset.formerPropertyIds.filter(id => id !== propertyId);
  for (const formerId of left) await leaveReceipts(asset, formerId, store);

  const own = await recordsOf(asset, store);
  for (const { type, record } of own) {
    if (record.propertyId !== propertyId)
      store.put(type, { ...record, propertyId } as never);
  }
  await rejoinReceipts(asset, store);

  for (const one of own) await cutCrossing(one, store);
  for (const { type, field, to } of LOOSE) {
    const ids = own.flatMap(one => (one.type === to ? one.record.id : []));
    for (const formerId of ids.length ? left : []) {
      for (const record of await store.find(type, field, ids, formerId))
        await cutCrossing({ type, record }, store);
    }
  }
}
