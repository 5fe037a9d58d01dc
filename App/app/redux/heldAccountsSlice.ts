import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface HeldAccount {
  userId: string;
  serverUrl: string;
}

/** The accounts whose data is on this device, signed in or not, by the name of their database and file folder. */
export type HeldAccounts = Record<string, HeldAccount>;

export const heldAccountsSlice = createSlice({
  name: 'heldAccounts',
  initialState: {} as HeldAccounts,
  reducers: {
    accountOpened(
      held,
      {
        payload: { name, ...account },
      }: PayloadAction<HeldAccount & { name: string }>,
    ) {
      if (held[name]?.serverUrl !== account.serverUrl) held[name] = account;
    },
    accountErased(held, { payload: name }: PayloadAction<string>) {
      delete held[name];
    },
  },
});

export const { accountOpened, accountErased } = heldAccountsSlice.actions;
