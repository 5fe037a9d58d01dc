import { z } from 'zod';

import { id, instant } from '../fields';

import type { Endpoint } from './endpoint';

export const checkRecalls = {
  method: 'POST',
  path: '/api/recall-checks',
  summary:
    "Compare a property's assets with the server's copy of the recall feed",
  body: z.object({ propertyId: id }),
  response: z.object({
    /** False where the operator has switched fetching off. */
    isFetching: z.boolean(),
    /** Null until a check has succeeded. */
    succeededAt: instant.nullable(),
    /** Why the latest daily check failed, if it did. */
    failure: z.string().nullable(),
    /** How many of the property's warnings are not dismissed. */
    warnings: z.number().int(),
  }),
} satisfies Endpoint;
