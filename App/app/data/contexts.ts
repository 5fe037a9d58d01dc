import { createContext, useContext } from 'react';

import type { Session } from '@home-equipment/data/api/auth';

import type { CallApi } from './api/client';
import type { Device } from './engine/device';

export interface SessionControls {
  status: 'loading' | 'signedOut' | 'ready' | 'error';
  /** Why the device's storage could not be opened. */
  error: Error | null;
  /** The server ended the last session, rather than the user. */
  hasExpired: boolean;
  serverUrl: string;
  /** Works while signed out too, for the public endpoints. */
  callApi: CallApi;
  signIn(session: Session): Promise<void>;
  /** Unsent work stays for the account's next sign-in, unless `wipe` deletes its data from the device. */
  signOut(options?: { wipe?: boolean; everywhere?: boolean }): Promise<void>;
  /** Tries again after an error. */
  reopen(): void;
}

export const SessionContext = createContext<SessionControls | null>(null);
export const DeviceContext = createContext<Device | null>(null);

export function useSession(): SessionControls {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession needs a DataProvider above it.');
  return session;
}

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error("Data hooks need the session to be 'ready'.");
  return device;
}
