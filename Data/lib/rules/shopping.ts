// What has to be bought for the tasks that fall due.
import { groupBy, maxBy, sumBy, uniq } from 'es-toolkit';

import type { CalendarDate } from '../dates';
import type { Asset } from '../entities/asset';
import type { LifecycleTask } from '../entities/lifecycle-task';
import { plainCode } from '../words';

import { type BlueprintPart, isIdentified } from './blueprint';
import type { Purchase } from './buying';
import { dueAfter, type TaskStanding } from './due';
import { ascending } from './order';
import { replacesItsPart } from './task-parts';

/** What a task uses up, and how often. Like units have equal needs, so a fleet has few. */
export type Need = Pick<Asset, 'brand' | 'model' | 'typeKey'> &
  Pick<
    LifecycleTask,
    'partSlot' | 'partId' | 'intervalDays' | 'months' | 'onceOn'
  >;

export function needOf({ task, asset, state }: TaskStanding): Need | null {
  if (state === 'stopped' || !replacesItsPart(task)) return null;
  const { brand, model, typeKey } = asset;
  const { partSlot, partId, intervalDays, months, onceOn } = task;
  return {
    brand,
    model,
    typeKey,
    partSlot,
    partId,
    intervalDays,
    months,
    onceOn,
  };
}

/** How often it is done from `today` to `until`. An overdue task is done once, today. */
export function timesDue(
  need: Pick<Need, 'intervalDays' | 'months' | 'onceOn'>,
  due: CalendarDate,
  { today, until }: { today: CalendarDate; until: CalendarDate },
): number {
  let times = 0;
  for (
    let day = due < today ? today : due;
    day <= until;
    day = dueAfter(need, day)
  ) {
    times += 1;
    if (need.onceOn) break;
  }
  return times;
}

export interface DuePart {
  /** Like units may share it, so its own ids say nothing. */
  part: Pick<BlueprintPart, keyof Purchase | 'qty' | 'fit' | 'listing'>;
  assetId: string;
  due: CalendarDate;
  times: number;
}

export interface ShoppingLine<Due extends DuePart = DuePart>
  extends Purchase, Pick<BlueprintPart, 'listing'> {
  key: string;
  qty: number;
  /** Soonest first. */
  needs: [Due, ...Due[]];
}

/** A number says what to buy, whatever size is written beside it. Without one, two kinds of part can share a size. */
function keyOf({
  partNumber,
  listing,
  description,
  size,
}: DuePart['part']): string {
  return partNumber
    ? plainCode(listing?.partNumber ?? partNumber)
    : `${plainCode(description)} ${plainCode(size)}`;
}

/** Sums what is due by part, soonest first. */
export function shoppingList<Due extends DuePart>(
  dueParts: Due[],
): ShoppingLine<Due>[] {
  const parts = uniq(dueParts.map(({ part }) => part));
  const keys = new Map<DuePart['part'], string>();
  for (const [key, alike] of Object.entries(groupBy(parts, keyOf))) {
    // Two makers can use one number.
    const makerOf = (part: DuePart['part']): string =>
      part.partNumber && plainCode(part.maker);
    const isShared = uniq(alike.map(makerOf).filter(Boolean)).length > 1;
    for (const part of alike)
      keys.set(part, `${key}:${isShared ? makerOf(part) : ''}`);
  }
  const soonestFirst = [...dueParts].sort((a, b) => ascending(a.due, b.due));
  return Object.entries(
    groupBy(soonestFirst, ({ part }) => keys.get(part) ?? ''),
  ).map(([key, all]) => {
    const needs = all as [Due, ...Due[]];
    const fullest = (field: 'maker' | 'size'): string =>
      maxBy(needs, ({ part }) => part[field].length).part[field];
    const { description, partNumber, listing } = needs[0].part;
    return {
      key,
      description,
      partNumber,
      listing,
      maker: fullest('maker'),
      size: fullest('size'),
      qty: sumBy(needs, ({ part, times }) => part.qty * times),
      needs,
    };
  });
}

/** `unitsOf` names the units of a line that has no number to buy it by. */
export function shoppingText<Line extends ShoppingLine>(
  lines: Line[],
  unitsOf: (line: Line) => string,
): string {
  return lines
    .map(line => {
      const { qty, description, maker, partNumber, size, needs } = line;
      const what = isIdentified(line)
        ? [partNumber && maker, partNumber, size].filter(Boolean).join(' ')
        : `number unknown, for ${unitsOf(line)}`;
      const isUnsure = needs.some(({ part }) => part.fit === 'likely');
      return `${qty} × ${description}: ${what}${isUnsure ? ' (check the old part)' : ''}`;
    })
    .join('\n');
}
