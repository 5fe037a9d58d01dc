import { type SQL, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { User } from '@home-equipment/data/entities/account';
import type { RecordStore } from '@home-equipment/data/entities/effect-types';
import { newId } from '@home-equipment/data/ids';
import {
  type AnyRecord,
  propertyIdOf,
  type RecordOf,
  type RecordType,
} from '@home-equipment/data/records';
import { notFound } from '@home-equipment/data/refusal';
import { planDeletion } from '@home-equipment/data/rules/deletion';

import type { Database } from '../database/open';
import { prepareSql } from '../database/prepared';
import { asJson, isAnyId } from '../database/sql';
import { records } from '../database/tables';

import { enterEra } from './eras';
import {
  belongsToAssets,
  field,
  findRows,
  listRows,
  type RecordRow,
} from './queries';
import { planRemovals, type Removal } from './removals';
import { toUser, type UserRow } from './users';

/** `before` is null for a new record, `after` for a deleted one. */
export interface RecordChange<Type extends RecordType = RecordType> {
  id: string;
  type: Type;
  ownerId: string;
  before: RecordOf<Type> | null;
  after: RecordOf<Type> | null;
}

export type WriteHook = (
  changes: RecordChange[],
  writer: RecordWriter,
) => Promise<void>;

export function changesTo<Type extends RecordType>(
  type: Type,
  changes: RecordChange[],
): RecordChange<Type>[] {
  return changes.filter(
    change => change.type === type,
  ) as unknown as RecordChange<Type>[];
}

// The embedded database never gives back the memory that a larger statement took.
const ROWS_PER_STATEMENT = 2000;

const saveRows = prepareSql(sql`
  insert into records (id, type, owner_id, property_id, asset_id, partner_id, departed_id, change, record, stamps)
  select id, type, "ownerId", "propertyId", (record->>'assetId')::uuid, (record->>'partnerId')::uuid, "departedId", change, record, stamps
  from jsonb_to_recordset(${sql.placeholder('rows')}::jsonb)
    as given(id uuid, type text, "ownerId" uuid, "propertyId" uuid, "departedId" uuid, change bigint, record jsonb, stamps jsonb)
  on conflict (id) do update
  set property_id = excluded.property_id, asset_id = excluded.asset_id, partner_id = excluded.partner_id,
    change = excluded.change, record = excluded.record, stamps = excluded.stamps
  where records.owner_id = excluded.owner_id`);

const saveOwner = prepareSql(sql`
  update users set last_change = ${sql.placeholder('lastChange')}, record_count = ${sql.placeholder('recordCount')},
    era = ${sql.placeholder('era')}, past_eras = ${sql.placeholder('pastEras')}
  where id = ${sql.placeholder('id')}`);

function holdsAnyId(name: string, ids: string[]): SQL {
  if (name === 'assetId') return belongsToAssets(ids);
  if (name === 'propertyId' || name === 'partnerId')
    return isAnyId(records[name], ids);
  const wanted = sql`array(select jsonb_array_elements_text(${asJson(ids)}))`;
  return sql`(${field(name)} <> '[]' and ${records.record}->${name}::text ?| ${wanted})`;
}

/**
 * The only code that changes records. It works in memory and saves in bulk, inside a transaction
 * that holds its owners' locks. It checks no permission: clients' edits come through apply-edit.ts.
 */
export class RecordWriter {
  readonly tx: Database;
  readonly now: Date;
  /** Runs once the transaction has committed. */
  readonly afterCommit: (() => Promise<void> | void)[] = [];
  /** Records that an edit here made again, though they existed. */
  remade = new Set<string>();
  /** Assets for which an edit here named a property that they have left. */
  readonly scattered = new Set<string>();
  private readonly departures: (RecordRow & { departedId: string })[] = [];
  private readonly owners: Map<string, UserRow>;
  private readonly rows = new Map<string, RecordRow | undefined>();
  private readonly unsaved = new Set<string>();
  private readonly changes = new Map<string, RecordChange>();
  private readonly removals = new Map<string, Removal>();
  private readonly startedAt: number;

  constructor(
    tx: Database,
    lockedOwners: UserRow[],
    now: Date,
    startedAt: number,
  ) {
    this.startedAt = startedAt;
    this.tx = tx;
    this.now = now;
    this.owners = new Map(lockedOwners.map(owner => [owner.id, owner]));
  }

  owner(id: string): User {
    return toUser(this.lockedOwner(id), this.now);
  }

  recordCountOf(ownerId: string): number {
    return this.lockedOwner(ownerId).recordCount;
  }

  /** Makes these ids known to `row`, `get` and `update`, in one query. */
  async load(ids: Iterable<string>): Promise<void> {
    const unknown = [...new Set(ids)].filter(id => !this.rows.has(id));
    const found = new Map(
      (await findRows(this.tx, unknown)).map(row => [row.id, row]),
    );
    // Removals that are planned side by side may have asked for the same row.
    for (const id of unknown)
      if (!this.rows.has(id)) this.rows.set(id, found.get(id));
  }

  row(id: string): RecordRow | undefined {
    return this.rows.get(id);
  }

  get<Type extends RecordType>(
    type: Type,
    id: string | null,
  ): RecordOf<Type> | undefined {
    const row = id ? this.rows.get(id) : undefined;
    return row?.type === type && row.record
      ? (row.record as RecordOf<Type>)
      : undefined;
  }

  /** One owner's records, as effects and deletions see them. */
  storeOf(ownerId: string): RecordStore {
    return {
      get: async (type, id) => {
        await this.load(id ? [id] : []);
        const isOwn = id && this.rows.get(id)?.ownerId === ownerId;
        return isOwn ? this.get(type, id) : undefined;
      },
      find: async (type, name, ids, propertyId) => {
        await this.save();
        const rows = await listRows(this.tx, type, {
          ownerId,
          propertyId: propertyId ?? undefined,
          where: holdsAnyId(name, ids),
        });
        // A row in memory is as new, and a planned removal knows it by its identity.
        for (const row of rows)
          if (!this.rows.get(row.id)) this.rows.set(row.id, row);
        return rows.flatMap(({ id }) => this.get(type, id) ?? []);
      },
      hasAny: type => this.hasAny(type, ownerId),
      put: (type, record) => {
        const row = this.rows.get(record.id);
        if (row?.record && row.ownerId === ownerId)
          this.put({
            ...row,
            propertyId: propertyIdOf({ type, record }),
            record,
          });
        else this.create(type, ownerId, record);
      },
      drop: ({ record: { id } }) => this.drop([this.rows.get(id) as RecordRow]),
    };
  }

  /** It asks the database only while none is in memory. */
  private async hasAny(type: RecordType, ownerId: string): Promise<boolean> {
    for (const row of this.rows.values()) {
      if (row?.type === type && row.ownerId === ownerId && row.record)
        return true;
    }
    await this.save();
    return (await listRows(this.tx, type, { ownerId, limit: 1 })).length > 0;
  }

  /** Stores a row. Storing an unchanged one sends it to every device again. */
  put(row: RecordRow): void {
    const { id, type, ownerId, record: after } = row;
    this.lockedOwner(ownerId).recordCount +=
      Number(Boolean(after)) - Number(Boolean(this.rows.get(id)?.record));
    const earlier = this.changes.get(id);
    const before = earlier
      ? earlier.before
      : (this.rows.get(id)?.record ?? null);
    this.changes.set(id, { id, type, ownerId, before, after } as RecordChange);
    const { propertyId = row.propertyId } = this.rows.get(id) ?? {};
    if (propertyId !== row.propertyId) {
      const gone = { type, ownerId, propertyId, record: null, stamps: {} };
      this.departures.push({ ...gone, id: newId(), departedId: id });
    }
    this.rows.set(id, row);
    this.unsaved.add(id);
  }

  create<Type extends RecordType>(
    type: Type,
    ownerId: string,
    fields: RecordOf<Type>,
  ): void {
    const record = fields as AnyRecord;
    this.put({
      id: record.id,
      type,
      ownerId,
      propertyId: propertyIdOf({ type, record }),
      record,
      stamps: {},
    });
  }

  /** Sets fields on the server's own authority. */
  update<Type extends RecordType>(
    type: Type,
    id: string,
    fields: Partial<RecordOf<Type>>,
  ): void {
    const row = this.rows.get(id);
    if (row?.type !== type || !row.record) throw notFound();
    this.put({ ...row, record: { ...row.record, ...fields } });
  }

  /** Deletes just these rows, as they were read in this transaction. */
  drop(rows: RecordRow[]): void {
    for (const row of rows) {
      this.rows.set(row.id, row);
      this.put({ ...row, record: null, stamps: {} });
    }
  }

  /** Makes `remove` quick for these loaded rows, so long as only removals come between. Each call replaces the last. */
  async planRemovals(rows: RecordRow[]): Promise<void> {
    this.removals.clear();
    if (rows.length < 2) return;
    await this.save();
    for (const [ownerId, owned] of Object.entries(
      groupBy(rows, row => row.ownerId),
    )) {
      for (const [id, removal] of await planRemovals(
        owned,
        this.storeOf(ownerId),
      ))
        this.removals.set(id, removal);
    }
  }

  /** Deletes a record with all that belongs to it. */
  async remove(id: string): Promise<void> {
    await this.load([id]);
    const target = this.rows.get(id);
    if (!target?.record) return;
    const { type, record, ownerId } = target;
    const store = this.storeOf(ownerId);
    const planned = this.removals.get(id);
    const { deleted, changed } = planned?.read.every(
      one => this.rows.get(one.id)?.record === one,
    )
      ? planned
      : await planDeletion({ type, record }, store);
    for (const one of changed) store.put(one.type, one.record as never);
    for (const one of deleted) store.drop(one);
  }

  /** Writes what is in memory to the transaction, so that a query sees it. */
  async save(): Promise<void> {
    if (!this.unsaved.size) return;
    const owners = new Set<UserRow>();
    const changed = [...this.unsaved].map(id => this.rows.get(id) as RecordRow);
    const values = [...changed, ...this.departures.splice(0)].map(row => {
      const owner = this.lockedOwner(row.ownerId);
      owners.add(owner);
      enterEra(owner, this.startedAt);
      owner.lastChange += 1;
      return { ...row, change: owner.lastChange };
    });
    this.unsaved.clear();
    for (let first = 0; first < values.length; first += ROWS_PER_STATEMENT) {
      const rows = values.slice(first, first + ROWS_PER_STATEMENT);
      await saveRows(this.tx, { rows: JSON.stringify(rows) });
    }
    for (const owner of owners)
      await saveOwner(this.tx, {
        ...owner,
        pastEras: JSON.stringify(owner.pastEras),
      });
  }

  /** Saves, and lets the hooks see every change, their own included. */
  async finish(hooks: WriteHook[]): Promise<void> {
    this.removals.clear();
    while (this.changes.size) {
      await this.save();
      const changes = [...this.changes.values()];
      this.changes.clear();
      for (const hook of hooks) await hook(changes, this);
    }
  }

  private lockedOwner(id: string): UserRow {
    const owner = this.owners.get(id);
    if (!owner) throw notFound();
    return owner;
  }
}
