import { readFileSync } from 'node:fs';

import { drawReceipt } from '../packages/label-reader/test/draw-receipt';

import { expect, test } from './fixtures';

const shown = locator => locator.filter({ visible: true }).last();
const button = (page, name) =>
  shown(page.getByRole('button', { name, exact: true }));
const field = (page, name) => shown(page.getByLabel(name, { exact: true }));

async function newFurnace(server, plan = 'pro') {
  const user = await server.newUser({ plan });
  const home = await user.newProperty({ kind: 'rental' });
  const furnace = await user.newAsset(home, {
    name: 'Furnace',
    systemType: 'Furnace',
  });
  return { user, furnace, on: { propertyId: home.id, assetId: furnace.id } };
}

async function openLog(page) {
  await button(page, /^Furnace/).click();
  await page.getByRole('tab', { name: 'Service' }).click();
}

async function photographReceipt(page) {
  const buffer = await drawReceipt({
    vendor: 'ACE HARDWARE',
    date: '03/14/2025',
    total: 4250,
  });
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Take photo').click();
  await (
    await chooser
  ).setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
}

async function typeReceipt(page) {
  await field(page, 'Vendor').fill('Ace Hardware');
  await field(page, 'Date').fill('2025-03-14');
  await field(page, 'Total').fill('42.50');
}

async function download(page, action) {
  const started = page.waitForEvent('download');
  await button(page, action).click();
  return readFileSync(await (await started).path());
}

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Tongatapu']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('an entry with a receipt is logged offline, keeps its day and counts once', async ({
      page,
      context,
      server,
      signIn,
    }) => {
      const { user, on } = await newFurnace(server);
      const igniter = await user.create('part', {
        ...on,
        kind: 'wear',
        description: 'Igniter',
        partNumber: 'IG-100',
      });
      await signIn(user);
      await openLog(page);
      await context.setOffline(true);

      await button(page, 'Log service').click();
      await field(page, 'Work done').fill('Replaced the igniter');
      await field(page, 'Date').fill('2025-03-14');
      await field(page, 'Cost').fill('42.50');
      await button(page, /^Show \d+ more/).click();
      await page.getByRole('checkbox', { name: /IG-100/ }).click();
      await button(page, 'Add receipt').click();
      await expect(field(page, 'Vendor')).toBeVisible();
      await photographReceipt(page);
      await expect(button(page, 'Receipt photo')).toBeVisible();
      await typeReceipt(page);
      await button(page, 'Save').click();
      await expect(button(page, 'Detach Ace Hardware')).toBeVisible();
      await button(page, 'Save').click();
      await expect(button(page, /^Total cost/)).toContainText('$42.50');
      await expect(button(page, /^Replaced the igniter/)).toContainText(
        'Mar 14, 2025',
      );

      await context.setOffline(false);
      await expect
        .poll(async () => (await user.list('document', on))[0]?.fileKey, {
          timeout: 60_000,
        })
        .toBeTruthy();
      const [entry] = await user.list('serviceEntry', on);
      expect(entry).toMatchObject({
        date: '2025-03-14',
        partIds: [igniter.id],
      });
      expect(await user.list('receipt', on)).toMatchObject([
        { serviceEntryId: entry.id, date: '2025-03-14', totalCents: 4250 },
      ]);
    });
  });
}

test('a common entry takes two taps, is shared as PDF and CSV, and can be deleted', async ({
  page,
  server,
  signIn,
}) => {
  const { user, on } = await newFurnace(server);
  await signIn(user);
  await openLog(page);
  await button(page, 'Cleaned').click();
  await button(page, 'Save').click();

  const pdf = await download(page, 'Share record as PDF');
  expect(pdf.toString('latin1')).toMatch(/^%PDF.*%%EOF\s*$/s);
  expect(String(await download(page, 'Export log as CSV'))).toContain(
    ',Cleaned,',
  );

  await button(page, /^Cleaned.+\d{4}/).click();
  await expect(page.getByText(/^Logged by/)).toBeVisible();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await expect.poll(() => user.list('serviceEntry', on)).toEqual([]);
});

test('a duplicate receipt is pointed out; a receipt starts an entry, and is deleted with its file', async ({
  page,
  server,
  signIn,
}) => {
  const { user, on } = await newFurnace(server);
  await user.create('receipt', {
    ...on,
    vendor: 'ACE',
    date: '2025-03-14',
    totalCents: 4250,
  });
  await signIn(user);
  await openLog(page);
  await button(page, 'Add receipt').click();
  await photographReceipt(page);
  await expect(button(page, 'Receipt photo')).toBeVisible();
  await typeReceipt(page);
  await button(page, 'Save and log service').click();
  await expect(page.getByText('Possible duplicate')).toBeVisible();
  await button(page, 'Save anyway').click();
  await field(page, 'Work done').fill('New filter');
  await expect(field(page, 'Date')).toHaveValue('2025-03-14');
  await button(page, 'Save').click();
  await expect(button(page, /^New filter/)).toContainText('$42.50');
  await expect.poll(() => user.list('document', on)).toHaveLength(1);

  await button(page, /^Ace Hardware/).click();
  await button(page, 'Delete receipt').click();
  await button(page, 'Delete').click();
  await expect.poll(() => user.list('document', on)).toEqual([]);
  expect(await user.list('receipt', on)).toHaveLength(1);
});

test('a partner is added, assigned, edited and deleted', async ({
  page,
  server,
  signIn,
}) => {
  const { user, furnace } = await newFurnace(server);
  const partnerId = async () => (await user.get('asset', furnace.id)).partnerId;
  await signIn(user);
  await field(page, 'Settings').click();
  await button(page, /^Service partners/).click();
  await button(page, 'Add partner').click();
  await field(page, 'Name').fill('Nordic Heating');
  await field(page, 'E-mail').fill('office');
  await page.getByRole('checkbox', { name: /^Furnace/ }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await field(page, 'E-mail').fill('office@example.com');
  await button(page, 'Save').click();
  await expect.poll(partnerId).toBeTruthy();

  await button(page, /^Nordic Heating/).click();
  await field(page, 'Phone').fill('555 0100');
  await button(page, 'Save').click();
  await expect
    .poll(() => user.list('partner'))
    .toMatchObject([{ phone: '555 0100' }]);
  await button(page, /^Nordic Heating/).click();
  await button(page, 'Delete partner').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No partners yet')).toBeVisible();
  await expect.poll(partnerId).toBeNull();
});

test("acceptance 9: a photographed receipt is filled in, and reaches that year's ledger and its CSV", async ({
  page,
  server,
  signIn,
}) => {
  const { user } = await newFurnace(server, 'fleet');
  await signIn(user);
  await button(page, /^Receipts/).click();
  await button(page, 'Add receipt').click();
  await photographReceipt(page);
  await expect(field(page, 'Vendor')).toHaveValue(/ace hardware/i, {
    timeout: 60_000,
  });
  await expect(field(page, 'Date')).toHaveValue('2025-03-14');
  await expect(field(page, 'Total')).toHaveValue('$42.50');
  await button(page, 'Save').click();
  await expect(button(page, /^ace hardware/i)).toContainText('Furnace');

  await field(page, 'Back').click();
  await button(page, /^Tax ledger/).click();
  await expect(field(page, 'Year')).toHaveValue('2025');
  await expect(button(page, /^ace hardware/i)).toContainText('$42.50');
  expect(String(await download(page, /^Export CSV/))).toMatch(
    /2025-03-14.*ace hardware.*42\.50/i,
  );
});
