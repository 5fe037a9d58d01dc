import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { sql } from 'drizzle-orm';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';

import type { Database } from '../../database/open';
import { installation, users } from '../../database/tables';
import { assetPath } from '../../paths';
import type { Services } from '../../services';

import {
  checkArchive,
  type CheckedArchive,
  damaged,
  entriesIn,
} from './archive';
import { columnList, tablesInOrder, usedFileKeys } from './contents';

export interface Restorable extends CheckedArchive {
  file: string;
  /** The migrations that shaped its rows, and those that have come since. */
  earlier: MigrationMeta[];
  later: MigrationMeta[];
}

/** Refuses a backup that is not whole, or that this release cannot read. It changes nothing. */
export async function openBackup(file: string): Promise<Restorable> {
  const archive = await checkArchive(file);
  const all = readMigrationFiles({ migrationsFolder: assetPath('migrations') });
  if (archive.migrations > all.length) {
    throw new Error(
      'A newer release made this backup. Upgrade first, then restore it.',
    );
  }
  return {
    ...archive,
    file,
    earlier: all.slice(0, archive.migrations),
    later: all.slice(archive.migrations),
  };
}

const statementsOf = (migrations: MigrationMeta[]): string[] =>
  migrations.flatMap(migration => migration.sql);

/** Another program may keep tables in the same database, and those are left alone. */
function tablesMadeBy(migrations: MigrationMeta[]): string[] {
  return statementsOf(migrations).flatMap(
    statement => /CREATE TABLE "(\w+)"/.exec(statement)?.[1] ?? [],
  );
}

async function migrate(
  tx: Database,
  migrations: MigrationMeta[],
): Promise<void> {
  for (const statement of statementsOf(migrations))
    await tx.execute(sql.raw(statement));
}

/** Rebuilds the tables as the backup's release had them, fills them, and migrates them as an upgrade would. */
async function loadArchive(
  tx: Database,
  { file, earlier, later }: Restorable,
  storeFile: (key: string, body: Readable) => Promise<void>,
): Promise<void> {
  const ours = tablesMadeBy([...earlier, ...later]);
  await tx.execute(sql`drop table if exists ${columnList(ours)} cascade`);
  await migrate(tx, earlier);
  const tables = await tablesInOrder(tx);
  for await (const { body, fileKey, table = '' } of entriesIn(file)) {
    if (fileKey) {
      await storeFile(fileKey, body);
      continue;
    }
    const rows = await text(body);
    const columns = ours.includes(table) && tables.get(table);
    if (!columns) continue;
    const [target, list] = [sql.identifier(table), columnList(columns)];
    await tx.execute(
      sql`insert into ${target} (${list}) select ${list} from jsonb_populate_recordset(null::${target}, ${rows}::text::jsonb)`,
    );
  }
  await migrate(tx, later);
}

/** All or nothing, and only into an installation with no accounts. */
export async function restoreBackup(
  { db, files, folder }: Services,
  backup: Restorable,
): Promise<void> {
  if (await db.$count(users))
    throw new Error(
      'This installation has accounts. Restore into an empty one.',
    );

  // The store may be the one that was backed up, so only what this restore added is ever taken away.
  const added = new Set<string>();
  const storeFile = (key: string, body: Readable): Promise<void> =>
    folder.withScratch(async scratch => {
      const copy = path.join(scratch, 'file');
      await pipeline(body, createWriteStream(copy));
      if (!(await files.has(key))) added.add(key);
      else if (backup.lostFiles.has(key)) return;
      await files.put(key, copy);
    });

  try {
    await db.transaction(async tx => {
      await loadArchive(tx, backup, storeFile);
      const keys = await usedFileKeys(tx);
      if (
        !keys.every(
          key => backup.fileKeys.has(key) || backup.lostFiles.has(key),
        )
      )
        throw damaged();
      await tx.update(installation).set({ epoch: randomUUID() });
      // Before the commit, which may stand even if its answer is lost.
      for (const key of keys) added.delete(key);
    });
  } finally {
    // After a success, these are the files that were deleted while the backup ran.
    for (const key of added) await files.remove(key);
  }
}
