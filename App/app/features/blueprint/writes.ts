import type { CalendarDate } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { LifecycleTask } from '@home-equipment/data/entities/lifecycle-task';
import type { PartFields } from '@home-equipment/data/entities/part';
import {
  blankSlot,
  type BlueprintPart,
} from '@home-equipment/data/rules/blueprint';
import { tasksOfPart } from '@home-equipment/data/rules/buying';
import type { PartSuggestion } from '@home-equipment/data/rules/part-suggestions';
import { lastDoneOn } from '@home-equipment/data/rules/reminders';

import type { Write } from '@app/data';

/** A slot is made blank and then changed, so that two devices' first edits of it merge. */
export function changePart(
  part: BlueprintPart,
  fields: Partial<PartFields>,
): Write[] {
  const { id, isStored, template } = part;
  const update: Write = { action: 'update', type: 'part', id, fields };
  if (isStored || !template) return [update];
  return [
    { action: 'create', type: 'part', id, fields: blankSlot(part, template) },
    update,
  ];
}

export function acceptSuggestion(
  { id: assetId, propertyId }: Asset,
  { target, name, fields }: Omit<PartSuggestion, 'key'>,
): Write[] {
  if (target) return changePart(target, fields);
  return [
    {
      action: 'create',
      type: 'part',
      fields: { propertyId, assetId, ...name, ...fields },
    },
  ];
}

/** Stores a part, so that a log entry can name it, and counts its tasks from `date`. A corrected entry gives its `formerDate`. */
export function markReplaced(
  part: BlueprintPart,
  tasks: LifecycleTask[],
  date: CalendarDate,
  formerDate?: CalendarDate,
): Write[] {
  return [
    ...changePart(part, {}),
    ...tasksOfPart(part, tasks)
      .filter(
        ({ lastDoneAt }) =>
          !lastDoneAt || lastDoneAt < date || lastDoneAt === formerDate,
      )
      .map((task): Write => ({
        action: 'update',
        type: 'lifecycleTask',
        id: task.id,
        fields: lastDoneOn(task, date),
      })),
  ];
}

export function replacePart(
  part: BlueprintPart,
  tasks: LifecycleTask[],
  date: CalendarDate,
): Write[] {
  const { id, propertyId, assetId, description, partNumber, size } = part;
  const code = partNumber || size;
  return [
    ...markReplaced(part, tasks, date),
    {
      action: 'create',
      type: 'serviceEntry',
      fields: {
        propertyId,
        assetId,
        date,
        description: `Replaced: ${description}${code && ` (${code})`}`,
        partIds: [id],
      },
    },
  ];
}
