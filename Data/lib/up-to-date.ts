import { effectsOf } from './effects';
import type { CatalogFacts } from './entities/effect-types';
import {
  type AnyRecord,
  entityOf,
  isRecordType,
  type TypedRecord,
} from './records';
import { choicesOf, defaultsOf } from './shape';

/** The record with any later release's choices back in their fields. */
export function asStored({ laterChoices, ...record }: AnyRecord): AnyRecord {
  return { ...record, ...(laterChoices as object | undefined) };
}

/** A record of any release, in today's shape. What only a later release understands is kept. */
export function upToDate(
  { type, record: stored }: TypedRecord,
  catalog: CatalogFacts,
): AnyRecord {
  if (!isRecordType(type)) return stored;
  const defaults = defaultsOf(type);
  const record: AnyRecord = {
    ...(stored.laterChoices ? asStored(stored) : stored),
    ...effectsOf(type).upgrade?.(stored, catalog),
  };
  for (const name in defaults) {
    if (record[name] === undefined) record[name] = defaults[name];
  }
  for (const name of entityOf(type).retired ?? []) delete record[name];

  // Screens can draw only the choices that they know, so a neutral one stands in.
  for (const [name, options] of choicesOf(type)) {
    const value = record[name];
    if (typeof value !== 'string' || options.includes(value)) continue;
    record.laterChoices = { ...(record.laterChoices as object), [name]: value };
    record[name] = name in defaults ? defaults[name] : options.at(-1);
  }
  return record;
}
