import { index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

import { userColumn, WITH_ZONE } from '../../database/tables';

export const signInRequests = pgTable(
  'sign_in_requests',
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    expiresAt: timestamp(WITH_ZONE).notNull(),
  },
  table => [index().on(table.email)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userColumn(),
    expiresAt: timestamp(WITH_ZONE).notNull(),
  },
  table => [index().on(table.userId)],
);
