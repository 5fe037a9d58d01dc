import { groupBy } from 'es-toolkit';

import { type CalendarDate, todayIn } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { Document } from '@home-equipment/data/entities/document';
import type { Part } from '@home-equipment/data/entities/part';
import type { Property } from '@home-equipment/data/entities/property';
import type { Receipt } from '@home-equipment/data/entities/receipt';
import type { ServiceEntry } from '@home-equipment/data/entities/service-entry';

import {
  type Access,
  getPropertyAccess,
  listReadable,
} from '../../records/access';
import type { Services } from '../../services';
import { type BlueprintOf, loadBlueprints } from '../blueprint/blueprints';

/** What one user may read of a property, or of one asset in it. Dated lists are latest first. */
export interface Holdings {
  property: Property;
  today: CalendarDate;
  assets: Asset[];
  blueprintOf: BlueprintOf;
  parts: Part[];
  entries: ServiceEntry[];
  receipts: Receipt[];
  documents: Map<string | null, Document>;
  partnerNames: Map<string | null, string>;
}

function latestFirst<Dated extends { date: string; createdAt: string }>(
  list: Dated[],
): Dated[] {
  return list.sort(
    (a, b) =>
      b.date.localeCompare(a.date) || b.createdAt.localeCompare(a.createdAt),
  );
}

export async function loadHoldings(
  { db, now }: Services,
  access: Access,
  filter: { propertyId: string; assetId?: string },
  assets: Asset[],
): Promise<Holdings> {
  const { property, owner } = await getPropertyAccess(
    db,
    access,
    filter.propertyId,
    now(),
  );
  const partners = await listReadable(db, access, 'partner', {
    ownerId: owner.id,
  });
  const documents = await listReadable(db, access, 'document', filter);
  const parts = await listReadable(db, access, 'part', filter);
  return {
    property,
    assets,
    blueprintOf: await loadBlueprints(db, assets, parts),
    today: todayIn(owner.timeZone, now()),
    parts,
    entries: latestFirst(
      await listReadable(db, access, 'serviceEntry', filter),
    ),
    receipts: latestFirst(await listReadable(db, access, 'receipt', filter)),
    documents: new Map(documents.map(one => [one.id, one])),
    partnerNames: new Map(partners.map(one => [one.id, one.name])),
  };
}

/** Gives a look-up of one asset's records; null gives those of the property itself. */
export function byAsset(
  all: Holdings,
): (assetId: Asset['id'] | null) => Holdings {
  const assetOf = (one: { assetId: string | null }) => one.assetId ?? '';
  const partsOf = groupBy(all.parts, assetOf);
  const entriesOf = groupBy(all.entries, assetOf);
  const receiptsOf = groupBy(all.receipts, assetOf);
  return assetId => ({
    ...all,
    parts: partsOf[assetId ?? ''] ?? [],
    entries: entriesOf[assetId ?? ''] ?? [],
    receipts: receiptsOf[assetId ?? ''] ?? [],
  });
}

export function partsUsedIn(entry: ServiceEntry, parts: Part[]): string {
  return parts
    .filter(part => entry.partIds.includes(part.id))
    .map(part => `${part.description} ${part.partNumber}`.trim())
    .join(', ');
}
