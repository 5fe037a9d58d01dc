import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Provider } from 'react-redux';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { PersistGate } from 'redux-persist/integration/react';

import { signOut } from '@home-equipment/data/api/auth';

import { oneAtATime } from '@app/db/turns';
import { logFailure } from '@app/log';
import {
  readSecret,
  removeSecret,
  writeSecret,
} from '@app/modules/secureStore';
import { accountErased } from '@app/redux/heldAccountsSlice';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { selectServerUrl } from '@app/redux/preferencesSlice';
import {
  sessionExpired,
  signedIn,
  signedOut,
  type StoredSession,
} from '@app/redux/sessionSlice';
import { createStore, type PersistedStore } from '@app/redux/store';

import { createApi } from './api/client';
import {
  DeviceContext,
  SessionContext,
  type SessionControls,
} from './contexts';
import { runDevice, type RunningDevice, storageNameOf } from './runDevice';
import useErasure from './useErasure';

export const TOKEN_SECRET = 'session-token';

interface Opened {
  session: StoredSession;
  running?: RunningDevice;
  error?: Error;
}

/** One session's database closes before the next one's opens. */
const inTurn = oneAtATime();

function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const { current, hasExpired } = useAppSelector(state => state.session);
  const serverUrl = useAppSelector(selectServerUrl);
  const [opened, setOpened] = useState<Opened | null>(null);
  const [signedOutQueries] = useState(() => new QueryClient());
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!current) return undefined;
    let isWanted = true;
    const onSessionEnded = (): void => {
      if (isWanted) dispatch(sessionExpired());
    };
    const opening = inTurn(async () => {
      const token = await readSecret(TOKEN_SECRET);
      if (!token) return void onSessionEnded();
      return runDevice(
        current,
        createApi({ onFailure: logFailure, serverUrl, token, onSessionEnded }),
      );
    });
    opening.then(
      running => isWanted && setOpened({ session: current, running }),
      (error: Error) => isWanted && setOpened({ session: current, error }),
    );
    return () => {
      isWanted = false;
      inTurn(async () => (await opening)?.stop()).catch(() => {});
    };
  }, [current, serverUrl, attempt, dispatch]);
  useErasure(inTurn);

  const { running, error } =
    opened?.session === current ? opened : ({} as Partial<Opened>);
  const controls = useMemo<SessionControls>(() => {
    const callApi =
      running?.device.callApi ??
      createApi({ onFailure: logFailure, serverUrl }).call;
    const unopened = error ? 'error' : 'loading';
    return {
      status: !current ? 'signedOut' : running ? 'ready' : unopened,
      error: error ?? null,
      hasExpired,
      serverUrl,
      callApi,
      signIn: async ({ token, ...session }) => {
        // Else a request that is still under way could end the new session.
        dispatch(signedOut());
        await writeSecret(TOKEN_SECRET, token);
        dispatch(signedIn(session));
      },
      signOut: async ({ wipe = false, everywhere = false } = {}) => {
        const revoking = callApi(signOut, { body: { everywhere } });
        // This device can sign out offline; other devices cannot be signed out unheard.
        if (everywhere) await revoking;
        else revoking.catch(() => {});
        const wiping = wipe ? running?.wipe() : undefined;
        if (wiping && current) dispatch(accountErased(storageNameOf(current)));
        dispatch(signedOut());
        await Promise.all([wiping, removeSecret(TOKEN_SECRET)]);
      },
      reopen: () => {
        setOpened(null);
        setAttempt(count => count + 1);
      },
    };
  }, [current, running, error, hasExpired, serverUrl, dispatch]);

  return (
    <SessionContext.Provider value={controls}>
      <DeviceContext.Provider value={running?.device ?? null}>
        <QueryClientProvider client={running?.queryClient ?? signedOutQueries}>
          {children}
        </QueryClientProvider>
      </DeviceContext.Provider>
    </SessionContext.Provider>
  );
}

/** Provides redux, react-query and the session. Data hooks work below it once `useSession().status` is `ready`. */
export default function DataProvider({
  store: given,
  children,
}: PropsWithChildren<{ store?: PersistedStore }>): ReactElement {
  const [{ store, persistor }] = useState(() => given ?? createStore());
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <SessionProvider>{children}</SessionProvider>
      </PersistGate>
    </Provider>
  );
}
