// The app's own sync engine, three times over, against a real server. RUNS and SEED widen the search.
import fc from 'fast-check';

import { getAccount } from '@home-equipment/data/api/auth';
import { sync } from '@home-equipment/data/api/sync';
import { newId } from '@home-equipment/data/ids';

import { createApi, OfflineError } from '../../../App/app/data/api/client';
import { Device } from '../../../App/app/data/engine/device';
import { openDatabase } from '../../../App/app/db/database';
import { connectInMemory } from '../../../App/test/data/sqlite';

import { startTestServer } from './harness';

const RUNS = Number(process.env.RUNS ?? 12);
const SEED = Number(process.env.SEED ?? 1);
const HOUR_MS = 3_600_000;
// Each device has a field that only it edits, so its last value there must survive. All three edit the name.
const OWN_FIELDS = ['place', 'notes', 'capacity'];

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function openPhone(user, ownField) {
  const api = createApi({ serverUrl: server.url, token: user.token });
  const phone = { user, ownField, link: 'online', skewMs: 0, pushes: [] };
  async function call(endpoint, request) {
    if (request.body.edits.length) phone.pushes.push(request);
    if (phone.link === 'offline') throw new OfflineError();
    const answer = await api.call(endpoint, request);
    if (phone.link === 'losing answers') throw new OfflineError();
    return answer;
  }
  phone.device = await Device.open({
    database: await openDatabase(connectInMemory(newId())),
    api: { ...api, call },
    fileStore: { remove: async () => {} },
    account: await user.call(getAccount),
    folder: 'files',
    clock: () => Date.now() + phone.skewMs,
  });
  await phone.device.syncNow();
  return phone;
}

/** What must be there in the end. */
const newModel = () => ({
  /** Each living asset's own fields, by its id. */
  assets: new Map(),
  /** Each log entry's asset, by its id. */
  entries: new Map(),
  /** Names that a device showed when its user typed another. No clock may bring one back. */
  replacedNames: new Set(),
  /** Requests run beside the later steps, so that writers overlap. */
  underWay: [],
});

function syncOver(link, { isAwaited } = { isAwaited: true }) {
  return async ({ phone, model }) => {
    phone.link = link;
    const syncing = phone.device
      .syncNow()
      .catch(error => (error instanceof OfflineError ? undefined : error));
    model.underWay.push(syncing);
    if (isAwaited) await syncing;
  };
}

const ACTIONS = {
  async create({ phone, model, propertyId, text }) {
    const fields = {
      propertyId,
      module: 'hvac',
      brand: 'Acme',
      model: 'AB-100',
      name: text,
    };
    model.assets.set(await phone.device.create('asset', fields), {});
  },
  async edit({ phone, model, asset, text }) {
    const own = { [phone.ownField]: text };
    await phone.device.update('asset', asset.id, { ...own, name: text });
    Object.assign(model.assets.get(asset.id) ?? {}, own);
    model.replacedNames.add(asset.name);
  },
  async log({ phone, model, propertyId, asset, text }) {
    const fields = {
      propertyId,
      assetId: asset.id,
      date: '2025-01-01',
      description: text,
    };
    model.entries.set(
      await phone.device.create('serviceEntry', fields),
      asset.id,
    );
  },
  async remove({ phone, model, asset }) {
    await phone.device.delete('asset', asset.id);
    model.assets.delete(asset.id);
  },
  // A device learns the server's time at each sync, so only a clock that jumps afterwards is truly wrong.
  setClock({ phone, pick }) {
    phone.skewMs = ((pick % 5) - 2) * HOUR_MS;
  },
  /** An earlier request arrives again, or only now. */
  replay({ phone, model, pick }) {
    const request = phone.pushes[pick % phone.pushes.length];
    if (request)
      model.underWay.push(
        phone.user.call(sync, request).then(
          () => {},
          error => error,
        ),
      );
  },
  sync: syncOver('online'),
  syncMeanwhile: syncOver('online', { isAwaited: false }),
  goOffline: syncOver('offline'),
  loseAnswers: syncOver('losing answers'),
};

const step = fc.record({
  who: fc.nat(2),
  pick: fc.nat(),
  action: fc.constantFrom(
    ...Object.keys(ACTIONS),
    'edit',
    'edit',
    'edit',
    'create',
    'syncMeanwhile',
  ),
});

const byId = records =>
  Object.fromEntries(records.map(record => [record.id, record]));

async function converges(steps) {
  const [owner, member] = [
    await server.newUser({ plan: 'pro' }),
    await server.newUser(),
  ];
  const home = await owner.newProperty();
  await owner.share(home, member, 'member');
  const model = newModel();
  model.assets.set((await owner.newAsset(home)).id, {});
  const phones = await Promise.all(
    [owner, owner, member].map((user, index) =>
      openPhone(user, OWN_FIELDS[index]),
    ),
  );

  for (const [index, { who, pick, action }] of steps.entries()) {
    const phone = phones[who];
    const known = await phone.device.list('asset');
    const asset = known[pick % known.length];
    try {
      await ACTIONS[asset ? action : 'create']({
        phone,
        model,
        propertyId: home.id,
        asset,
        pick,
        text: `step ${index}`,
      });
    } catch (error) {
      // A sync may have just brought another device's delete.
      if (error.status !== 404 || model.assets.has(asset.id)) throw error;
    }
  }

  expect((await Promise.all(model.underWay)).filter(Boolean)).toEqual([]);
  for (const phone of phones) phone.link = 'online';
  for (let round = 0; round < 2; round++)
    await Promise.all(phones.map(({ device }) => device.syncNow()));

  const stored = {
    asset: await owner.list('asset'),
    serviceEntry: await owner.list('serviceEntry'),
  };
  const idsOf = records => new Set(records.map(({ id }) => id));
  expect(idsOf(stored.asset)).toEqual(new Set(model.assets.keys()));
  expect(byId(stored.asset)).toMatchObject(Object.fromEntries(model.assets));
  expect(
    stored.asset.filter(({ name }) => model.replacedNames.has(name)),
  ).toEqual([]);
  expect(idsOf(stored.serviceEntry)).toEqual(
    new Set(
      [...model.entries.keys()].filter(id =>
        model.assets.has(model.entries.get(id)),
      ),
    ),
  );
  for (const { device } of phones) {
    expect(device.backlog.get().pending).toBe(0);
    for (const [type, records] of Object.entries(stored))
      expect(byId(await device.list(type))).toEqual(byId(records));
  }
}

test(
  'three devices that edit, delete, go offline, replay and have wrong clocks all converge, and lose no edit',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 50, maxLength: 70 }),
        converges,
      ),
      {
        seed: SEED,
        numRuns: RUNS,
        endOnFailure: true,
      },
    ),
  RUNS * 20_000,
);
