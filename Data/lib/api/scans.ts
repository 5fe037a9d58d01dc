import { z } from 'zod';

import { TAX_CATEGORIES } from '../entities/receipt';
import { id, latitude, longitude, orNull, text } from '../fields';
import {
  nameplateReading,
  partLabelReading,
  platePhoto,
  plateSpot,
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
    position: orNull(
      z.object({
        lat: latitude,
        lng: longitude,
        accuracyMeters: z.number().min(0).optional(),
      }),
    ),
    /** Needed unless `position` is within 300 m of the home base, give or take its accuracy. */
    awayFromHome: z.boolean().default(false),
    /** The asset that the plate is on. One that is an AI asset already needs no free slot. */
    assetId: id.optional(),
  }),
  response: z.object({
    scanId: id,
    fields: nameplateReading,
    photo: platePhoto,
  }),
} satisfies Endpoint;

export const MAX_CLOSER_PHOTOS = 3;
const MAX_EARLIER_LENGTH = 5000;

export const scanCloserPhoto = {
  method: 'POST',
  path: '/api/scans/nameplate/:id/photos',
  summary: `Read a closer photo into a scan that no asset has used yet. It costs no scan; a scan takes ${MAX_CLOSER_PHOTOS}`,
  params: z.object({ id }),
  body: uploadedPhoto.extend({
    /** The fields so far, without their strips. */
    earlier: nameplateReading.refine(
      fields => JSON.stringify(fields).length <= MAX_EARLIER_LENGTH,
      'Leave out the strips',
    ),
  }),
  response: z.object({
    fields: nameplateReading,
    photo: platePhoto,
    /** The fields whose value, box and strip are this photo's. */
    fromThisPhoto: z.array(nameplateReading.keyof()),
  }),
} satisfies Endpoint;

export const scanSpot = {
  method: 'POST',
  path: '/api/scans/nameplate/:id/spot',
  summary:
    "Read one field from a place on one of a scan's photos. It costs no scan",
  params: z.object({ id }),
  body: uploadedPhoto.extend({
    ...plateSpot.shape,
    /** They settle look-alike characters, and give a size its unit. */
    brand: text().optional(),
    systemType: text().optional(),
  }),
  response: z.object({
    /** Its value is null where nothing there can be this field. */
    reading: nameplateReading.shape.mfgDate,
    /** The print at that place. */
    text: z.string(),
    problem: platePhoto.shape.problem,
  }),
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
