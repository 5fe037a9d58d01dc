import { readFileSync } from 'node:fs';

import { drawReceipt } from '../packages/label-reader/test/draw-receipt';

import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { choosePhoto, exactButton, field, press, see } from './steps';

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
  await press(page, /^Furnace/);
  await page.getByRole('tab', { name: 'Service' }).click();
}

async function photographReceipt(page) {
  const buffer = await drawReceipt({
    vendor: 'ACE HARDWARE',
    date: '03/14/2025',
    total: 4250,
  });
  await choosePhoto(page, 'Take photo', buffer, 'receipt.jpg');
}

async function typeReceipt(page) {
  await field(page, 'Vendor').fill('Ace Hardware');
  await field(page, 'Date').fill('2025-03-14');
  await field(page, 'Total').fill('42.50');
}

async function download(page, action) {
  const started = page.waitForEvent('download');
  await press(page, action);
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

      await press(page, 'Log service');
      await field(page, 'Work done').fill('Replaced the igniter');
      await field(page, 'Date').fill('2025-03-14');
      await field(page, 'Cost').fill('42.50');
      await press(page, /^Show \d+ more/);
      await page.getByRole('checkbox', { name: /IG-100/ }).click();
      await press(page, 'Add receipt');
      await expect(field(page, 'Vendor')).toBeVisible();
      await photographReceipt(page);
      await expect(exactButton(page, 'Receipt photo')).toBeVisible();
      await typeReceipt(page);
      await press(page, 'Save');
      await expect(exactButton(page, 'Detach Ace Hardware')).toBeVisible();
      await press(page, 'Save');
      await expect(exactButton(page, /^Total cost/)).toContainText('$42.50');
      await expect(exactButton(page, /^Replaced the igniter/)).toContainText(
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
  await press(page, 'Cleaned');
  await press(page, 'Save');

  const pdf = await download(page, 'Share record as PDF');
  expect(pdf.toString('latin1')).toMatch(/^%PDF.*%%EOF\s*$/s);
  expect(String(await download(page, 'Export log as CSV'))).toContain(
    ',Cleaned,',
  );

  await press(page, /^Cleaned.+\d{4}/);
  await expect(page.getByText(/^Logged by/)).toBeVisible();
  await press(page, 'Delete entry');
  await press(page, 'Delete');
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
  await press(page, 'Add receipt');
  await photographReceipt(page);
  await expect(exactButton(page, 'Receipt photo')).toBeVisible();
  await typeReceipt(page);
  await press(page, 'Save and log service');
  await expect(page.getByText('Possible duplicate')).toBeVisible();
  await expectAccessible(page, 'EditReceipt', 'duplicate');
  await press(page, 'Save anyway');
  await field(page, 'Work done').fill('New filter');
  await expectAccessible(page, 'NewServiceEntry', 'with a receipt');
  await expect(field(page, 'Date')).toHaveValue('2025-03-14');
  await press(page, 'Save');
  await expect(exactButton(page, /^New filter/)).toContainText('$42.50');
  await expect.poll(() => user.list('document', on)).toHaveLength(1);

  await press(page, /^Ace Hardware/);
  await press(page, 'Delete receipt');
  await press(page, 'Delete');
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
  await press(page, /^Service partners/);
  await press(page, 'Add partner');
  await field(page, 'Name').fill('Nordic Heating');
  await field(page, 'E-mail').fill('office');
  await page.getByRole('checkbox', { name: /^Furnace/ }).click();
  await press(page, 'Save');
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await field(page, 'E-mail').fill('office@example.com');
  await press(page, 'Save');
  await expect.poll(partnerId).toBeTruthy();

  await press(page, /^Nordic Heating/);
  await field(page, 'Phone').fill('555 0100');
  await press(page, 'Save');
  await expect
    .poll(() => user.list('partner'))
    .toMatchObject([{ phone: '555 0100' }]);
  await press(page, /^Nordic Heating/);
  await press(page, 'Delete partner');
  await press(page, 'Delete');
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
  await press(page, /^Receipts/);
  await press(page, 'Add receipt');
  await photographReceipt(page);
  await expect(field(page, 'Vendor')).toHaveValue(/ace hardware/i, {
    timeout: 60_000,
  });
  await expect(field(page, 'Date')).toHaveValue('2025-03-14');
  await expect(field(page, 'Total')).toHaveValue('$42.50');
  await expectAccessible(page, 'EditReceipt', 'read');
  await press(page, 'Save');
  await expect(exactButton(page, /^ace hardware/i)).toContainText('Furnace');

  await field(page, 'Back').click();
  await press(page, /^Tax ledger/);
  await expect(field(page, 'Year')).toHaveValue('2025');
  await expect(exactButton(page, /^ace hardware/i)).toContainText('$42.50');
  expect(String(await download(page, /^Export CSV/))).toMatch(
    /2025-03-14.*ace hardware.*42\.50/i,
  );
});

test('one invoice for two units is logged once, split, and done by a contractor added on the spot', async ({
  page,
  server,
  signIn,
}) => {
  const { user, on } = await newFurnace(server);
  await user.newAsset({ id: on.propertyId }, { name: 'Air conditioner' });
  const costs = async () =>
    (await user.list('serviceEntry')).map(entry => entry.costCents);
  await signIn(user);
  await openLog(page);
  await press(page, 'Add receipt');
  await typeReceipt(page);
  await field(page, 'Total').fill('353');
  await press(page, 'Save and log service');
  await field(page, 'Work done').fill('Tune-up');
  await field(page, 'Done by').selectOption({ label: 'Add a contractor…' });
  await expect(field(page, 'Contractor’s name')).toHaveValue('Ace Hardware');
  await field(page, 'Also covers').selectOption({ label: 'Air conditioner' });
  await field(page, 'Air conditioner').fill('400');
  await press(page, 'Save');
  await see(page, 'The shares come to more than the visit cost');
  await field(page, 'Air conditioner').fill('153');
  await expectAccessible(page, 'NewServiceEntry', 'for two units');
  await press(page, 'Save');
  await expect(exactButton(page, /^Total cost/)).toContainText('$200.00');
  await expect.poll(costs).toEqual([20000, 15300]);

  await field(page, 'Back').click();
  await press(page, /^Air conditioner/);
  await page.getByRole('tab', { name: 'Service' }).click();
  await press(
    page,
    /^Tune-up.*Ace Hardware, \$153\.00, With Furnace · \$353\.00 in all · 1 receipt$/,
  );
  await press(page, 'Remove Furnace');
  await press(page, 'Save');
  await expect(exactButton(page, /^Total cost/)).toContainText('$353.00');
  await expect.poll(costs).toEqual([35300]);
  const [entry] = await user.list('serviceEntry');
  expect(await user.list('receipt')).toMatchObject([
    { serviceEntryId: entry.id, assetId: entry.assetId },
  ]);
});

test("a typed cost is weighed against its receipts, and another device's receipt stays apart", async ({
  page,
  context,
  server,
  signIn,
}) => {
  const { user, on } = await newFurnace(server);
  const paid = (vendor, totalCents, fields) =>
    user.create('receipt', {
      ...on,
      date: '2025-03-14',
      vendor,
      totalCents,
      ...fields,
    });
  await paid('Nordic', 30000);
  await signIn(user);
  await openLog(page);
  await press(page, 'Log service');
  await field(page, 'Work done').fill('Blower');
  await field(page, 'Date').fill('2025-03-14');
  await field(page, 'Cost').fill('300');
  await press(page, 'Attach a saved receipt');
  await context.setOffline(true);
  await paid('Elsewhere', 50000);
  await context.setOffline(false);
  await expect(exactButton(page, 'Attach Elsewhere')).toBeVisible();
  await press(page, 'Save');
  await press(page, 'Link them');
  await expect(exactButton(page, /^Total cost/)).toContainText('$800.00');

  await expect.poll(() => user.list('serviceEntry')).toHaveLength(1);
  const [{ id: serviceEntryId }] = await user.list('serviceEntry');
  await context.setOffline(true);
  await paid('Refund', -2000, { serviceEntryId });
  await context.setOffline(false);
  await press(page, /^Blower.*Its receipts total \$280\.00/);
  await expectAccessible(page, 'EditServiceEntry', 'costs differ');
  await page.getByRole('radio', { name: 'The typed cost, $300.00' }).click();
  await press(page, 'Save');
  await press(page, /^Blower.*2 receipts$/);
  await press(page, 'Add receipt');
  await typeReceipt(page);
  await press(page, 'Save');
  await expect(exactButton(page, 'Detach Ace Hardware')).toBeVisible();
  await press(page, 'Save');
  await press(page, 'The receipts, $322.50');
  await expect(exactButton(page, /^Total cost/)).toContainText('$822.50');

  await press(page, /^Nordic.*In the log/);
  await press(page, 'Open the entry');
  await expect(field(page, 'Work done')).toHaveValue('Blower');
});

test("removing a receipt's file leaves it to another receipt that uses it", async ({
  page,
  server,
  signIn,
}) => {
  const { user, on } = await newFurnace(server);
  const file = await user.create('document', { ...on, kind: 'receipt' });
  const bill = {
    ...on,
    documentId: file.id,
    date: '2025-03-14',
    totalCents: 1,
  };
  for (const vendor of ['First', 'Second'])
    await user.create('receipt', { ...bill, vendor });
  await signIn(user);
  await openLog(page);
  await press(page, /^First/);
  await press(page, 'Remove file');
  await press(page, 'Save');
  await expect
    .poll(() => user.list('receipt'))
    .toMatchObject([{ documentId: null }, { documentId: file.id }]);
});
