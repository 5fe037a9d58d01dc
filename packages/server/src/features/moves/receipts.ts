import { uniqBy } from 'es-toolkit';

import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import type { RecordStore } from '@home-equipment/data/entities/effect-types';
import { costOf, receiptsOf } from '@home-equipment/data/rules/costs';
import {
  handOverReceipts,
  visitKey,
  visitsOf,
} from '@home-equipment/data/rules/visits';

const idsOf = (records: { id: string }[]): string[] =>
  records.map(({ id }) => id);

/** An entry keeps what it cost, and notes where its receipts are. */
async function keepCosts(
  { id }: Asset,
  propertyId: string,
  store: RecordStore,
): Promise<void> {
  const entries = await store.find('serviceEntry', 'assetId', [id], null);
  const visitIds = entries.flatMap(entry => entry.visitId ?? []);
  const all = [
    ...entries,
    ...(await store.find('serviceEntry', 'visitId', visitIds, propertyId)),
  ];
  const visits = visitsOf(all);
  const receipts = await store.find(
    'receipt',
    'serviceEntryId',
    idsOf(all),
    propertyId,
  );
  for (const entry of entries) {
    if (!receiptsOf(visits[visitKey(entry)] ?? [], receipts).length) continue;
    store.put('serviceEntry', {
      ...entry,
      costCents: costOf(entry, receipts),
      paidByProperty: propertyId,
    });
  }
}

/** Parts an asset from its receipts in a property that it has left. They stay there, with their files and its name. */
export async function leaveReceipts(
  asset: Asset,
  propertyId: string,
  store: RecordStore,
): Promise<void> {
  await keepCosts(asset, propertyId, store);
  const entries = await store.find('serviceEntry', 'assetId', [asset.id], null);
  const leaving = entries.filter(entry => entry.propertyId === propertyId);
  for (const { type, record } of await handOverReceipts(leaving, store))
    store.put(type, record as never);

  const receipts = [
    ...(await store.find('receipt', 'assetId', [asset.id], propertyId)),
    ...(await store.find(
      'receipt',
      'serviceEntryId',
      idsOf(entries),
      propertyId,
    )),
  ];
  for (const receipt of uniqBy(receipts, ({ id }) => id)) {
    const isOthers = receipt.assetId && receipt.assetId !== asset.id;
    store.put('receipt', {
      ...receipt,
      serviceEntryId: null,
      ...(!isOthers && {
        assetId: null,
        formerAssetName: assetTitle(asset),
        formerAssetId: asset.id,
        formerEntryId: receipt.serviceEntryId,
      }),
    });
    const file = await store.get('document', receipt.documentId);
    if (file?.assetId !== asset.id) continue;
    const unfiled = { propertyId, assetId: null, serviceEntryId: null };
    store.put('document', { ...file, ...unfiled });
  }
}

/** An asset that returns to a property gets back the receipts that it left there. */
export async function rejoinReceipts(
  { id: assetId, propertyId }: Asset,
  store: RecordStore,
): Promise<void> {
  for (const entry of await store.find(
    'serviceEntry',
    'assetId',
    [assetId],
    null,
  )) {
    if (entry.paidByProperty === propertyId)
      store.put('serviceEntry', { ...entry, paidByProperty: null });
  }
  for (const receipt of await store.find(
    'receipt',
    'formerAssetId',
    [assetId],
    propertyId,
  )) {
    if (receipt.assetId) continue;
    const entry = await store.get('serviceEntry', receipt.formerEntryId);
    store.put('receipt', {
      ...receipt,
      assetId,
      serviceEntryId: entry?.id ?? null,
      formerAssetName: null,
      formerAssetId: null,
      formerEntryId: null,
    });
    const file = await store.get('document', receipt.documentId);
    if (file && !file.assetId) store.put('document', { ...file, assetId });
  }
}
