import type { CalendarDate } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { PartFields } from '@home-equipment/data/entities/part';
import {
  blankSlot,
  type BlueprintPart,
} from '@home-equipment/data/rules/blueprint';
import type { PartSuggestion } from '@home-equipment/data/rules/part-suggestions';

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
  /** For the part, if it is a new one. */
  id?: string,
): Write[] {
  if (target) return changePart(target, fields);
  return [
    {
      action: 'create',
      type: 'part',
      id,
      fields: { propertyId, assetId, ...name, ...fields },
    },
  ];
}

/** Gives a part a number or size in place of whatever it had. */
export function identifyPart(
  part: BlueprintPart,
  fields: Pick<PartFields, 'partNumber' | 'maker' | 'size' | 'origin'>,
): Write[] {
  return changePart(part, {
    ...fields,
    manualId: null,
    manualPage: null,
    fitConfirmed: false,
  });
}

/** Stores a part, so that a log entry can name it. */
export function storePart(part: BlueprintPart): Write[] {
  return changePart(part, {});
}

export function replacePart(part: BlueprintPart, date: CalendarDate): Write[] {
  const { id, propertyId, assetId, description, partNumber, size } = part;
  const code = partNumber || size;
  return [
    ...storePart(part),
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
