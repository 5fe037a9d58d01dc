import { guessMapping, missingColumns } from './columns';
import { previewGrid, previewTable } from './import-assets';
import { ASSET_LIST } from './read-lists';
import { readCsvTable } from './read-table';

const OPTIONS = {
  today: '2026-06-01',
  moduleOfEquipment: text =>
    /water heater/i.test(text) ? 'plumbing' : undefined,
};
const HEADER = 'Brand,Model,Module,Serial,Installed';
const CLEAN = `${HEADER}\nCafé,X’1,Appliances,007,25/03/2019\nAcme,B2,Pool & Spa,,04/05/2010\n`;

function preview(content, options = {}) {
  const table = readCsvTable(Buffer.from(content), ASSET_LIST);
  return previewTable(table, guessMapping(table), { ...OPTIONS, ...options });
}
const fieldsOf = (...args) => preview(...args).assets.map(row => row.fields);
const stored = ({ assets }) =>
  assets.map(({ row, fields }) => ({ ...fields, id: `id${row}` }));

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
  expect(assets.map(({ row }) => row)).toEqual([4, 8, 9, 10, 12]);
  expect(errors.map(({ row, message }) => `${row} ${message}`)).toEqual(
    [/^5 Model/, /^7 .*"toys"/, /^11 .*more cells/].map(expect.stringMatching),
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
  expect(mixed.assets[2].problems).toMatchObject([
    { message: expect.stringMatching(/is day-first/) },
  ]);
});

test('the module comes from the category, the name or the default', () => {
  const file =
    'Asset Name,Model,Model No.,Category,Make\n,Tall,1,Water Heater,A\nWater heater,,2,,A\n,,3,Kitchen; Appliances,A\nLadder,,4,Tools,A';
  expect(fieldsOf(file, { defaultModule: 'other' })).toMatchObject([
    { model: '1', module: 'plumbing', systemType: 'Water Heater' },
    { module: 'plumbing' },
    { module: 'appliances', systemType: '' },
    { module: 'other', notes: 'Module: Tools' },
  ]);
});

test('the user can map columns that were not recognised', () => {
  const table = readCsvTable(
    Buffer.from('Geräte\nHersteller;Typ\nA;1'),
    ASSET_LIST,
  );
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

test('a cell that cannot be read is reported and kept in the notes', () => {
  const { assets, errors } = preview(
    `${HEADER},Cost,Warranty,Qty,Name,Notes
A,1,hvac,1.80512E+09,13/45/2020,about 600,10 yr,3,${'n'.repeat(201)},Loud
n/a,?,roofing,n/a,Jun-18,"$9,800",-,1,,
A,can't read,hvac,same as unit 2,2018,,,,,`,
  );
  expect(errors).toEqual([]);
  expect(assets.map(({ problems }) => problems.length)).toEqual([6, 0, 2]);
  expect(assets.map(({ fields }) => fields)).toMatchObject([
    {
      serial: '',
      installDate: null,
      notes: `Loud\nSerial number: 1.80512E+09\nInstall date: 13/45/2020\nWarranty end date: 10 yr\nPrice: about 600\nQuantity: 3\nName: ${'n'.repeat(201)}`,
    },
    {
      brand: 'Unknown',
      model: 'Unknown',
      installDate: '2018-06',
      priceCents: 980000,
      notes: '',
    },
    {
      model: 'Unknown',
      installDate: '2018',
      notes: "Model: can't read\nSerial number: same as unit 2",
    },
  ]);
});

test('reads a year and a price as people shorten them', () => {
  expect(
    fieldsOf("Make;Model;Module;Put in;Cost\nA;1;hvac;'19;1.299,50"),
  ).toMatchObject([{ installDate: '2019', priceCents: 129950 }]);
});

test('other columns reach the notes only when asked for', () => {
  const file = 'Brand,Model,Module,Tenant\nA,1,hvac,Kim';
  expect(fieldsOf(file)[0].notes).toBe('');
  expect(fieldsOf(file, { keepsOtherColumns: true })[0].notes).toBe(
    'Tenant: Kim',
  );
});

test('a file with no header keeps its first unit', () => {
  const table = readCsvTable(Buffer.from('GE,n/a\nLG,WM1,a note'), ASSET_LIST);
  expect(table.rows.map(({ row }) => row)).toEqual([1, 2]);
  expect(table.header).toEqual(['', '', '']);
});

describe('properties', () => {
  const properties = [
    { id: 'oak', name: 'Duplex', address: '12 Oak Street, Minneapolis' },
    { id: 'elm', name: 'Duplex', address: '120 Elm Ave' },
    { id: 'condo', name: '9 Bay Rd #4' },
  ];
  const options = { properties, propertyId: 'here', defaultModule: 'other' };
  const placesOf = (file, more) =>
    fieldsOf(file, { ...options, ...more }).map(
      ({ propertyId, place }) => `${propertyId} ${place}`,
    );

  test('a name carries down, and one that matches none or several waits for a choice', () => {
    const file = `Address,Apt,Room,Make,Mod #
,,,A,1
12 oak st.,1,Hall,A,2
,,,A,3
"120 Elm Avenue, Apt 2",,,A,4
9 Bay Rd #4,,,A,5
Duplex,,,A,6
12 Elm Ave,B,,A,7
"""",,,A,8`;
    expect(placesOf(file)).toEqual([
      'here ',
      'oak Unit 1, Hall',
      'oak ',
      'elm Unit 2',
      'condo ',
      'null ',
      'null Unit B',
      'null ',
    ]);
    const unknown = preview(file, options).properties.at(-1);
    expect(unknown).toMatchObject({ text: '12 Elm Ave', count: 2 });
    expect(
      placesOf(file, { chosenProperties: { [unknown.key]: 'elm' } }).at(-1),
    ).toBe('elm ');
  });

  test('a title above the header can name the property', () => {
    const block = '\nMake,Model\nA,1\n';
    expect(placesOf(`My list\n12 Oak St${block}120 Elm Ave${block}`)).toEqual([
      'oak ',
      'elm ',
    ]);
    expect(placesOf(`My list${block}`)).toEqual(['here ']);
  });

  test('headings apply to the rows under them, and totals are no assets', () => {
    const file = `Item,Make,Model,Cost
12 Oak St,,,
Apt 1,,,
Fan,Total Comfort,TC1,5
Fan,,,
Oak subtotal,,,5
120 Elm Ave,,,
Fan,A,2,5
,,,10`;
    expect(placesOf(file)).toEqual(['oak Apt 1', 'elm ']);
    const { layout, errors } = preview(file, options);
    expect(layout.map(({ row }) => row)).toEqual([2, 3, 6, 7, 9]);
    expect(errors).toMatchObject([{ row: 5 }]);
    expect(placesOf('Unit,Make,Model\n12 Oak St\n12\n,A,1')).toEqual([
      'oak Unit 12',
    ]);
  });
});

describe('duplicates', () => {
  const file = `${HEADER},Unit
A,1,hvac,S-1,,1
a,1,hvac,s1,,1
A,2,hvac,S-1,,1
A,Fridge,other,can't read,,1
A,Fridge,other,can't read,,2
A,Alarm,other,n/a,,2
A,Alarm,other,n/a,,2`;
  const first = preview(file);

  test('only the same model and serial repeat a row, and it can be added anyway', () => {
    expect(first.duplicates).toMatchObject([{ row: 3, of: { row: 2 } }]);
    expect(preview(file, { forcedRows: [3] }).assets).toHaveLength(7);
  });

  test('a second import adds nothing, whatever was edited since', () => {
    const existing = stored(first).map((asset, index) => ({
      ...asset,
      serial: `N${index + 1}`,
      place: 'Shed',
    }));
    const second = preview(file, { existing });
    expect(second.assets).toEqual([]);
    expect(second.duplicates.map(({ of }) => of.assetId ?? of.row)).toEqual([
      'id2',
      2,
      'id4',
      'id5',
      'id6',
      'id7',
      'id8',
    ]);
  });

  test('a sheet that has grown adds only its new rows', () => {
    const grown = `${file.replace("can't read", 'F77')}\nA,Alarm,other,,,2\nA,1,hvac,S-2,,1`;
    const { assets } = preview(grown, { existing: stored(first) });
    expect(assets.map(({ row }) => row)).toEqual([9, 10]);
  });

  test('assets that were typed in pair off with like rows, unless they are retired', () => {
    const typed = stored(first).map(asset => ({
      ...asset,
      importKey: null,
      place: asset.place.replace('Unit', 'Apt'),
      retiredOn: asset.id === 'id5' ? '2026-01-01' : null,
    }));
    expect(preview(file, { existing: typed }).assets).toMatchObject([
      { row: 5 },
    ]);
  });

  test('the grid takes a unit like one that was just saved, but not its serial', () => {
    const grid = [
      { brand: 'A', model: 'Alarm', module: 'other' },
      { brand: 'A', model: '1', module: 'hvac', serial: 'S1' },
    ];
    const existing = stored(previewGrid(grid, OPTIONS));
    expect(previewGrid(grid, { ...OPTIONS, existing })).toMatchObject({
      assets: [{ row: 1 }],
      duplicates: [{ row: 2 }],
    });
  });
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
