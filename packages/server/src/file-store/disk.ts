import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { requireRoom } from '../data-folder';
import { flushFile, flushFolder } from '../flush';

import type { FileStore } from './file-store';

export function diskFileStore(root: string): FileStore {
  const pathOf = (key: string): string => path.join(root, key);
  return {
    async put(key, file) {
      const folder = path.dirname(pathOf(key));
      requireRoom(path.dirname(file));
      await flushFile(file);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await rename(file, pathOf(key));
      // Each of them may be new, or be another upload's that it has not flushed yet.
      await Promise.all([folder, root, path.dirname(root)].map(flushFolder));
    },
    has: async key => existsSync(pathOf(key)),
    async read(key) {
      const handle = await open(pathOf(key));
      const { size } = await handle.stat();
      return { stream: handle.createReadStream(), size };
    },
    withPath: (key, work) => work(pathOf(key)),
    remove: key => rm(pathOf(key), { force: true }),
  };
}
