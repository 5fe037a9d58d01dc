import { readFileSync } from 'node:fs';

import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { openTab, press, see, shown } from './steps';

async function askForMail(page, email) {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(email);
  await press(page, 'Send sign-in link');
  await see(page, "Look at the server's console");
}

test('acceptance 1: locking the home base starts a 30-day trial', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await expectAccessible(page, 'SignIn');
  await askForMail(page, 'first@example.com');
  await page.getByLabel('Code', { exact: true }).fill('12');
  await press(page, 'Sign in');
  await see(page, 'Enter the six digits');
  await expectAccessible(page, 'SignIn', 'code');
  await page
    .getByLabel('Code', { exact: true })
    .fill(/code: (\d{6})/.exec(server.printed.at(-1))[1]);
  await page.route('**/api/sync', route => route.abort());
  await press(page, 'Sign in');
  await see(page, 'Your records have not arrived');
  await expectAccessible(page, 'Status');
  await page.unroute('**/api/sync');
  await page.reload();

  await press(page, 'Create property');
  await see(page, 'Enter a name');
  await expectAccessible(page, 'FirstProperty');
  await page.getByLabel('Name', { exact: true }).fill('Maple Street');
  await press(page, 'Lock home base');
  await see(page, 'Location found');
  await press(page, 'Create property');

  for (const text of [
    'Scan your first nameplate',
    '30 days left',
    '0/3',
    '0/10',
  ])
    await see(page, text);
  await expectAccessible(page, 'Home', 'empty');
  await openTab(page, 'Settings');
  await see(page, 'Trial, 30 days left');
  await page.goto('/');
  await shown(page, 'Property details').click();
  await press(page, 'Re-lock home base');
  await see(page, 'Move the home base here?');
  await expectAccessible(page, 'Property', 'question');
  await press(page, 'Cancel');
  await press(page, 'Delete property');
  await press(page, 'Delete');
  await see(page, 'Create property');
});

test('acceptance 7: a second property on PRO asks for Fleet', async ({
  page,
  server,
  signIn,
}) => {
  const user = await server.newUser({ plan: 'pro' });
  await user.newProperty();
  await signIn(user);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Properties/ }).click();
  await press(page, 'Add property');
  await see(page, 'A second property needs the Fleet plan.');
  await see(page, 'See plans');
  expect(await user.list('property')).toHaveLength(1);
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('acceptance 11: the property is saved unlocked, and no trial starts', async ({
    page,
    server,
    signIn,
  }) => {
    const user = await server.newUser();
    await signIn(user);
    await page.getByLabel('Name', { exact: true }).fill('Maple Street');
    await press(page, 'Lock home base');
    await see(page, 'Location access is off');
    await press(page, 'Create property');
    await see(page, 'AI features wait for the lock');
    await expect
      .poll(() => user.list('property'))
      .toMatchObject([{ lockedAt: null, lat: null }]);
    await see(page, 'Not started');
    await openTab(page, 'Reminders');
    await see(page, 'Nothing is due');
    await expectAccessible(page, 'Reminders', 'empty');
    await openTab(page, 'Assistant');
    await expectAccessible(page, 'Assistant', 'locked');
  });
});

test('the link signs in both the tab that it opens and the one that asked', async ({
  page,
  context,
  server,
}) => {
  await askForMail(page, 'tabs@example.com');
  const second = await context.newPage();
  await second.goto(/http\S+#token=\S+/.exec(server.printed.at(-1))[0]);
  await second.getByLabel('Name', { exact: true }).fill('Lake House');
  expect(second.url()).toBe(`${server.url}/`);
  await press(second, 'Create property');
  await page.bringToFront();
  await see(page, 'Scan your first nameplate');

  await openTab(page, 'Settings');
  await press(page, 'Sign out');
  await expectAccessible(page, 'Settings', 'menu');
  await press(page, 'On this device');
  await see(second, 'Send sign-in link');
  await expect(page).toHaveURL('/');
});

test('a landlord switches and edits properties, and another link leaves them signed in', async ({
  page,
  server,
  signIn,
}) => {
  const user = await server.newUser({ plan: 'fleet' });
  await user.newProperty();
  await user.newAsset(
    await user.newProperty({ name: 'Oak Duplex', kind: 'rental' }),
    { name: 'Attic furnace' },
  );
  await signIn(user);
  await press(page, 'Switch property');
  await page.getByRole('radio', { name: /^Oak Duplex/ }).click();
  await see(page, 'Attic furnace');

  await shown(page, 'Property details').click();
  await press(page, 'Make primary');
  await press(page, 'Edit');
  await page.getByLabel('Address', { exact: true }).fill('12 Oak Lane');
  await press(page, 'Save');
  await expect
    .poll(() => user.list('property'))
    .toContainEqual(
      expect.objectContaining({ address: '12 Oak Lane', isPrimary: true }),
    );

  await signIn(await server.newUser());
  await see(page, `Already signed in as ${user.email}`);
  expect(page.url()).toBe(`${server.url}/`);
});

test("a user takes their data and the app's log, and deletes the account", async ({
  page,
  server,
  signIn,
}) => {
  const user = await server.newUser();
  await user.newProperty();
  await signIn(user);
  await openTab(page, 'Settings');
  await page.route('**/api/sync', route => route.abort());
  await press(page, /^Export my data/);
  await see(page, 'The server cannot be reached');
  await page.unroute('**/api/sync');
  await page.reload();
  const log = page.waitForEvent('download');
  await press(page, /^Share the app's log/);
  expect(readFileSync(await (await log).path(), 'utf8')).toContain(
    'POST /api/sync: OfflineError',
  );

  const download = page.waitForEvent('download');
  await shown(page, 'Export my data').click();
  expect((await download).suggestedFilename()).toBe(
    'home-equipment-export.zip',
  );

  await press(page, 'Delete account');
  await page.getByLabel('Your e-mail address').fill(user.email);
  await press(page, 'Delete my account');
  await see(page, 'Send sign-in link');
  await expect(user.list('property')).rejects.toThrow('401');
});
