import { findBrand } from './brands';
import type { ModelQuery } from './capacity';
import { typeLineage, type TypeQuery } from './equipment-types';
import { LIFE_FACTS } from './facts/lives';
import type { TaskFact } from './facts/shapes';
import { type Source, sourceOf } from './facts/sources';
import { TASK_FACTS } from './facts/tasks';
import { modelKey } from './model-keys';

export interface MaintenanceTask extends Pick<
  TaskFact,
  | 'key'
  | 'title'
  | 'howTo'
  | 'intervalDays'
  | 'months'
  | 'once'
  | 'slot'
  | 'replacesPart'
> {
  /** oem only when this unit's own maker states the interval. */
  basis: 'oem' | 'typical';
  source: Source;
}

export function maintenanceTasks({
  brand,
  model = '',
  type,
}: Partial<ModelQuery>): MaintenanceTask[] {
  const types = typeLineage(type);
  const brandName = findBrand(brand)?.name;
  const isOwn = (fact: TaskFact): boolean =>
    !!brandName && fact.statedBy === brandName;

  const chosen = new Map<string, TaskFact>();
  for (const fact of TASK_FACTS) {
    if (!fact.types.some(id => types.includes(id))) continue;
    if (fact.onlyModels && !fact.onlyModels.test(modelKey(model))) continue;
    const earlier = chosen.get(fact.key);
    if (!earlier || (isOwn(fact) && !earlier.onlyModels && !isOwn(earlier)))
      chosen.set(fact.key, fact);
  }
  return [...chosen.values()].map(fact => ({
    key: fact.key,
    title: fact.title,
    howTo: fact.howTo,
    intervalDays: fact.intervalDays,
    months: fact.months,
    once: fact.once,
    slot: fact.slot,
    replacesPart: fact.replacesPart,
    basis: isOwn(fact) ? 'oem' : 'typical',
    source: sourceOf(fact.source),
  }));
}

export interface TypicalLife {
  minYears: number;
  maxYears: number;
  source: Source;
}

/** A guide from published tables, not a prediction for one unit. */
export function typicalLife(type: TypeQuery): TypicalLife | undefined {
  const [fact] = typeLineage(type).flatMap(id =>
    LIFE_FACTS.filter(([typeId]) => typeId === id),
  );
  if (!fact) return undefined;
  const [, minYears, maxYears, source] = fact;
  return { minYears, maxYears, source: sourceOf(source) };
}
