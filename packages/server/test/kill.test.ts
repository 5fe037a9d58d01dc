// KILLS sets how many. It uses PostgreSQL where TEST_DATABASE_URL is set.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { makeManual } from '../../label-reader/test/make-manual';

import { callerOf, fileHashes } from './caller';
import { newAssetEdits, newPhoto, uploadOf } from './loads';
import { startServerProcess } from './server-process';
import { newDatabase } from './shared-storage';
import { until } from './until';

const KILLS = Number(process.env.KILLS ?? 3);
const dataFolder = fs.mkdtempSync(path.join(tmpdir(), 'kill-'));
const inData = (...names) => path.join(dataFolder, ...names);
let database, server, token, userId, propertyId, cursor;

const call = (...request) => callerOf(server.url, token)(...request);
async function serve() {
  server = await startServerProcess({
    dataFolder,
    env: { READER_WORKERS: '1', ...database?.env },
  });
}

beforeAll(async () => {
  database = await newDatabase();
  await serve();
  const session = await server.signIn('owner@example.com');
  [token, userId] = [session.token, session.account.user.id];
  propertyId = (await call('POST', '/api/properties', { name: 'Home' })).id;
});
afterAll(async () => {
  await server.stop('SIGKILL');
  await database?.remove();
  fs.rmSync(dataFolder, { recursive: true, force: true });
});

/** The ids of what the server has answered for, with each document's file key. */
const acknowledged = { assets: [], files: {} };
/** The requests that got no answer. */
const unanswered = { batches: new Set(), uploads: new Set() };

async function push(edits = newAssetEdits(propertyId, 5)) {
  unanswered.batches.add(edits);
  const answer = await call('POST', '/api/sync', { edits, cursor });
  expect(answer.refused).toEqual([]);
  cursor = answer.cursor;
  acknowledged.assets.push(...edits.map(edit => edit.recordId));
  unanswered.batches.delete(edits);
}

async function send(upload) {
  unanswered.uploads.add(upload);
  const { fileKey } = await call(
    'POST',
    ...uploadOf(propertyId, upload.id, upload.file),
  );
  acknowledged.files[upload.id] = fileKey;
  unanswered.uploads.delete(upload);
}

async function addManual() {
  const file = await makeManual([
    [`A page about the igniter, ${randomUUID()}`],
  ]);
  const { id } = await call('POST', '/api/documents', {
    propertyId,
    kind: 'manual',
  });
  await send({ id, file });
}

/** Sends half of a photo, and resolves when the server has begun to write it. */
async function beginPhoto() {
  const { id } = await call('POST', '/api/documents', {
    propertyId,
    kind: 'photo',
  });
  const file = await newPhoto(200);
  unanswered.uploads.add({ id, file });
  const [route, form] = uploadOf(propertyId, id, file);
  const encoded = new Response(form);
  const half = new Uint8Array(await encoded.arrayBuffer(), 0, file.length >> 1);
  fetch(server.url + route, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': encoded.headers.get('content-type'),
    },
    body: new ReadableStream({ start: stream => stream.enqueue(half) }),
    duplex: 'half',
  }).catch(() => {});
  const sizeOf = name =>
    fs.statSync(inData('scratch', name), { throwIfNoEntry: false })?.size;
  await until(() =>
    fs
      .readdirSync(inData('scratch'))
      .some(lent => sizeOf(`${lent}/part-0`) > file.length / 4),
  );
}

/** Each resolves at a moment to kill at. */
const MOMENTS = [
  beginPhoto,
  async function whenAFileLands() {
    const watcher = fs.watch(inData('files', userId));
    await once(watcher, 'change');
    watcher.close();
  },
  round => sleep(20 + ((round * 137) % 400)),
];

async function untilCut(write) {
  try {
    for (;;) await write();
  } catch (error) {
    // Any answer but a success is a fault.
    if (!['fetch failed', 'terminated'].includes(error.message)) throw error;
  }
}

async function pullAll(from = null) {
  const page = await call('POST', '/api/sync', { cursor: from });
  const records = page.changes.map(({ id, record }) => [id, record]);
  return new Map([
    ...records,
    ...(page.hasMore ? await pullAll(page.cursor) : []),
  ]);
}

async function expectWholeFiles(keysById) {
  const hashes = await fileHashes(server.url, token, Object.keys(keysById));
  for (const [id, key] of Object.entries(keysById))
    expect(`${userId}/${hashes[id]}`).toBe(key);
}

/** A request that was cut short is there whole or not at all, and can be sent again. */
async function expectNothingLost() {
  const stored = await pullAll();
  expect(acknowledged.assets.filter(id => !stored.get(id))).toEqual([]);
  for (const [id, fileKey] of Object.entries(acknowledged.files))
    expect(stored.get(id).fileKey).toBe(fileKey);

  for (const edits of [...unanswered.batches]) {
    expect([0, edits.length]).toContain(
      edits.filter(edit => stored.has(edit.recordId)).length,
    );
    await push(edits);
  }
  for (const upload of [...unanswered.uploads]) {
    const { fileKey } = stored.get(upload.id);
    if (fileKey) await expectWholeFiles({ [upload.id]: fileKey });
    await send(upload);
  }
}

test(
  'what was acknowledged survives kills during writes and uploads',
  async () => {
    for (let round = 0; round < KILLS; round++) {
      await Promise.all([addManual(), push()]);
      await Promise.all([
        ...[addManual, addManual, push, push].map(untilCut),
        MOMENTS[round % MOMENTS.length](round).then(() =>
          server.stop('SIGKILL'),
        ),
      ]);
      await serve();
      await expectNothingLost();
    }

    await expectWholeFiles(acknowledged.files);
    const keys = fs
      .readdirSync(inData('files', userId))
      .map(name => `${userId}/${name}`);
    expect(new Set(keys)).toEqual(new Set(Object.values(acknowledged.files)));
    for (const id of Object.keys(acknowledged.files))
      await until(
        async () => (await call('GET', `/api/documents/${id}/parts`)).findings,
      );
  },
  60_000 * (KILLS + 1),
);

test('a stop in the middle of indexing is quiet, and the indexing goes on afterwards', async () => {
  const { id } = await call('POST', '/api/documents', {
    propertyId,
    kind: 'manual',
  });
  const pages = Array.from({ length: 100 }, (_, page) => [
    `Page ${page} about the heat exchanger`,
  ]);
  await send({ id, file: await makeManual(pages) });
  await until(
    async () =>
      (
        await call(
          'GET',
          `/api/search?propertyId=${propertyId}&query=exchanger`,
        )
      ).matches.length,
  );
  await server.stop();
  expect(server.errors()).not.toMatch(/fail/i);
  await serve();
  await until(
    async () => (await call('GET', `/api/documents/${id}/parts`)).findings,
  );
});
