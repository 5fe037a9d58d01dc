import '../../test/ocr-in-jest';

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

import { platePhoto } from '@home-equipment/data/readings';

import { drawPlate } from '../../test/draw-plate';

import { mergeField } from './merge-readings';
import { scanNameplate } from './read-nameplate';
import { readPlateSpot } from './read-spot';

const folder = await mkdtemp(join(tmpdir(), 'plates-'));
afterAll(() => rm(folder, { recursive: true }));

let count = 0;
async function saved(photo) {
  const path = join(folder, `${count++}.jpg`);
  await photo.toFile(path);
  return path;
}

const plate = await drawPlate({
  brand: 'Goodman',
  model: 'GMSS960803BN',
  serial: '1906123456',
  type: 'GAS FURNACE',
  date: '07/2019',
  capacity: '80,000 BTU/HR',
});
const level = await saved(sharp(plate));
const tapAt = (x, y) => ({ x: x / 1024, y: y / 704, width: 0, height: 0 });

describe('pointing at a photo', () => {
  test.each([
    ['model', tapAt(480, 296), 'GMSS960803BN'],
    ['model', tapAt(140, 296), 'GMSS960803BN'],
    ['serial', tapAt(450, 380), '1906123456'],
    ['model', tapAt(450, 370), '1906123456'],
    ['brand', tapAt(200, 125), 'Goodman'],
    ['mfgDate', tapAt(360, 440), '2019-07'],
    ['capacity', tapAt(380, 512), '80,000 BTU/h'],
    ['systemType', tapAt(200, 206), 'Furnace'],
    ['serial', tapAt(850, 130), null],
  ])('reads the %s at %j', async (field, box, value) => {
    const { reading } = await readPlateSpot({
      path: level,
      field,
      box,
      systemType: 'furnace',
    });
    expect(reading.value).toBe(value);
  });

  test('reads only what a box holds', async () => {
    const { box } = (await scanNameplate({ path: level })).fields.serial;
    const { reading } = await readPlateSpot({
      path: level,
      field: 'serial',
      box: { ...box, width: box.width * 0.6 },
    });
    expect(reading.value).toBe('190612');
  });
});

test('finds a sideways plate in a wide frame, and reads a line of it again', async () => {
  const wall = { width: 3000, height: 2400, channels: 3, background: 'tan' };
  const input = await sharp(plate).rotate(90).toBuffer();
  const path = await saved(
    sharp({ create: wall }).composite([{ input, left: 1500, top: 600 }]),
  );
  const photo = platePhoto.parse((await scanNameplate({ path })).photo);
  expect(photo).toMatchObject({ turn: 270, aspect: expect.closeTo(1.25) });
  const { x, y, width, height } = photo.plate;
  expect([x, y, x + width, y + height]).toEqual(
    [0.51, 0.27, 0.72, 0.53].map(edge => expect.closeTo(edge, 1)),
  );
  const { box } = photo.lines.find(({ text }) => text?.includes('GMSS'));
  const { reading } = await readPlateSpot({ path, field: 'model', box });
  expect(reading.value).toBe('GMSS960803BN');
});

test.each([
  ['small', () => sharp(plate).resize(140)],
  ['blurred', () => sharp(plate).blur(6.5)],
  [undefined, () => sharp(plate)],
])('says that print is %s', async (problem, make) => {
  const { photo } = await scanNameplate({ path: await saved(make()) });
  expect(photo.problem).toBe(problem);
});

test('a close-up of the serial joins the earlier photo, whose brand dates it', async () => {
  const part = (top, height) =>
    saved(sharp(plate).extract({ left: 60, top, width: 800, height }));
  const { fields: earlier } = await scanNameplate({
    path: await part(60, 270),
  });
  const { fields, fromThisPhoto } = await scanNameplate({
    path: await part(330, 75),
    earlier,
  });
  expect(earlier.serial.value).toBeNull();
  expect(Object.values(fields).map(({ value }) => value)).toEqual([
    'Goodman',
    'GMSS960803BN',
    '1906123456',
    '2019-06',
    '80,000 BTU/h',
    'Furnace',
    'hvac',
  ]);
  expect(fromThisPhoto).toContain('serial');
  expect(fromThisPhoto).not.toContain('model');
});

test.each([
  [0.3, 0.9, { value: 'B', confidence: 0.9 }],
  [0.9, 0.3, { value: 'A', confidence: 0.9 }],
  [0.9, 0.9, { value: 'B', confidence: 0.55, alternatives: ['A'] }],
])('two photos that differ, at %d and %d, give %j', (first, second, merged) => {
  expect(
    mergeField(
      { value: 'A', confidence: first },
      { value: 'B', confidence: second },
    ),
  ).toMatchObject(merged);
});
