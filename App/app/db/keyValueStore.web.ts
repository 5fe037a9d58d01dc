import type { KeyValueStore } from './keyValueStore';

export function openKeyValueStore(): KeyValueStore {
  // Writing back what was just read could undo another tab's newer write.
  const lastSeen = new Map<string, string | null>();
  return {
    getItem: async key => {
      const value = localStorage.getItem(key);
      lastSeen.set(key, value);
      return value;
    },
    setItem: async (key, value) => {
      if (lastSeen.get(key) === value) return;
      lastSeen.set(key, value);
      localStorage.setItem(key, value);
    },
    removeItem: async key => localStorage.removeItem(key),
    watch: onChange => {
      window.addEventListener('storage', onChange);
      return () => window.removeEventListener('storage', onChange);
    },
  };
}
