// A backup is a tar archive: `manifest.json`, then `files/<key>` and `tables/<table>/<n>.json` in any order, and last `end`.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import tar from 'tar-stream';
import { z } from 'zod';

const MANIFEST = 'manifest.json';
const END = 'end';
const FILE_ENTRY = /^files\/([\w-]+\/\w+)$/;
const TABLE_ENTRY = /^tables\/([^/]+)\/\d+\.json$/;

const manifest = z.object({
  /** How many migrations its database had had. */
  migrations: z.number().int().min(1),
});
/** What `end` holds. In the first release's backups it is empty. */
const seal = z.object({
  /** Of every entry before it, by name and bytes. */
  sha256: z.string(),
  /** The keys of files in use that the file store had lost. */
  missingFiles: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifest>;

export interface Entry {
  name: string;
  body: Readable;
  fileKey?: string;
  table?: string;
}

export interface CheckedArchive extends Manifest {
  fileKeys: Set<string>;
  /** The keys of files that were missing or altered already when the backup was made. */
  lostFiles: Set<string>;
}

export const damaged = (): Error =>
  new Error('The backup is damaged. Use another copy.');

export class ArchiveWriter {
  private readonly pack = tar.pack();
  private readonly hash = createHash('sha256');
  private batches = 0;
  readonly output = Readable.from(this.pack);

  addManifest(content: Manifest): Promise<void> {
    return this.addBytes(MANIFEST, Buffer.from(JSON.stringify(content)));
  }

  addRows(table: string, json: Buffer): Promise<void> {
    return this.addBytes(`tables/${table}/${this.batches++}.json`, json);
  }

  addFile(key: string, size: number, body: Readable): Promise<void> {
    return this.add(`files/${key}`, size, body);
  }

  finish(missingFiles: string[]): void {
    const sha256 = this.hash.digest('hex');
    this.pack.entry({ name: END }, JSON.stringify({ sha256, missingFiles }));
    this.pack.finalize();
  }

  private addBytes(name: string, bytes: Buffer): Promise<void> {
    return this.add(name, bytes.length, Readable.from([bytes]));
  }

  private async add(name: string, size: number, body: Readable): Promise<void> {
    const own = createHash('sha256');
    await pipeline(
      body,
      async function* (chunks: AsyncIterable<Buffer>) {
        for await (const chunk of chunks) {
          own.update(chunk);
          yield chunk;
        }
      },
      this.pack.entry({ name, size }) as unknown as NodeJS.WritableStream,
    );
    this.hash.update(name + own.digest('hex'));
  }
}

/** Read each entry's body to its end before asking for the next. */
export async function* entriesIn(file: string): AsyncGenerator<Entry> {
  const archive = tar.extract();
  // A failure here also ends the loop below, which reports it.
  pipeline(
    createReadStream(file),
    archive as unknown as NodeJS.WritableStream,
  ).catch(() => {});
  for await (const entry of archive) {
    const { name } = entry.header;
    yield {
      name,
      body: Readable.from(entry),
      fileKey: FILE_ENTRY.exec(name)?.[1],
      table: TABLE_ENTRY.exec(name)?.[1],
    };
  }
}

interface Survey {
  manifest?: Manifest;
  end?: { sha256: string; seal?: z.infer<typeof seal> };
  fileKeys: Set<string>;
  alteredFiles: string[];
}

async function survey(file: string, found: Survey): Promise<void> {
  const whole = createHash('sha256');
  for await (const { name, body, fileKey } of entriesIn(file)) {
    if (!found.manifest && name !== MANIFEST) return;
    const own = createHash('sha256');
    if (fileKey) {
      for await (const chunk of body) own.update(chunk as Buffer);
    } else {
      const bytes = await buffer(body);
      const content: unknown = bytes.length
        ? JSON.parse(bytes.toString())
        : undefined;
      if (name === END) {
        found.end = {
          sha256: whole.digest('hex'),
          seal: seal.optional().parse(content),
        };
        return;
      }
      found.manifest ??= manifest.parse(content);
      own.update(bytes);
    }
    const sha256 = own.digest('hex');
    whole.update(name + sha256);
    if (!fileKey) continue;
    found.fileKeys.add(fileKey);
    if (!fileKey.endsWith(`/${sha256}`)) found.alteredFiles.push(fileKey);
  }
}

/** Reads a backup through, and refuses one that is not whole. */
export async function checkArchive(file: string): Promise<CheckedArchive> {
  const found: Survey = { fileKeys: new Set(), alteredFiles: [] };
  await survey(file, found).catch((error: NodeJS.ErrnoException) => {
    // Any other error is in the content, and leaves the survey short of the end.
    if (error.syscall) throw error;
  });
  const { manifest, end, fileKeys, alteredFiles } = found;
  if (!manifest)
    throw new Error(
      `${file} is not a backup. If it is compressed, decompress it first.`,
    );
  if (!end)
    throw new Error('The backup is cut short or damaged. Use another copy.');
  if (end.seal ? end.seal.sha256 !== end.sha256 : alteredFiles.length)
    throw damaged();
  return {
    ...manifest,
    fileKeys,
    lostFiles: new Set([...alteredFiles, ...(end.seal?.missingFiles ?? [])]),
  };
}
