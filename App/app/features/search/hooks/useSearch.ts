import type { UseQueryResult } from '@tanstack/react-query';

import { RECORD_TYPES } from '@home-equipment/data/records';

import { useDeviceQuery } from '@app/data';
import { readShownParts } from '@app/features/blueprint';

import {
  searchRecords,
  type SearchResults,
  type SearchScope,
} from '../searchRecords';

export default function useSearch(
  text: string,
  scope: SearchScope,
): UseQueryResult<SearchResults> {
  // Read when the assets change, and not for every letter typed.
  const { data: shownParts, dataUpdatedAt } = useDeviceQuery(
    ['shownParts', scope],
    ['asset', 'notes'],
    ({ sql }) => readShownParts(sql, scope),
  );
  return useDeviceQuery(
    ['search', text, scope, dataUpdatedAt],
    RECORD_TYPES,
    ({ sql }) => searchRecords(sql, text, scope, shownParts),
    { enabled: !!shownParts, keepPrevious: true },
  );
}
