// Every kind of record that syncs. Storage, routes, cascades and export all follow this table.
import type { z } from 'zod';

import { asset } from './entities/asset';
import { chatMessage } from './entities/chat-message';
import type { Entity, Reference } from './entities/declare';
import { document } from './entities/document';
import { lifecycleTask } from './entities/lifecycle-task';
import { part } from './entities/part';
import { partner } from './entities/partner';
import { property } from './entities/property';
import { recall } from './entities/recall';
import { receipt } from './entities/receipt';
import { serviceEntry } from './entities/service-entry';
import { serviceRequest } from './entities/service-request';

export const ENTITIES = {
  property,
  partner,
  asset,
  part,
  lifecycleTask,
  serviceEntry,
  document,
  receipt,
  serviceRequest,
  recall,
  chatMessage,
};

export type RecordType = keyof typeof ENTITIES;
export const RECORD_TYPES = Object.keys(ENTITIES) as RecordType[];

export type RecordOf<Type extends RecordType> = z.output<
  (typeof ENTITIES)[Type]['record']
>;
/** What a client gives to make a record. */
export type InputOf<Type extends RecordType> = z.input<
  (typeof ENTITIES)[Type]['input']
>;

/** A record of any type, for code that follows the declarations. */
export interface AnyRecord {
  id: string;
  createdAt: string;
  updatedAt: string;
  byUserId: string | null;
  [field: string]: unknown;
}

export interface TypedRecord {
  type: RecordType;
  record: AnyRecord;
}

/** False for a type that only a later release knows. */
export function isRecordType(type: string): type is RecordType {
  return (RECORD_TYPES as string[]).includes(type);
}

export function entityOf(type: RecordType): Entity {
  return ENTITIES[type] as unknown as Entity;
}

/** Every field that names other records. */
export const REFERENCES = RECORD_TYPES.flatMap(type =>
  Object.entries(entityOf(type).references).map(([field, reference]) => ({
    ...(reference as Reference & { to: RecordType }),
    type,
    field,
  })),
);

/** Null for a partner, which belongs to an account. */
export function propertyIdOf({ type, record }: TypedRecord): string | null {
  if (type === 'property') return record.id;
  return (record.propertyId as string | undefined) ?? null;
}

/** The ids that a reference field holds: none, one or a list. */
export function idsIn(value: unknown): string[] {
  return [value].flat().filter(item => typeof item === 'string');
}

/** A reference field's value, less the given ids. */
export function withoutIds(
  value: unknown,
  gone: ReadonlySet<string>,
): string[] | string | null {
  const kept = idsIn(value).filter(item => !gone.has(item));
  return Array.isArray(value) ? kept : (kept[0] ?? null);
}
