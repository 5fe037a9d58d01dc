import { zipSync } from 'fflate';

import { workbookOf } from '../../test/workbook';

import { readLists } from './read-lists';

const HEADER = ['Make', 'Model', 'Serial', 'Installed', 'Cost'];

test('a workbook keeps long serials, months, and the row numbers that it shows', async () => {
  const [table] = await readLists(
    workbookOf({
      Units: [
        ['My rentals'],
        [],
        HEADER,
        ['Café', 342001, 180512345678, { day: 43679 }, 0.1 + 0.2],
        ['GE', 'G1', '007', { month: 43252 }],
        ['GE', 'G2', 12345678901234500, 2018],
      ],
    }),
  );
  expect(table).toEqual({
    sheet: 'Units',
    titles: ['My rentals'],
    header: HEADER,
    rows: [
      {
        row: 4,
        cells: ['Café', '342001', '180512345678', '2019-08-02', '0.3'],
      },
      { row: 5, cells: ['GE', 'G1', '007', '2018-06', ''] },
      { row: 6, cells: ['GE', 'G2', '1.23456789012345E+16', '2018', ''] },
    ],
  });
});

test('sheets of equipment come first, and empty ones are left out', async () => {
  const tables = await readLists(
    workbookOf({
      Rents: [
        ['Unit', 'Rent'],
        [1, 900],
      ],
      Blank: [],
      Oak: [HEADER, ['GE', 'G1']],
    }),
  );
  expect(tables.map(({ sheet }) => sheet)).toEqual(['Oak', 'Rents']);
});

const rowsOf = (count, text = 'G1') => [
  HEADER,
  ...Array(count).fill(['GE', text]),
];

test.each([
  [workbookOf({ Units: rowsOf(501) }), /At most 500/],
  [
    workbookOf({ Units: rowsOf(1, 'x'.repeat(21 * 1024 * 1024)) }),
    /far larger/,
  ],
  [workbookOf({ Units: rowsOf(0) }), /no rows/],
  [workbookOf({ Units: rowsOf(5) }).slice(0, 400), /damaged/],
  [zipSync({ 'content.xml': new Uint8Array(9) }), /no Excel workbook/],
])('refuses unusable workbook %#', async (bytes, message) => {
  await expect(readLists(bytes)).rejects.toThrow(message);
});
