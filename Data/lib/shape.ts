// What today's declarations say of a record's shape.
import { memoize } from 'es-toolkit';
import { z } from 'zod';

import { entityOf, RECORD_TYPES, type RecordType } from './records';

/** Shared between records, so never to be changed in place. */
export const defaultsOf = memoize(
  (type: RecordType): Readonly<Record<string, unknown>> =>
    Object.fromEntries(
      Object.entries(entityOf(type).record.shape).flatMap(([name, field]) =>
        field instanceof z.ZodDefault ? [[name, field.def.defaultValue]] : [],
      ),
    ),
);

function optionsOf(field: z.core.$ZodType): string[] {
  if (field instanceof z.ZodDefault || field instanceof z.ZodNullable)
    return optionsOf(field.unwrap());
  return field instanceof z.ZodEnum ? field.options.map(String) : [];
}

/** The fields that take one of a few values, with those values. */
export const choicesOf = memoize((type: RecordType): [string, string[]][] =>
  Object.entries(entityOf(type).record.shape)
    .map(([name, field]): [string, string[]] => [name, optionsOf(field)])
    .filter(([, options]) => options.length),
);

/** Changes with every field and choice. A store that was filled under another brings its records up to date. */
export function currentShape(): string {
  return RECORD_TYPES.map(type =>
    [type, Object.keys(entityOf(type).record.shape), choicesOf(type)].join(':'),
  ).join(';');
}
