import type { UseQueryResult } from '@tanstack/react-query';

import { type DueTask, dueTasks } from '@home-equipment/data/rules/reminders';

import { useDeviceQuery } from '@app/data';

export const DUE_TOPICS = ['lifecycleTask', 'asset'] as const;

/** One asset's tasks, soonest first. */
export function useDueTasks(assetId: string): UseQueryResult<DueTask[]> {
  return useDeviceQuery(['dueTasks', assetId], DUE_TOPICS, async device =>
    dueTasks(
      await device.list('lifecycleTask', { where: { assetId } }),
      await device.list('asset', { where: { id: assetId } }),
    ),
  );
}
