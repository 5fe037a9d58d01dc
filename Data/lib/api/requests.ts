import { z } from 'zod';

import { requestDetails, serviceRequest } from '../entities/service-request';
import { id } from '../fields';

import type { Endpoint } from './endpoint';

export const sendRequest = {
  method: 'POST',
  path: '/api/requests/:id/send',
  summary:
    "E-mail a request to an asset's partner. Repeat the call, with the same id, to retry: it sends one e-mail",
  params: z.object({ id }),
  body: requestDetails.extend({ assetId: id }),
  response: serviceRequest.record,
} satisfies Endpoint;

export const markRequest = {
  method: 'POST',
  path: '/api/requests/:id/status',
  summary: 'Mark a sent request as acknowledged or closed',
  params: z.object({ id }),
  body: z.object({ status: z.enum(['acknowledged', 'closed']) }),
  response: serviceRequest.record,
} satisfies Endpoint;
