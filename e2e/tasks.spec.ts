// What the log says is what tasks and parts show.
import { addDays, formatDate, todayIn } from '@home-equipment/data/dates';

import { expect, test } from './fixtures';
import { button, field, openTab, press, see, shown } from './steps';

test.use({ timezoneId: 'UTC' });

const today = todayIn('UTC', new Date());
const daysAgo = days => addDays(today, -days);

/** Without a plan, so that the unit has these tasks alone. */
async function furnaceWith(server, tasks, fields = {}) {
  const user = await server.newUser();
  const home = await user.newProperty({ lat: null, lng: null });
  const asset = await user.newAsset(home, {
    name: 'Basement furnace',
    systemType: 'Furnace',
    ...fields,
  });
  for (const task of tasks)
    await user.create('lifecycleTask', {
      propertyId: home.id,
      assetId: asset.id,
      intervalDays: 90,
      ...task,
    });
  return user;
}

const FILTER = {
  title: 'Replace the filter',
  partSlot: 'air-filter',
  lastDoneAt: daysAgo(100),
};

test('a task follows its entry when that is corrected, unticked or deleted', async ({
  page,
  server,
  signIn,
}) => {
  await signIn(await furnaceWith(server, [FILTER]));
  await press(page, /^Basement furnace/);
  async function changeEntry(change) {
    await openTab(page, /Service|Log/);
    await button(
      page,
      new RegExp(`^Replace the filter, ${formatDate(change.date)}`),
    ).click();
    await change.act();
    await openTab(page, /Lifecycle/);
  }
  await openTab(page, /Lifecycle/);
  await press(page, 'Mark done: Replace the filter');
  await see(page, 'Done today');
  await openTab(page, /Blueprint/);
  await press(page, /^Air filter/);
  await see(page, formatDate(today));
  await press(page, 'Back');

  await changeEntry({
    date: today,
    async act() {
      await field(page, 'Date').fill(daysAgo(20));
      await press(page, 'Save');
    },
  });
  await see(page, `Last done ${formatDate(daysAgo(20))}`);
  await changeEntry({
    date: daysAgo(20),
    async act() {
      await page.getByRole('checkbox', { name: /^Air filter/ }).click();
      await press(page, 'Save');
    },
  });
  await see(page, /10 days overdue/);

  await press(page, 'Mark done: Replace the filter');
  await see(page, 'Done today');
  await changeEntry({
    date: today,
    async act() {
      await press(page, 'Delete entry');
      await press(page, 'Delete');
    },
  });
  await see(page, /10 days overdue/);
});

test('a double tap marks one task, named in the toast, and inspecting replaces nothing', async ({
  page,
  server,
  signIn,
}) => {
  const user = await furnaceWith(server, [
    { ...FILTER, title: 'Inspect the filter' },
    { title: 'Oil the blower', lastDoneAt: daysAgo(95) },
  ]);
  await signIn(user);
  await press(page, /^2 tasks overdue/);
  await page.clock.setFixedTime(Date.now());
  await press(page, 'Mark done: Inspect the filter');
  await see(page, /^Logged: Inspect the filter\./);
  await press(page, 'Mark done: Oil the blower');
  await expect
    .poll(() => user.list('serviceEntry'))
    .toMatchObject([{ description: 'Inspect the filter', partIds: [] }]);
  await see(page, /5 days overdue/);
});

test('a typed task finds its part, goes on the shopping list, and stops when the part is dismissed', async ({
  page,
  server,
  signIn,
}) => {
  await signIn(await furnaceWith(server, []));
  await press(page, /^Basement furnace/);
  await openTab(page, /Lifecycle/);
  await press(page, 'Add task');
  await field(page, 'Task').fill('Change furnace filter');
  await field(page, /^Repeat every/).fill('7');
  await see(page, formatDate(addDays(today, 7)));
  await press(page, 'Save');
  await see(page, `Due ${formatDate(addDays(today, 7))}`);
  await press(page, 'Back');
  await press(page, 'Shopping list');
  await press(page, /× Air filter/);
  await press(page, 'Dismiss: this unit has none');
  await see(page, 'Nothing to buy');
  await openTab(page, 'Reminders');
  await see(page, 'Nothing is due');
});

test('an old unit needs attention, is offered its tasks, and has them marked done together with one Undo', async ({
  page,
  server,
  signIn,
}) => {
  const user = await furnaceWith(
    server,
    [{ title: 'Oil the blower' }, { title: 'Dust it' }],
    {
      installDate: '2001',
      warrantyEndDate: addDays(today, 22),
    },
  );
  await user.setPlan('pro');
  await signIn(user);
  await see(page, 'Warranty ends in 22 days');
  await press(page, /^1 unit may need replacing/);
  await see(page, 'Past its typical life');

  await openTab(page, 'Reminders');
  await press(page, 'Add them');
  await press(page, 'Say when it was done: Replace the air filter');
  await press(page, 'About a month ago');
  await see(page, /in 60 days/);
  await expect(shown(page, 'Add them')).toHaveCount(0);

  await press(page, 'Mark several done');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await press(page, 'Save');
  await see(page, '2 tasks logged as done.');
  await press(page, 'Undo');
  await see(page, 'No record of when it was last done');
  await expect.poll(() => user.list('serviceEntry')).toEqual([]);
});
