import { sql } from 'drizzle-orm';

import { Refusal } from '@home-equipment/data/refusal';
import { countOf } from '@home-equipment/data/words';

import { hashOf } from '../secrets';

import type { Database } from './open';
import { rateLimits } from './tables';

export interface RateLimit {
  /** Plural, for the refusal: "Too many sign-in requests". */
  what: string;
  most: number;
  perMinutes: number;
}

/** Counts one use by `who`, or refuses with 429. The count is in the database, so it holds across servers. */
export async function limitRate(
  { db, now }: { db: Database; now(): Date },
  { what, most, perMinutes }: RateLimit,
  who: string,
): Promise<void> {
  const start = now();
  const hasLapsed = sql`${rateLimits.resetsAt} <= ${start.toISOString()}`;
  const [used] = await db
    .insert(rateLimits)
    .values({
      key: hashOf(`${what}:${who}`),
      count: 1,
      resetsAt: new Date(start.getTime() + perMinutes * 60_000),
    })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        count: sql`case when ${hasLapsed} then 1 else ${rateLimits.count} + 1 end`,
        resetsAt: sql`case when ${hasLapsed} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning();
  if (!used || used.count <= most) return;
  const seconds = Math.ceil((used.resetsAt.getTime() - start.getTime()) / 1000);
  const wait = countOf(Math.ceil(seconds / 60), 'minute');
  throw new Refusal(
    429,
    'rate_limited',
    `Too many ${what}. Try again in ${wait}.`,
    seconds,
  );
}
