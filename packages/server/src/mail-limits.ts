// Mail that a user sends to other people. Free accounts cost nothing to make, so they are also counted together.
import type { Plan } from '@home-equipment/data/entities/account';

import type { Database } from './database/open';
import { limitRate } from './database/rate-limit';

const DAY_MINUTES = 24 * 60;
const DAILY_BY_PLAN: Record<Plan, number> = { free: 10, pro: 40, fleet: 300 };
const FREE_PER_NETWORK = {
  what: 'e-mails from this network',
  most: 15,
  perMinutes: 60,
};
const FREE_PER_RECIPIENT = {
  what: 'e-mails to this address',
  most: 15,
  perMinutes: DAY_MINUTES,
};
const FREE_IN_ALL = {
  what: 'e-mails from free accounts',
  most: 200,
  perMinutes: 60,
};

export interface Sending {
  /** The account whose plan pays for it. */
  owner: { id: string; plan: Plan };
  to: string;
  network: string;
}

/** Counts one message, or refuses with 429. */
export async function limitMailToOthers(
  services: { db: Database; now(): Date },
  { owner, to, network }: Sending,
): Promise<void> {
  const most = DAILY_BY_PLAN[owner.plan];
  const daily = { what: 'e-mails today', most, perMinutes: DAY_MINUTES };
  await limitRate(services, daily, owner.id);
  if (owner.plan !== 'free') return;
  await limitRate(services, FREE_PER_NETWORK, network);
  await limitRate(services, FREE_PER_RECIPIENT, to.toLowerCase());
  await limitRate(services, FREE_IN_ALL, '');
}
