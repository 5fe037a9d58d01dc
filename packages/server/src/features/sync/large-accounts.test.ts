import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { chunk, range } from 'es-toolkit';

import {
  deleteAccount,
  findErasedAccounts,
} from '@home-equipment/data/api/privacy';
import { sync } from '@home-equipment/data/api/sync';

import { request, startTestServer } from '../../../test/harness';
import { records, users } from '../../database/tables';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.setDaysAhead(0));
afterAll(() => server.stop());

const edit = (action, type, recordId, fields = {}) => ({
  id: randomUUID(),
  action,
  type,
  recordId,
  fields,
  updatedAt: new Date().toISOString(),
});
async function push(user, edits) {
  const refused = [];
  for (const batch of chunk(edits, 1000))
    refused.push(
      ...(await user.call(sync, { body: { edits: batch } })).refused,
    );
  return refused;
}
const unit = propertyId => ({
  propertyId,
  module: 'other',
  brand: 'Acme',
  model: 'A1',
});
const newAssets = (propertyId, many) =>
  range(many).map(() =>
    edit('create', 'asset', randomUUID(), unit(propertyId)),
  );
const recordCountOf = async ({ id }) =>
  (await server.services.db.select().from(users).where(eq(users.id, id)))[0]
    .recordCount;

test('deletes in one batch end as they would one by one, also where they share records', async () => {
  async function whatIsLeft(send) {
    const user = await server.newUser({ plan: 'fleet' });
    const { id: propertyId } = await user.newProperty();
    const [first, second, kept] = await Promise.all(
      range(3).map(() => user.newAsset({ id: propertyId })),
    );
    const image = await user.create('document', {
      propertyId,
      kind: 'receipt',
      assetId: first.id,
    });
    const receipt = {
      propertyId,
      documentId: image.id,
      vendor: 'Depot',
      date: '2026-01-02',
      totalCents: 1,
    };
    const parts = [];
    for (const { id: assetId } of [first, second]) {
      await user.create('receipt', { ...receipt, assetId });
      parts.push(
        await user.create('part', {
          propertyId,
          assetId,
          kind: 'wear',
          description: 'Belt',
          origin: 'typed',
        }),
      );
    }
    await user.create('serviceEntry', {
      propertyId,
      assetId: kept.id,
      date: '2026-01-02',
      description: 'Belts',
      partIds: parts.map(part => part.id),
    });
    await send(
      user,
      [first, second, first].map(({ id }) => edit('delete', 'asset', id)),
    );
    const lists = await Promise.all(
      ['asset', 'document', 'receipt', 'part'].map(type => user.list(type)),
    );
    const [{ partIds }] = await user.list('serviceEntry');
    return {
      counts: lists.map(list => list.length),
      partIds,
      records: await recordCountOf(user),
    };
  }
  const apart = await whatIsLeft(async (user, edits) => {
    for (const one of edits) await push(user, [one]);
  });
  expect(apart).toMatchObject({ counts: [1, 0, 0, 0], partIds: [] });
  expect(await whatIsLeft(push)).toEqual(apart);
});

test('a large property goes in steps, for its owner alone, and its markers reach only the devices that had it', async () => {
  const [owner, member] = [
    await server.newUser({ plan: 'fleet' }),
    await server.newUser(),
  ];
  const [large, other] = [await owner.newProperty(), await owner.newProperty()];
  await owner.share(large, member, 'member');
  await push(owner, newAssets(large.id, 2100));
  const { cursor } = await owner.call(sync, { body: {} });
  const deletion = () => edit('delete', 'property', large.id);
  expect(await push(member, [deletion()])).toMatchObject([{ status: 403 }]);
  expect(await recordCountOf(owner)).toBe(2102);

  expect(await push(owner, [deletion()])).toEqual([]);
  expect(await recordCountOf(owner)).toBe(1);
  const { changes } = await owner.call(sync, { body: { cursor } });
  expect(changes.filter(change => !change.record)).toHaveLength(2101);
  expect((await owner.call(sync, { body: {} })).changes).toMatchObject([
    { id: other.id },
  ]);
});

test("a first sync of several pages leaves out old deletions but not those meanwhile, and the account's deletion leaves only its id", async () => {
  const owner = await server.newUser({ plan: 'fleet' });
  const { id } = await owner.newProperty();
  const made = newAssets(id, 5100);
  await push(owner, made);
  await owner.remove('asset', made[1].recordId);
  const first = await owner.call(sync, { body: {} });
  await owner.remove('asset', made[0].recordId);
  const last = await owner.call(sync, { body: { cursor: first.cursor } });
  expect([first.hasMore, last.hasMore]).toEqual([true, false]);
  const markers = [...first.changes, ...last.changes].filter(
    change => !change.record,
  );
  expect(markers).toMatchObject([{ id: made[0].recordId }]);

  const living = await server.newUser();
  await owner.call(deleteAccount, { body: { email: owner.email } });
  expect(
    await server.services.db.$count(records, eq(records.ownerId, owner.id)),
  ).toBe(0);
  const body = { ids: [owner.id, living.id, randomUUID()] };
  expect(
    (await request(server.url, findErasedAccounts, { body })).body,
  ).toEqual({ ids: [owner.id] });
});

test('a full account gains no record, but can change and delete, and a larger plan makes room', async () => {
  const user = await server.newUser();
  const home = await user.newProperty();
  await server.services.db
    .update(users)
    .set({ recordCount: 19_999 })
    .where(eq(users.id, user.id));
  const [fits, tooMany] = newAssets(home.id, 2);
  const rename = edit('update', 'asset', fits.recordId, { name: 'Boiler' });
  expect(await push(user, [fits, tooMany, rename])).toMatchObject([
    { editId: tooMany.id, status: 403, reason: 'records_full' },
  ]);
  await user.remove('asset', fits.recordId);
  expect(await push(user, [tooMany])).toEqual([]);
  await user.setPlan('pro');
  expect(await push(user, newAssets(home.id, 1))).toEqual([]);
});

test('edits after a fast clock is put back are kept, and still in their order', async () => {
  const user = await server.newUser();
  server.setDaysAhead(1);
  const asset = await user.newAsset(await user.newProperty());
  await user.update('asset', asset.id, {
    notes: 'A day fast',
    place: 'Cellar',
  });
  server.setDaysAhead(0);
  const older = {
    ...edit('update', 'asset', asset.id, { notes: 'Older' }),
    updatedAt: new Date(Date.now() - 5000).toISOString(),
  };
  await push(user, [
    edit('update', 'asset', asset.id, { notes: 'Later', name: 'Boiler' }),
    older,
  ]);
  await push(user, [edit('update', 'asset', asset.id, { place: 'Attic' })]);
  expect(await user.get('asset', asset.id)).toMatchObject({
    notes: 'Later',
    name: 'Boiler',
    place: 'Attic',
  });
});
