import { useMemo } from 'react';

import type { Property } from '@home-equipment/data/entities/property';

import { useProperties } from '@app/data';

interface Portfolio {
  property: Property | undefined;
  /** All of its owner's properties that the user can see. */
  properties: Property[];
}

export default function usePortfolio(propertyId: string): Portfolio {
  const known = useProperties();
  return useMemo(() => {
    const property = known.find(one => one.id === propertyId);
    return {
      property,
      properties: known.filter(one => one.ownerId === property?.ownerId),
    };
  }, [known, propertyId]);
}
