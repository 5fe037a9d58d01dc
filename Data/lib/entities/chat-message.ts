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
  },
  references: IN_PROPERTY,
  fixed: [],
});

export type ChatMessage = z.infer<typeof chatMessage.record>;
