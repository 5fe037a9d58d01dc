import { readFileSync } from 'node:fs';

import { workbookOf } from '../Data/test/workbook';

import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { button, chooseCsv, chooseFiles, field, press, see } from './steps';

const CSV = `Brand,Model,Module,Serial,Installed
Carrier,59SC5A,HVAC,0419A12345,04/05/2019
Rheem,XE50,Plumbing,Q1234567,
Bosch,,Appliances,FD990100,
Square D,QO130,Electrical,,
Whirlpool,WRF555,Appliances,K0012345,
`;

async function importCsv(page) {
  await press(page, /^Import a list/);
  await chooseCsv(page, CSV);
}

async function download(page, name) {
  const started = page.waitForEvent('download');
  await press(page, name);
  return readFileSync(await (await started).path(), 'utf8');
}

let owner;
let home;
test.beforeEach(async ({ server }) => {
  owner = await server.newUser({ plan: 'fleet' });
  home = await owner.newProperty({ kind: 'rental' });
});

test('acceptance 8: a 5-row CSV with one missing model makes 4 assets and lists the error', async ({
  page,
  signIn,
}) => {
  await signIn(owner);
  await press(page, 'Batch add');
  await importCsv(page);
  await page.getByLabel('Date order').selectOption('day-first');
  await expectAccessible(page, 'ImportCsv', 'preview');
  expect(await owner.list('asset')).toEqual([]);
  await press(page, 'Import 4');
  await expect(page.getByText('4 assets added')).toBeVisible();
  await expect(page.getByText('Row 4', { exact: true })).toBeVisible();
  await expect(page.getByText('Model: Enter the model.')).toBeVisible();
  const assets = await owner.list('asset');
  expect(assets).toHaveLength(4);
  expect(assets.find(one => one.brand === 'Carrier').installDate).toBe(
    '2019-05-04',
  );

  await press(page, 'Done');
  await importCsv(page);
  await expect(page.getByText('Not added: 4 duplicates')).toBeVisible();
});

test('a workbook fills properties, is known again after an edit, and is undone', async ({
  page,
  signIn,
}) => {
  await owner.update('property', home.id, {
    address: '12 Oak St, Minneapolis',
  });
  // Large enough that an unzipper would want a worker, and with a serial that a CSV file would shorten.
  const workbook = workbookOf({
    Units: [
      ['Address', 'Apt', 'Gear', 'Make', 'Mod #', 'Serial #', 'Put in', 'Rent'],
      [
        '12 Oak St',
        1,
        'Fridge',
        'GE',
        'G1',
        "can't read",
        2018,
        '9'.repeat(600_000),
      ],
      ['', 2, 'DW', 'GE', 'G2', 180512345678, { month: 43252 }],
      ['48 Maple Ave', 'A', 'W/D', 'LG', 'L1'],
      ['Total'],
    ],
  });
  async function chooseWorkbook() {
    await press(page, /^Import a list/);
    await chooseFiles(page, 'Choose a file', {
      name: 'units.xlsx',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(workbook),
    });
  }
  await signIn(owner);
  await press(page, 'Batch add');
  await chooseWorkbook();
  await press(page, 'Map other fields');
  await field(page, 'Name').selectOption('Gear');
  await press(page, 'Import 3');
  await see(page, 'Choose a property for “48 Maple Ave” first.');
  await expectAccessible(page, 'ImportCsv', 'preview');
  await field(page, '48 Maple Ave').selectOption('New property');
  await press(page, 'Import 3');
  await see(page, '3 assets added');
  const [fridge, dishwasher, laundry] = (await owner.list('asset')).sort(
    (a, b) => a.model.localeCompare(b.model),
  );
  expect(dishwasher).toMatchObject({
    propertyId: home.id,
    place: 'Unit 2',
    serial: '180512345678',
    installDate: '2018-06',
  });
  expect(laundry.propertyId).not.toBe(home.id);

  await owner.update('asset', fridge.id, { serial: 'F100', place: 'Garage' });
  await press(page, 'Done');
  await chooseWorkbook();
  await see(page, 'Not added: 3 duplicates');
  await see(page, /^Imported before as Fridge.*Garage/);
  await page.getByRole('checkbox', { name: /^Row 2/ }).click();
  await press(page, 'Import 1');
  await press(page, /^Undo this import/);
  await press(page, 'Undo import');
  await press(page, /^Undo 3 assets/);
  await see(page, 'the 3 assets and 1 property that it added');
  await press(page, 'Undo import');
  await expect.poll(() => owner.list('property')).toHaveLength(1);
  expect(await owner.list('asset')).toEqual([]);
});

test('a module lists by place, and a place shows its own work and shares it', async ({
  page,
  signIn,
}) => {
  for (const place of ['Unit 10', 'Unit 2, hall', 'Apt 1'])
    await owner.newAsset(home, {
      name: 'Washer',
      module: 'appliances',
      systemType: 'Washer',
      installDate: '2012',
      place,
    });
  await owner.newAsset(home, { name: 'Boiler', place: 'Unit 2' });
  await owner.newAsset(home, {
    name: 'Washer',
    module: 'appliances',
    place: 'Unit 3',
    retiredOn: '2020-01-01',
  });
  await signIn(owner);
  await press(page, /^Appliances/);
  const washers = page
    .getByRole('button', { name: /^Washer, / })
    .filter({ visible: true });
  await expect(washers).toHaveText([/Apt 1/, /Unit 2/, /Unit 10/]);
  await field(page, 'Show').selectOption('Grouped by place');
  await expectAccessible(page, 'Module', 'grouped');
  await field(page, 'Show').selectOption('Unit 2');
  await expect(washers).toHaveCount(1);
  await press(page, 'Everything in Unit 2');
  await expect(button(page, /^Boiler/)).toBeVisible();
  await see(page, 'No record of when');
  expect(await download(page, 'Share as PDF')).toMatch(/^%PDF-/);
});

test('an import that arrived is shown as done, also when the sync after it fails', async ({
  page,
  signIn,
}) => {
  await signIn(owner);
  await press(page, 'Batch add');
  await importCsv(page);
  await page.route('**/api/fleet/import', async route => {
    await page.route('**/api/sync', sync => sync.abort());
    await route.continue();
  });
  await press(page, 'Import 4');
  await see(page, '4 assets added');
  expect(await owner.list('asset')).toHaveLength(4);
});

test('the grid adds its valid rows and keeps the others to fix', async ({
  page,
  signIn,
}) => {
  await signIn(owner);
  await press(page, 'Batch add');
  await press(page, /^Type in a grid/);
  await page.getByLabel('Brand, row 1').fill('Acme');
  await page.getByLabel('Model, row 1').fill('Q1');
  await press(page, 'Save');
  await see(page, 'Row 1 is not added. Module: Name one');
  await expect(page.getByLabel('Module, row 1')).toBeInViewport();
  await page.getByLabel('Default module').selectOption('hvac');
  await page.getByLabel('Brand, row 2').fill('Acme');
  await press(page, 'Save');
  await expect(page.getByLabel('Brand, row 1')).toHaveValue('Acme');
  await see(page, 'Row 1 is not added. Model: Enter the model.');
  await expectAccessible(page, 'BatchGrid', 'errors');
  await page.getByLabel('Model, row 1').fill('Q1');
  await press(page, 'Save');
  await expect(page.getByLabel('Brand, row 1')).toBeHidden();
  expect(await owner.list('asset')).toHaveLength(2);
});

test('the ledger shows and exports a year', async ({ page, signIn }) => {
  const receipt = {
    propertyId: home.id,
    date: '2025-03-01',
    taxCategory: 'repairs',
  };
  await owner.create('receipt', {
    ...receipt,
    vendor: 'Plumber',
    totalCents: 12050,
  });
  await owner.create('receipt', {
    ...receipt,
    vendor: 'Roofer',
    totalCents: 900000,
    isImprovement: true,
  });
  await signIn(owner);
  await press(page, 'Tax ledger');
  await expect(page.getByText('Improvements: $9,000.00')).toBeAttached();
  expect(await download(page, /^Export CSV/)).toContain(
    'Total expenses,,,,,,,,,120.50',
  );
});

test("a ledger line's only receipt moves to a line that has others, also after a downgrade", async ({
  page,
  signIn,
}) => {
  for (const [vendor, taxCategory] of [
    ['Plumber', 'repairs'],
    ['Depot', 'supplies'],
  ])
    await owner.create('receipt', {
      propertyId: home.id,
      date: '2025-03-01',
      totalCents: 1000,
      vendor,
      taxCategory,
    });
  await owner.newProperty({ name: 'Elm' });
  await owner.setPlan('pro');
  await signIn(owner);
  await press(page, /^Switch property/);
  await expect(
    page.getByRole('radio', { name: /^Elm.*Read-only/ }),
  ).toBeVisible();
  await page.getByRole('radio', { name: /Primary/ }).click();
  await expect(button(page, 'Export assets')).toBeVisible();
  await press(page, 'Tax ledger');
  await press(page, /^Depot/);
  await field(page, 'Tax category').selectOption('repairs');
  await press(page, 'Save');
  await expect(page.getByText('Line 15: Supplies')).toBeHidden();
  expect(await download(page, /^Export CSV/)).toContain(
    'Total expenses,,,,,,,,,20.00',
  );
});

test('the dossier downloads as a PDF', async ({ page, signIn }) => {
  await owner.newAsset(home);
  await signIn(owner);
  await press(page, 'Insurance dossier');
  expect(await download(page, 'Export PDF')).toMatch(/^%PDF-/);
});
