import {
  acceptInvitation,
  listInvitations,
  sendInvitation,
} from '@home-equipment/data/api/sharing';

import { expect, test } from './fixtures';

const button = (page, name) =>
  page.getByRole('button', { name }).filter({ visible: true }).last();
const openSettings = page =>
  page.getByRole('tab', { name: 'Settings' }).click();

test('an owner invites an employee to one property, then removes them', async ({
  page,
  server,
  signIn,
}) => {
  const owner = await server.newUser({ plan: 'fleet' });
  const employee = await server.newUser();
  await owner.newProperty();
  await owner.newProperty({ name: 'Oak Avenue' });
  await signIn(owner);
  await openSettings(page);
  await button(page, 'Team').click();
  await button(page, 'Name your company').click();
  await page.getByLabel('Company name').fill('Maple Rentals');
  await button(page, 'Save').click();
  await button(page, 'Invite by e-mail').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(employee.email);
  await page.getByRole('checkbox', { name: 'Oak Avenue' }).click();
  await button(page, 'Send').click();
  await expect(page.getByText(/^Open until/)).toBeVisible();

  const { invitations } = await employee.call(listInvitations);
  await employee.call(acceptInvitation, { params: invitations[0] });
  expect(await employee.list('property')).toMatchObject([
    { name: 'Oak Avenue' },
  ]);

  await page.goto('/');
  await openSettings(page);
  await button(page, 'Team').click();
  await button(page, employee.email).click();
  await button(page, 'Remove access').click();
  await button(page, /^Remove$/).click();
  await expect.poll(() => employee.list('property')).toEqual([]);
});

test('someone with no property accepts an invitation, then leaves', async ({
  page,
  server,
  signIn,
}) => {
  const owner = await server.newUser({ plan: 'pro' });
  const guest = await server.newUser();
  const home = await owner.newProperty();
  await owner.call(sendInvitation, {
    body: { email: guest.email, role: 'member', propertyIds: [home.id] },
  });
  await signIn(guest);
  await expect(page.getByText('Invitation to Maple Street')).toBeVisible();
  await button(page, 'Accept').click();
  await openSettings(page);
  expect(await guest.list('property')).toHaveLength(1);
  await button(page, /^Leave .*Maple Street/).click();
  await button(page, /^Leave$/).click();
  await expect.poll(() => guest.list('property')).toEqual([]);
});
