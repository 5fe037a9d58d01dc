import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { choosePrimaryProperty } from '@home-equipment/data/api/records';
import type { Property } from '@home-equipment/data/entities/property';
import { countOf } from '@home-equipment/data/words';

import Banner from '@app/components/Banner';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useDevice, useProperties, usePropertyAccess } from '@app/data';
import useConfirm from '@app/hooks/useConfirm';
import usePending from '@app/hooks/usePending';

import useLock from '../hooks/useLock';

export default function PropertyActions({
  property,
}: {
  property: Property;
}): ReactElement {
  const { id } = property;
  const navigation = useNavigation();
  const device = useDevice();
  const confirm = useConfirm();
  const access = usePropertyAccess(id);
  const isLast = useProperties().length === 1;
  const lock = useLock(property);
  const makePrimary = usePending(async () => {
    await device.syncNow();
    await device.callApi(choosePrimaryProperty, { params: { id } });
    await device.syncNow();
  });
  const remove = usePending(async () => {
    const { deleted } = await device.previewDeletion('property', id);
    const [assets, documents, receipts] = ['asset', 'document', 'receipt'].map(
      type => countOf(deleted.filter(one => one.type === type).length, type),
    );
    const isSure = await confirm({
      title: `Delete ${property.name}?`,
      message: `Its ${assets}, ${documents}, ${receipts} and service history go with it. This cannot be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isSure) return;
    await device.delete('property', id);
    // With no property left, the navigator starts over by itself.
    if (!isLast) navigation.goBack();
  });
  const problem = lock.problem ?? makePrimary.error ?? remove.error;
  return (
    <>
      {!!problem && <Banner tone="danger" message={problem} />}
      {property.lat !== null && access?.can('update', 'property') && (
        <Group>
          <Row
            button
            title={lock.action.label}
            busy={lock.action.busy}
            onPress={lock.action.onPress}
          />
        </Group>
      )}
      {access?.role === 'owner' && !property.isPrimary && (
        <Group footer="Without the Fleet plan, only the primary property can be changed.">
          <Row
            button
            title="Make primary"
            busy={makePrimary.pending}
            onPress={makePrimary.run}
          />
        </Group>
      )}
      {access?.can('delete', 'property') && (
        <Group>
          <Row
            button
            destructive
            title="Delete property"
            onPress={remove.run}
          />
        </Group>
      )}
    </>
  );
}
