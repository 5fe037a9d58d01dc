import { readdirSync } from 'node:fs';
import path from 'node:path';

import { getAccount } from '@home-equipment/data/api/auth';
import { scanNameplate } from '@home-equipment/data/api/scans';

import { drawPlate } from '../packages/label-reader/test/draw-plate';
import { drawReceipt } from '../packages/label-reader/test/draw-receipt';
import { makeManual } from '../packages/label-reader/test/make-manual';
import { HOME } from '../packages/server/test/harness';

import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { button, chooseFiles, choosePhoto, field, press } from './steps';

const PLATE = { brand: 'Carrier', model: '59SC5A060', serial: '2319A40721' };

async function newFurnace(server, plan = 'pro') {
  const user = await server.newUser({ plan });
  const home = await user.newProperty();
  const furnace = await user.newAsset(home, { name: 'Furnace' });
  return { user, home, furnace };
}

async function openDocuments(page) {
  await button(page, /^Furnace/).click();
  await page.getByRole('tab', { name: 'Documents' }).click();
}

async function pdf(name, ...content) {
  const buffer = await makeManual(...content);
  return { name, mimeType: 'application/pdf', buffer };
}

async function photo(name, seed) {
  const buffer = await drawPlate({ ...PLATE, seed });
  return { name, mimeType: 'image/jpeg', buffer };
}

test('acceptance 12: deleting an asset removes its documents, parts, tasks and logs, and frees its AI slot', async ({
  page,
  server,
  signIn,
}) => {
  const user = await server.newUser({ plan: 'pro' });
  const home = await user.newProperty();
  const documentId = await user.upload(home, await drawPlate(PLATE));
  const { scanId } = await user.call(scanNameplate, {
    body: { documentId, position: HOME },
  });
  const furnace = await user.newAsset(home, { name: 'Furnace', scanId });
  const on = { propertyId: home.id, assetId: furnace.id };
  await user.create('document', { ...on, id: documentId, kind: 'photo' });
  await user.newDocument(home, await makeManual(), { ...on, kind: 'manual' });
  await user.create('part', { ...on, kind: 'filter', description: 'Filter' });
  await user.create('lifecycleTask', {
    ...on,
    title: 'Clean the trap',
    intervalDays: 90,
  });
  await user.create('serviceEntry', {
    ...on,
    date: '2024-03-01',
    description: 'Tune-up',
  });
  const storedFiles = () =>
    readdirSync(path.join(server.dataFolder, 'files'), {
      recursive: true,
      withFileTypes: true,
    }).filter(file => file.isFile() && file.parentPath.includes(user.id));
  const aiAssets = async () =>
    (await user.call(getAccount)).owners[0].usage.aiAssets;
  expect(await aiAssets()).toBe(1);

  await signIn(user);
  await openDocuments(page);
  // Two originals, and the previews that the card asked for.
  await expect.poll(() => storedFiles().length).toBeGreaterThanOrEqual(4);
  await button(page, 'Delete asset').click();
  await expect(page.getByText(/This also deletes 2 documents/)).toBeVisible();
  await button(page, /^Delete$/).click();

  await expect.poll(() => user.list('asset')).toEqual([]);
  for (const type of ['document', 'part', 'lifecycleTask', 'serviceEntry'])
    expect(await user.list(type)).toEqual([]);
  await expect.poll(storedFiles).toEqual([]);
  expect(await aiAssets()).toBe(0);
});

test('a search opens an added manual at the page with the words', async ({
  page,
  server,
  signIn,
}) => {
  await signIn((await newFurnace(server)).user);
  await openDocuments(page);
  await button(page, 'Add documents').click();
  await chooseFiles(page, 'Choose files', [
    await pdf('Owners_guide.pdf'),
    await pdf('Warranty.pdf', [['Terms']], { userPassword: 'secret' }),
  ]);
  await expectAccessible(page, 'AddDocuments', 'picked');
  await button(page, 'Save').click();
  await expect(page.getByText(/^Manual · 3 pages · \d+ KB$/)).toBeVisible();
  await expect(page.getByText(/This PDF has a password/)).toBeVisible();

  await button(page, /^Search$/).click();
  await page.getByRole('searchbox').last().fill('flashing pressure switch');
  // The server reads the manual in the background.
  const found = button(page, /Owners guide.*Page 2/);
  await expect(found).toBeVisible({ timeout: 60_000 });
  await expectAccessible(page, 'Search', 'found');
  await found.click();
  await expect(page.getByRole('img', { name: 'Page 2 of 3' })).toBeInViewport();
  const pageNumber = page.getByLabel('Page number');
  await expect(pageNumber).toHaveValue('2');
  await pageNumber.fill('1');
  await expect(page.getByRole('img', { name: 'Page 1 of 3' })).toBeInViewport();
});

test('search leads with the closest match, marks retired units, and says what is still being read', async ({
  page,
  server,
  signIn,
}) => {
  const { user, home } = await newFurnace(server);
  const add = fields => user.newAsset(home, { name: 'Boiler', ...fields });
  await add({ place: 'Unit 2' });
  await add({ place: 'Unit 2', retiredOn: '2024-05-01' });
  await add({ place: 'Unit 21' });
  await add({ place: 'Unit 8', serial: 'SN1200' });
  await signIn(user);
  await openDocuments(page);
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route('**/api/files?*', route =>
    held.then(() => route.continue()),
  );
  await button(page, 'Add documents').click();
  await chooseFiles(page, 'Choose files', [
    await pdf('Lease.pdf', [['The boiler of Unit 2 is serviced yearly.']]),
  ]);
  await button(page, 'Save').click();
  await button(page, 'Back').click();

  await page.getByRole('searchbox').last().fill('Unit 2');
  await expect(page.getByRole('button', { name: /^Boiler/ })).toHaveText([
    /Unit 2(?!.*(1|Retired))/,
    /Retired/,
    /Unit 21/,
  ]);
  await expect(page.getByText(/^1 document is still being read/)).toBeVisible();
  release();
  await expect(button(page, /^Lease.*Page 1/)).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText(/still being read/)).toBeHidden();
});

test('a document is opened, shared, renamed, moved and deleted', async ({
  page,
  server,
  signIn,
}) => {
  const { user, home, furnace } = await newFurnace(server);
  const boiler = await user.newAsset(home, { name: 'Boiler' });
  const { id } = await user.newDocument(home, await drawPlate(PLATE), {
    assetId: furnace.id,
    title: 'Wiring',
  });
  await signIn(user);
  await openDocuments(page);
  await button(page, /^Wiring/).click();
  await expect(page.getByRole('img', { name: 'Wiring' }).first()).toBeVisible();

  await button(page, 'Document options').click();
  const download = page.waitForEvent('download');
  await button(page, /^Share$/).click();
  expect((await download).suggestedFilename()).toBe('Wiring.jpg');

  await button(page, 'Document options').click();
  await button(page, 'Rename or move').click();
  await page.getByLabel('Title').fill('Wiring diagram');
  await page
    .getByRole('combobox', { name: 'Kind' })
    .selectOption({ label: 'Photo' });
  await page
    .getByRole('combobox', { name: 'Asset' })
    .selectOption({ label: 'Boiler' });
  await button(page, 'Save').click();
  await expect
    .poll(() => user.get('document', id))
    .toMatchObject({
      title: 'Wiring diagram',
      kind: 'photo',
      assetId: boiler.id,
    });

  await button(page, 'Document options').click();
  await button(page, /^Delete$/).click();
  await expect(page.getByText('Delete “Wiring diagram”?')).toBeVisible();
  await button(page, /^Delete$/).click();
  await expect(button(page, 'Add documents')).toBeVisible();
  await expect.poll(() => user.list('document')).toEqual([]);
});

test('with no signal, a kept manual is found and opened, and photos wait to become one document', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const { user, home, furnace } = await newFurnace(server);
  await user.newDocument(home, await makeManual(), {
    assetId: furnace.id,
    kind: 'manual',
    title: 'Install guide',
  });
  await signIn(user);
  await openDocuments(page);
  await button(page, 'Keep offline').click();
  await expect(page.getByText('Available offline')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Add documents').click();
  await chooseFiles(page, 'Choose photos', [
    await photo('Permit.jpg', 1),
    await photo('Back.jpg', 2),
    await photo('Stamp.jpg', 3),
  ]);
  await page.getByRole('switch', { name: 'Pages of one document' }).click();
  await chooseFiles(page, 'Choose files', [await pdf('Terms.pdf')]);
  await expect(page.getByText(/joined. Remove Terms.pdf/)).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Remove Terms.pdf').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Waiting to upload')).toBeVisible();

  await button(page, /^Permit/).click();
  await page.getByLabel('Page number').fill('3');
  await expect(
    page.getByRole('img', { name: 'Page 3 of 3' }).first(),
  ).toBeVisible();
  const shared = [];
  page.on('download', one => shared.push(one.suggestedFilename()));
  await button(page, 'Document options').click();
  await button(page, /^Share$/).click();
  await expect
    .poll(() => shared.sort())
    .toEqual(['Permit 1.jpg', 'Permit 2.jpg', 'Permit 3.jpg']);
  await page.goBack();

  await button(page, /^Search$/).click();
  await page.getByRole('searchbox').last().fill('install');
  await expect(page.getByText(/needs a connection/)).toBeVisible();
  await button(page, /^Install guide/).click();
  await expect(page.getByRole('img', { name: 'Page 1 of 3' })).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => user.list('document'), { timeout: 45_000 })
    .toContainEqual(expect.objectContaining({ title: 'Permit', pageCount: 3 }));
});

test('a page that the server refuses is removed, and the others are joined', async ({
  page,
  server,
  signIn,
}) => {
  const { user } = await newFurnace(server);
  await signIn(user);
  await openDocuments(page);
  await button(page, 'Add documents').click();
  await chooseFiles(page, 'Choose photos', [
    await photo('Permit.jpg', 1),
    { name: 'Bad.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') },
    await photo('Back.jpg', 2),
  ]);
  await page.getByRole('switch', { name: 'Pages of one document' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText(/^Not uploaded: Page 2: /)).toBeVisible({
    timeout: 30_000,
  });
  await button(page, /^Permit/).click();
  await button(page, 'Next page').click();
  await button(page, 'Remove this page').click();
  await button(page, /^Remove$/).click();
  await expect
    .poll(() => user.list('document'), { timeout: 45_000 })
    .toMatchObject([{ pageCount: 2 }]);
});

test('a receipt with no signal: its PDF opens before Save, its date is asked for, and its photo is read later', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const { user } = await newFurnace(server, 'fleet');
  await signIn(user);
  await button(page, /^Furnace/).click();
  await page.getByRole('tab', { name: 'Service' }).click();
  await press(page, 'Add receipt');
  await expect(field(page, 'Date')).not.toHaveValue('');
  // The PDF viewer loads late, and works offline once the service worker has it.
  await page.waitForFunction('navigator.serviceWorker.controller');
  await context.setOffline(true);
  await chooseFiles(page, 'Choose file', [await pdf('Invoice.pdf')]);
  await button(page, 'Receipt attached').click();
  await expect(page.getByRole('img', { name: 'Page 1 of 3' })).toBeVisible();
  await button(page, 'Back').click();
  await press(page, 'Remove file');

  const paper = { vendor: 'ACE HARDWARE', date: '03/14/2025', total: 4250 };
  await choosePhoto(page, 'Take photo', await drawReceipt(paper), 'a.jpg');
  await expect(page.getByText('Enter the date on the receipt.')).toBeVisible();
  await field(page, 'Vendor').fill('Ace');
  await field(page, 'Total').fill('42.50');
  await press(page, 'Save');
  await expect(page.getByText('Enter a real date').first()).toBeVisible();
  await field(page, 'Date').fill('2025-03-01');
  await press(page, 'Save');

  await context.setOffline(false);
  await press(page, /^Ace/);
  await press(page, /^Read the receipt/);
  const read = page.getByRole('radio', { name: 'Mar 14, 2025' });
  await expect(read).toBeVisible({ timeout: 60_000 });
  await expect(field(page, 'Date')).toHaveValue('2025-03-01');
  await read.click();
  await press(page, 'Save');
  await expect
    .poll(() => user.list('receipt'))
    .toMatchObject([{ vendor: 'Ace', date: '2025-03-14', totalCents: 4250 }]);
});
