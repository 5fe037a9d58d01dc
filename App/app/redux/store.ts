import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import {
  getStoredState,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';

import { type KeyValueStore, openKeyValueStore } from '@app/db/keyValueStore';

import { heldAccountsSlice } from './heldAccountsSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

const slices = combineReducers({
  session: sessionSlice.reducer,
  preferences: preferencesSlice.reducer,
  heldAccounts: heldAccountsSlice.reducer,
});

export type RootState = ReturnType<typeof slices>;

export interface PersistedStore {
  store: Store<RootState>;
  persistor: Persistor;
}

const OTHER_TAB_SAVED = 'otherTabSaved';

const reducer: typeof slices = (state, action) => {
  if (action.type !== OTHER_TAB_SAVED) return slices(state, action);
  const {
    session,
    preferences,
    heldAccounts = {},
  } = action.payload as RootState;
  // What did not change keeps its identity, so that an open session stays open.
  return replaceEqualDeep(state, { session, preferences, heldAccounts });
};

export function createStore(
  storage: KeyValueStore = openKeyValueStore(),
): PersistedStore {
  // With a timeout, a slow start would come up signed out and save that.
  const persistence = { key: 'home-equipment', storage, timeout: 0 };
  const store = configureStore({
    reducer: persistReducer(persistence, reducer),
    // redux-persist's own actions carry functions.
    middleware: defaults =>
      defaults({ serializableCheck: false, immutableCheck: false }),
  });
  storage.watch?.(async () => {
    const payload = await getStoredState(persistence);
    if (payload) store.dispatch({ type: OTHER_TAB_SAVED, payload });
  });
  return { store, persistor: persistStore(store) };
}
