import { sql } from 'drizzle-orm';

import { CLOCK_SLACK_MS } from '@home-equipment/data/edits';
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
  const resetsAt = new Date(start.getTime() + perMinutes * 60_000);
  // A count that ends later than a new one would was begun by a clock that has since been put back.
  const latest = new Date(resetsAt.getTime() + CLOCK_SLACK_MS);
  const hasLapsed = sql`(${rateLimits.resetsAt} <= ${start.toISOString()} or ${rateLimits.resetsAt} > ${latest.toISOString()})`;
  const [used] = await db
    .insert(rateLimits)
    .values({
      key: hashOf(`${what}:${who}`),
      count: 1,
      resetsAt,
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
  const minutes = Math.ceil(seconds / 60);
  const wait =
    minutes > 90
      ? countOf(Math.ceil(minutes / 60), 'hour')
      : countOf(minutes, 'minute');
  throw new Refusal(
    429,
    'rate_limited',
    `Too many ${what}. Try again in ${wait}.`,
    seconds,
  );
}
