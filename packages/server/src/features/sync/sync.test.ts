import { randomUUID } from 'node:crypto';

import { getAccount, signOut } from '@home-equipment/data/api/auth';
import { sync } from '@home-equipment/data/api/sync';

import { startTestServer } from '../../../test/harness';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const inSeconds = seconds =>
  new Date(Date.now() + seconds * 1000).toISOString();
const edit = (
  action,
  type,
  recordId,
  fields = {},
  updatedAt = inSeconds(0),
) => ({ id: randomUUID(), action, type, recordId, fields, updatedAt });
const push = (user, ...edits) => user.call(sync, { body: { edits } });
const pull = (user, cursor) => user.call(sync, { body: { cursor } });

async function furnishedHome(plan = 'fleet', fields = {}) {
  const user = await server.newUser({ plan });
  const property = await user.newProperty(fields);
  return {
    user,
    property,
    asset: await user.newAsset(property, { updatedAt: inSeconds(-100) }),
  };
}

test('the later edit wins field by field, and a stamp from the future does not win for ever', async () => {
  const { user, asset } = await furnishedHome();
  await push(
    user,
    edit('update', 'asset', asset.id, { name: 'Later' }, inSeconds(-10)),
  );
  await push(
    user,
    edit(
      'update',
      'asset',
      asset.id,
      { name: 'Earlier', place: 'Attic' },
      inSeconds(-20),
    ),
  );
  await push(
    user,
    edit('update', 'asset', asset.id, { notes: 'Fast clock' }, inSeconds(9999)),
  );
  await push(user, edit('update', 'asset', asset.id, { notes: 'True clock' }));
  expect(await user.get('asset', asset.id)).toMatchObject({
    name: 'Later',
    place: 'Attic',
    notes: 'True clock',
  });
});

test('an edit applies once', async () => {
  const { user, asset } = await furnishedHome();
  const first = edit(
    'update',
    'asset',
    asset.id,
    { name: 'First' },
    inSeconds(9999),
  );
  await push(user, first);
  await user.update('asset', asset.id, { name: 'Second' });
  await push(user, first);
  expect((await user.get('asset', asset.id)).name).toBe('Second');
});

test('a delete wins, and a refused edit blocks no other', async () => {
  const { user, property, asset } = await furnishedHome();
  const orphan = edit('create', 'part', randomUUID(), {
    propertyId: property.id,
    assetId: asset.id,
    kind: 'filter',
    description: 'Filter',
  });
  const { refused } = await push(
    user,
    edit('delete', 'asset', asset.id),
    edit('update', 'asset', asset.id, { name: 'Back' }),
    orphan,
    edit('update', 'property', property.id, {
      name: 'Renamed',
      isPrimary: false,
    }),
  );
  expect(refused).toMatchObject([
    { editId: orphan.id, reason: 'parent_deleted' },
  ]);
  expect(await user.list('asset')).toEqual([]);
  expect(await user.get('property', property.id)).toMatchObject({
    name: 'Renamed',
    isPrimary: true,
  });
});

test("gaining access pulls a property's history and its partners, but not the owner's receipts", async () => {
  const { user, property, asset } = await furnishedHome();
  const partner = await user.create('partner', { name: 'Heating firm' });
  await user.create('partner', { name: 'Unrelated' });
  await user.update('asset', asset.id, { partnerId: partner.id });
  await user.create('receipt', {
    propertyId: property.id,
    vendor: 'Shop',
    date: '2026-01-02',
    totalCents: 100,
  });
  const employee = await server.newUser();
  const { cursor } = await pull(employee, null);
  await user.share(property, employee, 'employee');
  const gained = await pull(employee, cursor);
  expect(gained.changes.map(change => change.id).sort()).toEqual(
    [property.id, asset.id, partner.id].sort(),
  );
  expect((await pull(employee, gained.cursor)).changes).toEqual([]);
  await user.remove('property', property.id);
  expect(
    Object.keys((await pull(employee, gained.cursor)).cursor.feeds),
  ).toEqual(['account']);
});

test('a cursor skips nothing while writers run in parallel', async () => {
  const { user, property } = await furnishedHome();
  let { cursor } = await pull(user, null);
  const seen = new Set();
  const writing = Promise.all(
    Array.from({ length: 20 }, () => user.newAsset(property)),
  );
  for (let round = 0; round < 11; round++) {
    if (round === 10) await writing;
    const answer = await pull(user, cursor);
    cursor = answer.cursor;
    for (const change of answer.changes) seen.add(change.id);
  }
  expect((await writing).filter(asset => !seen.has(asset.id))).toEqual([]);
});

test('a cursor of another epoch starts afresh, and an oversized batch is refused', async () => {
  const { user, asset } = await furnishedHome();
  const answer = await pull(user, { epoch: 'other', feeds: { account: 999 } });
  expect(answer.restarted).toBe(true);
  expect(answer.changes.map(change => change.id)).toContain(asset.id);
  const edits = Array.from({ length: 1001 }, () =>
    edit('update', 'asset', asset.id),
  );
  expect((await user.send(sync, { body: { edits } })).body.message).toMatch(
    'at most 1000',
  );
  expect((await push(user, ...edits.slice(1))).refused).toEqual([]);
});

test("a rental's receipts outlive their asset; a residence's do not", async () => {
  for (const [kind, kept] of [
    [
      'rental',
      [{ assetId: null, serviceEntryId: null, formerAssetName: 'Acme AB-100' }],
    ],
    ['residence', []],
  ]) {
    const { user, property, asset } = await furnishedHome('fleet', { kind });
    const place = {
      propertyId: property.id,
      assetId: asset.id,
      date: '2026-01-02',
    };
    const entry = await user.create('serviceEntry', {
      ...place,
      description: 'Repair',
    });
    const { date: _, ...on } = place;
    const image = await user.create('document', { ...on, kind: 'receipt' });
    await user.create('receipt', {
      ...place,
      vendor: 'Shop',
      totalCents: 100,
      documentId: image.id,
      serviceEntryId: entry.id,
    });
    await user.remove('asset', asset.id);
    expect(await user.list('receipt')).toMatchObject(kept);
    expect(await user.list('document')).toHaveLength(kept.length);
    expect(await user.list('serviceEntry')).toEqual([]);
  }
});

test('one property without Fleet, under parallel requests too; the first lock starts the trial', async () => {
  const user = await server.newUser();
  await Promise.allSettled(
    Array.from({ length: 8 }, () => user.create('property', { name: 'Home' })),
  );
  const [property, ...others] = await user.list('property');
  expect(others).toEqual([]);
  expect((await user.call(getAccount)).user.trialStartedAt).toBeNull();
  const { lockedAt } = await user.update('property', property.id, {
    lat: 1,
    lng: 2,
  });
  await user.update('property', property.id, { lat: 3, lng: 4 });
  expect((await user.call(getAccount)).user.trialStartedAt).toBe(lockedAt);
});

test('after a downgrade an extra property can be read and deleted, not changed', async () => {
  const { user, asset } = await furnishedHome();
  const extra = await user.newAsset(await user.newProperty());
  await user.setPlan('pro');
  await expect(user.update('asset', extra.id, { name: 'x' })).rejects.toThrow(
    'read_only',
  );
  expect((await user.update('asset', asset.id, { name: 'x' })).name).toBe('x');
  await user.remove('asset', extra.id);
});

test('a refused edit applies when it is sent again after its cause is gone', async () => {
  const user = await server.newUser();
  const edits = ['First', 'Second', 'Third'].map(name =>
    edit('create', 'property', randomUUID(), { name }),
  );
  const { refused } = await push(user, ...edits);
  expect(refused.map(one => one.editId)).toEqual([edits[1].id, edits[2].id]);

  await user.setPlan('fleet');
  expect((await push(user, ...edits)).refused).toEqual([]);
  const properties = await user.list('property');
  expect(properties).toHaveLength(3);
  expect(properties.filter(one => one.isPrimary)).toMatchObject([
    { name: 'First' },
  ]);
});

test('a property can be replaced in one batch without Fleet', async () => {
  const { user, property } = await furnishedHome('free');
  const { refused } = await push(
    user,
    edit('delete', 'property', property.id),
    edit('create', 'property', randomUUID(), { name: 'New home' }),
  );
  expect(refused).toEqual([]);
  expect(await user.list('property')).toMatchObject([
    { name: 'New home', isPrimary: true },
  ]);
});

test('accounts that sync at one moment each get only their own, and a signed-out one nothing', async () => {
  const homes = await Promise.all([1, 2, 3, 4].map(() => furnishedHome()));
  await homes[0].user.call(signOut, { body: {} });
  const [signedOut, ...answers] = await Promise.all(
    homes.map(({ user }) => user.send(sync, { body: {} })),
  );
  expect(signedOut.status).toBe(401);
  expect(
    answers.map(({ body }) => [
      body.account.user.id,
      body.changes.map(change => change.id),
    ]),
  ).toEqual(
    homes
      .slice(1)
      .map(({ user, property, asset }) => [user.id, [property.id, asset.id]]),
  );
});

test('a large answer is compressed', async () => {
  const { user, asset } = await furnishedHome();
  const notes = 'A long note. '.repeat(700).trim();
  await user.update('asset', asset.id, { notes });
  await user.newAsset({ id: asset.propertyId }, { notes });
  const { headers, body } = await user.send(sync, { body: {} });
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(body.changes.at(-1).record.notes).toBe(notes);
});
