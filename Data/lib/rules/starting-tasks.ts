import { addDays, type CalendarDate } from '../dates';
import type { Asset } from '../entities/asset';
import type { LifecycleTask } from '../entities/lifecycle-task';
import { derivedId } from '../ids';

import { replacesItsPart } from './task-parts';

export type StartingTask = Omit<
  LifecycleTask,
  'createdAt' | 'updatedAt' | 'byUserId'
>;

export interface Upkeep {
  key: string;
  title: string;
  intervalDays: number;
  basis: 'oem' | 'typical';
  months?: number[];
  /** Done once, `intervalDays` after the unit was installed. */
  once?: boolean;
  slot?: string;
  replacesPart?: boolean;
}

export type FindUpkeep<Found extends Upkeep = Upkeep> = (query: {
  brand: string;
  model: string;
  type: string | null;
}) => Found[];

type Unit = Pick<
  Asset,
  'id' | 'propertyId' | 'brand' | 'model' | 'typeKey' | 'installDate'
>;

export function startingTaskId(
  assetId: string,
  { key }: Pick<Upkeep, 'key'>,
): string {
  return derivedId(assetId, `task:${key}`);
}

/** The catalogue's upkeep for an asset. A device and the server give each task the same id. */
export function startingTasks(
  { id, propertyId, brand, model, typeKey, installDate }: Unit,
  today: CalendarDate,
  findUpkeep: FindUpkeep,
): StartingTask[] {
  return findUpkeep({ brand, model, type: typeKey }).flatMap(upkeep => {
    const onceOn =
      upkeep.once && installDate && addDays(installDate, upkeep.intervalDays);
    // A first-weeks job is no use to a unit that is older, or of unknown age.
    if (upkeep.once && !(onceOn && onceOn >= today)) return [];
    return {
      id: startingTaskId(id, upkeep),
      propertyId,
      assetId: id,
      title: upkeep.title,
      intervalDays: upkeep.intervalDays,
      months: upkeep.months ?? [],
      onceOn: onceOn || null,
      lastDoneAt: null,
      trackedFrom: today,
      source: upkeep.basis,
      partId: null,
      partSlot: upkeep.slot ?? null,
      replacesPart: upkeep.slot ? Boolean(upkeep.replacesPart) : null,
    };
  });
}

/** The catalogue's entry that a task came from, if any. */
export function upkeepOfTask<Found extends Upkeep>(
  task: Pick<LifecycleTask, 'id' | 'title'>,
  { id, brand, model, typeKey }: Unit,
  findUpkeep: FindUpkeep<Found>,
): Found | undefined {
  return findUpkeep({ brand, model, type: typeKey }).find(
    upkeep =>
      upkeep.title === task.title || startingTaskId(id, upkeep) === task.id,
  );
}

/** The catalogue's regular upkeep that an asset lacks, and that its owner has not turned down. */
export function upkeepOnOffer<Found extends Upkeep>(
  { id, brand, model, typeKey, declinedTasks, retiredOn }: Asset,
  tasks: LifecycleTask[],
  findUpkeep: FindUpkeep<Found>,
): Found[] {
  if (retiredOn) return [];
  const isCovered = (upkeep: Upkeep): boolean =>
    tasks.some(
      task =>
        task.title === upkeep.title ||
        (upkeep.replacesPart &&
          task.partSlot === upkeep.slot &&
          replacesItsPart(task)),
    ) || tasks.some(task => task.id === startingTaskId(id, upkeep));
  return findUpkeep({ brand, model, type: typeKey }).filter(
    upkeep =>
      !upkeep.once && !declinedTasks.includes(upkeep.key) && !isCovered(upkeep),
  );
}
