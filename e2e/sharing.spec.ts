import {
  acceptInvitation,
  dropInvitation,
  listInvitations,
  removePerson,
  sendInvitation,
} from '@home-equipment/data/api/sharing';

import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { exactButton, openTab, press, see } from './steps';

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
  await openTab(page, 'Settings');
  await press(page, 'Team');
  await press(page, 'Name your company');
  await page.getByLabel('Company name').fill('Maple Rentals');
  await press(page, 'Save');
  await press(page, 'Invite by e-mail');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(employee.email);
  await page.getByRole('checkbox', { name: 'Oak Avenue' }).click();
  await press(page, 'Send');
  await expect(page.getByText(/^Open until/)).toBeVisible();

  const { invitations } = await employee.call(listInvitations);
  await employee.call(acceptInvitation, { params: invitations[0] });
  expect(await employee.list('property')).toMatchObject([
    { name: 'Oak Avenue' },
  ]);

  await page.goto('/');
  await openTab(page, 'Settings');
  await press(page, 'Team');
  await press(page, `${employee.email}, 1 property`);
  await press(page, 'Remove access');
  await press(page, /^Remove$/);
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
  await press(page, 'Accept');
  await openTab(page, 'Settings');
  expect(await guest.list('property')).toHaveLength(1);
  await see(page, 'Service partners');
  await expect(
    page.getByRole('button', { name: /^(Plan|Household|Team)/ }),
  ).toHaveCount(0);
  await press(page, /^Leave .*Maple Street/);
  await press(page, /^Leave$/);
  await expect.poll(() => guest.list('property')).toEqual([]);
});

test('an employee, who becomes read-only', async ({ page, server, signIn }) => {
  const user = await server.newUser({ plan: 'fleet' });
  const home = await user.newProperty();
  const { id: assetId } = await user.newAsset(home, {
    name: 'Furnace',
    systemType: 'Furnace',
  });
  await user.create('part', {
    propertyId: home.id,
    assetId,
    kind: 'wear',
    description: 'Fan belt',
  });
  const employee = await server.newUser();
  await user.share(home, employee, 'employee');
  await signIn(employee);
  await press(page, /^Furnace/);
  await press(page, /^Fan belt/);
  await see(page, 'Replaced today');
  await expect(exactButton(page, 'Delete part')).toBeHidden();

  await user.setPlan('pro');
  await page.goto('/');
  await press(page, /^Furnace/);
  await expect(exactButton(page, 'Fan belt, No number yet')).toBeVisible();
  await see(page, 'This property is read-only');
  await expect(
    exactButton(page, /^(Edit|Delete asset|Add a part)$/),
  ).toBeHidden();
  await expectAccessible(page, 'Asset', 'read-only');
  await openTab(page, 'Scan');
  await see(page, 'Equipment cannot be added here');
});

test('a guest is told of a withdrawn invitation, and of their removal', async ({
  page,
  server,
  signIn,
}) => {
  const owner = await server.newUser({ plan: 'pro' });
  const guest = await server.newUser();
  const home = await owner.newProperty();
  const invite = () =>
    owner.call(sendInvitation, {
      body: { email: guest.email, role: 'member', propertyIds: [home.id] },
    });
  await invite();
  await signIn(guest);
  await see(page, 'Invitation to Maple Street');
  const { invitations } = await guest.call(listInvitations);
  await owner.call(dropInvitation, { params: invitations[0] });
  await press(page, 'Accept');
  await see(page, /no longer open/);

  await invite();
  await page.goto('/');
  await press(page, 'Accept');
  await see(page, /Scan your first nameplate/);
  await owner.call(removePerson, { params: { id: guest.id } });
  await page.goto('/');
  await see(page, 'You no longer have access to Maple Street');
  await press(page, 'Dismiss');
  await expect(page.getByText(/no longer have access/)).toHaveCount(0);
});
