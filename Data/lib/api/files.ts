import { z } from 'zod';

import { FILE_VARIANTS, fileDetails } from '../entities/document';
import { id } from '../fields';

import type { Endpoint } from './endpoint';

export const MAX_PHOTOS_PER_DOCUMENT = 30;

export const uploadFile = {
  method: 'POST',
  path: '/api/files',
  summary:
    "Upload a document's file; several photos make one PDF. The document may be made before or after, and a repeat changes nothing",
  takesFiles: true,
  query: z.object({ propertyId: id, documentId: id }),
  response: fileDetails,
} satisfies Endpoint;

export const linkFiles = {
  method: 'POST',
  path: '/api/file-links',
  summary: "Get signed download links for documents' files",
  body: z.object({
    documentIds: z.array(id).min(1).max(200),
    variant: z.enum(FILE_VARIANTS).default('original'),
  }),
  response: z.object({
    /** Paths on this server by document id, good for 15 minutes. A document with no such file has none. */
    links: z.record(z.string(), z.string()),
  }),
} satisfies Endpoint;

export const downloadFile = {
  method: 'GET',
  path: '/api/files',
  summary: 'Download a file by its signed link',
  isPublic: true,
  query: z.object({ signature: z.string().max(2000) }),
} satisfies Endpoint;
