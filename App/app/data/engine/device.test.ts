import { linkFiles, uploadFile } from '@home-equipment/data/api/files';
import { PROTOCOL, sync } from '@home-equipment/data/api/sync';
import { newId } from '@home-equipment/data/ids';
import { Refusal } from '@home-equipment/data/refusal';

import { searchRecords } from '@app/features/search/searchRecords';

import { FakeServer, makeAccount } from '../../../test/data/fakeServer';
import { openTestDevice } from '../../../test/data/openTestDevice';
import { pickFiles } from '../../../test/data/pickFiles';
import { phone } from '../../../test/phone';
import { OfflineError } from '../api/client';

import { countRecordsBy } from './queries';
import { listRefused } from './refused';

async function setUp(account = makeAccount(), options = {}) {
  const server = new FakeServer(account).install();
  const propertyId = server.add('property', { name: 'Home' }).id;
  const unit = { propertyId, module: 'hvac', brand: 'Acme', model: 'AB-120/x' };
  const assetId = server.add('asset', unit).id;
  const device = await openTestDevice(account, options);
  await device.syncNow();
  const addPhoto = async () => {
    const id = await device.uploads.keep(propertyId, pickFiles('plate.jpg'));
    return device.create(
      'document',
      { propertyId, assetId, kind: 'photo' },
      { id },
    );
  };
  return { server, device, propertyId, assetId, unit, addPhoto };
}

const pushed = server => server.callsTo(sync).flatMap(call => call.body.edits);

test('an update queues only what changed, and overlays what is pulled', async () => {
  const { server, device, assetId, unit } = await setUp();
  await device.update('asset', assetId, { ...unit, place: 'Attic' });
  server.change(assetId, { serial: 'S1' });
  await device.syncNow();
  expect(pushed(server).map(edit => edit.fields)).toEqual([{ place: 'Attic' }]);
  expect(await device.get('asset', assetId)).toMatchObject({
    place: 'Attic',
    serial: 'S1',
  });
  expect(device.backlog.get().pending).toBe(0);
});

test('one bad write undoes the whole call', async () => {
  const { device, unit } = await setUp();
  const writes = [unit, { ...unit, model: '' }].map(fields => ({
    action: 'create',
    type: 'asset',
    fields,
  }));
  await expect(device.write(writes)).rejects.toThrow('Enter the model');
  expect(await device.list('asset')).toHaveLength(1);
  expect(device.backlog.get().pending).toBe(0);
});

test('the plan refuses a second property, and edits to a read-only one', async () => {
  const { server, device } = await setUp();
  await expect(
    device.create('property', { name: 'Cabin' }),
  ).rejects.toMatchObject({ reason: 'fleet_required' });
  const { id } = server.add('property', { name: 'Rental' });
  await device.syncNow();
  await expect(
    device.update('property', id, { name: 'B' }),
  ).rejects.toMatchObject({ reason: 'read_only' });
});

test('an asset and its photo can name each other in one call', async () => {
  const { server, device, unit, propertyId } = await setUp();
  const [assetId, photoId] = [newId(), newId()];
  const writes = [
    {
      action: 'create',
      type: 'asset',
      id: assetId,
      fields: { ...unit, nameplatePhotoId: photoId },
    },
    {
      action: 'create',
      type: 'document',
      id: photoId,
      fields: { propertyId, assetId, kind: 'photo' },
    },
  ];
  await device.write(writes);
  await device.write(writes);
  await device.syncNow();
  expect(
    pushed(server).map(edit => [edit.action, edit.fields.nameplatePhotoId]),
  ).toEqual([
    ['create', undefined],
    ['create', undefined],
    ['update', photoId],
  ]);
});

test('edits and files queued offline arrive once, after a restart', async () => {
  const name = newId();
  const { server, device, addPhoto } = await setUp(makeAccount(), { name });
  phone.setOnline(false);
  const id = await addPhoto();
  await expect(device.syncNow()).rejects.toBeInstanceOf(OfflineError);
  expect(await device.downloads.open({ id }, 'thumbnail')).toMatchObject({
    name: 'plate.jpg',
  });

  phone.setOnline(true);
  const reopened = await openTestDevice(server.account, { name });
  expect(reopened.backlog.get().pending).toBe(2);
  await reopened.sync.everything();
  await reopened.sync.everything();
  expect(server.callsTo(uploadFile)).toHaveLength(1);
  expect((await reopened.get('document', id)).fileKey).toBe(id);
  expect(reopened.backlog.get().pending).toBe(0);
});

test('a scanned photo is not sent twice, and an abandoned one is swept', async () => {
  let time = Date.now();
  const { server, device, propertyId } = await setUp(makeAccount(), {
    clock: () => time,
  });
  const id = await device.uploads.keep(propertyId, pickFiles('a.jpg'));
  await device.uploads.keep(propertyId, pickFiles('b.jpg'));
  await device.uploads.sendNow(id);
  await device.create('document', { propertyId, kind: 'photo' }, { id });
  time += 48 * 3_600_000;
  await device.sync.everything();
  expect(server.callsTo(uploadFile)).toHaveLength(1);
  expect(phone.files()).toEqual([expect.stringContaining('a.jpg')]);
});

test('a deletion is previewed, then takes children and files', async () => {
  const { device, assetId, addPhoto } = await setUp();
  await addPhoto();
  const plan = await device.previewDeletion('asset', assetId);
  expect(plan.deleted.map(one => one.type)).toEqual(['asset', 'document']);
  await device.delete('asset', assetId);
  expect(await device.list('document')).toEqual([]);
  await device.sync.everything();
  expect(phone.files()).toEqual([]);
  expect(await listRefused(device.sql)).toEqual([]);
});

test("a refused edit blocks no other, and discarding it restores the server's value", async () => {
  const { server, device, assetId } = await setUp();
  server.refuseEdit = edit =>
    edit.fields.place && new Refusal(403, 'role', 'No.');
  await device.update('asset', assetId, { place: 'Attic' });
  await device.update('asset', assetId, { serial: 'S1' });
  await device.syncNow();
  const [refused] = await listRefused(device.sql);
  expect(refused).toMatchObject({ message: 'No.', record: { place: 'Attic' } });
  await device.discardRefused(refused.id);
  expect(await device.get('asset', assetId)).toMatchObject({
    place: '',
    serial: 'S1',
  });
});

test('saving a refused record sends it again, with its children', async () => {
  const { server, device, unit, propertyId } = await setUp();
  server.refuseEdit = () => new Refusal(400, 'invalid', 'No.');
  const assetId = await device.create('asset', unit);
  await device.create('part', {
    propertyId,
    assetId,
    kind: 'filter',
    description: 'Filter',
  });
  await device.syncNow();
  server.refuseEdit = () => undefined;
  await device.update('asset', assetId, { model: 'Fixed' });
  await device.syncNow();
  expect(server.all('asset').map(one => one.model)).toContain('Fixed');
  expect(server.all('part')).toHaveLength(1);
  expect(device.backlog.get()).toMatchObject({ pending: 0, refused: 0 });
});

test('losing a feed removes its records and keeps unsent files as refused', async () => {
  const { server, device, addPhoto } = await setUp();
  await addPhoto();
  server.on(sync, ({ body }) => ({
    protocol: PROTOCOL.current,
    restarted: false,
    refused: body.edits.map(edit => ({
      editId: edit.id,
      status: 404,
      reason: 'not_found',
      message: 'Gone.',
    })),
    changes: [],
    cursor: { epoch: server.epoch, feeds: {} },
    hasMore: false,
    account: server.account,
  }));
  await device.sync.everything();
  expect(device.properties.get()).toEqual([]);
  expect(await listRefused(device.sql)).toMatchObject([
    { record: null, files: [{ name: 'plate.jpg' }] },
  ]);
  expect(phone.files()).toHaveLength(1);
});

test('a restored server gets back the records and files that it lost', async () => {
  const { server, device, assetId, addPhoto } = await setUp();
  const photoId = await addPhoto();
  await device.update('asset', assetId, { nameplatePhotoId: photoId });
  await device.sync.everything();
  server.restore();
  await device.update('asset', assetId, { place: 'Attic' });
  await device.sync.everything();
  expect(server.all('asset')).toMatchObject([
    { nameplatePhotoId: photoId, place: 'Attic' },
  ]);
  expect(server.files.has(photoId)).toBe(true);
  expect(device.backlog.get()).toMatchObject({ pending: 0, refused: 0 });
});

test('a restored server gets back the updates that it had acknowledged', async () => {
  const { server, device, assetId } = await setUp();
  const backup = server.backUp();
  await device.update('asset', assetId, { place: 'Attic', serial: 'Mine' });
  await device.syncNow();
  server.change(assetId, { serial: 'Theirs, later' });
  await device.syncNow();
  const [{ id, updatedAt }] = pushed(server);

  for (let restores = 0; restores < 2; restores++) {
    server.restore(backup);
    await device.syncNow();
    expect(server.all('asset')).toMatchObject([
      { place: 'Attic', serial: 'Theirs, later' },
    ]);
    expect(pushed(server).at(-1)).toMatchObject({ id, updatedAt });
    expect(await device.list('asset')).toEqual(server.all('asset'));
    expect(device.backlog.get()).toMatchObject({ pending: 0, refused: 0 });
  }
});

test('what a restore brings back is deleted again only if the user says so', async () => {
  const { server, device, assetId, unit } = await setUp();
  const [earlierId, wantedId, editedId] = [0, 1, 2].map(
    () => server.add('asset', unit).id,
  );
  await device.syncNow();
  await device.delete('asset', earlierId);
  await device.syncNow();
  const backup = server.backUp();
  const laterIds = [assetId, wantedId, editedId];
  for (const id of laterIds) await device.delete('asset', id);
  await device.syncNow();

  server.restore(backup);
  await device.syncNow();
  const offers = await listRefused(device.sql);
  expect(offers).toMatchObject(
    laterIds.map(id => ({
      action: 'delete',
      reason: 'restored',
      record: { id },
    })),
  );
  expect(server.all('asset')).toHaveLength(3);
  await device.update('asset', editedId, { place: 'Attic' });
  await device.retryRefused(offers[0].id);
  await device.discardRefused(offers[1].id);
  await device.syncNow();
  expect(server.all('asset')).toMatchObject([
    { id: wantedId },
    { id: editedId },
  ]);
  expect(device.backlog.get().refused).toBe(0);
  expect(await device.list('asset')).toEqual(server.all('asset'));
});

test('an edit made during a pull of several pages is sent once, and no page is missed', async () => {
  const { server, device, assetId, unit } = await setUp();
  server.pageSize = 2;
  for (let count = 0; count < 9; count++) server.add('asset', unit);
  const stop = device.account.subscribe(() => {
    stop();
    void device.update('asset', assetId, { place: 'Attic' });
  });
  server.account = {
    ...server.account,
    user: { ...server.account.user, name: 'Renamed' },
  };
  await device.syncNow();
  expect(pushed(server)).toHaveLength(1);
  expect(await device.list('asset')).toEqual(server.all('asset'));
  expect(device.backlog.get().pending).toBe(0);
});

test('a manual that this device sent counts as kept, and is not fetched again', async () => {
  const { server, device, propertyId, assetId } = await setUp();
  const id = await device.uploads.keep(propertyId, pickFiles('guide.pdf'));
  await device.create(
    'document',
    { propertyId, assetId, kind: 'manual' },
    { id },
  );
  await device.sync.everything();
  expect(await device.downloads.countOffline(assetId)).toEqual({
    kept: 1,
    total: 1,
  });
  const file = await device.downloads.open(
    await device.get('document', id),
    'original',
  );
  expect(file.name).toBe('guide.pdf');
  expect(server.callsTo(linkFiles)).toEqual([]);
});

test('kept files open offline', async () => {
  const { server, device, propertyId, assetId } = await setUp();
  const { id } = server.add('document', {
    propertyId,
    assetId,
    kind: 'manual',
    title: 'Guide',
  });
  server.addFile(id, new Blob(['%PDF'], { type: 'application/pdf' }));
  await device.syncNow();
  await device.downloads.keepOffline(assetId);
  phone.setOnline(false);
  expect(await device.downloads.countOffline(assetId)).toEqual({
    kept: 1,
    total: 1,
  });
  const file = await device.downloads.open(
    await device.get('document', id),
    'original',
  );
  expect(file.name).toBe('Guide.pdf');
});

test('queries filter, order, count and search', async () => {
  const { device, unit, propertyId } = await setUp();
  await device.create('asset', {
    ...unit,
    module: 'solar',
    brand: 'Électra',
    model: 'Z 9',
    installDate: '2020-05-01',
  });
  const models = async query =>
    (await device.list('asset', query)).map(one => one.model);
  expect(
    await models({ orderBy: '-model', where: { aiAsset: false } }),
  ).toEqual(['Z 9', 'AB-120/x']);
  expect(
    await models({ where: { installDate: null, module: ['hvac', 'solar'] } }),
  ).toEqual(['AB-120/x']);
  expect(
    await models({ where: { installDate: { from: '2020-01-01' } } }),
  ).toEqual(['Z 9']);
  expect(
    await countRecordsBy(device.sql, 'asset', 'module', { propertyId }),
  ).toEqual({ hvac: 1, solar: 1 });
  const found = async text =>
    (await searchRecords(device.sql, text, { propertyId })).asset.map(
      one => one.model,
    );
  expect(await found('b.120X')).toEqual(['AB-120/x']);
  expect(await found('electra z9')).toEqual(['Z 9']);
  expect(await found('%')).toEqual([]);
});

test('what was put in a refused first property moves to the accepted one, photos and all', async () => {
  const server = new FakeServer().install();
  const device = await openTestDevice(server.account);
  const propertyId = await device.create('property', { name: 'Made offline' });
  const assetId = await device.create('asset', {
    propertyId,
    module: 'hvac',
    brand: 'Acme',
    model: 'A1',
  });
  const photoId = await device.uploads.keep(propertyId, pickFiles('plate.jpg'));
  await device.create(
    'document',
    { propertyId, assetId, kind: 'photo' },
    { id: photoId },
  );
  await device.update('asset', assetId, { nameplatePhotoId: photoId });
  const home = server.add('property', { name: 'Made first' });
  server.refuseEdit = () => new Refusal(403, 'fleet_required', 'No.');
  await device.sync.everything();
  server.refuseEdit = () => undefined;

  await device.moveOutOfRefused(propertyId, home.id);
  expect(device.properties.get()).toMatchObject([
    { id: home.id, name: 'Made first' },
  ]);
  await device.sync.everything();
  expect(server.all('asset')).toMatchObject([
    { id: assetId, propertyId: home.id, nameplatePhotoId: photoId },
  ]);
  expect(server.callsTo(uploadFile)).toMatchObject([
    { query: { propertyId: home.id, documentId: photoId } },
  ]);
  expect(device.backlog.get()).toMatchObject({ pending: 0, refused: 0 });
});
