import type { Screens } from '@app/routes';

import EditTaskScreen from './screens/EditTaskScreen';
import RemindersScreen from './screens/RemindersScreen';

export { default as LifecycleTab } from './components/LifecycleTab';
export { default as ReminderScheduler } from './components/ReminderScheduler';
export { useAddAssets } from './hooks/useAddAssets';
export { useNotificationPermission } from './hooks/useNotificationPermission';

export const screens = {
  Reminders: RemindersScreen,
  EditTask: EditTaskScreen,
} satisfies Partial<Screens>;
