import { once } from 'node:events';

import sharp from 'sharp';

import { getAccount } from '@home-equipment/data/api/auth';
import { scanNameplate } from '@home-equipment/data/api/scans';

import { drawPlate } from '../packages/label-reader/test/draw-plate';
import { HOME } from '../packages/server/test/harness';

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
  await see(page, 'AI asset');
  await expect(shown(page, /^Igniter/).first()).toBeInViewport();
  await expectAccessible(page, 'ScannedAsset', 'read');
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
  await press(page, /^Read this photo/);
  await see(page, 'Empty fields are filled in', { timeout: 60_000 });
  await expectAccessible(page, 'ReadPhoto', 'read');
  await press(page, 'Save');
  await see(page, PLATE.serial);
});

test('a scan is mended by a closer photo and by pointing, within the one scan', async ({
  page,
  server,
  signIn,
}) => {
  test.slow();
  const user = await openScanner({ page, server, signIn });
  const plate = await drawPlate(PLATE);
  const topHalf = sharp(plate).extract({
    left: 60,
    top: 60,
    width: 800,
    height: 270,
  });
  await choosePhoto(page, 'Choose photo', await topHalf.toBuffer());
  await see(page, 'Not found: serial.', { timeout: 60_000 });
  await field(page, 'Brand').fill('Amana');

  await press(page, 'Add a closer photo');
  await choosePhoto(
    page,
    'Choose photo',
    await sharp(plate).rotate(90).toBuffer(),
  );
  await expect(field(page, 'Serial')).toHaveValue(PLATE.serial, {
    timeout: 60_000,
  });
  await expect(field(page, 'Brand')).toHaveValue('Amana');
  await see(page, 'Plate read.');

  await field(page, 'Serial').fill('');
  await press(page, 'Point at the serial');
  const outline = text =>
    page.getByTestId(new RegExp(`^plate-line-.*${text}`, 'i')).boundingBox();
  const model = await outline(PLATE.model);
  await page.mouse.click(
    model.x + model.width * 0.8,
    model.y + model.height / 2,
  );
  await expect(page.getByTestId('spot-value')).toHaveText(PLATE.model);
  const serial = await outline(PLATE.serial);
  await page.mouse.move(serial.x - 4, serial.y - 3);
  await page.mouse.down();
  await page.mouse.move(
    serial.x + serial.width + 4,
    serial.y + serial.height + 3,
    { steps: 8 },
  );
  await page.mouse.up();
  await expect(page.getByTestId('spot-value')).toHaveText(PLATE.serial);
  await expectAccessible(page, 'ReviewScan', 'pointing');
  await press(page, 'Fix a character');
  await page.getByRole('radio', { name: 'Character 3, 0' }).click();
  await expectAccessible(page, 'ReviewScan', 'mending');
  await press(page, 'O');
  await press(page, 'Use as the serial');
  await expect(field(page, 'Serial')).toHaveValue('19O3456782');
  await field(page, 'Serial').fill(PLATE.serial);
  await expectAccessible(page, 'ReviewScan', 'two photos');
  await press(page, 'Save');
  await see(page, PLATE.serial);
  await press(page, 'Scan another');
  await see(page, '1/10');
  await expect
    .poll(async () => (await user.list('document')).filter(one => one.fileKey))
    .toHaveLength(2);
  const [asset] = await user.list('asset');
  expect((await user.get('document', asset.nameplatePhotoId)).frame.turn).toBe(
    270,
  );
});

test('the checklist leads from one plate to the next, and a typed asset is given its photo', async ({
  page,
  server,
  signIn,
}) => {
  test.slow();
  const user = await server.newUser();
  await user.newProperty();
  await signIn(user);
  await press(page, 'Skip Hot water');
  await expectAccessible(page, 'Home', 'checklist');
  await press(page, 'To record: Heating');
  await see(page, /behind the upper front panel/);
  await expectAccessible(page, 'Scanner', 'checklist');
  await press(page, 'Enter manually');
  await field(page, 'Model').pressSequentially('GMSS960803BN');
  await expect(field(page, 'Brand')).toHaveValue('Goodman');
  await field(page, 'Install date').fill('2019');
  await expectAccessible(page, 'EditAsset', 'known model');
  await press(page, 'Save');
  await see(page, 'Installed 2019');
  await expectAccessible(page, 'Asset', 'typed');

  await press(page, 'Add nameplate');
  await choosePhoto(page, 'Choose photo', await drawPlate(PLATE));
  await press(page, /^Read this photo/);
  await see(page, /It reads differently for: model/, { timeout: 60_000 });
  await press(page, PLATE.model);
  await press(page, 'Save');
  await see(page, PLATE.serial);
  await press(page, 'Back');
  await see(page, 'Scan: breaker panel');
  await press(page, 'Back');
  await see(page, '1 of 10 done');
  await press(page, 'Hide');
  await expect(shown(page, 'Walk through the house')).toHaveCount(0);
});

test('a rough position locks nothing, a lock made offline holds, and Stop costs no scan', async ({
  page,
  context,
  server,
  signIn,
}) => {
  test.slow();
  const user = await server.newUser();
  await user.newProperty({ lat: null, lng: null });
  const standAt = accuracy =>
    context.setGeolocation({
      latitude: HOME.lat,
      longitude: HOME.lng,
      accuracy,
    });
  await standAt(3000);
  await signIn(user);
  await press(page, 'Lock home base');
  await see(page, 'Your location is only approximate');
  await standAt(20);
  await context.setOffline(true);
  await press(page, 'Lock home base');
  await see(page, 'AI features start once there is a connection');
  await openTab(page, 'Scan');
  await see(page, 'No connection');
  await expect(shown(page, 'Home base not locked')).toHaveCount(0);
  await context.setOffline(false);
  await expect(shown(page, 'No connection')).toHaveCount(0);

  // The server holds its reading until the app has left.
  const { reader } = server.services;
  const { run } = reader;
  let isHeld = false;
  reader.run = async (task, input, caller) => {
    const result = await run.call(reader, task, input, caller);
    if (task !== 'scanNameplate') return result;
    reader.run = run;
    isHeld = true;
    await once(caller.signal, 'abort');
    isHeld = false;
    return result;
  };
  await choosePhoto(page, 'Choose photo', await drawPlate(PLATE));
  await expect.poll(() => isHeld, { timeout: 60_000 }).toBe(true);
  await press(page, 'Stop');
  await expect.poll(() => isHeld).toBe(false);
  await see(page, 'You stopped the reading');
  expect((await user.call(getAccount)).owners[0].usage.scans).toBe(0);
  await press(page, 'Try again');
  await see(page, 'Plate read.', { timeout: 60_000 });
});
