import { z } from 'zod';

import {
  id,
  instant,
  latitude,
  longitude,
  orNull,
  requiredText,
  text,
} from '../fields';

import { declareEntity } from './declare';

export const property = declareEntity({
  plural: 'properties',
  fields: {
    name: requiredText('Enter a name'),
    address: text(500).default(''),
    kind: z.enum(['residence', 'rental']).default('residence'),
    /** Setting both coordinates locks the home base. */
    lat: orNull(latitude),
    lng: orNull(longitude),
  },
  serverFields: {
    ownerId: id,
    companyId: orNull(id),
    isPrimary: z.boolean().default(false),
    lockedAt: orNull(instant),
  },
  references: {},
  fixed: [],
});

export type Property = z.infer<typeof property.record>;
