import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { LifecycleTask } from '@home-equipment/data/entities/lifecycle-task';
import { formatInterval } from '@home-equipment/data/rules/due';

import Group from '@app/components/Group';
import { usePropertyAccess } from '@app/data';

import { useDueTasks } from '../hooks/useDueTasks';

import DueTaskRow from './DueTaskRow';
import LifeGroup from './LifeGroup';
import SuggestedTasks from './SuggestedTasks';

const BASIS = { oem: " (maker's interval)", typical: ' (typical)', user: '' };

function noteOf({ intervalDays, source, lastDoneAt }: LifecycleTask): string {
  const last = lastDoneAt
    ? `Last done ${formatDate(lastDoneAt)}`
    : 'When was it last done?';
  return `${formatInterval(intervalDays)}${BASIS[source]} · ${last}`;
}

export default function LifecycleTab({
  asset,
}: {
  asset: Asset;
}): ReactElement {
  const navigation = useNavigation();
  const access = usePropertyAccess(asset.propertyId);
  const { data: items, isPending } = useDueTasks(asset.id);
  const canEdit = access?.can('create', 'lifecycleTask');
  const edit = (taskId?: string): void =>
    navigation.navigate('EditTask', { assetId: asset.id, taskId });
  const hasGuess = items?.some(({ task }) => !task.lastDoneAt);
  return (
    <>
      {items?.length === 0 && <SuggestedTasks asset={asset} />}
      <Group
        header="Tasks"
        action={
          canEdit ? { label: 'Add task', onPress: () => edit() } : undefined
        }
        loading={isPending}
        empty="No tasks yet. Add one to be reminded of regular upkeep."
        footer={
          hasGuess && canEdit
            ? 'Open a task to say when it was last done. Until then, its due date is an estimate.'
            : undefined
        }
      >
        {items?.map(item => (
          <DueTaskRow
            key={item.task.id}
            item={item}
            note={noteOf(item.task)}
            onPress={canEdit ? () => edit(item.task.id) : undefined}
          />
        ))}
      </Group>
      <LifeGroup asset={asset} />
    </>
  );
}
