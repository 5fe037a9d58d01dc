import { addDays, type CalendarDate, daysBetween, formatDate } from '../dates';
import { type Asset, assetTitle } from '../entities/asset';
import { countOf } from '../words';

import { formatTimeLeft } from './due';
import { ascending } from './order';

export const REMINDER_LEAD_DAYS = [14, 1];

/** A task's due date, or a warranty's end. */
export interface Deadline {
  title: string;
  asset: Asset;
  due: CalendarDate;
}

/** What falls due on one day. */
export interface DueDay {
  due: CalendarDate;
  count: number;
  /** The first few of them. */
  items: Deadline[];
}

export interface DayReminder {
  day: CalendarDate;
  title: string;
  body: string;
  /** Where it is about one thing alone. */
  assetId?: string;
}

export const MOST_REMINDER_LINES = 4;

/** A unit's warranties that have not ended before `today`. Parts and labour that end together are one. */
export function warrantyEnds(asset: Asset, today: CalendarDate): Deadline[] {
  const { warrantyEndDate: parts, laborWarrantyEndDate: labor } = asset;
  const ends =
    labor && labor !== parts
      ? { 'Parts warranty ends': parts, 'Labor warranty ends': labor }
      : { 'Warranty ends': parts };
  return Object.entries(ends).flatMap(([title, due]) =>
    due && due >= today && !asset.retiredOn ? { title, asset, due } : [],
  );
}

export function describeDue(due: CalendarDate, today: CalendarDate): string {
  return `Due ${formatDate(due)} · ${formatTimeLeft(due, today)}`;
}

/** One reminder for each day, from today on, on which anything is 14 days or 1 day away. */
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
      const items = onDay.flatMap(one => one.items);
      const lines = items
        .slice(0, MOST_REMINDER_LINES)
        .map(
          ({ title, asset, due }) =>
            `${assetTitle(asset)}: ${title}, ${formatTimeLeft(due, day)}`,
        );
      if (count > lines.length) lines.push(`and ${count - lines.length} more`);
      return {
        day,
        title: `${countOf(count, 'reminder')} for your equipment`,
        assetId: count === 1 ? items[0]?.asset.id : undefined,
        body: lines.join('\n'),
      };
    });
}
