import { addDays, type CalendarDate, daysBetween, formatDate } from '../dates';
import { type Asset, assetTitle } from '../entities/asset';
import type { LifecycleTask } from '../entities/lifecycle-task';
import { derivedId } from '../ids';
import { countOf } from '../words';

import { dueAt, formatTimeLeft } from './due';
import { ascending } from './order';

export const REMINDER_LEAD_DAYS = [14, 1];

export interface DueTask {
  task: LifecycleTask;
  asset: Asset;
  due: CalendarDate;
}

/** The tasks that fall due on one day. */
export interface DueDay {
  due: CalendarDate;
  count: number;
  /** The first few of them. */
  items: DueTask[];
}

export interface DayReminder {
  day: CalendarDate;
  title: string;
  body: string;
}

export const MOST_REMINDER_LINES = 4;

/** Soonest first. */
export function dueTasks(tasks: LifecycleTask[], assets: Asset[]): DueTask[] {
  const byId = new Map(assets.map(asset => [asset.id, asset]));
  return tasks
    .flatMap(task => {
      const asset = byId.get(task.assetId);
      return asset ? { task, asset, due: dueAt(task, asset) } : [];
    })
    .sort((a, b) => ascending(a.due, b.due) || ascending(a.task.id, b.task.id));
}

/** Two people who mark one due date done make one log entry. After a Done is taken back, the next makes a new one. */
export function doneEntryId({ task, due }: DueTask): string {
  const round = task.timesTakenBack ? `:${task.timesTakenBack}` : '';
  return derivedId(task.id, `done:${due}${round}`);
}

type LastDone = Pick<LifecycleTask, 'lastDoneAt' | 'timesTakenBack'>;

/** The fields that set when a task was last done. */
export function lastDoneOn(task: LastDone, day: CalendarDate | null): LastDone {
  return (day ?? '') < (task.lastDoneAt ?? '')
    ? { lastDoneAt: day, timesTakenBack: (task.timesTakenBack ?? 0) + 1 }
    : { lastDoneAt: day };
}

export function describeDue(due: CalendarDate, today: CalendarDate): string {
  return `Due ${formatDate(due)} · ${formatTimeLeft(due, today)}`;
}

/** One reminder for each day, from today on, on which any task is 14 days or 1 day away. */
export function remindersByDay(
  dueDays: DueDay[],
  today: CalendarDate,
): DayReminder[] {
  const days = new Map<CalendarDate, DueDay[]>();
  for (const dueDay of dueDays) {
    const left = daysBetween(today, dueDay.due);
    for (const lead of REMINDER_LEAD_DAYS.filter(one => one <= left)) {
      const day = addDays(dueDay.due, -lead);
      days.set(day, [...(days.get(day) ?? []), dueDay]);
    }
  }
  return [...days]
    .sort(([a], [b]) => ascending(a, b))
    .map(([day, onDay]) => {
      const count = onDay.reduce((sum, one) => sum + one.count, 0);
      const lines = onDay
        .flatMap(one => one.items)
        .slice(0, MOST_REMINDER_LINES)
        .map(
          ({ task, asset, due }) =>
            `${assetTitle(asset)}: ${task.title}, due ${formatTimeLeft(due, day)}`,
        );
      if (count > lines.length) lines.push(`and ${count - lines.length} more`);
      return {
        day,
        title: `${countOf(count, 'maintenance task')} coming up`,
        body: lines.join('\n'),
      };
    });
}
