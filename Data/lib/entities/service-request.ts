import { z } from 'zod';

import { calendarDate, id, orNull, text } from '../fields';

import { declareEntity, ON_ASSET } from './declare';

export const REQUEST_TYPES = ['service', 'quote', 'replacement'] as const;

export const serviceRequest = declareEntity({
  plural: 'requests',
  madeByServer: true,
  fields: {},
  serverFields: {
    propertyId: id,
    assetId: id,
    partnerId: orNull(id),
    type: z.enum(REQUEST_TYPES),
    message: text(5000),
    preferredDates: z.array(calendarDate).max(3).default([]),
    status: z.enum(['draft', 'sent', 'acknowledged', 'closed', 'failed']),
    failure: orNull(z.string()),
  },
  references: { ...ON_ASSET, partnerId: { to: 'partner', onDelete: 'clear' } },
  fixed: [],
});

export type ServiceRequest = z.infer<typeof serviceRequest.record>;
