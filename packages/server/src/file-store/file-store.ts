import type { Readable } from 'node:stream';

/** Files by key. A key is made by the server, and a stored file never changes. */
export interface FileStore {
  /** Takes a file from the data folder's scratch space. It is durable when this resolves. */
  put(key: string, file: string): Promise<void>;
  has(key: string): Promise<boolean>;
  read(key: string): Promise<{ stream: Readable; size: number }>;
  /** Lends the file as a local path, for the reader. */
  withPath<Result>(
    key: string,
    work: (file: string) => Promise<Result>,
  ): Promise<Result>;
  remove(key: string): Promise<void>;
}
