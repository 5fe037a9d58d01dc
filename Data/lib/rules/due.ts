import { addDays, type CalendarDate, daysBetween } from '../dates';
import type { Asset } from '../entities/asset';
import type { LifecycleTask } from '../entities/lifecycle-task';
import { countOf } from '../words';

export function dueAt(
  task: Pick<LifecycleTask, 'lastDoneAt' | 'intervalDays' | 'createdAt'> &
    Partial<Pick<LifecycleTask, 'trackedFrom'>>,
  asset: Pick<Asset, 'installDate'>,
): CalendarDate {
  const from =
    task.lastDoneAt ??
    task.trackedFrom ??
    asset.installDate ??
    task.createdAt.slice(0, 10);
  return addDays(from, task.intervalDays);
}

export function formatTimeLeft(due: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(today, due);
  if (days < 0) return `${countOf(-days, 'day')} overdue`;
  if (days < 2) return days ? 'tomorrow' : 'today';
  return `in ${countOf(days, 'day')}`;
}

export function formatInterval(days: number): string {
  const [count, unit] = days % 365 ? [days, 'day'] : [days / 365, 'year'];
  return `Every ${count === 1 ? unit : countOf(count, unit)}`;
}
