// Who someone is, and what they may use. The server alone keeps these; a device gets a summary with each sync.
import { z } from 'zod';

import { calendarDate, id, instant } from '../fields';

export const PLANS = ['free', 'pro', 'fleet'] as const;
export const ROLES = ['owner', 'member', 'employee'] as const;

export const user = z.object({
  id,
  email: z.string(),
  name: z.string(),
  timeZone: z.string(),
  plan: z.enum(PLANS),
  trialStartedAt: instant.nullable(),
  companyId: id.nullable(),
  createdAt: instant,
});

export const company = z.object({ id, name: z.string(), ownerId: id });

/** Access to another account's property. */
export const membership = z.object({
  userId: id,
  propertyId: id,
  ownerId: id,
  companyId: id.nullable(),
  role: z.enum(ROLES).exclude(['owner']),
});

export const usageCounter = z.object({
  /** The 1st of the month on a paid plan; null for the trial, which has one allowance in all. */
  periodStart: calendarDate.nullable(),
  scans: z.number(),
  aiAssets: z.number(),
});

/** A property runs on its owner's plan and quota, whoever uses it. */
export const owner = user
  .pick({ id: true, name: true, plan: true, trialStartedAt: true })
  .extend({ usage: usageCounter });

export const account = z.object({
  user,
  /** The user, and everyone who shares a property with them. */
  owners: z.array(owner),
  memberships: z.array(membership),
  /** The trial runs by this clock, not the device's. */
  serverTime: instant,
});

export type Plan = (typeof PLANS)[number];
export type Role = (typeof ROLES)[number];
export type User = z.infer<typeof user>;
export type Company = z.infer<typeof company>;
export type Membership = z.infer<typeof membership>;
export type UsageCounter = z.infer<typeof usageCounter>;
export type Owner = z.infer<typeof owner>;
export type Account = z.infer<typeof account>;

/** How other people see a user. */
export function displayName({
  name,
  email,
}: Pick<User, 'name' | 'email'>): string {
  return name || email;
}
