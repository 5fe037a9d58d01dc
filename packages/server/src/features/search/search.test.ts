import { eq, gt } from 'drizzle-orm';

import { searchDocuments } from '@home-equipment/data/api/search';

import { drawPlate } from '../../../../label-reader/test/draw-plate';
import { makeManual } from '../../../../label-reader/test/make-manual';
import { startTestServer } from '../../../test/harness';

import { indexForATurn } from './indexing';
import { isIndexed, loadPages } from './pages';
import { filePages, indexedFiles } from './tables';

const SLOW = 120_000;
const PAGES = Array.from({ length: 30 }, (_, at) => [`Chapter ${at + 1}`]);
PAGES[24] = [
  'General advice. '.repeat(30),
  'Replace the filter/drier (part KH-43072) whenever the batteries are changed.',
];
PAGES[3] = ['Error E-24: clear the con-', 'densate trap of the Réfrigérateur.'];
PAGES[4] = ['Charge with R-410A. Válvula WR57X10032 needs maintenance.'];
PAGES[5] = ['Heat pumps'];
PAGES[6] = ['Heating'];
PAGES[7] = ['Heating checks. Heating faults. Heating parts.'];

let server, owner, home, unit, manual;

async function addIndexed(file, fields) {
  const document = await owner.newDocument(home, file, fields);
  while (!(await isIndexed(server.services.db, document.fileKey)))
    await new Promise(wake => setTimeout(wake, 50));
  return document;
}

async function search(query, { user = owner, ...scope } = {}) {
  const { matches } = await user.call(searchDocuments, {
    query: { query, propertyId: home.id, ...scope },
  });
  return matches;
}

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.newUser({ plan: 'fleet' });
  home = await owner.newProperty();
  unit = await owner.newAsset(home);
  manual = await addIndexed(await makeManual(PAGES), {
    assetId: unit.id,
    title: 'Guide',
  });
}, SLOW);
afterAll(() => server.stop(), SLOW);

test.each([
  'drier',
  'replacing battery',
  'KH-43072',
  'kh-430',
  "filter's & (drier:!",
])('"%s" finds the page, with the words in its snippet', async query => {
  expect(await search(query)).toEqual([
    {
      documentId: manual.id,
      assetId: unit.id,
      title: 'Guide',
      page: 25,
      snippet: expect.stringContaining('filter/drier (part KH-43072)'),
    },
  ]);
});

test.each([
  ['E24', 4],
  ['condensate', 4],
  ['refrigerateur', 4],
  ['R410A', 5],
  ['valvula', 5],
  ['X1OO32', 5],
  ['maintenan', 5],
])('"%s" finds page %d', async (query, page) =>
  expect(await search(query)).toMatchObject([{ page }]),
);

test('the closest match comes first, then the page that says most', async () => {
  const pages = async query => (await search(query)).map(one => one.page);
  expect(await pages('heating')).toEqual([8, 7, 6]);
  expect((await pages('chapter 2')).slice(0, 2)).toEqual([2, 20]);
});

test.each(['', '?!', 'drier compressor'])('"%s" finds nothing', async query =>
  expect(await search(query)).toEqual([]),
);

test('a search within an asset leaves out the others', async () => {
  const other = await owner.newAsset(home);
  expect(await search('drier', { assetId: other.id })).toEqual([]);
  expect(await search('drier', { assetId: unit.id })).toHaveLength(1);
});

test(
  'people find only what they may read',
  async () => {
    await addIndexed(await makeManual([['Invoice for a drier']]), {
      kind: 'receipt',
    });
    const other = await server.newUser();
    const query = { query: 'drier', propertyId: home.id };
    expect((await other.send(searchDocuments, { query })).status).toBe(404);

    await owner.share(home, other, 'employee');
    expect(await search('drier')).toHaveLength(2);
    expect(await search('drier', { user: other })).toMatchObject([
      { documentId: manual.id },
    ]);
  },
  SLOW,
);

test(
  'a photo is read by OCR',
  async () => {
    const photo = await addIndexed(
      await drawPlate({
        brand: 'Acme',
        model: 'CP-2200',
        serial: '2211A40721',
        type: 'CONDENSATE PUMP',
      }),
    );
    expect(await search('condensate CP2200')).toMatchObject([
      { documentId: photo.id, page: 1 },
    ]);
  },
  SLOW,
);

test(
  'indexing that was cut short goes on from the last stored page',
  async () => {
    const { db, reader } = server.services;
    const { fileKey } = manual;
    const whole = await loadPages(db, fileKey);
    expect(whole).toHaveLength(30);
    await db.delete(indexedFiles).where(eq(indexedFiles.fileKey, fileKey));
    await db.delete(filePages).where(gt(filePages.page, 20));
    expect(await loadPages(db, fileKey)).toBeNull();
    const query = { query: 'drier', propertyId: home.id, assetId: unit.id };
    const ask = () => owner.call(searchDocuments, { query });
    expect(await ask()).toEqual({ matches: [], unread: 1 });

    const starts = [];
    const run = (task, input) => {
      starts.push(input.from);
      return reader.run(task, input);
    };
    await indexForATurn({ ...server.services, reader: { run } }, manual);
    expect(starts[0]).toBe(21);
    expect(await loadPages(db, fileKey)).toEqual(whole);
    expect(await ask()).toMatchObject({ matches: [{ page: 25 }], unread: 0 });
  },
  SLOW,
);

test(
  'the text goes with the file',
  async () => {
    const { id, fileKey } = await addIndexed(await makeManual());
    expect(await search('igniter')).toHaveLength(1);
    await owner.remove('document', id);
    expect(await search('igniter')).toEqual([]);
    const { db } = server.services;
    expect(await db.$count(filePages, eq(filePages.fileKey, fileKey))).toBe(0);
  },
  SLOW,
);
