// A visit to several units is an entry on each, with that unit's share of the cost. Its receipts are linked to one of them.
import { groupBy, partition, uniq } from 'es-toolkit';

import type { RecordStore } from '../entities/effect-types';
import type { ServiceEntry } from '../entities/service-entry';
import type { TypedRecord } from '../records';

import { disputedTotal, receiptsOf, totalOf } from './costs';

type InVisit = Pick<ServiceEntry, 'id' | 'visitId'>;

export function visitKey({ id, visitId }: InVisit): string {
  return visitId ?? id;
}

/** Each visit's entries, by `visitKey`. */
export function visitsOf<Entry extends InVisit>(
  entries: readonly Entry[],
): Record<string, Entry[]> {
  return groupBy(entries, visitKey);
}

/** The changes by which visits keep their receipts when these entries are deleted or leave the property. */
export async function handOverReceipts(
  leaving: ServiceEntry[],
  store: Pick<RecordStore, 'get' | 'find'>,
): Promise<TypedRecord[]> {
  const shared = leaving.filter(entry => entry.visitId);
  if (!shared[0]) return [];
  const { propertyId } = shared[0];
  const entries = await store.find(
    'serviceEntry',
    'visitId',
    uniq(shared.map(visitKey)),
    propertyId,
  );
  const receipts = await store.find(
    'receipt',
    'serviceEntryId',
    entries.map(({ id }) => id),
    propertyId,
  );

  const changes: TypedRecord[] = [];
  for (const visit of Object.values(visitsOf(entries))) {
    const [gone, [heir]] = partition(visit, entry =>
      shared.some(({ id }) => id === entry.id),
    );
    const linked = receiptsOf(visit, receipts);
    if (!heir || !linked.length) continue;
    const { id: serviceEntryId, assetId } = heir;
    // The shares that stay no longer add up to the receipts, which is no new question.
    if (disputedTotal(visit, linked) === null) {
      const record = { ...heir, overruledCents: totalOf(linked) };
      changes.push({ type: 'serviceEntry', record });
    }
    for (const receipt of receiptsOf(gone, linked)) {
      const record = { ...receipt, assetId, serviceEntryId };
      changes.push({ type: 'receipt', record });
      const file = await store.get('document', receipt.documentId);
      if (file?.kind === 'receipt')
        changes.push({ type: 'document', record: { ...file, assetId } });
    }
  }
  return changes;
}
