import type { Screens } from '@app/routes';

import DeleteAccountScreen from './screens/DeleteAccountScreen';
import ProfileScreen from './screens/ProfileScreen';
import SettingsScreen from './screens/SettingsScreen';
import SyncScreen from './screens/SyncScreen';

export const screens = {
  Settings: SettingsScreen,
  Sync: SyncScreen,
  DeleteAccount: DeleteAccountScreen,
  Profile: ProfileScreen,
} satisfies Partial<Screens>;
