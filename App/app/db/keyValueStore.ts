import { Storage } from '@op-engineering/op-sqlite';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Calls back when another tab writes. */
  watch?(onChange: () => void): void;
}

/** For what belongs to the device rather than to an account. */
export function openKeyValueStore(): KeyValueStore {
  const storage = new Storage({});
  return {
    getItem: async key => (await storage.getItem(key)) ?? null,
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
  };
}
