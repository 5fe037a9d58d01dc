import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { claimDataFolder, FolderInUseError } from '../data-folder';

const folder = fs.mkdtempSync(path.join(tmpdir(), 'embedded-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

test('a data folder has one holder at a time', () => {
  const held = claimDataFolder(folder);
  expect(() => claimDataFolder(folder)).toThrow(FolderInUseError);
  held.release();
  claimDataFolder(folder).release();
});

test('a commit reaches fsync, and is there after a kill', () => {
  // In a process of its own, where the file system can be watched and the process killed.
  const run = work =>
    spawnSync(
      process.execPath,
      [
        '--import=tsx',
        '--input-type=module',
        '-e',
        `import fs from 'node:fs';
        import { syncBuiltinESMExports } from 'node:module';
        let syncs = 0;
        const { fsyncSync } = fs;
        fs.fsyncSync = descriptor => { syncs++; fsyncSync(descriptor); };
        syncBuiltinESMExports();
        const { claimDataFolder } = await import('./packages/server/src/data-folder.ts');
        const { openEmbedded } = await import('./packages/server/src/database/embedded.ts');
        const { pool } = await openEmbedded(claimDataFolder(process.argv[1]).path + '/database');
        syncs = 0;
        fs.writeSync(1, String(await (async () => { ${work} })()));
        process.kill(process.pid, 'SIGKILL');`,
        folder,
      ],
      { encoding: 'utf8' },
    ).stdout;
  expect(
    run(
      "await pool.query('create table kept as select 7 as n'); return syncs > 0;",
    ),
  ).toBe('true');
  expect(
    run("return (await pool.query('select n from kept')).rows[0].n;"),
  ).toBe('7');
});
