import { previewGrid } from '@home-equipment/data/csv/import-assets';

import { CATALOG_IMPORT_OPTIONS } from './import-options';

const imported = cells =>
  previewGrid([{ brand: 'Carrier', model: 'X1', ...cells }], {
    today: '2026-06-01',
    ...CATALOG_IMPORT_OPTIONS,
  }).assets[0].fields;

test('a row with no type takes it from its name, within its module', () => {
  expect(imported({ name: 'Unit 2 furnace' }).systemType).toBe('Furnace');
  expect(imported({ name: 'Furnace', systemType: 'Boiler' }).systemType).toBe(
    'Boiler',
  );
  expect(
    imported({ name: 'Furnace room light', module: 'Electrical' }).systemType,
  ).toBe('');
});

test('a row with no date of manufacture takes it from a serial that gives just one', () => {
  const row = { module: 'HVAC', serial: '2719E12345' };
  expect(imported(row)).toMatchObject({
    mfgDate: '2019-07',
    mfgDateSource: 'serial',
  });
  expect(imported({ ...row, mfgDate: '2018' }).mfgDate).toBe('2018');
  expect(imported({ ...row, installDate: '2015-03-25' }).mfgDate).toBeNull();
  expect(
    imported({ brand: 'GE', module: 'Appliances', serial: 'RM184522G' })
      .mfgDate,
  ).toBeNull();
});

test.each([
  ['W/D', 'Washer-dryer'],
  ['DW', 'Dishwasher'],
  ['Refrig.', 'Refrigerator'],
])('a landlord writes %s', (name, systemType) => {
  expect(imported({ name }).systemType).toBe(systemType);
});

test('a known model gives its module, type and size, unless the row says otherwise', () => {
  const row = { brand: 'Goodman', model: 'GSX130241' };
  expect(imported(row)).toMatchObject({
    module: 'hvac',
    systemType: 'Air conditioner',
    capacity: '2 tons',
  });
  expect(imported({ ...row, module: 'Other' })).toMatchObject({
    systemType: '',
    capacity: '',
  });
});
