// The app's own sync engine against a real server that goes back to a backup, or does otherwise than it foresaw.
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { getAccount } from '@home-equipment/data/api/auth';
import { newId } from '@home-equipment/data/ids';
import { upkeepOfTask } from '@home-equipment/data/rules/starting-tasks';
import { CATALOG_FACTS } from '@home-equipment/equipment-catalog/record-facts';

import { createApi } from '../../../App/app/data/api/client';
import { Device } from '../../../App/app/data/engine/device';
import { openDatabase } from '../../../App/app/db/database';
import { connectInMemory } from '../../../App/test/data/sqlite';
import { openBackup, restoreBackup } from '../src/features/backup/restore';

import { startTestServer } from './harness';
import { runCommand } from './server-process';

let original, restored;
beforeAll(async () => {
  original = await startTestServer();
  restored = await startTestServer();
});
afterAll(() => Promise.all([original.stop(), restored.stop()]));

const deviceOf = async (user, api) =>
  Device.open({
    database: await openDatabase(connectInMemory(newId())),
    api,
    account: await user.call(getAccount),
    clock: () => Date.now(),
  });

test('what devices changed after the backup comes back, and undoes nothing later', async () => {
  const user = await original.newUser();
  const home = await user.newProperty();
  const [furnace, scrapped] = [
    await user.newAsset(home),
    await user.newAsset(home),
  ];
  const api = createApi({ serverUrl: original.url, token: user.token });
  const openDevice = () => deviceOf(user, api);
  const [phone, tablet] = [await openDevice(), await openDevice()];
  async function change(device, id, fields) {
    await device.syncNow();
    await device.update('asset', id, fields);
    await device.syncNow();
  }

  await change(phone, furnace.id, { name: 'Before the backup' });
  const file = path.join(original.dataFolder, 'backup.tar');
  await runCommand({ dataFolder: original.dataFolder }, 'backup', file);
  await tablet.syncNow();
  const addedId = await tablet.create('asset', {
    propertyId: home.id,
    module: 'solar',
    brand: 'Acme',
    model: 'PV-1',
  });
  await change(tablet, furnace.id, {
    serial: 'Misread',
    notes: 'Old',
    capacity: '3 tons',
  });
  await phone.syncNow();
  await phone.delete('asset', scrapped.id);
  await change(phone, furnace.id, { serial: 'Corrected', place: 'Attic' });
  await change(phone, addedId, { place: 'Roof' });

  await restoreBackup(restored.services, await openBackup(file));
  await restored.restart();
  Object.assign(api, createApi({ serverUrl: restored.url, token: user.token }));
  await change(await openDevice(), furnace.id, { notes: 'After the restore' });
  // The tablet has seen none of the phone's changes, and reaches the server both before and after it.
  for (const device of [tablet, phone]) await device.syncNow();
  expect(phone.backlog.get().refused).toBe(1);
  await phone.retryRefused();
  for (const device of [phone, tablet]) await device.syncNow();

  const newcomer = await openDevice();
  await newcomer.syncNow();
  const stored = await newcomer.list('asset');
  expect(stored).toMatchObject(
    [
      {
        id: furnace.id,
        name: 'Before the backup',
        serial: 'Corrected',
        place: 'Attic',
        capacity: '3 tons',
        notes: 'After the restore',
      },
      { id: addedId, place: 'Roof' },
    ].sort((one, other) => (one.id < other.id ? -1 : 1)),
  );
  for (const device of [phone, tablet]) {
    expect(await device.list('asset')).toEqual(stored);
    expect(device.backlog.get()).toMatchObject({ pending: 0, refused: 0 });
  }
});

(process.env.TEST_DATABASE_URL ? test.skip : test)(
  'a data folder that is put back from a plain copy recovers too, though other writes have overtaken the device',
  async () => {
    const user = await original.newUser();
    const home = await user.newProperty();
    const [furnace, scrapped] = [
      await user.newAsset(home),
      await user.newAsset(home),
    ];
    const phone = await deviceOf(
      user,
      createApi({ serverUrl: original.url, token: user.token }),
    );
    await phone.syncNow();
    const database = path.join(original.dataFolder, 'database');
    // Nothing else runs meanwhile, so this is what a snapshot of the running server's disk holds.
    cpSync(database, `${database}.copy`, { recursive: true });

    const addedId = await phone.create('asset', {
      propertyId: home.id,
      module: 'solar',
      brand: 'Acme',
      model: 'PV-1',
    });
    await phone.update('asset', furnace.id, { place: 'Attic' });
    await phone.syncNow();
    await original.restart(() => {
      rmSync(database, { recursive: true });
      cpSync(`${database}.copy`, database, { recursive: true });
    });
    await user.remove('asset', scrapped.id);
    for (let count = 0; count < 10; count += 1) await user.newAsset(home);

    await phone.syncNow();
    const stored = await user.list('asset');
    expect(stored).toHaveLength(12);
    expect(stored.find(one => one.id === furnace.id).place).toBe('Attic');
    expect(stored.map(one => one.id)).toContain(addedId);
    expect(await phone.list('asset')).toEqual(stored);
    expect(phone.backlog.get()).toMatchObject({ pending: 0, refused: 0 });
  },
);

async function ownerWithPhone() {
  const user = await original.newUser({ plan: 'pro' });
  // With no lock, no trial starts.
  const { id: propertyId } = await user.newProperty({ lat: null, lng: null });
  const api = createApi({ serverUrl: original.url, token: user.token });
  const phone = await deviceOf(user, api);
  await phone.syncNow();
  async function addFurnace() {
    const assetId = await phone.create('asset', {
      propertyId,
      module: 'hvac',
      brand: 'Acme',
      model: 'F1',
      systemType: 'Furnace',
    });
    const tasks = await phone.list('lifecycleTask', { where: { assetId } });
    const done = {
      action: 'create',
      type: 'serviceEntry',
      id: newId(),
      fields: {
        propertyId,
        assetId,
        date: '2026-01-05',
        description: tasks[0].title,
        taskIds: [tasks[0].id],
      },
    };
    return { assetId, tasks, done };
  }
  return { user, phone, addFurnace };
}

test('offline work on a new asset’s tasks is kept, though the server starts none', async () => {
  const { user, phone, addFurnace } = await ownerWithPhone();
  const { tasks, done } = await addFurnace();
  await phone.write([done]);
  await phone.update('lifecycleTask', tasks[1].id, { intervalDays: 45 });
  await user.setPlan('free');
  await phone.syncNow();

  expect(phone.backlog.get()).toMatchObject({ pending: 0, refused: 0 });
  expect(await user.get('serviceEntry', done.id)).toMatchObject(done.fields);
  expect(await user.get('lifecycleTask', tasks[1].id)).toMatchObject({
    intervalDays: 45,
  });
});

(process.env.TEST_DATABASE_URL ? test.skip : test)(
  'after a restore, a deleted starting task stays deleted, and a Done that was undone and repeated stands',
  async () => {
    const { user, phone, addFurnace } = await ownerWithPhone();
    const { done } = await addFurnace();
    for (const write of [done, { ...done, action: 'delete' }, done]) {
      await phone.write([write]);
      await phone.syncNow();
    }
    const database = path.join(original.dataFolder, 'database');
    cpSync(database, `${database}.earlier`, { recursive: true });

    const { assetId, tasks } = await addFurnace();
    const asset = await phone.get('asset', assetId);
    const { key } = upkeepOfTask(tasks[0], asset, CATALOG_FACTS.upkeepOf);
    await phone.delete('lifecycleTask', tasks[0].id);
    await phone.update('asset', assetId, { declinedTasks: [key] });
    await phone.syncNow();
    await original.restart(() => {
      rmSync(database, { recursive: true });
      cpSync(`${database}.earlier`, database, { recursive: true });
    });
    await phone.syncNow();

    expect({
      tasks: (await user.list('lifecycleTask', { assetId })).length,
      entries: (await user.list('serviceEntry')).length,
      ...phone.backlog.get(),
    }).toMatchObject({ tasks: tasks.length - 1, entries: 1, refused: 0 });
  },
);
