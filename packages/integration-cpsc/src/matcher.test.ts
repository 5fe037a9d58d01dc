import { recallRecord } from '../test/fake-feed';

import { createRecallMatcher, readRecallFeed } from './index';

function matcherFor(...records) {
  const { notices } = readRecallFeed(records.map(recallRecord));
  // The server keeps notices as JSON.
  return createRecallMatcher(JSON.parse(JSON.stringify(notices)));
}

test.each([
  [
    'a list',
    'Models NW-80A, NW-96B and NW100 are recalled.',
    ['nw80a', 'NW-96B-LP', 'NW 100', 'Model: NW100'],
    ['NW80', 'NW-80B', 'XNW80A'],
  ],
  [
    'letter prefixes',
    'The model numbers begin with QR and QRS.',
    ['QR40T', 'QRSA50'],
    ['QRT40'],
  ],
  [
    'wildcards',
    'Model numbers are KTxx5-20*B and 7G44-XXX.',
    ['KTAB5-209B', '7G44-310'],
    ['KTAB6-209B'],
  ],
  [
    'a range of numbers',
    'Models 41005 through 41120 are recalled.',
    ['41005', '41077A', '41120'],
    ['41004', '41121'],
  ],
  [
    'a lettered range',
    'Model Serial Range ZB3 through ZB7 5510001 through 5519999',
    ['ZB5', 'ZB-7N'],
    ['ZB8', 'ZB50', '5510001'],
  ],
  [
    'spaced models',
    'The models are TWB 110H and TWB 150H.',
    ['TWB110H-N', 'TWB 150H'],
    ['TWB 199H'],
  ],
  [
    'short numbers',
    'It involves Summit models 80 and 105.',
    ['80', 'Summit 105'],
    ['8000', '80K12'],
  ],
  [
    'a list of two-letter models',
    'It involves models KA, KH and KY.',
    ['KA36020', 'KY-14'],
    ['KAL36020', 'KB36020'],
  ],
  [
    'sizes of one name',
    'It involves Summit 80, Summit 105 and Summit 155 boilers.',
    ['Summit 105', 'SUMMIT-80'],
    ['Summit 230', '80'],
  ],
  [
    'a market suffix',
    'Model Numbers WZ51A55AV/US',
    ['WZ51A55AV', 'WZ51A55AV/AA'],
    ['WZ51A55AW'],
  ],
  [
    'maker codes',
    'The model is 123.45678900.',
    ['12345678900', '123.45678900', '45678900'],
    ['123.45678901'],
  ],
  [
    'a family and its list',
    'Some RG3 models are recalled: RG3-30, RG3-36 and RG3-48.',
    ['RG3-36N'],
    ['RG3-24'],
  ],
  [
    'exclusions',
    'Model NW500 is recalled. Model NW600 is not included.',
    ['NW500'],
    ['NW600'],
  ],
  [
    'a flattened table',
    'Model Serial Number UPC Date HX-240 AB1000200 through AB1009999 012345678905 03/14/2021 HX-360 7788001 7788999',
    ['HX240', 'HX-360'],
    ['AB1000200', 'AB1009999', '012345678905', '03142021', '7788001'],
  ],
  [
    'other numbers in prose',
    'The 50-gallon, 240V, 40,000 BTU model GH55 was made in 2019 and has serial numbers starting with K1234. Call 800-555-0100.',
    ['GH55'],
    ['50', '240V', '40000', '2019', 'K1234', '8005550100'],
  ],
  [
    'a series and its numbers',
    'It involves KB-series models 115 and 230.',
    ['KB115', 'KB 230'],
    ['KB250'],
  ],
])('reads %s', (_, Description, hits, others) => {
  const match = matcherFor({ Description });
  const matching = [...hits, ...others].filter(
    model => match({ brand: 'Northwind', model }).length,
  );
  expect(matching).toEqual(hits);
});

test.each([
  ['Sold under the Zephyr-Air and Polar brands', 'ZEPHYRAIR', true],
  ['Made by A.O. Smith', 'AO Smith Corp.', true],
  ['Made by General Electric', 'GE', true],
  ['Made by Whirlpool', 'Maytag', true],
  ['Sold as Maytag', 'Whirlpool', true],
  ['brightly Recalls Lamps', 'Brightly', true],
  ['Lamps Recalled by brightly Due to Fire Hazard', 'brightly', true],
  ['Polar Recalls brightly Lamps', 'BRIGHTLY', true],
  ['Polar Recalls Lamps with Cords', 'With', false],
  ['Polar Recalls Solid-state Relays', 'State', false],
  ['Made by Genie', 'GE', false],
  ['Sold in every state', 'State', false],
  ['Made by Whirlpool', 'Samsung', false],
  ['Unknown Maker', 'unknown', false],
  ['Made by Polar', '', false],
])('"%s" and the brand %s', (Title, brand, expected) => {
  const match = matcherFor({ Title, Description: 'Model AB1234.' });
  expect(match({ brand, model: 'AB1234X' })).toHaveLength(Number(expected));
});

test('an unknown model matches nothing', () => {
  const match = matcherFor({ Description: 'Models begin with UNK.' });
  expect(match({ brand: 'Northwind', model: 'UNK20' })).toHaveLength(1);
  expect(match({ brand: 'Northwind', model: 'Unknown' })).toEqual([]);
});

test('reads the model and maker fields where they are filled', () => {
  const match = matcherFor({
    Products: [{ Name: 'Fans', Model: '77120' }],
    Manufacturers: [{ Name: 'Breezeway Inc., of York, Pa.' }],
  });
  expect(match({ brand: 'Breezeway', model: '77120' })).toHaveLength(1);
  expect(match({ brand: 'York', model: '77120' })).toEqual([]);
});

test('finds a lower-case brand that only the text or a firm names', () => {
  const match = matcherFor({
    Description:
      'It involves ecobee and other solid state units, model EB1234.',
    Importers: [{ Name: 'little lamp co., of York, Pa.' }],
  });
  const brands = ['Ecobee', 'Little Lamp', 'State'];
  expect(
    brands.filter(brand => match({ brand, model: 'EB1234' }).length),
  ).toEqual(['Ecobee', 'Little Lamp']);
});

test('gives each recall once, newest first', () => {
  const match = matcherFor(
    {},
    {},
    { RecallNumber: '99002', RecallDate: '2025-01-01T00:00:00' },
  );
  expect(
    match({ brand: 'Northwind', model: 'NW80A' }).map(notice => notice.number),
  ).toEqual(['99002', '99001']);
});

test('a unit that was made well after a recall is not in it', () => {
  const match = matcherFor({ RecallDate: '2007-02-01T00:00:00' });
  const count = dates =>
    match({ brand: 'Northwind', model: 'NW96B', ...dates }).length;
  expect(
    [
      { mfgDate: '2022-04' },
      { mfgDate: '2007' },
      { installDate: '2022' },
      {},
    ].map(count),
  ).toEqual([0, 1, 1, 1]);
});

test.each([
  [{}, ['product']],
  [{ mfgDate: null, installDate: '2021' }, ['product']],
  [{ mfgDate: null, createdAt: '2026-01-01' }, ['product']],
  [{ mfgDate: null, createdAt: '2046-01-01' }, []],
  [{ mfgDate: '2015' }, []],
  [{ mfgDate: '2024' }, []],
  [{ typeKey: 'boiler' }, []],
  [{ typeKey: null }, []],
  [{ brand: 'North' }, []],
])(
  'a notice with no models goes by brand, type and years: %j',
  (fields, expected) => {
    const match = matcherFor({
      Description: 'This recall involves Northwind gas furnaces.',
      Retailers: [
        { Name: 'Dealers from May 2019 through June 2021 for about $2000.' },
      ],
    });
    const unit = {
      brand: 'Northwind',
      model: 'X1',
      typeKey: 'furnace',
      mfgDate: '2020-03',
      ...fields,
    };
    expect(match(unit).map(one => one.matchedBy)).toEqual(expected);
  },
);
