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
    /** Null where the household did the work itself. */
    partnerId: orNull(id),
    partIds: z.array(id).max(100).default([]),
  },
  serverFields: {
    /** Who logged it. Null once that account is deleted. */
    byName: orNull(z.string()),
  },
  references: {
    ...ON_ASSET,
    partnerId: { to: 'partner', onDelete: 'clear' },
    partIds: { to: 'part', onDelete: 'clear' },
  },
  fixed: ['propertyId', 'assetId'],
});

export type ServiceEntry = z.infer<typeof serviceEntry.record>;
