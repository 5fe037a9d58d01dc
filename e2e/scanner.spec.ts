import { scanNameplate } from '@home-equipment/data/api/scans';

import { drawPlate } from '../packages/label-reader/test/draw-plate';

import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import {
  choosePhoto,
  exactButton,
  field,
  openTab,
  press,
  see,
  shown,
} from './steps';

const PLATE = {
  brand: 'Goodman',
  type: 'GAS FURNACE',
  model: 'GMVC960803BN',
  serial: '1903456782',
  date: '03/2019',
  capacity: '80,000 BTU/HR',
};

async function openScanner(
  { page, server, signIn },
  seed = async (_user, _home) => {},
) {
  const user = await server.newUser();
  await seed(user, await user.newProperty());
  await signIn(user);
  await openTab(page, 'Scan');
  return user;
}

test('acceptance 2: a scanned nameplate becomes an asset, and usage shows 1/3 and 1/10', async ({
  page,
  server,
  signIn,
}) => {
  test.slow();
  const user = await openScanner({ page, server, signIn });
  await choosePhoto(page, 'Choose photo', await drawPlate(PLATE));
  await expect(field(page, 'Brand')).toHaveValue(PLATE.brand, {
    timeout: 60_000,
  });
  await expect(field(page, 'Model')).toHaveValue(PLATE.model);
  await expect(field(page, 'Serial')).toHaveValue(PLATE.serial);
  await expect(
    page.getByRole('img', { name: 'Serial on the plate' }),
  ).toBeVisible();
  await expectAccessible(page, 'ReviewScan', 'read');
  await field(page, 'Model').fill('GMVC960803BNAA');
  await press(page, 'Save');
  await see(page, 'Mar 2019, from the date on the nameplate');
  await press(page, 'Scan another');
  await see(page, '1/3');
  await see(page, '1/10');
  expect(await user.list('asset')).toMatchObject([
    { model: 'GMVC960803BNAA', module: 'hvac', aiAsset: true },
  ]);

  await server.restart();
  await page.goto('/');
  await page.getByRole('button', { name: /^HVAC/ }).first().click();
  await page
    .getByRole('button', { name: /^Goodman/ })
    .first()
    .click();
  await see(page, 'GMVC960803BNAA');
  await expect(
    exactButton(page, 'Nameplate photo').locator('img'),
  ).toBeAttached();
  expect(await user.list('document')).toMatchObject([
    { kind: 'photo', mime: 'image/jpeg' },
  ]);
});

test('acceptance 3: with three AI assets, a scan opens the manual form with an upgrade notice', async ({
  page,
  server,
  signIn,
}) => {
  test.slow();
  const user = await openScanner(
    { page, server, signIn },
    async (owner, home) => {
      for (const seed of [1, 2, 3]) {
        const documentId = await owner.upload(
          home,
          await drawPlate({ ...PLATE, seed }),
        );
        const { scanId } = await owner.call(scanNameplate, {
          body: { documentId, awayFromHome: true },
        });
        await owner.newAsset(home, { scanId });
      }
    },
  );
  await choosePhoto(page, 'Choose photo', await drawPlate(PLATE));
  await see(page, /All 3 AI assets.*Your photo is kept/);
  await expect(exactButton(page, 'Upgrade')).toBeVisible();
  await expect(field(page, 'Brand')).toHaveValue('');
  await field(page, 'Brand').fill('Goodman');
  await field(page, 'Model').fill(PLATE.model);
  await field(page, 'Type').fill('Gas furnace');
  await field(page, 'Serial').fill(PLATE.serial);
  await expect(field(page, 'Manufacture date')).toHaveValue('2019-03');
  await press(page, 'Save');
  await see(page, 'Mar 2019, from the serial number');
  await expect
    .poll(async () => (await user.list('asset')).filter(one => !one.aiAsset))
    .toMatchObject([
      {
        brand: 'Goodman',
        module: 'hvac',
        nameplatePhotoId: expect.any(String),
      },
    ]);
});

test('a file that is no photo gets a clear error and costs no scan', async ({
  page,
  server,
  signIn,
}) => {
  await openScanner({ page, server, signIn });
  await choosePhoto(page, 'Choose photo', Buffer.from('not a picture'));
  await see(page, 'This file cannot be read');
  await expectAccessible(page, 'Scan', 'wrong file');
  await see(page, '0/10');
});

test('with no signal, the photo is kept, and a missing module is scrolled into sight; it is read later', async ({
  page,
  server,
  signIn,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openScanner({ page, server, signIn });
  await see(page, '0/10');
  await page.context().setOffline(true);
  await see(page, 'No connection');
  await expectAccessible(page, 'Scan', 'offline');
  await choosePhoto(page, 'Choose photo', await drawPlate(PLATE));
  await see(page, 'Your photo is kept');
  await field(page, 'Brand').fill('Unknown');
  await field(page, 'Model').fill('Unknown');
  await shown(page, 'Your photo is kept').scrollIntoViewIfNeeded();
  await expect(field(page, 'Module')).not.toBeInViewport();
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toBeInViewport();
  await expectAccessible(page, 'ReviewScan', 'errors');
  await field(page, 'Module').selectOption('hvac');
  await press(page, 'Save');
  await see(page, 'Scan another');

  await page.context().setOffline(false);
  await press(page, 'Read this photo');
  await see(page, 'Empty fields are filled in', { timeout: 60_000 });
  await expectAccessible(page, 'ReadPhoto', 'read');
  await press(page, 'Save');
  await see(page, PLATE.serial);
});
