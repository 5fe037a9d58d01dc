import { randomUUID } from 'node:crypto';

import Papa from 'papaparse';

import {
  downloadAssets,
  downloadDossier,
  downloadLedger,
  downloadPlace,
  importAssets,
} from '@home-equipment/data/api/fleet';

import { startTestServer } from '../../../test/harness';
import { textOf } from '../../../test/pdf-text';
import { writeForOwner } from '../../records/write';
import { recallFeed, recallNotices } from '../recalls/tables';

let server;
let owner;
let home;
beforeAll(async () => {
  server = await startTestServer();
}, 120_000);
afterAll(() => server.stop());
beforeEach(async () => {
  owner = await server.newUser({ plan: 'fleet' });
  home = await owner.newProperty({ kind: 'rental' });
});

const row = (property, fields = {}) => ({
  id: randomUUID(),
  fields: {
    propertyId: property.id,
    module: 'other',
    brand: 'Acme',
    model: 'X1',
    ...fields,
  },
});
const newReceipt = (fields, property = home) =>
  owner.create('receipt', {
    propertyId: property.id,
    vendor: 'Shop',
    date: '2025-03-01',
    totalCents: 1000,
    taxCategory: 'repairs',
    ...fields,
  });
async function csvOf(endpoint, query = {}, user = owner) {
  const { status, bytes } = await user.send(endpoint, {
    query: { propertyId: home.id, ...query },
  });
  expect(status).toBe(200);
  return Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true })
    .data;
}

describe('import', () => {
  test('the same request twice adds its assets once', async () => {
    const body = { assets: [row(home), row(home)] };
    await owner.call(importAssets, { body });
    await owner.call(importAssets, { body });
    expect(await owner.list('asset')).toMatchObject([
      { aiAsset: false },
      { aiAsset: false },
    ]);
  });

  test('a row that is refused while writing undoes those before it', async () => {
    const body = {
      assets: [row(home), row(home, { partnerId: randomUUID() })],
    };
    expect((await owner.send(importAssets, { body })).status).toBe(404);
    expect(await owner.list('asset')).toEqual([]);
  });

  test('new properties are made with their assets, or not at all', async () => {
    const elm = { id: randomUUID(), fields: { name: 'Elm', kind: 'rental' } };
    const wrong = row(elm, { partnerId: randomUUID() });
    await owner.send(importAssets, {
      body: { properties: [elm], assets: [wrong] },
    });
    expect(await owner.list('property')).toHaveLength(1);

    const body = { properties: [elm], assets: [row(elm)] };
    await owner.call(importAssets, { body });
    await owner.call(importAssets, { body });
    expect(await owner.list('property')).toHaveLength(2);
    expect(await owner.list('asset')).toMatchObject([{ propertyId: elm.id }]);
  });

  test('501 rows are refused', async () => {
    const assets = Array.from({ length: 501 }, () => row(home));
    const { body } = await owner.send(importAssets, { body: { assets } });
    expect(body.message).toContain('At most 500');
  });

  test('a plan that never kept a ledger has no import or reports, but has the asset export', async () => {
    await owner.newAsset(home, { serial: '007' });
    await owner.setPlan('pro');
    const query = { propertyId: home.id, year: '2025', format: 'csv' };
    const refused = [
      await owner.send(importAssets, { body: { assets: [row(home)] } }),
      await owner.send(downloadLedger, { query }),
      await owner.send(downloadDossier, { query }),
    ];
    expect(refused.map(({ body }) => body.reason)).toEqual(
      Array(3).fill('fleet_required'),
    );
    expect(await csvOf(downloadAssets)).toMatchObject([
      { 'Serial number': "'007" },
    ]);
  });
});

describe('tax ledger', () => {
  test('totals a year by line, with improvements and unreceipted service apart', async () => {
    const { id: assetId } = await owner.newAsset(home, { name: 'Furnace' });
    const service = (description, costCents) =>
      owner.create('serviceEntry', {
        propertyId: home.id,
        assetId,
        date: '2025-12-30',
        description,
        costCents,
      });
    await service('Cash job', 7500);
    await service('Own work', null);
    const paidLater = await service('Paid in January', 9900);
    await newReceipt({
      date: '2026-01-02',
      assetId,
      serviceEntryId: paidLater.id,
    });
    await newReceipt({ vendor: '=1+1', totalCents: 12050, assetId });
    await newReceipt({ date: '2025-12-31', totalCents: -2000 });
    await newReceipt({ taxCategory: 'cleaning_maintenance' });
    await newReceipt({ totalCents: 450000, isImprovement: true });

    expect(await csvOf(downloadLedger, { year: '2025' })).toMatchObject([
      { 'Schedule E line': '7', Expense: '10.00' },
      {
        'Schedule E line': '14',
        Vendor: "'=1+1",
        Asset: 'Furnace',
        Expense: '120.50',
      },
      { 'Schedule E line': '14', Expense: '-20.00' },
      { 'Schedule E line': '', Expense: '', Improvement: '4500.00' },
      { Expense: '', 'No receipt': '75.00', Notes: 'Cash job' },
      { 'Schedule E line': '7', Total: '10.00' },
      { 'Schedule E line': '14', Total: '100.50' },
      { Entry: 'Total expenses', Total: '110.50' },
      { Entry: 'Total improvements', Total: '4500.00' },
    ]);
  });

  test('stays open after a downgrade, and names who added a receipt', async () => {
    await newReceipt({});
    await owner.setPlan('free');
    expect(await csvOf(downloadLedger, { year: '2025' })).toContainEqual(
      expect.objectContaining({ Entry: 'Total expenses', Total: '10.00' }),
    );
    expect(await owner.list('receipt')).toMatchObject([
      { byName: owner.email },
    ]);
  });

  test('"all" is every property of the owner that the user can see', async () => {
    await newReceipt(
      { totalCents: 500 },
      await owner.newProperty({ name: 'Oak Avenue' }),
    );
    await newReceipt({});
    const member = await server.newUser();
    await owner.share(home, member, 'member');
    const totalsFor = async user =>
      (await csvOf(downloadLedger, { year: '2025', scope: 'all' }, user))
        .filter(one => one.Entry === 'Total expenses')
        .map(one => `${one.Property} ${one.Total}`);
    expect(await totalsFor(owner)).toEqual([
      'Maple Street 10.00',
      'Oak Avenue 5.00',
    ]);
    expect(await totalsFor(member)).toEqual(['Maple Street 10.00']);
  });
});

describe('dossier', () => {
  test('says "No match found" only after a check has succeeded', async () => {
    await owner.newAsset(home, { name: 'Furnace' });
    await owner.newAsset(home, { name: 'Roof', model: 'n/a' });
    expect(await csvOf(downloadDossier, { format: 'csv' })).toMatchObject([
      {
        'Recall status': 'Not checked',
        'Last recall check': 'Never',
        Age: 'Unknown',
      },
      { 'Recall status': 'Cannot be checked' },
    ]);

    await server.services.db.delete(recallFeed);
    await server.services.db.insert(recallFeed).values({
      publishedFrom: '2026-05-04',
      revision: '1',
      succeededAt: new Date('2026-05-04T12:00:00Z'),
    });
    expect(await csvOf(downloadDossier, { format: 'csv' })).toMatchObject([
      { 'Recall status': 'No match found', 'Last recall check': '2026-05-04' },
      { 'Recall status': 'Cannot be checked' },
    ]);
  });

  test('says that an old unit has no record, and leaves a retired one out', async () => {
    const old = { systemType: 'Furnace', installDate: '2010' };
    await owner.newAsset(home, old);
    await owner.newAsset(home, { ...old, retiredOn: '2020-01-01' });
    expect(await csvOf(downloadDossier, { format: 'csv' })).toMatchObject([
      {
        'Tasks with no record': expect.stringMatching(/filter/),
        'Last service': 'No record',
      },
    ]);
  });

  test('lists dismissed recalls and overdue tasks', async () => {
    const { id: assetId } = await owner.newAsset(home, {
      installDate: '2020-01-01',
    });
    const place = { propertyId: home.id, assetId };
    await owner.create('lifecycleTask', {
      ...place,
      title: 'Flush',
      intervalDays: 30,
      lastDoneAt: '2020-01-01',
    });
    await owner.create('lifecycleTask', {
      ...place,
      title: 'Replace',
      intervalDays: 36_500,
    });
    await writeForOwner(server.services, owner.id, async writer => {
      const now = writer.now.toISOString();
      writer.create('recall', owner.id, {
        ...place,
        id: randomUUID(),
        createdAt: now,
        updatedAt: now,
        byUserId: null,
        dismissed: true,
        recallNumber: '24001',
        title: 'Furnaces',
        date: '2024-01-04',
        hazard: 'Fire',
        remedy: 'Repair',
        url: null,
      });
    });
    expect(await csvOf(downloadDossier, { format: 'csv' })).toMatchObject([
      {
        'Recall status': 'May be affected',
        Recalls: '24001: Furnaces',
        'Overdue tasks': 'Flush (due 2020-01-31)',
      },
    ]);
    const { bytes } = await owner.send(downloadDossier, {
      query: { propertyId: home.id, format: 'pdf' },
    });
    expect(bytes.toString('latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
  });

  test('matches an asset that the last check passed over', async () => {
    await owner.newAsset(home, { brand: 'Brightwell', model: 'BW4500' });
    const { db } = server.services;
    const notice = {
      number: '25002',
      title: 'Brightwell Recalls Water Heaters Due to Fire Hazard',
      date: '2025-02-06',
      hazard: 'The thermostat can overheat.',
      remedy: 'Repair',
      url: null,
      names: ['brightwell'],
      models: ['BW4500'],
    };
    await db.insert(recallNotices).values({ number: notice.number, notice });
    await db.delete(recallFeed);
    await db.insert(recallFeed).values({
      publishedFrom: '2026-05-04',
      revision: '2',
      succeededAt: new Date(),
    });
    expect(await csvOf(downloadDossier, { format: 'csv' })).toMatchObject([
      { 'Recall status': 'May be affected' },
    ]);
  });
});

test("a place's sheet has its own equipment and tasks, and no notes", async () => {
  const furnace = {
    systemType: 'Furnace',
    installDate: '2010',
    notes: 'Key under mat',
  };
  await owner.newAsset(home, {
    ...furnace,
    place: 'Apt 2, attic',
    serial: 'HERE1',
  });
  await owner.newAsset(home, { place: 'Unit 20', serial: 'AWAY1' });
  await owner.newAsset(home, {
    place: 'Unit 2',
    serial: 'AWAY2',
    retiredOn: '2020-01-01',
  });
  const sheetOf = place =>
    owner.send(downloadPlace, { query: { propertyId: home.id, place } });
  const text = await textOf((await sheetOf('Unit 2')).bytes);
  expect(text).toMatch(/HERE1.*no record.*filter/s);
  expect(text).not.toMatch(/AWAY|under mat/);
  expect((await sheetOf('Unit 3')).status).toBe(404);
});
