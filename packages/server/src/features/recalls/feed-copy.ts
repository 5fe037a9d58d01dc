import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { addDays, type CalendarDate } from '@home-equipment/data/dates';
import {
  createRecallMatcher,
  fetchRecallWindows,
  FIRST_RECALL_DATE,
  type RecallMatcher,
  type RecallNotice,
  type RecallQuery,
} from '@home-equipment/integration-cpsc';

import type { Database } from '../../database/open';

import { recallFeed, recallNotices } from './tables';

export type FeedSource = Pick<
  RecallQuery,
  'feedUrl' | 'retryDelayMs' | 'signal'
>;

// A notice can reach the feed some days after the date that it carries.
const OVERLAP_DAYS = 14;

/** Stores a window's notices together with how far the copy has got. */
function store(
  db: Database,
  notices: RecallNotice[],
  progress: Partial<typeof recallFeed.$inferInsert>,
): Promise<void> {
  const rows = new Map(
    notices.map(notice => [notice.number, { number: notice.number, notice }]),
  );
  return db.transaction(async tx => {
    if (rows.size) {
      await tx
        .insert(recallNotices)
        .values([...rows.values()])
        .onConflictDoUpdate({
          target: recallNotices.number,
          set: { notice: sql`excluded.notice` },
        });
    }
    await tx
      .update(recallFeed)
      .set({ ...progress, ...(rows.size > 0 && { revision: randomUUID() }) });
  });
}

/** True for the one caller, on any server, that starts the first copy. */
export async function beginCopy(
  db: Database,
  today: CalendarDate,
): Promise<boolean> {
  const begun = await db
    .insert(recallFeed)
    .values({ publishedFrom: today, revision: randomUUID() })
    .onConflictDoNothing()
    .returning();
  return begun.length > 0;
}

/** Copies the whole feed at first, resuming where it stopped, and then what was published since. */
export async function updateCopy(
  db: Database,
  source: FeedSource,
  today: CalendarDate,
): Promise<void> {
  await beginCopy(db, today);
  const [feed] = await db.select().from(recallFeed);
  const { copiedThrough, publishedFrom, succeededAt } =
    feed as typeof recallFeed.$inferSelect;
  if (!succeededAt) {
    const from = copiedThrough ? addDays(copiedThrough, 1) : FIRST_RECALL_DATE;
    for await (const { notices, to } of fetchRecallWindows({
      ...source,
      by: 'recalled',
      from,
      to: publishedFrom,
    }))
      await store(db, notices, { copiedThrough: to });
  }
  const from = addDays(publishedFrom, -OVERLAP_DAYS);
  for await (const { notices, to } of fetchRecallWindows({
    ...source,
    by: 'published',
    from,
    to: today,
  }))
    await store(db, notices, { publishedFrom: to });
}

export type MatcherOf = (db: Database) => Promise<RecallMatcher>;

/** Gives a matcher for the stored notices, which is built again only when they have changed. */
export function cacheMatcher(): MatcherOf {
  let cached: { revision?: string; matcher: RecallMatcher } | undefined;
  return async db => {
    const [feed] = await db
      .select({ revision: recallFeed.revision })
      .from(recallFeed);
    if (!cached || cached.revision !== feed?.revision) {
      const rows = await db.select().from(recallNotices);
      cached = {
        revision: feed?.revision,
        matcher: createRecallMatcher(rows.map(row => row.notice)),
      };
    }
    return cached.matcher;
  };
}
