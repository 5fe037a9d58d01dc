// Every screen, opened at its address with long names and real data, under the accessibility check.
// States that take steps to reach are checked in their feature's own journey.
import { createRequire } from 'node:module';

import { chunk } from 'es-toolkit';

import { nameCompany, sendInvitation } from '@home-equipment/data/api/sharing';
import { placeIdOf, placeKey } from '@home-equipment/data/rules/places';

import {
  recallRecord,
  startFakeFeed,
} from '../packages/integration-cpsc/test/fake-feed';
import { drawPlate } from '../packages/label-reader/test/draw-plate';
import {
  FURNACE_MANUAL,
  makeManual,
} from '../packages/label-reader/test/make-manual';
import { runRecallCheck } from '../packages/server/src/features/recalls/daily-check';

import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { openTab, press, see } from './steps';

// Node takes the app's files for CommonJS.
const require = createRequire(import.meta.url);
const { addressOf } = require('../App/app/navigation/addresses.ts');
const { ROUTE_NAMES } = require('../App/app/routes.ts');

test.describe.configure({ mode: 'parallel', timeout: 300_000 });

const LONG_NAME = 'Saint-Barthélemy Apartments, North Building';

// A browser opens the shop in a tab of its own. Reading a photo costs a scan, so the scanner's journey checks it.
const VISITED = ROUTE_NAMES.filter(
  name => !['Shop', 'ManualSite', 'ReadPhoto'].includes(name),
);

/** Words that show that a screen has its data. */
const LOADED = {
  Home: 'may be affected by a recall',
  Reminders: 'Replace the water filter',
  Module: 'overdue since',
  Places: '1 asset',
  Place: 'overdue since',
  Asset: 'suggestions to review',
  EditAsset: 'Manufacture date',
  ScannedAsset: 'Scan another',
  Part: 'Buy at Amazon',
  EditPart: 'Quantity',
  ManualParts: 'HS-40712',
  ShoppingList: 'LT1000P',
  EditDocument: 'Kind',
  Receipts: 'Lakeside Heating',
  EditReceipt: 'Delete receipt',
  EditServiceEntry: 'Delete entry',
  NewServiceEntry: 'Work done',
  EditPurchase: 'Lakeside Heating',
  RetireAsset: 'Its successor',
  MoveAsset: 'Place there',
  EditTask: 'Next due',
  Partners: '1 asset',
  EditPartner: 'Refrigerator in',
  Request: 'Preferred date',
  SwitchProperty: 'With a recall warning',
  TaxLedger: '$12,345.50',
  People: /^Open until/,
  EditPerson: 'Remove access',
  EditCompany: 'Company name',
  Plans: 'No store here',
};

async function newLandlord(server) {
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
  const fridge = await owner.newAsset(home, {
    name: 'Refrigerator in the downstairs mother-in-law apartment, behind the pantry',
    module: 'appliances',
    brand: 'LG',
    model: 'LRFXC2406D',
    systemType: 'Refrigerator',
    mfgDate: '2009-03',
    place: 'Unit 2',
    warrantyEndDate: '2150-01-01',
    partnerId: partner.id,
  });
  await owner.newAsset(home, {
    name: 'Basement furnace',
    brand: 'Northwind',
    model: 'NW80A-060',
  });
  await owner.newAsset(other, {
    module: 'plumbing',
    systemType: 'Water heater',
  });
  const feed = await startFakeFeed([recallRecord()]);
  await runRecallCheck(server.services, { feedUrl: feed.url }).finally(
    feed.close,
  );
  return { owner, home, other, partner, fridge };
}

/** Adds one record of each kind, and gives what routes ask for, under their names for it. */
async function furnish(server, { owner, home, partner, fridge }) {
  const on = { propertyId: home.id, assetId: fridge.id };
  const add = async (type, fields) =>
    (await owner.create(type, { ...on, ...fields })).id;
  const file = async (bytes, fields) =>
    (await owner.newDocument(home, bytes, { ...on, ...fields })).id;
  const role = 'employee';
  const employee = await server.newUser();
  await owner.call(nameCompany, {
    body: { name: 'Minnehaha Property Management' },
  });
  await owner.share(home, employee, role);
  await owner.call(sendInvitation, {
    body: {
      email: `weekend.${employee.email}`,
      role,
      propertyIds: [home.id],
    },
  });
  return {
    ...on,
    role,
    module: 'appliances',
    type: 'quote',
    placeId: placeIdOf(home.id, placeKey(fridge.place)),
    userId: employee.id,
    partnerId: partner.id,
    documentId: await file(
      await makeManual([[`Model ${fridge.model}`], ...FURNACE_MANUAL.slice(1)]),
      { kind: 'manual' },
    ),
    photoId: await file(
      await drawPlate({ brand: 'LG', model: fridge.model, serial: '903KR001' }),
      { kind: 'photo' },
    ),
    partId: await add('part', {
      kind: 'wear',
      description: 'Door gasket',
      partNumber: 'AB-100',
    }),
    taskId: await add('lifecycleTask', {
      title: 'Replace the water filter',
      intervalDays: 180,
      partSlot: 'water-filter',
      lastDoneAt: '2020-01-01',
    }),
    entryId: await add('serviceEntry', {
      date: '2025-02-03',
      description: 'Replaced the ice maker',
      costCents: 18500,
    }),
    receiptId: await add('receipt', {
      date: '2025-03-01',
      vendor: partner.name,
      totalCents: 1234550,
      taxCategory: 'cleaning_maintenance',
    }),
  };
}

for (const names of chunk(VISITED, Math.ceil(VISITED.length / 3))) {
  test(`the screens from ${names[0]} to ${names.at(-1)}`, async ({
    page,
    server,
    signIn,
  }) => {
    const landlord = await newLandlord(server);
    const given = await furnish(server, landlord);
    const open = (name, params) =>
      page.goto(
        addressOf({ routes: [{ name, params: { ...given, ...params } }] }),
      );
    await signIn(landlord.owner);
    await see(page, LOADED.Home);

    for (const name of names) {
      await open(name, name === 'Photo' && { documentId: given.photoId });
      if (name in LOADED) await see(page, LOADED[name], { timeout: 60_000 });
      if (name === 'Document')
        await expect(
          page.getByRole('img', { name: 'Page 1 of 3' }),
        ).toBeVisible();
      await expectAccessible(page, name);
      if (name === 'ManualParts') {
        await press(page, /^Reject Blower motor/);
        await see(page, 'Undo');
        await expectAccessible(page, name, 'rejected');
      }
      for (const tab of name === 'Asset'
        ? ['Service', 'Documents', 'Lifecycle']
        : []) {
        await openTab(page, tab);
        await expectAccessible(page, name, tab);
      }
    }
  });
}

test('a landlord follows a recall, an answer and a partner across properties', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const { owner, fridge } = await newLandlord(server);
  await signIn(owner);
  await press(page, 'Switch property');
  await page.getByRole('radio', { name: /^Saint-Barthélemy/ }).click();
  await see(page, 'Recall warnings at 1 other property');
  await press(page, 'See which');
  await page.getByRole('radio', { name: /^Oak Duplex/ }).click();

  await openTab(page, 'Assistant');
  await page
    .getByRole('textbox', { name: 'Question' })
    .fill('Should I repair or replace the refrigerator?');
  await press(page, 'Ask');
  await see(page, 'Request replacement quote');
  await expectAccessible(page, 'Assistant', 'answer');
  await press(page, /^Request replacement quote/);
  await see(page, 'Preferred date');

  await page.goto('/settings/partners');
  await press(page, /^Lakeside Heating/);
  await page
    .getByLabel('Property', { exact: true })
    .selectOption({ label: LONG_NAME });
  await page.getByRole('checkbox', { name: 'Acme Water heater' }).click();
  await press(page, 'Save');
  await see(page, '2 assets');

  await page.goto(`/asset/${fridge.id}`);
  await see(page, 'Serviced by');
  await context.setOffline(true);
  await owner.remove('asset', fridge.id);
  await context.setOffline(false);
  await see(page, 'This asset is gone');
  await expectAccessible(page, 'Asset', 'gone');
});

test('a refused change is opened and fixed', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const { owner } = await newLandlord(server);
  await signIn(owner);
  await openTab(page, 'Settings');
  await press(page, /^Properties/);
  await press(page, /^Saint-Barthélemy/);
  await press(page, 'Edit');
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
  await expectAccessible(page, 'Sync', 'refused');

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
