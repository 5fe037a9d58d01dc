import { jest } from '@jest/globals';
import { strFromU8, unzipSync } from 'fflate';

import { downloadDossier } from '@home-equipment/data/api/fleet';
import {
  assetRecordPdf,
  passportPdf,
  passportZip,
  serviceLogCsv,
} from '@home-equipment/data/api/reports';
import { scanReceipt } from '@home-equipment/data/api/scans';
import { ReaderError } from '@home-equipment/label-reader';

import { drawReceipt } from '../../../../label-reader/test/draw-receipt';
import { startTestServer } from '../../../test/harness';
import { pagesOf, textOf } from '../../../test/pdf-text';

let server, owner, home, furnace, photo;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.newUser({ plan: 'fleet' });
  home = await owner.newProperty();
  furnace = await owner.newAsset(home, {
    name: 'Котёл',
    systemType: 'Furnace',
  });
  photo = await drawReceipt({
    vendor: 'MILLER HARDWARE',
    date: '03/14/2025',
    total: 4250,
  });
  const place = { propertyId: home.id, assetId: furnace.id };
  await owner.create('part', {
    ...place,
    kind: 'wear',
    description: 'Igniter',
    partNumber: 'IG-100',
    origin: 'typed',
  });
  const entry = await owner.create('serviceEntry', {
    ...place,
    date: '2025-03-14',
    description: '=Replaced igniter',
  });
  const file = await owner.newDocument(home, photo, {
    ...place,
    kind: 'receipt',
  });
  await owner.create('receipt', {
    ...place,
    documentId: file.id,
    serviceEntryId: entry.id,
    vendor: 'Miller Hardware',
    date: '2025-03-14',
    totalCents: 4250,
  });
}, 120_000);
afterAll(() => server.stop());

test('the record and the passport hold the history and the receipt', async () => {
  for (const [endpoint, { id }] of [
    [assetRecordPdf, furnace],
    [passportPdf, home],
  ]) {
    const { bytes } = await owner.send(endpoint, { params: { id } });
    const text = await textOf(bytes);
    expect(text).toContain('Котёл');
    expect(text).toMatch(/IG-100\s+Typed/);
    expect(text).toContain('Replaced igniter');
    expect(text).toMatch(/Total\s+\$42\.50/);
    expect(bytes.includes('/DCTDecode')).toBe(true);
  }
}, 120_000);

test('pages are numbered, also inside a long note, and short records share one', async () => {
  const house = await owner.newProperty();
  const notes = `${'line\n'.repeat(90)}The end`;
  for (const name of ['A', 'B', 'C', 'D', 'E', 'F'])
    await owner.newAsset(house, { name, module: 'other', systemType: '' });
  const long = await owner.newAsset(home, { notes });
  const [passport, record] = await Promise.all(
    [
      [passportPdf, house],
      [assetRecordPdf, long],
    ].map(async ([endpoint, { id }]) =>
      pagesOf((await owner.send(endpoint, { params: { id } })).bytes),
    ),
  );
  for (const pages of [passport, record])
    pages.forEach((text, index) => expect(text).toContain(`Page ${index + 1}`));
  expect(passport.length).toBeLessThanOrEqual(3);
  expect(passport.join()).not.toContain('Type');
  expect(record.join().match(/line/g)).toHaveLength(90);
  expect(record.at(-1)).toContain('The end');
}, 120_000);

test('the dossier names the properties that it counts but has no assets for', async () => {
  await owner.newProperty({ name: 'Bare Lot' });
  const query = { propertyId: home.id, scope: 'all', format: 'pdf' };
  const { bytes } = await owner.send(downloadDossier, { query });
  expect(await textOf(bytes)).toMatch(/With no assets recorded\s+Bare Lot/);
}, 120_000);

test("the log's text stays text in a spreadsheet", async () => {
  const { bytes } = await owner.send(serviceLogCsv, {
    params: { id: furnace.id },
  });
  expect(bytes.toString()).toContain("2025-03-14,'=Replaced igniter,42.50,");
}, 120_000);

test("an employee's copy has no one else's receipts, and a stranger gets none", async () => {
  const other = await server.newUser();
  const params = { id: home.id };
  expect((await other.send(passportPdf, { params })).status).toBe(404);
  await owner.share(home, other, 'employee');
  const { bytes } = await other.send(passportPdf, { params });
  const text = await textOf(bytes);
  expect(text).toContain('Replaced igniter');
  expect(text).not.toMatch(/Miller|42\.50/);
  expect(text).toContain('receipts that others added are left out');
  expect(bytes.includes('/DCTDecode')).toBe(false);
}, 120_000);

test('a receipt is read on Fleet only, with a suggested asset and category', async () => {
  const body = { documentId: await owner.upload(home, photo) };
  expect(await owner.call(scanReceipt, { body })).toMatchObject({
    fields: { date: { value: '2025-03-14' }, total: { value: 4250 } },
    suggested: { assetId: furnace.id, taxCategory: 'supplies' },
  });

  const pro = await server.newUser({ plan: 'pro' });
  const documentId = await pro.upload(await pro.newProperty(), photo);
  const refused = await pro.send(scanReceipt, { body: { documentId } });
  expect(refused.status).toBe(402);
}, 120_000);

test('a report whose pictures cannot be made just now fails, and is whole at the next try', async () => {
  const house = await owner.newProperty();
  const plate = await owner.newDocument(
    house,
    await drawReceipt({ vendor: 'PLATE', date: '03/15/2025', total: 100 }),
  );
  await owner.newAsset(house, { nameplatePhotoId: plate.id });
  const busy = server.servers.map(({ services }) =>
    jest
      .spyOn(services.reader, 'run')
      .mockRejectedValue(
        new ReaderError('busy', 'Busy.', { retryAfterSeconds: 3 }),
      ),
  );
  const params = { id: house.id };
  const refused = await owner.send(passportPdf, { params });
  for (const spy of busy) spy.mockRestore();
  expect(refused).toMatchObject({ status: 503, body: { reason: 'busy' } });
  const { bytes } = await owner.send(passportPdf, { params });
  expect(bytes.includes('/DCTDecode')).toBe(true);
});

test('letters that the font lacks are marked, and the mark is explained', async () => {
  const asset = await owner.newAsset(home, {
    name: 'Boiler 热水器',
    place: 'रसोई घर, ห้องครัว',
    notes: 'Leaks 🚰 badly',
  });
  const { bytes } = await owner.send(assetRecordPdf, {
    params: { id: asset.id },
  });
  const text = await textOf(bytes);
  expect(text).toContain('Boiler [text left out]');
  expect(text).toMatch(/Place \[text left out\]\s+Age/);
  expect(text).toContain('Leaks [text left out] badly');
  expect(text).toContain('stands for letters or emoji');
});

test("a buyer's passport has the schedule, past equipment and manuals, and money only where asked for", async () => {
  const house = await owner.newProperty();
  const propertyId = house.id;
  const heater = { name: 'Heater', systemType: 'Gas water heater' };
  const old = await owner.newAsset(house, {
    ...heater,
    retiredOn: '2025-06-01',
  });
  const bought = {
    priceCents: 89900,
    seller: 'Depot',
    laborWarrantyEndDate: '2150-01-01',
  };
  const units = [
    old,
    await owner.newAsset(house, { ...heater, ...bought }),
    await owner.newAsset(house, heater),
  ];
  for (const { id: assetId } of units)
    await owner.newDocument(house, photo, {
      assetId,
      kind: 'manual',
      title: '../Guide',
    });
  const on = { propertyId, assetId: units[1].id };
  await owner.create('document', { ...on, kind: 'manual', title: 'Unsent' });
  const slip = await owner.newDocument(house, photo, {
    ...on,
    kind: 'receipt',
    title: 'Slip',
  });
  await owner.update('asset', on.assetId, { warrantyDocumentId: slip.id });
  const partner = await owner.create('partner', { name: 'Gone Plumbing' });
  const date = '2025-07-01';
  await owner.create('serviceEntry', {
    ...on,
    date,
    description: 'Flushed',
    costCents: 12345,
    partnerId: partner.id,
  });
  await owner.create('receipt', {
    ...on,
    date,
    vendor: 'Miller',
    totalCents: 4250,
    documentId: slip.id,
  });
  await owner.remove('partner', partner.id);

  async function archive(query) {
    const params = { id: propertyId };
    const files = unzipSync(
      (await owner.send(passportZip, { params, query })).bytes,
    );
    return { files, text: await textOf(files['Home passport.pdf']) };
  }
  const { files, text } = await archive({ costs: 'false', receipts: 'false' });
  expect(Object.keys(files).sort()).toEqual([
    'Home passport.pdf',
    'Manuals/Heater (2)/Guide.jpg',
    'Manuals/Heater/Guide.jpg',
    'missing-files.txt',
  ]);
  expect(strFromU8(files['missing-files.txt'])).toContain('Unsent');
  expect(text).toMatch(/Past equipment.*Jun 1, 2025.*Upkeep schedule/s);
  expect(text).toMatch(/Flushed\s+Gone Plumbing/);
  expect(text).toMatch(/From Depot\s+Labor warranty\s+Until Jan 1, 2150/);
  expect(text).not.toMatch(/\$|Miller|left out/);

  const whole = await archive({});
  expect(whole.text).toMatch(/\$899\.00 from Depot.*\$123\.45.*Miller/s);
  expect(Object.keys(whole.files).join()).toContain('Slip.jpg');
}, 120_000);
