import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { requestSignIn, SIGN_IN_PAGE } from '@home-equipment/data/api/auth';

import { drawPlate } from '../packages/label-reader/test/draw-plate';
import { makeManual } from '../packages/label-reader/test/make-manual';
import { request } from '../packages/server/test/harness';

import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import {
  chooseFiles,
  choosePhoto,
  exactButton,
  field,
  openTab,
  press,
  see,
  shown,
} from './steps';

test.describe.configure({ timeout: 240_000 });

async function secondDevice(browser, server, { email }) {
  const context = await browser.newContext({ baseURL: server.url });
  const page = await context.newPage();
  await request(server.url, requestSignIn, { body: { email } });
  await page.goto(SIGN_IN_PAGE + /#token=\S+/.exec(server.printed.at(-1))[0]);
  return page;
}

async function fill(page, values) {
  for (const [label, value] of Object.entries(values))
    await field(page, label).fill(value);
}

const pick = (page, name) => page.getByRole('radio', { name }).click();

test('a water heater is bought, serviced, claimed and replaced offline, and is right on a second device', async ({
  browser,
  page,
  context,
  server,
  signIn,
}) => {
  const user = await server.newUser({ plan: 'pro' });
  const home = await user.newProperty();
  const plumber = await user.create('partner', { name: 'Lakeside Plumbing' });
  const old = await user.newAsset(home, {
    name: 'Old heater',
    module: 'plumbing',
    systemType: 'Gas water heater',
    place: 'Basement',
    partnerId: plumber.id,
  });
  await signIn(user);
  await press(page, /^Old heater/);
  await openTab(page, 'Documents');
  await context.setOffline(true);

  await press(page, 'Add price and warranty');
  await press(page, 'Add receipt');
  await fill(page, { Vendor: 'Home Depot', Date: '2024-11-02', Total: '899' });
  await press(page, 'Save');
  await pick(page, /^Home Depot/);
  await fill(page, {
    'Parts until': '2150-11-02',
    'Labor until': '2025-11-02',
    'Who to call': 'Rheem, 800-555-0100',
  });
  await press(page, 'Save');
  await see(page, '$899.00 from Home Depot');
  await expect(exactButton(page, 'Call 800-555-0100')).toBeVisible();
  await expectAccessible(page, 'Asset', 'warranty');

  await press(page, 'Log a warranty claim');
  await fill(page, { 'Work done': 'Gas valve', Date: '2025-06-10', Cost: '0' });
  await press(page, 'Save');

  await openTab(page, 'Service');
  await press(page, 'Log service');
  await fill(page, { 'Work done': 'Flushed', Date: '2025-01-04', Cost: '120' });
  await press(page, 'Save');
  await expect(exactButton(page, /^Flushed/)).toBeVisible();
  await press(page, 'Add receipt');
  await fill(page, { Vendor: 'Lakeside', Date: '2024-12-28', Total: '120' });
  await press(page, 'Save');
  await press(page, 'Link them');

  await press(page, 'Replace or retire');
  await fill(page, { 'Out of use since': '2025-09-01' });
  await pick(page, 'Enter the new unit by hand');
  await press(page, 'Retire');
  await fill(page, { Brand: 'Rheem', Model: 'XG50T', Name: 'New heater' });
  await press(page, 'Save');
  await see(page, 'Replaced Old heater');
  await openTab(page, 'Service');
  await press(page, 'Add receipt');
  await fill(page, { Vendor: 'Lakeside', Date: '2025-09-01', Total: '1650' });
  await press(page, 'Save');
  await expect(exactButton(page, /^Total cost/)).toContainText('$1,650.00');
  await context.setOffline(false);
  await expect.poll(() => user.list('receipt')).toHaveLength(3);

  const other = await secondDevice(browser, server, user);
  await expect(exactButton(other, /^Plumbing/)).toContainText('1');
  await expect(shown(other, 'Old heater')).toHaveCount(0);
  await press(other, /^Receipts/);
  await see(other, '2025 · $1,650.00');
  await press(other, 'Back');
  await press(other, /^Past equipment/);
  await press(other, /^Old heater, Retired Sep 1, 2025/);
  await see(other, 'Replaced by New heater.');
  await openTab(other, 'Service');
  await press(other, /^Total cost, Show by year, \$1,019\.00/);
  await see(other, '2025$120.00');
  await see(other, '2024$899.00');
  await expect(exactButton(other, /^Gas valve/)).toContainText(
    'Warranty claim',
  );
  await expectAccessible(other, 'Asset', 'retired');
  await press(other, 'Open the new unit');
  await see(other, /Serviced by Lakeside Plumbing/);
  await see(other, /Basement/);

  await press(other, 'Back');
  await press(other, 'Bring back into use');
  await expect
    .poll(() => user.list('asset'))
    .toMatchObject([
      { id: old.id, retiredOn: null },
      { replacesId: null, place: 'Basement' },
    ]);
  await other.context().close();
});

test("a scanned successor takes its predecessor's place", async ({
  page,
  server,
  signIn,
}) => {
  const user = await server.newUser({ plan: 'pro' });
  const old = await user.newAsset(await user.newProperty(), { place: 'Attic' });
  await signIn(user);
  await press(page, /^Acme/);
  await press(page, 'Replace or retire');
  await press(page, 'Retire');
  const plate = { brand: 'Carrier', model: '59SC5A080', serial: '1212A45678' };
  await choosePhoto(page, 'Take photo', await drawPlate(plate));
  await expect(field(page, 'Brand')).toHaveValue('Carrier', {
    timeout: 90_000,
  });
  await press(page, 'Save');
  await expect
    .poll(async () => (await user.list('asset'))[1])
    .toMatchObject({ replacesId: old.id, place: 'Attic' });
});

test('an asset moves while another device has unsent work on it, and goes into the new passport', async ({
  browser,
  page,
  context,
  server,
  signIn,
}) => {
  const owner = await server.newUser({ plan: 'fleet' });
  const oak = await owner.newProperty({ name: 'Oak', kind: 'rental' });
  const elm = await owner.newProperty({ name: 'Elm', kind: 'rental' });
  const washer = await owner.newAsset(oak, { name: 'Washer' });
  await owner.create('receipt', {
    propertyId: oak.id,
    assetId: washer.id,
    vendor: 'Ace',
    date: '2025-03-14',
    totalCents: 4250,
  });
  await signIn(owner);
  await press(page, /^Washer/);
  await openTab(page, 'Documents');
  await context.setOffline(true);
  await press(page, 'Move to another property');
  await see(page, 'Moving needs a connection');
  await press(page, 'Cancel');
  await press(page, 'Add documents');
  await chooseFiles(page, /^Choose (a )?file/, {
    name: 'manual.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(await makeManual([['Washer manual']])),
  });
  await press(page, 'Save');

  const other = await secondDevice(browser, server, owner);
  await press(other, /^Washer/);
  await press(other, 'Move to another property');
  await field(other, 'Move to').selectOption({ label: 'Elm' });
  await press(other, 'Move');
  await see(other, 'Moved to Elm');
  await openTab(other, 'Service');
  await see(other, 'Paid by Oak');
  await other.context().close();

  await context.setOffline(false);
  await expect
    .poll(() => owner.list('document'), { timeout: 60_000 })
    .toMatchObject([{ propertyId: elm.id, fileKey: expect.any(String) }]);
  await page.goto(`/passport/${elm.id}`);
  const started = page.waitForEvent('download');
  await press(page, 'Share as ZIP with manuals');
  const zip = unzipSync(readFileSync(await (await started).path()));
  expect(Object.keys(zip)).toEqual([
    'Home passport.pdf',
    'Manuals/Washer/manual.pdf',
  ]);
});
