// What the log says is what tasks and parts show.
import { act, fireEvent, screen } from '@testing-library/react-native';

import { getLoadedFits } from '@home-equipment/data/api/blueprint';
import { addDays, formatDate, today } from '@home-equipment/data/dates';
import { slotPartId } from '@home-equipment/data/rules/blueprint';

import { answerQuestion } from '@app/components/test/prompts';

import { openApp } from '../../../test/app/openApp';
import { FakeServer } from '../../../test/data/fakeServer';

jest.setTimeout(180_000);

const PATIENT = { timeout: 20_000 };
const daysAgo = days => addDays(today(), -days);
const find = text => screen.findAllByText(text, {}, PATIENT);
const labelled = async name =>
  (await screen.findAllByLabelText(name, {}, PATIENT)).at(-1);

async function start(tasks, unit = {}) {
  const server = new FakeServer();
  server.on(getLoadedFits, () => ({ fits: [] }));
  const propertyId = server.add('property', { name: 'Home' }).id;
  const assetId = server.add('asset', {
    propertyId,
    module: 'hvac',
    brand: 'Acme',
    model: 'AB-100',
    systemType: 'Furnace',
    ...unit,
  }).id;
  for (const task of tasks)
    server.add('lifecycleTask', {
      propertyId,
      assetId,
      intervalDays: 90,
      ...task,
    });
  const app = await openApp(server);
  async function press(name) {
    const button = await labelled(name);
    await act(async () => fireEvent.press(button));
    await app.settle();
  }
  async function save() {
    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Save' })),
    );
    await app.settle();
    await app.sync();
  }
  return { ...app, server, assetId, propertyId, press, save };
}

const FILTER = {
  title: 'Replace the filter',
  partSlot: 'air-filter',
  lastDoneAt: daysAgo(100),
};

test('Done follows its entry: corrected, unticked, done again and deleted', async () => {
  const { server, assetId, go, press, save, sync } = await start([FILTER]);
  const showTasks = () => go('Asset', { assetId, tab: 'lifecycle' });
  await showTasks();
  await press('Mark done: Replace the filter');
  await find('Done today');
  await sync();
  const [entry] = server.all('serviceEntry');
  expect(entry.partIds).toEqual([slotPartId(assetId, 'air-filter')]);

  await go('EditServiceEntry', { assetId, entryId: entry.id });
  await labelled('Work done');
  fireEvent(
    screen.UNSAFE_getAllByProps({ label: 'Date', value: today() })[0],
    'change',
    daysAgo(20),
  );
  await save();
  await find(new RegExp(`Last done ${formatDate(daysAgo(20))}`));

  await go('EditServiceEntry', { assetId, entryId: entry.id });
  await press(/^Air filter/);
  await save();
  await find(/10 days overdue/);

  await act(() => new Promise(resolve => setTimeout(resolve, 900)));
  await press('Mark done: Replace the filter');
  await find('Done today');
  await sync();
  const again = server.all('serviceEntry').find(one => one.id !== entry.id);
  await go('EditServiceEntry', { assetId, entryId: again.id });
  await press('Delete entry');
  await answerQuestion('Delete');
  await find(/10 days overdue/);
});

test('a double tap marks one task, named in the toast, and inspecting replaces nothing', async () => {
  const { server, go, sync } = await start([
    { ...FILTER, title: 'Inspect the filter' },
    { title: 'Oil it', lastDoneAt: daysAgo(95) },
  ]);
  await go('Tabs', { screen: 'Reminders' });
  const buttons = [
    await labelled('Mark done: Inspect the filter'),
    await labelled('Mark done: Oil it'),
  ];
  await act(async () => buttons.forEach(button => fireEvent.press(button)));
  await find(/^Logged: Inspect the filter\./);
  await sync();
  expect(server.all('serviceEntry')).toMatchObject([
    { description: 'Inspect the filter', partIds: [] },
  ]);
});

test('a typed task finds its part, goes on the shopping list, and stops when the part is dismissed', async () => {
  const { server, assetId, go, press, save } = await start([]);
  await go('EditTask', { assetId });
  fireEvent.changeText(await labelled('Task'), 'Change furnace air filter');
  fireEvent.changeText(await labelled(/^Repeat every/), '7');
  await find(formatDate(addDays(today(), 7)));
  await save();
  expect(server.all('lifecycleTask')).toMatchObject([
    { partSlot: 'air-filter', replacesPart: true, trackedFrom: today() },
  ]);
  await go('ShoppingList');
  await find(/× Air filter/);

  await go('Part', { assetId, partId: slotPartId(assetId, 'air-filter') });
  await press('Dismiss: this unit has none');
  await go('Asset', { assetId, tab: 'lifecycle' });
  await find('No reminders');
});

test('an old unit is offered its tasks, has no record of them, and they are marked done together with one Undo', async () => {
  const { server, go, press, save, sync, settle } = await start(
    ['Oil it', 'Dust it'].map(title => ({ title })),
    { installDate: '2001', warrantyEndDate: addDays(today(), 22) },
  );
  await find('1 unit may need replacing');
  await find('Warranty ends in 22 days');
  await go('Tabs', { screen: 'Reminders' });
  await find('No record');
  await press('Add them');
  await sync();
  expect(server.all('lifecycleTask').length).toBeGreaterThan(2);

  await go('MarkDone');
  for (const row of (await screen.findAllByRole('checkbox', {}, PATIENT)).slice(
    0,
    2,
  ))
    fireEvent.press(row);
  await save();
  expect(server.all('serviceEntry')).toHaveLength(2);
  await press('Undo');
  await settle();
  await sync();
  expect(server.all('serviceEntry')).toEqual([]);
});
