import type { UseQueryResult } from '@tanstack/react-query';

import { RECORD_TYPES } from '@home-equipment/data/records';

import { useDeviceQuery } from '@app/data';

import {
  searchRecords,
  type SearchResults,
  type SearchScope,
} from '../searchRecords';

export default function useSearch(
  text: string,
  scope?: SearchScope,
): UseQueryResult<SearchResults> {
  return useDeviceQuery(
    ['search', text, scope],
    [...RECORD_TYPES, 'notes'],
    ({ sql }) => searchRecords(sql, text, scope),
    { keepPrevious: true },
  );
}
