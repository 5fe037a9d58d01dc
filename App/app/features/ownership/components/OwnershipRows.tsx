import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import TaskRow from '@app/components/TaskRow';
import {
  useDevice,
  useProperties,
  usePropertyAccess,
  useRecords,
} from '@app/data';

/** What can become of a unit, and the one that it took over from. */
export default function OwnershipRows({
  asset,
}: {
  asset: Asset;
}): ReactElement {
  const { id: assetId, retiredOn, replacesId } = asset;
  const navigation = useNavigation();
  const device = useDevice();
  const access = usePropertyAccess(asset.propertyId);
  const { data: [predecessor] = [] } = useRecords('asset', {
    where: { id: replacesId ?? [] },
  });
  const owned = useProperties().filter(one => one.ownerId === access?.owner.id);
  const canEdit = access?.can('update', 'asset', asset);

  return (
    <Group>
      {predecessor && (
        <Row
          icon="archive"
          iconColor="grey"
          title={`Replaced ${assetTitle(predecessor)}`}
          subtitle={
            predecessor.retiredOn
              ? `Retired ${formatDate(predecessor.retiredOn)}`
              : undefined
          }
          onPress={() =>
            navigation.dispatch(
              StackActions.push('Asset', { assetId: predecessor.id }),
            )
          }
        />
      )}
      {canEdit && (
        <Row
          button
          icon="swap-horizontal"
          title={retiredOn ? 'Change date or successor' : 'Replace or retire'}
          onPress={() => navigation.navigate('RetireAsset', { assetId })}
        />
      )}
      {canEdit && !!retiredOn && (
        <TaskRow
          icon="restore"
          title="Bring back into use"
          task={() => device.update('asset', assetId, { retiredOn: null })}
        />
      )}
      {access?.role === 'owner' && owned.length > 1 && (
        <Row
          button
          icon="truck-outline"
          title="Move to another property"
          onPress={() => navigation.navigate('MoveAsset', { assetId })}
        />
      )}
    </Group>
  );
}
