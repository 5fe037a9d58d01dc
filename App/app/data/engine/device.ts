import type { Account } from '@home-equipment/data/entities/account';
import type { Property } from '@home-equipment/data/entities/property';
import { newId } from '@home-equipment/data/ids';
import {
  type InputOf,
  RECORD_TYPES,
  type RecordOf,
  type RecordType,
} from '@home-equipment/data/records';
import { notFound } from '@home-equipment/data/refusal';
import {
  type DeletionPlan,
  planDeletion,
} from '@home-equipment/data/rules/deletion';

import type { Sql } from '../../db/connection';
import type { CallApi } from '../api/client';

import { type Context, type Topic, Watched } from './context';
import { Downloads } from './downloads';
import { Overlay } from './overlay';
import { listRecords, type RecordQuery } from './queries';
import { discardRefused, moveOutOfRefused, retryRefused } from './refused';
import { readSetting, writeSetting } from './rows';
import { type Lock, SyncRunner } from './syncRunner';
import { upgradeRecords } from './upgrade';
import { Uploads } from './uploads';
import { applyWrites, type CreateOptions, type Write } from './writes';

export interface DeviceSettings extends Omit<Context, 'userId' | 'changed'> {
  /** As it was at sign-in; each sync replaces it. */
  account: Account;
  lock?: Lock;
  /** Tells the screens, and other tabs. */
  onChange?: (topics: Topic[]) => void;
  /** There is something new to send. */
  onQueued?: () => void;
}

export interface Backlog {
  /** Edits and uploads that wait to be sent. */
  pending: number;
  refused: number;
  /** Null until the first sync on this device is complete. */
  lastSyncedAt: string | null;
}

/** The colon keeps notes apart from the engine's own settings. */
type NoteName = `${string}:${string}`;

const TICK_MS = 60_000;

/** "Unit 2" comes before "Unit 10". */
const BY_NAME = new Intl.Collator('en', { numeric: true });

function inShownOrder(one: Property, other: Property): number {
  return (
    Number(other.isPrimary) - Number(one.isPrimary) ||
    BY_NAME.compare(one.name, other.name)
  );
}

/** One account's data on this device. */
export class Device {
  readonly account: Watched<Account>;
  /** `now`, as of the last `tick`. */
  readonly time = new Watched(new Date(0));
  readonly properties = new Watched<Property[]>([]);
  readonly backlog = new Watched<Backlog>({
    pending: 0,
    refused: 0,
    lastSyncedAt: null,
  });
  readonly uploads: Uploads;
  readonly downloads: Downloads;
  readonly sync: SyncRunner;
  readonly callApi: CallApi;
  /** For reading. Every change goes through `write`. */
  readonly sql: Sql;
  private readonly context: Context;
  private clockOffset = 0;

  private constructor(private readonly settings: DeviceSettings) {
    this.context = {
      ...settings,
      userId: settings.account.user.id,
      changed: async topics => {
        const list = [...topics];
        await this.reload(list);
        settings.onChange?.(list);
      },
    };
    this.account = new Watched(settings.account);
    this.uploads = new Uploads(this.context, () => this.syncNow());
    this.downloads = new Downloads(this.context);
    const lock = settings.lock ?? ((_, work) => work());
    this.sync = new SyncRunner(this.context, this.uploads, lock);
    this.callApi = settings.api.call;
    this.sql = settings.database.sql;
  }

  static async open(settings: DeviceSettings): Promise<Device> {
    const device = new Device(settings);
    await upgradeRecords(settings.database, settings.account);
    await device.reload(['account', 'property']);
    return device;
  }

  /** The time by the server's clock, as far as the last sync tells. */
  now(): Date {
    return new Date(this.settings.clock() + this.clockOffset);
  }

  tick(): void {
    const now = this.now();
    const drift = Math.abs(now.getTime() - this.time.get().getTime());
    if (drift >= TICK_MS) this.time.set(now);
  }

  list<Type extends RecordType>(
    type: Type,
    query?: RecordQuery<Type>,
  ): Promise<RecordOf<Type>[]> {
    return listRecords(this.sql, type, query);
  }

  async get<Type extends RecordType>(
    type: Type,
    id: string,
  ): Promise<RecordOf<Type> | null> {
    const query = { where: { id } } as RecordQuery<Type>;
    return (await this.list(type, query))[0] ?? null;
  }

  /** Applies all of the writes or, with a `Refusal`, none. It does not wait for the server. */
  write(writes: Write[]): Promise<void> {
    return this.change(sql =>
      applyWrites(sql, writes, this.account.get(), this.now()),
    );
  }

  /** Returns the new record's id. */
  async create<Type extends RecordType>(
    type: Type,
    fields: InputOf<Type>,
    { id = newId(), updatedAt }: CreateOptions = {},
  ): Promise<string> {
    await this.write([
      { action: 'create', type, id, updatedAt, fields } as Write,
    ]);
    return id;
  }

  update<Type extends RecordType>(
    type: Type,
    id: string,
    fields: Partial<InputOf<Type>>,
  ): Promise<void> {
    return this.write([{ action: 'update', type, id, fields } as Write]);
  }

  delete(type: RecordType, id: string): Promise<void> {
    return this.write([{ action: 'delete', type, id }]);
  }

  previewDeletion(type: RecordType, id: string): Promise<DeletionPlan> {
    return this.context.database.transaction(async sql => {
      const overlay = new Overlay(sql, this.account.get());
      const record = await overlay.get(type, id);
      if (!record) throw notFound();
      return planDeletion({ type, record }, overlay);
    });
  }

  /** For a feature that keeps a table worked out from the records. */
  derive<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.context.database.transaction(work);
  }

  /** A note stays on this device, with the account's data. Its name starts with its feature's and a colon. */
  readNote<Value>(name: NoteName): Promise<Value | null> {
    return readSetting<Value>(this.sql, name);
  }

  async keepNote(name: NoteName, value: unknown): Promise<void> {
    if (await writeSetting(this.sql, name, value))
      await this.context.changed(['notes']);
  }

  /** Resolves once every queued edit is pushed and every change pulled. */
  syncNow(): Promise<void> {
    return this.sync.records();
  }

  /** Without an id, every refused change is sent again. */
  retryRefused(id?: string): Promise<void> {
    return this.change(sql => retryRefused(sql, id).then(() => []));
  }

  discardRefused(id: string): Promise<void> {
    return this.change(sql =>
      discardRefused(sql, this.account.get(), id).then(() => RECORD_TYPES),
    );
  }

  /** Empties a new property that the server refused into one that it has. */
  moveOutOfRefused(fromId: string, toId: string): Promise<void> {
    return this.change(sql =>
      moveOutOfRefused(sql, this.account.get(), fromId, toId).then(
        () => RECORD_TYPES,
      ),
    );
  }

  /** Reads again what is held in memory, after this tab or another changed it. */
  async reload(topics: Topic[]): Promise<void> {
    const { sql } = this;
    const [kept, properties, [counts], lastSyncedAt] = await Promise.all([
      topics.includes('account') &&
        readSetting<{ account: Account; clockOffset: number }>(sql, 'account'),
      topics.includes('property') && this.list('property'),
      sql<Omit<Backlog, 'lastSyncedAt'>>(
        `SELECT count(*) FILTER (WHERE state IN ('pending', 'queued')) AS pending,
                count(*) FILTER (WHERE state = 'refused') AS refused
         FROM (SELECT state FROM edits UNION ALL SELECT state FROM uploads)`,
      ),
      readSetting<string>(sql, 'lastSyncedAt'),
    ]);
    if (kept) {
      this.clockOffset = kept.clockOffset;
      // The time alone is no reason to draw every screen again.
      const { serverTime } = this.account.get();
      this.account.set({ ...kept.account, serverTime });
    }
    this.tick();
    if (properties) this.properties.set(properties.sort(inShownOrder));
    this.backlog.set({ pending: 0, refused: 0, ...counts, lastSyncedAt });
  }

  private async change(
    work: (sql: Sql) => Promise<Iterable<RecordType>>,
  ): Promise<void> {
    const types = await this.context.database.transaction(work);
    await this.context.changed([...types, 'queue']);
    this.settings.onQueued?.();
  }
}
