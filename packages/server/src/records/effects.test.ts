import { randomUUID } from 'node:crypto';

import { recordEndpoints } from '@home-equipment/data/api/records';
import { sync } from '@home-equipment/data/api/sync';

import { edit } from '../../test/edit';
import { startTestServer } from '../../test/harness';

let server, user, on;
beforeAll(async () => {
  server = await startTestServer();
}, 120_000);
afterAll(() => server.stop());
beforeEach(async () => {
  user = await server.newUser({ plan: 'pro' });
  const property = await user.newProperty();
  on = { propertyId: property.id, assetId: (await user.newAsset(property)).id };
});

const push = async (...edits) =>
  (await user.call(sync, { body: { edits } })).refused;
const newTask = fields =>
  user.create('lifecycleTask', {
    ...on,
    title: 'Flush it',
    intervalDays: 7,
    ...fields,
  });

test.each([
  ['after', [0, 1]],
  ['before', [1, 0]],
])(
  'a Done that arrives %s another device’s Done and Undo leaves one entry',
  async (_, order) => {
    const id = randomUUID();
    const fields = {
      ...on,
      date: '2026-01-05',
      description: 'Flush it',
      taskIds: [(await newTask()).id],
    };
    const done = () => edit('create', 'serviceEntry', id, fields);
    const batches = [[done(), edit('delete', 'serviceEntry', id)], [done()]];
    for (const index of order)
      expect(await push(...batches[index])).toEqual([]);
    expect(await user.list('serviceEntry')).toMatchObject([{ id }]);
  },
);

test('a deleted entry that names no task stays deleted', async () => {
  const fields = { ...on, date: '2026-01-05', description: 'Fixed' };
  const { id } = await user.create('serviceEntry', fields);
  await push(
    edit('delete', 'serviceEntry', id),
    edit('create', 'serviceEntry', id, fields),
  );
  expect(await user.list('serviceEntry')).toEqual([]);
});

test('a task added late in the evening starts on its user’s day', async () => {
  user = await server.newUser({ timeZone: 'America/Los_Angeles' });
  const property = await user.newProperty();
  on = { propertyId: property.id, assetId: (await user.newAsset(property)).id };
  expect(
    await newTask({ updatedAt: '2025-03-02T07:05:00.000Z' }),
  ).toMatchObject({ trackedFrom: '2025-03-01' });
});

test('a deleted partner’s name stays on their work, until another is chosen', async () => {
  const partner = await user.create('partner', { name: 'Polar Heating' });
  const { id } = await user.create('serviceEntry', {
    ...on,
    date: '2026-01-05',
    description: 'Tune-up',
    partnerId: partner.id,
  });
  await user.remove('partner', partner.id);
  expect(await user.get('serviceEntry', id)).toMatchObject({
    partnerId: null,
    formerPartnerName: 'Polar Heating',
  });
  const other = await user.create('partner', { name: 'Valley Air' });
  expect(
    await user.update('serviceEntry', id, { partnerId: other.id }),
  ).toMatchObject({ formerPartnerName: null });
});

test('what a later release sends is refused by name, and blocks nothing else', async () => {
  const refused = await push(
    edit('update', 'asset', on.assetId, { colour: 'red', notes: 'Lost' }),
    edit('create', 'meterReading', randomUUID(), on),
    edit('update', 'asset', on.assetId, { place: 'Attic' }),
  );
  expect(refused).toMatchObject([
    { reason: 'unknown_field', message: expect.stringContaining('"colour"') },
    { reason: 'unknown_field' },
  ]);
  expect(await user.get('asset', on.assetId)).toMatchObject({
    notes: '',
    place: 'Attic',
  });
  const patch = body =>
    user.send(recordEndpoints('asset').update, {
      params: { id: on.assetId },
      body,
    });
  expect((await patch({ colour: 'red' })).status).toBe(400);
  expect((await patch(await user.get('asset', on.assetId))).status).toBe(200);
});

test('an app that is too old is told to update, and nothing is applied', async () => {
  const edits = [edit('update', 'asset', on.assetId, { place: 'Attic' })];
  const { status, body } = await user.send(sync, {
    body: { protocol: 0, edits },
  });
  expect([status, body.reason]).toEqual([426, 'update_app']);
  expect((await user.get('asset', on.assetId)).place).toBe('');
});

test('the edits that release 0.2.0 queued for a new asset’s task apply', async () => {
  const assetId = randomUUID();
  const { propertyId } = on;
  await push(
    edit('create', 'asset', assetId, {
      propertyId,
      module: 'hvac',
      brand: 'Acme',
      model: 'F1',
      systemType: 'Furnace',
    }),
  );
  const [{ id, title }] = await user.list('lifecycleTask', { assetId });
  expect(
    await push(
      edit('create', 'lifecycleTask', id, {
        propertyId,
        assetId,
        title,
        intervalDays: 45,
        trackedFrom: '2026-01-01',
      }),
      edit('update', 'lifecycleTask', id, {
        lastDoneAt: '2025-12-01',
        timesTakenBack: 1,
      }),
    ),
  ).toEqual([]);
  expect(await user.get('lifecycleTask', id)).toMatchObject({
    intervalDays: 45,
    lastDoneAt: '2025-12-01',
  });
});

test('a successor retires a unit and takes its place, until that is brought back or deleted', async () => {
  const { id: partnerId } = await user.create('partner', { name: 'Nordic' });
  await user.update('asset', on.assetId, { place: 'Attic', partnerId });
  const replacesId = on.assetId;
  const heir = await user.newAsset({ id: on.propertyId }, { replacesId });
  const named = async () => (await user.get('asset', heir.id)).replacesId;
  expect(heir).toMatchObject({ place: 'Attic', partnerId, retiredOn: null });
  expect((await user.get('asset', replacesId)).retiredOn).not.toBeNull();

  await user.update('asset', replacesId, { retiredOn: null });
  expect(await named()).toBeNull();

  await user.update('asset', heir.id, { replacesId, place: 'Garage' });
  expect((await user.get('asset', heir.id)).place).toBe('Garage');
  await user.remove('asset', replacesId);
  expect(await named()).toBeNull();
});
