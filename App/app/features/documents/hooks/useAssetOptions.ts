import { useMemo } from 'react';

import { assetTitle } from '@home-equipment/data/entities/asset';

import type { Option } from '@app/components/types';
import { useRecords } from '@app/data';
import { compareText } from '@app/utils/compareText';
import { dotted } from '@app/utils/dotted';

/** The assets that a document or a receipt can be filed under. */
export default function useAssetOptions(propertyId: string): Option<string>[] {
  const { data: assets } = useRecords('asset', { where: { propertyId } });
  return useMemo(
    () =>
      (assets ?? [])
        .map(asset => ({
          value: asset.id,
          label: dotted(
            assetTitle(asset),
            asset.place,
            asset.retiredOn && 'Retired',
          ),
        }))
        .sort((one, other) => compareText(one.label, other.label)),
    [assets],
  );
}
