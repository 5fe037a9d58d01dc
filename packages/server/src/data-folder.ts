import {
  chmodSync,
  closeSync,
  mkdirSync,
  openSync,
  rmSync,
  statfsSync,
  statSync,
} from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';

import { tryLock } from 'fs-native-extensions';

import { noSpace } from './faults';

/** Files leave this much free, so that the database can go on: its log grows 16 MB at a time. */
const RESERVED_MB = 64;

export class FolderInUseError extends Error {}

export function requireRoom(folder: string): void {
  const { bavail, bsize, blocks } = statfsSync(folder);
  // Some network file systems report no size at all.
  if (blocks && bavail * bsize < RESERVED_MB * 2 ** 20)
    throw noSpace(`the data folder has under ${RESERVED_MB} MB free`);
}

const STICKY = 0o1000;

/** A folder that the system shares, or that is another user's, such as a mounted volume, is left as it is. */
export function makePrivate(folder: string): void {
  const { uid, mode } = statSync(folder);
  const isOurs = [uid, 0].includes(process.getuid?.() ?? uid);
  if (isOurs && mode & 0o077 && !(mode & STICKY)) chmodSync(folder, 0o700);
}

export interface DataFolder {
  path: string;
  /** Lends an empty folder on the same disk, and removes it afterwards. */
  withScratch<Result>(
    work: (folder: string) => Promise<Result>,
  ): Promise<Result>;
  release(): void;
}

/** Two processes on one embedded database lose rows. The system frees this lock however its holder dies. */
export function claimDataFolder(folder: string): DataFolder {
  const root = path.resolve(folder);
  mkdirSync(root, { recursive: true, mode: 0o700 });
  makePrivate(root);
  const lock = openSync(path.join(root, 'lock'), 'a+', 0o600);
  if (!tryLock(lock)) {
    closeSync(lock);
    throw new FolderInUseError(
      `Another server is using the data folder ${root}.`,
    );
  }
  const scratch = path.join(root, 'scratch');
  rmSync(scratch, { recursive: true, force: true });
  mkdirSync(scratch, { mode: 0o700 });
  return {
    path: root,
    async withScratch(work) {
      const lent = await mkdtemp(scratch + path.sep);
      try {
        return await work(lent);
      } finally {
        await rm(lent, { recursive: true, force: true });
      }
    },
    release: () => closeSync(lock),
  };
}
