import { pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

import type { PaidPlan, Store } from '@home-equipment/data/api/billing';

import { userColumn } from '../../database/tables';

/** Each subscription, as its store last described it. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text().$type<Store>().notNull(),
    /** Apple's original transaction id, or Google's purchase token. */
    reference: text().notNull(),
    userId: userColumn(),
    plan: text().$type<PaidPlan>().notNull(),
    endsAt: timestamp({ withTimezone: true }).notNull(),
    checkedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [primaryKey({ columns: [table.store, table.reference] })],
);
