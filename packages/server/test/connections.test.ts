// Traces the system calls of a real server and its readers, so that it sees native libraries and name look-ups too.
// It needs strace. It runs with the tests on shared storage, and with TRACE=1 on any.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { signInWithAppleToken } from '@home-equipment/data/api/apple-sign-in';
import { askAssistant } from '@home-equipment/data/api/assistant';
import { requestSignIn, signInWithCode } from '@home-equipment/data/api/auth';
import { recordPurchase } from '@home-equipment/data/api/billing';
import { uploadFile } from '@home-equipment/data/api/files';
import { exportAccount } from '@home-equipment/data/api/privacy';
import { checkRecalls } from '@home-equipment/data/api/recalls';
import { recordEndpoints } from '@home-equipment/data/api/records';
import { passportPdf } from '@home-equipment/data/api/reports';
import {
  scanNameplate,
  scanPartLabel,
  scanReceipt,
} from '@home-equipment/data/api/scans';

import { startFakeFeed } from '../../integration-cpsc/test/fake-feed';
import { drawPlate } from '../../label-reader/test/draw-plate';
import { makeManual } from '../../label-reader/test/make-manual';

import { startFakeStores } from './fake-stores';
import { HOME, newDataFolder, request } from './harness';
import { startMailbox } from './mailbox';
import { startServerProcess } from './server-process';
import { HAS_SHARED_STORAGE, newBucket, newDatabase } from './shared-storage';

const cleanUps = [];
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

/** Stands in for a service whose answer does not matter here. */
async function startEmptyService() {
  const service = createServer((_, response) =>
    response
      .writeHead(200, { 'content-type': 'application/json' })
      .end('{"keys":[],"choices":[]}'),
  ).listen(0, '127.0.0.1');
  await once(service, 'listening');
  cleanUps.push(() => service.close());
  return `http://127.0.0.1:${service.address().port}`;
}

async function useEveryFeature(url, { mailbox, stores }) {
  const email = 'owner@example.com';
  await request(url, requestSignIn, { body: { email } });
  const [, code] = /code: (\d{6})/.exec(mailbox.received[0].text);
  const { token, account } = (
    await request(url, signInWithCode, { body: { email, code } })
  ).body;
  const send = (endpoint, parts) => request(url, endpoint, { ...parts, token });
  async function call(endpoint, parts) {
    const { status, body } = await send(endpoint, parts);
    expect([endpoint.path, status]).toEqual([endpoint.path, 200]);
    return body;
  }

  for (const store of ['apple', 'google']) {
    stores.sold.set(store, {
      productId: 'fleet',
      accountId: account.user.id,
      endsAt: Date.now() + 86_400_000,
    });
    await call(recordPurchase, {
      body: { store, token: await stores.tokenOf(store, store) },
    });
  }
  // Its key is looked up before its signature is turned down.
  const identityToken = [{ alg: 'RS256', kid: 'key' }, {}, 'signature']
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  await send(signInWithAppleToken, { body: { identityToken, nonce: 'once' } });

  const { id: propertyId } = await call(recordEndpoints('property').create, {
    body: { name: 'Home', ...HOME },
  });
  await call(recordEndpoints('asset').create, {
    body: { propertyId, module: 'hvac', brand: 'Acme', model: 'AB-100' },
  });
  const plate = await drawPlate({
    brand: 'Rheem',
    model: 'XE50T06ST45U1',
    serial: 'Q231944712',
  });
  const heic = readFileSync(
    new URL('../../label-reader/test/sideways-plate.heic', import.meta.url),
  );
  const invoice = await makeManual([
    ['Northside', '10/01/2025', 'Total $18.00'],
  ]);
  for (const [scan, file] of [
    [scanNameplate, plate],
    [scanPartLabel, heic],
    [scanReceipt, invoice],
  ]) {
    const documentId = randomUUID();
    await call(uploadFile, {
      query: { propertyId, documentId },
      files: [file],
    });
    const { status } = await send(scan, {
      body: { documentId, position: HOME },
    });
    expect([200, 422]).toContain(status);
  }
  await call(askAssistant, { body: { propertyId, text: 'What is due?' } });
  await call(passportPdf, { params: { id: propertyId } });
  await call(exportAccount);
  while (!(await call(checkRecalls, { body: { propertyId } })).succeededAt)
    await sleep(200);
}

/** Every internet address and port in a trace. */
function destinationsIn(trace) {
  const found = trace.matchAll(/sin6?_port=htons\((\d+)\)[^"]*"([^"]+)"/g);
  return new Set([...found].map(([, port, address]) => `${address}:${port}`));
}

(HAS_SHARED_STORAGE || process.env.TRACE ? test : test.skip)(
  'the server connects to the addresses in its settings, and to no other',
  async () => {
    const [mailbox, stores, feed, database, bucket, dataFolder] =
      await Promise.all([
        startMailbox(),
        startFakeStores(),
        startFakeFeed([]),
        newDatabase(),
        newBucket(),
        newDataFolder(),
      ]);
    cleanUps.push(mailbox.close, stores.stop, feed.close, async () => {
      await database?.remove();
      await bucket?.remove();
      rmSync(dataFolder, { recursive: true });
    });
    const env = {
      ...mailbox.env,
      ...stores.env,
      ...database?.env,
      ...bucket?.env,
      RECALL_FEED_URL: feed.url,
      APPLE_SIGN_IN_AUDIENCE: 'com.example.equipment',
      APPLE_SIGN_IN_KEYS_URL: await startEmptyService(),
      ASSISTANT_MODEL_URL: await startEmptyService(),
      ASSISTANT_MODEL: 'local',
      READER_WORKERS: '1',
    };
    const trace = path.join(dataFolder, 'trace');
    const server = await startServerProcess({
      dataFolder,
      env,
      launcher: [
        // -D leaves the server as the direct child, and -f follows its readers.
        ...['strace', '-D', '-f', '--seccomp-bpf', '-s', '0', '-o', trace],
        ...['-e', 'trace=connect,sendto,sendmsg,sendmmsg', process.execPath],
      ],
    });
    try {
      await useEveryFeature(server.url, { mailbox, stores });
    } finally {
      await server.stop();
    }

    // The app shows these two addresses; the server never opens them.
    const { TERMS_URL: _terms, PRIVACY_URL: _privacy, ...reached } = env;
    const named = Object.values(reached)
      .filter(value => value.includes('://'))
      .map(value => new URL(value).host);
    expect(destinationsIn(readFileSync(trace, 'utf8'))).toEqual(new Set(named));
  },
  300_000,
);
