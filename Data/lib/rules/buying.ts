import type { CalendarDate } from '../dates';
import { type Asset, assetTitle } from '../entities/asset';
import type { LifecycleTask } from '../entities/lifecycle-task';
import type { Part } from '../entities/part';

import { type BlueprintPart, isIdentified, partKey } from './blueprint';
import type { TaskStanding } from './due';
import { replacesItsPart } from './task-parts';

export type Purchase = Pick<
  Part,
  'description' | 'maker' | 'partNumber' | 'size'
>;

export const SHOPS = {
  retailer: { name: 'Amazon', search: 'https://www.amazon.com/s?k=' },
  supplyHouse: {
    name: 'Grainger',
    search: 'https://www.grainger.com/search?nls=1&searchQuery=',
  },
};
export type Shop = keyof typeof SHOPS;

export function searchWords({
  description,
  maker,
  partNumber,
  size,
}: Purchase): string {
  return (
    partNumber ? `${maker} ${partNumber}` : `${size} ${description}`
  ).trim();
}

export function shopUrl(shop: Shop, purchase: Purchase): string {
  return SHOPS[shop].search + encodeURIComponent(searchWords(purchase));
}

/** The tasks that replace a part. */
export function tasksOfPart(
  part: Pick<BlueprintPart, 'id' | 'assetId' | 'slot'>,
  tasks: LifecycleTask[],
): LifecycleTask[] {
  return tasks.filter(
    task =>
      replacesItsPart(task) &&
      (task.partId
        ? task.partId === part.id
        : task.assetId === part.assetId && task.partSlot === part.slot),
  );
}

/** When it is next to be replaced. `standings` come soonest first. */
export function partDueAt(
  part: BlueprintPart,
  standings: TaskStanding[],
): CalendarDate | undefined {
  return standings.find(
    ({ task, state }) =>
      state !== 'stopped' && tasksOfPart(part, [task]).length,
  )?.due;
}

export interface DuePart {
  part: BlueprintPart;
  asset: Asset;
  due: CalendarDate;
}

export interface ShoppingLine extends Purchase {
  key: string;
  qty: number;
  /** Soonest first. */
  needs: [DuePart, ...DuePart[]];
}

/** Sums what is due by part number and size. A part with neither has a line of its own. */
export function shoppingList(dueParts: DuePart[]): ShoppingLine[] {
  const lines = new Map<string, ShoppingLine>();
  for (const need of [...dueParts].sort(
    (a, b) => Number(a.due > b.due) - Number(a.due < b.due),
  )) {
    const { id, description, maker, partNumber, size, qty } = need.part;
    // Two makers can use one number, and two kinds of part one size.
    const key = isIdentified(need.part)
      ? [partNumber ? maker : description, partNumber, size]
          .map(partKey)
          .join('|')
      : id;
    const line = lines.get(key);
    if (line) {
      line.qty += qty;
      line.needs.push(need);
    } else {
      lines.set(key, {
        key,
        description,
        maker,
        partNumber,
        size,
        qty,
        needs: [need],
      });
    }
  }
  return [...lines.values()];
}

export function shoppingText(lines: ShoppingLine[]): string {
  return lines
    .map(({ qty, description, maker, partNumber, size, needs }) => {
      const what =
        [partNumber && maker, partNumber, size].filter(Boolean).join(' ') ||
        `number unknown, for ${assetTitle(needs[0].asset)}`;
      const isUnsure = needs.some(({ part }) => part.fit === 'likely');
      return `${qty} × ${description}: ${what}${isUnsure ? ' (check the old part)' : ''}`;
    })
    .join('\n');
}
