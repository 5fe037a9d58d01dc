// How a change is written down on a device, and how two of them merge.
import { isEqual, mapValues, memoize, pickBy } from 'es-toolkit';
import { z } from 'zod';

import { id, instant } from './fields';
import {
  type AnyRecord,
  entityOf,
  RECORD_TYPES,
  type RecordType,
} from './records';
import { parseOrRefuse, Refusal } from './refusal';
import { defaultsOf } from './shape';

export const edit = z.object({
  /** An edit applies once, however often it is sent. */
  id,
  type: z.enum(RECORD_TYPES),
  recordId: id,
  /** Creating a record that exists changes nothing, so two devices may both make one with a derived id. */
  action: z.enum(['create', 'update', 'delete']),
  /** Only the fields that changed. */
  fields: z.record(z.string(), z.unknown()).default({}),
  updatedAt: instant,
});

export type Edit = z.infer<typeof edit>;
export type Fields = Record<string, unknown>;
/** When each field last changed, in epoch milliseconds. A field not listed dates from the record's creation. */
export type Stamps = Record<string, number>;

/** The fields that an update may carry. Defaults are dropped, or they would reset what it leaves out. */
export const changeSchemaOf = memoize((type: RecordType): z.ZodObject => {
  const { fields, fixed } = entityOf(type);
  const changeable = Object.entries(fields)
    .filter(([name]) => !fixed.includes(name))
    .map(([name, field]) => [
      name,
      z.optional(field instanceof z.ZodDefault ? field.unwrap() : field),
    ]);
  return z.object(Object.fromEntries(changeable));
});

/** The record that a create edit makes, before the server adds what only it knows. */
export function newRecord(
  {
    type,
    recordId,
    fields,
    updatedAt,
  }: Pick<Edit, 'type' | 'recordId' | 'fields' | 'updatedAt'>,
  userId: string,
  /** Given for an edit that was checked when it was queued, perhaps by another release. */
  checked: Fields = parseOrRefuse(entityOf(type).input, fields),
): AnyRecord {
  const { record: stored } = entityOf(type);
  const record: AnyRecord = {
    id: recordId,
    createdAt: updatedAt,
    updatedAt,
    byUserId: userId,
    ...defaultsOf(type),
    ...checked,
  };
  if ('ownerId' in stored.shape) record.ownerId ??= userId;
  return record;
}

/** A server of an earlier release can then take a new record that makes no use of a newer field. */
export function withoutDefaults(type: RecordType, fields: Fields): Fields {
  const defaults = defaultsOf(type);
  return pickBy(fields, (value, name) => !isEqual(value, defaults[name]));
}

export function unknownToServer(what: string): Refusal {
  return new Refusal(
    400,
    'unknown_field',
    `This server does not know ${what}. If the app is newer than the server, update the server and try again.`,
  );
}

/** Dropping such a field would lose what a user entered. */
export function refuseUnknownFields(type: RecordType, fields: Fields): void {
  const { record, retired = [] } = entityOf(type);
  const unknown = Object.keys(fields).find(
    name => !Object.hasOwn(record.shape, name) && !retired.includes(name),
  );
  if (unknown !== undefined)
    throw unknownToServer(`the field ${JSON.stringify(unknown.slice(0, 60))}`);
}

/** The valid fields of `wanted` that differ from the record's. */
export function changedFields(
  type: RecordType,
  record: Fields,
  wanted: Fields,
): Fields {
  const valid = Object.entries(parseOrRefuse(changeSchemaOf(type), wanted));
  return Object.fromEntries(
    valid.filter(
      ([name, value]) =>
        value !== undefined &&
        JSON.stringify(value) !== JSON.stringify(record[name]),
    ),
  );
}

/** A stamp that beats the value that it replaces, even on a device whose clock is behind. */
export function nextStamp(now: Date, record?: AnyRecord): string {
  const after = record ? Date.parse(record.updatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), after)).toISOString();
}

/** A stamp from the future would beat every later edit. */
export function clampStamp(
  stamp: string,
  now: Date,
  record?: AnyRecord,
): string {
  const latest = Math.max(
    now.getTime(),
    record ? Date.parse(record.updatedAt) : 0,
  );
  return new Date(
    Math.max(0, Math.min(Date.parse(stamp), latest)),
  ).toISOString();
}

/** Servers' clocks may differ by this much. */
export const CLOCK_SLACK_MS = 60_000;

/** Stamps that a fast clock left would beat every edit until their time came. They yield to the edit stamped `arriving`. */
export function withoutFutureStamps(
  current: { record: AnyRecord; stamps: Stamps },
  arriving: string,
  now: Date,
): { record: AnyRecord; stamps: Stamps } {
  const { record, stamps } = current;
  const latest = now.getTime() + CLOCK_SLACK_MS;
  if (Date.parse(record.updatedAt) <= latest) return current;
  const instead = Date.parse(clampStamp(arriving, now));
  const corrected = (stamp: number): number =>
    stamp > latest ? instead : stamp;
  const createdAt = new Date(
    corrected(Date.parse(record.createdAt)),
  ).toISOString();
  return {
    record: { ...record, createdAt, updatedAt: now.toISOString() },
    stamps: mapValues(stamps, corrected),
  };
}

/** The later stamp wins, field by field; on a tie, the later arrival. */
export function mergeFields(
  current: { record: AnyRecord; stamps: Stamps },
  fields: Fields,
  updatedAt: string,
): { record: AnyRecord; stamps: Stamps } {
  const record = { ...current.record };
  const stamps = { ...current.stamps };
  const stamp = Date.parse(updatedAt);
  for (const [name, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    if (stamp < (stamps[name] ?? Date.parse(record.createdAt))) continue;
    record[name] = value;
    stamps[name] = stamp;
  }
  if (updatedAt > record.updatedAt) record.updatedAt = updatedAt;
  return { record, stamps };
}
