import { type Edit, newRecord } from '@home-equipment/data/edits';
import type { Property } from '@home-equipment/data/entities/property';
import {
  type AnyRecord,
  entityOf,
  propertyIdOf,
  type RecordType,
  type TypedRecord,
} from '@home-equipment/data/records';
import {
  type DeletionPlan,
  planDeletion,
} from '@home-equipment/data/rules/deletion';

import type { Sql } from '../../db/connection';

import { IN_LIST } from './lists';
import { conditionOf, countRecords } from './queries';
import { linksOf } from './references';
import { deleteRows, putRows, selectTyped } from './rows';

/** Takes every queued edit's effect off the records, which leaves what the server last sent. */
export async function liftOverlay(sql: Sql): Promise<void> {
  await sql('DELETE FROM records WHERE feed IS NULL');
  await sql('INSERT INTO records SELECT * FROM shadowed');
  await sql('DELETE FROM shadowed');
}

/** Lays edits over the records within one transaction, in memory until `flush`. */
export class Overlay {
  /** The types of the records that it changed. */
  readonly touched = new Set<RecordType>();
  private readonly known = new Map<string, TypedRecord | null>();
  private readonly unsaved = new Set<string>();

  constructor(
    private readonly sql: Sql,
    private readonly userId: string,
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

  async get(type: RecordType, id: string): Promise<AnyRecord | undefined> {
    if (!this.known.has(id)) await this.load([id]);
    const found = this.known.get(id);
    return found?.type === type ? found.record : undefined;
  }

  async propertyOf(target: TypedRecord): Promise<Property | undefined> {
    const id = propertyIdOf(target);
    return id ? ((await this.get('property', id)) as Property) : undefined;
  }

  async ownsAProperty(): Promise<boolean> {
    await this.flush();
    const where = { ownerId: this.userId };
    return (await countRecords(this.sql, 'property', where)) > 0;
  }

  async planDeletion(target: TypedRecord): Promise<DeletionPlan> {
    await this.flush();
    const property = await this.propertyOf(target);
    return planDeletion(target, property, async (type, field, ids) => {
      const isParent = entityOf(type).references[field]?.onDelete === 'delete';
      const { condition, params } = conditionOf(
        type,
        isParent ? { [field]: ids } : { propertyId: property?.id },
      );
      // json_each reads one id and a list of them alike.
      const found = await selectTyped(
        this.sql,
        `${condition} AND EXISTS (SELECT 1 FROM json_each(data, ?) AS held WHERE held.value ${IN_LIST})`,
        [...params, `$.${field}`, JSON.stringify(ids)],
      );
      return found.map(one => one.record);
    });
  }

  /** An edit whose record or parent is gone shows nothing: a delete wins. Returns the ids that it deleted. */
  async apply(edit: Edit): Promise<string[]> {
    const { type, action, fields, updatedAt } = edit;
    const record = await this.get(type, edit.recordId);
    if (action === 'create') {
      if (!record) await this.create(edit);
    } else if (record && action === 'update') {
      const latest = updatedAt > record.updatedAt ? { updatedAt } : {};
      this.put({ type, record: { ...record, ...fields, ...latest } });
    } else if (record) {
      const { deleted, changed } = await this.planDeletion({ type, record });
      for (const one of changed) this.put(one);
      for (const one of deleted) this.put(one, null);
      return deleted.map(one => one.record.id);
    }
    return [];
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

  private async create(edit: Edit): Promise<void> {
    for (const link of linksOf(edit.type, edit.fields)) {
      if (link.isParent && !(await this.get(link.type, link.id))) return;
    }
    const record = newRecord(edit, this.userId);
    if (edit.type === 'property')
      record.isPrimary = !(await this.ownsAProperty());
    this.put({ type: edit.type, record });
  }

  private put(row: TypedRecord, value: TypedRecord | null = row): void {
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
