import { useCallback } from 'react';

import { today } from '@home-equipment/data/dates';
import { newId } from '@home-equipment/data/ids';
import type { InputOf } from '@home-equipment/data/records';
import { hasFeature } from '@home-equipment/data/rules/plans';
import { startingTasks } from '@home-equipment/data/rules/starting-tasks';
import { maintenanceTasks } from '@home-equipment/equipment-catalog';

import { type Device, useDevice, type Write } from '@app/data';

export interface NewAsset {
  id?: string;
  fields: InputOf<'asset'>;
}

/** Resolves to the assets' ids. */
export type AddAssets = (
  assets: NewAsset[],
  more?: Write[],
) => Promise<string[]>;

function writesFor(
  device: Device,
  { id, fields }: Required<NewAsset>,
): Write[] {
  const now = device.now();
  const property = device.properties
    .get()
    .find(one => one.id === fields.propertyId);
  const owner = device.account
    .get()
    .owners.find(one => one.id === property?.ownerId);
  const tasks =
    owner && hasFeature(owner, 'automaticTasks', now)
      ? startingTasks({ ...fields, id }, today(now), maintenanceTasks)
      : [];
  return [
    { action: 'create', type: 'asset', id, fields },
    ...tasks.map((task): Write => ({
      action: 'create',
      type: 'lifecycleTask',
      ...task,
    })),
  ];
}

/** Saves new assets, their starting tasks and any further writes in one transaction, also offline. */
export function useAddAssets(): AddAssets {
  const device = useDevice();
  return useCallback(
    async (assets, more = []) => {
      const named = assets.map(({ id = newId(), fields }) => ({ id, fields }));
      await device.write([
        ...named.flatMap(one => writesFor(device, one)),
        ...more,
      ]);
      return named.map(one => one.id);
    },
    [device],
  );
}
