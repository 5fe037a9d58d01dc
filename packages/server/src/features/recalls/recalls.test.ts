import { setTimeout as sleep } from 'node:timers/promises';

import { checkRecalls } from '@home-equipment/data/api/recalls';

import {
  recallRecord,
  startFakeFeed,
} from '../../../../integration-cpsc/test/fake-feed';
import { startTestServer } from '../../../test/harness';
import { writeForOwner } from '../../records/write';

import { runRecallCheck } from './daily-check';
import { lastRecallCheck } from './status';

let server, feed;
beforeAll(async () => {
  feed = await startFakeFeed([recallRecord()]);
  server = await startTestServer();
}, 120_000);
afterAll(async () => {
  await server.stop();
  await feed.close();
});

const check = () =>
  runRecallCheck(server.services, { feedUrl: feed.url, retryDelayMs: 0 });

async function ownerOf(model, plan = 'pro') {
  const user = await server.newUser({ plan });
  const home = await user.newProperty({ lat: null, lng: null });
  const asset = await user.newAsset(home, { brand: 'Northwind', model });
  const ask = (by = user) =>
    by.send(checkRecalls, { body: { propertyId: home.id } });
  return { user, asset, ask, recalls: () => user.list('recall') };
}

// These run in order, on one copy of the feed.
test('a feed that hangs holds up no request, and ends as a failed check', async () => {
  const { ask } = await ownerOf('NW11');
  feed.failure = 'silence';
  const hanging = runRecallCheck(server.services, {
    feedUrl: feed.url,
    retryDelayMs: 0,
    timeoutMs: 500,
  }).catch(error => error);
  while (!feed.requests.length) await sleep(20);
  expect((await ask()).body.succeededAt).toBeNull();
  expect((await hanging).message).toMatch(/in time/);
  expect((await ask()).body.failure).toMatch(/in time/);
}, 60_000);

test('an outage is never a successful check, and the next check finds the recall', async () => {
  const { ask, recalls } = await ownerOf('NW80A-060');
  feed.failure = 'outage';
  await expect(check()).rejects.toThrow('failure of its own');
  expect(await lastRecallCheck(server.services.db)).toBeNull();
  expect((await ask()).body).toMatchObject({
    succeededAt: null,
    failure: expect.any(String),
  });

  feed.failure = null;
  await check();
  expect(await recalls()).toMatchObject([
    { recallNumber: '99001', hazard: 'The burner can overheat.' },
  ]);
  expect((await ask()).body).toMatchObject({
    succeededAt: expect.any(String),
    failure: null,
  });
}, 60_000);

test('a new or corrected asset is matched at once', async () => {
  const { user, asset, recalls } = await ownerOf('NW96B');
  expect(await recalls()).toHaveLength(1);
  await user.update('asset', asset.id, { model: 'NW70C' });
  expect(await recalls()).toEqual([]);
  await user.update('asset', asset.id, { model: 'NW96B' });
  expect(await recalls()).toHaveLength(1);
});

test('a later manufacture date, or retiring the unit, takes its warning back', async () => {
  const { user, asset, recalls } = await ownerOf('NW96B');
  const counts = [];
  for (const fields of [
    { mfgDate: '2026' },
    { mfgDate: '2023' },
    { retiredOn: '2026-01-01' },
    { retiredOn: null },
  ]) {
    await user.update('asset', asset.id, fields);
    counts.push((await recalls()).length);
  }
  expect(counts).toEqual([0, 1, 0, 1]);
});

test('a check takes back a warning that was stored before dates were compared', async () => {
  const { user, asset, ask, recalls } = await ownerOf('NW96B');
  await user.update('asset', asset.id, { mfgDate: '2023' });
  const [{ id }] = await recalls();
  await writeForOwner(server.services, user.id, async writer => {
    await writer.load([id]);
    writer.update('recall', id, { date: '2007-02-01', recallNumber: '07001' });
  });
  await user.update('recall', id, { dismissed: true });
  await ask();
  expect((await recalls()).filter(one => one.dismissed)).toEqual([]);
});

test('later checks fetch only what was published, and leave a warning dismissed', async () => {
  const { user, recalls } = await ownerOf('NW96B');
  await user.update('recall', (await recalls())[0].id, { dismissed: true });
  feed.records = [
    recallRecord({
      LastPublishDate: new Date().toISOString().slice(0, 19),
      Remedies: [{ Name: 'Ask for a refund.' }],
    }),
  ];
  feed.requests.length = 0;
  await check();
  expect(feed.requests.map(query => query.has('LastPublishDateStart'))).toEqual(
    [true],
  );
  expect(await recalls()).toMatchObject([
    { dismissed: true, remedy: 'Ask for a refund.' },
  ]);
}, 60_000);

test('a free account is matched after an upgrade, and keeps its warnings after a downgrade', async () => {
  const { user, ask, recalls } = await ownerOf('NW96B', 'free');
  await check();
  expect([(await ask()).status, await recalls()]).toEqual([403, []]);
  expect((await ask(await server.newUser({ plan: 'pro' }))).status).toBe(404);
  await user.setPlan('pro');
  expect((await ask()).body.warnings).toBe(1);
  await user.setPlan('free');
  await check();
  expect(await recalls()).toHaveLength(1);
}, 60_000);

test('a server with a feed address makes its first copy when the app first asks', async () => {
  await server.stop();
  server = await startTestServer({ RECALL_FEED_URL: feed.url });
  const { ask, recalls } = await ownerOf('NW96B');
  while (!(await ask()).body.succeededAt) await sleep(200);
  expect(await recalls()).toHaveLength(1);
}, 120_000);
