import loadSqlite, {
  type Database,
  type SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';

import type { SqlValue } from './connection';
import { oneAtATime } from './turns';

export type WorkerRequest =
  | { action: 'open'; name: string }
  | { action: 'run'; statement: string; params: SqlValue[] }
  | { action: 'close' | 'destroy' };

export type WorkerReply = { rows: unknown[] } | { error: string };

/** What a worker has of the origin's file system, beyond the DOM's types. */
type Entry =
  | { kind: 'directory'; values(): AsyncIterable<Entry> }
  | { kind: 'file'; createSyncAccessHandle(): Promise<{ close(): void }> };

const FILE = '/records.sqlite';
const MAX_TRIES = 100;
const RETRY_MS = 100;

// These two need cross-origin isolation, and warn where there is none.
Object.assign(globalThis, {
  sqlite3ApiConfig: { disable: { vfs: { opfs: true, 'opfs-wl': true } } },
});

const loading = loadSqlite();
const inTurn = oneAtATime();
let pool: SAHPoolUtil | undefined;
let database: Database | undefined;

async function touchEveryFile(entry: Entry): Promise<void> {
  if (entry.kind === 'file')
    return (await entry.createSyncAccessHandle()).close();
  for await (const child of entry.values()) await touchEveryFile(child);
}

/** A closing tab gives up its lock before its files, and a pool that fails to start deletes its folder. */
async function waitForFiles(name: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(name, { create: true });
  for (let tries = 1; ; tries++) {
    try {
      return await touchEveryFile(folder as unknown as Entry);
    } catch (error) {
      if (tries === MAX_TRIES) throw error;
      await new Promise(wake => setTimeout(wake, RETRY_MS));
    }
  }
}

async function open(name: string): Promise<void> {
  const sqlite = await loading;
  await waitForFiles(name);
  pool ??= await sqlite.installOpfsSAHPoolVfs({
    directory: name,
    initialCapacity: 3,
  });
  await pool.unpauseVfs();
  database = new pool.OpfsSAHPoolDb(FILE);
  // No other connection can open these files. Saying so allows a write-ahead log, which saves with one flush.
  database.exec(
    'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA temp_store = MEMORY',
  );
}

async function answer(request: WorkerRequest): Promise<unknown[]> {
  if (request.action === 'open') {
    await open(request.name);
  } else if (request.action === 'run') {
    if (!database) throw new Error('The device database is closed.');
    const { statement, params } = request;
    return database.selectObjects(
      statement,
      params.length ? params : undefined,
    );
  } else {
    database?.close();
    database = undefined;
    if (request.action === 'destroy') await pool?.wipeFiles();
    else pool?.pauseVfs();
  }
  return [];
}

self.onmessage = ({ data }: MessageEvent<WorkerRequest>) =>
  void inTurn(() =>
    answer(data).then(
      rows => self.postMessage({ rows }),
      (error: Error) => self.postMessage({ error: error.message }),
    ),
  );
