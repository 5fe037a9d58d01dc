import { z } from 'zod';

import { part, PART_KINDS } from '../entities/part';
import { id, requiredText, text } from '../fields';

import type { Endpoint } from './endpoint';

const page = z.number().int();

const listedFit = z.object({
  slot: z.string(),
  maker: z.string(),
  partNumber: z.string(),
  boxName: z.string().optional(),
  fit: z.enum(['exact', 'likely', 'range']),
  listedModel: z.string(),
  isTied: z.boolean().optional(),
  replaces: z.array(z.string()),
  source: z.object({ title: z.string(), url: z.string().optional() }),
  size: z.string().optional(),
  detail: z.string().optional(),
  note: z.string().optional(),
});

const manualFindings = z.object({
  parts: z.array(
    z.object({
      partNumber: z.string(),
      description: z.string(),
      kind: z.enum([...PART_KINDS, 'accessory']),
      page,
      /** Where the page says whose number it is. */
      maker: z.string().optional(),
      discontinued: z.boolean().optional(),
    }),
  ),
  filterSizes: z.array(z.object({ size: z.string(), page })),
  intervals: z.array(
    z.object({
      title: z.string(),
      intervalDays: z.number(),
      quote: z.string(),
      page,
    }),
  ),
  /** Only where the manual names another brand than the asset's, or only other models. */
  writtenFor: z
    .object({ brand: z.string().optional(), models: z.array(z.string()) })
    .optional(),
});
export type ManualFindings = z.infer<typeof manualFindings>;

export const catalogRow = z.object({
  brand: requiredText('The brand is empty'),
  model: requiredText('The model is empty'),
  part: requiredText('The part is empty', 100),
  partNumber: requiredText('The part number is empty'),
  source: requiredText('The source is empty', 500),
  maker: text().default(''),
  size: text().default(''),
});
export type CatalogRow = z.infer<typeof catalogRow>;
export const CATALOG_BATCH_ROWS = 5000;

const blueprintParts = z.object({
  parts: z.array(
    part.input.extend({
      id,
      isStored: z.boolean(),
      fit: z.enum(['confirmed', 'exact', 'likely']).nullable(),
      listing: listedFit.nullable(),
      replaces: z.array(z.string()),
      alternatives: z.array(listedFit),
    }),
  ),
});

export const getBlueprint = {
  method: 'GET',
  path: '/api/assets/:id/blueprint',
  summary:
    "An asset's parts: its template and catalogue fits, under what was entered",
  params: z.object({ id }),
  response: blueprintParts,
} satisfies Endpoint;

export const findParts = {
  method: 'GET',
  path: '/api/properties/:id/parts',
  summary:
    "The parts in a property that have a number or a size, the catalogue's included. `number` keeps those that hold it",
  params: z.object({ id }),
  query: z.object({ number: text().default('') }),
  response: blueprintParts,
} satisfies Endpoint;

export const getManualFindings = {
  method: 'GET',
  path: '/api/documents/:id/parts',
  summary:
    'The parts, filter sizes and intervals in a manual, or the parts on a receipt. Null until its pages are read',
  params: z.object({ id }),
  response: z.object({ findings: manualFindings.nullable() }),
} satisfies Endpoint;

export const getLoadedFits = {
  method: 'GET',
  path: '/api/catalog/fits',
  summary: "A model's parts in the catalogue that the operator loaded",
  query: z.object({ brand: text(), model: text() }),
  response: z.object({ fits: z.array(listedFit) }),
} satisfies Endpoint;

export const loadFits = {
  method: 'POST',
  path: '/api/operator/fits',
  summary:
    "Add to the parts catalogue. Takes the operator's secret in place of a session",
  isPublic: true,
  body: z.object({
    rows: z.array(catalogRow).max(CATALOG_BATCH_ROWS),
    /** Puts these rows in place of the loaded catalogue, in one step. */
    replace: z.boolean().default(false),
    /** For a replacement of several batches: nothing changes until the last has come. */
    batchOf: z.object({ id, isLast: z.boolean() }).optional(),
  }),
  response: z.object({}),
} satisfies Endpoint;
