// When tasks were last done and fall due. Both follow from the log, and neither is stored.
import { groupBy } from 'es-toolkit';

import { addDays, type CalendarDate, daysBetween } from '../dates';
import type { Asset } from '../entities/asset';
import type { LifecycleTask } from '../entities/lifecycle-task';
import type { Part } from '../entities/part';
import type { ServiceEntry } from '../entities/service-entry';
import { countOf } from '../words';

import { ascending } from './order';
import { partIdOfTask } from './task-parts';

/** A first due date that lay further back than this when the task was added says nothing of the unit's care. */
const LONG_PAST_DAYS = 90;

export interface TaskStanding {
  task: LifecycleTask;
  asset: Asset;
  /** The later of its typed date and the newest entry that names it or replaced its part. */
  lastDone: CalendarDate | null;
  due: CalendarDate;
  /** `noRecord`: never done as far as is known, on an old unit. `stopped`: finished, or its part or unit is gone. */
  state: 'tracked' | 'noRecord' | 'stopped';
}

type Timing = Pick<
  LifecycleTask,
  'intervalDays' | 'months' | 'onceOn' | 'trackedFrom' | 'createdAt'
>;

function addedOn({ trackedFrom, createdAt }: Timing): CalendarDate {
  return trackedFrom ?? createdAt.slice(0, 10);
}

/** The first 1st of one of `months` that comes after `day`. */
function seasonAfter(months: number[], day: CalendarDate): CalendarDate {
  const [year, month] = day.split('-').map(Number) as [number, number];
  const ahead = months.filter(one => one > month);
  const next = Math.min(...(ahead.length ? ahead : months));
  return `${ahead.length ? year : year + 1}-${String(next).padStart(2, '0')}-01`;
}

/** The due date that follows the day on which the work was done. */
export function dueAfter(
  { months, intervalDays }: Pick<Timing, 'months' | 'intervalDays'>,
  done: CalendarDate,
): CalendarDate {
  if (!months.length) return addDays(done, intervalDays);
  // Work done shortly before a season counts for it: up to two months, or half of the way from the last one.
  const gaps = months.flatMap(one =>
    months.map(other => (one - other + 12) % 12 || 12),
  );
  return seasonAfter(months, addDays(done, Math.min(4, ...gaps) * 15));
}

function dueAt(
  task: Timing,
  { installDate }: Pick<Asset, 'installDate'>,
  lastDone: CalendarDate | null,
): CalendarDate {
  if (task.onceOn) return task.onceOn;
  if (lastDone) return dueAfter(task, lastDone);
  if (!task.months.length) return dueAfter(task, installDate ?? addedOn(task));
  const coming = seasonAfter(task.months, addedOn(task));
  const first = installDate ? dueAfter(task, installDate) : coming;
  return first > coming ? first : coming;
}

function hasNoRecord(task: LifecycleTask, asset: Asset): boolean {
  const since = asset.installDate ?? asset.mfgDate;
  if (!since || task.onceOn || task.months.length) return false;
  return addDays(since, task.intervalDays + LONG_PAST_DAYS) < addedOn(task);
}

export function lastReplaced(
  partId: string,
  entries: ServiceEntry[],
): CalendarDate | null {
  return latest(entries.filter(entry => entry.partIds.includes(partId)));
}

function latest(
  entries: ServiceEntry[],
  typed: CalendarDate | null = null,
): CalendarDate | null {
  return entries.reduce(
    (last, { date }) => (last && last > date ? last : date),
    typed,
  );
}

export interface UpkeepRecords {
  assets: Asset[];
  tasks: LifecycleTask[];
  entries: ServiceEntry[];
  /** The stored ones. Only those that are dismissed matter. */
  parts: Pick<Part, 'id' | 'dismissed'>[];
}

/** Every task of the given assets, soonest first. */
export function taskStandings({
  assets,
  tasks,
  entries,
  parts,
}: UpkeepRecords): TaskStanding[] {
  const assetsById = new Map(assets.map(asset => [asset.id, asset]));
  const logs = groupBy(entries, entry => entry.assetId);
  const dismissed = new Set(
    parts.flatMap(one => (one.dismissed ? one.id : [])),
  );
  return tasks
    .flatMap((task): TaskStanding | [] => {
      const asset = assetsById.get(task.assetId);
      if (!asset) return [];
      const log = logs[asset.id] ?? [];
      // Deriving a slot's id is the costly step.
      const mayMatter = dismissed.size || log.some(one => one.partIds.length);
      const partId = (mayMatter && partIdOfTask(task)) || '';
      const lastDone = latest(
        log.filter(
          ({ taskIds, partIds }) =>
            taskIds.includes(task.id) ||
            (!task.onceOn && partIds.includes(partId)),
        ),
        task.lastDoneAt,
      );
      const isStopped =
        asset.retiredOn || dismissed.has(partId) || (task.onceOn && lastDone);
      const state =
        !lastDone && hasNoRecord(task, asset) ? 'noRecord' : 'tracked';
      const due = dueAt(task, asset, lastDone);
      return {
        task,
        asset,
        lastDone,
        due,
        state: isStopped ? 'stopped' : state,
      };
    })
    .sort((a, b) => ascending(a.due, b.due) || ascending(a.task.id, b.task.id));
}

export function isOverdue(
  { state, due }: Pick<TaskStanding, 'state' | 'due'>,
  today: CalendarDate,
): boolean {
  return state === 'tracked' && due < today;
}

export function formatTimeLeft(due: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(today, due);
  const length = Math.abs(days);
  const span =
    length < 730
      ? countOf(length, 'day')
      : countOf(Math.round(length / 365), 'year');
  if (days < 0) return `${span} overdue`;
  if (days < 2) return days ? 'tomorrow' : 'today';
  return `in ${span}`;
}

export function formatInterval(days: number): string {
  const [count, unit] = days % 365 ? [days, 'day'] : [days / 365, 'year'];
  return `Every ${count === 1 ? unit : countOf(count, unit)}`;
}

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export function formatSchedule({
  intervalDays,
  months,
  onceOn,
}: Pick<LifecycleTask, 'intervalDays' | 'months' | 'onceOn'>): string {
  if (onceOn) return 'Once';
  if (!months.length) return formatInterval(intervalDays);
  const names = MONTH_NAMES.filter((_, index) => months.includes(index + 1));
  return `Every ${names.join(names.length > 2 ? ', ' : ' and ')}`;
}
