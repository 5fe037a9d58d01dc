import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

import { fileNameOf } from '@home-equipment/data/entities/document';
import { entityOf, RECORD_TYPES } from '@home-equipment/data/records';

import { log } from '../../log';
import { listReadable, loadAccess, readablePages } from '../../records/access';
import { loadAccount } from '../../records/account';
import type { Services } from '../../services';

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

/** Entries are made one at a time, as the download reaches them. */
export async function zipAccount(
  { db, files, now }: Services,
  userId: string,
): Promise<Readable> {
  const access = await loadAccess(db, userId);
  const { account } = await loadAccount(db, access, now());
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error): void => void output.destroy(error);
  let reading: Readable | undefined;
  zip.on('error', fail);
  output.on('close', () => reading?.destroy());

  async function add(
    name: string,
    stream: Readable,
    compress = true,
  ): Promise<void> {
    reading = stream;
    if (output.destroyed) stream.destroy();
    else zip.addReadStream(stream, name, { compress });
    await finished(stream);
  }

  async function addAll(): Promise<void> {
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
      const file = await files.read(fileKey).catch(async (error: unknown) => {
        if (await files.has(fileKey)) throw error;
      });
      // Photos and PDFs are compressed already.
      if (file) await add(name, file.stream, false);
      else {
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
    zip.end();
  }

  addAll().catch(fail);
  return output;
}
