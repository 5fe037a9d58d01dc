import { z } from 'zod';

import { PLANS } from '../entities/account';
import { requiredText } from '../fields';

import type { Endpoint } from './endpoint';

const store = z.enum(['apple', 'google']);
const plan = z.enum(PLANS);
const paidPlan = plan.exclude(['free']);

export type Store = z.infer<typeof store>;
export type PaidPlan = z.infer<typeof paidPlan>;
export const PAID_PLANS = paidPlan.options;

export const getStores = {
  method: 'GET',
  path: '/api/billing/stores',
  summary: 'The stores whose purchases this server verifies',
  response: z.object({
    stores: z.array(store),
    productIds: z.record(paidPlan, z.string()),
    /** Whether this is the demo, where plans are switched for nothing. */
    isDemo: z.boolean().default(false),
    termsUrl: z.string().optional(),
    privacyUrl: z.string().optional(),
  }),
} satisfies Endpoint;

export const recordPurchase = {
  method: 'POST',
  path: '/api/billing/purchases',
  summary: 'Verify a subscription with its store, and record its plan',
  body: z.object({
    store,
    /** Apple's signed transaction, or Google's purchase token. */
    token: requiredText("Give the store's token", 20_000),
  }),
  response: z.object({ plan }),
} satisfies Endpoint;

/** Only the demo serves this. No setting turns it on. */
export const switchDemoPlan = {
  method: 'POST',
  path: '/api/demo/plan',
  summary: 'Switch to a plan without paying',
  body: z.object({ plan }),
  response: z.object({ plan }),
} satisfies Endpoint;
