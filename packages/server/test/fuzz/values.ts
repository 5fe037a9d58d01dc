// Near-valid values for a declared schema: most of each one is right, so that it gets past validation.
import fc from 'fast-check';
import { z } from 'zod';

import { entityOf, RECORD_TYPES } from '@home-equipment/data/records';

const STORABLE_TEXT = [
  ...['Carrier', 'Furnace', 'Air filter', '59SC5A060', '4512A12345', '16x25x1'],
  ...['Unknown', 'code 33', 'How old is it?', 'what is due', 'parts', '$&'],
  ...['__proto__', 'constructor', 'toString', 'null', '-', '0', '1e999'],
  ...["'; --", '%_\\', '\\u0000', '(*[?+', 'a & !b:*', '=1+1', '<b>', '../..'],
  ...['a\r\nBcc: x@example.com', '\u0001\u007f', '\u202eabc', '\ufeff\uffff'],
  ...[
    'Łódź',
    '暖炉',
    'مكيف',
    '👩‍🔧',
    'İß',
    '²½Ⅷ',
    '٣',
    'e\u0301\u0301',
    '\u0301',
  ],
];
const UNSTORABLE_TEXT = ['\0', 'a\0b', '\ud800', 'a\udfff', '', ' '];
const DATES = ['2026-01-02', '2024-02-29', '1800-01-01', '2199-12-31'];
const INSTANTS = [
  ...['2026-01-02T03:04:05Z', '2099-01-01T00:00:00.123456789Z'],
  ...['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'],
];
const IMPOSSIBLE_DATES = [
  ...['2025-02-29', '2026-13-01', '0000-00-00', '9999-12-31', '0000', '2026-1'],
  ...['+275760-09-14T00:00:00Z', '2026-01-02T24:00:60Z', '2026-01-02T00:00Z'],
];
const NUMBERS = [
  ...[0, -1, 0.5, 5e-324, 2 ** 31, -(2 ** 31) - 1],
  ...[2 ** 53 - 1, 2 ** 53, 2 ** 63, 1e21, 1e308],
];
const TEXT_BY_NAME = {
  mfgDate: [...DATES, '2019', '2019-06', '2199'],
  timeZone: ['UTC', 'Pacific/Kiritimati', 'etc/gmt+12', '+05:30'],
  code: ['000000'],
  year: ['2026', '0000', '9999'],
};
const EMAILS = ['a@example.com', "O'Neil+x@Example.COM"];

const oneOf = values => fc.constantFrom(...values);
const mostly = (usual, rare, weight) =>
  fc.oneof({ arbitrary: usual, weight }, rare);

const wrongValue = fc.oneof(
  oneOf(UNSTORABLE_TEXT),
  oneOf([...IMPOSSIBLE_DATES, 'x'.repeat(20_001)]),
  oneOf(NUMBERS),
  oneOf([null, undefined, true, [], {}, [[]], [null], { toString: 1 }]),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

function text({ maxLength = 200 }) {
  return fc
    .oneof(
      oneOf(STORABLE_TEXT),
      fc.array(oneOf(STORABLE_TEXT)).map(words => words.join(' ')),
      oneOf(STORABLE_TEXT).map(word => word.repeat(maxLength / word.length)),
      fc.string({ unit: 'binary', minLength: 1 }),
    )
    .map(value => [...value].slice(0, maxLength).join(''));
}

/** The kind of record that a field names: `assetId` an asset, `manualId` a document. */
function kindOf(name) {
  for (const type of RECORD_TYPES) {
    const reference = entityOf(type).references[name];
    if (reference) return reference.to;
  }
  return name.replace(/Ids?$/, '');
}

/** `world.ids` holds real ids by kind, and `world.strays` deleted ones and other people's. */
export function valuesIn(world) {
  const known = { ...TEXT_BY_NAME, signature: world.signatures };
  const anyId = oneOf([...Object.values(world.ids).flat(), ...world.strays]);
  const idOf = kind =>
    world.ids[kind]
      ? mostly(oneOf(world.ids[kind]), anyId, 12)
      : mostly(fc.uuid().map(world.freshId), anyId, 3);

  function fitting(schema, name) {
    const options = Array.isArray(schema.type)
      ? schema.type.map(type => ({ ...schema, type }))
      : (schema.anyOf ?? schema.oneOf);
    if (options) return fc.oneof(...options.map(one => fitting(one, name)));
    if (schema.enum || 'const' in schema)
      return oneOf(schema.enum ?? [schema.const]);
    switch ((schema.type === 'string' && schema.format) || schema.type) {
      case 'uuid':
        return idOf(kindOf(name));
      case 'date':
        return oneOf(DATES);
      case 'date-time':
        return oneOf(INSTANTS);
      case 'email':
        return oneOf([...EMAILS, ...world.emails]);
      case 'string':
        return known[name]
          ? mostly(oneOf(known[name]), text(schema), 8)
          : text(schema);
      case 'integer':
      case 'number': {
        const { minimum = -1e308, maximum = 1e308 } = schema;
        return oneOf([minimum, maximum, Math.max(minimum, 1)]);
      }
      case 'boolean':
        return fc.boolean();
      case 'null':
        return fc.constant(null);
      case 'array':
        return fc.array(near(schema.items, name, 20), {
          minLength: schema.minItems ?? 0,
          maxLength: 3,
        });
      case 'object':
        return schema.properties
          ? objectOf(schema)
          : fc.dictionary(text({}), near(schema.additionalProperties, name, 5));
      default:
        return wrongValue;
    }
  }

  const near = (schema, name, weight) =>
    mostly(fitting(schema, name), wrongValue, weight);

  function objectOf({ properties, required = [] }, names = {}) {
    const fields = Object.entries(properties);
    // About one object in five has a wrong field, however many fields it has.
    const weight = 4 * fields.length;
    return fc.record(
      Object.fromEntries(
        fields.map(([name, schema]) => [
          name,
          near(schema, names[name] ?? name, weight),
        ]),
      ),
      { requiredKeys: required },
    );
  }

  return {
    idOf,
    stamp: oneOf(INSTANTS),
    /** `names` says what a field such as `id` stands for. */
    of: (schema, names) =>
      objectOf(
        z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
        names,
      ),
  };
}
