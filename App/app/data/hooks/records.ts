import { useState } from 'react';

import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { RecordOf, RecordType } from '@home-equipment/data/records';

import { useDevice } from '../contexts';
import type { Topic } from '../engine/context';
import type { Device } from '../engine/device';
import {
  countRecords,
  countRecordsBy,
  type Counts,
  type FieldOf,
  type RecordQuery,
  type Where,
} from '../engine/queries';

export interface ReadOptions {
  enabled?: boolean;
  /** Shows the last result while the next one loads, as when a limit grows. */
  keepPrevious?: boolean;
}

/** Any read of the device's data. `key` holds all that `read` depends on; it runs again when one of `topics` changes. */
export function useDeviceQuery<Result>(
  key: readonly unknown[],
  topics: readonly Topic[],
  read: (device: Device) => Promise<Result>,
  { enabled = true, keepPrevious }: ReadOptions = {},
): UseQueryResult<Result> {
  const device = useDevice();
  return useQuery({
    queryKey: ['device', ...key],
    queryFn: () => read(device),
    meta: { topics },
    staleTime: Infinity,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

const PAGE_SIZE = 100;

export interface Pages<Item> {
  items: Item[];
  isLoading: boolean;
  /** For a list's `onEndReached`. */
  loadMore(): void;
}

/** A long list's first items, which `read` cuts off at `limit`. */
export function usePages<Item>(
  key: readonly unknown[],
  topics: readonly Topic[],
  read: (device: Device, limit: number) => Promise<Item[]>,
  { enabled }: Pick<ReadOptions, 'enabled'> = {},
): Pages<Item> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: items = [], isLoading } = useDeviceQuery(
    [...key, limit],
    topics,
    device => read(device, limit),
    { enabled, keepPrevious: limit > PAGE_SIZE },
  );
  return {
    items,
    isLoading,
    // Doubling keeps the whole cost of a long scroll in step with its length.
    loadMore: () => setLimit(items.length < limit ? limit : limit * 2),
  };
}

/** `data` is null where there is no such record, or no id. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): UseQueryResult<RecordOf<Type> | null> {
  return useDeviceQuery(['record', type, id], [type], async device =>
    id ? device.get(type, id) : null,
  );
}

export function useRecords<Type extends RecordType>(
  type: Type,
  query?: RecordQuery<Type>,
  options?: ReadOptions,
): UseQueryResult<RecordOf<Type>[]> {
  return useDeviceQuery(
    ['records', type, query],
    [type],
    device => device.list(type, query),
    options,
  );
}

export function useCount<Type extends RecordType>(
  type: Type,
  where?: Where<Type>,
  options?: ReadOptions,
): UseQueryResult<number> {
  return useDeviceQuery(
    ['count', type, where],
    [type],
    ({ sql }) => countRecords(sql, type, where),
    options,
  );
}

export function useCountsBy<Type extends RecordType>(
  type: Type,
  field: FieldOf<Type>,
  where?: Where<Type>,
  options?: ReadOptions,
): UseQueryResult<Counts> {
  return useDeviceQuery(
    ['countsBy', type, field, where],
    [type],
    ({ sql }) => countRecordsBy(sql, type, field, where),
    options,
  );
}
