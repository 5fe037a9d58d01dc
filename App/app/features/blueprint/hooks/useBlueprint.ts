import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { groupBy } from 'es-toolkit';

import { getLoadedFits } from '@home-equipment/data/api/blueprint';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { LifecycleTask } from '@home-equipment/data/entities/lifecycle-task';
import type { BlueprintPart } from '@home-equipment/data/rules/blueprint';
import {
  blueprintOf,
  type BlueprintOptions,
} from '@home-equipment/equipment-catalog/blueprint';

import {
  type Device,
  fitsNote,
  modelName,
  readLoadedFits,
  useDevice,
  useDeviceQuery,
} from '@app/data';

export interface Blueprint {
  asset: Asset;
  /** Dismissed ones too. */
  parts: BlueprintPart[];
  tasks: LifecycleTask[];
}

export const BLUEPRINT_TOPICS = [
  'asset',
  'part',
  'lifecycleTask',
  'notes',
] as const;

export async function readBlueprints(
  device: Device,
  assetIds: string[],
  onlySlots?: BlueprintOptions['onlySlots'],
): Promise<Blueprint[]> {
  const where = { assetId: assetIds };
  const [assets, stored, tasks, loaded] = await Promise.all([
    device.list('asset', { where: { id: assetIds } }),
    device
      .list('part', { where })
      .then(all => groupBy(all, one => one.assetId)),
    device
      .list('lifecycleTask', { where })
      .then(all => groupBy(all, one => one.assetId)),
    readLoadedFits(device.sql),
  ]);
  return assets.map(asset => ({
    asset,
    tasks: tasks[asset.id] ?? [],
    parts: blueprintOf(asset, stored[asset.id] ?? [], {
      loadedFits: loaded.get(modelName(asset)),
      withDismissed: true,
      onlySlots,
    }),
  }));
}

export async function readBlueprint(
  device: Device,
  assetId: string,
): Promise<Blueprint | null> {
  return (await readBlueprints(device, [assetId]))[0] ?? null;
}

export default function useBlueprint(
  assetId: string,
): UseQueryResult<Blueprint | null> {
  return useDeviceQuery(['blueprint', assetId], BLUEPRINT_TOPICS, device =>
    readBlueprint(device, assetId),
  );
}

/** Fetches the operator's fits for a model, and keeps them for use offline. */
export function useLoadedFits({ brand, model }: Asset): void {
  const device = useDevice();
  const name = modelName({ brand, model });
  useQuery({
    queryKey: ['loadedFits', name],
    enabled: Boolean(name),
    staleTime: 60_000,
    async queryFn() {
      const { fits } = await device.callApi(getLoadedFits, {
        query: { brand, model },
      });
      await device.keepNote(fitsNote({ brand, model }), fits);
      return fits;
    },
  });
}
