import DataLoader from 'dataloader';

import type { Database } from './open';
import type { Prepared } from './prepared';

/**
 * Finds the rows of one key. Callers that ask together share one run of `select`, which takes the placeholder `keys`.
 * Nothing is cached, and the query starts after the last of them asked, so each sees all that was committed before.
 */
export function batched<Row>(
  select: Prepared<Row[]>,
  keyOf: (row: Row) => string,
  batchScheduleFn?: (run: () => void) => void,
): (db: Database, key: string) => Promise<Row[]> {
  const loaders = new WeakMap<Database, DataLoader<string, Row[]>>();

  async function loadAll(
    db: Database,
    keys: readonly string[],
  ): Promise<Row[][]> {
    const rowsOf = new Map(keys.map(key => [key, [] as Row[]]));
    for (const row of await select(db, { keys: [...rowsOf.keys()] }))
      rowsOf.get(keyOf(row))?.push(row);
    return keys.map(key => rowsOf.get(key) ?? []);
  }

  return (db, key) => {
    let loader = loaders.get(db);
    if (!loader) {
      loader = new DataLoader(keys => loadAll(db, keys), {
        cache: false,
        batchScheduleFn,
      });
      loaders.set(db, loader);
    }
    return loader.load(key);
  };
}
