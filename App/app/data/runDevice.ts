// Connects the engine to the platform: its database, files, connection, lifecycle and other tabs.
import { AppState } from 'react-native';

import { QueryClient } from '@tanstack/react-query';

import { connect } from '@app/db/connect';
import { openDatabase } from '@app/db/database';
import { logFailure } from '@app/log';
import { watchConnection } from '@app/modules/connectivity';
import { fileStore } from '@app/modules/fileStore';
import type { StoredSession } from '@app/redux/sessionSlice';

import type { Api } from './api/client';
import type { Topic } from './engine/context';
import { Device } from './engine/device';
import { joinTabs } from './tabs';

const SYNC_EVERY_MS = 30_000;

export interface RunningDevice {
  device: Device;
  queryClient: QueryClient;
  stop(): Promise<void>;
  /** Stops, and deletes the account's database and files from this device. */
  wipe(): Promise<void>;
}

/** Of an account's database and file folder. */
export function storageNameOf({
  installationId,
  account,
}: StoredSession): string {
  return `${installationId}_${account.user.id}`;
}

export async function runDevice(
  session: StoredSession,
  api: Api,
): Promise<RunningDevice> {
  const name = storageNameOf(session);
  const database = await openDatabase(await connect(name));
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const refetch = (topics: Topic[]): void => {
    const stale = {
      predicate: ({ meta }: { meta?: Record<string, unknown> }) =>
        topics.some(topic => (meta?.topics as Topic[])?.includes(topic)),
    };
    // Invalidating alone would let a first read that began before the change stand.
    void queryClient
      .cancelQueries(stale)
      .then(() => queryClient.invalidateQueries(stale));
  };
  // A failure is shown in the sync status, and the timer tries again.
  const syncQuietly = (): void => {
    device.tick();
    device.sync.everything().catch(error => logFailure('Sync', error));
  };

  const device: Device = await Device.open({
    database,
    api,
    fileStore,
    account: session.account,
    folder: name,
    clock: () => Date.now(),
    lock: (job, work) => tabs.lock(job, work),
    onChange: topics => {
      refetch(topics);
      tabs.tell(topics);
    },
    onQueued: syncQuietly,
  });
  const tabs = joinTabs(name, topics => {
    void device.reload(topics).then(
      () => refetch(topics),
      () => {},
    );
  });

  const stopWatching = watchConnection(api.serverUrl, isOnline => {
    device.sync.note({ isOffline: !isOnline });
    if (!isOnline) return;
    device.uploads.hurry().then(syncQuietly, () => {});
    void queryClient.invalidateQueries({
      predicate: query => query.state.status === 'error',
    });
  });
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') syncQuietly();
  });
  const timer = setInterval(syncQuietly, SYNC_EVERY_MS);

  const detach = (): void => {
    clearInterval(timer);
    foreground.remove();
    stopWatching();
    tabs.leave();
    queryClient.clear();
  };
  return {
    device,
    queryClient,
    stop: () => {
      detach();
      return database.close();
    },
    wipe: async () => {
      detach();
      await database.destroy();
      await fileStore.remove(name);
    },
  };
}
