import fc from 'fast-check';

import { addDays } from '@home-equipment/data/dates';
import { assetTitle } from '@home-equipment/data/entities/asset';
import { slotPartId } from '@home-equipment/data/rules/blueprint';
import { taskStandings } from '@home-equipment/data/rules/due';
import { blueprintOf } from '@home-equipment/equipment-catalog/blueprint';

import { listRecords } from '@app/data';
import { countRecordsBy } from '@app/data/engine/queries';
import { listByPlace } from '@app/features/assets/places/listByPlace';
import { fitsNote, listTwinIds } from '@app/features/blueprint/queries';
import { listDueDays, listDueTasks } from '@app/features/lifecycle/dueLists';
import { searchRecords } from '@app/features/search/searchRecords';

import { FakeServer } from './fakeServer';
import { openTestDevice } from './openTestDevice';

const DISHWASHER = {
  brand: 'Smeg',
  model: 'STU8212',
  systemType: 'Dishwasher',
};

async function setUp() {
  const server = new FakeServer().install();
  const propertyId = server.add('property', { name: 'Home' }).id;
  const device = await openTestDevice(server.account);
  const addAsset = (fields = {}) =>
    server.add('asset', {
      propertyId,
      module: 'appliances',
      ...DISHWASHER,
      ...fields,
    });
  async function findParts(text, scope = {}) {
    await device.syncNow();
    return (await searchRecords(device.sql, text, { propertyId, ...scope }))
      .part;
  }
  return { server, device, propertyId, addAsset, findParts };
}

const listedPart = asset =>
  blueprintOf(asset, []).find(part => part.partNumber);

test('search finds the parts that a blueprint shows without storing them', async () => {
  const { server, addAsset, findParts } = await setUp();
  const asset = addAsset();
  const other = addAsset({ model: 'Unlisted' });
  addAsset({ propertyId: server.add('property', { name: 'Elsewhere' }).id });
  const filter = listedPart(asset);

  expect(await findParts(filter.partNumber)).toEqual([filter]);
  expect(
    await findParts(`smeg ${filter.partNumber.slice(2)}`, {
      assetId: asset.id,
    }),
  ).toEqual([filter]);
  expect(await findParts(filter.partNumber, { assetId: other.id })).toEqual([]);
  expect((await findParts(filter.description)).map(part => part.id)).toEqual(
    [other, asset].map(({ id }) => slotPartId(id, filter.slot)),
  );
  server.change(asset.id, { model: 'Corrected' });
  expect(await findParts(filter.partNumber)).toEqual([]);
});

test("what the owner stored hides the catalogue's number, and nothing is found twice", async () => {
  const { server, addAsset, findParts } = await setUp();
  const [touched, dismissed, retyped] = [
    { qty: 2 },
    { dismissed: true },
    { partNumber: 'OWN-1' },
  ].map(fields =>
    server.add('part', {
      ...listedPart(addAsset()),
      partNumber: '',
      ...fields,
    }),
  );
  const { partNumber, description } = listedPart(server.all('asset')[0]);
  expect(await findParts(partNumber, { limit: 1 })).toMatchObject([
    { id: touched.id, qty: 2, partNumber },
  ]);
  const ids = (await findParts(description)).map(part => part.id);
  expect(ids.sort()).toEqual([touched.id, retyped.id].sort());
  expect(ids).not.toContain(dismissed.id);
});

test("search finds numbers from the operator's catalogue", async () => {
  const { device, addAsset, findParts } = await setUp();
  const asset = addAsset({ brand: 'Acme', model: 'AB-1' });
  expect(await findParts('kf77')).toEqual([]);
  await device.keepNote(fitsNote(asset), [
    {
      slot: 'sump-filter',
      maker: 'Acme',
      partNumber: 'KF-77',
      fit: 'exact',
      replaces: [],
    },
  ]);
  expect(await findParts('kf77')).toMatchObject([
    { assetId: asset.id, partNumber: 'KF-77' },
  ]);
});

test('search finds a part by the name on its box and by its older numbers, listed or typed', async () => {
  const { server, propertyId, addAsset, findParts } = await setUp();
  const listed = addAsset({
    brand: 'Maytag',
    model: 'MFI2570FEZ',
    systemType: 'Refrigerator',
    typeKey: 'refrigerator',
  });
  const typed = addAsset();
  server.add('part', {
    propertyId,
    assetId: typed.id,
    kind: 'filter',
    description: 'Cartridge',
    partNumber: 'EDR4RXD1',
  });
  for (const text of ['EveryDrop 4', 'UKF8001', '4RXD']) {
    const parts = await findParts(text);
    expect(parts.map(part => part.assetId).sort()).toEqual([
      listed.id,
      typed.id,
    ]);
  }
});

test('search puts the closest match first, however many looser ones are newer', async () => {
  const { server, device, propertyId, addAsset } = await setUp();
  const unit = addAsset({ place: 'Unit 2', module: 'hvac' });
  const retired = addAsset({ place: 'Unit 2', retiredOn: '2024-01-01' });
  for (const place of ['Unit 8', 'Unit 20', 'Unit 21', 'Unit 3, bay 2'])
    for (const serial of ['SN1000012', 'SN222']) addAsset({ place, serial });
  const receipt = server.add('receipt', {
    propertyId,
    vendor: 'Dishwasherville',
    date: '2025-03-01',
    totalCents: 24950,
  });
  await device.syncNow();
  const find = text =>
    searchRecords(device.sql, text, { propertyId, limit: 2 });

  expect((await find('Unit 2')).asset).toMatchObject([
    { id: unit.id },
    { id: retired.id },
  ]);
  expect((await find('hvac')).asset).toMatchObject([{ id: unit.id }]);
  expect((await find('$249.50')).receipt).toMatchObject([{ id: receipt.id }]);
  expect((await find('dishwasher')).order).toEqual(['asset', 'receipt']);
  expect((await find('dishwasherville')).order).toEqual(['receipt']);
});

test('the search index follows edits, moves and deletes, queued or synced', async () => {
  const { server, device, propertyId, addAsset } = await setUp();
  const { id } = addAsset({ notes: 'first' });
  const found = async () => {
    const hits = [];
    for (const word of ['first', 'second', 'third'])
      if ((await searchRecords(device.sql, word, { propertyId })).asset.length)
        hits.push(word);
    return hits;
  };
  await device.syncNow();
  await device.update('asset', id, { notes: 'second' });
  expect(await found()).toEqual(['second']);
  await device.syncNow();
  server.change(id, { notes: 'third' });
  await device.syncNow();
  expect(await found()).toEqual(['third']);
  server.change(id, { propertyId: server.add('property', { name: 'B' }).id });
  await device.syncNow();
  expect(await found()).toEqual([]);

  await device.delete('asset', id);
  expect(
    await device.sql(
      "SELECT rowid FROM record_terms WHERE record_terms MATCH 'a*'",
    ),
  ).toEqual([]);
});

test('twins share a model, however it is spelt', async () => {
  const { device, addAsset } = await setUp();
  const [asset, twin, , unknown] = [
    {},
    { brand: 'SMEG', model: 'stu-8212', systemType: '' },
    { model: 'A "quoted" \\ model' },
    { model: 'Unknown' },
    { model: 'Unknown' },
  ].map(addAsset);
  await device.syncNow();
  expect(await listTwinIds(device.sql, asset)).toEqual([twin.id]);
  expect(await listTwinIds(device.sql, unknown)).toEqual([]);
});

test('properties come primary first, then by name and number', async () => {
  const { server, device } = await setUp();
  for (const name of ['Unit 10', 'unit 2', 'Érable'])
    server.add('property', { name });
  await device.syncNow();
  expect(device.properties.get().map(one => one.name)).toEqual([
    'Home',
    'Érable',
    'unit 2',
    'Unit 10',
  ]);
});

test('assets are ordered by the title that they show', async () => {
  const { device, propertyId, addAsset } = await setUp();
  const titles = [
    { name: 'attic fan' },
    { brand: 'Bosch' },
    { brand: 'Bosch', systemType: '', model: 'X1' },
    { brand: 'Unknown', systemType: 'Roof' },
    { name: 'Sump pump', brand: 'Acme' },
  ]
    .reverse()
    .map(fields => assetTitle(addAsset(fields)))
    .reverse();
  await device.syncNow();
  const listed = await listByPlace(device, { propertyId });
  expect(listed.map(({ asset }) => assetTitle(asset))).toEqual(titles);
});

test('the order and counts of due tasks follow the due date rule', async () => {
  const { server, device, propertyId, addAsset } = await setUp();
  const day = fc.option(
    fc.nat(20).map(days => addDays('2028-02-20', days)),
    { freq: 2 },
  );
  const samples = fc.sample(
    fc.record({
      installDate: day,
      lastDoneAt: day,
      trackedFrom: day,
      intervalDays: fc.constantFrom(1, 9, 365, 36_500),
    }),
    { seed: 1, numRuns: 200 },
  );
  for (const { installDate, ...task } of samples) {
    const assetId = addAsset({ installDate }).id;
    server.add('lifecycleTask', {
      propertyId,
      assetId,
      title: 'Clean',
      ...task,
    });
  }
  await device.syncNow();
  const all = taskStandings({
    assets: server.all('asset'),
    tasks: server.all('lifecycleTask'),
    entries: [],
    parts: [],
  });
  const middle = all[60].due;

  expect(await listDueTasks(device, {})).toEqual(all);
  expect(await listDueTasks(device, { limit: 70 })).toEqual(all.slice(0, 70));
  expect(await listDueTasks(device, { until: middle })).toEqual(
    all.filter(({ due }) => due <= middle),
  );
  const dates = [...new Set(all.map(({ due }) => due))].filter(
    due => due > middle,
  );
  expect(
    await listDueDays(device, { after: middle, days: 25, tasksPerDay: 2 }),
  ).toEqual(
    dates.slice(0, 25).map(due => {
      const items = all.filter(item => item.due === due);
      return {
        due,
        count: items.length,
        items: items
          .slice(0, 2)
          .map(({ task, asset }) => ({ title: task.title, asset, due })),
      };
    }),
  );
});

const IN_SERVICE = { propertyId: 'p', retiredOn: null };

test.each([
  [
    'the newest assets',
    sql =>
      listRecords(sql, 'asset', { where: IN_SERVICE, orderBy: '-createdAt' }),
  ],
  ...['module', 'typeKey'].map(field => [
    `the counts by ${field}`,
    sql => countRecordsBy(sql, 'asset', field, IN_SERVICE),
  ]),
])('Home finds %s in an index, with no sorting', async (_, read) => {
  const { device } = await setUp();
  let plan;
  await read(
    async (statement, params) =>
      (plan = await device.sql(`EXPLAIN QUERY PLAN ${statement}`, params)),
  );
  const steps = plan.map(step => step.detail).join();
  expect(steps).toMatch(/INDEX assets_by_\w+ \(.* <expr>=\?\)/);
  expect(steps).not.toMatch(/TEMP B-TREE/);
});
