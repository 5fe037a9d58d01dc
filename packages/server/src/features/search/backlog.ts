import { sql } from 'drizzle-orm';

import { type Database, queryRows } from '../../database/open';

import type { FileToIndex } from './indexing';

/** The documents' files that have pages left to read. */
export function unindexedFiles(db: Database): Promise<FileToIndex[]> {
  return queryRows<FileToIndex>(
    db,
    sql`select distinct key as "fileKey", (record->>'pageCount')::int as "pageCount"
      from stored_files join records on type = 'document' and record->>'fileKey' = key
      where record->>'pageCount' is not null and not exists (select from indexed_files where file_key = key)`,
  );
}
