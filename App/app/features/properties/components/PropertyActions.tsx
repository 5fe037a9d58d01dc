import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { choosePrimaryProperty } from '@home-equipment/data/api/records';
import type { Property } from '@home-equipment/data/entities/property';
import { countOf } from '@home-equipment/data/words';

import Banner from '@app/components/Banner';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import TaskRow from '@app/components/TaskRow';
import { useDevice, useProperties, usePropertyAccess } from '@app/data';
import useConfirm from '@app/hooks/useConfirm';
import usePending from '@app/hooks/usePending';
import useServerChange from '@app/hooks/useServerChange';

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
  const change = useServerChange();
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
  const problem = lock.problem ?? remove.error;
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
          <TaskRow
            title="Make primary"
            task={() => change(choosePrimaryProperty, { params: { id } })}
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
