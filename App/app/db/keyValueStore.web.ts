// Not local storage, which browsers save seconds later: a crash would forget a sign-in or a sign-out.
import { createStore, del, get, set } from 'idb-keyval';

import type { KeyValueStore } from './keyValueStore';

const NAME = 'home-equipment-settings';
const values = createStore(NAME, 'values');

/** Release 0.1.0 kept these values in local storage. */
async function moveFromLocalStorage(key: string): Promise<string | null> {
  const value = localStorage.getItem(key);
  if (value !== null) await set(key, value, values);
  localStorage.removeItem(key);
  return value;
}

export function openKeyValueStore(): KeyValueStore {
  // Writing back what was just read could undo another tab's newer write.
  const lastSeen = new Map<string, string | null>();
  let otherTabs: BroadcastChannel | undefined;
  return {
    getItem: async key => {
      const value =
        (await get<string>(key, values)) ?? (await moveFromLocalStorage(key));
      lastSeen.set(key, value);
      return value;
    },
    setItem: async (key, value) => {
      if (lastSeen.get(key) === value) return;
      lastSeen.set(key, value);
      await set(key, value, values);
      otherTabs?.postMessage(null);
    },
    removeItem: async key => {
      lastSeen.delete(key);
      await del(key, values);
    },
    watch: onChange => {
      otherTabs = new BroadcastChannel(NAME);
      otherTabs.onmessage = onChange;
    },
  };
}
