import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** A file that ships with the server. The folder has the same place beside the source and beside the bundle. */
export function assetPath(name: string): string {
  return fileURLToPath(new URL(`../assets/${name}`, import.meta.url));
}

export const BUILT_WEB_APP = fileURLToPath(new URL('../web', import.meta.url));

/** A file beside the bundled server. Run from source, it is the checkout's last build. */
export function builtFile(name: string): string {
  const beside = fileURLToPath(new URL(name, import.meta.url));
  return existsSync(beside)
    ? beside
    : fileURLToPath(new URL(`../../../dist/server/${name}`, import.meta.url));
}
