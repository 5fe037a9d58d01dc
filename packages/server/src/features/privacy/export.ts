import { Readable } from 'node:stream';

import { fileNameOf } from '@home-equipment/data/entities/document';
import { entityOf, RECORD_TYPES } from '@home-equipment/data/records';

import { log } from '../../log';
import { listReadable, loadAccess, readablePages } from '../../records/access';
import { loadAccount } from '../../records/account';
import type { Services } from '../../services';
import { streamZip } from '../../zip';

const MISSING_NOTE =
  'The server has lost these files. To restore one, upload it again for its document.';

async function* asJsonList(
  pages: AsyncIterable<object[]>,
): AsyncGenerator<string> {
  let opening = '[';
  for await (const page of pages) {
    if (!page.length) continue;
    yield opening + JSON.stringify(page, null, 2).slice(1, -2);
    opening = ',';
  }
  yield opening === '[' ? '[]' : '\n]';
}

export async function zipAccount(
  { db, files, now }: Services,
  userId: string,
): Promise<Readable> {
  const access = await loadAccess(db, userId);
  const { account } = await loadAccount(db, access, now());

  return streamZip(async ({ add, addStored }) => {
    await add('account.json', Readable.from(JSON.stringify(account, null, 2)));
    for (const type of RECORD_TYPES) {
      const pages = readablePages(db, access, type, {});
      await add(
        `records/${entityOf(type).plural}.json`,
        Readable.from(asJsonList(pages), { objectMode: false }),
      );
    }
    const missing: string[] = [];
    for (const document of await listReadable(db, access, 'document', {})) {
      const { id, fileKey } = document;
      if (!fileKey) continue;
      const name = `files/${id}/${fileNameOf(document)}`;
      if (!(await addStored(name, files, fileKey))) {
        log.error(
          { account: userId, document: id },
          'A stored file is missing',
        );
        missing.push(name);
      }
    }
    if (missing.length)
      await add(
        'missing-files.txt',
        Readable.from([MISSING_NOTE, ...missing, ''].join('\n')),
      );
  });
}
