import type { FeatureScreen } from '@app/utils/screens';

import DeleteAccountScreen from './screens/DeleteAccountScreen';
import ProfileScreen from './screens/ProfileScreen';
import SettingsScreen from './screens/SettingsScreen';
import SyncScreen from './screens/SyncScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      DeleteAccount: undefined;
      Profile: undefined;
      Sync: undefined;
    }
  }
}

export const screens: FeatureScreen[] = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Sync', component: SyncScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'Profile', component: ProfileScreen, isModal: true },
];
