import { randomUUID } from 'node:crypto';

import {
  downloadAssets,
  downloadDossier,
  downloadLedger,
  importAssets,
} from '@home-equipment/data/api/fleet';
import {
  choosePrimaryProperty,
  recordEndpoints,
} from '@home-equipment/data/api/records';
import {
  changePerson,
  removePerson,
  sendInvitation,
} from '@home-equipment/data/api/sharing';

import { startTestServer } from '../../../test/harness';

const ROLES = ['owner', 'member', 'employee', 'stranger'];
const people = {};
let server;
beforeAll(async () => {
  server = await startTestServer();
  // All are on Fleet, so that only the role can be the reason for a refusal.
  for (const name of [...ROLES, 'colleague'])
    people[name] = await server.newUser({ plan: 'fleet' });
}, 120_000);
afterAll(() => server.stop());

async function sharedProperty() {
  const { owner, member, employee, colleague } = people;
  const property = await owner.newProperty();
  await owner.share(property, member, 'member');
  await owner.share(property, employee, 'employee');
  await owner.share(property, colleague, 'member');
  return {
    propertyId: property.id,
    assetId: (await owner.newAsset(property)).id,
  };
}

const FIELDS = {
  asset: { module: 'other', brand: 'Acme', model: 'X1' },
  serviceEntry: { date: '2025-01-01', description: 'Cleaned' },
  receipt: { date: '2025-01-01', vendor: 'Shop', totalCents: 100 },
  lifecycleTask: { title: 'Flush', intervalDays: 30 },
};
const add = type => (user, place) =>
  user.send(recordEndpoints(type).create, {
    body: {
      ...(type === 'asset' ? { propertyId: place.propertyId } : place),
      ...FIELDS[type],
    },
  });
/** Acts on a record that the owner made. */
const on = (type, action) => async (user, place) => {
  const id =
    type === 'property'
      ? place.propertyId
      : (await add(type)(people.owner, place)).body.id;
  const body =
    action === 'update' ? (FIELDS[type] ?? { name: 'Renamed' }) : undefined;
  return user.send(recordEndpoints(type)[action], { params: { id }, body });
};
const download =
  endpoint =>
  (user, { propertyId }) =>
    user.send(endpoint, { query: { propertyId, year: '2025', format: 'csv' } });
const importOne = (user, { propertyId }) =>
  user.send(importAssets, {
    body: {
      assets: [{ id: randomUUID(), fields: { propertyId, ...FIELDS.asset } }],
    },
  });
const makePrimary = (user, { propertyId }) =>
  user.send(choosePrimaryProperty, { params: { id: propertyId } });
const share =
  endpoint =>
  (user, { propertyId }) =>
    user.send(endpoint, {
      params: { id: people.colleague.id },
      body:
        endpoint === removePerson
          ? undefined
          : {
              email: 'new@example.com',
              role: 'member',
              propertyIds: [propertyId],
            },
    });

// The status for an owner, a member, an employee and a stranger.
test.each([
  ['see the property', on('property', 'get'), [200, 200, 200, 404]],
  ['edit the property', on('property', 'update'), [200, 200, 403, 404]],
  ['delete the property', on('property', 'remove'), [200, 403, 403, 404]],
  ['make it primary', makePrimary, [200, 403, 403, 404]],
  ['add an asset', add('asset'), [200, 200, 200, 404]],
  ['edit an asset', on('asset', 'update'), [200, 200, 200, 404]],
  ['delete an asset', on('asset', 'remove'), [200, 200, 403, 404]],
  ['log service', add('serviceEntry'), [200, 200, 200, 404]],
  ["edit the owner's log", on('serviceEntry', 'update'), [200, 200, 403, 404]],
  ['edit a task', on('lifecycleTask', 'update'), [200, 200, 200, 404]],
  ['add a receipt', add('receipt'), [200, 200, 200, 404]],
  ["see the owner's receipt", on('receipt', 'get'), [200, 200, 404, 404]],
  ['delete that receipt', on('receipt', 'remove'), [200, 200, 404, 404]],
  ['import assets', importOne, [200, 200, 200, 404]],
  ['export assets', download(downloadAssets), [200, 200, 200, 404]],
  ['export the ledger', download(downloadLedger), [200, 200, 403, 404]],
  ['export the dossier', download(downloadDossier), [200, 200, 403, 404]],
  ['invite', share(sendInvitation), [200, 404, 404, 404]],
  ['reassign someone', share(changePerson), [200, 404, 404, 404]],
  ['remove someone', share(removePerson), [200, 404, 404, 404]],
])(
  'who may %s',
  async (_, act, expected) => {
    const statuses = [];
    for (const role of ROLES)
      statuses.push((await act(people[role], await sharedProperty())).status);
    expect(statuses).toEqual(expected);
  },
  60_000,
);
