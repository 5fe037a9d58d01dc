import { z } from 'zod';

import { calendarDate, cents, id, orNull, requiredText } from '../fields';

import { declareEntity, ON_ASSET } from './declare';

export const serviceEntry = declareEntity({
  plural: 'service-entries',
  fields: {
    propertyId: id,
    assetId: id,
    date: calendarDate,
    description: requiredText('Say what was done', 5000),
    costCents: orNull(cents),
    /** The total that its receipts had when the user said that the typed cost counts instead. */
    overruledCents: orNull(cents),
    /** The same on each unit's entry, where one visit covered several. `costCents` is then this unit's share. */
    visitId: orNull(id),
    isWarrantyClaim: z.boolean().default(false),
    /** Null where the household did the work itself. */
    partnerId: orNull(id),
    /** The parts that were replaced. */
    partIds: z.array(id).max(100).default([]),
    /** The tasks that were done. */
    taskIds: z.array(id).max(100).default([]),
  },
  serverFields: {
    /** Who logged it. Null once that account is deleted. */
    byName: orNull(z.string()),
    /** Who did it, once that partner is deleted. */
    formerPartnerName: orNull(z.string()),
    /** The property that kept its receipts when the asset moved away. */
    paidByProperty: orNull(id),
  },
  references: {
    ...ON_ASSET,
    partnerId: { to: 'partner', onDelete: 'clear' },
    partIds: { to: 'part', onDelete: 'clear' },
    taskIds: { to: 'lifecycleTask', onDelete: 'clear' },
  },
  fixed: ['propertyId', 'assetId'],
});

export type ServiceEntry = z.infer<typeof serviceEntry.record>;
