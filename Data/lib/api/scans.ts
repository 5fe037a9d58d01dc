import { z } from 'zod';

import { TAX_CATEGORIES } from '../entities/receipt';
import { id, latitude, longitude, orNull } from '../fields';
import {
  nameplateReading,
  partLabelReading,
  receiptReading,
} from '../readings';

import type { Endpoint } from './endpoint';

/** Names an uploaded photo. Reading the same one again costs nothing. */
const uploadedPhoto = z.object({ documentId: id });

export const scanNameplate = {
  method: 'POST',
  path: '/api/scans/nameplate',
  summary: 'Read an uploaded nameplate photo',
  body: uploadedPhoto.extend({
    position: orNull(z.object({ lat: latitude, lng: longitude })),
    /** Needed unless `position` is within 300 m of the home base. */
    awayFromHome: z.boolean().default(false),
  }),
  response: z.object({ scanId: id, fields: nameplateReading }),
} satisfies Endpoint;

export const scanReceipt = {
  method: 'POST',
  path: '/api/scans/receipt',
  summary: 'Read an uploaded receipt',
  body: uploadedPhoto,
  response: z.object({
    fields: receiptReading,
    suggested: z.object({
      assetId: id.nullable(),
      taxCategory: z.enum(TAX_CATEGORIES).nullable(),
    }),
  }),
} satisfies Endpoint;

export const scanPartLabel = {
  method: 'POST',
  path: '/api/scans/part',
  summary: "Read an uploaded photo of a part's label or a filter's edge",
  body: uploadedPhoto,
  response: z.object({ fields: partLabelReading }),
} satisfies Endpoint;
