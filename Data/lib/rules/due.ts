import { addDays, type CalendarDate } from '../dates';
import type { Asset } from '../entities/asset';
import type { LifecycleTask } from '../entities/lifecycle-task';

export function dueAt(
  task: Pick<LifecycleTask, 'lastDoneAt' | 'intervalDays' | 'createdAt'>,
  asset: Pick<Asset, 'installDate'>,
): CalendarDate {
  const from =
    task.lastDoneAt ?? asset.installDate ?? task.createdAt.slice(0, 10);
  return addDays(from, task.intervalDays);
}
