import { addDays, todayIn } from '@home-equipment/data/dates';
import { taskStandings } from '@home-equipment/data/rules/due';
import { upkeepOfTask } from '@home-equipment/data/rules/starting-tasks';
import { CATALOG_FACTS } from '@home-equipment/equipment-catalog/record-facts';

import { startTestServer } from '../../test/harness';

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

test('tasks count from the install date, and an old unit has no record', async () => {
  const standing = async installDate => {
    const { asset, tasks } = await addFurnace({ installDate });
    return taskStandings({
      assets: [asset],
      tasks: tasks.filter(isFilterTask),
      entries: [],
      parts: [],
    })[0];
  };
  expect(await standing('2009')).toMatchObject({
    state: 'noRecord',
    due: '2009-04-01',
  });
  expect(await standing(daysFromNow(-30))).toMatchObject({
    state: 'tracked',
    due: daysFromNow(60),
  });
  expect(await standing(null)).toMatchObject({
    state: 'tracked',
    due: daysFromNow(90),
  });
});

test("a maker's interval lasts only while the brand and the task stay as they were", async () => {
  const { user, asset, tasks } = await addFurnace({
    brand: 'LG',
    systemType: 'Refrigerator',
  });
  const { id } = tasks.find(
    task => task.source === 'oem' && task.partSlot === 'water-filter',
  );
  const sourceAfter = async (type, recordId, fields) => {
    await user.update(type, recordId, fields);
    return (await user.get('lifecycleTask', id)).source;
  };
  expect(await sourceAfter('asset', asset.id, { brand: 'Acme' })).toBe(
    'typical',
  );
  expect(await sourceAfter('asset', asset.id, { brand: 'LG' })).toBe('oem');
  expect(await sourceAfter('lifecycleTask', id, { title: 'Wipe it' })).toBe(
    'user',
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

test('a task that was renamed and kept its source, as in release 0.2.0, keeps its name when the asset is corrected', async () => {
  const { user, asset, tasks } = await addFurnace();
  const { id, source } = tasks.find(isFilterTask);
  const title = 'Filter, from the box in the garage';
  await user.update('lifecycleTask', id, { title });
  await user.update('lifecycleTask', id, { source });
  await user.update('asset', asset.id, { installDate: '2019' });
  expect(await user.get('lifecycleTask', id)).toMatchObject({ title });
});

test('a declined task does not return when a wrong type is put right again', async () => {
  const { user, asset, tasks } = await addFurnace();
  const task = tasks.find(isFilterTask);
  const { key } = upkeepOfTask(task, asset, CATALOG_FACTS.upkeepOf);
  await user.remove('lifecycleTask', task.id);
  await user.update('asset', asset.id, { declinedTasks: [key] });
  for (const systemType of ['Water heater', 'Gas furnace'])
    await user.update('asset', asset.id, { systemType });
  expect(await user.list('lifecycleTask')).toHaveLength(tasks.length - 1);
});
