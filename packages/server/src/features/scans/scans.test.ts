import { randomUUID } from 'node:crypto';

import { mapValues, omit } from 'es-toolkit';
import sharp from 'sharp';

import { getAccount } from '@home-equipment/data/api/auth';
import { linkFiles, uploadFile } from '@home-equipment/data/api/files';
import {
  scanCloserPhoto,
  scanNameplate,
  scanSpot,
} from '@home-equipment/data/api/scans';

import { drawPlate } from '../../../../label-reader/test/draw-plate';
import { HOME, startTestServer } from '../../../test/harness';

let server, plate;
beforeAll(async () => {
  server = await startTestServer();
  plate = await drawPlate({
    brand: 'Rheem',
    model: 'XE50T06ST45U1',
    serial: 'Q231944712',
  });
});
afterEach(() => server.setDaysAhead(0));
afterAll(() => server.stop());

async function newHome(plan) {
  const user = await server.newUser({ plan });
  const property = await user.newProperty();
  const scan = (documentId, where = { position: HOME }) =>
    user.send(scanNameplate, { body: { documentId, ...where } });
  const usage = async () => (await user.call(getAccount)).owners[0].usage;
  return {
    user,
    property,
    scan,
    usage,
    scanNew: async (file = plate) => scan(await user.upload(property, file)),
  };
}

test('a scan costs one however often it is retried, and makes one AI asset', async () => {
  const { user, property, scan, usage } = await newHome();
  const photo = await user.upload(property, plate);
  expect(
    (await scan(photo, { position: { lat: HOME.lat + 0.003, lng: HOME.lng } }))
      .body.reason,
  ).toBe('away_from_home');
  const { scanId, fields } = (await scan(photo)).body;
  expect(fields.model.value).toBe('XE50T06ST45U1');
  expect((await scan(photo, { awayFromHome: true })).body.scanId).toBe(scanId);
  expect((await user.newAsset(property, { scanId })).aiAsset).toBe(true);
  expect(
    (await user.newAsset(property, { scanId, aiAsset: true })).aiAsset,
  ).toBe(false);
  expect(await usage()).toMatchObject({ scans: 1, aiAssets: 1 });
});

test('a rough position counts as far as its accuracy reaches', async () => {
  const { user, property, scan } = await newHome();
  const photo = await user.upload(property, plate);
  const from = accuracyMeters =>
    scan(photo, {
      position: { ...HOME, lat: HOME.lat + 0.02, accuracyMeters },
    });
  expect((await from(1000)).body.reason).toBe('away_from_home');
  expect((await from(3000)).status).toBe(200);
});

test("pointing and three closer photos are free, but only on one's own unsaved scan", async () => {
  const { user, property, scan, usage } = await newHome();
  const documentId = await user.upload(property, plate);
  const { scanId: id, fields } = (await scan(documentId)).body;
  const point = (photo, by = user) =>
    by.send(scanSpot, {
      params: { id },
      body: { documentId: photo, field: 'serial', box: fields.serial.box },
    });
  const earlier = mapValues(fields, field => omit(field, ['strip']));
  const addCloser = photo =>
    user.send(scanCloserPhoto, {
      params: { id },
      body: { documentId: photo, earlier },
    });
  expect((await point(documentId)).body.reading.value).toBe('Q231944712');

  const closer = [];
  for (const width of [1000, 990, 980, 970])
    closer.push(
      await user.upload(property, await sharp(plate).resize(width).toBuffer()),
    );
  expect((await point(closer[0])).status).toBe(404);
  const answers = await Promise.all(closer.map(addCloser));
  expect(answers.map(({ status }) => status).sort()).toEqual([
    200, 200, 200, 409,
  ]);
  const taken = closer[answers.findIndex(({ status }) => status === 200)];
  expect((await addCloser(taken)).body.fromThisPhoto).toContain('serial');
  expect((await point(taken)).body.reading.value).toBe('Q231944712');
  expect((await scan(taken)).body.scanId).toBe(id);
  expect((await usage()).scans).toBe(1);

  const stranger = await newHome();
  const theirs = await stranger.user.upload(stranger.property, plate);
  expect((await point(theirs, stranger.user)).status).toBe(404);
  await user.newAsset(property, { scanId: id });
  expect((await point(documentId)).body.reason).toBe('scan_used');
  expect((await addCloser(taken)).body.reason).toBe('scan_used');
});

test('the limits hold under parallel requests', async () => {
  const { user, property, scan, scanNew, usage } = await newHome();
  const answers = await Promise.all(
    Array.from({ length: 12 }, () => scanNew()),
  );
  expect(answers.filter(({ status }) => status === 402)).toHaveLength(2);
  await Promise.all(
    answers.map(({ body }) => user.newAsset(property, { scanId: body.scanId })),
  );
  expect(await usage()).toMatchObject({ scans: 10, aiAssets: 3 });
  expect((await scanNew()).body.reason).toBe('ai_assets_full');

  // An AI asset's own plate needs no slot, so only the scans are lacking.
  const [documentId, assets] = [
    await user.upload(property, plate),
    await user.list('asset'),
  ];
  const reasonFor = async aiAsset => {
    const assetId = assets.find(one => one.aiAsset === aiAsset).id;
    return (await scan(documentId, { position: HOME, assetId })).body.reason;
  };
  expect(await reasonFor(true)).toBe('scans_used');
  expect(await reasonFor(false)).toBe('ai_assets_full');
});

test('the trial ends after 30 days, and a paid allowance renews', async () => {
  const [free, pro] = [await newHome(), await newHome('pro')];
  await pro.scanNew();
  server.setDaysAhead(32);
  expect(await free.scanNew()).toMatchObject({
    status: 402,
    body: { reason: 'trial_ended' },
  });
  expect((await pro.usage()).scans).toBe(0);
});

test('a corrupt, oversized, non-image or blank upload gets a clear error and costs no scan', async () => {
  const { user, property, scanNew, usage } = await newHome();
  const query = { propertyId: property.id, documentId: randomUUID() };
  const reasonFor = async file =>
    (await user.send(uploadFile, { query, files: [file] })).body.reason;
  expect(await reasonFor(Buffer.from('<html>not a photo</html>'))).toBe(
    'unsupported',
  );
  expect(await reasonFor(plate.subarray(0, plate.length / 2))).toBe('corrupt');
  expect(
    await reasonFor(Buffer.concat([plate, Buffer.alloc(31 * 2 ** 20)])),
  ).toBe('too_large');
  const blank = await sharp({
    create: { width: 800, height: 600, channels: 3, background: 'grey' },
  })
    .jpeg()
    .toBuffer();
  expect((await scanNew(blank)).body.reason).toBe('no_plate');
  expect((await usage()).scans).toBe(0);
});

test('identical bytes are stored once, download by signed link, and go with their last use', async () => {
  const { user, property } = await newHome();
  const [first, second] = [
    await user.newDocument(property, plate),
    await user.newDocument(property, plate),
  ];
  expect(await server.storedKeys(user)).toEqual([first.fileKey]);
  await user.remove('document', first.id);
  const { links } = await user.call(linkFiles, {
    body: { documentIds: [second.id], variant: 'thumbnail' },
  });
  const download = await fetch(server.url + links[second.id]);
  expect(download.headers.get('content-disposition')).toMatch(/^attachment/);
  expect(
    (await sharp(Buffer.from(await download.arrayBuffer())).metadata()).width,
  ).toBe(240);
  server.setDaysAhead(1);
  expect((await fetch(server.url + links[second.id])).status).toBe(403);
  await user.remove('document', second.id);
  expect(await server.storedKeys(user)).toEqual([]);
});
