import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'drizzle-orm';

import { type Database, queryRows } from '../../database/open';
import type { FileStore } from '../../file-store/file-store';
import type { Services } from '../../services';

import type { ArchiveWriter } from './archive';
import {
  appliedMigrations,
  columnList,
  tablesInOrder,
  usedFileKeys,
} from './contents';

interface Snapshot {
  batches: { table: string; file: string }[];
  fileKeys: string[];
}

/** Writes one moment's rows to files, so that no transaction waits on a slow download. */
function takeSnapshot(db: Database, folder: string): Promise<Snapshot> {
  return db.transaction(
    async tx => {
      const batches: Snapshot['batches'] = [];
      for (const [table, columns] of await tablesInOrder(tx)) {
        await tx.execute(
          sql`declare dump cursor for select to_jsonb(t)::text as json from (select ${columnList(columns)} from ${sql.identifier(table)}) t`,
        );
        for (;;) {
          const rows = await queryRows<{ json: string }>(
            tx,
            sql`fetch 1000 from dump`,
          );
          if (!rows.length) break;
          const file = path.join(folder, String(batches.length));
          await writeFile(file, `[${rows.map(row => row.json).join()}]`);
          batches.push({ table, file });
        }
        await tx.execute(sql`close dump`);
      }
      return { batches, fileKeys: await usedFileKeys(tx) };
    },
    { isolationLevel: 'repeatable read' },
  );
}

/** Adds those not added before, and gives the keys that the store lacks. */
function fileAdder(
  files: FileStore,
  archive: ArchiveWriter,
): (keys: string[]) => Promise<string[]> {
  const added = new Set<string>();
  return async keys => {
    const missing: string[] = [];
    for (const key of keys.filter(one => !added.has(one))) {
      const file = await files.read(key).catch(async (error: Error) => {
        if (await files.has(key)) throw error;
      });
      if (file) {
        await archive.addFile(key, file.size, file.stream);
        added.add(key);
      } else {
        missing.push(key);
      }
    }
    return missing;
  };
}

/** Users go on deleting files meanwhile. So the files go first, and the rows are those of a moment whose files are all in. */
export async function packBackup(
  { db, files, folder }: Services,
  archive: ArchiveWriter,
): Promise<void> {
  await archive.addManifest({ migrations: await appliedMigrations(db) });
  const addFiles = fileAdder(files, archive);
  let missingBefore = new Set(await addFiles(await usedFileKeys(db)));
  await folder.withScratch(async scratch => {
    for (;;) {
      const { batches, fileKeys } = await takeSnapshot(db, scratch);
      const missing = await addFiles(fileKeys);
      // A file that is in use after it was found missing was not deleted: the store has lost it.
      if (missing.every(key => missingBefore.has(key))) {
        for (const { table, file } of batches)
          await archive.addRows(table, await readFile(file));
        return archive.finish(missing);
      }
      missingBefore = new Set(missing);
    }
  });
}
