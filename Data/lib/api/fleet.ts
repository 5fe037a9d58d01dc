import { z } from 'zod';

import { asset } from '../entities/asset';
import { property } from '../entities/property';
import { id, requiredText } from '../fields';
import { LIMITS } from '../limits';

import type { Endpoint } from './endpoint';

/** With `all`, every property of the same owner that the user may report on. */
const reportScope = z.object({
  propertyId: id,
  scope: z.enum(['one', 'all']).default('one'),
});
export type ReportScope = z.infer<typeof reportScope>;

export const importAssets = {
  method: 'POST',
  path: '/api/fleet/import',
  summary:
    'Add assets together or not at all. Sending the same ids again adds nothing',
  body: z.object({
    /** New properties for the assets, made with them. */
    properties: z
      .array(z.object({ id, fields: property.input }))
      .max(LIMITS.csvRows)
      .optional(),
    assets: z
      .array(z.object({ id, fields: asset.input }))
      .min(1)
      .max(
        LIMITS.csvRows,
        `At most ${LIMITS.csvRows} assets can be added at once`,
      ),
  }),
  response: z.object({ count: z.number() }),
} satisfies Endpoint;

export const downloadAssets = {
  method: 'GET',
  path: '/api/fleet/assets',
  summary: 'Download assets as a CSV file that imports again',
  query: reportScope,
} satisfies Endpoint;

export const downloadLedger = {
  method: 'GET',
  path: '/api/fleet/ledger',
  summary: "Download a year's tax ledger as CSV",
  query: reportScope.extend({ year: z.string().regex(/^\d{4}$/) }),
} satisfies Endpoint;

export const downloadDossier = {
  method: 'GET',
  path: '/api/fleet/dossier',
  summary:
    'Download the insurance dossier: assets, ages, recall status and overdue tasks',
  query: reportScope.extend({ format: z.enum(['pdf', 'csv']) }),
} satisfies Endpoint;

export const downloadPlace = {
  method: 'GET',
  path: '/api/fleet/place',
  summary: "Download one place's equipment and upkeep as a PDF, on any plan",
  query: z.object({ propertyId: id, place: requiredText('Name the place') }),
} satisfies Endpoint;
