import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { ScanKind } from '@home-equipment/data/rules/plans';

import { userColumn } from '../../database/tables';

/** Each scan that was paid for. */
export const scans = pgTable(
  'scans',
  {
    id: uuid().primaryKey(),
    ownerId: userColumn(),
    propertyId: uuid().notNull(),
    documentId: uuid().notNull(),
    fileKey: text().notNull(),
    kind: text().$type<ScanKind>().notNull(),
    /** An asset has named it. */
    used: boolean().notNull().default(false),
  },
  table => [index().on(table.documentId)],
);
