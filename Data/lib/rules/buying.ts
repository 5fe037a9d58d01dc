import type { CalendarDate } from '../dates';
import { type Asset, UNKNOWN } from '../entities/asset';
import type { LifecycleTask } from '../entities/lifecycle-task';
import type { Part } from '../entities/part';

import type { BlueprintPart } from './blueprint';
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

/** What a search calls a unit. */
export function unitWords({
  brand,
  model,
}: Pick<Asset, 'brand' | 'model'>): string {
  return [brand, model].filter(word => word !== UNKNOWN).join(' ');
}

/** The search for a part whose number is not known. */
export function searchFor(
  asset: Pick<Asset, 'brand' | 'model'>,
  { description }: Pick<Part, 'description'>,
): Purchase {
  return {
    description: `${unitWords(asset)} ${description}`.trim(),
    maker: '',
    partNumber: '',
    size: '',
  };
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

/** When it is next to be replaced, unless there is no record to count from. `standings` come soonest first. */
export function partDueAt(
  part: BlueprintPart,
  standings: TaskStanding[],
): CalendarDate | undefined {
  return standings.find(
    ({ task, state }) =>
      state === 'tracked' && tasksOfPart(part, [task]).length,
  )?.due;
}
