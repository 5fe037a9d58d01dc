import {
  findParts,
  getBlueprint,
  getLoadedFits,
  loadFits,
} from '@home-equipment/data/api/blueprint';
import { readCatalog } from '@home-equipment/data/csv/read-catalog';

import { request, startTestServer } from '../../../test/harness';
import { readOperatorKey } from '../operator/key';

const HEADER = 'Brand,Model,Part,Part number,Source';
const rowsOf = (...lines) => readCatalog(Buffer.from(lines.join('\r\n')));

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test("only the operator loads fits, and they reach the model's blueprint", async () => {
  const user = await server.newUser();
  const asset = await user.newAsset(await user.newProperty(), {
    model: 'gf80-060a1',
    systemType: 'Furnace',
  });
  const rows = rowsOf(
    HEADER,
    'Acme,GF80060A1,Igniter,IG-1,Acme parts list',
    'Acme,GF80060A2,Flame sensor,FS-2,Acme parts list',
    'Other,GF80060A1,Gas valve,GV-3,Other parts list',
  );
  expect((await user.send(loadFits, { body: { rows } })).status).not.toBe(200);
  const { secret: token } = await readOperatorKey(server.dataFolder);
  expect(
    (await request(server.url, loadFits, { token, body: { rows } })).status,
  ).toBe(200);

  const { parts } = await user.call(getBlueprint, { params: { id: asset.id } });
  expect(parts.filter(part => part.partNumber)).toMatchObject([
    { slot: 'igniter', partNumber: 'IG-1', fit: 'exact', origin: 'catalog' },
    { slot: 'flame-sensor', partNumber: 'FS-2', fit: 'likely' },
  ]);

  const found = async query =>
    (await user.call(findParts, { params: { id: asset.propertyId }, query }))
      .parts;
  expect(await found({})).toHaveLength(2);
  expect(await found({ number: 'fs2' })).toMatchObject([
    { assetId: asset.id, partNumber: 'FS-2', isStored: false },
  ]);

  await request(server.url, loadFits, {
    token,
    body: { rows: rows.slice(0, 1), replace: true },
  });
  const { fits } = await user.call(getLoadedFits, {
    query: { brand: 'Acme', model: asset.model },
  });
  expect(fits).toHaveLength(1);
});

test('a catalogue with a missing column or source is refused', () => {
  expect(() => rowsOf('Brand,Model', 'Acme,A1')).toThrow(
    'It lacks: part, partnumber, source',
  );
  expect(() => rowsOf(HEADER, 'Acme,A1,Igniter,IG-1,')).toThrow(
    'Row 2: The source is empty',
  );
});

test('a replacement changes nothing until its last batch has come', async () => {
  const user = await server.newUser();
  const { secret: token } = await readOperatorKey(server.dataFolder);
  const load = (number, options) =>
    request(server.url, loadFits, {
      token,
      body: { rows: rowsOf(HEADER, `Acme,Z9,Fan,${number},List`), ...options },
    });
  const loaded = async () => {
    const query = { brand: 'Acme', model: 'Z9' };
    const { fits } = await user.call(getLoadedFits, { query });
    return fits.map(fit => fit.partNumber);
  };
  const [id, abandoned] = [crypto.randomUUID(), crypto.randomUUID()];
  await load('OLD');
  await load('X', { replace: true, batchOf: { id: abandoned, isLast: false } });
  await load('NEW-1', { replace: true, batchOf: { id, isLast: false } });
  expect(await loaded()).toEqual(['OLD']);
  await load('NEW-2', { replace: true, batchOf: { id, isLast: true } });
  expect(await loaded()).toEqual(['NEW-1', 'NEW-2']);
});
