import { expect, test } from './fixtures';
import { openTab } from './steps';

test('acceptance 4: on day 31 the assistant is locked, with an upgrade button', async ({
  page,
  server,
  signIn,
}) => {
  const user = await server.newUser();
  await user.newProperty();
  server.setDaysAhead(31);
  await signIn(user);
  await openTab(page, 'Assistant');
  await expect(page.getByText('The assistant is locked')).toBeVisible();
  await page.getByRole('button', { name: 'Upgrade', exact: true }).click();
  await expect(page.getByText(/operator sets your plan/)).toBeVisible();
});

test('the assistant answers, keeps its history, and gives safety steps offline', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const user = await server.newUser({ plan: 'pro' });
  const home = await user.newProperty();
  const partner = await user.create('partner', {
    name: 'Northside Heating',
    email: 'office@example.com',
  });
  const furnace = await user.newAsset(home, {
    brand: 'Carrier',
    systemType: 'Furnace',
    mfgDate: '2012-03',
    partnerId: partner.id,
  });
  await user.create('part', {
    propertyId: home.id,
    assetId: furnace.id,
    slot: 'air-filter',
    kind: 'filter',
    description: 'Air filter',
    size: '16x25x1',
  });
  await signIn(user);
  await openTab(page, 'Assistant');
  const question = page.getByRole('textbox', { name: 'Question' });
  const ask = async text => {
    await question.fill(text);
    await page.getByRole('button', { name: 'Ask', exact: true }).click();
  };

  await ask('Which filter does the furnace take?');
  await expect(page.getByText(/Air filter, 16x25x1/)).toBeVisible();
  await expect(question).toHaveValue('');
  await ask('Should I repair or replace it?');
  await expect(page.getByText('Request replacement quote')).toBeInViewport();

  await page.reload();
  await openTab(page, 'Assistant');
  await expect(page.getByText(/typically lasts/)).toBeVisible();

  await context.setOffline(true);
  await ask('I smell gas');
  await expect(page.getByText(/Leave the building now/)).toBeVisible();
  await expect(question).toHaveValue('I smell gas');

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Clear', exact: true }).click();
  await page.getByRole('button', { name: 'Clear chat' }).click();
  await expect(page.getByText('Try asking')).toBeVisible();
});
