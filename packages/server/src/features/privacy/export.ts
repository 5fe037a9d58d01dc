import type { Readable } from 'node:stream';

import { ZipFile } from 'yazl';

import { fileNameOf } from '@home-equipment/data/entities/document';
import { entityOf, RECORD_TYPES } from '@home-equipment/data/records';

import { listReadable, loadAccess } from '../../records/access';
import { loadAccount } from '../../records/account';
import type { Services } from '../../services';

/** Files are opened one at a time, as the download reaches them. */
export async function zipAccount(
  { db, files, now }: Services,
  userId: string,
): Promise<Readable> {
  const access = await loadAccess(db, userId);
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error): void => void output.destroy(error);
  const addJson = (name: string, value: unknown): void =>
    zip.addBuffer(Buffer.from(JSON.stringify(value, null, 2)), `${name}.json`);

  addJson('account', (await loadAccount(db, access, now())).account);
  for (const type of RECORD_TYPES)
    addJson(
      `records/${entityOf(type).plural}`,
      await listReadable(db, access, type, {}),
    );

  let reading: Readable | undefined;
  zip.on('error', fail);
  output.on('close', () => reading?.destroy());
  for (const document of await listReadable(db, access, 'document', {})) {
    const { id, fileKey } = document;
    if (!fileKey) continue;
    // Photos and PDFs are compressed already.
    zip.addReadStreamLazy(
      `files/${id}/${fileNameOf(document)}`,
      { compress: false },
      open => {
        files.read(fileKey).then(({ stream }) => {
          if (output.destroyed) return void stream.destroy();
          reading = stream.on('error', fail);
          open(null, stream);
        }, fail);
      },
    );
  }
  zip.end();
  return output;
}
