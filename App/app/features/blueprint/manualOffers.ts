import type { ManualFindings } from '@home-equipment/data/api/blueprint';
import type { CalendarDate } from '@home-equipment/data/dates';
import { UNKNOWN } from '@home-equipment/data/entities/asset';
import type { Document } from '@home-equipment/data/entities/document';
import type { LifecycleTask } from '@home-equipment/data/entities/lifecycle-task';
import type { Part } from '@home-equipment/data/entities/part';
import { newId } from '@home-equipment/data/ids';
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
  /** Only where the document names one. */
  maker?: string;
  quote?: string;
  page: number;
  writes: Write[];
}

export function partOffers(
  { asset, parts, tasks }: Blueprint,
  document: Pick<Document, 'id' | 'kind'>,
  findings: ManualFindings,
): ManualOffer[] {
  // A manual gives its own maker's numbers, and a shop finds little by a number alone. A receipt has anyone's.
  const brand = findings.writtenFor?.brand ?? asset.brand;
  const usualMaker =
    document.kind === 'receipt' || brand === UNKNOWN ? '' : brand;
  return manualSuggestions(parts, document.id, findings).map(
    ({ key, isAccessory, page = 1, target, name, fields }) => {
      const id = newId();
      return {
        key,
        section: target?.kind ?? (isAccessory ? 'accessory' : name.kind),
        title: name.description,
        value: fields.partNumber ?? fields.size ?? '',
        maker: fields.maker,
        page,
        writes: [
          ...acceptSuggestion(
            asset,
            {
              target,
              name,
              fields: {
                ...fields,
                ...(fields.partNumber && {
                  maker: fields.maker ?? (target?.maker || usualMaker),
                }),
              },
            },
            id,
          ),
          ...(target ? [] : claimTasks(tasks, { id, ...name })),
        ],
      };
    },
  );
}

function isReplacing(title: string, part: Pick<Part, 'description'>): boolean {
  return /^(replace|change)\b/i.test(title) && endsWithName(title, part);
}

/** Ties to a new part the tasks for replacing it that were accepted first. */
function claimTasks(
  tasks: LifecycleTask[],
  part: Pick<Part, 'id' | 'description'>,
): Write[] {
  return tasks
    .filter(
      task => !task.partId && !task.partSlot && isReplacing(task.title, part),
    )
    .map(({ id }) => ({
      action: 'update',
      type: 'lifecycleTask',
      id,
      fields: { partId: part.id, replacesPart: true },
    }));
}

/** Says whose manual it is, where that is not the asset's. */
export function mismatchOf(
  { asset }: Blueprint,
  { writtenFor }: ManualFindings,
): string | null {
  if (!writtenFor) return null;
  const { brand, models } = writtenFor;
  const named =
    models.length > 2 ? `${models[0]} and others` : models.join(', ');
  return brand
    ? `This manual names ${brand}, not ${asset.brand}.`
    : `This manual names ${named}, not ${asset.model}.`;
}

/** The maker's interval for replacing a part takes the place of a typical one. */
export function taskOffers(
  { asset, parts, tasks }: Blueprint,
  { intervals }: ManualFindings,
  today: CalendarDate,
): ManualOffer[] {
  return intervals.flatMap(({ title, intervalDays, page, quote }) => {
    const part = parts.find(one => isReplacing(title, one));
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
            ...(part && {
              ...(part.slot ? { partSlot: part.slot } : { partId: part.id }),
              replacesPart: true,
            }),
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
