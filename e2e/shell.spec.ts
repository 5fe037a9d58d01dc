import { expect, test } from './fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const shown = (page, text) =>
  page.getByText(text).filter({ visible: true }).first();

async function askForMail(page, email) {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send sign-in link').click();
  await expect(shown(page, "Look at the server's console")).toBeVisible();
}

async function openSettings(page) {
  await page.getByLabel('Settings', { exact: true }).click();
}

test('acceptance 1: locking the home base starts a 30-day trial', async ({
  page,
  server,
}) => {
  await askForMail(page, 'first@example.com');
  await page.getByLabel('Code', { exact: true }).fill('12');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Enter the six digits')).toBeVisible();
  await page
    .getByLabel('Code', { exact: true })
    .fill(/code: (\d{6})/.exec(server.printed.at(-1))[1]);
  await button(page, 'Sign in').click();

  await page.getByLabel('Name', { exact: true }).fill('Maple Street');
  await button(page, 'Lock home base').click();
  await expect(shown(page, 'Location found')).toBeVisible();
  await button(page, 'Create property').click();

  for (const text of [
    'Scan your first nameplate',
    '30 days left',
    '0/3',
    '0/10',
  ])
    await expect(shown(page, text)).toBeVisible();
  await page.reload();
  await shown(page, 'Property details').click();
  await button(page, 'Re-lock home base').click();
  await expect(shown(page, 'Move the home base here?')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Delete property').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Create property')).toBeVisible();
});

test('acceptance 7: a second property on PRO asks for Fleet', async ({
  page,
  server,
  signIn,
}) => {
  const user = await server.newUser({ plan: 'pro' });
  await user.newProperty();
  await signIn(user);
  await openSettings(page);
  await page.getByRole('button', { name: /^Properties/ }).click();
  await button(page, 'Add property').click();
  await expect(
    shown(page, 'A second property needs the Fleet plan.'),
  ).toBeVisible();
  await expect(button(page, 'See plans')).toBeVisible();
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
    await button(page, 'Lock home base').click();
    await expect(shown(page, 'Location access is off')).toBeVisible();
    await button(page, 'Create property').click();
    await expect(shown(page, 'AI features wait for the lock')).toBeVisible();
    await expect
      .poll(() => user.list('property'))
      .toMatchObject([{ lockedAt: null, lat: null }]);
    await expect(shown(page, 'Not started')).toBeVisible();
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
  await button(second, 'Create property').click();
  await page.bringToFront();
  await expect(shown(page, 'Scan your first nameplate')).toBeVisible();

  await openSettings(page);
  await button(page, 'Sign out').click();
  await shown(page, 'On this device').click();
  await expect(button(second, 'Send sign-in link')).toBeVisible();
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
  await button(page, 'Switch property').click();
  await shown(page, 'Oak Duplex').click();
  await expect(shown(page, 'Attic furnace')).toBeVisible();

  await shown(page, 'Property details').click();
  await button(page, 'Make primary').click();
  await button(page, 'Edit').click();
  await page.getByLabel('Address', { exact: true }).fill('12 Oak Lane');
  await button(page, 'Save').click();
  await expect
    .poll(() => user.list('property'))
    .toContainEqual(
      expect.objectContaining({ address: '12 Oak Lane', isPrimary: true }),
    );

  await signIn(await server.newUser());
  await expect(shown(page, `Already signed in as ${user.email}`)).toBeVisible();
  expect(page.url()).toBe(`${server.url}/`);
});

test('a user takes their data and deletes the account', async ({
  page,
  server,
  signIn,
}) => {
  const user = await server.newUser();
  await user.newProperty();
  await signIn(user);
  await openSettings(page);
  const download = page.waitForEvent('download');
  await shown(page, 'Export my data').click();
  expect((await download).suggestedFilename()).toBe(
    'home-equipment-export.zip',
  );

  await button(page, 'Delete account').click();
  await page.getByLabel('Your e-mail address').fill(user.email);
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Send sign-in link')).toBeVisible();
  await expect(user.list('property')).rejects.toThrow('401');
});
