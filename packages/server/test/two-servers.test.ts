// What must hold when two servers share a database and a bucket. Each request goes to the other server.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  getAccount,
  requestSignIn,
  signInWithCode,
  signOut,
} from '@home-equipment/data/api/auth';
import { linkFiles, uploadFile } from '@home-equipment/data/api/files';
import { recordEndpoints } from '@home-equipment/data/api/records';
import { scanNameplate } from '@home-equipment/data/api/scans';
import { sync } from '@home-equipment/data/api/sync';

import { drawPlate } from '../../label-reader/test/draw-plate';
import { s3FileStore } from '../src/file-store/s3';
import { readSettings, serverSettings } from '../src/settings';

import { HOME, request, startTestServer } from './harness';
import { HAS_SHARED_STORAGE } from './shared-storage';

const times = (count, work) => Promise.all(Array.from({ length: count }, work));
const countWith = (status, answers) =>
  answers.filter(answer => answer.status === status).length;

(HAS_SHARED_STORAGE ? describe : describe.skip)('two servers', () => {
  let site, plate;
  const send = (endpoint, parts) => request(site.url, endpoint, parts);
  beforeAll(async () => {
    site = await startTestServer();
    plate = await drawPlate({
      brand: 'Rheem',
      model: 'XE50T06ST45U1',
      serial: 'Q231944712',
    });
  });
  afterAll(() => site.stop());

  test('take the requests in turn, and link to one public address', async () => {
    const mailers = site.servers.map(({ services }) => services.mailer);
    const originals = mailers.map(mailer => mailer.sendOrPrint);
    const senders = [];
    mailers.forEach((mailer, index) => {
      mailer.sendOrPrint = mail => (
        senders.push(index),
        originals[index](mail)
      );
    });
    await times(2, () =>
      send(requestSignIn, { body: { email: 'turns@example.com' } }),
    );
    expect(senders.sort()).toEqual([0, 1]);
    for (const mail of site.printed) expect(mail).toContain(`${site.url}/`);
  });

  test('a code works once, and its session starts and ends on both', async () => {
    const email = 'owner@example.com';
    await send(requestSignIn, { body: { email } });
    const [, code] = /code: (\d{6})/.exec(site.printed.at(-1));
    const tries = await times(4, () =>
      send(signInWithCode, { body: { email, code } }),
    );
    expect(countWith(200, tries)).toBe(1);

    const { token } = tries.find(({ status }) => status === 200).body;
    const onBoth = () => times(2, () => send(getAccount, { token }));
    expect(countWith(200, await onBoth())).toBe(2);
    await send(signOut, { token, body: {} });
    expect(countWith(401, await onBoth())).toBe(2);
  });

  test('count against one rate limit', async () => {
    const answers = await times(12, () =>
      send(requestSignIn, { body: { email: 'often@example.com' } }),
    );
    expect([countWith(200, answers), countWith(429, answers)]).toEqual([5, 7]);
  });

  test('share the quotas of properties, scans and AI assets', async () => {
    const user = await site.newUser();
    const homes = await times(6, () =>
      user.send(recordEndpoints('property').create, {
        body: { name: 'Home', ...HOME },
      }),
    );
    expect([countWith(200, homes), countWith(403, homes)]).toEqual([1, 5]);

    const [home] = await user.list('property');
    const photos = await times(12, () => user.upload(home, plate));
    const scans = await times(12, (_, index) =>
      user.send(scanNameplate, {
        body: { documentId: photos[index], position: HOME },
      }),
    );
    expect([countWith(200, scans), countWith(402, scans)]).toEqual([10, 2]);
    await Promise.all(
      scans.map(({ body }) => user.newAsset(home, { scanId: body.scanId })),
    );
    for (const { owners } of await times(2, () => user.call(getAccount)))
      expect(owners[0].usage).toMatchObject({ scans: 10, aiAssets: 3 });
  });

  test('apply an edit once, and take the cursors of each other', async () => {
    const user = await site.newUser();
    const edit = {
      id: randomUUID(),
      type: 'partner',
      recordId: randomUUID(),
      action: 'create',
      fields: { name: 'Northside' },
      updatedAt: new Date().toISOString(),
    };
    const [{ cursor }] = await times(4, () =>
      user.call(sync, { body: { edits: [edit] } }),
    );
    const { id } = await user.create('partner', { name: 'Southside' });
    for (const pull of await times(2, () =>
      user.call(sync, { body: { cursor } }),
    ))
      expect(pull).toMatchObject({ restarted: false, changes: [{ id }] });
  });

  test('both serve a signed link, until its document is deleted', async () => {
    const user = await site.newUser();
    const { id, size } = await user.newDocument(
      await user.newProperty(),
      plate,
    );
    const { links } = await user.call(linkFiles, {
      body: { documentIds: [id] },
    });
    const downloads = () =>
      Promise.all(site.servers.map(({ url }) => fetch(url + links[id])));
    for (const download of await downloads())
      expect((await download.arrayBuffer()).byteLength).toBe(size);
    await user.remove('document', id);
    expect(countWith(404, await downloads())).toBe(2);
    expect(await site.storedKeys(user)).toEqual([]);
  });

  test('run each job once, whichever of them queued it', async () => {
    const runs = [];
    const queues = [];
    for (const [index, { services }] of site.servers.entries()) {
      queues.push(
        await services.jobs.define('count', {}, async ({ number }) => {
          runs.push({ number, index });
          await sleep(20);
        }),
      );
    }
    await times(20, (_, number) => queues[number % 2].enqueue({ number }));
    while (runs.length < 20) await sleep(50);
    await site.restart();
    expect(runs.map(run => run.number).sort((a, b) => a - b)).toEqual([
      ...Array(20).keys(),
    ]);
    expect(new Set(runs.map(run => run.index)).size).toBe(2);
  });

  test('a store that turns the keys down fails the upload clearly, and a retry succeeds', async () => {
    const user = await site.newUser();
    const { id: propertyId } = await user.newProperty();
    const query = { propertyId, documentId: randomUUID() };
    const upload = () => user.send(uploadFile, { query, files: [plate] });
    const working = site.servers.map(({ services }) => services.files);
    for (const { services } of site.servers) {
      const env = { ...services.env, S3_SECRET_ACCESS_KEY: 'mistyped' };
      services.files = s3FileStore(
        readSettings(serverSettings, env),
        services.folder,
      );
    }
    expect(await upload()).toMatchObject({
      status: 503,
      body: { reason: 'storage_unreachable' },
    });
    site.servers.forEach(({ services }, at) => (services.files = working[at]));
    const { fileKey } = (await upload()).body;
    expect(await site.storedKeys(user)).toEqual([fileKey]);
  });
});
