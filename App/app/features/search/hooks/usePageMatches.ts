import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
  MAX_QUERY_LENGTH,
  type PageMatch,
  searchDocuments,
} from '@home-equipment/data/api/search';

import { OfflineError, useDevice, useSyncStatus } from '@app/data';
import useDebounced from '@app/hooks/useDebounced';

/** A document that was just added may still be being read. */
const ASK_AGAIN_MS = 5000;

interface PageMatches {
  matches: PageMatch[];
  isSearching: boolean;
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
  const typed = text.trim().slice(0, MAX_QUERY_LENGTH);
  const query = useDebounced(typed);
  const { data, error, isLoading, isPlaceholderData } = useQuery({
    queryKey: ['pageMatches', propertyId, assetId, query],
    queryFn: () =>
      device.callApi(searchDocuments, {
        query: { query, propertyId, ...(assetId && { assetId }) },
      }),
    enabled: !isOffline && query !== '',
    placeholderData: keepPreviousData,
    staleTime: 0,
    retry: false,
    refetchInterval: ({ state }) =>
      state.data?.matches.length ? false : ASK_AGAIN_MS,
  });

  if (isOffline || error) {
    const failure =
      !error || error instanceof OfflineError
        ? 'Searching the text inside documents needs a connection.'
        : error.message;
    return { matches: [], isSearching: false, failure };
  }
  return {
    matches: data?.matches ?? [],
    isSearching: isLoading || isPlaceholderData || query !== typed,
    failure: null,
  };
}
