import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import type { FileStore } from './file-store';

async function flush(file: string, flags: string): Promise<void> {
  const handle = await open(file, flags);
  await handle.sync().finally(() => handle.close());
}

export function diskFileStore(root: string): FileStore {
  const pathOf = (key: string): string => path.join(root, key);
  return {
    async put(key, file) {
      const folder = path.dirname(pathOf(key));
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await flush(file, 'r+');
      await rename(file, pathOf(key));
      if (process.platform !== 'win32') await flush(folder, 'r');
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
