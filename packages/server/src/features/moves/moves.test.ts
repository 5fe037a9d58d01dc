import { randomUUID } from 'node:crypto';

import { linkFiles } from '@home-equipment/data/api/files';
import { moveAsset } from '@home-equipment/data/api/moves';
import { sync } from '@home-equipment/data/api/sync';
import { disputedTotal, spendingOf } from '@home-equipment/data/rules/costs';
import { ledgerOf } from '@home-equipment/data/rules/ledger';

import { makeManual } from '../../../../label-reader/test/make-manual';
import { edit } from '../../../test/edit';
import { startTestServer } from '../../../test/harness';
import { keepCopies } from '../assistant/record-copies';

let server, pdf;
beforeAll(async () => {
  server = await startTestServer();
  pdf = await makeManual([['Owner’s manual']]);
}, 120_000);
afterAll(() => server.stop());

/** Holds what a device would. */
function deviceOf(user) {
  const held = new Map();
  let cursor = null;
  return {
    held,
    async sync(...edits) {
      const answer = await user.call(sync, { body: { cursor, edits } });
      cursor = answer.cursor;
      for (const [id, { feed }] of held)
        if (!(feed in cursor.feeds)) held.delete(id);
      for (const { id, feed, record } of answer.changes)
        if (record) held.set(id, { feed, ...record });
        else held.delete(id);
      return answer.refused;
    },
  };
}

async function landlord(kind = 'rental') {
  const owner = await server.newUser({ plan: 'fleet' });
  const from = await owner.newProperty({ name: 'Oak', kind });
  const to = await owner.newProperty({ name: 'Elm', kind });
  const asset = await owner.newAsset(from, {
    name: 'Washer',
    systemType: 'Washer',
    place: 'Unit 2',
  });
  const on = { propertyId: from.id, assetId: asset.id };
  const entry = await owner.create('serviceEntry', {
    ...on,
    date: '2025-03-14',
    description: 'New pump',
  });
  const file = await owner.newDocument(from, pdf, { ...on, kind: 'receipt' });
  const receipt = await owner.create('receipt', {
    ...on,
    serviceEntryId: entry.id,
    documentId: file.id,
    vendor: 'Ace',
    date: '2025-03-14',
    totalCents: 35300,
  });
  const request = ({ id }) => ({
    params: { id: asset.id },
    body: { propertyId: id },
  });
  const move = property => owner.call(moveAsset, request(property));
  async function joined(role, ...properties) {
    const user = await server.newUser();
    for (const property of properties) await owner.share(property, user, role);
    const device = deviceOf(user);
    await device.sync();
    return { ...device, user };
  }
  return {
    owner,
    from,
    to,
    asset,
    on,
    entry,
    file,
    receipt,
    request,
    move,
    joined,
  };
}

test('access follows the asset on every device, there and back, and receipts stay', async () => {
  const { owner, from, to, asset, on, entry, file, receipt, move, joined } =
    await landlord();
  const manual = await owner.newDocument(from, pdf, { ...on, kind: 'manual' });
  const tasks = await owner.list('lifecycleTask', on);
  expect(tasks.length).toBeGreaterThan(0);
  const moving = [asset, entry, manual, ...tasks].map(({ id }) => id);
  const [old, fresh, both, away] = [
    await joined('member', from),
    await joined('member', to),
    await joined('member', to, from),
    await joined('member', from),
  ];
  const homes = async device => {
    await device.sync();
    return [...new Set(moving.map(id => device.held.get(id)?.propertyId))];
  };
  const copyOf = keepCopies(server.services.db);
  expect(await copyOf(from.id, 'asset')).toHaveLength(1);

  await move(to);
  expect(await homes(old)).toEqual([undefined]);
  expect(await homes(fresh)).toEqual([to.id]);
  expect(await homes(both)).toEqual([to.id]);
  expect(both.held.get(asset.id)).toMatchObject({
    feed: `property:${to.id}:member`,
    place: '',
  });
  expect(await copyOf(from.id, 'asset')).toEqual([]);
  expect(old.held.get(receipt.id)).toMatchObject({
    assetId: null,
    formerAssetName: 'Washer',
    documentId: file.id,
  });
  expect(fresh.held.has(receipt.id) || fresh.held.has(file.id)).toBe(false);
  const body = { documentIds: [manual.id, file.id], variant: 'original' };
  const readable = async ({ user }) =>
    Object.keys((await user.call(linkFiles, { body })).links);
  expect(await readable(old)).toEqual([file.id]);
  expect(await readable(fresh)).toEqual([manual.id]);
  const moved = fresh.held.get(entry.id);
  expect(moved.costCents).toBe(35300);
  expect(ledgerOf('2025', [], [moved]).unreceipted.items).toEqual([]);

  await move(from);
  for (const device of [old, both, away])
    expect(await homes(device)).toEqual([from.id]);
  expect(await homes(fresh)).toEqual([undefined]);
  expect(await owner.get('receipt', receipt.id)).toEqual(receipt);
  expect((await owner.get('document', file.id)).assetId).toBe(asset.id);
}, 120_000);

test('a device that missed both the move and a deletion loses the asset', async () => {
  const { owner, from, to, asset, move, joined } = await landlord();
  const old = await joined('employee', from);
  await move(to);
  await owner.remove('asset', asset.id);
  await old.sync();
  expect([...old.held.keys()]).toEqual([from.id]);
});

test('what a device queued before it heard of the move follows the asset', async () => {
  const { owner, from, to, asset, on, entry, move, joined } = await landlord();
  const old = await joined('employee', from);
  await move(to);
  const [entryId, receiptId, paperId] = [1, 2, 3].map(() => randomUUID());
  const date = '2025-05-01';
  const logged = { ...on, date, description: 'Belt' };
  const device = deviceOf(owner);
  const refused = await device.sync(
    edit('update', 'serviceEntry', entry.id, { description: 'Pump' }),
    edit('create', 'receipt', receiptId, {
      ...on,
      date,
      vendor: 'Ace',
      totalCents: 900,
    }),
    edit('create', 'serviceEntry', entryId, logged),
    edit('update', 'receipt', receiptId, { serviceEntryId: entryId }),
    edit('create', 'document', paperId, { ...on, kind: 'other' }),
    edit('update', 'asset', asset.id, { warrantyDocumentId: paperId }),
  );
  expect(refused).toEqual([]);
  const held = id => device.held.get(id);
  expect(held(entry.id).description).toBe('Pump');
  expect(held(entryId)).toMatchObject({ propertyId: to.id, costCents: 900 });
  expect(held(receiptId)).toMatchObject({
    propertyId: from.id,
    assetId: null,
    serviceEntryId: null,
    formerEntryId: entryId,
  });
  expect(held(paperId).propertyId).toBe(to.id);
  expect(held(asset.id).warrantyDocumentId).toBe(paperId);

  expect(
    await old.sync(edit('create', 'serviceEntry', randomUUID(), logged)),
  ).toMatchObject([{ status: 404 }]);
});

test('only the owner moves an asset, and only to a writable property of their own', async () => {
  const { owner, from, to, request, joined } = await landlord();
  const { user: member } = await joined('member', from, to);
  const stranger = await server.newUser({ plan: 'pro' });
  const foreign = await stranger.newProperty();
  await stranger.share(foreign, owner, 'member');
  const statusOf = async (user, property) =>
    (await user.send(moveAsset, request(property))).status;
  expect(await statusOf(member, to)).toBe(403);
  expect(await statusOf(stranger, foreign)).toBe(404);
  expect(await statusOf(owner, foreign)).toBe(404);
  await owner.setPlan('pro');
  expect(await statusOf(owner, to)).toBe(403);
});

test.each(['moves', 'is deleted'])(
  'a visit keeps its invoice when the unit that held it %s',
  async what => {
    const { owner, from, to, asset, entry, file, receipt, move } =
      await landlord('residence');
    const visitId = randomUUID();
    const dryer = await owner.newAsset(from, { name: 'Dryer' });
    const other = await owner.create('serviceEntry', {
      propertyId: from.id,
      assetId: dryer.id,
      date: entry.date,
      description: entry.description,
      costCents: 15300,
      visitId,
    });
    const share = { visitId, costCents: 20000 };
    await deviceOf(owner).sync(edit('update', 'serviceEntry', entry.id, share));

    await (what === 'moves' ? move(to) : owner.remove('asset', asset.id));
    const where = { propertyId: from.id };
    const entries = await owner.list('serviceEntry', where);
    const receipts = await owner.list('receipt', where);
    expect(receipts).toMatchObject([
      {
        id: receipt.id,
        assetId: dryer.id,
        serviceEntryId: other.id,
        documentId: file.id,
      },
    ]);
    expect((await owner.get('document', file.id)).assetId).toBe(dryer.id);
    expect(spendingOf(entries, receipts).totalCents).toBe(15300);
    expect(disputedTotal(entries, receipts)).toBeNull();
  },
);
