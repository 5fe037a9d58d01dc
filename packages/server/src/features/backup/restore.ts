import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { sql } from 'drizzle-orm';
import tar from 'tar-stream';

import { installation, users } from '../../database/tables';
import type { Services } from '../../services';

import { columnList, manifestOf, tablesInOrder } from './layout';

const FILE_ENTRY = /^files\/([\w-]+\/\w+)$/;

/** All or nothing, and only into an installation with no accounts. */
export async function restoreBackup(
  { db, files, folder }: Services,
  file: string,
): Promise<void> {
  if (await db.$count(users))
    throw new Error(
      'This installation has accounts. Restore into an empty one.',
    );
  const manifest = JSON.stringify(await manifestOf(db));
  const tables = await tablesInOrder(db);

  await db.transaction(async tx => {
    await tx.execute(sql`truncate ${columnList([...tables.keys()])}`);
    const archive = tar.extract();
    // A failure here also ends the loop below, which reports it.
    pipeline(
      createReadStream(file),
      archive as unknown as NodeJS.WritableStream,
    ).catch(() => {});
    let last = '';
    for await (const entry of archive) {
      const body = Readable.from(entry);
      const { name } = entry.header;
      const [section, table = ''] = name.split('/');
      const columns = section === 'tables' && tables.get(table);
      const key = FILE_ENTRY.exec(name)?.[1];
      if (!last) {
        if ((await text(body)) !== manifest)
          throw new Error('That is not a backup made by this release.');
      } else if (columns) {
        const [target, list] = [sql.identifier(table), columnList(columns)];
        await tx.execute(
          sql`insert into ${target} (${list}) select ${list} from jsonb_populate_recordset(null::${target}, ${await text(body)}::text::jsonb)`,
        );
      } else if (key) {
        await folder.withScratch(async scratch => {
          await pipeline(body, createWriteStream(path.join(scratch, 'file')));
          await files.put(key, path.join(scratch, 'file'));
        });
      } else {
        await text(body);
      }
      last = name;
    }
    if (last !== 'end') throw new Error('The backup is cut short.');
    await tx.update(installation).set({ epoch: randomUUID() });
  });
}
