import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { sql } from 'drizzle-orm';
import tar from 'tar-stream';

import { backUp } from '@home-equipment/data/api/operator';

import { type Database, queryRows } from '../../database/open';
import type { Api } from '../../http/api';
import { sendDownload } from '../../http/downloads';
import type { Services } from '../../services';
import { requireOperator } from '../operator/key';

import { columnList, manifestOf, tablesInOrder } from './layout';

/** Writes one moment's rows to numbered files, so that no transaction waits on a slow download. */
async function snapshot(
  tx: Database,
  folder: string,
): Promise<{ batches: string[]; fileKeys: string[] }> {
  const batches: string[] = [];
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
      await writeFile(
        path.join(folder, String(batches.length)),
        `[${rows.map(row => row.json).join()}]`,
      );
      batches.push(`tables/${table}/${batches.length}.json`);
    }
    await tx.execute(sql`close dump`);
  }
  const used = await queryRows<{ key: string }>(
    tx,
    sql`select record->>'fileKey' as key from records where type = 'document' and record->>'fileKey' is not null
      union select file_key from uploads where details is not null`,
  );
  return { batches, fileKeys: used.map(({ key }) => key) };
}

async function pack(
  { db, files, folder }: Services,
  archive: tar.Pack,
): Promise<void> {
  const add = (name: string, size: number, body: Readable): Promise<void> =>
    pipeline(
      body,
      archive.entry({ name, size }) as unknown as NodeJS.WritableStream,
    );
  archive.entry(
    { name: 'manifest.json' },
    JSON.stringify(await manifestOf(db)),
  );
  await folder.withScratch(async scratch => {
    const { batches, fileKeys } = await db.transaction(
      tx => snapshot(tx, scratch),
      { isolationLevel: 'repeatable read' },
    );
    for (const [index, name] of batches.entries()) {
      const rows = await readFile(path.join(scratch, String(index)));
      await add(name, rows.length, Readable.from([rows]));
    }
    // A file deleted meanwhile fails the backup, which is better than one with a hole in it.
    for (const key of fileKeys) {
      const { stream, size } = await files.read(key);
      await add(`files/${key}`, size, stream);
    }
  });
  archive.entry({ name: 'end' }, '');
  archive.finalize();
}

export function addBackup(api: Api, services: Services): void {
  api.route(backUp, async ({ request, reply }) => {
    await requireOperator(services.folder.path, request);
    const archive = tar.pack();
    pack(services, archive).catch((error: Error) => archive.destroy(error));
    return sendDownload(reply, {
      name: 'backup.tar',
      mime: 'application/x-tar',
      body: Readable.from(archive),
    });
  });
}
