import { z } from 'zod';

import { calendarDate, id } from '../fields';

import { declareEntity, ON_ASSET } from './declare';

/** A government recall that may affect one asset. */
export const recall = declareEntity({
  plural: 'recalls',
  madeByServer: true,
  fields: { dismissed: z.boolean().default(false) },
  serverFields: {
    propertyId: id,
    assetId: id,
    recallNumber: z.string(),
    title: z.string(),
    date: calendarDate,
    hazard: z.string(),
    remedy: z.string(),
    /** `product`: the notice lists no model, and only brand, type and years fit. */
    matchedBy: z.enum(['model', 'product']).default('model'),
    url: z.string().nullable(),
  },
  references: ON_ASSET,
  fixed: [],
});

export type Recall = z.infer<typeof recall.record>;
