import type { Command } from 'commander';

import { printReadings } from './print-readings';

export function addDocumentReaderCommands(program: Command): void {
  program
    .command('read-receipt')
    .description('Read receipts, and print one line of JSON for each.')
    .argument('<file...>', 'photos or PDFs')
    .action(async (files: string[]) => {
      const { today } = await import('@home-equipment/data/dates');
      await printReadings(files, async (pool, path) => {
        const { vendor, date, total } = await pool.run('readReceipt', {
          path,
          today: today(),
        });
        return { fields: { vendor, date, total } };
      });
    });
  program
    .command('read-manual')
    .description(
      "Find manuals' parts, filter sizes and intervals, and print one line of JSON for each.",
    )
    .argument('<file...>', 'PDFs, or photos of a page')
    .option('--model <model>', "leave out other models' columns")
    .option('--brand <brand>', "say so if the manual is another brand's")
    .action((files: string[], unit: { brand?: string; model?: string }) =>
      printReadings(files, async (pool, path) =>
        pool.run('findManualParts', {
          pages: await pool.run('readPages', { path }),
          ...unit,
        }),
      ),
    );
}
