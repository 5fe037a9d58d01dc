import { today } from '@home-equipment/data/dates';
import type { Edit } from '@home-equipment/data/edits';
import type { Account } from '@home-equipment/data/entities/account';
import type {
  RecordStore,
  WriteContext,
} from '@home-equipment/data/entities/effect-types';
import type { Property } from '@home-equipment/data/entities/property';
import { linksOf } from '@home-equipment/data/links';
import { playEdit } from '@home-equipment/data/play-edit';
import {
  entityOf,
  propertyIdOf,
  type RecordOf,
  type RecordType,
  type TypedRecord,
} from '@home-equipment/data/records';
import { CATALOG_FACTS } from '@home-equipment/equipment-catalog/record-facts';

import type { Sql } from '../../db/connection';

import { IN_LIST } from './lists';
import { conditionOf, countRecords } from './queries';
import { deleteRows, putRows, selectTyped } from './rows';

/** Takes every queued edit's effect off the records, which leaves what the server last sent. */
export async function liftOverlay(sql: Sql): Promise<void> {
  await sql('DELETE FROM records WHERE feed IS NULL');
  await sql('INSERT INTO records SELECT * FROM shadowed');
  await sql('DELETE FROM shadowed');
}

/** Lays edits over the records within one transaction, in memory until `flush`. */
export class Overlay implements RecordStore {
  /** The types of the records that it changed. */
  readonly touched = new Set<RecordType>();
  private readonly known = new Map<string, TypedRecord | null>();
  private readonly unsaved = new Set<string>();

  constructor(
    private readonly sql: Sql,
    private readonly account: Account,
  ) {}

  /** Reads at once the records that these edits name. */
  async preload(
    edits: Pick<Edit, 'type' | 'recordId' | 'fields'>[],
  ): Promise<void> {
    await this.load(
      edits.flatMap(({ type, recordId, fields }) => [
        recordId,
        ...linksOf(type, fields).map(link => link.id),
      ]),
    );
  }

  async get<Type extends RecordType>(
    type: Type,
    id: string | null,
  ): Promise<RecordOf<Type> | undefined> {
    if (!id) return undefined;
    if (!this.known.has(id)) await this.load([id]);
    const found = this.known.get(id);
    return found?.type === type ? (found.record as RecordOf<Type>) : undefined;
  }

  async find<Type extends RecordType>(
    type: Type,
    field: string,
    ids: string[],
    propertyId: string | null,
  ): Promise<RecordOf<Type>[]> {
    await this.flush();
    const isParent = entityOf(type).references[field]?.onDelete === 'delete';
    const { condition, params } = conditionOf(
      type,
      isParent ? { [field]: ids } : { propertyId: propertyId ?? undefined },
    );
    // json_each reads one id and a list of them alike.
    const found = await selectTyped(
      this.sql,
      `${condition} AND EXISTS (SELECT 1 FROM json_each(data, ?) AS held WHERE held.value ${IN_LIST})`,
      [...params, `$.${field}`, JSON.stringify(ids)],
    );
    return found.map(one => one.record as RecordOf<Type>);
  }

  /** Only the user's own account gains records that ask this. */
  async hasAny(type: RecordType): Promise<boolean> {
    await this.flush();
    const where = { ownerId: this.account.user.id };
    return (await countRecords(this.sql, type, where as never)) > 0;
  }

  put<Type extends RecordType>(type: Type, record: RecordOf<Type>): void {
    this.note({ type, record }, { type, record });
  }

  drop(gone: TypedRecord): void {
    this.note(gone, null);
  }

  async placeOf(
    target: TypedRecord,
  ): Promise<{ ownerId: string; property: Property | undefined }> {
    const property = await this.get('property', propertyIdOf(target));
    const ownerId = property?.ownerId ?? (target.record.ownerId as string);
    return { ownerId, property };
  }

  async contextOf(target: TypedRecord, now: Date): Promise<WriteContext> {
    const { user, owners } = this.account;
    const { ownerId } = await this.placeOf(target);
    return {
      store: this,
      catalog: CATALOG_FACTS,
      author: user,
      owner: owners.find(one => one.id === ownerId) ?? user,
      now,
      day: today(now),
    };
  }

  /** Returns the ids that it deleted. */
  async apply(edit: Edit): Promise<string[]> {
    const deleted = await playEdit(
      edit,
      this.account.user.id,
      target => this.contextOf(target, new Date(edit.updatedAt)),
      this,
    );
    return deleted.map(one => one.record.id);
  }

  async flush(): Promise<void> {
    const ids = [...this.unsaved];
    if (!ids.length) return;
    this.unsaved.clear();
    await this.sql(
      `INSERT INTO shadowed SELECT id, type, feed, property_id, asset_id, search, data
       FROM records WHERE id ${IN_LIST} AND feed IS NOT NULL`,
      [JSON.stringify(ids)],
    );
    await deleteRows(this.sql, ids);
    await putRows(
      this.sql,
      ids.flatMap(id => {
        const row = this.known.get(id);
        return row ? [{ ...row, feed: null }] : [];
      }),
    );
  }

  private note(row: TypedRecord, value: TypedRecord | null): void {
    this.known.set(row.record.id, value);
    this.unsaved.add(row.record.id);
    this.touched.add(row.type);
  }

  private async load(ids: string[]): Promise<void> {
    const missing = [...new Set(ids)].filter(id => !this.known.has(id));
    if (!missing.length) return;
    const rows = await selectTyped(this.sql, `id ${IN_LIST}`, [
      JSON.stringify(missing),
    ]);
    for (const id of missing) this.known.set(id, null);
    for (const row of rows) this.known.set(row.record.id, row);
  }
}
