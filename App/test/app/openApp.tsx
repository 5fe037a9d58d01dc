import { useQueryClient } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import InterfaceProvider from '@app/components/InterfaceProvider';
import { DataProvider, useDevice, useSession } from '@app/data';
import RootNavigator from '@app/navigation/RootNavigator';

import { type FakeServer, storeFor } from '../data/renderWithData';

export const PATIENT = { timeout: 60_000 };

/** The whole app, signed in and synced. With an earlier launch's store, it starts again on that device. */
export async function openApp(server: FakeServer, earlier?) {
  const store = earlier ?? (await storeFor(server));
  // Sync and uploads change the screen in their own time, which no act() can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  let device, queries;
  function Ready() {
    device = useDevice();
    queries = useQueryClient();
    return null;
  }
  const Probe = () => useSession().status === 'ready' && <Ready />;
  render(
    <DataProvider store={store}>
      <InterfaceProvider>
        <RootNavigator />
        <Probe />
      </InterfaceProvider>
    </DataProvider>,
  );
  const { navigation } = await waitFor(
    () =>
      screen.UNSAFE_root.find(({ props }) => props.route?.name === 'Tabs')
        .props,
    PATIENT,
  );

  /** One query's answer often starts the next, so it takes two quiet turns. */
  async function settle() {
    for (let quiet = 0; quiet < 2; quiet = queries.isFetching() ? 0 : quiet + 1)
      await act(() => new Promise(resolve => setTimeout(resolve)));
  }
  await settle();
  return {
    store,
    navigation,
    settle,
    sync: () => act(() => device.sync.everything()),
    async go(name: string, params?: object) {
      await act(async () => navigation.navigate(name, params));
      await settle();
    },
  };
}
