// What each release stored on the device must open whole in every later one. Never make its files again.
import { sync } from '@home-equipment/data/api/sync';
import { RECORD_TYPES } from '@home-equipment/data/records';

import { fileStore } from '@app/modules/fileStore';

import { goOnline, startOnSavedPhone } from '../../test/data/savedDevice';
import { searchRecords } from '../features/search/searchRecords';

import { listRefused } from './engine/refused';

test.each(['0.1.0', '0.2.0', '0.3.0'])(
  'the data of %s opens whole',
  async release => {
    const { saved, device, state } = await startOnSavedPhone(release);
    const [furnace] = saved.shown.asset;
    const [manual] = saved.shown.document;

    expect(state.preferences).toMatchObject({
      serverUrl: 'http://server.test',
      selectedPropertyId: saved.shown.property[1].id,
      notifications: { reminders: true, recalls: false },
    });
    for (const [type, records] of Object.entries(saved.shown)) {
      expect(RECORD_TYPES).toContain(type);
      expect(await device.list(type)).toMatchObject(records);
    }
    expect(
      (
        await searchRecords(device.sql, 'ab120x', {
          propertyId: furnace.propertyId,
        })
      ).asset,
    ).toMatchObject([furnace]);
    expect(await device.readNote(`requests:${furnace.id}`)).toMatchObject([
      { message: 'No heat.', status: 'failed' },
    ]);
    const { key } = await device.downloads.open(manual, 'original');
    expect(Buffer.from(await fileStore.read(key)).toString()).toBe(
      '%PDF the kept manual',
    );
    expect(await listRefused(device.sql)).toMatchObject([
      {
        message: 'Only the owner can change this.',
        fields: { phone: '555-0100' },
      },
    ]);
  },
);

test('the queue of 0.1.0 is sent', async () => {
  const { saved, server, device } = await startOnSavedPhone('0.1.0');
  const [furnace, heater] = saved.shown.asset;
  const [, photo] = saved.shown.document;
  expect(device.backlog.get()).toMatchObject({ pending: 6, refused: 1 });

  await goOnline(device);
  expect(server.callsTo(sync)[0].body.cursor).toEqual({
    epoch: saved.server.epoch,
    feeds: { account: saved.server.log.length },
  });
  expect(server.all('asset')).toMatchObject([
    { id: furnace.id, place: 'Behind the stairs' },
    { id: heater.id, nameplatePhotoId: photo.id },
  ]);
  expect(await server.files.get(photo.id).text()).toBe('content of plate.jpg');
  expect(device.backlog.get()).toMatchObject({ pending: 0, refused: 1 });
  expect(await listRefused(device.sql)).toMatchObject([
    {
      message: 'Only the owner can change this.',
      fields: { phone: '555-0100' },
    },
  ]);
});

test('the queue of 0.2.0 is sent, and so is an edit that a restore undid', async () => {
  const { saved, server, device } = await startOnSavedPhone('0.2.0');
  const [furnace, heater] = saved.shown.asset;
  const [, , invoice] = saved.shown.document;
  expect(device.backlog.get()).toMatchObject({ pending: 3, refused: 1 });
  server.restore(saved.server.log.slice(0, -1));
  expect(server.all('asset')[0].notes).toBe('');

  await goOnline(device);
  expect(server.all('asset')).toMatchObject([
    { id: furnace.id, notes: 'Noisy blower' },
    { id: heater.id, place: 'Garage' },
  ]);
  expect(await server.files.get(invoice.id).text()).toBe(
    'content of invoice.jpg',
  );
  expect(device.backlog.get()).toMatchObject({ pending: 0, refused: 1 });
});

test('the queue of 0.3.0 is sent, with a Done on a task that came with its asset', async () => {
  const { saved, server, device } = await startOnSavedPhone('0.3.0');
  await goOnline(device);
  const done = saved.shown.serviceEntry.filter(entry => entry.taskIds.length);
  expect(done).not.toEqual([]);
  expect(server.all('serviceEntry')).toEqual(
    expect.arrayContaining(
      done.map(({ id, taskIds }) => expect.objectContaining({ id, taskIds })),
    ),
  );
  expect(device.backlog.get()).toMatchObject({ pending: 0, refused: 1 });
});
