import { expect, test } from './fixtures';
import { button, press, see } from './steps';

test('a covered list draws no more rows, and comes back in its place with what changed', async ({
  page,
  server,
  signIn,
}) => {
  const user = await server.newUser({ plan: 'pro' });
  const home = await user.newProperty();
  for (let number = 1; number <= 60; number++)
    await user.newAsset(home, {
      module: 'hvac',
      name: `Heater ${number}`,
      installDate: '2020-01-01',
    });
  await signIn(user);
  await button(page, /^HVAC/).click();
  const rows = page.getByTestId('screen-Module').getByText(/^Heater \d+$/);
  await rows.first().hover();
  await page.mouse.wheel(0, 2000);
  await expect(button(page, /^Heater 1,/)).toHaveCount(0);

  await button(page, /^Heater 30,/).click();
  await press(page, 'Edit');
  await page.getByRole('textbox', { name: /^Name/ }).fill('Heater 30 north');
  await press(page, 'Save');
  await see(page, 'Heater 30 north');
  expect(await rows.count()).toBeLessThan(40);

  await page.goBack();
  await expect(button(page, /^Heater 30 north,/)).toBeInViewport();
});
