import { z } from 'zod';

import { id, text } from '../fields';

import { done, type Endpoint } from './endpoint';

export const moveAsset = {
  method: 'POST',
  path: '/api/assets/:id/move',
  summary:
    "Move an asset to another of its owner's properties, with all that it has but receipts",
  params: z.object({ id }),
  body: z.object({
    propertyId: id,
    /** Its place there. */
    place: text().default(''),
  }),
  response: done,
} satisfies Endpoint;
