import { addDays, type CalendarDate } from '../dates';
import type { Asset } from '../entities/asset';
import { derivedId } from '../ids';
import type { InputOf } from '../records';

export interface StartingTask {
  id: string;
  fields: InputOf<'lifecycleTask'>;
}

type Unit = Pick<Asset, 'id' | 'propertyId' | 'brand' | 'model'> &
  Partial<Pick<Asset, 'systemType' | 'installDate'>>;

/** The catalogue's `maintenanceTasks`. It is passed in, since the catalogue builds on this package. */
type FindUpkeep = (query: { brand: string; model: string; type: string }) => {
  key: string;
  title: string;
  intervalDays: number;
  basis: 'oem' | 'typical';
  slot?: string;
}[];

/** The catalogue's upkeep for an asset. A device and the server give each task the same id. */
export function startingTasks(
  unit: Unit,
  today: CalendarDate,
  findUpkeep: FindUpkeep,
): StartingTask[] {
  const { id, propertyId, brand, model, systemType = '', installDate } = unit;
  return findUpkeep({ brand, model, type: systemType }).map(task => {
    const isStillNew =
      installDate && addDays(installDate, task.intervalDays) >= today;
    return {
      id: derivedId(id, `task:${task.key}`),
      fields: {
        propertyId,
        assetId: id,
        title: task.title,
        intervalDays: task.intervalDays,
        source: task.basis,
        partSlot: task.slot ?? null,
        trackedFrom: isStillNew ? null : today,
      },
    };
  });
}
