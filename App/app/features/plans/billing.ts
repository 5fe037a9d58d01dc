import { createContext } from 'react';

import type { Plan } from '@home-equipment/data/entities/account';

export type PurchaseResult = 'purchased' | 'cancelled' | 'pending';

export interface Offer {
  /** With their periods. A plan with no price is not on sale. */
  prices: Partial<Record<Plan, string>>;
  isDemo: boolean;
  links?: Partial<Record<'manage' | 'terms' | 'privacy', string>>;
}

/** A failure is thrown, with a message for the user. */
export interface Billing {
  getPlan(): Promise<Plan>;
  /** Null where no store is available. */
  getOffer(): Promise<Offer | null>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  /** Gives the plan after it. */
  restore(): Promise<Plan>;
}

/** Takes the place of the store's billing. */
export const BillingContext = createContext<Billing | null>(null);
