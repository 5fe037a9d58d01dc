import {
  acceptInvitation,
  changePerson,
  dropInvitation,
  leaveAccount,
  listInvitations,
  listPeople,
  nameCompany,
  removePerson,
  sendInvitation,
} from '@home-equipment/data/api/sharing';

import { startTestServer } from '../../../test/harness';

let server;
let owner;
let guest;
let home;
beforeAll(async () => {
  server = await startTestServer();
}, 120_000);
afterAll(() => server.stop());
beforeEach(async () => {
  server.setDaysAhead(0);
  owner = await server.newUser({ plan: 'fleet' });
  guest = await server.newUser();
  home = await owner.newProperty();
});

const invite = (terms = {}) =>
  owner.send(sendInvitation, {
    body: {
      email: guest.email,
      role: 'member',
      propertyIds: [home.id],
      ...terms,
    },
  });
const received = async (user = guest) =>
  (await user.call(listInvitations)).invitations;
const accept = ({ id }, user = guest) =>
  user.send(acceptInvitation, { params: { id } });
const seen = async () => (await guest.list('property')).map(one => one.name);
async function join(terms = {}) {
  await invite(terms);
  await accept((await received())[0]);
}

test('only the owner of the invited address can accept, and only once', async () => {
  const { body } = await invite({ email: guest.email.toUpperCase() });
  expect(body).toEqual({ sentTo: 'console' });
  expect(server.printed.at(-1)).toContain(`sign in as ${guest.email}`);
  const [invitation] = await received();
  expect(invitation).toMatchObject({
    from: owner.email,
    propertyNames: ['Maple Street'],
  });
  expect(await seen()).toEqual([]);

  const other = await server.newUser();
  expect(await received(other)).toEqual([]);
  expect((await accept(invitation, other)).status).toBe(404);
  expect(
    (await other.send(dropInvitation, { params: invitation })).status,
  ).toBe(404);
  expect((await accept(invitation)).status).toBe(200);
  expect(await seen()).toEqual(['Maple Street']);
  expect((await accept(invitation)).status).toBe(404);
  expect((await invite()).body.reason).toBe('has_access');
});

test.each([
  ['withdrawn', params => owner.call(dropInvitation, { params }), 404],
  ['declined', params => guest.call(dropInvitation, { params }), 404],
  ['replaced', () => invite(), 404],
  ['expired', () => server.setDaysAhead(15), 404],
  ['for a deleted property', () => owner.remove('property', home.id), 404],
  ['from an owner who has downgraded', () => owner.setPlan('free'), 403],
])('an invitation that is %s gives nothing', async (_, spoil, status) => {
  await invite();
  const [invitation] = await received();
  await spoil(invitation);
  expect((await accept(invitation)).status).toBe(status);
  expect(await seen()).toEqual([]);
});

test('a household needs PRO, and a team Fleet and a company', async () => {
  expect((await invite({ role: 'employee' })).body.reason).toBe('no_company');
  await owner.setPlan('pro');
  expect((await invite({ role: 'employee' })).body.reason).toBe(
    'fleet_required',
  );
  expect((await invite()).status).toBe(200);
  await owner.setPlan('free');
  expect((await invite()).body.reason).toBe('pro_required');
});

test('invitations to one address are limited', async () => {
  const statuses = [];
  while (statuses.length < 4) statuses.push((await invite()).status);
  expect(statuses).toEqual([200, 200, 200, 429]);
});

test('an employee sees the assigned properties until removed, on any plan', async () => {
  const oak = await owner.newProperty({ name: 'Oak Avenue' });
  await owner.call(nameCompany, { body: { name: 'Rentals' } });
  await owner.call(nameCompany, { body: { name: 'Maple Rentals' } });
  await join({ role: 'employee' });
  const params = { id: guest.id };
  await owner.call(changePerson, {
    params,
    body: { role: 'employee', propertyIds: [oak.id] },
  });
  expect(await seen()).toEqual(['Oak Avenue']);
  expect(await owner.call(listPeople)).toMatchObject({
    company: {
      name: 'Maple Rentals',
      id: (await owner.get('property', home.id)).companyId,
    },
    people: [{ email: guest.email, role: 'employee', propertyIds: [oak.id] }],
    invitations: [],
  });

  await owner.setPlan('free');
  await owner.call(removePerson, { params });
  expect(await seen()).toEqual([]);
});

test('a member can leave, and cannot be put back without an invitation', async () => {
  await join();
  await guest.call(leaveAccount, { params: { id: owner.id } });
  const { status } = await owner.send(changePerson, {
    params: { id: guest.id },
    body: { role: 'member', propertyIds: [home.id] },
  });
  expect(status).toBe(404);
  expect(await seen()).toEqual([]);
});

test("an employee's invitation names the company", async () => {
  await owner.call(nameCompany, { body: { name: 'Maple Rentals' } });
  await invite({ role: 'employee' });
  expect(server.printed.at(-1)).toContain('an employee of Maple Rentals');
  expect(await received()).toMatchObject([{ companyName: 'Maple Rentals' }]);
});

test('people are told of a withdrawn invitation, and of their removal', async () => {
  await invite();
  const [withdrawn] = await received();
  await owner.call(dropInvitation, { params: { id: withdrawn.id } });
  expect((await accept(withdrawn)).body.message).toMatch(/withdrawn/);
  await join();
  await owner.call(removePerson, { params: { id: guest.id } });
  expect(server.printed.at(-1)).toContain(`${owner.email} no longer shares`);
});
