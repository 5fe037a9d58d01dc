import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Session } from '@home-equipment/data/api/auth';

import { serverUrlChanged } from './preferencesSlice';

/** The token is in the secure store. */
export type StoredSession = Omit<Session, 'token'>;

export interface SessionState {
  current: StoredSession | null;
  hasExpired: boolean;
}

const initialState: SessionState = { current: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<StoredSession>) => ({
      current: payload,
      hasExpired: false,
    }),
    signedOut: () => initialState,
    sessionExpired: ({ current, hasExpired }) => ({
      current: null,
      hasExpired: hasExpired || current !== null,
    }),
  },
  // A token must never go to a server other than the one that gave it.
  extraReducers: builder =>
    builder.addCase(serverUrlChanged, () => initialState),
});

export const { signedIn, signedOut, sessionExpired } = sessionSlice.actions;
