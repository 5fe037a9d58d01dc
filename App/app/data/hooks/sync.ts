import type { UseQueryResult } from '@tanstack/react-query';

import { useDevice } from '../contexts';
import type { Backlog } from '../engine/device';
import { listRefused, type RefusedChange } from '../engine/refused';
import type { Activity } from '../engine/syncRunner';

import { useDeviceQuery } from './records';
import { useWatched } from './useWatched';

export type SyncStatus = Activity & Backlog;

export function useSyncStatus(): SyncStatus {
  const { sync, backlog } = useDevice();
  return { ...useWatched(sync.activity), ...useWatched(backlog) };
}

export function useRefusedChanges(): UseQueryResult<RefusedChange[]> {
  return useDeviceQuery(['refused'], ['queue'], ({ sql }) => listRefused(sql));
}
