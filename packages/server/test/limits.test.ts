// Each stated limit from both sides, against a real process whose memory is capped, as is each of its readers'.
// It is slow and needs Linux's prlimit, so it runs only with LIMITS=1.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import http from 'node:http';
import { json } from 'node:stream/consumers';

import sharp from 'sharp';

import { linkFiles, uploadFile } from '@home-equipment/data/api/files';
import { importAssets } from '@home-equipment/data/api/fleet';
import { recordEndpoints } from '@home-equipment/data/api/records';
import { sync } from '@home-equipment/data/api/sync';

import { makeManual } from '../../label-reader/test/make-manual';

import { newDataFolder, request } from './harness';
import { runCommand, startServerProcess } from './server-process';

const MB = 2 ** 20;
const MEMORY_CAP = 1536 * MB;

const photoOf = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } })
    .jpeg({ optimiseCoding: false })
    .toBuffer();

async function photoOfSize(size) {
  return Buffer.concat([await photoOf(800, 600)], size);
}

async function pdfOfSize(size) {
  const pdf = await makeManual([['Welcome']]);
  const at = pdf.lastIndexOf('startxref');
  const padding = Buffer.alloc(size - pdf.length, ' ');
  return Buffer.concat([pdf.subarray(0, at), padding, pdf.subarray(at)]);
}

(process.env.LIMITS ? describe : describe.skip)('under a memory cap', () => {
  let dataFolder, server, token, propertyId;
  const send = (endpoint, parts) =>
    request(server.url, endpoint, { ...parts, token });

  async function upload(...files) {
    const { body: document } = await send(recordEndpoints('document').create, {
      body: { propertyId, kind: 'other' },
    });
    const query = { propertyId, documentId: document.id };
    return { ...(await send(uploadFile, { query, files })), id: document.id };
  }

  async function uploadAndPreview(...files) {
    const { status, body, id } = await upload(...files);
    expect({ status, body }).toMatchObject({
      status: 200,
      body: { problem: null },
    });
    const { links } = (
      await send(linkFiles, { body: { documentIds: [id], variant: 'display' } })
    ).body;
    expect((await fetch(server.url + links[id])).status).toBe(200);
    return body;
  }

  const refusal = (status, limit) => ({
    status,
    body: { message: expect.stringContaining(limit) },
  });

  /** With the longest notes there can be. */
  const assets = count =>
    Array.from({ length: count }, () => ({
      id: randomUUID(),
      fields: {
        propertyId,
        module: 'other',
        brand: 'Acme',
        model: 'AB-100',
        notes: 'Łódź, '.padEnd(10_000, 'and so on '),
      },
    }));

  beforeAll(async () => {
    dataFolder = await newDataFolder();
    server = await startServerProcess({
      dataFolder,
      env: { READER_WORKERS: '1', READER_THREADS: '1' },
      launcher: ['prlimit', `--data=${MEMORY_CAP}`, process.execPath],
    });
    ({ token } = await server.signIn('owner@example.com'));
    await runCommand({ dataFolder }, 'plan', 'owner@example.com', 'fleet');
    propertyId = (
      await send(recordEndpoints('property').create, { body: { name: 'Home' } })
    ).body.id;
  });
  afterAll(async () => {
    await server.stop('SIGKILL');
    rmSync(dataFolder, { recursive: true });
  });

  test('a photo of 30 MB', async () => {
    expect(await upload(await photoOfSize(30 * MB + 1))).toMatchObject(
      refusal(413, '30 MB'),
    );
    await uploadAndPreview(await photoOfSize(30 * MB));
  });

  test('a photo of 110 megapixels', async () => {
    expect(await upload(await photoOf(11_000, 10_001))).toMatchObject(
      refusal(413, '110 megapixels'),
    );
    expect(await uploadAndPreview(await photoOf(11_000, 10_000))).toMatchObject(
      {
        width: 11_000,
        height: 10_000,
      },
    );
  });

  test('a document of 100 MB', async () => {
    expect(await upload(await pdfOfSize(100 * MB + 1))).toMatchObject(
      refusal(413, '100 MB'),
    );
    expect((await uploadAndPreview(await pdfOfSize(100 * MB))).size).toBe(
      100 * MB,
    );
  });

  test('a far larger one is refused before it is sent', async () => {
    const query = new URLSearchParams({ propertyId, documentId: randomUUID() });
    const sending = http.request(`${server.url}${uploadFile.path}?${query}`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'multipart/form-data; boundary=edge',
        'content-length': 4096 * MB,
      },
    });
    sending.flushHeaders();
    const [response] = await once(sending, 'response');
    expect({
      status: response.statusCode,
      body: await json(response),
    }).toMatchObject(refusal(413, '100 MB'));
    sending.destroy();
  });

  test('an import of 500 rows', async () => {
    const add = count =>
      send(importAssets, { body: { assets: assets(count) } });
    expect(await add(501)).toMatchObject(refusal(400, '500'));
    expect((await add(500)).body).toEqual({ count: 500 });
  });

  test('a sync of 1,000 edits', async () => {
    const push = count =>
      send(sync, {
        body: {
          edits: assets(count).map(({ id, fields }) => ({
            id: randomUUID(),
            type: 'asset',
            action: 'create',
            recordId: id,
            fields,
            updatedAt: new Date().toISOString(),
          })),
        },
      });
    expect(await push(1001)).toMatchObject(refusal(400, '1000'));
    expect((await push(1000)).body.refused).toEqual([]);
  });

  test('a document of 1,500 pages', async () => {
    const pages = count => makeManual(Array(count).fill([]));
    expect(await upload(await pages(1501))).toMatchObject(refusal(413, '1500'));
    expect((await uploadAndPreview(await pages(1500))).pageCount).toBe(1500);
  });

  test('a document of 30 photos', async () => {
    const photo = await photoOf(80, 60);
    expect(await upload(...Array(31).fill(photo))).toMatchObject(
      refusal(413, '30 photos'),
    );
    expect((await uploadAndPreview(...Array(30).fill(photo))).pageCount).toBe(
      30,
    );
  });

  test('and the server logged nothing but refusals', () => {
    const lines = server.errors().trim().split('\n');
    expect(new Set(lines.map(line => JSON.parse(line).msg))).toEqual(
      new Set(['A request was refused', 'A request met a limit']),
    );
  });
});
