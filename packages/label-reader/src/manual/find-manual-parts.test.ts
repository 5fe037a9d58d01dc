import '../../test/ocr-in-jest';

import { makeManual } from '../../test/make-manual';
import { scratchFolder } from '../../test/scratch';
import { prepareUpload } from '../upload/prepare-upload';
import { renderPreview } from '../upload/render-preview';

import { findManualParts } from './find-manual-parts';
import { readPages } from './read-pages';

const scratch = scratchFolder();
afterAll(scratch.remove);

async function find(content, model) {
  const pages = await readPages({
    path: scratch.save(await makeManual(content)),
  });
  return findManualParts({ pages: JSON.parse(JSON.stringify(pages)), model });
}
const numbers = ({ parts }) => parts.map(part => part.partNumber);

test('a manual gives its parts, filter size and intervals, each with its page', async () => {
  expect(await find()).toEqual({
    parts: [
      {
        partNumber: 'HS-40712',
        description: 'Hot surface igniter',
        kind: 'wear',
        page: 3,
      },
      {
        partNumber: 'FS-11802',
        description: 'Flame sensor',
        kind: 'wear',
        page: 3,
      },
      {
        partNumber: 'BM-55031',
        description: 'Blower motor',
        kind: 'critical',
        page: 3,
      },
      {
        partNumber: 'AF-16251',
        description: 'Air filter',
        kind: 'filter',
        page: 3,
      },
    ],
    filterSizes: [{ size: '16x25x1', page: 2 }],
    intervals: [
      {
        title: 'Replace air filter',
        intervalDays: 90,
        page: 2,
        quote: 'Replace the air filter every 90 days',
      },
      {
        title: 'Inspect burners',
        intervalDays: 365,
        page: 2,
        quote: expect.stringContaining('once a year'),
      },
    ],
  });
});

test("per-model columns give only the asset's own numbers", async () => {
  const content = [
    [
      'Replacement Parts',
      [
        ['Description', 'GF80-060', 'GF80-100'],
        ['Blower motor', 'BM-55031', 'BM-55077'],
        ['Gas valve', 'GV-20110', 'GV-20110'],
      ],
    ],
  ];
  expect(numbers(await find(content, 'GF80-100B'))).toEqual([
    'BM-55077',
    'GV-20110',
  ]);
  expect((await find(content)).parts.map(part => part.description)).toEqual([
    'Blower motor (for GF80-060)',
    'Gas valve',
    'Blower motor (for GF80-100)',
  ]);
});

test('a column of models picks the rows', async () => {
  const content = [
    [
      [
        ['Model', 'Part No.', 'Description'],
        ['WH40', '100109594', 'Anode rod'],
        ['WH50', '100109624', 'Anode rod'],
      ],
    ],
  ];
  expect(numbers(await find(content, 'WH50'))).toEqual(['100109624']);
});

test.each([
  ['Use a drain hose kit (Part #55001234) for tall pipes.', ['55001234']],
  [
    'Connect hose No. K481101, K481102 or K481107 to the tank.',
    ['K481101', 'K481102', 'K481107'],
  ],
  ['Replace the pad with P/N WP35.', ['WP35']],
  ['Fit a 0K55120 oil filter.', ['0K55120']],
  ['Door Reversal Kit\nPart Number W55078816', ['W55078816']],
  ['The replacement filter is model WFR1XD1.', ['WFR1XD1']],
  ['Spark plug: Acme BRX6ES', ['BRX6ES']],
  ['Wick number: Acme 41125, Best Heat BH-245.', ['41125', 'BH-245']],
  ['Replace the cam assembly (CO-206/402900).', ['CO-206', '402900']],
  ['Use replacement cartridge: QT9000P or QT9000PC', ['QT9000P', 'QT9000PC']],
  ['Order a new water filter, model XQWF.', ['XQWF']],
  ['Replace the water panel with Part No. 35.', ['35']],
  ['Use Champion RC14YC spark plug or equivalent.', ['RC14YC']],
  ['Check the spark plug.\nType: NGK BPR4ES or equivalent', ['BPR4ES']],
  ['Fit a spark plug (Acme part No. 66 132 01-S).', ['66 132 01-S']],
  [
    'Use kit #20464501NG (medium) or #20464502NG (large).',
    ['20464501NG', '20464502NG'],
  ],
  ['REPLACE THE FILTER WHEN DIRTY. FILTER MODEL SHOWN.', []],
  ['Use PVC pipe D1785 that meets ASTM standards.', []],
  ['Tighten the screw M8X16 and the fuse T3.15AL250V.', []],
  ['To order a drain hose, call us. Ask for Part Number 300196.', ['300196']],
  ['Above 2,000 feet, use kit HA-13.', ['HA-13']],
  ['Tank warranty. Part No. 7213999 (10/99)', []],
  ['For pump model SP5510X15, set switch SW1001 to on.', []],
  ['See the pump manual, part no. 5520-114.', []],
  ['Blower P/N 440-01-4021 Rev. C', []],
  [
    'The valve meets ANSI Z21.22 and needs a 120VAC switch. For a filter call 800-555-0142.',
    [],
  ],
])('prose: %s', async (sentence, expected) => {
  expect(numbers(await find([[sentence]]))).toEqual(expected);
});

test('pages are read in chunks, and a scan by OCR', async () => {
  const path = scratch.save(await makeManual());
  expect(await readPages({ path, from: 2, to: 9 })).toMatchObject([
    {
      page: 2,
      scanned: false,
      text: expect.stringContaining('pressure switch'),
    },
    { page: 3 },
  ]);
  const [cover, table, scan] = [
    scratch.newPath(),
    scratch.newPath(),
    scratch.newPath(),
  ];
  await renderPreview({ path, page: 1, maxEdge: 600, outPath: cover });
  await renderPreview({ path, page: 3, maxEdge: 2000, outPath: table });
  await prepareUpload({ paths: [cover, table], outPath: scan });
  const pages = await readPages({ path: scan, from: 2, to: 2 });
  expect(pages).toMatchObject([{ page: 2, scanned: true }]);
  expect(numbers(await findManualParts({ pages }))).toEqual([
    'HS-40712',
    'FS-11802',
    'BM-55031',
    'AF-16251',
  ]);
});

test('a PDF with a password is refused with that reason', async () => {
  const path = scratch.save(
    await makeManual([['Secret']], { userPassword: 'x' }),
  );
  await expect(readPages({ path })).rejects.toMatchObject({
    code: 'encrypted',
  });
});
