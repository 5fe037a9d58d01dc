import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import sharp from 'sharp';

import { damaged, FUZZ_TIMEOUT, promptly, runs } from '../../../Data/test/fuzz';
import { makeEmail, makeTiff } from '../test/awkward-files';
import { drawPartLabel } from '../test/draw-part-label';
import { makeManual } from '../test/make-manual';
import { scratchFolder } from '../test/scratch';

import { createReaderPool } from './pool/reader-pool';
import { stripJpeg, stripPng, stripWebp } from './upload/strip-metadata';

const REFUSALS = [
  'unsupported',
  'corrupt',
  'encrypted',
  'too_large',
  'unreadable',
];
const scratch = scratchFolder();
const pool = createReaderPool({ workers: 1, threads: 1, timeoutMs: 100_000 });
afterAll(async () => {
  await pool.close();
  scratch.remove();
});

const photo = async (format, width = 120, height = 75) =>
  sharp(await drawPartLabel({ maker: 'Acme', partNumber: 'AF-1625' }))
    .resize(width, height, { fit: 'fill' })
    .withExif({ IFD0: { ImageDescription: 'Basement' } })
    .toFormat(format)
    .toBuffer();

const FILES = {
  jpeg: await photo('jpeg'),
  png: await photo('png'),
  webp: await photo('webp'),
  heic: readFileSync(new URL('../test/sideways-plate.heic', import.meta.url)),
  pdf: await makeManual(),
  email: makeEmail('<table><tr><td>Total<td>42.50</table>', await photo('png')),
  tiff: makeTiff([40, 200]),
};

const READERS = ['readNameplate', 'readReceipt', 'readPartLabel', 'readPages'];

async function expectReadOrRefused(bytes, tasks) {
  const [path, outPath] = [scratch.save(bytes), scratch.newPath()];
  const input = {
    path,
    paths: [path],
    outPath,
    maxEdge: 100,
    today: '2026-06-01',
    strips: true,
  };
  for (const task of tasks) {
    const error = await pool.run(task, input).then(
      () => null,
      refusal => refusal,
    );
    if (error && !REFUSALS.includes(error.code))
      throw new Error(`${task}: ${error.code}`, { cause: error });
  }
}

test.each(Object.keys(FILES))(
  'a damaged %s file is read or refused, and no process fails',
  async format => {
    await fc.assert(
      fc.asyncProperty(
        fc.noShrink(damaged(FILES[format])),
        fc.constantFrom(...READERS),
        (bytes, reader) =>
          expectReadOrRefused(bytes, [
            'prepareUpload',
            'renderPreview',
            reader,
          ]),
      ),
      runs(4),
    );
  },
  FUZZ_TIMEOUT,
);

test(
  'a photo of any shape is read',
  async () => {
    const side = fc.constantFrom(1, 2, 7, 33, 400, 9000);
    await fc.assert(
      fc.asyncProperty(
        side,
        side,
        fc.constantFrom(...READERS),
        async (width, height, reader) => {
          fc.pre(width * height < 1e6);
          await expectReadOrRefused(await photo('png', width, height), [
            'renderPreview',
            reader,
          ]);
        },
      ),
      { ...runs(4), examples: [[1, 1, 'readReceipt']] },
    );
  },
  FUZZ_TIMEOUT,
);

test.each([
  ['jpeg', stripJpeg],
  ['png', stripPng],
  ['webp', stripWebp],
])(
  'stripping a damaged %s file ends, and adds nothing',
  (format, strip) => {
    fc.assert(
      fc.property(damaged(FILES[format]), bytes => {
        const stripped = promptly(() => strip(bytes, 1));
        expect(stripped?.length ?? 0).toBeLessThanOrEqual(bytes.length);
      }),
      runs(200),
    );
  },
  FUZZ_TIMEOUT,
);

test("a decoder's complaints stay out of a command's output", () => {
  const { stdout } = spawnSync(
    process.execPath,
    [
      'bin/home-equipment.js',
      'read-plate',
      scratch.save(FILES.heic.subarray(0, -50)),
    ],
    { encoding: 'utf8' },
  );
  expect(JSON.parse(stdout).error).toMatch(/damaged/);
});
