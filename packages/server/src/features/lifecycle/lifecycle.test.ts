import { addDays, todayIn } from '@home-equipment/data/dates';
import { dueAt } from '@home-equipment/data/rules/due';

import { startTestServer } from '../../../test/harness';

let server;
beforeAll(async () => {
  server = await startTestServer();
}, 120_000);
afterAll(() => server.stop());

const daysFromNow = days => addDays(todayIn('UTC', new Date()), days);
const isFilterTask = task => task.partSlot === 'air-filter';

async function addFurnace(fields = {}, place = {}) {
  const user = await server.newUser();
  const asset = await user.newAsset(await user.newProperty(place), {
    systemType: 'Gas furnace',
    ...fields,
  });
  return { user, asset, tasks: await user.list('lifecycleTask') };
}

test('an old unit starts from today, and a new one from its install date', async () => {
  const old = await addFurnace({ installDate: '2009-05-01' });
  expect(old.tasks.find(isFilterTask)).toMatchObject({
    source: 'typical',
    lastDoneAt: null,
  });
  expect(dueAt(old.tasks.find(isFilterTask), old.asset)).toBe(daysFromNow(90));
  const fresh = await addFurnace({ installDate: daysFromNow(-30) });
  expect(dueAt(fresh.tasks.find(isFilterTask), fresh.asset)).toBe(
    daysFromNow(60),
  );
});

test('a free account outside its trial gets no automatic tasks', async () => {
  expect((await addFurnace({}, { lat: null, lng: null })).tasks).toEqual([]);
});

test('a corrected type swaps the tasks, and keeps those that were used', async () => {
  const { user, asset, tasks } = await addFurnace();
  const used = await user.update('lifecycleTask', tasks.find(isFilterTask).id, {
    lastDoneAt: daysFromNow(-5),
  });
  await user.update('asset', asset.id, { systemType: 'Water heater' });
  const after = await user.list('lifecycleTask');
  expect(after.length).toBeGreaterThan(1);
  expect(after.filter(task => tasks.some(one => one.id === task.id))).toEqual([
    used,
  ]);

  await user.update('asset', asset.id, { systemType: 'Gas furnace' });
  expect((await user.list('lifecycleTask')).map(task => task.id)).toEqual(
    tasks.map(task => task.id),
  );
});

test('a deleted task stays deleted when its asset is edited', async () => {
  const { user, asset, tasks } = await addFurnace();
  await user.remove('lifecycleTask', tasks[0].id);
  await user.update('asset', asset.id, { systemType: 'Furnace' });
  expect(await user.list('lifecycleTask')).toHaveLength(tasks.length - 1);
});
