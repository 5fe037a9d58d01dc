import { z } from 'zod';

import { id } from '../fields';

import { declareEntity, IN_PROPERTY } from './declare';

/** Both sides of a chat carry its user in `byUserId`, and nobody else can read them. */
export const chatMessage = declareEntity({
  plural: 'chat-messages',
  madeByServer: true,
  fields: {},
  serverFields: {
    propertyId: id,
    role: z.enum(['user', 'assistant']),
    text: z.string(),
    citedAssetIds: z.array(id).default([]),
    citedPages: z
      .array(z.object({ documentId: id, title: z.string(), page: z.number() }))
      .default([]),
    suggestedParts: z
      .array(
        z.object({
          description: z.string(),
          maker: z.string(),
          partNumber: z.string(),
          size: z.string(),
        }),
      )
      .default([]),
    suggestedRequests: z
      .array(
        z.object({
          assetId: id,
          type: z.enum(['service', 'quote', 'replacement']),
          partnerName: z.string(),
        }),
      )
      .default([]),
  },
  references: IN_PROPERTY,
  fixed: [],
});

export type ChatMessage = z.infer<typeof chatMessage.record>;
