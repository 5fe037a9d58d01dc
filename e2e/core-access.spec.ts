// One walk through the core screens, which checks each state that it passes.
import { drawPlate } from '../packages/label-reader/test/draw-plate';
import { drawReceipt } from '../packages/label-reader/test/draw-receipt';
import { makeManual } from '../packages/label-reader/test/make-manual';

import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { chooseFiles, exactButton, field, openTab, press, see } from './steps';

const PLATE = {
  brand: 'Goodman',
  type: 'GAS FURNACE',
  model: 'GMVC960803BN',
  serial: '1903456782',
};
const LONG_NAME =
  'Refrigerator in the downstairs mother-in-law apartment, behind the pantry';

function controlsOf(page) {
  return {
    button: name => exactButton(page, name),
    tap: name => press(page, name),
    field: name => field(page, name),
    openTab: name => openTab(page, name),
    see: text => see(page, text, { timeout: 60_000 }),
    choose: (name, buffer, mimeType = 'image/jpeg') =>
      chooseFiles(page, name, { name: 'Picked file', mimeType, buffer }),
  };
}

async function newHome(server, plan = 'pro') {
  const user = await server.newUser({ plan });
  return { user, home: await user.newProperty() };
}

test.beforeEach(() => test.slow());

test('scanning, with and without a connection', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const { tap, field, openTab, see, choose } = controlsOf(page);
  await signIn((await newHome(server)).user);
  await see('Scan your first nameplate');
  await expectAccessible(page, 'Home', 'empty');
  await tap('Scan your first nameplate');
  await choose('Choose photo', Buffer.from('not a picture'));
  await see('This file cannot be read');
  await expectAccessible(page, 'Scanner', 'wrong file');

  await choose('Choose photo', await drawPlate(PLATE));
  await see('Manufacture date');
  await expectAccessible(page, 'ReviewScan');
  await tap('Nameplate photo');
  await expectAccessible(page, 'Photo');
  await tap('Back');
  await tap('Save');
  await see('Scan another');
  await expectAccessible(page, 'ScannedAsset');

  await openTab('Scan');
  await context.setOffline(true);
  await see('No connection');
  await expectAccessible(page, 'Scan', 'offline');
  await choose(
    'Choose photo',
    await drawPlate({ ...PLATE, serial: '2001456700' }),
  );
  await tap('Save');
  await see('Enter the brand');
  await expectAccessible(page, 'ReviewScan', 'errors');
  await field('Brand').fill('Unknown');
  await field('Model').fill('Unknown');
  await field('Type').fill('Furnace');
  await tap('Save');
  await context.setOffline(false);
  await tap('Read this photo');
  await see('Empty fields are filled in');
  await expectAccessible(page, 'ReadPhoto');
  await tap('Save');
  await see('2001456700');
});

test('the blueprint, documents and search', async ({
  page,
  server,
  signIn,
}) => {
  const { tap, openTab, see, choose } = controlsOf(page);
  const { user, home } = await newHome(server, 'fleet');
  const fridge = await user.newAsset(home, {
    name: LONG_NAME,
    module: 'appliances',
    brand: 'LG',
    model: 'LRFXC2406D',
    systemType: 'Refrigerator',
    warrantyEndDate: '2150-01-01',
  });
  await user.create('lifecycleTask', {
    propertyId: home.id,
    assetId: fridge.id,
    title: 'Replace the water filter',
    intervalDays: 180,
    partSlot: 'water-filter',
    lastDoneAt: '2020-01-01',
  });
  await signIn(user);
  await tap(/^Appliances/);
  await see('overdue since');
  await expectAccessible(page, 'Module');
  await tap(/^Refrigerator in/);
  await tap(/^Add the manual/);
  await choose('Choose files', await makeManual(), 'application/pdf');
  await see('Picked file');
  await expectAccessible(page, 'AddDocuments');
  await tap('Save');
  await see('suggestions to review');
  await expectAccessible(page, 'Asset', 'blueprint');

  await tap(/suggestions to review/);
  await tap(/^Accept .*HS-40712/);
  await tap(/^Reject Blower motor/);
  await see('Undo');
  await expectAccessible(page, 'ManualParts');
  await tap('Back');
  await tap('Shopping list');
  await see('LT1000P');
  await expectAccessible(page, 'ShoppingList');
  await tap('Back');

  await openTab('Documents');
  await see('3 pages');
  await expectAccessible(page, 'Asset', 'documents');
  await tap(/^Picked file/);
  await expect(page.getByRole('img', { name: 'Page 1 of 3' })).toBeVisible();
  await expectAccessible(page, 'Document');
  await tap('Document options');
  await tap('Rename or move');
  await see('Kind');
  await expectAccessible(page, 'EditDocument');
  await tap('Cancel');
  await tap('Back');

  await tap('Search');
  await page.getByRole('searchbox').last().fill('filter');
  await see('Page 2');
  await expectAccessible(page, 'Search');
  await tap(/^Water filter, LT1000P/);
  await see('Buy at Amazon');
  await expectAccessible(page, 'Part');
  await tap('Edit');
  await see('Quantity');
  await expectAccessible(page, 'EditPart');
});

test('the service log, receipts, and an asset deleted elsewhere', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const { tap, field, openTab, see, choose } = controlsOf(page);
  const { user, home } = await newHome(server);
  const furnace = await user.newAsset(home, {
    name: 'Furnace',
    systemType: 'Furnace',
  });
  await signIn(user);
  await tap(/^Furnace/);
  await openTab('Service');
  await tap('Replaced filter');
  await tap('Add receipt');
  await field('Vendor').fill('Johansson Brothers Heating and Plumbing Supply');
  await field('Total').fill('12345.60');
  await choose(
    'Choose photo',
    await drawReceipt({
      vendor: 'JOHANSSON',
      date: '03/14/2025',
      total: 1234560,
    }),
  );
  await see('Remove file');
  await expectAccessible(page, 'EditReceipt');
  await tap('Save');
  await see('Detach');
  await expectAccessible(page, 'NewServiceEntry');
  await tap('Save');
  await see('Total cost');
  await expectAccessible(page, 'Asset', 'service');
  await tap(/^Replaced filter.+\d{4}/);
  await see('Delete entry');
  await expectAccessible(page, 'EditServiceEntry');
  await tap('Cancel');

  await tap('Back');
  await tap('Receipts');
  await see('Johansson');
  await expectAccessible(page, 'Receipts');
  await tap('Back');
  await tap(/^Furnace/);
  await tap('Edit');
  await see('Manufacture date');
  await expectAccessible(page, 'EditAsset');
  await tap('Cancel');

  await context.setOffline(true);
  await user.remove('asset', furnace.id);
  await context.setOffline(false);
  await see('This asset is gone');
  await expectAccessible(page, 'Asset', 'gone');
});

test('an employee, who becomes read-only', async ({ page, server, signIn }) => {
  const { button, tap, openTab, see } = controlsOf(page);
  const { user, home } = await newHome(server, 'fleet');
  const { id: assetId } = await user.newAsset(home, {
    name: 'Furnace',
    systemType: 'Furnace',
  });
  await user.create('part', {
    propertyId: home.id,
    assetId,
    kind: 'wear',
    description: 'Fan belt',
  });
  const employee = await server.newUser();
  await user.share(home, employee, 'employee');
  await signIn(employee);
  await tap(/^Furnace/);
  await tap(/^Fan belt/);
  await see('Replaced today');
  await expect(button('Delete part')).toBeHidden();

  await user.setPlan('pro');
  await page.goto('/');
  await tap(/^Furnace/);
  await expect(button('Fan belt, No number yet')).toBeVisible();
  await see('This property is read-only');
  await expect(button(/^(Edit|Delete asset|Add a part)$/)).toBeHidden();
  await expectAccessible(page, 'Asset', 'read-only');
  await openTab('Scan');
  await see('Equipment cannot be added here');
});
