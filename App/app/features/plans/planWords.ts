import type { Plan, User } from '@home-equipment/data/entities/account';
import {
  FEATURES,
  PLAN_LIMITS,
  PLAN_NAMES,
  TRIAL_DAYS,
  trialDaysLeft,
} from '@home-equipment/data/rules/plans';
import { countOf } from '@home-equipment/data/words';

function featuresThatNeed(needs: 'trial' | Plan): string[] {
  return Object.values(FEATURES)
    .filter(feature => feature.needs === needs)
    .map(feature => feature.name);
}

function allowance(plan: Plan, period: string): string {
  const { aiAssets, scans } = PLAN_LIMITS[plan];
  return `${aiAssets} AI assets; ${scans} scans ${period}`;
}

export const PLAN_CONTENTS: Record<Plan, string[]> = {
  free: [
    'One property, with unlimited typed assets',
    'Documents, receipts, service logs and parts',
    `A ${TRIAL_DAYS}-day AI trial: ${allowance('free', 'in all')}`,
  ],
  pro: [
    allowance('pro', 'a month'),
    ...featuresThatNeed('trial'),
    ...featuresThatNeed('pro'),
  ],
  fleet: [
    'Everything in PRO',
    allowance('fleet', 'a month'),
    ...featuresThatNeed('fleet').map(name =>
      name === FEATURES.manyProperties.name ? 'Unlimited properties' : name,
    ),
  ],
};

export function trialStatus(user: User, now: Date): string {
  const days = trialDaysLeft(user, now);
  if (days === null) return 'Starts when you lock a home base';
  return days ? `${countOf(days, 'day')} left` : 'Ended';
}

export function planSummary(user: User, now: Date): string {
  return user.plan === 'free' && trialDaysLeft(user, now)
    ? `Trial, ${trialStatus(user, now)}`
    : PLAN_NAMES[user.plan];
}
