import { open } from 'node:fs/promises';

async function flush(target: string, flags: string): Promise<void> {
  const handle = await open(target, flags);
  await handle.sync().finally(() => handle.close());
}

export function flushFile(file: string): Promise<void> {
  return flush(file, 'r+');
}

/** A new or renamed entry survives a power cut only once its folder is flushed. Windows cannot open a folder. */
export async function flushFolder(folder: string): Promise<void> {
  if (process.platform !== 'win32') await flush(folder, 'r');
}
