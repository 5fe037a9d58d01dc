import { FAULT_TABLES } from './facts/fault-codes';
import { CHECK_TABLES } from './facts/first-checks';
import { faultCodes, findFaultCode } from './fault-codes';
import { findFirstChecks } from './first-checks';
import {
  EQUIPMENT_TYPES,
  findBrand,
  findEquipmentType,
  partTemplate,
  typeLineage,
} from './index';

/** A dryer's table may name a part that only gas dryers have. */
const slotsOf = types =>
  EQUIPMENT_TYPES.filter(type =>
    typeLineage(type).some(id => types.includes(id)),
  ).flatMap(type => partTemplate(type).map(({ slot }) => slot));

test('the tables name only known brands and types', () => {
  const brands = FAULT_TABLES.flatMap(table => table.brands);
  expect(brands.filter(name => findBrand(name)?.name !== name)).toEqual([]);
  const types = [...FAULT_TABLES, ...CHECK_TABLES].flatMap(
    table => table.types,
  );
  expect(types.filter(id => findEquipmentType(id)?.id !== id)).toEqual(['any']);
});

test('codes and checks point to parts of their type', () => {
  const links = [
    ...FAULT_TABLES.flatMap(({ types, codes }) =>
      codes.map(code => [types, code[2]]),
    ),
    ...CHECK_TABLES.flatMap(({ types, checks }) =>
      checks.flatMap(({ slots = [] }) => slots.map(slot => [types, slot])),
    ),
  ];
  expect(
    links.filter(([types, slot]) => slot && !slotsOf(types).includes(slot)),
  ).toEqual([]);
});

test('no code of a unit hides another', () => {
  for (const { brands, types } of FAULT_TABLES) {
    const unit = { brand: brands[0], type: types[0] };
    for (const fault of faultCodes(unit))
      expect(findFaultCode({ ...unit, code: fault.code })).toEqual(fault);
  }
});

test.each([
  ['LG', 'washer', 'oe', 'Not draining.'],
  ['Samsung', 'washer', 'OE', 'Overfilled.'],
  ['Goodman', 'furnace', '3', 'The pressure switch is open.'],
  ['Bosch', 'dishwasher', '24', 'Not draining.'],
  ['KitchenAid', 'dishwasher', 'E1 F9', 'Not draining.'],
  ['Maytag', 'electric-dryer', 'F-1', 'The control board has a fault.'],
  ['LG', undefined, 'OE', undefined],
])('%s %s %s', (brand, type, code, meaning) => {
  expect(findFaultCode({ brand, type, code })?.meaning).toBe(meaning);
});

test("a type's own checks come before those for any unit", () => {
  expect(findFirstChecks('gas-water-heater', 'leak').steps).toMatch(
    /cold water valve/,
  );
  expect(findFirstChecks('humidifier', 'leak').source.strength).toBe('general');
  expect(findFirstChecks('deck', 'noIce')).toBeUndefined();
});
