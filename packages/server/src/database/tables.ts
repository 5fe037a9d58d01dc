import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Stamps } from '@home-equipment/data/edits';
import type { Membership, Plan } from '@home-equipment/data/entities/account';
import type { AnyRecord, RecordType } from '@home-equipment/data/records';

export const WITH_ZONE = { withTimezone: true } as const;

/** One row. */
export const installation = pgTable('installation', {
  isOnly: boolean().primaryKey().default(true),
  id: uuid().notNull(),
  /** Renewed by a restore, which tells devices that their cursors no longer hold. */
  epoch: uuid().notNull(),
  signingKey: text().notNull(),
  /** The hash of the declarations that every record was last brought up to. */
  recordShape: text().notNull().default(''),
});

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  name: text().notNull().default(''),
  timeZone: text().notNull(),
  /** Set by the operator. The user has this or a store's plan, whichever is higher. */
  grantedPlan: text().$type<Plan>().notNull().default('free'),
  storePlan: text().$type<Plan>(),
  storePlanExpiresAt: timestamp(WITH_ZONE),
  trialStartedAt: timestamp(WITH_ZONE),
  companyId: uuid(),
  createdAt: timestamp(WITH_ZONE).notNull(),
  /** Counts changes to this owner's records. Writers hold the row's lock, so they commit in its order. */
  lastChange: bigint({ mode: 'number' }).notNull().default(0),
  /** See records/eras.ts. */
  era: bigint({ mode: 'number' }).notNull().default(0),
  pastEras: jsonb()
    .$type<[era: number, lastChange: number][]>()
    .notNull()
    .default([]),
  recordCount: integer().notNull().default(0),
});

/** A column for rows that go when their account does. */
export function userColumn(): ReturnType<ReturnType<typeof uuid>['notNull']> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const companies = pgTable('companies', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  ownerId: userColumn().unique(),
});

export const memberships = pgTable(
  'memberships',
  {
    userId: userColumn(),
    propertyId: uuid().notNull(),
    ownerId: userColumn(),
    companyId: uuid().references(() => companies.id, { onDelete: 'cascade' }),
    role: text().$type<Membership['role']>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.propertyId] }),
    index().on(table.propertyId),
  ],
);

/** Every synced record. Its fields are declared in Data, and the id columns repeat those that are searched by. */
export const records = pgTable(
  'records',
  {
    id: uuid().primaryKey(),
    type: text().$type<RecordType>().notNull(),
    // No foreign key: checking one for each row would slow every bulk write.
    ownerId: uuid().notNull(),
    propertyId: uuid(),
    assetId: uuid(),
    partnerId: uuid(),
    /** Makes the row a marker, which tells the property's readers that this record has moved away. */
    departedId: uuid(),
    change: bigint({ mode: 'number' }).notNull(),
    /** Null once deleted. The row stays, so that a delete wins over a late edit. */
    record: jsonb().$type<AnyRecord>(),
    stamps: jsonb().$type<Stamps>().notNull(),
  },
  table => [
    index().on(table.ownerId, table.change),
    index().on(table.propertyId, table.change),
    index().on(table.ownerId, table.type, table.id),
    index().on(table.propertyId, table.type, table.id),
    index()
      .on(table.assetId)
      .where(sql`asset_id is not null`),
    index()
      .on(table.propertyId, table.partnerId)
      .where(sql`partner_id is not null`),
    index('records_ai_assets')
      .on(table.ownerId)
      .where(sql`record->>'aiAsset' = 'true'`),
    index('records_file_keys')
      .on(sql`(record->>'fileKey')`)
      .where(sql`type = 'document'`),
  ],
);

export const appliedEdits = pgTable(
  'applied_edits',
  {
    userId: uuid().notNull(),
    id: uuid().notNull(),
    appliedAt: timestamp(WITH_ZONE).notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);

export const usageCounters = pgTable(
  'usage_counters',
  {
    userId: userColumn(),
    /** The 1st of a month, or "trial". */
    period: text().notNull(),
    scans: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.period] })],
);

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: timestamp(WITH_ZONE).notNull(),
});
