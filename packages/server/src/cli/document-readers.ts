import type { Command } from 'commander';

import type { ReaderPool } from '@home-equipment/label-reader';

/** Prints one line of JSON for each file; one that cannot be read stops no other. */
async function printReadings(
  files: string[],
  read: (pool: ReaderPool, path: string) => Promise<object>,
): Promise<void> {
  const { createReaderPool } = await import('@home-equipment/label-reader');
  const pool = createReaderPool({ workers: 1 });
  for (const file of files) {
    const start = performance.now();
    const result = await read(pool, file).then(
      reading => ({ ms: Math.round(performance.now() - start), ...reading }),
      (error: Error) => {
        process.exitCode = 1;
        return { error: error.message };
      },
    );
    console.log(JSON.stringify({ file, ...result }));
  }
  await pool.close();
}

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
    .action((files: string[], { model }: { model?: string }) =>
      printReadings(files, async (pool, path) =>
        pool.run('findManualParts', {
          pages: await pool.run('readPages', { path }),
          model,
        }),
      ),
    );
}
