// Every screen outside the asset's own, with long names and real data, under the accessibility check.
import { nameCompany, sendInvitation } from '@home-equipment/data/api/sharing';

import {
  recallRecord,
  startFakeFeed,
} from '../packages/integration-cpsc/test/fake-feed';
import { runRecallCheck } from '../packages/server/src/features/recalls/daily-check';

import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { chooseCsv, openTab, press, see } from './steps';

test.describe.configure({ mode: 'parallel', timeout: 240_000 });

const LONG_NAME = 'Saint-Barthélemy Apartments, North Building';

async function furnish(server) {
  const owner = await server.newUser({ plan: 'fleet' });
  const home = await owner.newProperty({
    name: 'Oak Duplex',
    address: '1420 West Minnehaha Parkway, Minneapolis',
    kind: 'rental',
  });
  const other = await owner.newProperty({ name: LONG_NAME, kind: 'rental' });
  const partner = await owner.create('partner', {
    name: 'Lakeside Heating & Air Conditioning',
    trade: 'HVAC',
    phone: '612-555-0100',
    email: 'dispatch.office@lakeside-heating.example.com',
  });
  const furnace = await owner.newAsset(home, {
    name: 'Basement furnace',
    brand: 'Northwind',
    model: 'NW80A-060',
    systemType: 'Furnace',
    mfgDate: '2009-03',
    place: 'Unit 2',
    partnerId: partner.id,
  });
  await owner.newAsset(other, {
    module: 'plumbing',
    systemType: 'Water heater',
  });
  const onFurnace = { propertyId: home.id, assetId: furnace.id };
  await owner.create('lifecycleTask', {
    ...onFurnace,
    title: 'Clear the condensate trap',
    intervalDays: 90,
    lastDoneAt: '2025-01-01',
  });
  await owner.create('serviceEntry', {
    ...onFurnace,
    date: '2025-02-03',
    description: 'Replaced the igniter',
    costCents: 18500,
  });
  await owner.create('receipt', {
    ...onFurnace,
    date: '2025-03-01',
    vendor: partner.name,
    totalCents: 1234550,
    taxCategory: 'cleaning_maintenance',
  });
  return { owner, home, other };
}

test('signing in, the first property and a free account', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await expectAccessible(page, 'SignIn');
  await page.getByLabel('E-mail address').fill('new@example.com');
  await press(page, 'Send sign-in link');
  await see(page, "Look at the server's console");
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
  await press(page, 'Create property');
  await openTab(page, 'Reminders');
  await see(page, 'Nothing is due');
  await expectAccessible(page, 'Reminders', 'empty');
  await openTab(page, 'Assistant');
  await expectAccessible(page, 'Assistant', 'locked');

  await openTab(page, 'Settings');
  await expectAccessible(page, 'Settings');
  await press(page, 'Sign out');
  await expectAccessible(page, 'Settings', 'menu');
  await press(page, 'Cancel');
  await press(page, /^Plan,/);
  await see(page, 'No store here');
  await expectAccessible(page, 'Plans');
  await press(page, 'Back');
  await press(page, 'Delete account');
  await expectAccessible(page, 'DeleteAccount');
  await press(page, 'Back');
  await press(page, /^Add your name/);
  await page.getByLabel('Name', { exact: true }).fill('Sam');
  await expectAccessible(page, 'Profile');
  await press(page, 'Cancel');
  await expectAccessible(page, 'Profile', 'question');
});

test('upkeep, requests, partners and the assistant', async ({
  page,
  server,
  signIn,
}) => {
  const { owner } = await furnish(server);
  const feed = await startFakeFeed([recallRecord()]);
  await runRecallCheck(server.services, { feedUrl: feed.url }).finally(
    feed.close,
  );
  await signIn(owner);
  await see(page, 'may be affected by a recall');
  await press(page, 'Switch property');
  await see(page, 'With a recall warning');
  await expectAccessible(page, 'SwitchProperty');
  await page.getByRole('radio', { name: /^Saint-Barthélemy/ }).click();
  await see(page, 'Recall warnings at 1 other property');
  await press(page, 'See which');
  await page.getByRole('radio', { name: /^Oak Duplex/ }).click();

  await openTab(page, 'Reminders');
  await see(page, 'Clear the condensate trap');
  await expectAccessible(page, 'Reminders');
  await press(page, /^Clear the condensate trap/);
  await press(page, 'Request quote');
  await expect(
    page.getByRole('button', { name: 'Send request' }),
  ).toBeInViewport({ ratio: 1 });
  await expectAccessible(page, 'Asset', 'request sheet');
  await press(page, 'Send request');
  await see(page, /^Failed$/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page, 'Asset', 'lifecycle');
  await press(page, /^Clear the condensate trap/);
  await see(page, 'Next due');
  await expectAccessible(page, 'EditTask');
  await press(page, 'Cancel');

  await openTab(page, 'Assistant');
  await page
    .getByRole('textbox', { name: 'Question' })
    .fill('Should I repair or replace the furnace?');
  await press(page, 'Ask');
  await see(page, 'Request replacement quote');
  await expectAccessible(page, 'Assistant');
  await press(page, /^Request replacement quote/);
  await see(page, 'Preferred date');
  await expectAccessible(page, 'Request');
  await press(page, 'Cancel');

  await openTab(page, 'Settings');
  await press(page, 'Service partners');
  await see(page, '1 asset');
  await expectAccessible(page, 'Partners');
  await press(page, /^Lakeside Heating/);
  await see(page, 'Basement furnace');
  await expectAccessible(page, 'EditPartner');
  await page
    .getByLabel('Property', { exact: true })
    .selectOption({ label: LONG_NAME });
  await page.getByRole('checkbox', { name: 'Acme Water heater' }).click();
  await press(page, 'Save');
  await see(page, '2 assets');
});

test('properties, people and a refused change', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const { owner, home } = await furnish(server);
  await owner.call(nameCompany, {
    body: { name: 'Minnehaha Property Management' },
  });
  await owner.share(
    home,
    await server.newUser({ email: 'caretaker@example.com' }),
    'employee',
  );
  await owner.call(sendInvitation, {
    body: {
      email: 'weekend.caretaker@minnehaha-properties.example.com',
      role: 'employee',
      propertyIds: [home.id],
    },
  });
  await signIn(owner);

  await openTab(page, 'Settings');
  await press(page, 'Team');
  await see(page, /^Open until/);
  await expectAccessible(page, 'People');
  await press(page, /^Company/);
  await expectAccessible(page, 'EditCompany');
  await press(page, 'Cancel');
  await press(page, /^caretaker/);
  await expectAccessible(page, 'EditPerson');
  await press(page, 'Cancel');
  await press(page, 'Back');

  await press(page, /^Properties/);
  await expectAccessible(page, 'Properties');
  await press(page, /^Saint-Barthélemy/);
  await expectAccessible(page, 'Property');
  await press(page, 'Edit');
  await expectAccessible(page, 'EditProperty');
  await context.setOffline(true);
  await page.getByLabel('Address', { exact: true }).fill('9 Harbor Road');
  await press(page, 'Save');
  await owner.setPlan('pro');
  await context.setOffline(false);
  await see(page, /This property is read-only/);
  await press(page, 'Back');
  await press(page, 'Back');
  await press(page, 'Sync, 1 not accepted');
  await see(page, /^Edited property/);
  await expectAccessible(page, 'Sync');

  await owner.setPlan('fleet');
  await press(page, 'Sync now');
  await press(page, /^Edited property/);
  await press(page, 'Open to fix');
  await expect(page.getByLabel('Address', { exact: true })).toHaveValue(
    '9 Harbor Road',
  );
  await page.getByLabel('Address', { exact: true }).fill('11 Harbor Road');
  await press(page, 'Save');
  await see(page, 'Up to date');
  expect(await owner.list('property')).toContainEqual(
    expect.objectContaining({ address: '11 Harbor Road' }),
  );
});

test('the fleet tools', async ({ page, server, signIn }) => {
  await signIn((await furnish(server)).owner);
  await press(page, 'Tax ledger');
  await see(page, '$12,345.50');
  await expectAccessible(page, 'TaxLedger');
  await press(page, 'Back');
  await press(page, 'Insurance dossier');
  await expectAccessible(page, 'Dossier');
  await press(page, 'Back');
  await press(page, 'Batch add');
  await expectAccessible(page, 'BatchAdd');

  await press(page, /^Type in a grid/);
  await page.getByLabel('Brand, row 1').fill('Lennox');
  await press(page, 'Save');
  await see(page, /Enter the model/);
  await expectAccessible(page, 'BatchGrid');
  await press(page, 'Cancel');
  await press(page, 'Discard');

  await press(page, /^Import a CSV file/);
  await chooseCsv(
    page,
    'Brand,Model,Module,Installed,Cost\nCarrier,59SC5A060E141112,HVAC,04/05/2019,1\nBosch,,Appliances,,2\n',
  );
  await see(page, '1 asset to add');
  await expectAccessible(page, 'ImportCsv');
});
