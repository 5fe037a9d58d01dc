import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

import { makeManual } from '../../../../label-reader/test/make-manual';
import { callerOf, fileHashes } from '../../../test/caller';
import { startTestServer } from '../../../test/harness';
import { archiveOf, entriesOf } from '../../../test/releases/packed-folder';
import { runCommand, startServerProcess } from '../../../test/server-process';
import { newDatabase } from '../../../test/shared-storage';
import { until } from '../../../test/until';
import { users } from '../../database/tables';

import { ArchiveWriter } from './archive';
import { packBackup } from './pack';
import { openBackup, restoreBackup } from './restore';

const work = fs.mkdtempSync(path.join(tmpdir(), 'backup-'));
const newPath = () => path.join(work, randomUUID());
const newPdf = (word = randomUUID()) =>
  makeManual([[`A page about the ${word} and its care`]]);
function saved(bytes) {
  const file = newPath();
  fs.writeFileSync(file, bytes);
  return file;
}

let source, user, home, manual, whole;
beforeAll(async () => {
  source = await startTestServer();
  user = await source.newUser();
  home = await user.newProperty();
  await user.newAsset(home, { notes: 'Łódź "quoted"\nsecond line' });
  manual = await user.newDocument(home, await newPdf('igniter'));
  whole = await pack();
});
afterAll(async () => {
  await source.stop();
  fs.rmSync(work, { recursive: true });
});

async function pack(services = source.services) {
  const archive = new ArchiveWriter();
  const [bytes] = await Promise.all([
    buffer(archive.output),
    packBackup(services, archive),
  ]);
  return bytes;
}

/** The backup as the first release wrote one, with no checksum, and with its entries changed. */
async function unsealed(change = entries => entries) {
  const entries = (await entriesOf(whole)).slice(0, -1);
  return archiveOf([...change(entries), ['end', Buffer.alloc(0)]]);
}

async function withTarget(use) {
  const target = await startTestServer();
  const restore = async (bytes, changes = {}) =>
    restoreBackup(target.services, {
      ...(await openBackup(saved(bytes))),
      ...changes,
    });
  await use(target, restore).finally(target.stop);
}

function altered(bytes, text) {
  const copy = Buffer.from(bytes);
  copy[copy.indexOf(text) + 1] ^= 1;
  return copy;
}

test.each([
  ['an empty file', () => '', 'not a backup'],
  ['a compressed backup', () => gzipSync(whole), 'decompress'],
  [
    'another archive',
    () => archiveOf([['a.txt', Buffer.from('a')]]),
    'not a backup',
  ],
  ['half a backup', () => whole.subarray(0, whole.length / 2), 'cut short'],
  ['one that lacks only its end', () => whole.subarray(0, -2048), 'cut short'],
  ['a changed record', () => altered(whole, 'quoted'), 'damaged'],
  ['a changed file', () => altered(whole, '%PDF'), 'damaged'],
  [
    'a changed file, with no checksum',
    async () => altered(await unsealed(), '%PDF'),
    'damaged',
  ],
  [
    "a newer release's",
    () =>
      unsealed(([, ...rest]) => [
        ['manifest.json', Buffer.from('{"migrations":999}')],
        ...rest,
      ]),
    'newer release',
  ],
])('%s is refused', async (_, bytes, message) => {
  await expect(openBackup(saved(await bytes()))).rejects.toThrow(message);
});

test('a failed restore leaves nothing, and a good one is migrated and resumes indexing', () =>
  withTarget(async (target, restore) => {
    const { db, files } = target.services;
    const without = pattern =>
      unsealed(entries => entries.filter(([name]) => !pattern.test(name)));
    const migration = statement => ({ later: [{ sql: [statement] }] });

    await expect(restore(await without(/^files/))).rejects.toThrow('damaged');
    await expect(restore(whole, migration('select 1 / 0'))).rejects.toThrow();
    expect(await db.$count(users)).toBe(0);
    expect(await files.has(manual.fileKey)).toBe(false);

    const unread = await without(/indexed_files|file_pages/);
    await restore(unread, migration("update users set name = 'Migrated'"));
    await expect(restore(whole)).rejects.toThrow('has accounts');
    await target.restart();
    const ask = callerOf(target.url, user.token);
    expect((await ask('GET', '/api/account')).user.name).toBe('Migrated');
    await until(
      async () =>
        (await ask('GET', `/api/search?propertyId=${home.id}&query=igniter`))
          .matches.length,
    );
  }));

test('a backup is of one moment, whatever is written, uploaded and deleted meanwhile', async () => {
  const { files } = source.services;
  const documents = [await user.newDocument(home, await newPdf())];
  // Each such file is deleted just before the backup reads it, and another takes its place.
  async function read(key) {
    if (key === documents.at(-1).fileKey && documents.length < 4) {
      await user.remove('document', documents.at(-1).id);
      documents.push(await user.newDocument(home, await newPdf()));
    }
    return files.read(key);
  }
  const assetsBefore = await user.list('asset');
  let isPacking = true;
  const [bytes] = await Promise.all([
    pack({ ...source.services, files: { ...files, read } }).finally(
      () => (isPacking = false),
    ),
    until(() => user.newAsset(home).then(() => !isPacking)),
  ]);
  expect(documents).toHaveLength(4);
  expect((await openBackup(saved(bytes))).lostFiles.size).toBe(0);

  await withTarget(async (target, restore) => {
    await restore(bytes);
    await target.restart();
    const ask = callerOf(target.url, user.token);
    const kept = [manual.id, documents.at(-1).id];
    const { items } = await ask('GET', '/api/documents');
    expect(items.map(({ id }) => id).sort()).toEqual(kept.sort());
    expect(await fileHashes(target.url, user.token, kept)).toEqual(
      await fileHashes(source.url, user.token, kept),
    );
    expect((await ask('GET', '/api/assets?limit=1000')).items).toEqual(
      expect.arrayContaining(assetsBefore),
    );
  });
});

test('the command backs up a running server, and names a file that the store has lost', async () => {
  const file = newPath();
  const backUp = () =>
    runCommand({ dataFolder: source.dataFolder }, 'backup', file);
  expect(await backUp()).toMatch('Backed up');
  expect(fs.statSync(file).mode & 0o777).toBe(0o600);

  const { fileKey } = await user.newDocument(home, await newPdf());
  await source.services.files.remove(fileKey);
  await expect(backUp()).rejects.toThrow(fileKey);
  const { fileKeys, lostFiles } = await openBackup(file);
  expect(fileKeys).toContain(manual.fileKey);
  expect([...lostFiles]).toEqual([fileKey]);
});

(process.env.TEST_DATABASE_URL ? test : test.skip)(
  'the commands move an installation from the embedded database to PostgreSQL',
  async () => {
    const database = await newDatabase();
    const embedded = { dataFolder: newPath() };
    const moved = { ...embedded, env: database.env };
    const file = newPath();
    const stateOf = async options => {
      const server = await startServerProcess(options);
      const read = async () => ({
        changes: (
          await callerOf(server.url, user.token)('POST', '/api/sync', {})
        ).changes,
        files: await fileHashes(server.url, user.token, [manual.id]),
      });
      return read().finally(server.stop);
    };
    try {
      await runCommand(embedded, 'restore', saved(whole));
      const before = await stateOf(embedded);
      await runCommand(embedded, 'backup', file);
      await expect(startServerProcess(moved)).rejects.toThrow(
        'database is empty',
      );
      await runCommand(moved, 'restore', file);
      expect(await stateOf(moved)).toEqual(before);
    } finally {
      await database.remove();
    }
  },
  600_000,
);
