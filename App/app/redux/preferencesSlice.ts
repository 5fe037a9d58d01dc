import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Plan } from '@home-equipment/data/entities/account';

import { config } from '@app/modules/config';

export interface Preferences {
  /** Null for the address that the app was built with. */
  serverUrl: string | null;
  selectedPropertyId: string | null;
  notifications: { reminders: boolean; recalls: boolean };
  /** What the local `Billing` has sold. The server never takes its word. */
  testPlan: Plan | null;
}

const initialState: Preferences = {
  serverUrl: null,
  selectedPropertyId: null,
  notifications: { reminders: true, recalls: true },
  testPlan: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    serverUrlChanged(state, { payload }: PayloadAction<string | null>) {
      state.serverUrl = payload?.trim().replace(/\/+$/, '') || null;
    },
    propertySelected(state, { payload }: PayloadAction<string | null>) {
      state.selectedPropertyId = payload;
    },
    notificationsChanged(
      state,
      { payload }: PayloadAction<Partial<Preferences['notifications']>>,
    ) {
      Object.assign(state.notifications, payload);
    },
    testPlanChanged(state, { payload }: PayloadAction<Plan | null>) {
      state.testPlan = payload;
    },
  },
  selectors: {
    selectServerUrl: state => state.serverUrl ?? config.defaultServerUrl,
  },
});

export const {
  serverUrlChanged,
  propertySelected,
  notificationsChanged,
  testPlanChanged,
} = preferencesSlice.actions;
export const { selectServerUrl } = preferencesSlice.selectors;
