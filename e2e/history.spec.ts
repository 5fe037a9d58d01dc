import { expect, test } from './fixtures';
import { openTab, press, see, shown } from './steps';

test.beforeEach(async ({ server, signIn }) => {
  const user = await server.newUser({ plan: 'pro' });
  const partner = await user.create('partner', {
    name: 'Lakeside',
    email: 'office@example.com',
  });
  await user.newAsset(await user.newProperty(), {
    name: 'Basement furnace',
    partnerId: partner.id,
  });
  await signIn(user);
});

test("the browser's Back and Forward move between screens, also after a reload", async ({
  page,
}) => {
  await openTab(page, 'Settings');
  await press(page, 'Service partners');
  await expect(page).toHaveURL('/settings/partners');
  await expect(page).toHaveTitle('Partners – Home Equipment');
  await page.goBack();
  await see(page, 'Export my data');
  await page.goBack();
  await see(page, 'Recently added');
  await page.goForward();
  await page.goForward();
  await see(page, 'Lakeside');

  await page.reload();
  await see(page, 'Lakeside');
  await page.goBack();
  await see(page, 'Export my data');
  await page.goBack();
  await press(page, /^Basement furnace/);
  await see(page, 'Serviced by Lakeside');
  await page.goBack();
  await see(page, 'Recently added');
});

test('a reload stays on a form, over the screens that led to it', async ({
  page,
}) => {
  await press(page, /^Basement furnace/);
  await page.getByRole('tab', { name: 'Lifecycle' }).click();
  await press(page, 'Edit');
  await expect(page).toHaveURL(/\/asset\/[\w-]+;tab=lifecycle\/edit-asset;/);
  await page.reload();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue(
    'Basement furnace',
  );
  await press(page, 'Cancel');
  await expect(page.getByRole('tab', { name: 'Lifecycle' })).toHaveAttribute(
    'aria-selected',
    'true',
  );

  await page.goto('/settings/asset/no-such-asset');
  await see(page, 'This asset is gone');
});

test('Back asks before it loses what was typed in a form or a sheet', async ({
  page,
}) => {
  await press(page, /^Basement furnace/);
  await press(page, 'Request quote');
  await page.getByLabel('Message').fill('The blower rattles');
  await page.goBack();
  await press(page, 'Keep editing');
  await expect(page.getByLabel('Message')).toHaveValue('The blower rattles');
  await page.goBack();
  await press(page, 'Discard');
  await see(page, 'Recently added');

  await press(page, 'Property details');
  await press(page, 'Edit');
  await page.getByLabel('Address', { exact: true }).fill('12 Oak Lane');
  await page.goBack();
  await press(page, 'Keep editing');
  await expect(page).toHaveURL(/\/edit-property;propertyId=/);
  await page.goBack();
  await press(page, 'Discard');
  await expect(page).toHaveURL(/\/property\/[\w-]+$/);

  await press(page, 'Delete property');
  await see(page, 'Delete Maple Street?');
  await page.goBack();
  await see(page, 'Recently added');
  await expect(shown(page, 'Delete Maple Street?')).toHaveCount(0);
});
