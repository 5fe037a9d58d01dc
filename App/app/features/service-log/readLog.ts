import { uniq } from 'es-toolkit';

import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import type { Receipt } from '@home-equipment/data/entities/receipt';
import type { ServiceEntry } from '@home-equipment/data/entities/service-entry';
import { visitsOf } from '@home-equipment/data/rules/visits';

import type { Device } from '@app/data';

export const LOG_TOPICS = ['serviceEntry', 'receipt', 'asset'] as const;

export interface Log {
  /** The asset's own, latest first. */
  entries: ServiceEntry[];
  /** These three also hold what its visits have on other units. */
  visits: Record<string, ServiceEntry[]>;
  receipts: Receipt[];
  titles: Map<string, string>;
}

export async function readLog(
  device: Device,
  { id: assetId, propertyId }: Pick<Asset, 'id' | 'propertyId'>,
): Promise<Log> {
  const entries = await device.list('serviceEntry', {
    where: { assetId },
    orderBy: ['-date', '-createdAt'],
  });
  const visitId = entries.flatMap(entry => entry.visitId ?? []);
  const others = visitId.length
    ? await device.list('serviceEntry', {
        where: { propertyId, visitId, assetId: { not: assetId } },
      })
    : [];
  const otherIds = uniq(others.map(entry => entry.assetId));
  const [receipts, assets] = await Promise.all([
    device.list('receipt', { where: { assetId: [assetId, ...otherIds] } }),
    device.list('asset', { where: { id: otherIds } }),
  ]);
  return {
    entries,
    visits: visitsOf([...entries, ...others]),
    receipts,
    titles: new Map(assets.map(asset => [asset.id, assetTitle(asset)])),
  };
}
