import {
  boolean,
  date,
  jsonb,
  pgTable,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

import type { RecallNotice } from '@home-equipment/integration-cpsc';

/** This server's copy of the CPSC feed. */
export const recallNotices = pgTable('recall_notices', {
  number: text().primaryKey(),
  notice: jsonb().$type<RecallNotice>().notNull(),
});

/** How far the copy has got. It has one row at most. */
export const recallFeed = pgTable('recall_feed', {
  isOnly: boolean().primaryKey().default(true),
  /** The last recall date that the first, full copy has reached. */
  copiedThrough: date(),
  /** Whatever was published from this day on is yet to be fetched. */
  publishedFrom: date().notNull(),
  /** New with each change to the notices, so that every server knows to index them again. */
  revision: text().notNull(),
  succeededAt: timestamp({ withTimezone: true }),
  /** Why the latest check failed, if it did. */
  failure: text(),
});
