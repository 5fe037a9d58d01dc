import { CAPACITY_RULE_FACTS } from './facts/capacity';
import { MODEL_FAMILY_FACTS } from './facts/families';
import { LIFE_FACTS } from './facts/lives';
import { SERIAL_RULE_FACTS } from './facts/serials';
import { TASK_FACTS } from './facts/tasks';
import { TEMPLATE_FACTS } from './facts/templates';
import {
  BRANDS,
  decodeCapacity,
  decodeSerial,
  EQUIPMENT_TYPES,
  findBrand,
  findBrandsInText,
  findEquipmentType,
  findFits,
  findPart,
  maintenanceTasks,
  partTemplate,
  settleSerial,
  typicalLife,
} from './index';

const slotsOf = type => partTemplate(type).map(part => part.slot);

describe('the facts', () => {
  test('name only known brands, each of which is found by its name', () => {
    const named = [
      ...BRANDS.map(brand => brand.name),
      ...MODEL_FAMILY_FACTS.flatMap(family => family[2]),
      ...[...SERIAL_RULE_FACTS, ...CAPACITY_RULE_FACTS].flatMap(
        fact => fact.brands ?? [],
      ),
    ];
    expect(named.filter(name => findBrand(name)?.name !== name)).toEqual([]);
  });

  test('name only known types', () => {
    const named = [
      ...Object.keys(TEMPLATE_FACTS),
      ...MODEL_FAMILY_FACTS.map(family => family[1]),
      ...LIFE_FACTS.map(life => life[0]),
      ...[...TASK_FACTS, ...CAPACITY_RULE_FACTS].flatMap(fact => fact.types),
    ];
    expect(named.filter(id => findEquipmentType(id)?.id !== id)).toEqual([]);
  });

  test('tie tasks and fault codes to slots of their type', () => {
    const links = [
      ...TASK_FACTS.flatMap(task => task.types.map(type => [type, task.slot])),
    ];
    expect(
      links.filter(([type, slot]) => slot && !slotsOf(type).includes(slot)),
    ).toEqual([]);
  });

  test('give each type distinct slots', () => {
    for (const type of EQUIPMENT_TYPES)
      expect([...new Set(slotsOf(type))]).toEqual(slotsOf(type));
  });
});

test.each([
  ['Upstairs A/C', 'air-conditioner'],
  ['dish washer', 'dishwasher'],
  ['heat pump water heater', 'heat-pump-water-heater'],
  ['piano', undefined],
])('"%s" is of type %s', (text, id) => {
  expect(findEquipmentType(text)?.id).toBe(id);
});

test('finds brands in run-on text, but not inside other words', () => {
  expect(findBrandsInText('RHEEMSALESCOMPANY INC')[0].brand.name).toBe('Rheem');
  expect(findBrandsInText('VOLTAGE RANGE')).toEqual([]);
});

test.each([
  ['Carrier', 'furnace', '4006A17320', ['2006-10']],
  [
    'Bradford White',
    'water heater',
    'BH6511396',
    ['2005-08', '1985-08', '1965-08'],
  ],
  ['York', 'furnace', 'N1L5123456', ['2015-10']],
  ['Carrier', 'furnace', '6006A17320', []],
  ['Unknown', 'furnace', '4006A17320', []],
])('dates %s %s %s', (brand, type, serial, dates) => {
  expect(
    decodeSerial({ brand, type, serial, today: '2025-06-01' }).map(
      found => found.date,
    ),
  ).toEqual(dates);
});

test('settles look-alikes by the format', () => {
  expect(settleSerial({ brand: 'Carrier', serial: '4O06 817320' })).toEqual({
    serial: '4006 B17320',
    format: 'corrected',
  });
});

test.each([
  ['4TWR3030A1000AA', 2.5],
  ['TTR060C100A2', 5],
  ['YCE48B21SA', 4],
  ['CPRT36-1', 3],
  ['GSH130241AC', 2],
  ['24ACC636', 3],
])('%s is %d tons', (model, tons) => {
  expect(decodeCapacity({ model, type: 'air conditioner' })?.value).toBe(tons);
});

test('a listed model is exact, another revision likely, and another brand nothing', () => {
  const fitOf = (brand, model) =>
    findFits({ brand, model }).find(fit => fit.partNumber === 'ULTRAWF')?.fit;
  expect(fitOf('Frigidaire', 'bghs2634ke0')).toBe('exact');
  expect(fitOf('Frigidaire', 'BGHS2634KE9')).toBe('likely');
  expect(fitOf('Samsung', 'BGHS2634KE0')).toBeUndefined();
  expect(fitOf('Unknown', 'BGHS2634KE0')).toBeUndefined();
  expect(findPart('11025825')?.partNumber).toBe('11032531');
});

test('an interval is oem only for the brand that states it', () => {
  const basisOf = brand =>
    maintenanceTasks({ brand, type: 'fridge' }).find(
      task => task.slot === 'water-filter',
    ).basis;
  expect([basisOf('LG'), basisOf('GE'), basisOf(null)]).toEqual([
    'oem',
    'typical',
    'typical',
  ]);
});

test('a variant inherits its life', () => {
  expect(typicalLife('Gas water heater')).toMatchObject({
    minYears: 6,
    maxYears: 12,
  });
});

test("a part that lists a model fits it under each of the model's brands", () => {
  const numbersFor = brand =>
    findFits({ brand, model: '106.72002013' }).map(fit => fit.partNumber);
  expect(numbersFor('Kenmore')).toContain('EDR4RXD1');
  expect(numbersFor('Samsung')).toEqual([]);
});
