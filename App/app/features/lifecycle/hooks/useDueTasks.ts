import type { UseQueryResult } from '@tanstack/react-query';

import { type DueTask, dueTasks } from '@home-equipment/data/rules/reminders';

import { useDeviceQuery } from '@app/data';

/** The tasks of one asset, or of every property, soonest first. */
export function useDueTasks(assetId?: string): UseQueryResult<DueTask[]> {
  return useDeviceQuery(
    ['dueTasks', assetId],
    ['lifecycleTask', 'asset'],
    async device =>
      dueTasks(
        await device.list('lifecycleTask', { where: { assetId } }),
        await device.list('asset', { where: { id: assetId } }),
      ),
  );
}
