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

export const passportPdf = {
  method: 'GET',
  path: '/api/reports/properties/:id/passport.pdf',
  summary: "The records of all of a property's assets, as a PDF",
  params,
} satisfies Endpoint;
