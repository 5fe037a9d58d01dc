import type { ManualFindings } from '@home-equipment/data/api/blueprint';
import type { CalendarDate } from '@home-equipment/data/dates';
import { UNKNOWN } from '@home-equipment/data/entities/asset';
import type { Part } from '@home-equipment/data/entities/part';
import { tasksOfPart } from '@home-equipment/data/rules/buying';
import { formatInterval } from '@home-equipment/data/rules/due';
import {
  endsWithName,
  manualSuggestions,
} from '@home-equipment/data/rules/part-suggestions';

import type { Write } from '@app/data';

import type { Blueprint } from './hooks/useBlueprint';
import { acceptSuggestion } from './writes';

export interface ManualOffer {
  key: string;
  section: Part['kind'] | 'task' | 'accessory';
  title: string;
  value: string;
  quote?: string;
  page: number;
  writes: Write[];
}

export function partOffers(
  { asset, parts }: Blueprint,
  manualId: string,
  findings: ManualFindings,
): ManualOffer[] {
  // A manual gives its own maker's numbers, and a shop finds little by a number alone.
  const maker = asset.brand === UNKNOWN ? '' : asset.brand;
  return manualSuggestions(parts, manualId, findings).map(
    ({ key, isAccessory, page = 1, target, name, fields }) => ({
      key,
      section: target?.kind ?? (isAccessory ? 'accessory' : name.kind),
      title: name.description,
      value: fields.partNumber ?? fields.size ?? '',
      page,
      writes: acceptSuggestion(asset, {
        target,
        name,
        fields: {
          ...fields,
          ...(fields.partNumber && !target?.maker && { maker }),
        },
      }),
    }),
  );
}

/** The maker's interval for replacing a part takes the place of a typical one. */
export function taskOffers(
  { asset, parts, tasks }: Blueprint,
  { intervals }: ManualFindings,
  today: CalendarDate,
): ManualOffer[] {
  return intervals.flatMap(({ title, intervalDays, page, quote }) => {
    const part = /^(replace|change)\b/i.test(title)
      ? parts.find(one => one.slot && endsWithName(title, one))
      : undefined;
    const alike = [
      ...tasks.filter(task => task.title === title),
      ...(part ? tasksOfPart(part, tasks) : []),
    ];
    if (alike.some(task => task.source !== 'typical')) return [];
    const fields = { intervalDays, source: 'oem' } as const;
    const write: Write = alike[0]
      ? { action: 'update', type: 'lifecycleTask', id: alike[0].id, fields }
      : {
          action: 'create',
          type: 'lifecycleTask',
          fields: {
            ...fields,
            propertyId: asset.propertyId,
            assetId: asset.id,
            title,
            partSlot: part?.slot,
            trackedFrom: today,
          },
        };
    const value = formatInterval(intervalDays);
    return {
      key: `task:${title}`,
      section: 'task',
      title,
      value,
      quote,
      page,
      writes: [write],
    };
  });
}
