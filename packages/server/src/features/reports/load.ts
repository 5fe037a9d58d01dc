import { inArray } from 'drizzle-orm';
import { groupBy, unionBy } from 'es-toolkit';

import type { ReportChoices } from '@home-equipment/data/api/reports';
import { type CalendarDate, todayIn } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { Document } from '@home-equipment/data/entities/document';
import type { LifecycleTask } from '@home-equipment/data/entities/lifecycle-task';
import type { Part } from '@home-equipment/data/entities/part';
import type { Property } from '@home-equipment/data/entities/property';
import type { Receipt } from '@home-equipment/data/entities/receipt';
import type { ServiceEntry } from '@home-equipment/data/entities/service-entry';
import { visitKey, visitsOf } from '@home-equipment/data/rules/visits';

import {
  type Access,
  getPropertyAccess,
  listReadable,
} from '../../records/access';
import { field } from '../../records/queries';
import type { Services } from '../../services';
import { type BlueprintOf, loadBlueprints } from '../blueprint/blueprints';

/** What one user may read of a property, or of one asset in it. Dated lists are latest first. */
export interface Holdings {
  property: Property;
  today: CalendarDate;
  shows: ReportChoices;
  /** An employee reads only the receipts that they added. */
  lacksReceipts: boolean;
  assets: Asset[];
  blueprintOf: BlueprintOf;
  parts: Part[];
  tasks: LifecycleTask[];
  entries: ServiceEntry[];
  /** With their entries on other units, and the receipts of those. */
  visits: Record<string, ServiceEntry[]>;
  visitReceipts: Record<string, Receipt[]>;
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
  shows: ReportChoices = { costs: true, receipts: true },
): Promise<Holdings> {
  const { property, owner, actor } = await getPropertyAccess(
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
  const tasks = await listReadable(db, access, 'lifecycleTask', filter);
  const entries = await listReadable(db, access, 'serviceEntry', filter);
  const receipts = await listReadable(db, access, 'receipt', filter);
  const visitIds = filter.assetId
    ? entries.flatMap(one => one.visitId ?? [])
    : [];
  const inVisits = visitIds.length
    ? await listReadable(db, access, 'serviceEntry', {
        propertyId: property.id,
        where: inArray(field('visitId'), visitIds),
      })
    : [];
  const paidInVisits = inVisits.length
    ? await listReadable(db, access, 'receipt', {
        propertyId: property.id,
        where: inArray(
          field('serviceEntryId'),
          inVisits.map(one => one.id),
        ),
      })
    : [];
  const allEntries = unionBy(entries, inVisits, one => one.id);
  const visitKeys = new Map<string | null, string>(
    allEntries.map(one => [one.id, visitKey(one)]),
  );
  return {
    property,
    shows,
    lacksReceipts: actor.role === 'employee',
    tasks,
    visits: visitsOf(allEntries),
    visitReceipts: groupBy(
      unionBy(receipts, paidInVisits, one => one.id),
      one => visitKeys.get(one.serviceEntryId) ?? '',
    ),
    assets,
    blueprintOf: await loadBlueprints(db, assets, parts),
    today: todayIn(owner.timeZone, now()),
    parts,
    entries: latestFirst(entries),
    receipts: latestFirst(receipts),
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
  const tasksOf = groupBy(all.tasks, assetOf);
  return assetId => ({
    ...all,
    parts: partsOf[assetId ?? ''] ?? [],
    tasks: tasksOf[assetId ?? ''] ?? [],
    entries: entriesOf[assetId ?? ''] ?? [],
    receipts: receiptsOf[assetId ?? ''] ?? [],
  });
}

export function doneBy(
  { partnerId, formerPartnerName }: ServiceEntry,
  { partnerNames }: Holdings,
): string | null {
  return partnerNames.get(partnerId) ?? formerPartnerName;
}

/** An entry's visit: its entries on every unit, and its receipts. */
export function visitOf(
  entry: ServiceEntry,
  { visits, visitReceipts }: Holdings,
): { entries: ServiceEntry[]; receipts: Receipt[] } {
  const key = visitKey(entry);
  return { entries: visits[key] ?? [], receipts: visitReceipts[key] ?? [] };
}

export function partsUsedIn(entry: ServiceEntry, parts: Part[]): string {
  return parts
    .filter(part => entry.partIds.includes(part.id))
    .map(part => `${part.description} ${part.partNumber}`.trim())
    .join(', ');
}
