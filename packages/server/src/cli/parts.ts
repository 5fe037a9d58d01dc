import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Command } from 'commander';

import { DATA_OPTION, type DataOption } from './options';

async function loadCatalog(
  file: string,
  { data, replace }: DataOption & { replace?: boolean },
): Promise<void> {
  const { CATALOG_BATCH_ROWS, loadFits } =
    await import('@home-equipment/data/api/blueprint');
  const { readCatalog } = await import('@home-equipment/data/csv/read-catalog');
  const { asOperator } = await import('./operator-call');
  const rows = readCatalog(await readFile(file));
  const id = randomUUID();
  await asOperator(data, async call => {
    for (let start = 0; start < rows.length; start += CATALOG_BATCH_ROWS) {
      const end = start + CATALOG_BATCH_ROWS;
      await call(loadFits, {
        rows: rows.slice(start, end),
        replace,
        batchOf: { id, isLast: end >= rows.length },
      });
    }
  });
  console.log(`Rows loaded: ${rows.length}`);
}

export function addPartsCommands(program: Command): void {
  program
    .command('load-parts')
    .description('Add a CSV file of part numbers by model to the catalogue.')
    .argument(
      '<file>',
      'columns: brand, model, part, part number, source; optionally maker, size',
    )
    .option(
      '--replace',
      'take the place of the rows loaded before, all at once',
    )
    .option(...DATA_OPTION)
    .action(loadCatalog);
}
