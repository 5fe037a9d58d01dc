import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
  MAX_QUERY_LENGTH,
  type PageMatch,
  searchDocuments,
} from '@home-equipment/data/api/search';

import {
  conditionOf,
  OfflineError,
  useDevice,
  useDeviceQuery,
  useSyncStatus,
} from '@app/data';
import useDebounced from '@app/hooks/useDebounced';

const ASK_AGAIN_MS = 3000;

interface PageMatches {
  matches: PageMatch[];
  isSearching: boolean;
  /** How many documents the server has yet to read, or to receive from this device. */
  unread: number;
  /** Why the text inside documents was not searched. */
  failure: string | null;
}

export default function usePageMatches(
  text: string,
  propertyId: string,
  assetId?: string,
): PageMatches {
  const device = useDevice();
  const { isOffline } = useSyncStatus();
  const place = assetId ? { assetId } : { propertyId };
  const { data: unsent = 0 } = useDeviceQuery(
    ['unsentDocuments', place],
    ['queue', 'document'],
    async ({ sql }) => {
      const { condition, params } = conditionOf('document', place);
      const rows = await sql(
        `SELECT 1 FROM records WHERE ${condition} AND id IN (SELECT document_id FROM uploads WHERE state = 'queued')`,
        params,
      );
      return rows.length;
    },
  );
  const typed = text.trim().slice(0, MAX_QUERY_LENGTH);
  const query = useDebounced(typed);
  const { data, error, isLoading, isPlaceholderData } = useQuery({
    queryKey: ['pageMatches', propertyId, assetId, query, unsent],
    queryFn: () =>
      device.callApi(searchDocuments, {
        query: { query, propertyId, ...(assetId && { assetId }) },
      }),
    enabled: !isOffline && query !== '',
    placeholderData: keepPreviousData,
    staleTime: 0,
    retry: false,
    refetchInterval: ({ state }) => (state.data?.unread ? ASK_AGAIN_MS : false),
  });

  if (isOffline || error) {
    const failure =
      !error || error instanceof OfflineError
        ? 'Searching the text inside documents needs a connection.'
        : error.message;
    return { matches: [], isSearching: false, unread: 0, failure };
  }
  return {
    matches: data?.matches ?? [],
    isSearching: isLoading || isPlaceholderData || query !== typed,
    unread: unsent + (data?.unread ?? 0),
    failure: null,
  };
}
