import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import type { FileDetails } from '@home-equipment/data/entities/document';

import { WITH_ZONE } from '../../database/tables';

/** Every file in the store. Its key is its owner and the hash of its bytes. */
export const storedFiles = pgTable(
  'stored_files',
  {
    key: text().primaryKey(),
    ownerId: uuid().notNull(),
    /** In bytes, without its previews. */
    size: bigint({ mode: 'number' }).notNull().default(0),
    /** Something stopped using it, so the next sweep checks whether anything still does. */
    released: boolean().notNull().default(false),
  },
  table => [
    index().on(table.ownerId),
    index()
      .on(table.key)
      .where(sql`released`),
  ],
);

/** A file that waits for its document, such as a nameplate photo under review. */
export const uploads = pgTable(
  'uploads',
  {
    documentId: uuid().primaryKey(),
    propertyId: uuid().notNull(),
    userId: uuid().notNull(),
    fileKey: text().notNull(),
    /** Null until the bytes are safely in the store. */
    details: jsonb().$type<FileDetails>(),
    createdAt: timestamp(WITH_ZONE).notNull(),
  },
  table => [index().on(table.fileKey)],
);
