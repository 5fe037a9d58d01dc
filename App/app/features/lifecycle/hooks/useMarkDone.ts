import { addDays, formatDate, today } from '@home-equipment/data/dates';
import {
  doneEntryId,
  type DueTask,
  lastDoneOn,
} from '@home-equipment/data/rules/reminders';

import { type Device, useDevice } from '@app/data';
import useToast from '@app/hooks/useToast';

async function partsUsed(device: Device, { task }: DueTask): Promise<string[]> {
  if (task.partId) return [task.partId];
  if (!task.partSlot) return [];
  const parts = await device.list('part', {
    where: { assetId: task.assetId, slot: task.partSlot },
  });
  return parts.filter(part => !part.dismissed).map(part => part.id);
}

/** Logs the work, and counts the next interval from today. */
export function useMarkDone(): (item: DueTask) => Promise<void> {
  const device = useDevice();
  const toast = useToast();
  const report = (error: Error): void =>
    toast(error.message, { tone: 'danger' });

  return async item => {
    const { id, propertyId, assetId, title, intervalDays, lastDoneAt } =
      item.task;
    const date = today(device.now());
    const entryId = doneEntryId(item);
    const undo = (): Promise<unknown> =>
      device
        .write([
          { action: 'delete', type: 'serviceEntry', id: entryId },
          {
            action: 'update',
            type: 'lifecycleTask',
            id,
            fields: lastDoneOn({ ...item.task, lastDoneAt: date }, lastDoneAt),
          },
        ])
        .catch(report);
    try {
      const partIds = await partsUsed(device, item);
      await device.write([
        {
          action: 'create',
          type: 'serviceEntry',
          id: entryId,
          fields: { propertyId, assetId, date, description: title, partIds },
        },
        {
          action: 'update',
          type: 'lifecycleTask',
          id,
          fields: { lastDoneAt: date },
        },
      ]);
      toast(`Logged. Next due ${formatDate(addDays(date, intervalDays))}.`, {
        tone: 'success',
        action: { label: 'Undo', onPress: undo },
      });
    } catch (error) {
      report(error as Error);
    }
  };
}
