import {
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

import type { TaskOutput } from '@home-equipment/label-reader';

import { storedFiles } from '../files/tables';

export type PageText = TaskOutput<'readPages'>[number];

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** By file, so that documents with the same bytes are read once. */
export const filePages = pgTable(
  'file_pages',
  {
    fileKey: text()
      .notNull()
      .references(() => storedFiles.key, { onDelete: 'cascade' }),
    page: integer().notNull(),
    text: text().notNull(),
    scanned: boolean().notNull(),
    runs: jsonb().$type<PageText['runs']>().notNull(),
    words: tsvector().notNull(),
  },
  table => [
    primaryKey({ columns: [table.fileKey, table.page] }),
    index().using('gin', table.words),
  ],
);

/** The files whose every page has been read. */
export const indexedFiles = pgTable('indexed_files', {
  fileKey: text()
    .primaryKey()
    .references(() => storedFiles.key, { onDelete: 'cascade' }),
});
