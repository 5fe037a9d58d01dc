import fc from 'fast-check';

import { part } from '@home-equipment/data/entities/part';
import { newId } from '@home-equipment/data/ids';
import { slotPartId } from '@home-equipment/data/rules/blueprint';
import {
  partDueAt,
  shoppingList,
  shoppingText,
} from '@home-equipment/data/rules/buying';
import { taskStandings } from '@home-equipment/data/rules/due';
import {
  identityChanges,
  manualSuggestions,
  twinSuggestions,
} from '@home-equipment/data/rules/part-suggestions';

import { EQUIPMENT_TYPES, findPart, modelKey } from '.';
import { blueprintOf } from './blueprint';
import { PART_FACTS } from './facts/fits';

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

test('the shopping list sums one size however it is written', () => {
  const due = ['16x25x1', '16 X 25 X 1', '20x25x1'].map(size => ({
    part: stored(null, { size }),
    asset: fridge,
    due: '2026-01-01',
  }));
  expect(shoppingText(shoppingList(due))).toBe(
    '2 × Filter: 16x25x1\n1 × Filter: 20x25x1',
  );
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

test('a blueprint of some slots has those and the stored parts, as the whole one shows them', () => {
  const whole = blueprintOf(fridge, []);
  const other = whole.find(one => one.slot !== 'water-filter');
  const parts = [stored(other.slot, { partNumber: 'AB12' }), stored(null)];
  const onlySlots = new Set(['water-filter']);

  expect(blueprintOf(fridge, [], { onlySlots })).toEqual([
    filterOf(fridge, []),
  ]);
  expect(blueprintOf(fridge, parts, { onlySlots })).toEqual(
    blueprintOf(fridge, parts).filter(
      one => one.isStored || one.slot === 'water-filter',
    ),
  );
});
