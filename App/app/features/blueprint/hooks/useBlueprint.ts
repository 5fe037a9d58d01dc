import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getLoadedFits } from '@home-equipment/data/api/blueprint';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { LifecycleTask } from '@home-equipment/data/entities/lifecycle-task';
import type { BlueprintPart } from '@home-equipment/data/rules/blueprint';
import type { TaskStanding } from '@home-equipment/data/rules/due';
import { blueprintOf } from '@home-equipment/equipment-catalog/blueprint';

import { type Device, useDevice, useDeviceQuery } from '@app/data';
import { readStandings } from '@app/features/lifecycle';

import { fitsNote, modelName, readLoadedFits } from '../queries';

export interface Blueprint {
  asset: Asset;
  /** Dismissed ones too. */
  parts: BlueprintPart[];
  tasks: LifecycleTask[];
  /** Of those tasks, soonest first. */
  standings: TaskStanding[];
}

export const BLUEPRINT_TOPICS = [
  'asset',
  'part',
  'lifecycleTask',
  'serviceEntry',
  'notes',
] as const;

export async function readBlueprint(
  device: Device,
  assetId: string,
): Promise<Blueprint | null> {
  const [asset, stored, standings, loaded] = await Promise.all([
    device.get('asset', assetId),
    device.list('part', { where: { assetId } }),
    readStandings(device.sql, [assetId]),
    readLoadedFits(device.sql),
  ]);
  if (!asset) return null;
  return {
    asset,
    tasks: standings.map(({ task }) => task),
    standings,
    parts: blueprintOf(asset, stored, {
      loadedFits: loaded.get(modelName(asset)),
      withDismissed: true,
    }),
  };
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
