import { z } from 'zod';

import { id, orNull, requiredText, text } from '../fields';

import { declareEntity, ON_ASSET } from './declare';

export const PART_KINDS = ['filter', 'wear', 'critical'] as const;

export const part = declareEntity({
  plural: 'parts',
  fields: {
    propertyId: id,
    assetId: id,
    /** Its place in the equipment type's template. Null for a part that the user added. */
    slot: orNull(text()),
    kind: z.enum(PART_KINDS),
    description: requiredText('Say what the part is'),
    partNumber: text().default(''),
    maker: text().default(''),
    size: text().default(''),
    qty: z.number('Enter a quantity').int().min(1).max(999).default(1),
    origin: orNull(z.enum(['catalog', 'manual', 'photo', 'typed'])),
    manualId: orNull(id),
    manualPage: orNull(z.number().int().min(1)),
    fitConfirmed: z.boolean().default(false),
    photoId: orNull(id),
    dismissed: z.boolean().default(false),
  },
  serverFields: {},
  references: {
    ...ON_ASSET,
    manualId: { to: 'document', onDelete: 'clear' },
    photoId: { to: 'document', onDelete: 'clear' },
  },
  fixed: ['propertyId', 'assetId'],
});

export type Part = z.infer<typeof part.record>;
export type PartFields = z.infer<typeof part.input>;
