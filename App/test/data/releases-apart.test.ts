// A phone and its server are updated at different times.
import { sync } from '@home-equipment/data/api/sync';
import { newId } from '@home-equipment/data/ids';

import { FakeServer } from './fakeServer';
import { openTestDevice } from './openTestDevice';

async function setUp() {
  const server = new FakeServer().install();
  const propertyId = server.add('property', { name: 'Home' }).id;
  const asset = server.add('asset', {
    propertyId,
    module: 'hvac',
    brand: 'Acme',
    model: 'F1',
  });
  return { server, asset, device: await openTestDevice(server.account) };
}

test('keeps a later release’s records, fields and choices, and syncs the rest', async () => {
  const { server, asset, device } = await setUp();
  const reading = { id: newId(), propertyId: asset.propertyId, kwh: 5 };
  server.put('meterReading', reading);
  server.change(asset.id, { colour: 'red', module: 'garden' });
  await device.syncNow();
  expect(await device.get('asset', asset.id)).toMatchObject({
    colour: 'red',
    module: 'other',
  });
  expect(await device.list('meterReading')).toEqual([reading]);

  await device.update('asset', asset.id, { place: 'Shed', module: 'other' });
  await device.syncNow();
  const later = { colour: 'red', module: 'garden', place: 'Shed' };
  expect(server.all('asset')).toMatchObject([later]);

  server.restore();
  await device.syncNow();
  expect(server.all('asset')).toMatchObject([later]);
});

test('a choice made offline shows in place of a later release’s', async () => {
  const { server, asset, device } = await setUp();
  server.change(asset.id, { module: 'garden' });
  await device.syncNow();
  await device.update('asset', asset.id, { module: 'solar' });
  expect(await device.get('asset', asset.id)).toMatchObject({
    module: 'solar',
  });
});

test('sends nothing to a server that would drop fields, and says which side to update', async () => {
  const { server, asset, device } = await setUp();
  await device.create('partner', { name: 'Polar Heating' });
  server.on(sync, async ({ body }) => ({
    ...(await server.sync(body)),
    protocol: undefined,
  }));
  await expect(device.syncNow()).rejects.toThrow('The server is too old');
  expect(server.all('partner')).toEqual([]);

  server.on(sync, ({ body }) => server.sync(body));
  await device.syncNow();
  expect(server.all('partner')).toHaveLength(1);
  expect(await device.get('asset', asset.id)).not.toBeNull();
});

test('a new record names only the fields that it uses, so an earlier server can take it', async () => {
  const { server, device } = await setUp();
  await device.create('partner', { name: 'Polar Heating', trade: '' });
  await device.syncNow();
  expect(server.callsTo(sync).at(-1).body.edits[0].fields).toEqual({
    name: 'Polar Heating',
  });
});
