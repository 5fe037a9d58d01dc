import { useMemo } from 'react';

import type { HomeModule } from '@home-equipment/data/modules';
import {
  listPlaces,
  type Place,
  suggestPlaces,
} from '@home-equipment/data/rules/places';

import { useCountsBy } from '@app/data';

/** The places that hold equipment in service, in order. Undefined until they are read. */
export default function usePlaces(
  propertyId: string | undefined,
  module?: HomeModule,
): Place[] | undefined {
  const counts = useCountsBy(
    'asset',
    'place',
    { propertyId, module, retiredOn: null },
    { enabled: !!propertyId },
  ).data;
  return useMemo(() => counts && listPlaces(counts), [counts]);
}

export function usePlaceSuggestions(propertyId: string, typed = ''): string[] {
  const counts = useCountsBy('asset', 'place', { propertyId }).data;
  return useMemo(() => suggestPlaces(counts ?? {}, typed), [counts, typed]);
}
