import { z } from 'zod';

import { id } from '../fields';

import type { Endpoint } from './endpoint';

export const MAX_QUERY_LENGTH = 200;

export const pageMatch = z.object({
  documentId: id,
  assetId: id.nullable(),
  title: z.string(),
  page: z.number(),
  snippet: z.string(),
});
export type PageMatch = z.infer<typeof pageMatch>;

export const searchDocuments = {
  method: 'GET',
  path: '/api/search',
  summary:
    "Find the pages of a property's documents that hold every word, best first",
  query: z.object({
    query: z.string().max(MAX_QUERY_LENGTH),
    propertyId: id,
    assetId: id.optional(),
  }),
  response: z.object({
    matches: z.array(pageMatch),
    /** How many of the documents are still being read. Their later pages cannot be found yet. */
    unread: z.number().default(0),
  }),
} satisfies Endpoint;
