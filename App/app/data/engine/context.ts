import type { RecordType } from '@home-equipment/data/records';

import type { Database } from '../../db/database';
import type { FileStore } from '../../modules/fileStore.types';
import type { Api } from '../api/client';

/** What changed: a type of record, the edit queue, stored files, a note, or the account. */
export type Topic = RecordType | 'queue' | 'files' | 'notes' | 'account';

/** What the engine's parts share. */
export interface Context {
  database: Database;
  api: Api;
  fileStore: FileStore;
  /** This account's folder in the file store. */
  folder: string;
  userId: string;
  /** The device's own clock, in epoch milliseconds. */
  clock(): number;
  changed(topics: Iterable<Topic>): Promise<void>;
}

/** A value that React can follow with `useSyncExternalStore`. */
export class Watched<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  get = (): Value => this.value;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** An equal value keeps the old one's identity, and tells nobody. */
  set(value: Value): void {
    if (JSON.stringify(value) === JSON.stringify(this.value)) return;
    this.value = value;
    for (const listener of this.listeners) listener();
  }
}
