import { z } from 'zod';

import { calendarDate, id, orNull, requiredText, text } from '../fields';

import { declareEntity, ON_ASSET } from './declare';

/** A task's due date is computed from these fields, never stored, so it needs no merging. */
export const lifecycleTask = declareEntity({
  plural: 'tasks',
  fields: {
    propertyId: id,
    assetId: id,
    title: requiredText('Say what needs doing'),
    intervalDays: z.number('Enter a number of days').int().min(1).max(36_500),
    lastDoneAt: orNull(calendarDate),
    /** How often `lastDoneAt` was moved back, which brings an old due date round again. */
    timesTakenBack: z.number().int().min(0).optional(),
    /** Stands in until `lastDoneAt` is known, so that an old unit's new task is not years overdue. */
    trackedFrom: orNull(calendarDate),
    /** `oem` where a manufacturer's interval backs it, `typical` for trade advice. */
    source: z.enum(['oem', 'typical', 'user']).default('user'),
    partId: orNull(id),
    /** The place in the blueprint's template of the part that it replaces. */
    partSlot: orNull(text()),
  },
  serverFields: {},
  references: { ...ON_ASSET, partId: { to: 'part', onDelete: 'clear' } },
  fixed: ['propertyId', 'assetId'],
});

export type LifecycleTask = z.infer<typeof lifecycleTask.record>;
