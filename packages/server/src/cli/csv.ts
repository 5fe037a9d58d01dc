import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { type Command, Option } from 'commander';

import type { DateOrder } from '@home-equipment/data/csv/read-date';
import { HOME_MODULES, type HomeModule } from '@home-equipment/data/modules';

interface Options {
  dates?: DateOrder;
  module?: HomeModule;
  sheet?: string;
}

async function checkCsv(file: string, options: Options): Promise<void> {
  const { guessMapping, missingColumns } =
    await import('@home-equipment/data/csv/columns');
  const { messageOf, previewTable } =
    await import('@home-equipment/data/csv/import-assets');
  const { MAX_LIST_BYTES, readLists } =
    await import('@home-equipment/data/csv/read-lists');
  const { formatDate, today } = await import('@home-equipment/data/dates');
  const { CATALOG_IMPORT_OPTIONS } =
    await import('@home-equipment/equipment-catalog/import-options');

  // `end` is inclusive: one byte past the limit is enough to refuse a file of any size.
  const tables = await readLists(
    await buffer(createReadStream(file, { end: MAX_LIST_BYTES })),
  );
  const [table, another] = tables.filter(
    ({ sheet }) => !options.sheet || sheet === options.sheet,
  );
  if (!table || another) {
    const names = tables.map(({ sheet }) => sheet).join(' | ');
    throw new Error(`Name one of this file's sheets with --sheet: ${names}`);
  }
  if (!table.header.some(Boolean))
    throw new Error(
      'The file has no header. Add a first row that names the columns, such as Brand, Model, Module.',
    );
  const mapping = guessMapping(table);
  const missing = missingColumns(mapping);
  if (missing.length) {
    throw new Error(
      `The header has no ${missing.join(' or ')} column. Its columns are: ${table.header.join(' | ').slice(0, 300)}`,
    );
  }
  const { assets, duplicates, errors, dates } = previewTable(table, mapping, {
    today: today(),
    dateOrder: options.dates,
    defaultModule: options.module,
    ...CATALOG_IMPORT_OPTIONS,
  });
  if (dates.basis === 'ambiguous' && dates.example) {
    const {
      row,
      text,
      'day-first': dayFirst,
      'month-first': monthFirst,
    } = dates.example;
    throw new Error(
      `Row ${row}: the date ${text} is ambiguous. It can be ${formatDate(monthFirst)} or ${formatDate(dayFirst)}. Add --dates month-first or --dates day-first.`,
    );
  }
  const repeats = duplicates.flatMap(({ row, of }) =>
    of && 'row' in of
      ? {
          row,
          message: `Duplicate: the same brand, model and serial number as row ${of.row}.`,
        }
      : [],
  );
  console.log(
    JSON.stringify({
      assets: assets.map(({ fields, property }) => ({
        ...fields,
        property: property || undefined,
        propertyId: undefined,
        importKey: undefined,
      })),
      errors: [...errors, ...repeats]
        .map(({ row, message }) => ({ row, message }))
        .sort((a, b) => a.row - b.row),
      warnings: assets
        .filter(({ problems }) => problems.length)
        .map(({ row, problems }) => ({ row, message: messageOf(problems) })),
    }),
  );
}

export function addCsvCommands(program: Command): void {
  program
    .command('check-csv')
    .description(
      'Print the assets that a CSV or .xlsx file would add and the rows that it would skip, as JSON.',
    )
    .argument('<file>', 'the file')
    .option('--sheet <name>', 'the sheet to read, in a workbook with several')
    .addOption(
      new Option(
        '--dates <order>',
        'how to read a date such as 04/05/2010',
      ).choices(['day-first', 'month-first']),
    )
    .addOption(
      new Option(
        '--module <module>',
        'the module for rows that give none',
      ).choices(HOME_MODULES),
    )
    .action(checkCsv);
}
