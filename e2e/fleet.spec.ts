import { readFileSync } from 'node:fs';

import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { chooseCsv, press, see } from './steps';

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
  await page.getByLabel('Default module').selectOption('hvac');
  await page.getByLabel('Brand, row 1').fill('Trane');
  await page.getByLabel('Model, row 1').fill('XR14');
  await page.getByLabel('Brand, row 2').fill('Lennox');
  await press(page, 'Save');
  await expect(page.getByLabel('Brand, row 1')).toHaveValue('Lennox');
  await expect(page.getByText('Model: Enter the model.')).toBeVisible();
  await expectAccessible(page, 'BatchGrid', 'errors');
  await page.getByLabel('Model, row 1').fill('ML180');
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

test('the dossier downloads as a PDF', async ({ page, signIn }) => {
  await owner.newAsset(home);
  await signIn(owner);
  await press(page, 'Insurance dossier');
  expect(await download(page, 'Export PDF')).toMatch(/^%PDF-/);
});
