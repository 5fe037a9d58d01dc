import fc from 'fast-check';

import { part } from '@home-equipment/data/entities/part';
import { newId } from '@home-equipment/data/ids';
import { numbersOf, slotPartId } from '@home-equipment/data/rules/blueprint';
import { partDueAt } from '@home-equipment/data/rules/buying';
import { taskStandings } from '@home-equipment/data/rules/due';
import {
  identityChanges,
  identityOnLabel,
  manualSuggestions,
  twinSuggestions,
} from '@home-equipment/data/rules/part-suggestions';

import { EQUIPMENT_TYPES, findPart, modelKey } from '.';
import { blueprintOf } from './blueprint';
import { PART_FACTS } from './facts/fits';
import { filterSizes } from './fits/filter-sizes';

const place = { id: newId(), propertyId: newId() };
const fridge = {
  ...place,
  brand: 'LG',
  model: 'LRFXC2406D',
  typeKey: 'refrigerator',
};
const stored = (slot, fields) => ({
  ...part.input.parse({
    assetId: place.id,
    propertyId: place.propertyId,
    slot,
    kind: 'filter',
    description: 'Filter',
    ...fields,
  }),
  id: slot ? slotPartId(place.id, slot) : newId(),
});
const filterOf = (asset, parts) =>
  blueprintOf(asset, parts).find(one => one.slot === 'water-filter');

const modelsOf = fact =>
  (fact.fits ?? []).flatMap(fit => fit.models?.split(' ') ?? []);
const listed = PART_FACTS.flatMap(fact =>
  modelsOf(fact).map(model => ({
    brand: fact.maker,
    model,
    typeKey: fact.type.split(' ')[0],
  })),
);
const anyType = fc.constantFrom('', ...EQUIPMENT_TYPES.map(type => type.name));
const anyAsset = fc
  .tuple(
    fc.constantFrom(...listed),
    fc.oneof(
      fc.constant({}),
      fc.record({ model: fc.string() }),
      fc.record({ brand: fc.constantFrom('Unknown', 'Acme', 'LG') }),
      fc.record({ typeKey: anyType }),
    ),
    fc.constantFrom('', '', '1', '02'),
  )
  .map(([unit, change, revision]) => ({
    ...place,
    ...unit,
    model: unit.model + revision,
    ...change,
  }));
const code = fc.stringMatching(/^[A-Z]{2}-\d{4}$/);
const anyParts = fc
  .uniqueArray(
    fc.record({
      slot: fc.constantFrom(
        null,
        'water-filter',
        'air-filter',
        'door-gasket',
        'igniter',
      ),
      partNumber: fc.oneof(code, fc.constant('')),
    }),
    { selector: one => one.slot },
  )
  .map(parts =>
    parts.map(({ slot, partNumber }) =>
      stored(slot, { partNumber, origin: partNumber ? 'typed' : null }),
    ),
  );

test("every number is the user's own or the catalogue's, an exact fit is listed for the model, and none of the user's is lost", () => {
  fc.assert(
    fc.property(anyAsset, anyParts, (asset, parts) => {
      const blueprint = blueprintOf(asset, parts);
      const typed = parts.filter(one => one.partNumber);
      for (const { id, partNumber } of typed)
        expect(blueprint.find(one => one.id === id)).toMatchObject({
          partNumber,
          origin: 'typed',
        });

      const offered = blueprint.flatMap(one => [
        ...(one.partNumber && !typed.some(({ id }) => id === one.id)
          ? [one]
          : []),
        ...one.alternatives,
      ]);
      for (const { partNumber, fit } of offered) {
        expect(findPart(partNumber)).toBeDefined();
        if (fit !== 'exact') continue;
        const models = PART_FACTS.filter(
          fact => fact.partNumber === partNumber,
        ).flatMap(modelsOf);
        expect(models.map(modelKey)).toContain(modelKey(asset.model));
      }
    }),
    { numRuns: 300 },
  );
});

test('every suggestion is in the manual or on another unit, and fills only an empty place', () => {
  const mention = fc.record({
    partNumber: code,
    description: fc.constantFrom(
      'Water filter',
      'Door gasket',
      'Igniter bracket',
    ),
    kind: fc.constant('wear'),
    page: fc.integer({ min: 1, max: 99 }),
  });
  fc.assert(
    fc.property(
      anyAsset,
      anyParts,
      fc.array(mention),
      anyParts,
      (asset, parts, mentions, twins) => {
        const blueprint = blueprintOf(asset, parts);
        const fromManual = manualSuggestions(blueprint, newId(), {
          parts: mentions,
          filterSizes: [],
          intervals: [],
        });
        const fromTwins = twinSuggestions(blueprint, twins);
        for (const { fields } of fromManual)
          expect(mentions).toContainEqual(
            expect.objectContaining({
              partNumber: fields.partNumber,
              page: fields.manualPage,
            }),
          );
        for (const { fields } of fromTwins)
          expect(twins.map(twin => twin.partNumber)).toContain(
            fields.partNumber,
          );
        for (const { target } of [...fromManual, ...fromTwins])
          expect(target?.partNumber ?? '').toBe('');
      },
    ),
  );
});

test('a number is credited to the photo only when the photo has it', () => {
  const before = {
    partNumber: 'LT1000P',
    maker: 'LG',
    size: '',
    origin: 'catalog',
  };
  expect(identityChanges(before, before, [])).toEqual({});
  expect(
    identityChanges(before, { ...before, partNumber: 'A1' }, ['A1']).origin,
  ).toBe('photo');
  expect(
    identityChanges(before, { ...before, partNumber: 'A2' }, ['A1']),
  ).toMatchObject({ origin: 'typed', fitConfirmed: false });
});

test('correcting the model refreshes a touched slot, and keeps a confirmed one', () => {
  const corrected = { ...fridge, model: 'OTHER-1' };
  const touched = [stored('water-filter', { qty: 2 })];
  expect(filterOf(fridge, touched)).toMatchObject({
    partNumber: 'LT1000P',
    fit: 'exact',
    qty: 2,
  });
  expect(filterOf(corrected, touched)).toMatchObject({
    partNumber: '',
    fit: null,
  });
  const confirmed = [
    stored('water-filter', {
      partNumber: 'LT1000P',
      origin: 'catalog',
      fitConfirmed: true,
    }),
  ];
  expect(filterOf(corrected, confirmed)).toMatchObject({
    partNumber: 'LT1000P',
    fit: 'confirmed',
  });
  expect(
    filterOf(fridge, [stored('water-filter', { dismissed: true })]),
  ).toBeUndefined();
});

test('a part is due for its replacement, not for an inspection', () => {
  const task = (title, intervalDays) => ({
    title,
    intervalDays,
    assetId: place.id,
    partSlot: 'water-filter',
    lastDoneAt: '2026-01-01',
    months: [],
  });
  const tasks = [
    task('Inspect the filter', 10),
    task('Replace the filter', 30),
  ];
  expect(
    partDueAt(
      filterOf(fridge, []),
      taskStandings({ assets: [fridge], tasks, entries: [], parts: [] }),
    ),
  ).toBe('2026-01-31');
});

const slotOf = (unit, slot, parts = []) =>
  blueprintOf({ ...place, ...unit }, parts).find(one => one.slot === slot);
const numbersIn = fits => fits.map(fit => fit.partNumber);

test("a series is likely, with the maker's range behind it", () => {
  const filter = filterOf(
    { ...fridge, brand: 'Maytag', model: 'MFI2570FEZ' },
    [],
  );
  expect(filter).toMatchObject({ partNumber: 'EDR4RXD1', fit: 'likely' });
  expect(numbersOf(filter).slice(0, 3)).toEqual([
    'EveryDrop 4',
    'EDR4RXD1',
    'UKF8001',
  ]);
  expect(numbersIn(filter.alternatives)).toContain('EDR1RXD1');
});

test("a maker's range fills nothing in, and a Kenmore gets its builder's", () => {
  const filter = filterOf(
    { ...fridge, brand: 'Kenmore', model: '795.99999999' },
    [],
  );
  expect(filter).toMatchObject({ partNumber: '', fit: null });
  expect(numbersIn(filter.alternatives)).toContain('LT700P');
  expect(
    filterOf({ ...fridge, brand: 'Kenmore', model: '999.1' }, []).alternatives,
  ).toEqual([]);
});

test('a dryer of unstated fuel gets the parts that its model calls for', () => {
  const dryer = model => ({ brand: 'Whirlpool', model, typeKey: 'dryer' });
  expect(slotOf(dryer('WED4815EW1'), 'heating-element')).toMatchObject({
    partNumber: '279838',
    kind: 'critical',
  });
  expect(slotOf(dryer('WED4815EW1'), 'igniter')).toBeUndefined();
  expect(slotOf(dryer('WGD4815EW1'), 'heating-element')).toBeUndefined();
});

test('where several parts fit equally, none is filled in', () => {
  const listed = partNumber => ({
    slot: 'door-gasket',
    maker: 'LG',
    partNumber,
    fit: 'exact',
    listedModel: fridge.model,
    replaces: [],
    source: { title: 'A list' },
  });
  const gasket = blueprintOf(fridge, [], {
    loadedFits: [listed('G-1'), listed('G-2')],
  }).find(one => one.slot === 'door-gasket');
  expect(gasket.partNumber).toBe('');
  expect(numbersIn(gasket.alternatives)).toEqual(['G-1', 'G-2']);
});

test("an emptied number stays empty, and the catalogue's is still offered", () => {
  const emptied = identityChanges(
    filterOf(fridge, []),
    { partNumber: '', maker: 'LG', size: '' },
    [],
  );
  const filter = filterOf(fridge, [stored('water-filter', emptied)]);
  expect(filter).toMatchObject({ partNumber: '', fit: null });
  expect(numbersIn(filter.alternatives)).toEqual(['LT1000P']);
});

test.each([
  ['another size', ['', '', '20x25x4'], ['', '', '20x25x4']],
  ['another number, unbranded', ['X-9', '', ''], ['X-9', '', '']],
  [
    'the same size',
    ['', '', '16 x 25 x 4 MERV 11'],
    ['FC100', 'Honeywell', '16 x 25 x 4 MERV 11'],
  ],
  ['the same number', ['FC-100', '', ''], ['FC-100', 'Honeywell', '16x25x4']],
  ['only a barcode', ['', '', ''], ['FC100', 'Honeywell', '16x25x4']],
])('a label with %s', (_, [partNumber, maker, size], expected) => {
  const before = { partNumber: 'FC100', maker: 'Honeywell', size: '16x25x4' };
  expect(
    Object.values(identityOnLabel(before, { partNumber, maker, size })),
  ).toEqual(expected);
});

test.each([
  ['Goodman', 'GM9S800805CU', ['16x25x1', '20x25x1']],
  ['Amana', 'AMVC960403AN', ['16x25x1', '14x24x1']],
  ['Lennox', 'ML180UH135E60D', ['16x25x1', '24x25x1']],
  ['Trane', 'S9V2C100U5VSBB', ['20x25x1']],
  ['Bryant', '915SB48080E17', ['16x25x1']],
  ['Carrier', '58TN0B070C14--12', ['16x25x1', '14x25x1']],
  ['Acme', 'GM9S800805CU', []],
])("a %s %s's cabinet takes %s", (brand, model, sizes) => {
  expect(filterSizes({ brand, model, typeKey: 'furnace' }).ofCabinet).toEqual(
    sizes,
  );
});

test('a part of an old unit with no record is not overdue', () => {
  const old = { ...fridge, installDate: '2010' };
  const task = {
    id: 'a',
    assetId: old.id,
    title: 'Replace it',
    partSlot: 'water-filter',
    intervalDays: 30,
    months: [],
    trackedFrom: '2026-01-01',
  };
  const standings = taskStandings({
    assets: [old],
    tasks: [task],
    entries: [],
    parts: [],
  });
  expect(standings).toMatchObject([{ state: 'noRecord' }]);
  expect(partDueAt(filterOf(old, []), standings)).toBeUndefined();
});
