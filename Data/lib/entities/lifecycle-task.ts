import { z } from 'zod';

import { calendarDate, id, orNull, requiredText, text } from '../fields';

import { declareEntity, ON_ASSET } from './declare';

/** A task's due date is computed from these fields and the log, never stored, so it needs no merging. */
export const lifecycleTask = declareEntity({
  plural: 'tasks',
  fields: {
    propertyId: id,
    assetId: id,
    title: requiredText('Say what needs doing'),
    intervalDays: z.number('Enter a number of days').int().min(1).max(36_500),
    /** The months, 1 to 12, in which it falls. Empty where the interval alone decides. */
    months: z.array(z.number().int().min(1).max(12)).max(12).default([]),
    /** Makes it a task that is done once, on this day. */
    onceOn: orNull(calendarDate),
    /** A date that the user typed. The log may hold a later one. */
    lastDoneAt: orNull(calendarDate),
    /** The day that it was added, where its user lives. */
    trackedFrom: orNull(calendarDate),
    /** `oem` where a manufacturer's interval backs it, `typical` for trade advice. */
    source: z.enum(['oem', 'typical', 'user']).default('user'),
    partId: orNull(id),
    /** The place in the blueprint's template of the part that it concerns. */
    partSlot: orNull(text()),
    /** Whether doing it replaces that part. Where null, its title tells. */
    replacesPart: orNull(z.boolean()),
  },
  serverFields: {},
  references: { ...ON_ASSET, partId: { to: 'part', onDelete: 'clear' } },
  fixed: ['propertyId', 'assetId'],
  retired: ['timesTakenBack'],
});

export type LifecycleTask = z.infer<typeof lifecycleTask.record>;
