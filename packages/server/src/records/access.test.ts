// Derived from the route table and the entity declarations, so that a new route or reference is covered by itself.
import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { sync } from '@home-equipment/data/api/sync';
import { entityOf, RECORD_TYPES } from '@home-equipment/data/records';

import { drawPlate } from '../../../label-reader/test/draw-plate';
import { request, startTestServer } from '../../test/harness';

const SECRET = 'zanzibar';
let server, victim, stranger, theirs, own, plate;

function fieldsFor(type, ids, word) {
  const place = {
    propertyId: ids.property,
    assetId: ids.asset,
  };
  const date = '2026-01-02';
  return {
    property: { name: word, lat: 1, lng: 1, kind: 'rental' },
    partner: { name: word, email: 'partner@example.com' },
    asset: {
      propertyId: ids.property,
      module: 'hvac',
      brand: word,
      model: word,
    },
    part: { ...place, kind: 'filter', description: word },
    lifecycleTask: { ...place, title: word, intervalDays: 90 },
    serviceEntry: { ...place, date, description: word },
    document: { ...place, kind: 'manual', title: word },
    receipt: { ...place, date, vendor: word, totalCents: 1 },
  }[type];
}
const CLIENT_TYPES = RECORD_TYPES.filter(type => !entityOf(type).madeByServer);

async function furnish(user, word) {
  const ids = {};
  for (const type of CLIENT_TYPES)
    ids[type] = (await user.create(type, fieldsFor(type, ids, word))).id;
  await user.upload({ id: ids.property }, plate, ids.document);
  return ids;
}

/** A value that fits a JSON schema, with `id` wherever an id goes. */
function sampleOf(schema, id) {
  const fill = inner => sampleOf(inner, id);
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return fill(options[0]);
  if (schema.format === 'uuid') return id;
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
  if (schema.type === 'array') return [fill(schema.items ?? {})];
  if (schema.type === 'object') {
    const wanted = Object.entries(schema.properties ?? {}).filter(
      ([name, inner]) =>
        schema.required?.includes(name) ||
        (name !== 'id' && JSON.stringify(inner).includes('"uuid"')),
    );
    return Object.fromEntries(
      wanted.map(([name, inner]) => [name, fill(inner)]),
    );
  }
  if (['integer', 'number'].includes(schema.type))
    return Math.min(2026, schema.maximum ?? 2026);
  if (schema.type === 'boolean') return true;
  return (
    {
      date: '2026-01-02',
      'date-time': '2026-01-02T00:00:00Z',
      email: 'a@example.com',
    }[schema.format] ?? 'words'
  );
}

function requestFor(endpoint, id) {
  const parts = ['params', 'query', 'body']
    .filter(part => endpoint[part])
    .map(part => [
      part,
      sampleOf(
        z.toJSONSchema(endpoint[part], { io: 'input', unrepresentable: 'any' }),
        id,
      ),
    ]);
  return {
    ...Object.fromEntries(parts),
    ...(endpoint.takesFiles && { files: [plate] }),
  };
}

const everythingOf = async user =>
  (await user.call(sync, { body: {} })).changes;

beforeAll(async () => {
  server = await startTestServer();
  plate = await drawPlate({
    brand: 'Rheem',
    model: 'AB100',
    serial: '1234567',
  });
  [victim, stranger] = [
    await server.newUser({ plan: 'fleet' }),
    await server.newUser({ plan: 'fleet' }),
  ];
  [theirs, own] = [
    await furnish(victim, SECRET),
    await furnish(stranger, 'mine'),
  ];
});
afterAll(() => server.stop());

test('every route but the public ones needs a session', async () => {
  for (const endpoint of server.endpoints.filter(one => !one.isPublic)) {
    const { status } = await request(
      server.url,
      endpoint,
      requestFor(endpoint, theirs.asset),
    );
    expect([endpoint.path, status]).toEqual([endpoint.path, 401]);
  }
});

test("every route answers another account's id as it answers an unknown one, and changes nothing", async () => {
  const before = await everythingOf(victim);
  const probe = randomUUID();
  const takingIds = server.endpoints.filter(
    one =>
      !one.isPublic && JSON.stringify(requestFor(one, probe)).includes(probe),
  );
  expect(takingIds.length).toBeGreaterThan(40);
  for (const endpoint of takingIds) {
    const answer = async id => {
      const { status, bytes } = await stranger.send(
        endpoint,
        requestFor(endpoint, id),
      );
      return `${endpoint.method} ${endpoint.path} ${status} ${bytes.toString().replaceAll(id, 'ID')}`;
    };
    const unknown = await answer(randomUUID());
    expect(unknown).not.toMatch(/ 500 /);
    for (const id of [victim.id, ...Object.values(theirs)])
      expect(await answer(id)).toBe(unknown);
  }
  expect(await everythingOf(victim)).toEqual(before);
  expect(JSON.stringify(await everythingOf(stranger))).not.toContain(SECRET);
});

test("no edit can change, delete or refer to another account's record", async () => {
  const edits = CLIENT_TYPES.flatMap(type => {
    const valid = fieldsFor(type, own, 'mine');
    const referring = Object.entries(entityOf(type).references).map(
      ([name, { to }]) => ({
        action: 'create',
        recordId: randomUUID(),
        fields: {
          ...valid,
          [name]: name.endsWith('Ids') ? [theirs[to]] : theirs[to],
        },
      }),
    );
    const direct = ['create', 'update', 'delete'].map(action => ({
      action,
      recordId: theirs[type],
      fields: valid,
    }));
    return [...direct, ...referring].map(edit => ({
      ...edit,
      type,
      id: randomUUID(),
      updatedAt: new Date().toISOString(),
    }));
  });
  const { refused } = await stranger.call(sync, { body: { edits } });
  expect(refused.map(({ status, reason }) => `${status} ${reason}`)).toEqual(
    edits.map(() => '404 not_found'),
  );
});

test('the OpenAPI document lists every route', async () => {
  const { body } = await request(server.url, {
    method: 'GET',
    path: '/api/openapi.json',
  });
  expect(Object.values(body.paths).flatMap(Object.keys)).toHaveLength(
    server.endpoints.length,
  );
});
