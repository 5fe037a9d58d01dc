import sharp from 'sharp';

import {
  makeDocx,
  makeEmail,
  makeFilledForm,
} from '../packages/label-reader/test/awkward-files';

import { expect, test } from './fixtures';
import { button, chooseFiles } from './steps';

const file = (name, buffer, mimeType = 'application/octet-stream') => ({
  name,
  mimeType,
  buffer,
});

test('a form shows its fields, and what cannot be shown is only downloaded', async ({
  page,
  server,
  signIn,
}) => {
  const user = await server.newUser({ plan: 'pro' });
  await user.newAsset(await user.newProperty(), { name: 'Furnace' });
  await signIn(user);
  await button(page, /^Furnace/).click();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await button(page, 'Add documents').click();
  // Its one field is all that is drawn on the page.
  const form = await makeFilledForm('', { ' ': 'WWWWWWWWWWWWWWW' });
  await chooseFiles(page, 'Choose files', [
    file('Claim.pdf', form, 'application/pdf'),
    file('Order.eml', makeEmail('<p>One inducer gasket</p>')),
    file('Warranty.docx', makeDocx()),
    file('Listing.html', Buffer.from('<script>run()</script>'), 'text/html'),
    file('Setup.exe', Buffer.from('MZ')),
  ]);
  await expect(page.getByText(/^Setup.exe cannot be kept/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText(/^Other · \d+ KB$/)).toHaveCount(3);

  await button(page, /^Claim/).click();
  const sheet = page.getByRole('img', { name: 'Page 1 of 1' });
  const ink = async () => {
    const { width, height } = await sheet.boundingBox();
    const field = await sharp(await sheet.screenshot())
      .resize(Math.round(width), Math.round(height))
      .extract({
        left: Math.round(width * 0.35),
        top: Math.round(height * 0.14),
        width: Math.round(width * 0.2),
        height: Math.round(height * 0.04),
      })
      .toBuffer();
    return (await sharp(field).stats()).channels[0].stdev;
  };
  await expect.poll(ink).toBeGreaterThan(20);
  await page.goBack();

  for (const name of ['Warranty.docx', 'Listing.html']) {
    await button(page, new RegExp(`^${name.split('.')[0]}`)).click();
    await expect(
      page.getByText('This file opens in another app'),
    ).toBeVisible();
    const downloading = page.waitForEvent('download');
    await button(page, /^Share$/).click();
    expect((await downloading).suggestedFilename()).toBe(name);
    await page.goBack();
  }
});
