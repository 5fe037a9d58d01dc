import { addDays, type CalendarDate, daysBetween, formatDate } from '../dates';
import { type Asset, assetTitle } from '../entities/asset';
import type { LifecycleTask } from '../entities/lifecycle-task';
import { derivedId } from '../ids';
import { countOf } from '../words';

import { dueAt, formatTimeLeft } from './due';

export const REMINDER_LEAD_DAYS = [14, 1];

export interface DueTask {
  task: LifecycleTask;
  asset: Asset;
  due: CalendarDate;
}

export interface DayReminder {
  day: CalendarDate;
  title: string;
  body: string;
}

const MOST_LINES = 4;

/** Soonest first. */
export function dueTasks(tasks: LifecycleTask[], assets: Asset[]): DueTask[] {
  const byId = new Map(assets.map(asset => [asset.id, asset]));
  return tasks
    .flatMap(task => {
      const asset = byId.get(task.assetId);
      return asset ? { task, asset, due: dueAt(task, asset) } : [];
    })
    .sort(
      (a, b) =>
        a.due.localeCompare(b.due) || a.task.id.localeCompare(b.task.id),
    );
}

/** Two people who mark one due date done make one log entry. */
export function doneEntryId({ task, due }: DueTask): string {
  return derivedId(task.id, `done:${due}`);
}

export function describeDue(due: CalendarDate, today: CalendarDate): string {
  return `Due ${formatDate(due)} · ${formatTimeLeft(due, today)}`;
}

/** One reminder for each day, from today on, on which any task is 14 days or 1 day away. */
export function remindersByDay(
  items: DueTask[],
  today: CalendarDate,
): DayReminder[] {
  const days = new Map<CalendarDate, DueTask[]>();
  for (const item of items) {
    const left = daysBetween(today, item.due);
    for (const lead of REMINDER_LEAD_DAYS.filter(one => one <= left)) {
      const day = addDays(item.due, -lead);
      const onDay = days.get(day) ?? [];
      onDay.push(item);
      days.set(day, onDay);
    }
  }
  return [...days]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([day, onDay]) => {
      const lines = onDay
        .slice(0, MOST_LINES)
        .map(
          ({ task, asset, due }) =>
            `${assetTitle(asset)}: ${task.title}, due ${formatTimeLeft(due, day)}`,
        );
      if (onDay.length > MOST_LINES)
        lines.push(`and ${onDay.length - MOST_LINES} more`);
      return {
        day,
        title: `${countOf(onDay.length, 'maintenance task')} coming up`,
        body: lines.join('\n'),
      };
    });
}
