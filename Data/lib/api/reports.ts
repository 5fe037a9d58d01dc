import { z } from 'zod';

import { id } from '../fields';

import type { Endpoint } from './endpoint';

const params = z.object({ id });

export const assetRecordPdf = {
  method: 'GET',
  path: '/api/reports/assets/:id/record.pdf',
  summary: "An asset's nameplate, parts, history and receipts, as a PDF",
  params,
} satisfies Endpoint;

export const serviceLogCsv = {
  method: 'GET',
  path: '/api/reports/assets/:id/log.csv',
  summary: "An asset's service log, as CSV",
  params,
} satisfies Endpoint;

const choices = z.object({
  costs: z.stringbool().default(true),
  receipts: z.stringbool().default(true),
});

/** What a report shows of money. */
export type ReportChoices = z.output<typeof choices>;

export const passportPdf = {
  method: 'GET',
  path: '/api/reports/properties/:id/passport.pdf',
  summary: "The records of all of a property's assets, as a PDF",
  params,
  query: choices,
} satisfies Endpoint;

export const passportZip = {
  ...passportPdf,
  path: '/api/reports/properties/:id/passport.zip',
  summary: 'The passport with the manuals and warranty documents, as a ZIP',
} satisfies Endpoint;
