import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import { assetTitle } from '@home-equipment/data/entities/asset';

import { assetLook } from '@app/assetLook';
import EmptyState from '@app/components/EmptyState';
import ListPage from '@app/components/ListPage';
import Row from '@app/components/Row';
import { useDevice, usePages } from '@app/data';
import type { ScreenProps } from '@app/routes';
import { dotted } from '@app/utils/dotted';

export default function PastEquipmentScreen({
  route,
}: ScreenProps<'PastEquipment'>): ReactElement {
  const { propertyId } = route.params;
  const navigation = useNavigation();
  const device = useDevice();
  const { items, isLoading, loadMore } = usePages(
    ['past equipment', propertyId],
    ['asset'],
    (_, limit) =>
      device.list('asset', {
        where: { propertyId, retiredOn: { not: null } },
        orderBy: '-retiredOn',
        limit,
      }),
  );
  return (
    <ListPage
      title="Past equipment"
      loading={isLoading}
      sections={[{ key: 'retired', items }]}
      onEndReached={loadMore}
      keyOf={asset => asset.id}
      renderRow={asset => (
        <Row
          {...assetLook(asset)}
          title={assetTitle(asset)}
          subtitle={dotted(
            asset.retiredOn && `Retired ${formatDate(asset.retiredOn)}`,
            asset.place,
          )}
          onPress={() => navigation.navigate('Asset', { assetId: asset.id })}
        />
      )}
      empty={
        <EmptyState
          icon="archive"
          title="No past equipment"
          message="A unit that you replace or retire keeps its record here."
        />
      }
    />
  );
}
