import { z } from 'zod';

import { chatMessage } from '../entities/chat-message';
import { id, requiredText } from '../fields';

import type { Endpoint } from './endpoint';

export const MAX_QUESTION_LENGTH = 1000;

export const askAssistant = {
  method: 'POST',
  path: '/api/chat',
  summary: "Ask about one property's equipment",
  body: z.object({
    propertyId: id,
    text: requiredText('Type a question', MAX_QUESTION_LENGTH),
    /** A retry with the same id stores the exchange once. */
    requestId: id.optional(),
  }),
  response: z.object({
    question: chatMessage.record,
    answer: chatMessage.record,
  }),
} satisfies Endpoint;
