import 'fake-indexeddb/auto';

import { openKeyValueStore } from './keyValueStore.web';

const stored = new Map();
globalThis.localStorage = {
  getItem: key => stored.get(key) ?? null,
  removeItem: key => stored.delete(key),
};

test('a value that the first release left in local storage is moved, and can be removed', async () => {
  stored.set('session', 'signed in');
  expect(await openKeyValueStore().getItem('session')).toBe('signed in');
  expect(stored.size).toBe(0);
  const store = openKeyValueStore();
  expect(await store.getItem('session')).toBe('signed in');
  await store.removeItem('session');
  expect(await store.getItem('session')).toBeNull();
});
