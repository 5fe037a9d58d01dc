import { typesetPage } from '../../test/typeset-page';

import { findInvoiceParts } from './find-invoice-parts';
import { findManualParts } from './find-manual-parts';

const find = (...pages) => findManualParts({ pages: pages.map(typesetPage) });
const listed = ({ parts }) =>
  parts.map(({ partNumber, description }) => `${partNumber} ${description}`);

test.each([['BOM Code'], ['Article no.'], ['Ref. No.'], ['Artikel']])(
  'long plain numbers are read under the heading %s',
  async heading => {
    const found = await find(`
No.   Part Name          Quantity   ${heading}
1.1   Drain Pump         1.0        11001011000999
1.2   Suspend System     2.0        12938000003999
1.3   Inlet Valve        1.0        17438100004999
1.4   V-Belt             1.0        12638000001999`);
    expect(listed(found)).toEqual([
      '11001011000999 Drain Pump',
      '12938000003999 Suspend System',
      '17438100004999 Inlet Valve',
      '12638000001999 V-Belt',
    ]);
  },
);

test("a name keeps its point, its group's noun and its remark", async () => {
  const { parts } = await find(`
DESCRIPTION           COMMENTS              PART NUMBER
Fuses:
  .5 amp fuse         Control box           912-0370
Gaskets:
  Heat Exchanger      No longer available   912-1590
Sensor, Flame                               912-0210`);
  expect(parts).toEqual([
    {
      partNumber: '912-0370',
      description: '.5 amp fuse',
      kind: 'wear',
      page: 1,
    },
    {
      partNumber: '912-1590',
      description: 'Heat Exchanger Gasket',
      kind: 'wear',
      page: 1,
      discontinued: true,
    },
    {
      partNumber: '912-0210',
      description: 'Flame Sensor',
      kind: 'wear',
      page: 1,
    },
  ]);
});

test('each of two tables side by side keeps its own names', async () => {
  const found = await find(`
Description    Part No.    Description    Part No.
Igniter        550-101     Gas valve      550-201
Door gasket    550-102     Blower motor   550-202`);
  expect(listed(found).sort()).toEqual([
    '550-101 Igniter',
    '550-102 Door gasket',
    '550-201 Gas valve',
    '550-202 Blower motor',
  ]);
});

test('a heading can name the part, and a filter can have no digits', async () => {
  const found = await find(
    `
Applicable Oil Filter Part No.
L48V    914250-35070`,
    `
Description     Part Number
Air filter      FA-20411
Water filter    XQWF`,
  );
  expect(listed(found)).toEqual([
    '914250-35070 Oil Filter',
    'FA-20411 Air filter',
    'XQWF Water filter',
  ]);
});

test("a drawing's keys are no part numbers", async () => {
  const found = await find(`
Item No.    Part No.     Description
101A        550-1011     Gas valve
101B        550-1012     Igniter`);
  expect(listed(found)).toEqual(['550-1011 Gas valve', '550-1012 Igniter']);
});

test("a footnote's mark is dropped, and letters like the others' are a number", async () => {
  const found = await find(
    `
Part Number     Description
QAYSF1165(a)    Filter cabinet
QAYVENT200      Vent kit`,
    'Hang it with the bracket QAYHANG.',
  );
  expect(listed(found)).toEqual([
    'QAYSF1165 Filter cabinet',
    'QAYVENT200 Vent kit',
    'QAYHANG Bracket',
  ]);
});

test("a lone number counts only in the format of the manual's others", async () => {
  const lone = 'Condensate trap    71Q80\nFan terminal    TX-1042';
  const list = `
Description    Order No.
Vent kit       51Q11
Relay kit      85Q66`;
  expect(listed(await find(lone))).toEqual([]);
  expect(listed(await find(list, lone))).toContain('71Q80 Condensate trap');
  expect((await find(list, lone)).parts).toHaveLength(3);
});

test.each([
  ['Error code', 'E1021', 'E1022', 'E1023'],
  ['Model', 'GQ80-060', 'GQ80-080', 'GQ80-100'],
])('a column headed %s holds no parts', async (heading, ...codes) => {
  const rows = codes.map(code => `${code.padEnd(14)}Blower motor`);
  expect((await find([heading, ...rows].join('\n'))).parts).toEqual([]);
});

test("another maker's number keeps its maker", async () => {
  const { parts } = await find('Wick number: Acme 41125, Best Heat BH-245.');
  expect(parts.map(({ maker }) => maker)).toEqual(['Acme', 'Best Heat']);
});

test('columns that are drawn a row at a time are read apart', async () => {
  const { intervals } = await find(`
To keep the unit clean, replace      Have a technician inspect the
the air filter every 3 months and    burners every 2 years, before
note the date on its frame.          the winter.`);
  expect(intervals).toMatchObject([
    { title: 'Replace air filter', intervalDays: 90 },
    { title: 'Inspect burners', intervalDays: 730 },
  ]);
});

test.each([
  ['Rheem', 'GM9S800603AN', undefined],
  ['Daikin', 'Unknown', undefined],
  ['Unknown', 'Unknown', undefined],
  ['Goodman', 'GC9S800804BN', undefined],
  ['Goodman', 'GSX140241', { models: ['GM9S80', 'C9S80'] }],
  ['Rheem', 'R801TA075', { brand: 'Goodman' }],
])('whose manual it is, for a %s %s', async (brand, model, expected) => {
  const cover = 'Goodman Gas Furnace\nModels: GM9S80, *C9S80';
  const { writtenFor } = await findManualParts({
    pages: [typesetPage(cover, 0)],
    brand,
    model,
  });
  expect(writtenFor).toEqual(expected && expect.objectContaining(expected));
});

describe('an invoice', () => {
  const read = text =>
    findInvoiceParts({ pages: [typesetPage(text, 0)], model: 'GQ80-060' });

  test('gives the numbers in its column of parts', async () => {
    const found = await read(`
Invoice # 20418-A
Gas furnace, model GQ80-060, serial 1904Q55123
Qty   Part No.     Description             Amount
1     0130Q00008   Hot surface igniter     $42.50
1     5304999      Run capacitor           $18.00
2                  Labor                   $190.00`);
    expect(listed(found)).toEqual([
      '0130Q00008 Hot surface igniter',
      '5304999 Run capacitor',
    ]);
  });

  test("gives a number in a line's text, and none of the shop's", async () => {
    const found = await read(`
Order # WM-88120045 for filter delivery
Replaced flame sensor (part # B11726-09)    85.00
051111549871 AIR FILTER 16X25X1    12.97
DRAIN HOSE SKU 1002-441-870    8.49
Refrigerator water filter
Model # QT9000P    49.99
Blower motor warranty, ref 77-104512`);
    expect(listed(found)).toEqual([
      'B11726-09 Flame sensor',
      'QT9000P Refrigerator water filter',
    ]);
    expect(found.filterSizes).toEqual([{ size: '16x25x1', page: 1 }]);
  });
});
