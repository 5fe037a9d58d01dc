import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';

import Banner from '@app/components/Banner';
import { useRecords } from '@app/data';

export default function RetiredBanner({
  asset,
}: {
  asset: Asset;
}): ReactElement | null {
  const navigation = useNavigation();
  const { data: [successor] = [] } = useRecords(
    'asset',
    { where: { propertyId: asset.propertyId, replacesId: asset.id }, limit: 1 },
    { enabled: !!asset.retiredOn },
  );
  if (!asset.retiredOn) return null;
  return (
    <Banner
      icon="archive"
      title={`Retired ${formatDate(asset.retiredOn)}`}
      message={
        successor
          ? `Replaced by ${assetTitle(successor)}.`
          : 'It has no reminders or recall warnings.'
      }
      actions={
        successor && [
          {
            label: 'Open the new unit',
            onPress: () =>
              navigation.dispatch(
                StackActions.push('Asset', { assetId: successor.id }),
              ),
          },
        ]
      }
    />
  );
}
