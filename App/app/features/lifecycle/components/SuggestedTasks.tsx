import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Asset } from '@home-equipment/data/entities/asset';
import { newId } from '@home-equipment/data/ids';
import { startingTasks } from '@home-equipment/data/rules/starting-tasks';
import { countOf } from '@home-equipment/data/words';
import { maintenanceTasks } from '@home-equipment/equipment-catalog';

import Banner from '@app/components/Banner';
import { useDevice, usePropertyAccess, useToday, type Write } from '@app/data';
import usePending from '@app/hooks/usePending';

/** For an asset with no tasks, such as one that was added before the plan included them. */
export default function SuggestedTasks({
  asset,
}: {
  asset: Asset;
}): ReactElement | null {
  const navigation = useNavigation();
  const device = useDevice();
  const access = usePropertyAccess(asset.propertyId);
  const tasks = startingTasks(asset, useToday(), maintenanceTasks);
  // New ids, since the derived ones may belong to tasks that were deleted.
  const add = usePending(() =>
    device.write(
      tasks.map(({ fields }): Write => ({
        action: 'create',
        type: 'lifecycleTask',
        id: newId(),
        fields,
      })),
    ),
  );
  if (!tasks.length || !access?.can('create', 'lifecycleTask')) return null;
  const action = access.has('automaticTasks')
    ? { label: 'Add them', onPress: add.run, busy: add.pending }
    : {
        label: 'See plans',
        onPress: () =>
          navigation.navigate('Plans', { feature: 'automaticTasks' }),
      };
  return (
    <Banner
      tone={add.error ? 'danger' : 'info'}
      title={`${countOf(tasks.length, 'recommended task')} for this equipment`}
      message={add.error ?? tasks.map(task => task.fields.title).join('\n')}
      actions={[action]}
    />
  );
}
