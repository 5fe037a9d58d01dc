import { strFromU8, unzipSync } from 'fflate';

import { getAccount } from '@home-equipment/data/api/auth';
import { deleteAccount, exportAccount } from '@home-equipment/data/api/privacy';

import { drawPlate } from '../../../../label-reader/test/draw-plate';
import { startTestServer } from '../../../test/harness';
import { records } from '../../database/tables';

let server, photo, owner, employee, property, document, entry;

beforeAll(async () => {
  server = await startTestServer();
  photo = await drawPlate({ brand: 'Acme', model: 'AB100', serial: '1234567' });
}, 120_000);
afterAll(() => server.stop());

beforeEach(async () => {
  owner = await server.newUser({ plan: 'fleet' });
  employee = await server.newUser();
  property = await owner.newProperty();
  await owner.share(property, employee, 'employee');
  const asset = await owner.newAsset(property);
  const place = {
    propertyId: property.id,
    assetId: asset.id,
    date: '2026-01-02',
  };
  document = await owner.newDocument(property, photo, { title: '../Plate' });
  await owner.create('receipt', { ...place, vendor: 'Depot', totalCents: 100 });
  entry = await employee.create('serviceEntry', {
    ...place,
    description: 'Flushed',
  });
}, 120_000);

async function exportOf(user) {
  const zip = unzipSync((await user.send(exportAccount)).bytes);
  return { zip, json: name => JSON.parse(strFromU8(zip[`${name}.json`])) };
}

test('the export holds the records and the stored files, on the free plan too', async () => {
  await owner.setPlan('free');
  const { zip, json } = await exportOf(owner);
  expect(json('account').user.email).toBe(owner.email);
  expect(json('records/properties')).toMatchObject([{ id: property.id }]);
  expect(json('records/receipts')).toHaveLength(1);
  const { stream } = await server.services.files.read(document.fileKey);
  const name = Object.keys(zip).find(one => one.startsWith('files/'));
  expect(name).toMatch(new RegExp(`^files/${document.id}/Plate\\.\\w+$`));
  expect(Buffer.concat(await stream.toArray()).equals(zip[name])).toBe(true);
});

test('the export leaves out what the user may not read', async () => {
  const { json } = await exportOf(employee);
  expect(json('records/assets')).toHaveLength(1);
  expect(json('records/receipts')).toEqual([]);
});

test('a wrong address deletes nothing', async () => {
  const { status } = await owner.send(deleteAccount, {
    body: { email: employee.email },
  });
  expect(status).toBe(400);
  expect(await owner.list('asset')).toHaveLength(1);
});

test("deleting an owner removes their records, files and everyone's access", async () => {
  await owner.call(deleteAccount, { body: { email: owner.email } });
  expect((await owner.send(getAccount)).status).toBe(401);
  expect(await server.services.files.has(document.fileKey)).toBe(false);
  const rows = await server.services.db.select().from(records);
  expect(rows.filter(row => row.ownerId === owner.id)).toEqual([]);
  expect((await employee.call(getAccount)).memberships).toEqual([]);
});

test("entries in another person's property stay, without the name", async () => {
  expect(entry.byName).toBe(employee.email);
  await employee.call(deleteAccount, { body: { email: employee.email } });
  expect(await owner.get('serviceEntry', entry.id)).toMatchObject({
    description: 'Flushed',
    byUserId: null,
    byName: null,
  });
  expect(await server.services.files.has(document.fileKey)).toBe(true);
});

test('a lost file is named in the export, which has all the rest, and uploading it again mends it', async () => {
  const other = await owner.newDocument(
    property,
    await drawPlate({ brand: 'Acme', model: 'CD200', serial: '7' }),
  );
  await server.services.files.remove(document.fileKey);
  const filesIn = zip =>
    Object.keys(zip).filter(name => name.startsWith('files/'));
  const { zip } = await exportOf(owner);
  expect(filesIn(zip)).toEqual([expect.stringContaining(other.id)]);
  expect(strFromU8(zip['missing-files.txt'])).toContain(document.id);

  await owner.upload(property, photo, document.id);
  const mended = (await exportOf(owner)).zip;
  expect(filesIn(mended)).toHaveLength(2);
  expect(mended['missing-files.txt']).toBeUndefined();
});
