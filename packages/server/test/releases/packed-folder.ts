// A folder as one small file: a tar archive under Brotli, whose wide window sees that a database's three copies are alike.
import fs from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';

import tar from 'tar-stream';

export const compress = bytes =>
  brotliCompressSync(bytes, {
    params: { [constants.BROTLI_PARAM_LGWIN]: 24 },
  });

export const decompressed = file => brotliDecompressSync(fs.readFileSync(file));

/** Gives `[name, bytes]` pairs, with no bytes for a folder. */
export async function entriesOf(archive) {
  const reading = tar.extract();
  reading.end(archive);
  const entries = [];
  for await (const entry of reading) {
    const bytes = await buffer(Readable.from(entry));
    const { name, type } = entry.header;
    entries.push([name, type === 'file' ? bytes : undefined]);
  }
  return entries;
}

export function archiveOf(entries) {
  const archive = tar.pack();
  for (const [name, bytes] of entries)
    archive.entry({ name, type: bytes ? 'file' : 'directory' }, bytes);
  archive.finalize();
  return buffer(Readable.from(archive));
}

export async function packFolder(folder) {
  const entries = fs.readdirSync(folder, { recursive: true }).map(name => {
    const file = path.join(folder, name);
    return [
      name,
      fs.statSync(file).isFile() ? fs.readFileSync(file) : undefined,
    ];
  });
  return compress(await archiveOf(entries));
}

export async function unpackFolder(file, folder) {
  for (const [name, bytes] of await entriesOf(decompressed(file))) {
    const target = path.join(folder, name);
    if (bytes) fs.writeFileSync(target, bytes);
    else fs.mkdirSync(target, { recursive: true, mode: 0o700 });
  }
}
