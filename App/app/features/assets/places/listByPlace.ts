// Assets in service, in the order of their places.
import { groupBy, keyBy, memoize } from 'es-toolkit';

import type { Asset } from '@home-equipment/data/entities/asset';
import type { HomeModule } from '@home-equipment/data/modules';
import type { TaskStanding } from '@home-equipment/data/rules/due';
import { placeKey, sortByPlace } from '@home-equipment/data/rules/places';

import type { Device } from '@app/data';
import { readStandings } from '@app/features/lifecycle';

export interface ListedAsset {
  asset: Asset;
  /** Soonest first. */
  tasks: TaskStanding[];
}

interface PlaceQuery {
  propertyId: string;
  module?: HomeModule;
  /** A `placeKey`. */
  place?: string;
  limit?: number;
}

export async function listByPlace(
  device: Device,
  { propertyId, module, place, limit }: PlaceQuery,
): Promise<ListedAsset[]> {
  // SQLite has no natural order, so it gives what decides the order, and then only the page's records.
  const [row] = await device.sql<{ list: string }>(
    `SELECT json_group_array(json_array(id, data ->> 'place', asset_title)) AS list FROM records
     WHERE type = 'asset' AND property_id = ? ${module ? "AND data ->> 'module' = ?" : ''}
       AND data ->> 'retiredOn' IS NULL`,
    module ? [propertyId, module] : [propertyId],
  );
  const all = JSON.parse(row!.list) as [string, string, string][];
  const keyOf = memoize(placeKey);
  const ids = sortByPlace(
    all.filter(([, text]) => place === undefined || keyOf(text) === place),
    ([, text, title]) => ({ place: text, title }),
  )
    .slice(0, limit)
    .map(([id]) => id);

  const [records, standings] = await Promise.all([
    device.list('asset', { where: { id: ids } }),
    readStandings(device.sql, ids),
  ]);
  const assets = keyBy(records, asset => asset.id);
  const tasks = groupBy(standings, ({ task }) => task.assetId);
  return ids.flatMap(id => {
    const asset = assets[id];
    return asset ? { asset, tasks: tasks[id] ?? [] } : [];
  });
}
