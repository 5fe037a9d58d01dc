import { eq } from 'drizzle-orm';

import { PLANS, type User } from '@home-equipment/data/entities/account';
import { newId } from '@home-equipment/data/ids';
import { notFound } from '@home-equipment/data/refusal';

import type { Database } from '../database/open';
import { users } from '../database/tables';

export type UserRow = typeof users.$inferSelect;

export function toUser(row: UserRow, now: Date): User {
  const {
    id,
    email,
    name,
    timeZone,
    companyId,
    grantedPlan,
    storePlan,
    storePlanExpiresAt,
  } = row;
  const bought =
    storePlan && storePlanExpiresAt && storePlanExpiresAt > now
      ? storePlan
      : 'free';
  return {
    id,
    email,
    name,
    timeZone,
    companyId,
    plan:
      PLANS.indexOf(bought) > PLANS.indexOf(grantedPlan) ? bought : grantedPlan,
    trialStartedAt: row.trialStartedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getUser(
  db: Database,
  id: string,
  now: Date,
): Promise<User> {
  const [row] = await db.select().from(users).where(eq(users.id, id));
  if (!row) throw notFound();
  return toUser(row, now);
}

export async function findOrCreateUser(
  db: Database,
  email: string,
  timeZone: string,
  now: Date,
): Promise<User> {
  const [row] = await db
    .insert(users)
    .values({ id: newId(), email, timeZone, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return toUser(row as UserRow, now);
}
