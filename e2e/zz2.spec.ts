import { readFileSync, writeFileSync } from 'node:fs';

import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { button, chooseFiles, field, press, see } from './steps';
const D = '/tmp/team/scratch/fleet/s/';
const N = {
  'five-rows-one-without-model': 4,
  'homebox-layout': 2,
  'snipe-it-layout': 2,
  'excel-semicolons-windows-1252': 3,
  'landlord-sheet': 13,
  'serials-that-are-remarks': 8,
  'cyrillic-brands': 4,
  careless1: 9,
  careless2: 5,
  careless3: 6,
};
for (const ext of ['csv', 'xlsx'])
  test('samples ' + ext, async ({ page, signIn, server }) => {
    test.setTimeout(400000);
    const owner = await server.newUser({ plan: 'fleet' });
    const home = await owner.newProperty({
      kind: 'rental',
      name: 'Oak',
      address: '12 Oak St, Minneapolis',
    });
    await signIn(owner);
    await press(page, 'Batch add');
    let total = 0;
    for (const [name, n] of Object.entries(N)) {
      const open = async e => {
        await press(page, /^Import a list/);
        await chooseFiles(page, 'Choose a file', D + name + '.' + e);
        await see(page, 'Nothing is added until');
      };
      await open(ext);
      if (name === 'careless2')
        await field(page, 'Default module').selectOption('other');
      const selects = page
        .locator('select')
        .filter({ visible: true })
        .filter({ has: page.locator('option:text-is("Choose")') });
      while (await selects.count())
        await selects.first().selectOption('New property');
      await press(page, 'Import ' + n);
      await see(page, `${n} assets added`);
      total += n;
      await press(page, 'Done');
      for (const e of ['csv', 'xlsx']) {
        await open(e);
        await expect(
          page.getByRole('button', { name: 'Import', exact: true }),
        ).toBeDisabled();
        await see(page, /Not added: \d+ duplicates/);
        await press(page, 'Cancel');
      }
      expect(await owner.list('asset')).toHaveLength(total);
    }
    console.log((await owner.list('property')).map(p => p.name).join('|'));
    if (ext === 'xlsx') return;
    await page.screenshot({ path: D + '../shots/batch.png' });
    await page.goto('/');
    await press(page, 'Places');
    await press(page, /^Unit 1/);
    await see(page, 'Equipment');
    await expectAccessible(page, 'Place');
    const started = page.waitForEvent('download');
    await press(page, 'Share as PDF');
    writeFileSync(
      D + '../place.pdf',
      readFileSync(await (await started).path()),
    );
  });
