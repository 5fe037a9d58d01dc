import fc from 'fast-check';
import Papa from 'papaparse';

import { HOME_MODULES } from '../modules';
import { isSerialNumber, isUnknown } from '../rules/unknown';

import { guessMapping } from './columns';
import { exportAssets, sampleCsv } from './export-assets';
import { previewTable } from './import-assets';
import { ASSET_LIST } from './read-lists';
import { readCsvTable } from './read-table';
import { writeCsv } from './write-csv';

const properties = [
  { id: 'a', name: '=Elm' },
  { id: 'b', name: '007' },
];

function importAgain(csv) {
  const table = readCsvTable(Buffer.from(csv), ASSET_LIST);
  return previewTable(table, guessMapping(table), {
    today: '2026-06-01',
    moduleOfEquipment: () => 'solar',
    properties,
  });
}

const awkward = fc.constantFrom(
  '=1+1',
  "'=1",
  "'",
  '-',
  '@a',
  '007',
  '123456789012345678',
  '1.23E+11',
  '="1"',
  '"',
  ',',
  ';',
  '\t',
  '\n',
  ' ',
  'Brand',
  'Łódź 🔥',
);
const text = fc
  .array(fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 4 })), {
    maxLength: 3,
  })
  .map(parts => parts.join('').trim())
  // Ditto marks repeat the cell above.
  .filter(value => !/^["'”“〃]+$/.test(value));
const day = fc
  .date({
    min: new Date('1800-01-01'),
    max: new Date('2199-12-31'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString().slice(0, 10));
const unit = fc.record(
  {
    propertyId: fc.constantFrom('a', 'b'),
    module: fc.constantFrom(...HOME_MODULES),
    brand: text.filter(value => !isUnknown(value)),
    model: text.filter(value => !isUnknown(value)),
    name: text,
    serial: text.filter(value => !value || isSerialNumber(value)),
    systemType: text,
    capacity: text,
    place: text,
    notes: text,
    mfgDate: fc.option(
      fc
        .tuple(day, fc.constantFrom(4, 7, 10))
        .map(([date, length]) => date.slice(0, length)),
    ),
    installDate: fc.option(day),
    warrantyEndDate: fc.option(day),
    laborWarrantyEndDate: fc.option(day),
    retiredOn: fc.option(day),
    priceCents: fc.option(fc.nat()),
    seller: text,
    warrantyContact: text,
  },
  { noNullPrototype: true },
);

test('an export imports again unchanged', () => {
  fc.assert(
    fc.property(fc.array(unit, { minLength: 1, maxLength: 5 }), units => {
      const { assets, duplicates, errors } = importAgain(
        exportAssets(units, properties),
      );
      expect(errors).toEqual([]);
      const rows = [...assets, ...duplicates].sort((a, b) => a.row - b.row);
      expect(rows.map(row => row.fields)).toMatchObject(units);
    }),
    { numRuns: 300 },
  );
});

test('no text becomes a formula', () => {
  fc.assert(
    fc.property(fc.array(awkward, { maxLength: 4 }), parts => {
      const [[cell]] = Papa.parse(writeCsv([[parts.join(''), 'x']]), {
        delimiter: ',',
        newline: '\r\n',
      }).data;
      expect(cell).not.toMatch(/^(\s*[=+@-]|\t)/);
    }),
  );
});

test('numbers stay numbers and text stays text', () => {
  expect(
    writeCsv([[{ cents: -1250 }, -3, null, '-12.50', '007', 'Café']]),
  ).toBe(`\ufeff-12.50,-3,,'-12.50,'007,Café\r\n`);
});

test('the sample file imports without errors', () => {
  expect(importAgain(sampleCsv())).toMatchObject({
    assets: [{ row: 2 }, { row: 3 }],
    errors: [],
  });
});
