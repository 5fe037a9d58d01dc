import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import {
  formatSchedule,
  type TaskStanding,
} from '@home-equipment/data/rules/due';
import { upkeepOnOffer } from '@home-equipment/data/rules/starting-tasks';
import { countOf } from '@home-equipment/data/words';
import { maintenanceTasks } from '@home-equipment/equipment-catalog';

import Group from '@app/components/Group';
import { useDeviceQuery, usePropertyAccess } from '@app/data';
import { dotted } from '@app/utils/dotted';

import { DUE_TOPICS, readStandings } from '../standings';

import DueTaskRow from './DueTaskRow';
import LifeGroup from './LifeGroup';
import TaskOffer from './TaskOffer';

const BASIS = { oem: " (maker's interval)", typical: ' (typical)', user: '' };

function noteOf({ task, lastDone }: TaskStanding): string {
  return dotted(
    formatSchedule(task) + BASIS[task.source],
    lastDone && `Last done ${formatDate(lastDone)}`,
  );
}

export default function LifecycleTab({
  asset,
}: {
  asset: Asset;
}): ReactElement {
  const navigation = useNavigation();
  const access = usePropertyAccess(asset.propertyId);
  const { data: items = [], isPending } = useDeviceQuery(
    ['standings', asset.id],
    DUE_TOPICS,
    ({ sql }) => readStandings(sql, [asset.id]),
  );
  const canEdit = access?.can('create', 'lifecycleTask');
  const edit = (taskId?: string): void =>
    navigation.navigate('EditTask', { assetId: asset.id, taskId });
  const offered = upkeepOnOffer(
    asset,
    items.map(({ task }) => task),
    maintenanceTasks,
  );
  const rowsOf = (wanted: TaskStanding['state']): ReactElement[] =>
    items
      .filter(({ state }) => state === wanted)
      .map(item => (
        <DueTaskRow
          key={item.task.id}
          item={item}
          note={noteOf(item)}
          onPress={() => edit(item.task.id)}
        />
      ));
  return (
    <>
      {canEdit && !isPending && offered.length > 0 && (
        <TaskOffer
          title={`${countOf(offered.length, 'recommended task')} for this equipment`}
          message={offered.map(one => one.title).join('\n')}
          assetIds={[asset.id]}
          isInPlan={Boolean(access?.has('automaticTasks'))}
        />
      )}
      <Group
        header="Tasks"
        action={
          canEdit ? { label: 'Add task', onPress: () => edit() } : undefined
        }
        loading={isPending}
        empty="No tasks yet. Add one to be reminded of regular upkeep."
        footer={
          items.length
            ? 'Open a task to see how it is done, or to change it.'
            : undefined
        }
      >
        {rowsOf('tracked')}
        {rowsOf('noRecord')}
        {rowsOf('stopped')}
      </Group>
      <LifeGroup asset={asset} />
    </>
  );
}
