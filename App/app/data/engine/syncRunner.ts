import { oneAtATime, type TakeTurn } from '../../db/turns';
import { OfflineError } from '../api/client';

import { type Context, Watched } from './context';
import { syncRecords } from './sync';
import type { Uploads } from './uploads';

export interface Activity {
  isOffline: boolean;
  isSyncing: boolean;
  /** Why the last sync failed, if it was not the connection. */
  failure: string | null;
}

/** Keeps the named job from running in two tabs at once. */
export type Lock = (job: string, work: () => Promise<void>) => Promise<void>;

/** Callers who arrive during a run share the one run that follows it. */
function coalesced(work: () => Promise<void>): () => Promise<void> {
  const inTurn: TakeTurn = oneAtATime();
  let waiting: Promise<void> | undefined;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = undefined;
      return work();
    }));
}

export class SyncRunner {
  readonly activity = new Watched<Activity>({
    isOffline: false,
    isSyncing: false,
    failure: null,
  });
  readonly records: () => Promise<void>;
  private readonly files: () => Promise<void>;

  // Records and files run apart, so that a long upload holds up no edit.
  constructor(context: Context, uploads: Uploads, lock: Lock) {
    this.records = coalesced(async () => {
      this.note({ isSyncing: true });
      try {
        await lock('records', () => syncRecords(context));
        this.note({ isSyncing: false, isOffline: false, failure: null });
      } catch (error) {
        const isOffline = error instanceof OfflineError;
        const failure = isOffline ? null : (error as Error).message;
        this.note({ isSyncing: false, isOffline, failure });
        throw error;
      }
    });
    this.files = coalesced(() =>
      lock('files', async () => {
        await uploads.sweep();
        if (await uploads.sendQueued()) await this.records();
      }),
    );
  }

  async everything(): Promise<void> {
    await this.records();
    await this.files();
  }

  note(change: Partial<Activity>): void {
    this.activity.set({ ...this.activity.get(), ...change });
  }
}
