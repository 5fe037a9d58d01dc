// A task as its form holds it.
import { z } from 'zod';

import type { CalendarDate } from '@home-equipment/data/dates';
import {
  type LifecycleTask,
  lifecycleTask,
} from '@home-equipment/data/entities/lifecycle-task';
import type { BlueprintPart } from '@home-equipment/data/rules/blueprint';
import {
  partIdOfTask,
  titleMeansReplacing,
} from '@home-equipment/data/rules/task-parts';
import { plainWords } from '@home-equipment/data/words';

export const REPEATS = [
  { value: 'interval', label: 'Every so many days' },
  { value: 'months', label: 'In set months' },
  { value: 'once', label: 'Once' },
] as const;

const { title, intervalDays, months, onceOn, lastDoneAt, partId } =
  lifecycleTask.input.shape;

const draft = z.object({
  title,
  repeats: z.enum(REPEATS.map(one => one.value)),
  intervalDays: intervalDays.nullish(),
  months,
  onceOn,
  lastDoneAt,
  partId,
  replacesPart: z.boolean(),
});

export type TaskDraft = z.input<typeof draft>;
export type TaskValues = z.output<typeof draft>;

export function taskSchemaOn(today: CalendarDate): typeof draft {
  return draft.superRefine((values, context) => {
    const need = (isMet: unknown, name: string, message: string): void => {
      if (!isMet) context.addIssue({ code: 'custom', path: [name], message });
    };
    if (values.repeats === 'interval')
      need(values.intervalDays, 'intervalDays', 'Enter a number of days');
    if (values.repeats === 'months')
      need(values.months.length, 'repeats', 'Tick a month below');
    if (values.repeats === 'once')
      need(values.onceOn, 'onceOn', 'Enter a date');
    // A browser lets a date be typed past the field's limit.
    need(
      (values.lastDoneAt ?? today) <= today,
      'lastDoneAt',
      'Enter today or an earlier day',
    );
  });
}

export function draftOf(task: LifecycleTask | null): TaskDraft {
  const recurring = task?.months.length ? 'months' : 'interval';
  return {
    title: task?.title ?? '',
    repeats: task?.onceOn ? 'once' : recurring,
    intervalDays: task?.intervalDays,
    months: task?.months ?? [],
    onceOn: task?.onceOn ?? null,
    lastDoneAt: task?.lastDoneAt ?? null,
    partId: task && partIdOfTask(task),
    replacesPart: task?.replacesPart ?? titleMeansReplacing(task?.title ?? ''),
  };
}

type FormFields = Omit<
  z.output<typeof lifecycleTask.input>,
  'propertyId' | 'assetId' | 'source' | 'trackedFrom'
>;

export function fieldsOf(
  { repeats, ...values }: TaskValues,
  parts: BlueprintPart[],
  task: LifecycleTask | null,
): FormFields {
  const part = parts.find(one => one.id === values.partId);
  // A slot has no record until it is touched, so a task names it by its place.
  const named =
    task && values.partId === partIdOfTask(task)
      ? { partId: task.partId, partSlot: task.partSlot }
      : {
          partId: part?.slot ? null : values.partId,
          partSlot: part?.slot ?? null,
        };
  return {
    ...values,
    ...named,
    intervalDays: values.intervalDays ?? 365,
    months: repeats === 'months' ? values.months.toSorted((a, b) => a - b) : [],
    onceOn: repeats === 'once' ? values.onceOn : null,
    replacesPart: values.partId ? values.replacesPart : null,
  };
}

/** The part that a title names best: "Change furnace filter" names the air filter. Null where two fit alike. */
export function partNamedBy(
  taskTitle: string,
  parts: BlueprintPart[],
): BlueprintPart | null {
  const said = plainWords(taskTitle).map(word => word.replace(/S$/, ''));
  const [best, second] = parts
    .map(part => {
      const words = plainWords(part.description).map(word =>
        word.replace(/S$/, ''),
      );
      const isNamed = !part.dismissed && said.includes(words.at(-1) ?? '');
      return {
        part,
        score: isNamed ? words.filter(word => said.includes(word)).length : 0,
      };
    })
    .sort((a, b) => b.score - a.score);
  return best && best.score > (second?.score ?? 0) ? best.part : null;
}
