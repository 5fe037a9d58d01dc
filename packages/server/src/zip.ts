import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

import type { FileStore } from './file-store/file-store';

export interface Zip {
  add(name: string, stream: Readable, compress?: boolean): Promise<void>;
  /** False where the store has lost the file. */
  addStored(name: string, files: FileStore, key: string): Promise<boolean>;
}

/** Entries are made one at a time, as the download reaches them. */
export function streamZip(fill: (zip: Zip) => Promise<void>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error): void => void output.destroy(error);
  let reading: Readable | undefined;
  zip.on('error', fail);
  output.on('close', () => reading?.destroy());

  const add: Zip['add'] = async (name, stream, compress = true) => {
    reading = stream;
    if (output.destroyed) stream.destroy();
    else zip.addReadStream(stream, name, { compress });
    await finished(stream);
  };
  const addStored: Zip['addStored'] = async (name, files, key) => {
    const file = await files.read(key).catch(async (error: unknown) => {
      if (await files.has(key)) throw error;
    });
    // Photos and PDFs are compressed already.
    if (file) await add(name, file.stream, false);
    return Boolean(file);
  };
  fill({ add, addStored })
    .then(() => zip.end())
    .catch(fail);
  return output;
}
