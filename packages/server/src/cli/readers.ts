import type { Command } from 'commander';

import { printReadings } from './print-readings';

export function addReaderCommands(program: Command): void {
  program
    .command('read-plate')
    .description('Read nameplate photos, and print one line of JSON for each.')
    .argument('<file...>', 'photos')
    .action((files: string[]) =>
      printReadings(files, async (pool, path) => ({
        fields: await pool.run('readNameplate', { path }),
      })),
    );
}
