import {
  type CalendarDate,
  formatDate,
  today,
} from '@home-equipment/data/dates';
import { dueAfter, type TaskStanding } from '@home-equipment/data/rules/due';

import { type Device, useDevice } from '@app/data';
import useToast from '@app/hooks/useToast';

import { logDone } from '../writes';

/** A done row leaves its place, so a second tap would land on the next one. */
const DOUBLE_TAP_MS = 900;
const lastMarkedAt = new WeakMap<Device, number>();

function wordsFor(items: TaskStanding[], date: CalendarDate): string {
  const [{ task }] = items as [TaskStanding];
  if (items.length > 1) return `${items.length} tasks logged as done.`;
  const next = task.onceOn
    ? ''
    : ` Next due ${formatDate(dueAfter(task, date))}.`;
  return `Logged: ${task.title}.${next}`;
}

/** Logs the work, by default as today's, and offers one Undo for all of it. */
export function useMarkDone(): (
  items: TaskStanding[],
  date?: CalendarDate,
) => Promise<void> {
  const device = useDevice();
  const toast = useToast();

  return async (items, date = today(device.now())) => {
    const sinceLast = Date.now() - (lastMarkedAt.get(device) ?? 0);
    if (sinceLast >= 0 && sinceLast < DOUBLE_TAP_MS) return;
    lastMarkedAt.set(device, Date.now());
    const takeBack = await logDone(device, items, date);
    async function undo(): Promise<void> {
      lastMarkedAt.delete(device);
      await device
        .write(takeBack)
        .catch((error: Error) => toast(error.message, { tone: 'danger' }));
    }
    toast(wordsFor(items, date), {
      tone: 'success',
      action: { label: 'Undo', onPress: undo },
    });
  };
}
