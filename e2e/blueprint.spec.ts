import { addDays, formatDate, today } from '@home-equipment/data/dates';

import { drawPartLabel } from '../packages/label-reader/test/draw-part-label';
import { makeManual } from '../packages/label-reader/test/make-manual';

import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { button, chooseFiles, choosePhoto } from './steps';

const FRIDGE = {
  name: 'Kitchen fridge',
  module: 'appliances',
  brand: 'LG',
  model: 'LRFXC2406D',
  systemType: 'Refrigerator',
};
const FURNACE = {
  name: 'Basement furnace',
  model: 'GF80-060',
  systemType: 'Furnace',
};
const HEATER = {
  name: 'Garage heater',
  module: 'plumbing',
  brand: 'Rheem',
  model: 'XG40T06',
  systemType: 'Gas water heater',
};

async function household(server, fields) {
  const user = await server.newUser({ plan: 'fleet' });
  const property = await user.newProperty();
  return { user, property, asset: await user.newAsset(property, fields) };
}

test('a catalogue part is bought, fails to be bought, and is replaced', async ({
  page,
  server,
  signIn,
}) => {
  const { user, property, asset } = await household(server, FRIDGE);
  await user.create('lifecycleTask', {
    propertyId: property.id,
    assetId: asset.id,
    title: 'Swap the cartridge',
    intervalDays: 100,
    partSlot: 'water-filter',
    lastDoneAt: addDays(today(), -95),
  });
  // No tab ever opens, as when the browser blocks it.
  await page.addInitScript(
    'window.asked = []; window.open = url => (asked.push(url), null)',
  );
  await signIn(user);
  await button(page, /Kitchen fridge/).click();
  await expect(
    button(page, /^Water filter, LT1000P, Exact fit · Catalogue/),
  ).toBeVisible();

  await button(page, 'Shopping list').click();
  await expect(button(page, '1 × Water filter')).toContainText('LT1000P');
  await button(page, '1 × Water filter').click();
  await button(page, /^Buy at Amazon/).click();
  await expect(
    page.getByText('Amazon could not be opened. LT1000P was copied.'),
  ).toBeVisible();
  expect(await page.evaluate('asked')).toEqual([
    'https://www.amazon.com/s?k=LG%20LT1000P',
  ]);
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe('LT1000P');

  await button(page, 'Replaced today').click();
  await expect(page.getByText(formatDate(addDays(today(), 100)))).toBeVisible();
  await expect.poll(() => user.list('serviceEntry')).toHaveLength(1);
  const [stored] = await user.list('part');
  expect(stored.partNumber).toBe('');
  expect(await user.list('serviceEntry')).toMatchObject([
    { description: 'Replaced: Water filter (LT1000P)', partIds: [stored.id] },
  ]);
});

test("a manual's suggestions are accepted or rejected", async ({
  page,
  server,
  signIn,
}) => {
  const { user, property, asset } = await household(server, FURNACE);
  await user.newDocument(property, await makeManual(), {
    assetId: asset.id,
    kind: 'manual',
  });
  await signIn(user);
  await button(page, /Basement furnace/).click();
  await button(page, /suggestions to review/).click();
  await button(page, /^Reject Blower motor/).click();
  await expect(button(page, /^Undo rejecting Blower motor/)).toBeVisible();
  await expect
    .poll(async () => (await user.list('document'))[0].rejectedOffers)
    .toHaveLength(1);
  for (const offer of [
    /^Accept .*HS-40712/,
    /^Accept .*16x25x1/,
    /^Accept .*Every 90 days/,
  ]) {
    // The second tap must not accept the next row.
    await button(page, offer).dblclick({ delay: 150 });
    await expect(button(page, offer)).toBeHidden();
  }
  await expect
    .poll(() => user.list('lifecycleTask'))
    .toContainEqual(
      expect.objectContaining({
        partSlot: 'air-filter',
        intervalDays: 90,
        source: 'oem',
      }),
    );
  await button(page, /back$/i).click();
  await expect(
    button(page, 'Igniter, HS-40712, Document, page 3'),
  ).toBeVisible();
  await expect(
    button(page, 'Air filter, 16x25x1, Document, page 2'),
  ).toBeVisible();
  await button(page, /^Show \d+ parts with no number/).click();
  await expect(button(page, 'Blower motor, Add its number')).toBeVisible();
  expect(
    (await user.list('part'))
      .map(one => [one.maker, one.partNumber, one.size])
      .sort(),
  ).toEqual([
    ['', '', '16x25x1'],
    ['Acme', 'HS-40712', ''],
  ]);

  await button(page, /to review/).click();
  await button(page, 'Bring back 1 rejected').click();
  await expect(button(page, /^Accept Blower motor/)).toBeVisible();
});

test('a file that is no manual says why in the blueprint', async ({
  page,
  server,
  signIn,
}) => {
  await signIn((await household(server, FURNACE)).user);
  await button(page, /Basement furnace/).click();
  await button(page, /^Add the manual/).click();
  await chooseFiles(page, 'Choose files', {
    name: 'notes.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('plain text'),
  });
  await button(page, 'Save').click();
  await expect(button(page, /^notes, Not uploaded: .*PDF/)).toBeVisible();
});

test('empty slots are filled from the same model, by typing and by a photo', async ({
  page,
  server,
  signIn,
}) => {
  const { user, property } = await household(server, HEATER);
  const twin = await user.newAsset(property, {
    ...HEATER,
    name: 'Attic heater',
  });
  await user.create('part', {
    propertyId: property.id,
    assetId: twin.id,
    kind: 'wear',
    description: 'Drain cap',
    partNumber: 'DC-7001',
    origin: 'typed',
  });
  await signIn(user);
  await button(page, /Garage heater/).click();
  await expect(button(page, 'Use DC-7001')).toBeVisible();
  await button(page, 'Use DC-7001').click();
  await expect(button(page, 'Drain cap, DC-7001, Typed')).toBeVisible();

  await button(page, 'Add a part').click();
  await page.getByLabel('Part', { exact: true }).fill('Sediment filter');
  const buffer = await drawPartLabel({
    maker: 'Honeywell',
    partNumber: 'FC100A1029',
  });
  await choosePhoto(page, 'Choose photo', buffer);
  await expect(page.getByLabel('Part number', { exact: true })).toHaveValue(
    'FC100A1029',
    { timeout: 60_000 },
  );
  await button(page, 'Save').click();
  await expect(
    button(page, 'Sediment filter, FC100A1029, Label photo'),
  ).toBeVisible();

  await button(page, /^Show \d+ parts with no number/).click();
  await button(page, 'Relief valve, Add its number').click();
  await expect(
    page.getByText('On the metal tag under its lever.'),
  ).toBeVisible();
  await button(page, 'Photograph or type it').click();
  await page.getByLabel('Part number', { exact: true }).fill('RV-150');
  await button(page, 'Save').click();
  await button(page, 'Confirm that it fits').click();
  await expect
    .poll(() => user.list('part'))
    .toContainEqual(
      expect.objectContaining({
        slot: 'relief-valve',
        partNumber: 'RV-150',
        origin: 'typed',
        fitConfirmed: true,
      }),
    );
});

test("a number is chosen from the maker's range, a size in one tap, and the rest is searched for", async ({
  page,
  server,
  signIn,
}) => {
  const { user, property } = await household(server, {
    ...FURNACE,
    brand: 'Goodman',
    model: 'GM9S800805CU',
  });
  await user.newAsset(property, {
    ...FRIDGE,
    brand: 'Amana',
    model: 'AFF2534FES',
  });
  await page.addInitScript(
    'window.asked = []; window.open = url => (asked.push(url), {})',
  );
  await signIn(user);
  await button(page, /Kitchen fridge/).click();
  await expectAccessible(page, 'Asset', 'with choices');
  await button(page, /^Water filter, One of 6/).click();
  await expectAccessible(page, 'Part', 'with choices');
  await button(page, /^EveryDrop 4/).click();
  await expect(button(page, /^Buy at Amazon/)).toBeVisible();
  await expectAccessible(page, 'Part', 'chosen');
  await button(page, /back$/i).click();

  await button(page, 'Find Door gasket').click();
  await expect(page.getByText('Did you find it?')).toBeVisible();
  await page.evaluate("navigator.clipboard.writeText('W10830189')");
  await button(page, 'Paste the number').click();
  await expect(page.getByLabel('Part number', { exact: true })).toHaveValue(
    'W10830189',
  );
  await expectAccessible(page, 'EditPart', 'after a search');
  await button(page, 'Save').click();
  await expect(button(page, /^Door gasket, W10830189/)).toBeVisible();

  await button(page, 'Find the manual').click();
  await button(page, /^Open Amana’s site/).click();
  expect(await page.evaluate('asked')).toEqual([
    'https://www.amazon.com/s?k=Amana%20AFF2534FES%20Door%20gasket',
    'https://producthelp.amana.com/',
  ]);

  await page.goto('/');
  await button(page, /Basement furnace/).click();
  await button(page, /^Air filter, Add its size/).click();
  await expectAccessible(page, 'Part', 'with sizes');
  await button(page, '20x25x1').click();
  await expect(button(page, /^Buy at Amazon, 20x25x1/)).toBeVisible();
});
