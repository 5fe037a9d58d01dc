import type { Plan } from '../entities/account';
import { Refusal } from '../refusal';

import { PLAN_NAMES, type PlanHolder } from './plans';

/** Of every kind together. An asset with years of history has about fifty. */
const MOST_RECORDS: Record<Plan, number> = {
  free: 20_000,
  pro: 100_000,
  fleet: 1_000_000,
};

/** Why an account that holds `count` records may not gain one. Changing and deleting always work. */
export function recordLimitRefusal(
  { plan }: PlanHolder,
  count: number,
): Refusal | null {
  if (count < MOST_RECORDS[plan]) return null;
  return new Refusal(
    403,
    'records_full',
    `The ${PLAN_NAMES[plan]} plan holds ${MOST_RECORDS[plan].toLocaleString('en')} records. Delete some, or change the plan.`,
  );
}
