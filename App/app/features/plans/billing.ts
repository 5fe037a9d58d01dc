import { createContext } from 'react';

import type { PaidPlan } from '@home-equipment/data/api/billing';
import type { Plan } from '@home-equipment/data/entities/account';

export type PurchaseResult = 'purchased' | 'cancelled' | 'pending';

/** A failure is thrown, with a message for the user. */
export interface Billing {
  getPlan(): Promise<Plan>;
  /** The price of each plan on sale. Null where no store is available. */
  getPrices(): Promise<Partial<Record<PaidPlan, string>> | null>;
  purchase(plan: PaidPlan): Promise<PurchaseResult>;
  /** Gives the plan after it. */
  restore(): Promise<Plan>;
}

/** Takes the place of the store's billing. */
export const BillingContext = createContext<Billing | null>(null);
