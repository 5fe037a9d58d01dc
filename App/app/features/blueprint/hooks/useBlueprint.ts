import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getLoadedFits } from '@home-equipment/data/api/blueprint';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { LifecycleTask } from '@home-equipment/data/entities/lifecycle-task';
import type {
  BlueprintPart,
  ListedFit,
} from '@home-equipment/data/rules/blueprint';
import { blueprintOf } from '@home-equipment/equipment-catalog/blueprint';

import { type Device, useDevice, useDeviceQuery } from '@app/data';

import { keepNotes, modelName, readNotes } from '../notes';

export interface Blueprint {
  asset: Asset;
  /** Dismissed ones too. */
  parts: BlueprintPart[];
  tasks: LifecycleTask[];
}

export const BLUEPRINT_TOPICS = ['asset', 'part', 'lifecycleTask'] as const;

export async function readBlueprint(
  device: Device,
  assetId: string,
): Promise<Blueprint | null> {
  const asset = await device.get('asset', assetId);
  if (!asset) return null;
  const [stored, tasks, loadedFits] = await Promise.all([
    device.list('part', { where: { assetId } }),
    device.list('lifecycleTask', { where: { assetId } }),
    readNotes<ListedFit>(device, `fits:${modelName(asset)}`),
  ]);
  return {
    asset,
    tasks,
    parts: blueprintOf(asset, stored, { loadedFits, withDismissed: true }),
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
  const queries = useQueryClient();
  const name = modelName({ brand, model });
  useQuery({
    queryKey: ['loadedFits', name],
    enabled: Boolean(name),
    staleTime: 60_000,
    async queryFn() {
      const { fits } = await device.callApi(getLoadedFits, {
        query: { brand, model },
      });
      await keepNotes(device, `fits:${name}`, fits);
      await queries.invalidateQueries({ queryKey: ['device', 'blueprint'] });
      return fits;
    },
  });
}
