import { z } from 'zod';

import {
  replyAddress,
  requestDetails,
  serviceRequest,
} from '../entities/service-request';
import { id } from '../fields';

import type { Endpoint } from './endpoint';

export const sendRequest = {
  method: 'POST',
  path: '/api/requests/:id/send',
  summary:
    "E-mail a request to an asset's partner. Repeat the call, with the same id, to retry: it sends one e-mail",
  params: z.object({ id }),
  body: requestDetails.extend({
    assetId: id,
    /** The asset's partner if left out. A retry always goes to the request's first recipient. */
    partnerId: id.optional(),
    /** Needed, and used, only where the account has Apple's hidden address. */
    replyTo: replyAddress.optional(),
  }),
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
