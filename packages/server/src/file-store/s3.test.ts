import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { jest } from '@jest/globals';

import { readSettings, serverSettings } from '../settings';

import { s3FileStore } from './s3';

const FILE = fileURLToPath(import.meta.url);

/** Puts a file in a store that answers with these statuses in turn. */
async function putWith(statuses) {
  const bodies = [];
  const store = createServer(async (request, response) => {
    bodies.push(await text(request));
    response.writeHead(statuses[bodies.length - 1]).end();
  }).listen(0, '127.0.0.1');
  await once(store, 'listening');
  const settings = readSettings(serverSettings, {
    S3_BUCKET: 'files',
    S3_ENDPOINT: `http://127.0.0.1:${store.address().port}`,
    S3_ACCESS_KEY_ID: 'test',
    S3_SECRET_ACCESS_KEY: 'test-secret',
  });
  const error = await s3FileStore(settings)
    .put('key', FILE)
    .catch(refusal => refusal);
  store.close().closeAllConnections();
  return { bodies, error };
}

beforeAll(() => {
  for (const level of ['warn', 'error'])
    jest.spyOn(console, level).mockImplementation(() => {});
});

test('a busy store is sent the whole file again', async () => {
  expect(await putWith([500, 503, 200])).toEqual({
    bodies: Array(3).fill(readFileSync(FILE, 'utf8')),
    error: undefined,
  });
});

test.each([
  ['keeps failing', Array(5).fill(500)],
  ['refuses', [403]],
])('a store that %s gives a clear error', async (_, statuses) => {
  const { bodies, error } = await putWith(statuses);
  expect(bodies).toHaveLength(statuses.length);
  expect(error).toMatchObject({ status: 503, reason: 'storage_unreachable' });
});
