// The app's own sync engine, three times over, against a real server.
import fc from 'fast-check';

import { getAccount } from '@home-equipment/data/api/auth';
import { newId } from '@home-equipment/data/ids';

import { createApi, OfflineError } from '../../../App/app/data/api/client';
import { Device } from '../../../App/app/data/engine/device';
import { openDatabase } from '../../../App/app/db/database';
import { connectInMemory } from '../../../App/test/data/sqlite';

import { startTestServer } from './harness';

const CLOCK_SKEWS_MS = [0, 3_600_000, -3_600_000];
// Each device has a field that only it edits, so its last value there must survive.
const OWN_FIELDS = ['place', 'notes', 'capacity'];

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function openDevice(user, skew) {
  const api = createApi({ serverUrl: server.url, token: user.token });
  const link = { state: 'online' };
  async function call(...args) {
    if (link.state === 'offline') throw new OfflineError();
    const answer = await api.call(...args);
    if (link.state === 'answer lost') throw new OfflineError();
    return answer;
  }
  const device = await Device.open({
    database: await openDatabase(connectInMemory(newId())),
    api: { ...api, call },
    fileStore: { remove: async () => {} },
    account: await user.call(getAccount),
    folder: 'files',
    clock: () => Date.now() + skew,
  });
  await device.syncNow();
  return { device, link };
}

const step = fc.record({
  who: fc.nat(2),
  pick: fc.nat(),
  action: fc.constantFrom(
    'create',
    'edit',
    'edit',
    'edit',
    'delete',
    'online',
    'online',
    'offline',
    'answer lost',
  ),
});

test('three devices that edit, delete, go offline and replay all converge, and lose no edit', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 40, maxLength: 60 }),
    async steps => {
      const user = await server.newUser();
      const home = await user.newProperty();
      const expected = new Map([[(await user.newAsset(home)).id, {}]]);
      const devices = await Promise.all(
        CLOCK_SKEWS_MS.map(skew => openDevice(user, skew)),
      );

      for (const [index, { who, pick, action }] of steps.entries()) {
        const { device, link } = devices[who];
        const known = await device.list('asset');
        const id = known[pick % known.length]?.id;
        if (action === 'create' || !id) {
          const fields = {
            propertyId: home.id,
            module: 'hvac',
            brand: 'Acme',
            model: 'AB-100',
          };
          expected.set(await device.create('asset', fields), {});
        } else if (action === 'edit') {
          const own = { [OWN_FIELDS[who]]: `step ${index}` };
          await device.update('asset', id, { ...own, name: `step ${index}` });
          Object.assign(expected.get(id) ?? {}, own);
        } else if (action === 'delete') {
          await device.delete('asset', id);
          expected.delete(id);
        } else {
          link.state = action;
          await device
            .syncNow()
            .catch(error => expect(error).toBeInstanceOf(OfflineError));
        }
      }

      for (const { link } of devices) link.state = 'online';
      for (let round = 0; round < 2; round++)
        await Promise.all(devices.map(({ device }) => device.syncNow()));
      const byId = assets =>
        Object.fromEntries(assets.map(asset => [asset.id, asset]));
      const stored = byId(await user.list('asset'));
      expect(Object.keys(stored).sort()).toEqual([...expected.keys()].sort());
      expect(stored).toMatchObject(Object.fromEntries(expected));
      for (const { device } of devices)
        expect(byId(await device.list('asset'))).toEqual(stored);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 12, endOnFailure: true });
});
