import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A folder for one test file. Pass `remove` to `afterAll`. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'documents-'));
  let count = 0;
  const newPath = () => join(folder, String((count += 1)));
  return {
    newPath,
    save(bytes: Uint8Array | string): string {
      const path = newPath();
      writeFileSync(path, bytes);
      return path;
    },
    remove: () => rmSync(folder, { recursive: true }),
  };
}
