import { createHash } from 'node:crypto';
import { existsSync, readFileSync, truncateSync } from 'node:fs';

import sharp from 'sharp';

import { LIMITS } from '@home-equipment/data/limits';

import { makeManual } from '../../test/make-manual';
import { scratchFolder } from '../../test/scratch';

import { prepareUpload } from './prepare-upload';
import { renderPreview } from './render-preview';

const scratch = scratchFolder();
afterAll(scratch.remove);

const XMP =
  '<x:xmpmeta xmlns:x="adobe:ns:meta/"><exif:GPSLatitude>51,30N</exif:GPSLatitude></x:xmpmeta>';

/** White, with a red top left quarter, and a location in both EXIF and XMP. */
function photo(format, orientation = 1, options = {}) {
  const svg =
    '<svg width="300" height="200"><rect width="300" height="200" fill="white"/><rect width="150" height="100" fill="red"/></svg>';
  return sharp(Buffer.from(svg))
    .withMetadata({ orientation })
    .withExifMerge({
      IFD3: { GPSLatitude: '51/1 30/1 0/1', GPSMapDatum: 'GPS-DATUM' },
    })
    .withXmp(XMP)
    .toFormat(format, options)
    .toBuffer();
}

async function prepare(...files) {
  const outPath = scratch.newPath();
  const result = await prepareUpload({
    paths: files.map(scratch.save),
    outPath,
  });
  return { ...result, outPath, bytes: readFileSync(outPath) };
}

async function redQuarter(image) {
  const green = await sharp(image, { autoOrient: true })
    .resize(2, 2, { fit: 'fill' })
    .extractChannel('green')
    .raw()
    .toBuffer();
  return green.indexOf(Math.min(...green));
}

async function preview(path, page) {
  const outPath = scratch.newPath();
  return {
    ...(await renderPreview({ path, page, maxEdge: 150, outPath })),
    outPath,
  };
}

describe.each(['jpeg', 'png', 'webp'])('a %s photo', format => {
  test.each([1, 6])(
    'with orientation %i loses its location and stays upright',
    async orientation => {
      const original = await photo(format, orientation);
      expect(original.includes('GPS-DATUM')).toBe(true);
      const kept = await prepare(
        Buffer.concat([original, Buffer.from('ftypmp42 GPS +51.5-0.1')]),
      );
      expect(kept.bytes.includes('GPS')).toBe(false);
      expect((await sharp(kept.bytes).metadata()).xmp).toBeUndefined();
      expect(await redQuarter(kept.bytes)).toBe(await redQuarter(original));
      expect(kept).toMatchObject({
        mime: `image/${format}`,
        width: orientation === 1 ? 300 : 200,
        size: kept.bytes.length,
        sha256: createHash('sha256').update(kept.bytes).digest('hex'),
      });
      expect((await prepare(original)).sha256).toBe(kept.sha256);
    },
  );

  test('is refused when cut short', async () => {
    const original = await photo(format);
    const end = format === 'webp' ? original.indexOf('EXIF') - 20 : -40;
    await expect(prepare(original.subarray(0, end))).rejects.toMatchObject({
      code: 'corrupt',
    });
  });
});

test.each([false, true])(
  "a JPEG's pixels do not change (progressive: %s)",
  async progressive => {
    const original = await photo('jpeg', 3, { progressive });
    const { bytes } = await prepare(original);
    expect(
      (await sharp(bytes).raw().toBuffer()).equals(
        await sharp(original).raw().toBuffer(),
      ),
    ).toBe(true);
  },
);

test('several photos make one PDF, each page upright', async () => {
  const photos = await Promise.all([
    ...[1, 2, 3, 4, 5, 6, 7, 8].map(turn => photo('jpeg', turn)),
    photo('webp', 6),
  ]);
  const kept = await prepare(...photos);
  expect(kept).toMatchObject({ mime: 'application/pdf', pageCount: 9 });
  expect(kept.bytes.includes('GPS')).toBe(false);
  expect((await prepare(...photos)).sha256).toBe(kept.sha256);
  for (const [i, original] of photos.entries()) {
    const page = await preview(kept.outPath, i + 1);
    expect([page.width, await redQuarter(page.outPath)]).toEqual([
      i < 4 ? 150 : 100,
      await redQuarter(original),
    ]);
  }
  await expect(preview(kept.outPath, 10)).rejects.toThrow('Page 10');
});

test('a bad photo among several leaves no file', async () => {
  const outPath = scratch.newPath();
  const paths = [await photo('jpeg'), 'text'].map(scratch.save);
  await expect(prepareUpload({ paths, outPath })).rejects.toMatchObject({
    code: 'unsupported',
  });
  expect(existsSync(outPath)).toBe(false);
});

test('a PDF is kept byte for byte, also when encrypted or damaged', async () => {
  const whole = await makeManual();
  for (const [pdf, pageCount, problem] of [
    [whole, 3, null],
    [await makeManual([['Secret']], { userPassword: 'x' }), null, 'encrypted'],
    [whole.subarray(0, 400), null, 'damaged'],
  ]) {
    const kept = await prepare(pdf);
    expect(kept).toMatchObject({ mime: 'application/pdf', pageCount, problem });
    expect(kept.bytes.equals(pdf)).toBe(true);
  }
});

test('other content, and input past a limit, is refused with the cause', async () => {
  await expect(prepare('<svg width="9" height="9"/>')).rejects.toThrow(
    'cannot be kept',
  );
  await expect(prepare('')).rejects.toThrow('empty');
  await expect(
    prepare(await makeManual(), await photo('jpeg')),
  ).rejects.toThrow('Only photos');
  await expect(
    prepare(await makeManual(Array(LIMITS.documentPages + 1).fill([]))),
  ).rejects.toThrow('1501 pages');
  const huge = scratch.save('%PDF-1.4');
  truncateSync(huge, LIMITS.documentBytes + 1);
  await expect(
    prepareUpload({ paths: [huge], outPath: scratch.newPath() }),
  ).rejects.toThrow('100 MB');
});

test("a photo's preview is upright and within the size asked for", async () => {
  const original = await photo('jpeg', 6);
  const small = await preview(scratch.save(original), 1);
  expect(small).toMatchObject({ width: 100, height: 150 });
  expect(await redQuarter(small.outPath)).toBe(await redQuarter(original));
});
