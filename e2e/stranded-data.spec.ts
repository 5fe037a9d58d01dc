// Data that another device's action leaves behind on this one.
import { deleteAccount } from '@home-equipment/data/api/privacy';

import { drawPlate } from '../packages/label-reader/test/draw-plate';

import { expect, test } from './fixtures';
import { button, choosePhoto, field, openTab, press, see } from './steps';

/** The sizes of all files in the origin's private file system. */
const storedBytes = page =>
  page.evaluate(async () => {
    async function sum(folder) {
      let bytes = 0;
      for await (const entry of folder.values())
        bytes +=
          entry.kind === 'file'
            ? (await entry.getFile()).size
            : await sum(entry);
      return bytes;
    }
    return sum(await navigator.storage.getDirectory());
  });

test("a refused first property's contents move to the accepted one, and a deleted account leaves the device", async ({
  page,
  server,
  signIn,
}) => {
  const user = await server.newUser();
  await signIn(user);
  await field(page, 'Name').fill('Made offline');
  await page.context().setOffline(true);
  await press(page, 'Create property');
  await openTab(page, 'Scan');
  await choosePhoto(
    page,
    'Choose photo',
    await drawPlate({ brand: 'Acme', model: 'AB100', serial: '1234567' }),
  );
  await field(page, 'Brand').fill('Acme');
  await field(page, 'Model').fill('AB100');
  await field(page, 'Module').selectOption('hvac');
  await press(page, 'Save');

  const home = await user.newProperty({ name: 'Made first' });
  await page.context().setOffline(false);
  await openTab(page, 'Settings');
  await button(page, /^Sync/).click();
  await button(page, /^New property: Made offline/).click();
  await press(page, 'Move its contents to Made first');
  await expect
    .poll(() => user.list('document'), { timeout: 45_000 })
    .toMatchObject([{ propertyId: home.id, fileKey: expect.any(String) }]);
  expect(await user.list('asset')).toMatchObject([
    { propertyId: home.id, model: 'AB100' },
  ]);

  await user.call(deleteAccount, { body: { email: user.email } });
  await page.reload();
  await see(page, 'Send sign-in link');
  await expect
    .poll(() => storedBytes(page).catch(() => Infinity), { timeout: 20_000 })
    .toBeLessThan(50_000);
});
