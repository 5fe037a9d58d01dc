import { startTestServer } from '../../../test/harness';

let server, user, add;
beforeAll(async () => {
  server = await startTestServer();
  user = await server.newUser({ plan: 'pro' });
  const { id: propertyId } = await user.newProperty();
  add = fields => user.create('asset', { propertyId, ...fields });
});
afterAll(() => server.stop());

test('a known model alone makes an asset, with its tasks', async () => {
  const { id, ...asset } = await add({ model: 'LFXS26973S' });
  expect(asset).toMatchObject({
    brand: 'LG',
    systemType: 'Refrigerator',
    module: 'appliances',
  });
  expect(await user.list('lifecycleTask')).toContainEqual(
    expect.objectContaining({ assetId: id }),
  );
});

test('what was worked out follows a corrected model, and what was sent stays', async () => {
  const given = {
    brand: 'Goodman',
    model: 'GSX130361EB',
    serial: '1903456782',
  };
  const { id, ...made } = await add(given);
  expect(made).toMatchObject({
    capacity: '3 tons',
    mfgDate: '2019-03',
    mfgDateSource: 'serial',
  });
  const change = fields => user.update('asset', id, fields);
  expect(await change({ ...made, model: 'GSX130241EB' })).toMatchObject({
    capacity: '2 tons',
  });
  await change({ capacity: '2.5 tons', mfgDate: '2018' });
  expect(
    await change({ model: 'GSX130481EB', serial: '2003456782' }),
  ).toMatchObject({
    capacity: '2.5 tons',
    mfgDate: '2018',
    mfgDateSource: null,
  });
  expect(await add({ ...given, capacity: '' })).toMatchObject({ capacity: '' });
});

test('an unknown model needs its brand and module, and no date lies ahead', async () => {
  await expect(add({ model: 'ZZ-1' })).rejects.toThrow(
    /Choose a module.*Enter the brand/,
  );
  await expect(
    add({ model: 'GMSS960803BN', installDate: '2191' }),
  ).rejects.toThrow(/in the future/);
});
