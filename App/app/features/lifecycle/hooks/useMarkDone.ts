import { addDays, formatDate, today } from '@home-equipment/data/dates';
import {
  doneEntryId,
  type DueTask,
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
  return async item => {
    const { id, propertyId, assetId, title, intervalDays } = item.task;
    const date = today(device.now());
    try {
      const partIds = await partsUsed(device, item);
      await device.write([
        {
          action: 'create',
          type: 'serviceEntry',
          id: doneEntryId(item),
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
      });
    } catch (error) {
      toast((error as Error).message, { tone: 'danger' });
    }
  };
}
