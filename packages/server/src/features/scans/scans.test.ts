import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { getAccount } from '@home-equipment/data/api/auth';
import { linkFiles, uploadFile } from '@home-equipment/data/api/files';
import { scanNameplate } from '@home-equipment/data/api/scans';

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

test('the limits hold under parallel requests', async () => {
  const { user, property, scanNew, usage } = await newHome();
  const answers = await Promise.all(
    Array.from({ length: 12 }, () => scanNew()),
  );
  expect(answers.filter(({ status }) => status === 402)).toHaveLength(2);
  await Promise.all(
    answers.map(({ body }) => user.newAsset(property, { scanId: body.scanId })),
  );
  expect(await usage()).toMatchObject({ scans: 10, aiAssets: 3 });
  expect((await scanNew()).body.reason).toBe('ai_assets_full');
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
