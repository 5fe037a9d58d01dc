import { groupBy } from 'es-toolkit';

import { type CalendarDate, today } from '@home-equipment/data/dates';
import { derivedId } from '@home-equipment/data/ids';
import { blankSlot } from '@home-equipment/data/rules/blueprint';
import type { TaskStanding } from '@home-equipment/data/rules/due';
import {
  startingTasks,
  upkeepOnOffer,
} from '@home-equipment/data/rules/starting-tasks';
import {
  partIdOfTask,
  replacesItsPart,
} from '@home-equipment/data/rules/task-parts';
import { maintenanceTasks } from '@home-equipment/equipment-catalog';
import { blueprintOf } from '@home-equipment/equipment-catalog/blueprint';

import type { Device, Write } from '@app/data';

/** Two people who mark one due date done make one entry. A corrected entry can bring its due date round again. */
async function doneEntryId(
  device: Device,
  { task, due }: TaskStanding,
): Promise<string> {
  for (let round = 0; ; round++) {
    const id = derivedId(task.id, `done:${due}${round ? `:${round}` : ''}`);
    if (!(await device.get('serviceEntry', id))) return id;
  }
}

/** The part that a task replaces, with the write that stores it if it is only a slot so far. */
async function partReplaced(
  device: Device,
  { task, asset }: TaskStanding,
): Promise<{ partIds: string[]; writes: Write[] }> {
  const id = replacesItsPart(task) && partIdOfTask(task);
  if (id && (await device.get('part', id)))
    return { partIds: [id], writes: [] };
  const slot =
    id && blueprintOf(asset, []).find(one => one.id === id)?.template;
  if (!id || !slot) return { partIds: [], writes: [] };
  const fields = blankSlot(task, slot);
  return {
    partIds: [id],
    writes: [{ action: 'create', type: 'part', id, fields }],
  };
}

/** Logs tasks as done, and gives the writes that take that back. */
export async function logDone(
  device: Device,
  items: TaskStanding[],
  date: CalendarDate,
): Promise<Write[]> {
  const logged = await Promise.all(
    items.map(async item => {
      const { propertyId, assetId, title: description, id: taskId } = item.task;
      const id = await doneEntryId(device, item);
      const { partIds, writes } = await partReplaced(device, item);
      const fields = {
        propertyId,
        assetId,
        date,
        description,
        partIds,
        taskIds: [taskId],
      };
      const entry: Write = {
        action: 'create',
        type: 'serviceEntry',
        id,
        fields,
      };
      return { id, writes: [...writes, entry] };
    }),
  );
  await device.write(logged.flatMap(one => one.writes));
  return logged.map(({ id }) => ({
    action: 'delete',
    type: 'serviceEntry',
    id,
  }));
}

/** Adds the catalogue's tasks that these assets lack, or turns them down for good. */
export async function answerOffers(
  device: Device,
  assetIds: string[],
  isWanted: boolean,
): Promise<void> {
  const assets = await device.list('asset', { where: { id: assetIds } });
  const tasks = await device.list('lifecycleTask', {
    where: { assetId: assetIds },
  });
  const tasksOf = groupBy(tasks, task => task.assetId);
  await device.write(
    assets.flatMap((asset): Write[] => {
      const offered = upkeepOnOffer(
        asset,
        tasksOf[asset.id] ?? [],
        maintenanceTasks,
      );
      if (isWanted) {
        return startingTasks(asset, today(device.now()), () => offered).map(
          ({ id, ...fields }) => ({
            action: 'create',
            type: 'lifecycleTask',
            id,
            fields,
          }),
        );
      }
      const declinedTasks = [
        ...asset.declinedTasks,
        ...offered.map(one => one.key),
      ];
      return [
        {
          action: 'update',
          type: 'asset',
          id: asset.id,
          fields: { declinedTasks },
        },
      ];
    }),
  );
}
