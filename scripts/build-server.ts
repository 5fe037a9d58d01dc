// Bundles the command and its workers into dist/, so that an installed copy needs no workspace.
import { cp, readFile, rm } from 'node:fs/promises';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8')) as {
  dependencies: Record<string, string>;
};

await rm('dist/server', { recursive: true, force: true });
await build({
  entryPoints: {
    cli: 'packages/server/src/cli/main.ts',
    worker: 'packages/label-reader/src/worker.ts',
    printer: 'packages/server/src/printer/worker.ts',
  },
  outdir: 'dist/server',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  banner: {
    js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
});
await cp('packages/server/assets', 'dist/assets', { recursive: true });
