import '../../test/ocr-in-jest';

import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

import { nameplateReading } from '@home-equipment/data/readings';
import { plainCode } from '@home-equipment/data/words';

import { drawPlate } from '../../test/draw-plate';
import { drawHvacPlate } from '../../test/hvac-plates';
import { lettering } from '../../test/lettering';

import { readNameplate } from './read-nameplate';

const folder = await mkdtemp(join(tmpdir(), 'plates-'));
afterAll(() => rm(folder, { recursive: true }));

async function read(bytes: Uint8Array) {
  const path = join(folder, 'upload');
  await writeFile(path, bytes);
  return readNameplate({ path, strips: true });
}

const plate = await drawPlate({
  brand: 'Carrier',
  model: '58STA090-14',
  serial: '2319A12345',
  type: 'GAS FURNACE',
  date: '06/2019',
  capacity: '88,000 BTU/HR',
});
const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'tan' } });

test('a good plate needs no typing', async () => {
  const reading = nameplateReading.parse(await read(plate));
  expect(Object.values(reading).map(field => field.value)).toEqual([
    'Carrier',
    '58STA090-14',
    '2319A12345',
    '2019-06',
    '88,000 BTU/h',
    'Furnace',
    'hvac',
  ]);
  expect(
    Math.min(...Object.values(reading).map(field => field.confidence)),
  ).toBeGreaterThanOrEqual(0.6);
  expect(reading.mfgDate.source).toBe('printed');
  expect(reading.model.strip).toMatch(/^data:image\/jpeg;base64,/);
  expect(reading.model.box!.x).toBeCloseTo(0.31, 1);
  expect(reading.model.box!.y).toBeCloseTo(0.4, 1);
});

test.each([
  ['a PNG with transparency', () => sharp(plate).ensureAlpha(0.9).png()],
  ['a 16-bit grey PNG', () => sharp(plate).toColourspace('grey16').png()],
  ['a WebP upside down', () => sharp(plate).rotate(180).webp()],
  ['a CMYK JPEG', () => sharp(plate).toColourspace('cmyk').jpeg()],
  [
    'a mirrored JPEG that EXIF puts right',
    () => sharp(plate).flop().withMetadata({ orientation: 2 }),
  ],
  [
    'a plate that is too small in the frame for a glance',
    async () =>
      blank(4000, 3000)
        .composite([{ input: await sharp(plate).resize(400).toBuffer() }])
        .jpeg(),
  ],
])('reads %s', async (_, make) => {
  const { model, serial } = await read(await (await make()).toBuffer());
  expect([model.value, serial.value]).toEqual(['58STA090-14', '2319A12345']);
});

test('reads a HEIC photo that lies on its side', async () => {
  const { serial } = await read(
    await readFile(new URL('../../test/sideways-plate.heic', import.meta.url)),
  );
  expect(serial.value).toBe('2319A12345');
});

test.each([0, 1, 2, 3, 4, 5])('reads synthetic HVAC plate %i', async seed => {
  const { photo, brand, model, serial } = await drawHvacPlate(seed);
  const reading = await read(photo);
  expect([
    reading.brand.value,
    plainCode(reading.model.value!),
    reading.serial.value,
  ]).toEqual([brand, plainCode(model), serial]);
});

const notice = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="400">${lettering('Garden party', 40, 150, 80)}${lettering('Saturday at noon', 40, 300, 40)}</svg>`;

test.each([
  ['a bare wall', () => blank(800, 600)],
  ['one pixel', () => blank(1, 1)],
  ['a sliver', () => blank(6000, 2)],
  ['a notice', () => sharp(Buffer.from(notice))],
])('finds no plate in %s', async (_, make) => {
  const reading = await read(await make().png().toBuffer());
  expect(Object.values(reading).filter(field => field.value !== null)).toEqual(
    [],
  );
});

test.each([
  ['an empty file', 'corrupt', () => Buffer.alloc(0)],
  ['half a photo', 'corrupt', () => plate.subarray(0, plate.length / 2)],
  ['text', 'unsupported', () => Buffer.from('brand,model')],
  ['a drawing', 'unsupported', () => Buffer.from(notice)],
  ['31 MB', 'too_large', () => Buffer.alloc(31 * 2 ** 20)],
  [
    '121 megapixels',
    'too_large',
    () => blank(11_000, 11_000).jpeg({ optimiseCoding: false }).toBuffer(),
  ],
])('refuses %s as %s', async (_, code, make) => {
  await expect(read(await make())).rejects.toMatchObject({ code });
});
