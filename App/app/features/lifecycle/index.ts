import type { FeatureScreen } from '@app/utils/screens';

import EditTaskScreen from './screens/EditTaskScreen';
import RemindersScreen from './screens/RemindersScreen';

export { default as LifecycleTab } from './components/LifecycleTab';
export { default as ReminderScheduler } from './components/ReminderScheduler';
export { useAddAssets } from './hooks/useAddAssets';
export { useNotificationPermission } from './hooks/useNotificationPermission';

export const screens: FeatureScreen[] = [
  { name: 'Reminders', component: RemindersScreen },
  { name: 'EditTask', component: EditTaskScreen, isModal: true },
];
