import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { ScanKind } from '@home-equipment/data/rules/plans';

import { userColumn } from '../../database/tables';

/** Each scan that was paid for, and the closer photos that were read into it. */
export const scans = pgTable(
  'scans',
  {
    id: uuid().primaryKey(),
    ownerId: userColumn(),
    propertyId: uuid().notNull(),
    documentId: uuid().notNull(),
    fileKey: text().notNull(),
    kind: text().$type<ScanKind>().notNull(),
    /** On a closer photo: the scan that paid for it. */
    partOf: uuid(),
    /** An asset has named it. */
    used: boolean().notNull().default(false),
  },
  table => [index().on(table.documentId), index().on(table.partOf)],
);
