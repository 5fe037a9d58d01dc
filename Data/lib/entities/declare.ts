import { z } from 'zod';

import { id, instant } from '../fields';

const COMMON_FIELDS = {
  id,
  createdAt: instant,
  updatedAt: instant,
  /** Who made the record. Null for the server's own, and once that account is deleted. */
  byUserId: id.nullable(),
};

export interface Reference {
  to: string;
  /** What happens to this record when the one that it refers to is deleted. */
  onDelete: 'delete' | 'clear';
  /** A target with these values lives as long as a record holds it, and no longer. */
  holds?: Record<string, unknown>;
  /** Only a target that has this field set is ever named, so deleting any other needs no search. */
  onlyWith?: string;
}

interface Declaration<Fields, ServerFields> {
  /** The last part of its API path. */
  plural: string;
  /** What clients write. */
  fields: Fields;
  /** What only the server writes. Clients start a new record from these fields' defaults. */
  serverFields: ServerFields;
  /** Fields that hold an id, or a list of ids, of other records. */
  references: Record<string, Reference>;
  /** Fields that keep the value that the record was made with. */
  fixed: string[];
  /** Fields of earlier releases. Stored records and queued edits lose them, and are not refused for them. */
  retired?: string[];
  /** Fields that the server takes once, so a record that is sent again leaves them out. */
  usedOnce?: string[];
  /** Made through its own route, never by a client's edit. */
  madeByServer?: boolean;
}

export interface Entity<
  Fields extends z.ZodRawShape = z.ZodRawShape,
  ServerFields extends z.ZodRawShape = z.ZodRawShape,
> extends Declaration<Fields, ServerFields> {
  /** A new record's fields; also the rules of its form. */
  input: z.ZodObject<Fields>;
  record: z.ZodObject<typeof COMMON_FIELDS & Fields & ServerFields>;
}

export function declareEntity<
  Fields extends z.ZodRawShape,
  ServerFields extends z.ZodRawShape,
>(
  declaration: Declaration<Fields, ServerFields>,
): Entity<Fields, ServerFields> {
  const { fields, serverFields } = declaration;
  return {
    ...declaration,
    input: z.object(fields),
    record: z.object({ ...COMMON_FIELDS, ...fields, ...serverFields }),
  } as Entity<Fields, ServerFields>;
}

export const IN_PROPERTY = {
  propertyId: { to: 'property', onDelete: 'delete' },
} as const;

export const ON_ASSET = {
  ...IN_PROPERTY,
  assetId: { to: 'asset', onDelete: 'delete' },
} as const;
