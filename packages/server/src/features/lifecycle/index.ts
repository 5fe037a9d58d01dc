import { todayIn } from '@home-equipment/data/dates';
import { lifecycleTask } from '@home-equipment/data/entities/lifecycle-task';
import { hasFeature } from '@home-equipment/data/rules/plans';
import {
  type StartingTask,
  startingTasks,
} from '@home-equipment/data/rules/starting-tasks';
import { maintenanceTasks } from '@home-equipment/equipment-catalog';

import type { Api } from '../../http/api';
import {
  changesTo,
  type RecordChange,
  type RecordWriter,
} from '../../records/writer';
import type { Services } from '../../services';

interface TaskChanges {
  ownerId: string;
  isNewAsset: boolean;
  /** The asset's own, so that edits which a device queued for its copy of a task still win. */
  stamp: string;
  added: StartingTask[];
  dropped: StartingTask[];
}

function without(
  tasks: StartingTask[],
  others: StartingTask[],
): StartingTask[] {
  return tasks.filter(task => !others.some(other => other.id === task.id));
}

function taskChanges(
  { ownerId, before, after }: RecordChange<'asset'>,
  writer: RecordWriter,
): TaskChanges[] {
  if (!after || after.systemType === before?.systemType) return [];
  const owner = writer.owner(ownerId);
  if (!hasFeature(owner, 'automaticTasks', writer.now)) return [];
  const today = todayIn(owner.timeZone, writer.now);
  const earlier = before ? startingTasks(before, today, maintenanceTasks) : [];
  const current = startingTasks(after, today, maintenanceTasks);
  return [
    {
      ownerId,
      isNewAsset: !before,
      stamp: after.createdAt,
      added: without(current, earlier),
      dropped: without(earlier, current),
    },
  ];
}

async function keepStartingTasks(
  changes: RecordChange[],
  writer: RecordWriter,
): Promise<void> {
  const assets = changesTo('asset', changes).flatMap(change =>
    taskChanges(change, writer),
  );
  await writer.load(
    assets.flatMap(one => [...one.added, ...one.dropped]).map(task => task.id),
  );
  for (const { ownerId, isNewAsset, stamp, added, dropped } of assets) {
    for (const { id, fields } of added) {
      // A task that an earlier type lost comes back; one deleted offline from a new asset does not.
      const row = writer.row(id);
      if (row && (row.record || isNewAsset || row.ownerId !== ownerId))
        continue;
      writer.create('lifecycleTask', ownerId, {
        ...lifecycleTask.input.parse(fields),
        id,
        createdAt: stamp,
        updatedAt: stamp,
        byUserId: null,
      });
    }
    for (const { id, fields } of dropped) {
      const task = writer.get('lifecycleTask', id);
      const isUntouched = task?.createdAt === task?.updatedAt;
      if (task?.assetId === fields.assetId && isUntouched && !task.lastDoneAt)
        await writer.remove(id);
    }
  }
}

export function addLifecycle(_api: Api, services: Services): void {
  services.writeHooks.push(keepStartingTasks);
}
