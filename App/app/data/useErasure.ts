import { useEffect } from 'react';
import { AppState } from 'react-native';

import { findErasedAccounts } from '@home-equipment/data/api/privacy';

import { connect } from '@app/db/connect';
import type { TakeTurn } from '@app/db/turns';
import { fileStore } from '@app/modules/fileStore';
import { accountErased, accountOpened } from '@app/redux/heldAccountsSlice';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { selectServerUrl } from '@app/redux/preferencesSlice';

import { createApi } from './api/client';
import { storageNameOf } from './runDevice';

/**
 * Erases the data of accounts that were deleted elsewhere, which no screen could reach again. It takes the server's
 * word, never an ended session's: that may hold unsent work. Databases are opened only `inTurn`.
 */
export default function useErasure(inTurn: TakeTurn): void {
  const dispatch = useAppDispatch();
  const current = useAppSelector(state => state.session.current);
  const held = useAppSelector(state => state.heldAccounts);
  const serverUrl = useAppSelector(selectServerUrl);
  const openName = current && storageNameOf(current);
  const userId = current?.account.user.id;

  useEffect(() => {
    if (openName && userId)
      dispatch(accountOpened({ name: openName, userId, serverUrl }));
  }, [openName, userId, serverUrl, dispatch]);

  useEffect(() => {
    const closed = Object.entries(held).filter(
      ([name, account]) => name !== openName && account.serverUrl === serverUrl,
    );
    if (!closed.length) return undefined;

    async function eraseDeleted(): Promise<void> {
      const body = { ids: closed.map(([, account]) => account.userId) };
      const { ids } = await createApi({ serverUrl }).call(findErasedAccounts, {
        body,
      });
      for (const [name, account] of closed) {
        if (!ids.includes(account.userId)) continue;
        await inTurn(async () => (await connect(name)).destroy());
        await fileStore.remove(name);
        dispatch(accountErased(name));
      }
    }
    // A failure leaves the account listed, for the next time that the app comes forward.
    const attempt = (): void => void eraseDeleted().catch(() => {});
    attempt();
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') attempt();
    });
    return () => foreground.remove();
  }, [held, openName, serverUrl, inTurn, dispatch]);
}
