import { type ComponentType, Fragment, type PropsWithChildren } from 'react';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { act, render, waitFor } from '@testing-library/react-native';

import {
  DataProvider,
  type Device,
  useDevice,
  useSession,
  useSyncStatus,
} from '@app/data';
import { TOKEN_SECRET } from '@app/data/DataProvider';
import { writeSecret } from '@app/modules/secureStore';
import { serverUrlChanged } from '@app/redux/preferencesSlice';
import { signedIn } from '@app/redux/sessionSlice';
import { createStore } from '@app/redux/store';

import { FakeServer } from './fakeServer';

export { FakeServer, makeAccount } from './fakeServer';

export const sessionOn = (server: FakeServer) => ({
  token: 'test-token',
  expiresAt: '2199-01-01T00:00:00.000Z',
  installationId: server.installationId,
  account: server.account,
});

/** A store that is signed in to the server, unless told otherwise. */
export async function storeFor(server: FakeServer, { signedOut = false } = {}) {
  server.install();
  const persisted = createStore();
  await new Promise(ready => persisted.persistor.subscribe(() => ready(null)));
  persisted.store.dispatch(serverUrlChanged('http://server.test'));
  if (!signedOut) {
    const { token, ...session } = sessionOn(server);
    await writeSecret(TOKEN_SECRET, token);
    persisted.store.dispatch(signedIn(session));
  }
  return persisted;
}

interface Options {
  server?: FakeServer;
  params?: object;
  /** Other screens that the test goes to, by route name. */
  screens?: Record<string, ComponentType>;
  /** The providers of the look, such as the theme's. */
  wrapper?: ComponentType<PropsWithChildren>;
  signedOut?: boolean;
}

const Stack = createNativeStackNavigator();
const Blank = () => null;

/** Shows a screen, above a blank one called `Start`, once the server's records have reached a real SQLite. */
export async function renderWithData(
  Screen: ComponentType,
  {
    server = new FakeServer(),
    params,
    screens = {},
    wrapper: Wrapper = Fragment,
    signedOut = false,
  }: Options = {},
) {
  const persisted = await storeFor(server, { signedOut });
  const navigation = createNavigationContainerRef();
  const routes = { Start: Blank, Tested: Screen, ...screens };
  let device: Device;

  const navigator = (
    <NavigationContainer
      ref={navigation}
      initialState={{ routes: [{ name: 'Start' }, { name: 'Tested', params }] }}
    >
      <Stack.Navigator>
        {Object.entries(routes).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
  function OnceSynced() {
    device = useDevice();
    return useSyncStatus().lastSyncedAt ? navigator : null;
  }
  function OnceReady() {
    const { status, error } = useSession();
    if (error) throw error;
    if (signedOut) return navigator;
    return status === 'ready' ? <OnceSynced /> : null;
  }

  const view = render(
    <DataProvider store={persisted}>
      <Wrapper>
        <OnceReady />
      </Wrapper>
    </DataProvider>,
  );
  await waitFor(() => expect(navigation.isReady()).toBe(true), {
    timeout: 60_000,
  });
  return {
    view,
    server,
    device,
    navigation,
    store: persisted.store,
    /** Sends what is queued, files too, and brings what the test changed on the server. */
    sync: () => act(() => device.sync.everything()),
  };
}
