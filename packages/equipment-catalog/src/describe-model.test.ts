import { describeModel } from './describe-model';
import LISTS from './facts/families/listed.json' with { type: 'json' };
import { findBrand, findEquipmentType } from './index';
import { dateBySerial } from './serial-narrowing';

const told = query => {
  const { brand, type, capacity } = describeModel(query);
  return [brand, type?.id, capacity];
};

test('the lists name only known brands and types', () => {
  expect(
    LISTS.filter(
      ({ brand, type }) =>
        findBrand(brand)?.name !== brand ||
        findEquipmentType(type)?.id !== type,
    ),
  ).toEqual([]);
});

test.each([
  ['GMSS960803BN', 'Goodman', 'furnace', '80,000 BTU/h'],
  ['LFXS26973S', 'LG', 'refrigerator', '26.2 cu ft'],
  ['lfxs26973s /01', 'LG', 'refrigerator', '26.2 cu ft'],
  ['WM3670HWA', 'LG', 'washer', '4.5 cu ft'],
  ['WRF555SDFZ11', 'Whirlpool', 'refrigerator', '24.7 cu ft'],
  ['GSX130241EB', 'Goodman', 'air-conditioner', '2 tons'],
  ['XG50T06EC38U1', 'Rheem', 'gas-water-heater', '50 gal'],
  ['153.586320', 'Kenmore', 'water-heater', undefined],
  ['SB7.7-1SP-US-40', 'SMA', 'solar-inverter', undefined],
])('%s is a %s %s of %s', (model, ...facts) => {
  expect(told({ model })).toEqual(facts);
});

test('a model that sister brands share names none of them', () => {
  const { brand, brands, module } = describeModel({ model: 'N95ESN0601714A' });
  expect([brand, module]).toEqual([undefined, 'hvac']);
  expect(brands).toEqual(expect.arrayContaining(['Heil', 'Tempstar']));
  expect(describeModel({ model: 'N95ESN0601714A', brand: 'heil' }).brand).toBe(
    'Heil',
  );
});

test.each([
  [{ model: '' }],
  [{ model: 'Unknown' }],
  [{ model: 'C900' }],
  [{ model: '011018' }],
  [{ model: 'LFXS26973S', brand: 'Samsung' }],
  [{ model: 'LFXS26973S', brand: 'Acme' }],
  [{ model: 'LFXS26973S', type: 'dishwasher' }],
])('%j tells nothing', query => {
  expect(told(query)).toEqual([undefined, undefined, undefined]);
});

test('a number of digits alone needs its brand', () => {
  expect(told({ model: '011018', brand: 'Pentair' })[1]).toBe('pool-pump');
});

describe('a repeating serial code', () => {
  const dating = query => {
    const { candidates, settled } = dateBySerial({
      today: '2026-06-01',
      ...query,
    });
    return [candidates.map(({ year }) => year), settled?.year];
  };
  const washer = { brand: 'LG', serial: '709KWAB12345' };
  const fridge = { brand: 'Whirlpool', serial: 'KA1203456' };

  test('loses the years before the model came out, and says so', () => {
    expect(dating(washer)).toEqual([[2017, 2007], undefined]);
    const query = { ...washer, model: 'WM3670HWA' };
    expect(dating(query)).toEqual([[2017], 2017]);
    expect(dateBySerial({ ...query, today: '2026-06-01' }).note).toMatch(
      /2007.*2016/,
    );
  });

  test('is ordered by the install date, which settles nothing', () => {
    expect(dating({ ...washer, installDate: '2009' })).toEqual([
      [2007, 2017],
      undefined,
    ]);
    expect(dating({ ...fridge, installDate: '2020' })[1]).toBeUndefined();
  });

  test('is left to the user when the one year left follows the install date', () => {
    const query = { ...fridge, model: 'WRF555SDFZ' };
    expect(dating({ ...query, installDate: '2020-05-01' })).toEqual([
      [2021],
      undefined,
    ]);
    expect(dating({ ...query, installDate: '2021' })).toEqual([[2021], 2021]);
  });
});
