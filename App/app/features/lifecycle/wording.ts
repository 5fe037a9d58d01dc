import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import type { Property } from '@home-equipment/data/entities/property';

import { dotted } from '@app/utils/dotted';

export const LIFE_STAGES = {
  past: {
    tone: 'danger',
    text: 'Past its typical life. Plan for a replacement.',
  },
  near: { tone: 'warning', text: 'Near the age when such units are replaced.' },
  within: { tone: 'success', text: 'Within its typical life.' },
} as const;

/** Tells one unit from its twins. The property is named only where there are several. */
export function whereIs(asset: Asset, properties: Property[]): string {
  const property =
    properties.length > 1 &&
    properties.find(one => one.id === asset.propertyId)?.name;
  return dotted(...new Set([assetTitle(asset), asset.place, property]));
}
