import { readFileSync } from 'node:fs';
import path from 'node:path';

import { act, render, waitFor } from '@testing-library/react-native';

import { DataProvider, useDevice, useSession } from '@app/data';
import { openKeyValueStore } from '@app/db/keyValueStore';
import { fileStore } from '@app/modules/fileStore';
import { createStore } from '@app/redux/store';

import { phone } from '../phone';

import { FakeServer } from './fakeServer';
import { install } from './sqlite';

/** Starts offline, beside the server as the device last knew it. */
export async function startOnSavedPhone(release) {
  const read = name =>
    readFileSync(path.join(__dirname, `release-${release}`, name));
  const saved = JSON.parse(read('device.json'));
  const server = new FakeServer(saved.server.account).install();
  server.restore(saved.server.log, saved.server.epoch);
  phone.setOnline(false);
  await install(saved.databaseName, read('records.sqlite'));
  const storage = openKeyValueStore();
  for (const [key, value] of Object.entries(saved.storage))
    await storage.setItem(key, value);
  for (const [key, content] of Object.entries(saved.files))
    await fileStore.write(key, new TextEncoder().encode(content));
  phone.secrets = new Map(Object.entries(saved.secrets));

  let device;
  const Ready = () => void (device = useDevice());
  function Root() {
    const { status, error } = useSession();
    if (error) throw error;
    return status === 'ready' ? <Ready /> : null;
  }
  const persisted = createStore(storage);
  render(
    <DataProvider store={persisted}>
      <Root />
    </DataProvider>,
  );
  await waitFor(() => expect(device).toBeDefined(), { timeout: 60_000 });
  return { saved, server, device, storage, state: persisted.store.getState() };
}

export const goOnline = device =>
  act(async () => {
    phone.setOnline(true);
    await device.sync.everything();
  });
