import { z } from 'zod';

import { calendarDate, emailAddress, id, orNull, text } from '../fields';

import { declareEntity, ON_ASSET } from './declare';

export const REQUEST_TYPES = ['service', 'quote', 'replacement'] as const;

export type RequestType = (typeof REQUEST_TYPES)[number];

export const REQUEST_NAMES: Record<RequestType, string> = {
  service: 'Service request',
  quote: 'Quote request',
  replacement: 'Replacement request',
};

export const MAX_PREFERRED_DATES = 3;

/** What the user fills in. */
export const requestDetails = z.object({
  type: z.enum(REQUEST_TYPES),
  message: text(5000),
  preferredDates: z.array(calendarDate).max(MAX_PREFERRED_DATES).default([]),
});

export type RequestDetails = z.infer<typeof requestDetails>;

export const serviceRequest = declareEntity({
  plural: 'requests',
  madeByServer: true,
  fields: {},
  serverFields: {
    propertyId: id,
    assetId: id,
    partnerId: orNull(id),
    /** Whom it was for, once that partner is deleted. */
    formerPartnerName: orNull(z.string()),
    ...requestDetails.shape,
    /** Where replies go, for a sender whose own address cannot take them. */
    replyTo: orNull(z.string()),
    /** `draft` while its e-mail is on the way. */
    status: z.enum(['draft', 'sent', 'acknowledged', 'closed', 'failed']),
    failure: orNull(z.string()),
  },
  references: { ...ON_ASSET, partnerId: { to: 'partner', onDelete: 'clear' } },
  fixed: [],
});

export type ServiceRequest = z.infer<typeof serviceRequest.record>;

/** Apple's relay takes mail only from senders that the app's maker has registered, so a partner's reply would bounce. */
export function refusesReplies(email: string): boolean {
  return /@privaterelay\.appleid\.com$/i.test(email);
}

export const replyAddress = emailAddress.refine(
  email => !refusesReplies(email),
  "Replies cannot reach Apple's hidden address. Enter another",
);

export function wasSent({ status }: Pick<ServiceRequest, 'status'>): boolean {
  return status !== 'draft' && status !== 'failed';
}
