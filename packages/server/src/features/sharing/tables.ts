import {
  index,
  jsonb,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Membership } from '@home-equipment/data/entities/account';

import { userColumn, WITH_ZONE } from '../../database/tables';

export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey(),
    ownerId: userColumn(),
    email: text().notNull(),
    role: text().$type<Membership['role']>().notNull(),
    propertyIds: jsonb().$type<string[]>().notNull(),
    expiresAt: timestamp(WITH_ZONE).notNull(),
  },
  table => [unique().on(table.ownerId, table.email), index().on(table.email)],
);
