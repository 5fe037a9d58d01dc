// Requests for any declared endpoint, as `{ params, query, type, body }` with the query and body already written out.
import fc from 'fast-check';

import { sync } from '@home-equipment/data/api/sync';
import { changeSchemaOf, edit } from '@home-equipment/data/edits';
import { entityOf, RECORD_TYPES } from '@home-equipment/data/records';

import { valuesIn } from './values';

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'multipart/form-data; boundary=edge';
const DEPTH = 100_000;

/** Half a surrogate pair goes out as the invalid UTF-8 that a careless client would send. */
export function inUrl(value) {
  const written = typeof value === 'string' ? value : JSON.stringify(value);
  return String(written)
    .slice(0, 2000)
    .split(/\p{Cs}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

const queryOf = (fields = {}) =>
  Object.entries(fields)
    .map(([name, value]) => `${name}=${inUrl(value)}`)
    .join('&');

const bytes = (...pieces) => Buffer.concat(pieces.map(one => Buffer.from(one)));

function formOf(parts) {
  return bytes(
    ...parts.flatMap(([disposition, content]) => [
      `--edge\r\nContent-Disposition: ${disposition}\r\n\r\n`,
      content,
      '\r\n',
    ]),
    '--edge--\r\n',
  );
}

/** Cuts the bytes short, or overwrites a few of them. */
const damaged = whole =>
  fc
    .tuple(fc.nat(whole.length), fc.option(fc.uint8Array(), { freq: 2 }))
    .map(([at, junk]) =>
      junk
        ? bytes(whole.subarray(0, at), junk, whole.subarray(at + junk.length))
        : whole.subarray(0, at),
    );

function forms({ files }) {
  const file = fc.constantFrom(...files);
  const disposition = fc.oneof(
    {
      arbitrary: fc.constant('form-data; name="file"; filename="a"'),
      weight: 8,
    },
    fc.constantFrom(
      'form-data; name="file"',
      'form-data; name="__proto__"; filename="../../a"',
      "form-data; filename*=x''%",
      'form-data; name="a"\r\nContent-Type: application/json',
      '',
    ),
  );
  const content = fc.oneof(
    { arbitrary: file, weight: 4 },
    file.chain(damaged),
    fc.uint8Array(),
  );
  return fc
    .array(fc.tuple(disposition, content), { minLength: 1, maxLength: 2 })
    .map(formOf);
}

function syncBodies(world, values) {
  const edits = RECORD_TYPES.flatMap(type => {
    // Made, changed and deleted in any order, while the world's own records stay for the routes after.
    const spare = fc.nat(5).map(number => world.freshId(`${type}${number}`));
    const anyRecord = fc.oneof(spare, values.idOf(type));
    return [
      ['create', anyRecord, values.of(entityOf(type).input)],
      ['create', spare, values.of(entityOf(type).input)],
      ['update', anyRecord, values.of(changeSchemaOf(type))],
      ['update', anyRecord, values.of(entityOf(type).record)],
      ['delete', spare, fc.constant({})],
    ].map(([action, recordId, fields]) =>
      fc.record({
        id: values.idOf('new'),
        type: fc.constant(type),
        action: fc.constant(action),
        recordId,
        fields,
        updatedAt: values.stamp,
      }),
    );
  });
  const { epoch, feeds } = world.cursor;
  const position = fc.constantFrom(0, 3, 2 ** 31, 2 ** 53 - 1);
  return fc.oneof(
    {
      arbitrary: fc.record({
        edits: fc.array(fc.oneof(...edits), { minLength: 10 }),
        cursor: fc.record({
          epoch: fc.constant(epoch),
          feeds: fc.dictionary(
            fc.constantFrom(...Object.keys(feeds), '__proto__', '\0', 'x:y'),
            position,
          ),
        }),
      }),
      weight: 3,
    },
    fc.record({ edits: fc.array(values.of(edit), { maxLength: 2 }) }),
    values.of(sync.body),
  );
}

export function nearValidRequests(endpoint, world) {
  const values = valuesIn(world);
  const partOf = (schema, names) =>
    schema ? values.of(schema, names) : fc.constant(undefined);
  const [, plural] = /([\w-]+)\/:id/.exec(endpoint.path) ?? [];
  const id =
    RECORD_TYPES.find(type => entityOf(type).plural === plural) ?? plural;
  const fields =
    endpoint === sync ? syncBodies(world, values) : partOf(endpoint.body);
  return fc.record({
    params: partOf(endpoint.params, { id }),
    query: partOf(
      endpoint.query,
      endpoint.takesFiles && { documentId: 'new' },
    ).map(queryOf),
    type: fc.constant(
      endpoint.takesFiles ? FORM_TYPE : endpoint.body && JSON_TYPE,
    ),
    body: endpoint.takesFiles
      ? forms(world)
      : fields.map(body => body && bytes(JSON.stringify(body))),
  });
}

/** A near-valid request, broken below the level of its fields. */
export function malformedRequests(endpoint, world) {
  return nearValidRequests(endpoint, world).chain(request => {
    const { query, body = bytes('{}') } = request;
    const brokenQuery = fc.record({
      query: fc.constantFrom(`${query}&${query}`, `${query}%`, '__proto__=1'),
    });
    const brokenBody = fc.record({
      type: fc.constant(request.type ?? JSON_TYPE),
      body: fc.oneof(
        damaged(body),
        fc
          .constantFrom(
            ...['', '--edge--', 'null', '[]', '"a"', '{"__proto__":{"a":1}}'],
            '['.repeat(DEPTH) + ']'.repeat(DEPTH),
            String(body).replace(/(?<=":)-?\d+/, '1e999'),
          )
          .map(one => bytes(one)),
      ),
    });
    const wrongType = fc.record({
      type: fc.constantFrom(
        ...[JSON_TYPE, FORM_TYPE, 'multipart/form-data', 'text/plain', ';'],
        undefined,
      ),
      body: fc.constant(body),
    });
    const broken =
      endpoint.method === 'GET'
        ? brokenQuery
        : fc.oneof(
            brokenQuery,
            { arbitrary: brokenBody, weight: 3 },
            wrongType,
          );
    return broken.map(changes => ({ ...request, ...changes }));
  });
}
