import type { CalendarDate } from '../dates';
import type { AnyRecord, RecordOf, RecordType, TypedRecord } from '../records';
import type { Refusal } from '../refusal';
import type { PlanHolder } from '../rules/plans';
import type { FindUpkeep } from '../rules/starting-tasks';

import type { User } from './account';
import type { Property } from './property';

/** What effects need of the catalogue. It is passed in, since the catalogue builds on this package. */
export interface CatalogFacts {
  typeKeyOf(systemType: string): string | null;
  upkeepOf: FindUpkeep;
}

/** One owner's records, on the server or on a device. A change made here has no effects of its own. */
export interface RecordStore {
  get<Type extends RecordType>(
    type: Type,
    id: string | null,
  ): Promise<RecordOf<Type> | undefined>;
  /** The records whose reference `field` holds one of `ids`. `propertyId` only narrows the search. */
  find<Type extends RecordType>(
    type: Type,
    field: string,
    ids: string[],
    propertyId: string | null,
  ): Promise<RecordOf<Type>[]>;
  hasAny(type: RecordType): Promise<boolean>;
  put<Type extends RecordType>(type: Type, record: RecordOf<Type>): void;
  drop(gone: TypedRecord): void;
}

export interface WriteContext {
  store: RecordStore;
  catalog: CatalogFacts;
  author: Pick<User, 'name' | 'email' | 'companyId'>;
  owner: PlanHolder;
  now: Date;
  /** The day of the edit, where its user lives. */
  day: CalendarDate;
}

/** What a write to one type of record brings about. Devices and the server run the same. */
export interface Effects<Record = AnyRecord> {
  /** The fields that a record of an earlier release lacks, where a default will not do. */
  upgrade?(stored: Partial<Record>, catalog: CatalogFacts): Partial<Record>;
  /** Why there may be no new record. */
  admit?(context: WriteContext): Promise<Refusal | null>;
  /** The fields that follow from the written ones. `before` is null for a new record. */
  follow?(
    after: Record,
    before: Record | null,
    context: WriteContext,
  ): Partial<Record> | Promise<Partial<Record>>;
  /** Changes other records to suit. */
  spread?(
    after: Record,
    before: Record | null,
    context: WriteContext,
  ): Promise<void>;
  /** The fields with which it stays when a record that it refers to is deleted. Null leaves it to the reference. */
  outlive?(
    gone: TypedRecord,
    property: Property | undefined,
  ): Partial<Record> | null;
  /** True where making it again undoes its deletion: its id is derived, and another device may have used it. */
  canReturn?(record: Partial<Record>): boolean;
  /** True where it must reach a restored server ahead of the others of its type. */
  goesFirst?(record: Record): boolean;
}
