import { makeManual } from '../packages/label-reader/test/make-manual';

import { expect, test } from './fixtures';
import { button } from './steps';

test("a receipt's parts are offered, and another model's manual says so", async ({
  page,
  server,
  signIn,
}) => {
  const user = await server.newUser({ plan: 'fleet' });
  const property = await user.newProperty();
  const asset = await user.newAsset(property, {
    name: 'Attic furnace',
    model: 'TQ95-120',
    systemType: 'Furnace',
  });
  const invoice = await makeManual([
    [
      'Maple Heating, invoice # 20418-A',
      [
        ['Qty', 'Part No.', 'Description', 'Amount'],
        ['1', 'FS-77310', 'Flame sensor', '$24.00'],
      ],
    ],
  ]);
  for (const [kind, file] of [
    ['receipt', invoice],
    ['manual', await makeManual()],
  ] as const)
    await user.newDocument(property, file, { assetId: asset.id, kind });
  await signIn(user);
  await button(page, /Attic furnace/).click();

  await button(page, /names GF80-060, GF80-100, not TQ95-120/).click();
  await expect(page.getByText(/may not suit your unit/)).toBeVisible();
  await button(page, /back$/i).click();

  await button(page, /1 suggestion to review/).click();
  await button(page, /^Accept Flame sensor/).click();
  await expect
    .poll(() => user.list('part'))
    .toMatchObject([
      { slot: 'flame-sensor', partNumber: 'FS-77310', maker: '' },
    ]);
});
