import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { FILE_VARIANTS } from '@home-equipment/data/entities/document';

import { type Database, queryRows } from '../../database/open';
import type { Services } from '../../services';

import { variantKey } from './keys';
import { storedFiles, uploads } from './tables';

const KEYS_PER_QUERY = 1000;

/** Marks files as possibly unused, in the transaction that stops using them. */
export async function releaseFiles(
  db: Database,
  keys: string[],
): Promise<void> {
  for (let at = 0; at < keys.length; at += KEYS_PER_QUERY) {
    await db
      .update(storedFiles)
      .set({ released: true })
      .where(inArray(storedFiles.key, keys.slice(at, at + KEYS_PER_QUERY)));
  }
}

export async function dropUploads(db: Database, which: SQL): Promise<number> {
  const dropped = await db.delete(uploads).where(which).returning();
  await releaseFiles(
    db,
    dropped.map(upload => upload.fileKey),
  );
  return dropped.length;
}

/** Removes the released files that nothing uses. An upload of the same bytes waits for the row's lock. */
export async function sweepFiles({ db, files }: Services): Promise<void> {
  for (const { key } of await db
    .select()
    .from(storedFiles)
    .where(sql`released`)) {
    await db.transaction(async tx => {
      const isThisOne = eq(storedFiles.key, key);
      const [held] = await tx
        .select()
        .from(storedFiles)
        .where(and(isThisOne, sql`released`))
        .for('update');
      if (!held) return;
      const uses = await queryRows(
        tx,
        sql`select 1 from records where type = 'document' and record->>'fileKey' = ${key}
          union all select 1 from uploads where file_key = ${key} limit 1`,
      );
      if (uses.length) {
        await tx.update(storedFiles).set({ released: false }).where(isThisOne);
        return;
      }
      for (const variant of FILE_VARIANTS)
        await files.remove(variantKey(key, variant));
      await tx.delete(storedFiles).where(isThisOne);
    });
  }
}
