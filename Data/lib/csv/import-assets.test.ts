import { guessMapping } from './columns';
import { missingColumns, previewGrid, previewTable } from './import-assets';
import { readTable } from './read-table';

const OPTIONS = {
  today: '2026-06-01',
  moduleOfEquipment: text =>
    /water heater/i.test(text) ? 'plumbing' : undefined,
};
const HEADER = 'Brand,Model,Module,Serial,Installed';
const CLEAN = `${HEADER}\nCafé,X’1,Appliances,007,25/03/2019\nAcme,B2,Pool & Spa,,04/05/2010\n`;

function preview(content, options = {}) {
  const table = readTable(
    typeof content === 'string' ? Buffer.from(content) : content,
  );
  return previewTable(table, guessMapping(table), { ...OPTIONS, ...options });
}
const fieldsOf = (...args) => preview(...args).assets.map(row => row.fields);

test('reads a clean file', () => {
  expect(fieldsOf(CLEAN)).toMatchObject([
    {
      brand: 'Café',
      model: 'X’1',
      module: 'appliances',
      serial: '007',
      installDate: '2019-03-25',
    },
    {
      brand: 'Acme',
      module: 'pool_spa',
      serial: '',
      installDate: '2010-05-04',
    },
  ]);
});

test.each([
  [
    'semicolons under a title',
    `My list, 2026\n;;\n${CLEAN.replaceAll(',', ';')}`,
  ],
  [
    'UTF-16 with tabs',
    Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
  ],
  ['big-endian UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(CLEAN.replace('’', '\x92'), 'latin1')],
  ['mixed line ends', CLEAN.replace('\n', '\r\n').replace('2019\n', '2019\r')],
  [
    'other headings',
    CLEAN.replace(HEADER, 'MAKE, Model # ,category,S/N,HB.purchase_date'),
  ],
  ['a repeated header', `${CLEAN}${HEADER}\n`],
  ['Excel’s text formula', CLEAN.replace('007', '="007"')],
])('%s gives the same assets', (_, content) => {
  expect(fieldsOf(content)).toEqual(fieldsOf(CLEAN));
  expect(preview(content).errors).toEqual([]);
});

test('errors carry the row that a spreadsheet shows', () => {
  const { assets, errors } = preview(
    [
      'sep=,',
      'Title',
      '',
      `${HEADER},Notes`,
      'A,1,hvac,,,"two\nlines"',
      'A,,hvac',
      '',
      'A,2,toys',
      'A,3,hvac,1.23E+11',
      'A,4,hvac,,2019-02-30',
      'A,5,hvac,,2019',
      'A, Inc,6,hvac,,,x',
      'A,7,hvac,2719E12345',
    ].join('\n'),
  );
  expect(assets.map(({ row }) => row)).toEqual([4, 12]);
  expect(errors.map(({ row, message }) => `${row} ${message}`)).toEqual(
    [
      /^5 Model/,
      /^7 .*"toys"/,
      /^8 .*digits are lost/,
      /^9 .*not a date/,
      /^10 .*needs a day/,
      /^11 .*more cells/,
    ].map(expect.stringMatching),
  );
});

test.each([
  ['PK\x03\x04\x14\x00', /Excel/],
  [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /\.xls/],
  ['%PDF-1.7', /PDF/],
  [Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10]), /not text/],
  [' \n\n', /empty/],
  [HEADER, /no rows/],
  [`${HEADER}\nA,"1,hvac\nA,2,hvac`, /Row 2 has a quotation mark/],
  [HEADER + '\nA,1,hvac'.repeat(501), /At most 500/],
  [HEADER + '\nA,1,hvac'.repeat(1_000_000), /At most 500/],
])('refuses unusable file %#', (content, message) => {
  expect(() => preview(content)).toThrow(message);
});

test('takes 500 rows, however many blank ones follow', () => {
  expect(
    fieldsOf(HEADER + '\nA,1,hvac'.repeat(500) + '\n,,,,'.repeat(2000)),
  ).toHaveLength(500);
});

test.each([
  '2019-08-02',
  '2019/8/2',
  '20190802',
  '2019-08-02T23:30:00-07:00',
  '8/2/19',
  '8/2/2019 12:00:00 AM',
  '2-Aug-19',
  'August 2nd, 2019',
  'Friday, 2 August 2019',
  '43679',
])('reads the date %s', installDate => {
  const { assets } = previewGrid(
    [{ brand: 'A', model: '1', module: 'hvac', installDate }],
    { ...OPTIONS, dateOrder: 'month-first' },
  );
  expect(assets[0].fields.installDate).toBe('2019-08-02');
});

test('a short year is past for manufacture and may be ahead for a warranty', () => {
  expect(
    fieldsOf(
      'brand,model,module,mfg date,warranty end\nA,1,hvac,Jun-68,1/31/35',
    ),
  ).toMatchObject([{ mfgDate: '1968-06', warrantyEndDate: '2035-01-31' }]);
});

test('says when day and month cannot be told apart, and takes the answer', () => {
  const file = `${HEADER}\nA,1,hvac,,04/05/2010`;
  expect(preview(file).dates).toEqual({
    order: 'month-first',
    basis: 'ambiguous',
    example: {
      row: 2,
      text: '04/05/2010',
      'day-first': '2010-05-04',
      'month-first': '2010-04-05',
    },
  });
  expect(fieldsOf(file, { dateOrder: 'day-first' })[0].installDate).toBe(
    '2010-05-04',
  );
  const mixed = preview(`${file}\nA,2,hvac,,1/23/2010\nA,3,hvac,,23/1/2010`);
  expect(mixed.dates.basis).toBe('ambiguous');
  expect(mixed.errors).toMatchObject([
    { row: 4, message: expect.stringMatching(/is day-first/) },
  ]);
});

test('the module comes from the category, the name or the default', () => {
  const file =
    'Asset Name,Model,Model No.,Category,Make\n,Tall,1,Water Heater,A\nWater heater,,2,,A\n,,3,Kitchen; Appliances,A\nLadder,,4,Tools,A';
  expect(fieldsOf(file, { defaultModule: 'other' })).toMatchObject([
    { model: '1', module: 'plumbing', systemType: 'Water Heater' },
    { module: 'plumbing' },
    { module: 'appliances', systemType: '' },
    { module: 'other' },
  ]);
});

test('the user can map columns that were not recognised', () => {
  const table = readTable(Buffer.from('Geräte\nHersteller;Typ\nA;1'));
  expect(missingColumns(guessMapping(table))).toEqual(['brand', 'model']);
  const { assets } = previewTable(
    table,
    { brand: 0, model: 1 },
    { ...OPTIONS, defaultModule: 'solar' },
  );
  expect(assets).toMatchObject([
    { row: 3, fields: { brand: 'A', model: '1' } },
  ]);
});

test('a property column sends rows to other properties', () => {
  const properties = [
    { id: 'elm', name: 'Elm', address: '1 Elm St.' },
    { id: 'a', name: 'Duplex' },
    { id: 'b', name: 'Duplex' },
  ];
  const rows = ['ELM', '1 elm st', '', 'Oak', 'Duplex'].map(
    name => `\n${name},A,1,hvac`,
  );
  const { assets, errors } = preview(
    `property,brand,model,module${rows.join('')}`,
    { properties, propertyId: 'a' },
  );
  expect(assets.map(row => row.fields.propertyId)).toEqual(['elm', 'elm', 'a']);
  expect(errors.map(error => error.message)).toEqual(
    [/no property "Oak"/, /Several/].map(expect.stringMatching),
  );
});

test('points out repeated serials, and everything on a second import', () => {
  const file = `${HEADER}\nA,1,hvac,S-1\na,1,hvac,s1\nA,Alarm,other,n/a\nA,Alarm,other,n/a`;
  const first = preview(file);
  expect(first.duplicates).toMatchObject([{ row: 3, of: { row: 2 } }]);
  const second = preview(file, {
    existing: first.assets.map(({ row, fields }) => ({
      ...fields,
      id: `id${row}`,
    })),
  });
  expect(second.assets).toEqual([]);
  expect(second.duplicates.map(row => row.of.assetId)).toEqual([
    'id2',
    'id2',
    'id4',
    'id5',
  ]);
});

test('a grid skips blank rows and names the wrong cells', () => {
  const { errors } = previewGrid(
    [{ brand: ' ' }, { brand: 'A'.repeat(201), module: 'hvac' }],
    OPTIONS,
  );
  expect(errors).toMatchObject([
    { row: 2, problems: [{ column: 'brand' }, { column: 'model' }] },
  ]);
});
